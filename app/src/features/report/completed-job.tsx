import type { JobView } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/screen';
import { EmptyState } from '../../components/states';
import { JobReceipt } from '../jobs/job-pills';
import { jobName } from '../jobs/job-words';

/** Takes the form's place once there is nothing left to fill in. */
export function CompletedJob({ view }: { view: JobView }): ReactElement {
  return (
    <Screen title={jobName(view.job)}>
      <EmptyState icon="check-circle-outline" message="Completed and saved.">
        <View>
          <JobReceipt view={view} />
        </View>
      </EmptyState>
    </Screen>
  );
}

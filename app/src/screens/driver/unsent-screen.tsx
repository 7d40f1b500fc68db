import { compareStops } from '@dispatch/domain';
import { hasUnsentWork } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Screen } from '../../components/screen';
import { EmptyState } from '../../components/states';
import { describeNothingUnsent } from '../../features/driver/jobs/job-words';
import { UnsentCard } from '../../features/driver/unsent/unsent-card';
import { useRefresh } from '../../features/driver/workday/use-refresh';
import { useWorkday } from '../../features/driver/workday/use-workday';
import { DriverOfflineBanner } from '../../features/driver/workday/work-banners';

export function UnsentScreen(): ReactElement {
  const { jobs, trouble } = useWorkday();
  const refresh = useRefresh();
  return (
    <Screen title="Unsent work" banner={<DriverOfflineBanner />} onRefresh={refresh}>
      {(scroll) => (
        <FlatList
          {...scroll}
          data={jobs.filter(hasUnsentWork).sort((a, b) => compareStops(a.job, b.job))}
          keyExtractor={({ job }) => job.id}
          renderItem={({ item }) => <UnsentCard view={item} />}
          ListEmptyComponent={
            <EmptyState
              icon={trouble ? 'cloud-alert-outline' : 'cloud-check-outline'}
              message={describeNothingUnsent(trouble)}
            />
          }
        />
      )}
    </Screen>
  );
}

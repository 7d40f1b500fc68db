import type { JobView } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Icon } from '../../../components/icon';
import { space, useAppTheme } from '../../../components/theme';
import { BackToTodayButton } from '../jobs/back-to-today-button';
import { JobReceipt } from '../jobs/job-pills';
import { jobName } from '../jobs/job-words';

/** Takes the form's place once there is nothing left to fill in. It is bare, to be drawn at once. */
export function CompletedJob({ view }: { view: JobView }): ReactElement {
  const { tones } = useAppTheme();
  return (
    <View style={styles.receipt}>
      <Icon name="check-circle" size={72} color={tones.success.text} />
      <Text variant="titleLarge" role="heading">
        {jobName(view.job)}
      </Text>
      <Text variant="bodyLarge" role="status">
        Completed and saved.
      </Text>
      <JobReceipt view={view} />
      <BackToTodayButton />
    </View>
  );
}

const styles = StyleSheet.create({
  receipt: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.l,
    padding: space.xl,
  },
});

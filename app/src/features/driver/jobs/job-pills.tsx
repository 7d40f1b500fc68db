import type { JobView } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OrderStatusPill, Pill } from '../../../components/pill';
import { space } from '../../../components/theme';
import { isToDo } from './job-words';

export function JobStatusPill({ view }: { view: JobView }): ReactElement {
  if (view.withdrawn) return <Pill tone="danger" label="Taken away" />;
  if (isToDo(view) && view.job.failed_attempt) return <Pill tone="warning" label="Couldn't do" />;
  return <OrderStatusPill status={view.job.status} />;
}

/** How much of the job's work the office has. */
export function JobReceipt({ view }: { view: JobView }): ReactElement | null {
  const { receipt, hasDraft } = view;
  if (!receipt && !hasDraft) return null;
  return (
    <View style={styles.pills}>
      {receipt?.state === 'pending' && (
        <Pill tone="warning" icon="cloud-clock-outline" label="pending sync" />
      )}
      {receipt && 'total' in receipt && (
        <Pill
          tone="info"
          icon="cloud-upload-outline"
          label={`photos ${receipt.sent} of ${receipt.total}`}
        />
      )}
      {receipt?.state === 'not_uploaded' && (
        <Pill tone="danger" icon="cloud-alert-outline" label="Not uploaded" />
      )}
      {hasDraft ? (
        <Pill tone="neutral" icon="pencil-outline" label="form not sent" />
      ) : (
        receipt?.state === 'sent' && (
          <Pill tone="success" icon="cloud-check-outline" label="all sent" />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});

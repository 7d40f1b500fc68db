import type { JobView, OwnReport } from '@dispatch/sync';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OrderStatusPill, Pill } from '../../../components/pill';
import { space } from '../../../components/theme';
import { countOf } from '../../../utils/format';

const COULD_NOT_DO = { tone: 'warning', label: "Couldn't do" } as const;

const NOT_COUNTED: Partial<Record<OwnReport['fate'], ComponentProps<typeof Pill>>> = {
  retracted: { tone: 'neutral', label: 'Does not count' },
  refused: { tone: 'danger', label: 'Refused' },
  resent: { tone: 'warning', label: 'Sent again' },
  unknown_order: { tone: 'danger', label: 'Not received' },
};

/** What became of one of the driver's reports. */
export function FatePill({ report }: { report: OwnReport }): ReactElement {
  const pill = NOT_COUNTED[report.fate] ?? (report.kind === 'attempt' && COULD_NOT_DO);
  return pill ? <Pill {...pill} /> : <OrderStatusPill status="completed" />;
}

export function JobStatusPill({ view }: { view: JobView }): ReactElement {
  const { job, withdrawn, toDo, mustChoose, completion, news } = view;
  if (completion && (mustChoose || (job.status === 'completed' && news?.kind !== 'recorded'))) {
    return <FatePill report={completion} />;
  }
  if (withdrawn) return <Pill tone="danger" label="Taken away" />;
  if (toDo && job.failed_attempt) return <Pill {...COULD_NOT_DO} />;
  if (toDo && news?.kind === 'new') return <Pill tone="info" icon="bell-outline" label="New" />;
  return <OrderStatusPill status={job.status} />;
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
      {receipt?.state === 'incomplete' && (
        <Pill
          tone="warning"
          icon="image-off-outline"
          label={`${countOf(receipt.missing, 'photo')} missing`}
        />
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

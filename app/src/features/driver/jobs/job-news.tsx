import type { JobView } from '@dispatch/sync';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { Banner } from '../../../components/banner';
import { ActionButton } from '../../../components/buttons';
import { toastIfFails } from '../../../components/toasts';
import { countOf } from '../../../utils/format';
import { useShift } from '../workday/use-workday';
import { describeChange, nameChanges } from './change-words';
import { jobName } from './job-words';

const HAPPENED = {
  cancelled: 'was cancelled',
  removed: 'is no longer yours',
  recorded: 'was recorded as done',
};

function summaryOf({ job, news }: JobView): string | false {
  if (!news || news.kind === 'new') return false;
  const happened =
    news.kind === 'changed' ? `has changed: ${nameChanges(news.changes)}` : HAPPENED[news.kind];
  return `${jobName(job)} ${happened}`;
}

export function SeenButton({ views }: { views: JobView[] }): ReactElement {
  const { actions } = useShift().sync;
  const ids = views.map(({ job }) => job.id);
  return <ActionButton label="Got it" onPress={() => toastIfFails(actions.markSeen(...ids))} />;
}

/** All that the office has done and the driver has not seen, also to jobs far down the list. */
export function DayNews({ views }: { views: JobView[] }): ReactElement | null {
  const unseen = views.filter(({ news }) => news);
  if (unseen.length === 0) return null;
  const added = unseen.filter(({ news }) => news?.kind === 'new').length;
  const lines = [...unseen.map(summaryOf), added > 0 && `${countOf(added, 'job')} added`];
  return (
    <Banner
      tone={added === unseen.length ? 'info' : 'warning'}
      icon="bell-outline"
      title="From the office"
      message={lines.filter(Boolean).join('\n')}
    >
      <SeenButton views={unseen} />
    </Banner>
  );
}

interface JobChangesProps {
  view: JobView;
  children?: ReactNode;
}

/** What the office has changed in one job since the driver last looked. */
export function JobChanges({ view: { news }, children }: JobChangesProps): ReactElement | null {
  if (news?.kind !== 'changed') return null;
  return (
    <Banner
      tone="warning"
      icon="bell-outline"
      title="Changed by the office"
      message={news.changes.map(describeChange).join('\n')}
    >
      {children}
    </Banner>
  );
}

/** News that a screen showed counts as seen once the driver leaves that screen. */
export function useSeenOnLeaving(view: JobView | undefined): void {
  const { actions } = useShift().sync;
  const orderId = view?.news && view.job.id;
  useFocusEffect(
    useCallback(() => {
      // If the write fails, the mark simply stays.
      if (orderId) return () => void actions.markSeen(orderId).catch(() => undefined);
    }, [actions, orderId]),
  );
}

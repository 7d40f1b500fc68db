import { agendaOf } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { useIsOffline } from '../../components/offline-banner';
import { Screen } from '../../components/screen';
import { ErrorState, WaitingState } from '../../components/states';
import { useSignedIn } from '../../features/account/use-account';
import { agendaRows } from '../../features/driver/jobs/agenda-rows';
import { DaySummary } from '../../features/driver/jobs/day-summary';
import { JobList } from '../../features/driver/jobs/job-list';
import { PinnedNotices } from '../../features/driver/jobs/pinned-notices';
import { useRefresh } from '../../features/driver/workday/use-refresh';
import { withWorkday } from '../../features/driver/workday/with-workday';
import { DriverOfflineBanner } from '../../features/driver/workday/work-banners';

const NOT_LOADED = 'Your jobs are not on this device yet. They load as soon as there is a signal.';

export const TodayScreen = withWorkday(function Today({ jobs, loaded, today }): ReactElement {
  const { time_zone } = useSignedIn().company;
  const refresh = useRefresh();
  const offline = useIsOffline();
  const agenda = agendaOf(jobs, today, time_zone);
  const hasList = loaded || jobs.length > 0;

  const banners = (
    <>
      <DriverOfflineBanner />
      <PinnedNotices />
    </>
  );
  const header = hasList ? (
    <DaySummary agenda={agenda} day={today} />
  ) : offline ? (
    <ErrorState message={NOT_LOADED} onRetry={refresh} />
  ) : (
    <WaitingState />
  );

  return (
    <Screen title="Today" banner={banners} onRefresh={refresh}>
      {(scroll) => <JobList {...scroll} header={header} rows={hasList ? agendaRows(agenda) : []} />}
    </Screen>
  );
});

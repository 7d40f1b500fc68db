import { companyDay, limits } from '@dispatch/domain';
import { historyOf, type JobView } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { Screen } from '../../components/screen';
import { useSignedIn } from '../../features/account/use-account';
import { JobList, rowsByDay } from '../../features/driver/jobs/job-list';
import { useRefresh } from '../../features/driver/workday/use-refresh';
import { withWorkday } from '../../features/driver/workday/with-workday';
import { DriverOfflineBanner } from '../../features/driver/workday/work-banners';

const EMPTY = [{ empty: `Jobs that you complete stay here for ${limits.historyDays} days.` }];

export const HistoryScreen = withWorkday(function History({ jobs, today }): ReactElement {
  const { time_zone } = useSignedIn().company;
  const refresh = useRefresh();
  const dayDone = ({ job }: JobView): string =>
    job.completed_at ? companyDay(Date.parse(job.completed_at), time_zone) : job.date;
  const rows = rowsByDay(historyOf(jobs, today), dayDone);
  return (
    <Screen title="History" banner={<DriverOfflineBanner />} onRefresh={refresh}>
      {(scroll) => <JobList {...scroll} rows={rows.length > 0 ? rows : EMPTY} />}
    </Screen>
  );
});

import { companyDay, limits } from '@dispatch/domain';
import { historyOf } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { Screen } from '../../components/screen';
import { useSignedIn } from '../../features/account/use-account';
import { emptyRow, JobList, rowsByDay } from '../../features/driver/jobs/job-list';
import { useRefresh } from '../../features/driver/workday/use-refresh';
import { withWorkday } from '../../features/driver/workday/with-workday';
import { DriverOfflineBanner } from '../../features/driver/workday/work-banners';

const EMPTY = [emptyRow(`Jobs that you complete stay here for ${limits.historyDays} days.`)];

export const HistoryScreen = withWorkday(function History({ jobs, today }): ReactElement {
  const { time_zone } = useSignedIn().company;
  const refresh = useRefresh();
  const rows = rowsByDay(historyOf(jobs, today, time_zone), ({ report }) =>
    companyDay(Date.parse(report.at), time_zone),
  );
  return (
    <Screen title="History" banner={<DriverOfflineBanner />} onRefresh={refresh}>
      {(scroll) => <JobList {...scroll} rows={rows.length > 0 ? rows : EMPTY} />}
    </Screen>
  );
});

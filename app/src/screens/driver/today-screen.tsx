import { agendaOf, nextStop } from '@dispatch/sync';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../components/offline-banner';
import { Screen } from '../../components/screen';
import { ErrorState, WaitingState } from '../../components/states';
import { space } from '../../components/theme';
import { useSignedIn } from '../../features/account/use-account';
import { agendaRows } from '../../features/driver/jobs/agenda-rows';
import { DaySummary } from '../../features/driver/jobs/day-summary';
import { JobList } from '../../features/driver/jobs/job-list';
import { DayNews } from '../../features/driver/jobs/job-news';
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
  const stop = nextStop(agenda, today, time_zone);
  const next = stop?.job.id;
  // What is done folds away again at each new stop, and lies open once it would hide nothing.
  const [fold, setFold] = useState<{ at: string | undefined; open: boolean }>();
  const isDayOver = agenda.overdue.length + agenda.today.length + agenda.withdrawn.length === 0;
  const showsDone = fold && fold.at === next ? fold.open : isDayOver;

  const banners = (
    <>
      <DriverOfflineBanner />
      <PinnedNotices />
    </>
  );
  const header = hasList ? (
    <View style={styles.header}>
      <DayNews views={jobs} />
      <DaySummary
        agenda={agenda}
        day={today}
        showsDone={showsDone}
        onShowDone={(open) => setFold({ at: next, open })}
      />
    </View>
  ) : offline ? (
    <ErrorState message={NOT_LOADED} onRetry={refresh} />
  ) : (
    <WaitingState />
  );

  return (
    <Screen title="Today" banner={banners} onRefresh={refresh}>
      {(scroll) => (
        // A new next stop begins the list afresh, at its top.
        <JobList
          key={next}
          {...scroll}
          header={header}
          rows={hasList ? agendaRows(agenda, stop, showsDone) : []}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({ header: { gap: space.m } });

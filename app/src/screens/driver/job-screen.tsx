import { isStop } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/buttons';
import { Screen } from '../../components/screen';
import { toastIfFails } from '../../components/toasts';
import { useOpenForm, type DriverScreenProps } from '../../features/driver/jobs/driver-routes';
import { SiteCard, WorkCard } from '../../features/driver/jobs/job-details';
import { JobChanges, useSeenOnLeaving } from '../../features/driver/jobs/job-news';
import { JobNotice } from '../../features/driver/jobs/job-notice';
import { jobName } from '../../features/driver/jobs/job-words';
import { MissingJob } from '../../features/driver/jobs/missing-job';
import { hasNextStep, NextStepButton } from '../../features/driver/jobs/next-step-button';
import { OwnWork } from '../../features/driver/jobs/own-work';
import { WithdrawnBanner } from '../../features/driver/jobs/withdrawn-banner';
import { useJob, useShift } from '../../features/driver/workday/use-workday';
import { DriverOfflineBanner } from '../../features/driver/workday/work-banners';

export function JobScreen({ route }: DriverScreenProps<'Job'>): ReactElement {
  const { id } = route.params;
  const view = useJob(id);
  const { actions } = useShift().sync;
  const openForm = useOpenForm();
  useSeenOnLeaving(view);
  if (!view) return <MissingJob />;

  async function reportOnWhatIsShown(): Promise<void> {
    await actions.markSeen(id);
    openForm(id, 'attempt');
  }

  const { job, toDo, mustChoose, draft, news } = view;
  const endedAsPlanned = job.status === 'completed' && draft !== 'completion' && !news;
  const ownWork = <OwnWork view={view} />;
  return (
    <Screen
      title={jobName(job)}
      banner={<DriverOfflineBanner />}
      footer={hasNextStep(view) && <NextStepButton view={view} />}
    >
      <JobNotice view={view} />
      {!mustChoose && <JobChanges view={view} />}
      {!toDo && !mustChoose && !endedAsPlanned && <WithdrawnBanner view={view} />}
      {!isStop(view) && ownWork}
      <SiteCard job={job} />
      <WorkCard view={view} />
      {isStop(view) && (
        <>
          {ownWork}
          <ActionButton
            label="Can't do this job"
            icon="cancel"
            large
            onPress={() => toastIfFails(reportOnWhatIsShown())}
          />
        </>
      )}
    </Screen>
  );
}

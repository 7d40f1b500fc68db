import type { ReactElement } from 'react';
import { ActionButton, MainButton } from '../../components/buttons';
import { Screen } from '../../components/screen';
import type { DriverScreenProps } from '../../features/driver/jobs/driver-routes';
import { OwnWorkCard, SiteCard, WorkCard } from '../../features/driver/jobs/job-details';
import { JobNotice } from '../../features/driver/jobs/job-notice';
import { isToDo, jobName } from '../../features/driver/jobs/job-words';
import { MissingJob } from '../../features/driver/jobs/missing-job';
import { NextStepButton } from '../../features/driver/jobs/next-step-button';
import { WithdrawnBanner } from '../../features/driver/jobs/withdrawn-banner';
import { useJob } from '../../features/driver/workday/use-workday';
import { DriverOfflineBanner } from '../../features/driver/workday/work-banners';

export function JobScreen({ navigation, route }: DriverScreenProps<'Job'>): ReactElement {
  const { id } = route.params;
  const view = useJob(id);
  if (!view) return <MissingJob />;
  const { job, hasDraft } = view;
  const toDo = isToDo(view);
  const openForm = (): void => navigation.navigate('Completion', { id }, { pop: true });

  const footer = toDo ? (
    <NextStepButton job={job} />
  ) : (
    hasDraft && <MainButton label="Open form" icon="arrow-right" onPress={openForm} />
  );

  return (
    <Screen title={jobName(job)} banner={<DriverOfflineBanner />} footer={footer}>
      <JobNotice view={view} withLinks />
      {!toDo && (hasDraft || job.status !== 'completed') && <WithdrawnBanner view={view} />}
      <OwnWorkCard view={view} />
      <SiteCard job={job} />
      <WorkCard view={view} />
      {toDo && (
        <ActionButton
          label="Can't do this job"
          icon="cancel"
          large
          onPress={() => navigation.navigate('Attempt', { id })}
        />
      )}
    </Screen>
  );
}

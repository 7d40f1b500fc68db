import { useEffect, useState, type ReactElement } from 'react';
import { Screen } from '../../components/screen';
import type { DriverScreenProps } from '../../features/driver/jobs/driver-routes';
import { JobNotice } from '../../features/driver/jobs/job-notice';
import { jobName } from '../../features/driver/jobs/job-words';
import { MissingJob } from '../../features/driver/jobs/missing-job';
import { CompletedJob } from '../../features/driver/report/completed-job';
import { CompletionForm } from '../../features/driver/report/completion-form';
import { useJob } from '../../features/driver/workday/use-workday';

/** Long enough to see the receipt, and for a glove's second tap to land on nothing. */
const RECEIPT_TIME = 700;

export function CompletionScreen(props: DriverScreenProps<'Completion'>): ReactElement {
  const { navigation, route } = props;
  const view = useJob(route.params.id);
  const [justCompleted, setJustCompleted] = useState(false);

  useEffect(() => {
    if (!justCompleted) return;
    const timer = setTimeout(() => navigation.popToTop(), RECEIPT_TIME);
    return () => clearTimeout(timer);
  }, [justCompleted, navigation]);

  if (!view) return <MissingJob />;
  if (view.job.status === 'completed' && !view.form) return <CompletedJob view={view} />;
  if (view.mustChoose) {
    return (
      <Screen title={jobName(view.job)}>
        <JobNotice view={view} onForm />
      </Screen>
    );
  }
  return <CompletionForm view={view} onCompleted={() => setJustCompleted(true)} />;
}

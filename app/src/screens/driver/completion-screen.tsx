import { useEffect, useState, type ReactElement } from 'react';
import type { DriverScreenProps } from '../../features/driver/jobs/driver-routes';
import { MissingJob } from '../../features/driver/jobs/missing-job';
import { CompletedJob } from '../../features/driver/report/completed-job';
import { CompletionForm } from '../../features/driver/report/completion-form';
import { useJob } from '../../features/driver/workday/use-workday';

/** Long enough to see the receipt, and for a glove's second tap to land on nothing. */
const RECEIPT_TIME = 700;

export function CompletionScreen(props: DriverScreenProps<'Completion'>): ReactElement {
  const { navigation, route } = props;
  const { id } = route.params;
  const view = useJob(id);
  const [justCompleted, setJustCompleted] = useState(false);

  useEffect(() => {
    if (!justCompleted) return;
    const timer = setTimeout(() => navigation.popToTop(), RECEIPT_TIME);
    return () => clearTimeout(timer);
  }, [justCompleted, navigation]);

  if (!view) return <MissingJob />;
  if (view.job.status === 'completed' && !view.form) return <CompletedJob view={view} />;
  return (
    <CompletionForm
      view={view}
      onCompleted={() => setJustCompleted(true)}
      onShowJob={() => navigation.navigate('Job', { id }, { pop: true })}
      onCannotDo={() => navigation.navigate('Attempt', { id })}
    />
  );
}

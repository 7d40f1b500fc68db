import type { ReactElement } from 'react';
import type { DriverScreenProps } from '../../features/jobs/driver-routes';
import { MissingJob } from '../../features/jobs/missing-job';
import { CompletedJob } from '../../features/report/completed-job';
import { CompletionForm } from '../../features/report/completion-form';
import { useJob } from '../../features/workday/use-workday';

export function CompletionScreen(props: DriverScreenProps<'Completion'>): ReactElement {
  const { navigation, route } = props;
  const { id } = route.params;
  const view = useJob(id);
  if (!view) return <MissingJob />;
  if (view.job.status === 'completed' && !view.form) return <CompletedJob view={view} />;
  return (
    <CompletionForm
      view={view}
      onCompleted={() => navigation.popToTop()}
      onShowJob={() => navigation.navigate('Job', { id }, { pop: true })}
      onCannotDo={() => navigation.navigate('Attempt', { id })}
    />
  );
}

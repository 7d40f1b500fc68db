import type { ReactElement } from 'react';
import { toast } from '../../components/toasts';
import type { DriverScreenProps } from '../../features/driver/jobs/driver-routes';
import { MissingJob } from '../../features/driver/jobs/missing-job';
import { AttemptForm } from '../../features/driver/report/attempt-form';
import { CompletedJob } from '../../features/driver/report/completed-job';
import { useJob } from '../../features/driver/workday/use-workday';

export function AttemptScreen({ navigation, route }: DriverScreenProps<'Attempt'>): ReactElement {
  const view = useJob(route.params.id);
  if (!view) return <MissingJob />;
  if (view.job.status === 'completed' && view.draft !== 'attempt')
    return <CompletedJob view={view} />;

  function leave(): void {
    navigation.popToTop();
    toast.done('Report saved');
  }

  return <AttemptForm view={view} onSent={leave} />;
}

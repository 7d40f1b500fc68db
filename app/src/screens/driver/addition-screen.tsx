import type { ReactElement } from 'react';
import { toast } from '../../components/toasts';
import type { DriverScreenProps } from '../../features/driver/jobs/driver-routes';
import { MissingJob } from '../../features/driver/jobs/missing-job';
import { AdditionForm } from '../../features/driver/report/addition-form';
import { useJob } from '../../features/driver/workday/use-workday';

export function AdditionScreen({ navigation, route }: DriverScreenProps<'Addition'>): ReactElement {
  const view = useJob(route.params.id);
  if (!view) return <MissingJob />;
  if (!view.completion?.canAdd) {
    return <MissingJob message="You have no completion of this job to add to." />;
  }

  function leave(): void {
    navigation.goBack();
    toast.done('Addition saved');
  }

  return <AdditionForm view={view} completion={view.completion} onSent={leave} />;
}

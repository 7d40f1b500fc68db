import type { Job } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/buttons';
import { toastIfFails } from '../../../components/toasts';
import { useShift } from '../workday/use-workday';
import { useDriverNavigation } from './driver-routes';

/** Start, which leads straight on to the completion form, or Continue once the job is started. */
export function NextStepButton({ job, quiet }: { job: Job; quiet?: boolean }): ReactElement {
  const { actions } = useShift().sync;
  const navigation = useDriverNavigation();
  const isNew = job.status === 'assigned';

  async function goOn(): Promise<void> {
    if (isNew) await actions.start(job.id);
    navigation.navigate('Completion', { id: job.id }, { pop: true });
  }

  return (
    <ActionButton
      label={isNew ? 'Start' : 'Continue'}
      icon={isNew ? 'play' : 'arrow-right'}
      look={quiet ? 'outlined' : 'accent'}
      large
      onPress={() => toastIfFails(goOn())}
    />
  );
}

import type { Job } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { ConfirmedButton } from '../../../components/confirmed-button';
import { jobName } from './job-words';
import { useShift } from '../workday/use-workday';

export function DiscardFormButton({ job }: { job: Job }): ReactElement {
  const { actions } = useShift().sync;
  return (
    <ConfirmedButton
      label="Discard form"
      icon="trash-can-outline"
      question={`Discard the form for ${jobName(job)}?`}
      consequence="Its numbers, notes and photos are deleted from this device, and are not sent."
      onConfirm={() => actions.discardForm(job.id)}
    />
  );
}

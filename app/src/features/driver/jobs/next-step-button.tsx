import type { FormKind, JobView } from '@dispatch/sync';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../../components/buttons';
import { ConfirmDialog } from '../../../components/dialog';
import { toastIfFails } from '../../../components/toasts';
import { formatDay } from '../../../utils/format';
import { useShift, useToday } from '../workday/use-workday';
import { useOpenForm } from './driver-routes';
import { jobName } from './job-words';

interface StepProps {
  view: JobView;
  quiet?: boolean;
}

/** Leads to the completion form, and starts the job on the way if that is still to be done. */
export function StartButton({ view, quiet, label }: StepProps & { label?: string }): ReactElement {
  const { job } = view;
  const { actions } = useShift().sync;
  const openForm = useOpenForm();
  const today = useToday();
  const [asking, setAsking] = useState(false);
  const starts = job.status === 'assigned' || !!job.failed_attempt;
  // A job that was put off after its start is still in progress.
  const isEarly = job.date > today && (starts || !view.hasDraft);

  async function goOn(): Promise<void> {
    setAsking(false);
    if (starts) await actions.start(job.id);
    openForm(job.id, 'completion');
  }

  return (
    <>
      <ActionButton
        label={label ?? (job.failed_attempt ? 'Start again' : starts ? 'Start' : 'Continue')}
        icon={starts ? 'play' : 'arrow-right'}
        look={quiet ? 'outlined' : 'accent'}
        large
        onPress={() => (isEarly ? setAsking(true) : toastIfFails(goOn()))}
      />
      {asking && (
        <ConfirmDialog
          title="Start this job today?"
          message={`${jobName(job)} is planned for ${formatDay(job.date)}.`}
          confirmLabel="Start today"
          onConfirm={() => toastIfFails(goOn())}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** Whatever there is to do with a job now, if anything. A half-filled form reopens as itself. */
export function NextStepButton({ view, quiet }: StepProps): ReactElement | null {
  const { job, toDo, draft } = view;
  const openForm = useOpenForm();
  const button = (kind: FormKind, label: string): ReactElement => (
    <ActionButton
      label={label}
      icon={draft ? 'arrow-right' : 'plus'}
      look={quiet ? 'outlined' : 'accent'}
      large={toDo || !quiet}
      onPress={() => openForm(job.id, kind)}
    />
  );

  if (!hasNextStep(view)) return null;
  if (toDo && draft === 'attempt') return button(draft, 'Continue');
  if (toDo) return <StartButton view={view} quiet={quiet} />;
  return draft ? button(draft, 'Open form') : button('addition', 'Add to this job');
}

export function hasNextStep({ toDo, draft, completion, mustChoose }: JobView): boolean {
  return !mustChoose && (toDo || !!draft || !!completion?.canAdd);
}

import type { FieldErrors } from '@dispatch/domain';
import {
  blankForm,
  type FormEntries,
  type JobView,
  type ReportForm,
  type Job,
} from '@dispatch/sync';
import { useEffect, useRef, useState } from 'react';
import { failureOf } from '../../../services/failure';
import { useShift } from '../workday/use-workday';
import { usePhotoPicking, type PhotoPicking } from './use-photo-picking';

/** What tells a completion from a "Can't do this job". */
interface ReportKind {
  check(job: Job, form: ReportForm): FieldErrors;
  send(form: FormEntries): Promise<FieldErrors | null>;
  onSent(): void;
}

export interface ReportFormState {
  /** The stored form, with what has been typed since laid over it. */
  form: ReportForm;
  /** Empty until the first try at sending, and kept up to date from then on. */
  errors: FieldErrors;
  /** Why the last write to the device failed. */
  notSaved: string | null;
  /** Counts the tries at sending that were turned back. */
  refusals: number;
  sending: boolean;
  photos: PhotoPicking;
  enter: (entries: Partial<FormEntries>) => void;
  submit: () => Promise<void>;
}

/** A form that saves itself at each change. */
export function useReportForm(view: JobView, kind: ReportKind): ReportFormState {
  const { actions } = useShift().sync;
  const { job } = view;
  const photos = usePhotoPicking(view);
  const [unsaved, setUnsaved] = useState<Partial<FormEntries>>({});
  const [notSaved, setNotSaved] = useState<string | null>(null);
  const [refusals, setRefusals] = useState(0);
  const [sending, setSending] = useState(false);
  const submitting = useRef(false);
  const form = { ...(view.form ?? blankForm(job)), ...unsaved };

  // The driver may type on while a photo is being prepared, after the tap that sends.
  const latest = useRef(form);
  useEffect(() => void (latest.current = form));

  // Beginning the form records the work that the driver saw.
  useEffect(() => {
    actions.saveForm(job.id).catch((error: unknown) => setNotSaved(failureOf(error).message));
  }, [actions, job.id]);

  function enter(entries: Partial<FormEntries>): void {
    const typed = { ...unsaved, ...entries };
    setUnsaved(typed);
    actions.saveForm(job.id, typed).then(
      () => {
        setUnsaved((newest) => (newest === typed ? {} : newest));
        setNotSaved(null);
      },
      (error: unknown) => setNotSaved(failureOf(error).message),
    );
  }

  async function send(): Promise<boolean> {
    if (!(await photos.settle())) return false;
    const { placed_number, collected_number, weight_note, problem } = latest.current;
    return (await kind.send({ placed_number, collected_number, weight_note, problem })) === null;
  }

  async function submit(): Promise<void> {
    // A glove's second tap can land before the first is on disk.
    if (submitting.current) return;
    submitting.current = true;
    setSending(photos.preparing > 0);
    try {
      if (await send()) return kind.onSent();
      setNotSaved(null);
      setRefusals((count) => count + 1);
    } catch (error) {
      setNotSaved(failureOf(error).message);
    }
    submitting.current = false;
    setSending(false);
  }

  const errors = refusals > 0 ? kind.check(job, form) : {};
  return { form, errors, notSaved, refusals, sending, photos, enter, submit };
}

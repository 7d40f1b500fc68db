import { isEmpty, type FieldErrors } from '@dispatch/domain';
import {
  checkForm,
  entriesOf,
  formOf,
  type FormEntries,
  type FormKind,
  type JobView,
  type ReportForm,
} from '@dispatch/sync';
import { useEffect, useRef, useState } from 'react';
import { failureOf } from '../../../services/failure';
import { useShift, useStock } from '../workday/use-workday';
import { useNumberChecks, type NumberCheck } from './use-number-checks';
import { usePhotoPicking, type PhotoPicking } from './use-photo-picking';

interface Sending {
  /** Resolves with null once the report is queued. */
  send(entries: FormEntries): Promise<FieldErrors | null>;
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
  numbers: NumberCheck[];
  photos: PhotoPicking;
  enter: (entries: Partial<FormEntries>) => void;
  submit: () => Promise<void>;
}

function doubtsAbout(numbers: NumberCheck[]): FieldErrors {
  const doubted = numbers.filter(({ isDoubted }) => isDoubted);
  return Object.fromEntries(
    doubted.map(({ field, number }) => [
      field,
      `${number} is not in the inventory. Pick a similar number, or use it anyway.`,
    ]),
  );
}

/** A form that saves itself at each change. */
export function useReportForm(view: JobView, kind: FormKind, way: Sending): ReportFormState {
  const { sync } = useShift();
  const { actions } = sync;
  const { job } = view;
  const stock = useStock();
  const photos = usePhotoPicking(view, kind);
  const [unsaved, setUnsaved] = useState<Partial<FormEntries>>({});
  const [notSaved, setNotSaved] = useState<string | null>(null);
  const [refusals, setRefusals] = useState(0);
  const [sending, setSending] = useState(false);
  const submitting = useRef(false);
  const form = { ...formOf(view, kind), ...unsaved };
  const numbers = useNumberChecks((kind === 'addition' && view.completion?.work) || job, form);
  const doubts = kind === 'attempt' ? {} : doubtsAbout(numbers);

  // The driver may type on while a photo is being prepared, after the tap that sends.
  const latest = useRef({ form, doubts });
  useEffect(() => void (latest.current = { form, doubts }));

  useEffect(() => {
    // Beginning the form records the work that the driver saw.
    actions
      .saveForm(job.id, {}, kind)
      .catch((error: unknown) => setNotSaved(failureOf(error).message));
    // Other drivers move containers all day. The form does not wait for the answer.
    if (kind !== 'attempt') sync.refreshStock();
  }, [sync, actions, job.id, kind]);

  function enter(entries: Partial<FormEntries>): void {
    const typed = { ...unsaved, ...entries };
    setUnsaved(typed);
    actions.saveForm(job.id, typed, kind).then(
      () => {
        setUnsaved((newest) => (newest === typed ? {} : newest));
        setNotSaved(null);
      },
      (error: unknown) => setNotSaved(failureOf(error).message),
    );
  }

  async function send(): Promise<boolean> {
    if (!(await photos.settle()) || !isEmpty(latest.current.doubts)) return false;
    return (await way.send(entriesOf(latest.current.form))) === null;
  }

  async function submit(): Promise<void> {
    // A glove's second tap can land before the first is on disk.
    if (submitting.current) return;
    submitting.current = true;
    setSending(photos.preparing > 0);
    try {
      if (await send()) return way.onSent();
      setNotSaved(null);
      setRefusals((count) => count + 1);
    } catch (error) {
      setNotSaved(failureOf(error).message);
    }
    submitting.current = false;
    setSending(false);
  }

  const errors = refusals > 0 ? { ...doubts, ...checkForm(view, kind, form, stock) } : {};
  return { form, errors, notSaved, refusals, sending, numbers, photos, enter, submit };
}

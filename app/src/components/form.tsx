import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactElement } from 'react';
import {
  useForm,
  useFormState,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { failureOf } from '../services/failure';
import { Banner } from './banner';

export interface CheckedForm<Typed extends FieldValues, Clean> extends UseFormReturn<
  Typed,
  unknown,
  Clean
> {
  /** Checks what was typed and saves it. Whatever is refused shows at its field, and stays typed. */
  save: (work: (values: Clean) => Promise<unknown>) => Promise<void>;
}

/** A form that is checked by the same schema as the request that it becomes. */
export function useCheckedForm<Typed extends FieldValues, Clean>(
  schema: z.ZodType<Clean, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): CheckedForm<Typed, Clean> {
  const form = useForm<Typed, unknown, Clean>({ resolver: zodResolver(schema), defaultValues });
  const saving = useRef(false);

  function show(error: unknown): void {
    const { message, fields = {} } = failureOf(error);
    const complaints = Object.entries(fields);
    if (complaints.length === 0) form.setError('root', { message });
    for (const [name, complaint] of complaints) {
      const place = name in defaultValues ? (name as Path<Typed>) : 'root';
      form.setError(place, { message: complaint }, { shouldFocus: true });
    }
  }

  async function save(work: (values: Clean) => Promise<unknown>): Promise<void> {
    // The Enter key can repeat, and a second tap can land before the button shows that it is busy.
    if (saving.current) return;
    saving.current = true;
    await form.handleSubmit((values) => work(values).catch(show))();
    saving.current = false;
  }

  return { ...form, save };
}

/** Why a save failed, when no one field is at fault. */
export function FormFailure<Typed extends FieldValues, Clean>({
  control,
}: {
  control: Control<Typed, unknown, Clean>;
}): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}

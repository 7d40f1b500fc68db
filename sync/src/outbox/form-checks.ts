import {
  attemptRequestSchema,
  completionErrors,
  completionRequestSchema,
  fieldErrorsOf,
  limits,
  messages,
  SLOTS_OF,
  tidyLine,
  tidyText,
  type FieldErrors,
  type OrderType,
  type Slot,
} from '@dispatch/domain';
import type { z } from 'zod';
import { mergeFindings, type Findings, type OwnReport } from '../sent/own-reports';
import type { FormKind, ReportForm } from '../stored/outbox';
import { spellNumber } from '../workday/inventory';
import type { JobView } from '../workday/job-view';
import type { Stock } from '../workday/overlay';
import { formOf, isOutdated } from './forms';

const completionEntries = completionRequestSchema.pick({
  placed_number: true,
  collected_number: true,
  weight_note: true,
  problem: true,
});

const attemptEntries = attemptRequestSchema.pick({ problem: true });

function schemaErrors(schema: z.ZodType, value: unknown): FieldErrors {
  return fieldErrorsOf(schema.safeParse(value).error?.issues ?? []);
}

/** The form's entries as they are sent. A number typed before the order changed type is left out. */
export function findingsOf(type: OrderType, form: ReportForm, stock: Stock): Findings {
  const number = (slot: Slot, other: string | null): string | null =>
    (SLOTS_OF[type].includes(slot) && spellNumber(stock, form[`${slot}_number`], other)) || null;
  const placed_number = number('placed', null);
  return {
    placed_number,
    collected_number: number('collected', placed_number),
    weight_note: tidyLine(form.weight_note) || null,
    problem: tidyText(form.problem ?? '') || null,
  };
}

function entryErrors(form: ReportForm, findings: Findings): FieldErrors {
  return {
    ...schemaErrors(completionEntries, findings),
    ...(form.problem !== null && !findings.problem && { problem: messages.problemRequired }),
  };
}

function tooManyPhotos(count: number): FieldErrors {
  return count > limits.photosPerReport ? { photos: messages.tooManyPhotos } : {};
}

/** What keeps a form from completing this type of job, by the rules that the server will apply. */
export function checkCompletionOf(type: OrderType, form: ReportForm, stock: Stock): FieldErrors {
  const findings = findingsOf(type, form, stock);
  return {
    ...completionErrors(type, { ...findings, photos: form.photos }),
    ...entryErrors(form, findings),
  };
}

function checkAddition(completion: OwnReport | null, form: ReportForm, stock: Stock): FieldErrors {
  if (!completion?.canAdd) return { addition: 'This job has no completion of yours to add to' };
  const { type } = completion.work;
  const findings = findingsOf(type, form, stock);
  if (form.problem === null && form.photos.length === 0 && !Object.values(findings).some(Boolean)) {
    return { addition: 'Add a weight, a photo, a problem or a corrected number' };
  }
  const photos = Array.from({ length: Math.max(1, completion.photoCount + form.photos.length) });
  return {
    ...completionErrors(type, { ...mergeFindings(completion, findings), photos }),
    ...entryErrors(form, findings),
  };
}

/** All that stands between a form and sending it. */
export function checkForm(
  view: JobView,
  kind: FormKind,
  form: ReportForm,
  stock: Stock,
): FieldErrors {
  switch (kind) {
    case 'completion':
      return {
        ...(isOutdated(form.basis, view.job) && {
          work: 'The office changed this job. Check the change first.',
        }),
        ...checkCompletionOf(view.job.type, form, stock),
      };
    case 'attempt':
      return {
        ...schemaErrors(attemptEntries, { problem: form.problem ?? '' }),
        ...tooManyPhotos(form.photos.length),
      };
    case 'addition':
      return checkAddition(view.completion, form, stock);
  }
}

/** How many more photos a form takes. An addition shares the limit with its completion. */
export function photoRoom(view: JobView, kind: FormKind): number {
  const earlier = kind === 'addition' ? (view.completion?.photoCount ?? 0) : 0;
  return limits.photosPerReport - earlier - formOf(view, kind).photos.length;
}

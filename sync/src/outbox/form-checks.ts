import {
  attemptRequestSchema,
  completionErrors,
  completionRequestSchema,
  fieldErrorsOf,
  messages,
  SLOTS_OF,
  tidyContainerNumber,
  tidyLine,
  tidyText,
  workChangedSince,
  type FieldErrors,
  type Slot,
} from '@dispatch/domain';
import type { z } from 'zod';
import type { ReportForm } from '../stored/outbox';
import type { Job } from '../stored/job';

interface Findings {
  placed_number: string | null;
  collected_number: string | null;
  weight_note: string | null;
  problem: string | null;
}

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
export function findingsOf(job: Job, form: ReportForm): Findings {
  const number = (slot: Slot): string | null =>
    (SLOTS_OF[job.type].includes(slot) && tidyContainerNumber(form[`${slot}_number`])) || null;
  return {
    placed_number: number('placed'),
    collected_number: number('collected'),
    weight_note: tidyLine(form.weight_note) || null,
    problem: tidyText(form.problem ?? '') || null,
  };
}

/** All that stands between this form and Complete, by the rules that the server will apply. */
export function checkCompletion(job: Job, form: ReportForm): FieldErrors {
  const findings = findingsOf(job, form);
  return {
    ...(workChangedSince(form.basis.version, job) && {
      work: 'The office changed this job. Check the change first.',
    }),
    ...completionErrors(job.type, { ...findings, photos: form.photos }),
    ...schemaErrors(completionEntries, findings),
    ...(form.problem !== null && !findings.problem && { problem: messages.problemRequired }),
  };
}

export function checkAttempt(form: ReportForm): FieldErrors {
  return schemaErrors(attemptEntries, { problem: form.problem ?? '' });
}

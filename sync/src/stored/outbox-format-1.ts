import { z } from 'zod';

const anyFields = z.looseObject({});

const localJobSchema = z.looseObject({
  job: anyFields,
  form: z.looseObject({ basis: anyFields, first_sent_at: z.string().nullable() }).nullable(),
});

const actionSchema = z.looseObject({
  kind: z.string(),
  order_id: z.string(),
  basis: anyFields.optional(),
});

function upgradeJob({ form, ...local }: z.infer<typeof localJobSchema>): object {
  const completion = form && {
    ...form,
    basis: { ...local.job, ...form.basis },
    problem_set_aside: '',
    photo_missed: false,
    returned: form.first_sent_at && { id: null, at: form.first_sent_at },
  };
  const forms = completion ? { completion } : {};
  return { ...local, forms, last_edited: 'completion', first_ordered: null };
}

/** Format 1 has one form for a job. The facts that its reports lack come from the job's copy. */
export const fromFormat1 = z
  .object({
    actions: z.array(actionSchema),
    jobs: z.record(z.string(), localJobSchema),
    camera_order_id: z.string().nullable(),
  })
  .transform(({ actions, jobs, camera_order_id }) => ({
    actions: actions.map((action) =>
      action.kind === 'complete' || action.kind === 'attempt'
        ? { ...action, resent: false, basis: { ...jobs[action.order_id]?.job, ...action.basis } }
        : action,
    ),
    jobs: Object.fromEntries(Object.entries(jobs).map(([id, local]) => [id, upgradeJob(local)])),
    camera: camera_order_id && { order_id: camera_order_id, form: 'completion' },
  }));

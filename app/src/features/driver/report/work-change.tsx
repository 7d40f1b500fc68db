import { orderTypeLabels } from '@dispatch/domain';
import type { Basis, JobView } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/banner';
import { ActionButton } from '../../../components/buttons';
import { FieldError } from '../../../components/text-field';
import { toastIfFails } from '../../../components/toasts';
import { useShift } from '../workday/use-workday';

const PARTS: Record<string, (work: Basis) => string> = {
  Job: ({ type }) => orderTypeLabels[type],
  Site: ({ site_address }) => site_address,
  Container: ({ container_type_name }) => container_type_name,
};

function describeChange(before: Basis, now: Basis): string {
  const lines = Object.entries(PARTS)
    .filter(([, read]) => read(before) !== read(now))
    .map(([name, read]) => `${name}: now ${read(now)} (was ${read(before)})`);
  return lines.join('\n') || 'It was edited or reopened, and asks for the same work as before.';
}

/** What the office changed under an open form. It has to be seen before the job is completed. */
export function WorkChange({
  view,
  error,
}: {
  view: JobView;
  error?: string;
}): ReactElement | null {
  const { actions } = useShift().sync;
  const { job, changedFrom } = view;
  if (!changedFrom) return null;
  return (
    <Banner
      tone="warning"
      title="The office changed this job"
      message={describeChange(changedFrom, job)}
    >
      <ActionButton
        label="I've seen the change"
        large
        onPress={() => toastIfFails(actions.acceptChange(job.id))}
      />
      {!!error && <FieldError message={error} />}
    </Banner>
  );
}

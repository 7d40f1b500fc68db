import { messages } from '@dispatch/domain';
import type { JobView } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/banner';
import { DiscardFormButton } from './discard-form-button';

function whyNotToDo({ job, withdrawn }: JobView): string {
  if (withdrawn) return messages.orderReassigned;
  return job.status === 'cancelled' ? messages.orderCancelled : 'This job is already completed';
}

/** For a job that is no longer to be done, though a container may already stand there. */
export function WithdrawnBanner({ view }: { view: JobView }): ReactElement {
  const { job, hasDraft } = view;
  const advice = hasDraft
    ? 'If you did the work, complete your form anyway, so that the office knows.'
    : 'There is nothing more to do here.';
  return (
    <Banner
      tone="warning"
      title={whyNotToDo(view)}
      message={job.cancel_reason ? `Reason: ${job.cancel_reason}\n${advice}` : advice}
    >
      {hasDraft && <DiscardFormButton job={job} />}
    </Banner>
  );
}

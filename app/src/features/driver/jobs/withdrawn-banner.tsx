import { messages } from '@dispatch/domain';
import type { JobView } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/banner';
import { DiscardFormButton } from './discard-form-button';

function whyNotToDo({ job, withdrawn, news }: JobView): string {
  if (withdrawn) return messages.orderReassigned;
  if (job.status === 'cancelled') return messages.orderCancelled;
  return news?.kind === 'recorded'
    ? 'The office recorded this job as done'
    : 'This job is already completed';
}

function adviceOn({ draft, unsent }: JobView): string {
  if (draft === 'completion') {
    return 'If you did the work, complete your form anyway, so that the office knows.';
  }
  if (draft) return 'You have a form that is not sent yet.';
  return unsent.length > 0
    ? 'Some of your work has not reached the office yet.'
    : 'There is nothing more to do here.';
}

/** For a job that is no longer to be done, though a container may already stand there. */
export function WithdrawnBanner({ view }: { view: JobView }): ReactElement {
  const { job, hasDraft } = view;
  const advice = adviceOn(view);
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

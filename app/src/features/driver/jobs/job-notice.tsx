import type { JobView, Notice } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/banner';
import { ActionButton, ButtonRow } from '../../../components/buttons';
import { toastIfFails } from '../../../components/toasts';
import { useShift } from '../workday/use-workday';
import { useDriverNavigation } from './driver-routes';
import { isToDo, jobName } from './job-words';

const HEADLINES: Record<Notice['about'], string> = {
  start: 'start refused',
  complete: 'completion refused',
  attempt: 'report refused',
  photo: 'a photo is stuck',
};

/** The refusals after which the server keeps the driver's report for the office. */
const KEPT_FOR_OFFICE = ['cancelled', 'reassigned', 'stale', 'wrong_status'];

function whatFollows({ about, code }: Notice, formIsBack: boolean): string {
  if (formIsBack) return 'Your form is back as you filled it in. Check it and complete again.';
  if (about === 'photo') return 'Everything else is still sent.';
  if (about !== 'start' && KEPT_FOR_OFFICE.includes(code ?? '')) {
    return 'The office still gets your report and photos.';
  }
  return 'Ask the office if you are unsure.';
}

interface JobNoticeProps {
  view: JobView;
  /** Left out on the form itself. */
  withLinks?: boolean;
}

/** Why some of a job's work was turned down. It stays until the driver dismisses it. */
export function JobNotice({ view, withLinks }: JobNoticeProps): ReactElement | null {
  const { actions } = useShift().sync;
  const navigation = useDriverNavigation();
  const { job, notice, hasDraft } = view;
  if (!notice) return null;
  const formIsBack = notice.about === 'complete' && hasDraft && isToDo(view);
  return (
    <Banner
      tone="danger"
      title={`${jobName(job)}: ${HEADLINES[notice.about]}`}
      message={`${notice.reason.replace(/\.$/, '')}. ${whatFollows(notice, formIsBack)}`}
    >
      <ButtonRow>
        {withLinks && formIsBack && (
          <ActionButton
            label="Open form"
            onPress={() => navigation.navigate('Completion', { id: job.id }, { pop: true })}
          />
        )}
        {withLinks && notice.about === 'photo' && (
          <ActionButton label="Show photo" onPress={() => navigation.navigate('Unsent')} />
        )}
        <ActionButton label="Dismiss" onPress={() => toastIfFails(actions.dismissNotice(job.id))} />
      </ButtonRow>
    </Banner>
  );
}

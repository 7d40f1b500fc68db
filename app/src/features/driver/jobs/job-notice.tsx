import { workDiffers } from '@dispatch/domain';
import { isKeptForOffice, type JobView, type Notice } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/banner';
import { ActionButton, ButtonRow } from '../../../components/buttons';
import { toastIfFails } from '../../../components/toasts';
import { useShift } from '../workday/use-workday';
import { describeChangedWork } from './change-words';
import { useDriverNavigation, useOpenForm } from './driver-routes';
import { jobName } from './job-words';
import { WorkChoice } from './work-choice';

const HEADLINES: Record<Notice['about'], string> = {
  start: 'start refused',
  complete: 'completion refused',
  attempt: 'report refused',
  amend: 'addition refused',
  remark: 'please note',
  photo: 'a photo is stuck',
};

const sentence = (text: string): string => text.replace(/\.?$/, '.');

function whatFollows({ about, code }: Notice, { toDo, draft }: JobView): string {
  if (about === 'remark') return 'The office has your report.';
  if (about === 'photo') return 'Everything else is still sent.';
  if (about === 'complete' && toDo && draft === 'completion') {
    return 'Your form is back as you filled it in. Check it and complete again.';
  }
  if (about !== 'start' && code === 'not_found') {
    return 'The office does not have your report, so tell them. All that you entered is in History.';
  }
  if (about !== 'start' && isKeptForOffice({ code })) {
    return 'The office has your report, and decides what follows.';
  }
  return 'Ask the office if you are unsure.';
}

/** Whether `JobNotice` has anything to say that must stay in view. */
export function isNoticed({ notice, mustChoose }: JobView): boolean {
  return !!notice || mustChoose;
}

interface JobNoticeProps {
  view: JobView;
  /** A form has no use for a link to itself. */
  onForm?: boolean;
}

/** What went wrong with a job's work, and what can be done. It stays until it is answered. */
export function JobNotice({ view, onForm }: JobNoticeProps): ReactElement | null {
  const { actions } = useShift().sync;
  const openForm = useOpenForm();
  const { job, draft, stuckPhotos } = view;
  if (view.mustChoose) return <ChangedWorkChoice view={view} />;
  const reason = stuckPhotos[0]?.failure;
  const notice: Notice | null =
    view.notice ?? (reason ? { about: 'photo', code: null, reason } : null);
  if (!notice) return null;

  const { about } = notice;
  const said = `${sentence(notice.reason)} ${whatFollows(notice, view)}`;
  return (
    <Banner
      tone={about === 'remark' && !reason ? 'warning' : 'danger'}
      title={`${jobName(job)}: ${HEADLINES[about]}`}
      message={about === 'photo' ? said : withStuckPhotos(said, view)}
    >
      <ButtonRow>
        <StuckPhotoButtons view={view} />
        {!onForm && !!draft && about !== 'photo' && (
          <ActionButton label="Open form" onPress={() => openForm(job.id, draft)} />
        )}
        {view.notice && (
          <ActionButton
            label="Dismiss"
            onPress={() => toastIfFails(actions.dismissNotice(job.id))}
          />
        )}
      </ButtonRow>
    </Banner>
  );
}

/** It has no Dismiss: only the driver knows where the container stands, and has to say. */
function ChangedWorkChoice({ view }: { view: JobView }): ReactElement {
  const { actions } = useShift().sync;
  const openForm = useOpenForm();
  const { job, changedFrom } = view;
  const said = workDiffers(changedFrom ?? job, job)
    ? `The office changed this job meanwhile, and has your report.\n${describeChangedWork(view)}`
    : 'The office reopened this job meanwhile, and has your report. The work is the same, so do it again only if a second trip is wanted.';

  async function doAsNowOrdered(): Promise<void> {
    await actions.acceptChange(job.id);
    openForm(job.id, 'completion');
  }

  return (
    <Banner
      tone="danger"
      title={`${jobName(job)}: ${HEADLINES.complete}`}
      message={withStuckPhotos(said, view)}
    >
      <WorkChoice
        onFirstOrdered={() => actions.keepAsFirstOrdered(job.id)}
        onNowOrdered={doAsNowOrdered}
      />
      {view.stuckPhotos.length > 0 && (
        <ButtonRow>
          <StuckPhotoButtons view={view} />
        </ButtonRow>
      )}
    </Banner>
  );
}

function withStuckPhotos(message: string, { stuckPhotos }: JobView): string {
  const { length, 0: first } = stuckPhotos;
  if (!first?.failure) return message;
  const stuck = length === 1 ? 'A photo is' : `${length} photos are`;
  return `${message}\n${stuck} stuck: ${sentence(first.failure)}`;
}

function StuckPhotoButtons({ view }: { view: JobView }): ReactElement | null {
  const { actions } = useShift().sync;
  const navigation = useDriverNavigation();
  if (view.stuckPhotos.length === 0) return null;
  return (
    <>
      <ActionButton label="Retry" onPress={() => toastIfFails(actions.retryPhotos(view.job.id))} />
      <ActionButton label="Show photo" onPress={() => navigation.navigate('Unsent')} />
    </>
  );
}

import { enqueueLostPhoto, type Tap } from '../outbox/enqueue';
import { holdJob } from '../outbox/forms';
import { withdrawPhotoNotice } from '../outbox/outcomes';
import {
  declaredPhotoIds,
  givenUpPhotoIds,
  isPhoto,
  isResent,
  type ReportStep,
} from '../stored/actions';
import type { Job } from '../stored/job';
import { photosInUse, type Outbox } from '../stored/outbox';
import type { SentJob } from '../stored/sent';
import type { ReportStatus } from '../stored/workday';

/** The refusals after which the server keeps the report for the office. */
const KEPT_FOR_OFFICE = ['cancelled', 'reassigned', 'stale', 'wrong_status'];

export function isKeptForOffice(refusal: { code: string } | null): boolean {
  return refusal === null || KEPT_FOR_OFFICE.includes(refusal.code);
}

/** What the server lacks of one job, though the phone has sent it. */
export interface Gap {
  job: Job;
  reports: ReportStep[];
  /** The server waits for these, and their files are deleted. */
  photoIds: string[];
}

/**
 * `sent` and `outbox` must be from before the status was asked for, since whatever was answered
 * after that may rightly be missing from it.
 */
export function findGaps(
  sent: SentJob[],
  outbox: Outbox,
  status: ReportStatus,
  since: string,
): Gap[] {
  const known = new Set(status.known_ids);
  const onPhone = photosInUse(outbox);
  const gone = new Set(status.awaited_photo_ids.filter((id) => !onPhone.has(id)));
  return sent
    .map(({ job, reports }) => ({
      job,
      reports: reports
        .filter(({ step }) => step.payload.at >= since && !known.has(step.id))
        .filter(({ refusal }) => isKeptForOffice(refusal))
        .map(({ step }) => step),
      photoIds: declaredPhotoIds(reports.map(({ step }) => step)).filter((id) => gone.has(id)),
    }))
    .filter(({ reports, photoIds }) => reports.length + photoIds.length > 0);
}

export function fillGaps(outbox: Outbox, gaps: Gap[], newTap: (job: Job) => Tap): void {
  for (const { job: copy, reports, photoIds } of gaps) {
    const { job } = outbox.jobs[copy.id] ?? holdJob(outbox, copy);
    for (const report of reports) enqueueAgain(outbox, report);
    for (const photoId of photoIds) {
      const isTold = givenUpPhotoIds(outbox.actions).includes(photoId);
      if (!isTold) enqueueLostPhoto(outbox, newTap(job), photoId, 'gone');
    }
  }
}

/** Queues a report as resent, ahead of its job's newer work, with the photos that are still here. */
export function enqueueAgain(outbox: Outbox, report: ReportStep): void {
  const { actions, jobs } = outbox;
  const { id, order_id, created_at, payload } = report;
  const local = jobs[order_id];
  if (!local || actions.some((action) => action.id === id)) return;
  const newer = actions.findIndex((action) => action.order_id === order_id && !isResent(action));
  actions.splice(newer < 0 ? actions.length : newer, 0, { ...report, attempts: 0, resent: true });

  const onPhone = photosInUse(outbox);
  for (const photo of payload.photos.filter((each) => onPhone.has(each.id))) {
    const afresh = { attempts: 0, failure: null };
    const queued = actions.find((action) => action.id === photo.id);
    if (queued) Object.assign(queued, afresh);
    else
      actions.push({
        ...afresh,
        id: photo.id,
        order_id,
        created_at,
        kind: 'photo',
        payload: photo,
      });
  }
  const photos = actions.filter(isPhoto).filter((photo) => photo.order_id === order_id);
  local.photo_count = Math.max(local.photo_count, photos.length);
  withdrawPhotoNotice(outbox, order_id);
}

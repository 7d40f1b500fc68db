import { enqueueLostPhoto, type Tap } from '../outbox/enqueue';
import { holdJob } from '../outbox/forms';
import { withdrawPhotoNotice } from '../outbox/outcomes';
import {
  givenUpPhotoIds,
  isPhoto,
  isResent,
  type DeclaredPhoto,
  type ReportStep,
} from '../stored/actions';
import type { Job } from '../stored/job';
import { photosInUse, type LocalJob, type Outbox } from '../stored/outbox';
import type { SentJob } from '../stored/sent';
import type { ReportStatus } from '../stored/workday';
import { isKeptForOffice } from './kept-refusals';

/** What the server lacks of one job, though the phone has sent it. */
export interface Gap {
  job: Job;
  reports: ReportStep[];
  photos: DeclaredPhoto[];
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
  const awaited = new Set(status.awaited_photo_ids);
  for (const { id } of outbox.actions) awaited.delete(id);
  for (const id of givenUpPhotoIds(outbox.actions)) awaited.delete(id);
  return sent
    .map(({ job, reports }) => ({
      job,
      reports: reports
        .filter(({ step }) => step.payload.at >= since && !known.has(step.id))
        .filter(({ refusal }) => isKeptForOffice(refusal))
        .map(({ step }) => step),
      photos: reports
        .flatMap(({ step }) => step.payload.photos)
        .filter(({ id }) => awaited.has(id)),
    }))
    .filter(({ reports, photos }) => reports.length + photos.length > 0);
}

/** Queues what is missing. Of a photo whose file is deleted, it tells the office. */
export function fillGaps(outbox: Outbox, gaps: Gap[], newTap: (job: Job) => Tap): void {
  const onPhone = photosInUse(outbox);
  for (const { job, reports, photos } of gaps) {
    const local = outbox.jobs[job.id] ?? holdJob(outbox, job);
    for (const report of reports) enqueueAgain(outbox, report);
    for (const photo of photos) {
      if (onPhone.has(photo.id)) uploadAgain(outbox, local, photo);
      else if (!givenUpPhotoIds(outbox.actions).includes(photo.id)) {
        enqueueLostPhoto(outbox, newTap(local.job), photo.id, 'gone');
      }
    }
  }
}

/** Queues a report as resent, ahead of its job's newer work, with the photos that are still here. */
export function enqueueAgain(outbox: Outbox, report: ReportStep): void {
  const { actions, jobs } = outbox;
  const local = jobs[report.order_id];
  if (!local || actions.some(({ id }) => id === report.id)) return;
  const newer = actions.findIndex((each) => each.order_id === report.order_id && !isResent(each));
  actions.splice(newer < 0 ? actions.length : newer, 0, { ...report, attempts: 0, resent: true });

  const onPhone = photosInUse(outbox);
  for (const photo of report.payload.photos) {
    if (onPhone.has(photo.id)) uploadAgain(outbox, local, photo);
  }
}

/** A photo may be stuck only because the server did not know its report. */
function uploadAgain(outbox: Outbox, local: LocalJob, payload: DeclaredPhoto): void {
  const { id, taken_at: created_at } = payload;
  const order_id = local.job.id;
  const afresh = { attempts: 0, failure: null };
  const queued = outbox.actions.find((action) => action.id === id);
  if (queued) Object.assign(queued, afresh);
  else outbox.actions.push({ ...afresh, id, order_id, created_at, kind: 'photo', payload });
  const waiting = outbox.actions.filter(isPhoto).filter((photo) => photo.order_id === order_id);
  local.photo_count = Math.max(local.photo_count, waiting.length);
  withdrawPhotoNotice(outbox, order_id);
}

import assert from 'node:assert/strict';
import { hashOf } from '../support/yard';
import { numbersFor } from './truth';

/**
 * Reads a phone's disk after every write. It notes what was saved and how it ended, and checks that
 * a crash at this very moment would lose nothing.
 */
export class Witness {
  /** Completions, attempts and additions by action id. */
  reports = new Map();
  /** Photos that have been queued, by id. */
  photos = new Map();
  violations = [];
  /** What the driver who is about to tap Complete has really done. */
  workInHand;

  constructor(private truth) {}

  watch(phone, drivers) {
    const queued = new Map(drivers.map(({ id }) => [id, []]));
    phone.onStored = () => {
      for (const [driverId, before] of queued) {
        const outbox = JSON.parse(phone.disk.get(`driver/${driverId}/outbox`) ?? 'null');
        if (!outbox) continue;
        queued.set(driverId, outbox.actions);
        try {
          this.inspect(phone, driverId, before, outbox);
        } catch (violation) {
          // Thrown from here, it would look to the app like a failed write.
          this.violations.push(violation);
        }
      }
    };
  }

  private inspect(phone, driverId, before, { actions, jobs }) {
    const inForms = Object.values(jobs)
      .flatMap(({ forms }) => Object.values(forms))
      .flatMap(({ photos }) => photos);
    for (const { id } of [...actions.filter(({ kind }) => kind === 'photo'), ...inForms]) {
      assert(phone.files.has(`${id}.jpg`), 'a photo that is still needed has no file');
    }
    const isIn = (list, { id }) => list.some((action) => action.id === id);
    for (const action of actions)
      if (!isIn(before, action)) this.noteSaved(phone, driverId, action);
    for (const action of before)
      if (!isIn(actions, action)) this.noteEnded(phone, driverId, action, jobs);
  }

  private noteSaved(phone, driverId, action) {
    if (action.kind === 'start' || action.kind === 'discard-photo') return;
    if (action.kind === 'photo') {
      const hash = hashOf(phone.files.get(`${action.id}.jpg`));
      return void this.photos.set(action.id, { orderId: action.order_id, hash, phone, driverId });
    }
    const isNew = !this.reports.has(action.id);
    if (isNew && action.kind === 'complete') {
      this.truth.deedOfAction.set(action.id, this.deedOf(action, driverId, phone));
    }
    this.reports.set(action.id, { action, driverId, ended: false });
  }

  /** A form that came back and is sent again stands for the work of its first tap. */
  private deedOf({ order_id, created_at, payload }, driver_id, { clockJumped }) {
    const { at, type, site_id } = payload;
    const isFirstTap = ({ action }) =>
      action.order_id === order_id && action.kind === 'complete' && action.created_at === at;
    const first = at !== created_at && [...this.reports.values()].find(isFirstTap);
    if (first) return this.truth.deedOfAction.get(first.action.id);
    const { numbers, happened } = this.workInHand;
    const work = {
      orderId: order_id,
      driver_id,
      type,
      site_id,
      numbers: numbersFor(type, numbers),
    };
    return this.truth.doJob({ ...work, happened, clockJumped });
  }

  private noteEnded(phone, driverId, action, jobs) {
    const report = this.reports.get(action.id);
    if (!report) return;
    const { notice } = jobs[action.order_id];
    const isRefusal = ['complete', 'attempt', 'amend'].includes(notice?.about);
    Object.assign(report, { action, ended: true, wasRefused: isRefusal });
    if (action.kind !== 'complete' || action.resent || notice?.about === 'complete') return;
    const cache = JSON.parse(phone.disk.get(`driver/${driverId}/workday`));
    const job = cache.jobs.find(({ id }) => id === action.order_id);
    assert(
      !job ||
        job.status === 'completed' ||
        job.status === 'cancelled' ||
        job.work_version > action.payload.version,
      'an accepted completion left the queue while the stored list still shows its job as open',
    );
  }
}

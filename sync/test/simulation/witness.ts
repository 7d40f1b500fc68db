import assert from 'node:assert/strict';
import { hashOf } from '../support/yard';

/**
 * Reads a phone's disk after every write. It notes what was saved and how it ended, and checks that
 * a crash at this very moment would lose nothing.
 */
export class Witness {
  /** Completions and attempts by action id. */
  reports = new Map();
  /** Photos that have been queued, by id. */
  photos = new Map();
  violations = [];
  private firstTaps = new Map();

  constructor(private timeline) {}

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
    const inForms = Object.values(jobs).flatMap(({ form }) => form?.photos ?? []);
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
    if (action.kind === 'start') return;
    if (action.kind === 'photo') {
      const hash = hashOf(phone.files.get(`${action.id}.jpg`));
      return void this.photos.set(action.id, { orderId: action.order_id, hash, phone, driverId });
    }
    // A form that came back and is sent again stands for the work of its first tap.
    const form = action.payload.photos[0]?.id ?? action.id;
    const tap = this.firstTaps.get(form) ?? {
      time: this.timeline.now,
      clockJumped: phone.clockJumped,
    };
    this.firstTaps.set(form, tap);
    this.reports.set(action.id, { action, driverId, tap, ended: false, notice: null });
  }

  private noteEnded(phone, driverId, action, jobs) {
    const report = this.reports.get(action.id);
    if (!report) return;
    Object.assign(report, { ended: true, notice: jobs[action.order_id].notice });
    if (action.kind !== 'complete' || report.notice?.about === 'complete') return;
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

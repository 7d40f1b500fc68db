import { DAY, historyStart, isoTime, limits, workdaySchema, type Workday } from '@dispatch/domain';
import type { Device } from '../device';
import type { DriverRecords } from '../driver-records';
import { closeAcceptedRefusals, releaseFinishedJobs } from '../outbox/forms';
import { fillGaps, findGaps } from '../sent/catch-up';
import { userIfKnown, type Connection } from '../session/connection';
import { cachedJob, takeInWorkday } from './workday-cache';

const replySchema = workdaySchema.extend(userIfKnown);

/** Reads the parts of the workday that have changed, and acts on what they say. */
export class WorkdayReader {
  constructor(
    private readonly device: Device,
    private readonly connection: Connection,
    private readonly records: DriverRecords,
  ) {}

  /** Resolves with false if the reply was overtaken on its way by another answer, and so dropped. */
  async readAll(): Promise<boolean> {
    const { cache, outbox, sent } = this.records;
    const asked = await cache.load();
    const before = { sent: sent.all, outbox: outbox.value };
    const workday = await this.request({ have: Object.values(asked.tags).join() });

    // The queue is written first, so that a job that the server has forgotten is never to do.
    const status = workday.reports ?? (workday.tags.reports ? asked.reports : null);
    const gaps = status ? findGaps(before.sent, before.outbox, status, this.daysAgo(0)) : [];
    if (gaps.length > 0) {
      await this.records.changeOutbox((draft) =>
        fillGaps(draft, gaps, (job) => ({
          id: this.device.newId(),
          job,
          time: this.connection.now(),
        })),
      );
    }
    if (!(await this.takeIn(asked.answers, workday))) return false;

    await this.records.changeOutbox((draft) => {
      closeAcceptedRefusals(draft, sent.all, cache.value.reports);
      releaseFinishedJobs(draft, cache.value.jobs);
    });
    await sent.forgetBefore(
      this.daysAgo(1),
      (orderId) => orderId in outbox.value.jobs || !!cachedJob(cache.value, orderId),
    );
    return true;
  }

  async readStock(): Promise<boolean> {
    const { answers, tags } = await this.records.cache.load();
    return this.takeIn(answers, await this.request({ have: tags.stock, only: 'stock' }));
  }

  private request(params: object): Promise<Omit<Workday, 'user'>> {
    return this.connection.call({ url: '/workday', params, expect: replySchema });
  }

  private async takeIn(answers: number, workday: Omit<Workday, 'user'>): Promise<boolean> {
    const since = historyStart(this.connection.today());
    const { before } = await this.records.cache.change((draft) => {
      if (draft.answers === answers) takeInWorkday(draft, workday, since);
    });
    return before.answers === answers;
  }

  /** History's first day begins within the day before this time, in any time zone. */
  private daysAgo(beyondHistory: number): string {
    return isoTime(this.connection.now() - (limits.historyDays + beyondHistory) * DAY);
  }
}

import type { Cancel, DeviceStorage } from '../device';
import type { ReportStep } from '../stored/actions';
import type { Job } from '../stored/job';
import { SENT_PAGE_FORMAT, type SentJob, type SentPage, type SentReport } from '../stored/sent';
import { StoredRecord } from '../stored/stored-record';

/** Part of the stored format: an order's id decides which page holds it. */
const PAGES = 8;

function pageNumberOf(orderId: string): number {
  return [...orderId].reduce((sum, character) => sum + character.charCodeAt(0), 0) % PAGES;
}

/**
 * The driver's reports that the server has answered, for History and for sending them again after
 * a restore. They stay out of the outbox, which every tap rewrites, and are spread over several
 * records, since Android cannot read one of over 2 MB.
 */
export class SentReports {
  private readonly pages: StoredRecord<SentPage>[];

  constructor(storage: DeviceStorage, key: string) {
    this.pages = Array.from(
      { length: PAGES },
      (_, number) => new StoredRecord(storage, `${key}/${number}`, SENT_PAGE_FORMAT),
    );
  }

  get all(): SentJob[] {
    return this.pages.flatMap(({ value }) => Object.values(value.jobs));
  }

  of(orderId: string): SentJob | undefined {
    return this.pageOf(orderId).value.jobs[orderId];
  }

  async load(): Promise<void> {
    await Promise.all(this.pages.map((page) => page.load()));
  }

  /** Tells of every change, another browser tab's included. */
  watch(listener: () => void): Cancel[] {
    return this.pages.flatMap((page) => [page.state.onChange(listener), page.follow()]);
  }

  /** A report that is sent again keeps its place, and the refusal that it first met. */
  file(job: Job, step: ReportStep, refusal: SentReport['refusal']): Promise<void> {
    return this.change(job, ({ reports }) => {
      const earlier = reports.find((report) => report.step.id === step.id);
      if (earlier) Object.assign(earlier, { step, refusal: refusal ?? earlier.refusal });
      else reports.push({ step, refusal });
    });
  }

  fileLostPhoto(job: Job, photoId: string): Promise<void> {
    return this.change(job, ({ lost_photo_ids }) => {
      if (!lost_photo_ids.includes(photoId)) lost_photo_ids.push(photoId);
    });
  }

  /** Forgets each job whose last report is older than `since`, unless it is still needed. */
  async forgetBefore(since: string, isNeeded: (orderId: string) => boolean): Promise<void> {
    const isOld = ({ job, reports }: SentJob): boolean =>
      reports.every(({ step }) => step.payload.at < since) && !isNeeded(job.id);
    for (const page of this.pages.filter(({ value }) => Object.values(value.jobs).some(isOld))) {
      await page.change(({ jobs }) => {
        for (const { job } of Object.values(jobs).filter(isOld)) delete jobs[job.id];
      });
    }
  }

  private async change(job: Job, recipe: (sent: SentJob) => void): Promise<void> {
    await this.pageOf(job.id).change(({ jobs }) => {
      const sent = (jobs[job.id] ??= { job, reports: [], lost_photo_ids: [] });
      sent.job = job;
      recipe(sent);
    });
  }

  private pageOf(orderId: string): StoredRecord<SentPage> {
    return this.pages[pageNumberOf(orderId)] as StoredRecord<SentPage>;
  }
}

import type { Device, PhotoFiles } from './device';
import { SentReports } from './sent/sent-reports';
import { OUTBOX_FORMAT, photoFileName, photosInUse, type Outbox } from './stored/outbox';
import { StoredRecord } from './stored/stored-record';
import { WORKDAY_FORMAT, type WorkdayCache } from './stored/workday';

/** One driver's share of a device, which several may use. */
export class DriverRecords {
  readonly cache: StoredRecord<WorkdayCache>;
  readonly outbox: StoredRecord<Outbox>;
  readonly sent: SentReports;
  private readonly photos: PhotoFiles;

  constructor({ storage, photos }: Device, driverId: string) {
    this.photos = photos;
    this.cache = new StoredRecord(storage, `driver/${driverId}/workday`, WORKDAY_FORMAT);
    this.outbox = new StoredRecord(storage, `driver/${driverId}/outbox`, OUTBOX_FORMAT);
    this.sent = new SentReports(storage, `driver/${driverId}/sent`);
  }

  /** Changes the outbox, and only then deletes the photo files that it has let go of. */
  async changeOutbox(recipe: (outbox: Outbox) => void): Promise<void> {
    const { before, after } = await this.outbox.change(recipe);
    const inUse = photosInUse(after);
    const released = [...photosInUse(before)].filter((id) => !inUse.has(id));
    await Promise.allSettled(released.map((id) => this.photos.remove(photoFileName(id))));
  }
}

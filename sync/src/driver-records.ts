import type { Device, PhotoFiles } from './device';
import {
  EMPTY_OUTBOX,
  outboxSchema,
  photoFileName,
  photosInUse,
  type Outbox,
} from './outbox/outbox';
import { StoredRecord } from './stored-record';
import { EMPTY_CACHE, workdayCacheSchema, type WorkdayCache } from './workday/workday-cache';

/** One driver's share of a device, which several may use. */
export class DriverRecords {
  readonly cache: StoredRecord<WorkdayCache>;
  readonly outbox: StoredRecord<Outbox>;
  private readonly photos: PhotoFiles;

  constructor({ storage, photos }: Device, driverId: string) {
    this.photos = photos;
    this.cache = new StoredRecord(storage, `driver/${driverId}/workday`, {
      schema: workdayCacheSchema,
      empty: EMPTY_CACHE,
      replaceable: true,
    });
    this.outbox = new StoredRecord(storage, `driver/${driverId}/outbox`, {
      schema: outboxSchema,
      empty: EMPTY_OUTBOX,
      replaceable: false,
    });
  }

  /** Changes the outbox, and only then deletes the photo files that it has let go of. */
  async changeOutbox(recipe: (outbox: Outbox) => void): Promise<void> {
    const { before, after } = await this.outbox.change(recipe);
    const inUse = photosInUse(after);
    const released = [...photosInUse(before)].filter((id) => !inUse.has(id));
    await Promise.allSettled(released.map((id) => this.photos.remove(photoFileName(id))));
  }
}

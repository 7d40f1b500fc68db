import { SECOND } from '@dispatch/domain';
import type { Device, Cancel } from '../device';
import type { DriverRecords } from '../driver-records';
import { isStep, type PendingPhoto } from '../stored/actions';
import { PHOTO_RETRY_DELAYS } from '../outbox/outcomes';
import type { Connection } from '../session/connection';
import { Coalesced } from './coalesced';
import { Courier, type Delivery } from './courier';
import { nextStep, photosToSend } from './queue-order';

const RETRY_WHILE_UNREACHABLE = 2 * SECOND;
const RETRY_AFTER_FAILURE = 5 * SECOND;
const RETRY_AFTER_STORAGE_ERROR = 60 * SECOND;

/** The second upload fills the link while the first waits for its reply. */
const PARALLEL_UPLOADS = 2;

export interface ReplayListener {
  /** An answer showed that the phone's workday is out of date. */
  workdayOutdated(): void;
  storageFailed(error: unknown): void;
}

/** Decides what goes out when: steps one by one and first, photos beside them and after. */
export class Replay {
  private readonly courier: Courier;
  private readonly rounds = new Coalesced(() => this.round());
  private readonly uploads = new Map<string, Promise<void>>();
  /** Photos that are waiting out a retry delay. */
  private readonly resting = new Map<string, Cancel>();
  private readonly lifetime = new AbortController();
  private link = new AbortController();
  private cancelRetryTimer: Cancel | undefined;
  private unreachable = false;

  constructor(
    private readonly device: Device,
    private readonly connection: Connection,
    private readonly records: DriverRecords,
    private readonly listener: ReplayListener,
  ) {
    this.courier = new Courier(device, connection, records);
  }

  wake(): void {
    if (!this.lifetime.signal.aborted) void this.rounds.run();
  }

  /** Gives up on all that is under way, which may hang on the old link, and sends it again. */
  reconnect(): void {
    this.link.abort();
    this.link = new AbortController();
    this.wake();
  }

  /** Resolves once the steps now being sent have been. */
  stepsTried(): Promise<void> {
    return this.rounds.runEnded();
  }

  /** Resolves once all that can go now has gone. */
  async flush(): Promise<void> {
    this.wake();
    while (this.rounds.isRunning || this.uploads.size > 0) {
      await Promise.all([this.rounds.runEnded(), ...this.uploads.values()]);
    }
  }

  stop(): void {
    this.lifetime.abort();
    this.link.abort();
    this.cancelRetryTimer?.();
    this.resting.forEach((cancelTimer) => cancelTimer());
  }

  private async round(): Promise<void> {
    const { clock } = this.device;
    const { signal } = this.link;
    const began = clock.now();
    this.cancelRetryTimer?.();
    await this.sendSteps(signal).catch((error: unknown) => this.listener.storageFailed(error));
    const { actions } = this.records.outbox.value;
    const photos = photosToSend(actions).filter(
      ({ id }) => !this.uploads.has(id) && !this.resting.has(id),
    );
    const stepsLeft = actions.some(isStep);
    // A small request finds out whether the server is back, before a whole photo is spent on it.
    if (this.unreachable && !stepsLeft && photos.length > 0) {
      this.unreachable = !(await this.connection.checkIn({ signal }));
    }
    if (this.lifetime.signal.aborted) return;
    if (!this.unreachable) {
      for (const photo of photos.slice(0, PARALLEL_UPLOADS - this.uploads.size)) {
        this.uploads.set(photo.id, this.upload(photo));
      }
    }
    if (stepsLeft || (this.unreachable && photos.length > 0)) {
      const period = this.unreachable ? RETRY_WHILE_UNREACHABLE : RETRY_AFTER_FAILURE;
      const spent = Math.min(Math.max(clock.now() - began, 0), period);
      this.cancelRetryTimer = clock.after(period - spent, () => this.wake());
    }
  }

  private async sendSteps(signal: AbortSignal): Promise<void> {
    const failed = new Set<string>();
    for (let step; (step = nextStep(this.records.outbox.value.actions, failed));) {
      const delivery = await this.courier.sendStep(step, signal);
      this.unreachable = delivery === 'unreachable';
      if (this.unreachable) return;
      if (delivery === 'failed') failed.add(step.id);
      if (delivery === 'unexpected') this.listener.workdayOutdated();
    }
  }

  private async upload(photo: PendingPhoto): Promise<void> {
    try {
      const delivery = await this.uploadUnlessDone(photo);
      if (delivery === 'unreachable') this.unreachable = true;
      if (delivery === 'failed') this.rest(photo, PHOTO_RETRY_DELAYS[photo.attempts]);
    } catch (error) {
      this.listener.storageFailed(error);
      this.rest(photo, RETRY_AFTER_STORAGE_ERROR);
    }
    this.uploads.delete(photo.id);
    this.wake();
  }

  /** Of two browser tabs, the second waits for the first and then finds the photo dealt with. */
  private uploadUnlessDone(photo: PendingPhoto): Promise<Delivery> {
    return this.device.storage.exclusive(`upload/${photo.id}`, async () => {
      const { actions } = await this.records.outbox.load();
      const current = photosToSend(actions).find(({ id }) => id === photo.id);
      if (!current) return 'ended';
      if (current.attempts > photo.attempts) return 'failed';
      return this.courier.sendPhoto(current, this.link.signal);
    });
  }

  private rest({ id }: PendingPhoto, delay: number | undefined): void {
    if (delay === undefined || this.lifetime.signal.aborted) return;
    const cancelTimer = this.device.clock.after(delay, () => {
      this.resting.delete(id);
      this.wake();
    });
    this.resting.set(id, cancelTimer);
  }
}

import { workdaySchema } from '@dispatch/domain';
import type { Device, Cancel } from './device';
import { DriverRecords } from './driver-records';
import { JobActions } from './job-actions';
import { releaseFinishedJobs } from './outbox/forms';
import { Coalesced } from './replay/coalesced';
import { Replay } from './replay/replay';
import { userIfKnown, type Connection } from './session/connection';
import { Refusal } from './session/transport';
import { UnreadableRecord } from './stored/stored-record';
import { Watched } from './watched';
import { overlay, type WorkView } from './workday/overlay';

const workdayReplySchema = workdaySchema.extend(userIfKnown);

/** The device's storage failed while nobody was tapping anything. */
export interface StorageTrouble {
  message: string;
  /** The stored queue is damaged or from a later release. Nothing can be saved until it is set aside. */
  unreadable: boolean;
}

/** A signed-in driver's work on this device: what they see, what they do, and getting it sent. */
export class DriverSync {
  readonly view: Watched<WorkView>;
  readonly trouble = new Watched<StorageTrouble | null>(null);
  readonly actions: JobActions;
  private readonly records: DriverRecords;
  private readonly replay: Replay;
  private readonly refreshes = new Coalesced(() => this.readWorkday());
  private readonly subscriptions: Cancel[];

  constructor(
    private readonly device: Device,
    private readonly connection: Connection,
  ) {
    this.records = new DriverRecords(device, connection.user.id);
    const { cache, outbox } = this.records;
    this.view = new Watched(overlay(cache.value, outbox.value));
    this.replay = new Replay(device, connection, this.records, {
      stepRefused: () => void this.refresh(),
      storageFailed: (error) => this.reportTrouble(error),
    });
    this.actions = new JobActions(device, connection, this.records, () => this.replay.wake());
    const show = (): void => this.view.set(overlay(cache.value, outbox.value));
    this.subscriptions = [
      cache.state.onChange(show),
      outbox.state.onChange(show),
      outbox.state.onChange(() => this.trouble.set(null)),
      cache.follow(),
      outbox.follow(),
    ];
  }

  /** Shows what is stored, without waiting for the network, and begins to send. */
  async open(): Promise<void> {
    const { cache, outbox } = this.records;
    await Promise.all([
      outbox.load().catch((error: unknown) => this.reportTrouble(error)),
      cache.load(),
    ]);
    this.replay.wake();
  }

  /** Sends what waits, then reads the jobs and the inventory. Resolves with whether they arrived. */
  async refresh(): Promise<boolean> {
    this.replay.wake();
    return this.refreshes.run().then(
      () => true,
      (error: unknown) => {
        // Our server refuses a workday only to someone whose role has changed.
        if (error instanceof Refusal) void this.connection.checkIn();
        return false;
      },
    );
  }

  /** For when the device's network link has come back or changed. */
  reconnect(): Promise<boolean> {
    this.replay.reconnect();
    return this.refresh();
  }

  /** Resolves once all that can be sent now has been. A background task has no longer than that. */
  flush(): Promise<void> {
    return this.replay.flush();
  }

  /** Lets the driver work on after an unreadable queue, which stays on the device with its photos. */
  async setUnreadableWorkAside(): Promise<void> {
    await this.records.outbox.setAside(this.device.newId());
    this.trouble.set(null);
  }

  /** Stops sending. Whatever is unsent stays stored for this driver's next sign-in. */
  close(): void {
    this.replay.stop();
    this.subscriptions.forEach((cancel) => cancel());
  }

  private async readWorkday(): Promise<void> {
    const { cache } = this.records;
    let overtaken = false;
    do {
      // Completions have the link first, and would only outdate a list that was read beside them.
      await this.replay.stepsTried();
      const { answers } = await cache.load();
      const { jobs, stock } = await this.connection.call({
        url: '/workday',
        expect: workdayReplySchema,
      });
      try {
        const { before } = await cache.change((draft) => {
          if (draft.answers !== answers) return;
          Object.assign(draft, { answers: answers + 1, loaded: true, jobs, stock, moves: [] });
        });
        overtaken = before.answers !== answers;
        await this.records.changeOutbox((outbox) => releaseFinishedJobs(outbox, cache.value.jobs));
      } catch (error) {
        this.reportTrouble(error);
        throw error;
      }
    } while (overtaken);
    this.trouble.set(null);
  }

  private reportTrouble(error: unknown): void {
    const message = error instanceof Error ? error.message : String(error);
    this.trouble.set({ message, unreadable: error instanceof UnreadableRecord });
  }
}

import type { Device, Cancel } from './device';
import { DriverRecords } from './driver-records';
import { JobActions } from './job-actions';
import { Coalesced } from './replay/coalesced';
import { Replay } from './replay/replay';
import type { Connection } from './session/connection';
import { NoAnswer, Refusal } from './session/transport';
import { UnreadableRecord } from './stored/stored-record';
import { Watched } from './watched';
import { overlay, type WorkView } from './workday/overlay';
import { WorkdayReader } from './workday/workday-reader';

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
  private readonly reader: WorkdayReader;
  private readonly refreshes = new Coalesced(() => this.read(() => this.reader.readAll()));
  private readonly stockRefreshes = new Coalesced(() => this.read(() => this.reader.readStock()));
  private readonly subscriptions: Cancel[];
  private isOpen = false;

  constructor(
    private readonly device: Device,
    private readonly connection: Connection,
  ) {
    this.records = new DriverRecords(device, connection.user.id);
    const { cache, outbox, sent } = this.records;
    this.view = new Watched(overlay(this.records));
    this.reader = new WorkdayReader(device, connection, this.records);
    this.replay = new Replay(device, connection, this.records, {
      workdayOutdated: () => void this.refresh(),
      storageFailed: (error) => this.reportTrouble(error),
    });
    this.actions = new JobActions(device, connection, this.records, () => this.replay.wake());
    const show = (): void => this.show();
    this.subscriptions = [
      cache.state.onChange(show),
      outbox.state.onChange(show),
      outbox.state.onChange(() => this.trouble.set(null)),
      cache.follow(),
      outbox.follow(),
      ...sent.watch(show),
    ];
  }

  /** Shows what is stored, without waiting for the network, and begins to send. */
  async open(): Promise<void> {
    const { cache, outbox, sent } = this.records;
    await Promise.all([
      outbox.load().catch((error: unknown) => this.reportTrouble(error)),
      cache.load(),
      sent.load(),
    ]);
    this.isOpen = true;
    this.show();
    this.replay.wake();
  }

  /** Sends what waits, then reads the jobs and the inventory. Resolves with whether they arrived. */
  async refresh(): Promise<boolean> {
    this.replay.wake();
    return this.refreshes.run().then(
      () => {
        this.trouble.set(null);
        return true;
      },
      (error: unknown) => {
        // Our server refuses a workday only to someone whose role has changed.
        if (error instanceof Refusal) void this.connection.checkIn();
        return false;
      },
    );
  }

  /** For a form that opens: other drivers move containers all day, and no message tells of it. */
  refreshStock(): void {
    this.stockRefreshes.run().catch(() => undefined);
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

  /** The records load one by one, and the view is worked out only once all are in. */
  private show(): void {
    if (this.isOpen) this.view.set(overlay(this.records));
  }

  /** Reads until a reply is not overtaken on its way. */
  private async read(readOnce: () => Promise<boolean>): Promise<void> {
    try {
      // Completions have the link first, and would only outdate a list that was read beside them.
      do await this.replay.stepsTried();
      while (!(await readOnce()));
    } catch (error) {
      if (!(error instanceof NoAnswer || error instanceof Refusal)) this.reportTrouble(error);
      throw error;
    } finally {
      // The reply may have shown that something has to be sent again.
      if (this.records.outbox.value.actions.length > 0) this.replay.wake();
    }
  }

  private reportTrouble(error: unknown): void {
    const message = error instanceof Error ? error.message : String(error);
    this.trouble.set({ message, unreadable: error instanceof UnreadableRecord });
  }
}

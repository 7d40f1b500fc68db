import type { JobMessage } from '@dispatch/domain';
import type { Cancel } from '@dispatch/sync';
import { toast } from '../../../components/toasts';
import { deviceStorage } from '../../../services/device-storage';
import type { PushService } from '../../../services/push';
import {
  askToNotify,
  clearNotifications,
  mayNotify,
  notify,
} from '../../../services/push-notifications';

const HAPPENED: Record<JobMessage['kind'], string> = {
  job_assigned: 'was assigned to you',
  job_changed: 'was changed',
  job_cancelled: 'was cancelled',
  job_removed: 'is no longer yours',
};

const MOST_LINES = 3;

/** The latest word on each job. A job that is new stays new, whatever was edited since. */
function newsOf(batch: JobMessage[]): string {
  const latest = new Map<string, JobMessage>();
  for (const message of batch) {
    const isNew = latest.get(message.order_id)?.kind === 'job_assigned';
    if (!isNew || message.kind !== 'job_changed') latest.set(message.order_id, message);
  }
  if (latest.size > MOST_LINES) return `${latest.size} jobs are new or have changed`;
  return [...latest.values()]
    .map(({ kind, order_number }) => `Job #${order_number} ${HAPPENED[kind]}`)
    .join('\n');
}

/** Tells a driver of the office's changes. Jobs sync the same whether it is on or off. */
export class JobAlerts {
  private readonly key: string;

  constructor(
    private readonly push: PushService,
    private readonly userId: string,
  ) {
    this.key = `driver/${userId}/notifications`;
  }

  listen(): Cancel {
    // The tray may hold another driver's, if the server ended their sign-in.
    clearNotifications().catch(() => undefined);
    this.askIfWanted().catch(() => undefined);
    return this.push.onMessage((batch) => void this.announce(batch).catch(() => undefined));
  }

  async isOn(): Promise<boolean> {
    return (await this.isWanted()) && mayNotify();
  }

  /** Resolves with false if the system does not allow it. */
  async turnOn(): Promise<boolean> {
    // A browser asks only straight after a tap, so this comes before the write.
    const allowed = await askToNotify();
    await deviceStorage.write(this.key, 'on');
    if (allowed) this.register();
    return allowed;
  }

  async turnOff(): Promise<void> {
    await deviceStorage.write(this.key, 'off');
    void this.withdraw();
  }

  /** Gives up the token and empties the tray. Never fails: a token left behind reaches nobody. */
  async withdraw(): Promise<void> {
    await Promise.allSettled([this.push.unregister(), clearNotifications()]);
  }

  /** Without signal it is tried again at the next contact. */
  private register(): void {
    this.push.register(this.userId).catch(() => undefined);
  }

  private async isWanted(): Promise<boolean> {
    return (await deviceStorage.read(this.key)) !== 'off';
  }

  private async askIfWanted(): Promise<void> {
    if ((await this.isWanted()) && (await askToNotify())) this.register();
  }

  private async announce(batch: JobMessage[]): Promise<void> {
    const news = newsOf(batch);
    if (news) toast.info(news);
    if (!(await this.isOn())) return;
    this.register();
    if (news) await notify('From the office', news);
  }
}

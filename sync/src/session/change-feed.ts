import { CHANGES_WAIT, changesWithIdentitySchema, SECOND, type JobMessage } from '@dispatch/domain';
import type { Clock, Cancel } from '../device';
import { userIfKnown, type Connection } from './connection';

const RETRY_DELAY = 2 * SECOND;
const POLL_TIMEOUT = CHANGES_WAIT + 10 * SECOND;

const replySchema = changesWithIdentitySchema.extend({ user: userIfKnown.user.optional() });

/**
 * Long-polls the server for changes. The listener is called when something changed, and also on
 * first contact and after any gap, since something may have.
 */
export class ChangeFeed {
  private revision: number | undefined;
  private cancelWait: Cancel | undefined;

  constructor(
    private readonly connection: Connection,
    private readonly clock: Clock,
    private readonly listener: (messages: JobMessage[]) => void,
    /** With `identity`, the connection also learns of a new name, role or time zone. */
    private readonly asks: { identity?: true } = {},
  ) {}

  /** Call it again when the network changes: the request under way may hang on a dead link. */
  start(): void {
    this.stop();
    void this.poll(true);
  }

  stop(): void {
    this.cancelWait?.();
  }

  private async poll(afterGap: boolean): Promise<void> {
    const request = new AbortController();
    this.cancelWait = () => request.abort();
    const changes = await this.connection
      .call({
        url: '/changes',
        params: { ...this.asks, after: this.revision, ...(afterGap && { wait: false }) },
        expect: replySchema,
        timeout: POLL_TIMEOUT,
        signal: request.signal,
      })
      .catch(() => null);
    if (request.signal.aborted) return;
    if (!changes) {
      this.cancelWait = this.clock.after(RETRY_DELAY, () => void this.poll(true));
      return;
    }
    const changed = afterGap || changes.revision !== this.revision;
    this.revision = changes.revision;
    void this.poll(false);
    if (changed) this.listener(changes.messages);
  }
}

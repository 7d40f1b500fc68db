import { setImmediate } from 'node:timers/promises';

/** Virtual time. Events run one at a time and in order, so the same seed gives the same run. */
export class Timeline {
  private events = [];

  constructor(public now: number) {}

  after(delay, callback) {
    const event = { at: this.now + delay, callback };
    const later = this.events.findIndex(({ at }) => at > event.at);
    this.events.splice(later < 0 ? this.events.length : later, 0, event);
    return () => void (this.events = this.events.filter((other) => other !== event));
  }

  /** Lets time pass, until `done` says that it need not. Resolves with whether it did say so. */
  async pass(duration, done = () => false) {
    const end = this.now + duration;
    for (await setImmediate(); !done(); await setImmediate()) {
      if (!(this.events[0]?.at <= end)) {
        this.now = end;
        return false;
      }
      const { at, callback } = this.events.shift();
      this.now = Math.max(this.now, at);
      await callback();
    }
    return true;
  }

  /** Time passes while every app is suspended: timers and replies come late. */
  sleep(duration) {
    this.now += duration;
  }

  /** Lets time pass until a promise settles. One that a crash leaves hanging gives undefined. */
  async settle(promise, timeout = 60_000) {
    let settled = false;
    promise.finally(() => (settled = true)).catch(() => undefined);
    return (await this.pass(timeout, () => settled)) ? promise : undefined;
  }
}

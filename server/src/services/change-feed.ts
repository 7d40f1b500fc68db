import { setTimeout as sleep } from 'node:timers/promises';
import type { Db } from '../db/schema';
import type { BackgroundWork } from './background-work';

/** How soon a write by another process is noticed. One by this process is announced at once. */
const LOOK_EVERY = 200;

interface Waiter {
  companyId: string;
  revision: number;
  wake: () => void;
}

/** Lets requests wait for a company's next write, at the price of one query however many wait. */
export class ChangeFeed {
  readonly #waiters = new Set<Waiter>();
  readonly #db: Db;
  readonly #background: BackgroundWork;
  #watching = false;
  #closed = false;

  constructor(db: Db, background: BackgroundWork) {
    this.#db = db;
    this.#background = background;
  }

  get closed(): boolean {
    return this.#closed;
  }

  /** Resolves when the company may have moved past `revision`, or when there is no point waiting. */
  wait(companyId: string, revision: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      if (signal.aborted || this.#closed) return resolve();
      const wake = (): void => {
        this.#waiters.delete(waiter);
        signal.removeEventListener('abort', wake);
        resolve();
      };
      const waiter = { companyId, revision, wake };
      this.#waiters.add(waiter);
      signal.addEventListener('abort', wake);
      if (!this.#watching) this.#background.start('Watching for changes', () => this.#watch());
    });
  }

  announce(companyId: string): void {
    for (const waiter of this.#waiters) if (waiter.companyId === companyId) waiter.wake();
  }

  close(): void {
    this.#closed = true;
    for (const waiter of this.#waiters) waiter.wake();
  }

  async #watch(): Promise<void> {
    this.#watching = true;
    try {
      while (this.#waiters.size > 0) {
        await sleep(LOOK_EVERY);
        await this.#wakeOutdated([...this.#waiters]);
      }
    } finally {
      this.#watching = false;
    }
  }

  async #wakeOutdated(waiters: Waiter[]): Promise<void> {
    if (waiters.length === 0) return;
    const companies = await this.#db
      .selectFrom('companies')
      .select(['id', 'revision'])
      .where('id', 'in', [...new Set(waiters.map(({ companyId }) => companyId))])
      .execute();
    const revisions = new Map(companies.map(({ id, revision }) => [id, revision]));
    for (const { companyId, revision, wake } of waiters) {
      if (revisions.get(companyId) !== revision) wake();
    }
  }
}

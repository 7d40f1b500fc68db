import type { FastifyBaseLogger } from 'fastify';

/** Work that no reply waits for, but that a shutdown does. */
export class BackgroundWork {
  readonly #running = new Set<Promise<void>>();
  readonly #log: FastifyBaseLogger;

  constructor(log: FastifyBaseLogger) {
    this.#log = log;
  }

  start(name: string, work: () => Promise<void>): void {
    const task = work()
      .catch((err: unknown) => this.#log.error({ err }, `${name} failed`))
      .finally(() => this.#running.delete(task));
    this.#running.add(task);
  }

  async finished(): Promise<void> {
    await Promise.all(this.#running);
  }
}

import { isoTime, SECOND, type Health, type ServerPart } from '@dispatch/domain';
import type { Db } from '../db/schema';
import { Outage, outageBehind } from './outages';
import type { PhotoFiles } from './photo-files';
import { longestTurn } from './turns';

/** A probe or a write that takes longer counts as stuck. */
const PATIENCE = 5 * SECOND;

/** Anyone may ask, and a probe writes to disk, so callers share one. */
const PROBE_LIFETIME = SECOND;

/** A probe can pass while real work fails: one company's lock is stuck, or only a few bytes fit. */
const FAILURE_MEMORY = 10 * SECOND;

/** Knows which parts of the server are broken, from probes and from how real work fares. */
export class HealthCheck {
  readonly #db: Db;
  readonly #photoFiles: PhotoFiles;
  readonly #failedAt = new Map<ServerPart, number>();
  #probes?: Promise<ServerPart[]>;

  constructor(db: Db, photoFiles: PhotoFiles) {
    this.#db = db;
    this.#photoFiles = photoFiles;
  }

  noteFailure(error: unknown): void {
    const outage = outageBehind(error);
    if (outage) this.#failedAt.set(outage.part, performance.now());
  }

  async problems(): Promise<NonNullable<Health['problems']>> {
    const probed = await (this.#probes ??= this.#probeAll());
    const recent = [...this.#failedAt]
      .filter(([, at]) => performance.now() - at < FAILURE_MEMORY)
      .map(([part]) => part);
    const stuck: ServerPart[] = longestTurn() > PATIENCE ? ['database'] : [];
    return Object.fromEntries(
      [...probed, ...recent, ...stuck].map((part) => [part, new Outage(part).message]),
    );
  }

  async #probeAll(): Promise<ServerPart[]> {
    const value = isoTime(Date.now());
    const write = this.#db
      .insertInto('secrets')
      .values({ name: 'health-probe', value })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }));
    const broken = await Promise.all([
      brokenPart('database', write.execute()),
      brokenPart('photos', this.#photoFiles.tryWriting()),
    ]);
    setTimeout(() => (this.#probes = undefined), PROBE_LIFETIME).unref();
    return broken.flat();
  }
}

function brokenPart(part: ServerPart, probe: Promise<unknown>): Promise<ServerPart[]> {
  return new Promise((resolve) => {
    setTimeout(resolve, PATIENCE, [part]).unref();
    probe.then(
      () => resolve([]),
      (error: unknown) => resolve([outageBehind(error)?.part ?? part]),
    );
  });
}

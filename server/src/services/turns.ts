import { SECOND } from '@dispatch/domain';
import { Outage } from './outages';

/** By now the caller has given up and sent it again, and doing both would only lengthen the line. */
const LONGEST_WAIT = 30 * SECOND;

const lastInLine = new Map<string, Promise<unknown>>();
const turnBegan = new Map<string, number>();

/** For how long the oldest write that is under way has held up its company. */
export function longestTurn(): number {
  const now = performance.now();
  return now - Math.min(now, ...turnBegan.values());
}

/**
 * A company's writes wait here, and not at its lock in the database. There each would hold a
 * connection, and one stuck write would soon leave none for any other company.
 */
export function inTurn<Result>(companyId: string, write: () => Promise<Result>): Promise<Result> {
  const deadline = performance.now() + LONGEST_WAIT;
  const result = Promise.resolve(lastInLine.get(companyId)).then(() => {
    if (performance.now() > deadline) throw new Outage('database');
    turnBegan.set(companyId, performance.now());
    return write().finally(() => turnBegan.delete(companyId));
  });
  const ended = Promise.allSettled([result]).then(() => {
    if (lastInLine.get(companyId) === ended) lastInLine.delete(companyId);
  });
  lastInLine.set(companyId, ended);
  return result;
}

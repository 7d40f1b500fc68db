import fc from 'fast-check';
import { backUp } from '../support/backup';
import { startWorld } from '../support/yard';
import { Day } from './day';
import { checkDelivery, checkRecord } from './promises';
import { scenarios } from './scenario';

/** Throws if a promise is broken, or resolves with counts of what happened. */
export async function playDay(day, events) {
  for (const event of events) await day.play(event);
  await day.heal();
  const reports = await checkDelivery(day);
  await day.office.closeTheDay(day.restores > 0);
  const containers = await checkRecord(day);

  const requests = day.phones.flatMap(({ link }) => link.log);
  const count = (items, test) => items.filter(test).length;
  return {
    runs: 1,
    applied: count(reports, ({ refusal }) => !refusal),
    refused: count(reports, ({ refusal, resent }) => refusal && !resent),
    resent: count(reports, ({ resent }) => resent),
    additions: count(reports, ({ origin }) => origin === 'addition'),
    ...day.office.counts,
    ...containers,
    photos: day.witness.photos.size,
    crashes: day.crashes,
    restores: day.restores,
    requests: requests.length,
    renewals: count(requests, ({ kind, status }) => kind === 'refresh' && status === 200),
  };
}

/** Plays random days from a seed. Throws with the failing day, or resolves with what happened. */
export async function simulate({ seed, runs, shrink = true }) {
  const world = await startWorld();
  const startAfresh = await backUp((await world.newYard()).yard.server.db);
  const totals = {};
  const property = fc.asyncProperty(scenarios, async (scenario) => {
    await startAfresh();
    const counts = await playDay(await Day.begin(world, scenario), scenario.events);
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
  });
  try {
    await fc.assert(property, {
      seed,
      numRuns: runs,
      endOnFailure: !shrink,
      includeErrorInReport: true,
    });
    return totals;
  } finally {
    await world.close();
  }
}

import fc from 'fast-check';
import { startWorld } from '../support/yard';
import { Day } from './day';
import { checkPromises } from './promises';
import { scenarios } from './scenario';

/** Plays random days from a seed. Throws with the failing day, or resolves with what happened. */
export async function simulate({ seed, runs, shrink = true }) {
  const world = await startWorld();
  const totals = {
    runs: 0,
    applied: 0,
    refused: 0,
    photos: 0,
    crashes: 0,
    requests: 0,
    renewals: 0,
  };
  const property = fc.asyncProperty(scenarios, async (scenario) => {
    const day = await Day.begin(world, scenario);
    for (const event of scenario.events) await day.play(event);
    await day.heal();
    const reports = await checkPromises(day);

    const requests = day.phones.flatMap(({ link }) => link.log);
    totals.runs += 1;
    totals.applied += reports.filter(({ refusal }) => !refusal).length;
    totals.refused += reports.filter(({ refusal }) => refusal).length;
    totals.photos += day.witness.photos.size;
    totals.crashes += day.crashes;
    totals.requests += requests.length;
    totals.renewals += requests.filter(
      ({ kind, status }) => kind === 'refresh' && status === 200,
    ).length;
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

import { SECOND } from '@dispatch/domain';
import fc from 'fast-check';
import { fates } from '../support/link';

const patchyFates = fc.oneof(
  { weight: 5, arbitrary: fc.constant(fates.normal) },
  {
    weight: 3,
    arbitrary: fc
      .tuple(fc.nat(20 * SECOND), fc.nat(20 * SECOND))
      .map(([there, back]) => fates.slow(there, back)),
  },
  { weight: 3, arbitrary: fc.constant(fates.lostReply) },
  {
    weight: 3,
    arbitrary: fc.constantFrom(
      fates.offline,
      fates.swallowed,
      fates.unanswered,
      fates.page(502),
      fates.json(500, { code: 'server_error', message: 'Something went wrong' }),
    ),
  },
);

/** Each kind of weather, as what it does to the next request. */
export function weathers(seed) {
  const patchy = fc.sample(patchyFates, { seed, numRuns: 97 });
  let turn = 0;
  return {
    good: () => fates.normal,
    offline: () => fates.offline,
    hotspot: () => fates.page(turn++ % 2 ? 200 : 403),
    patchy: () => patchy[turn++ % patchy.length],
  };
}

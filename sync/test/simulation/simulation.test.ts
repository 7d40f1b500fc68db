import { expect, test } from 'vitest';
import { simulate } from './simulate';

test.each([1, 2, 3])(
  '100 random working days from seed %i keep every promise',
  { timeout: 900_000 },
  async (seed) => {
    const totals = await simulate({ seed, runs: 100 });
    // Days on which nothing went wrong would prove nothing.
    for (const count of Object.values(totals)) expect(count).toBeGreaterThan(5);
  },
);

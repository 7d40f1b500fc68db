import { expect, inject, test } from 'vitest';
import { simulate } from './simulate';

test('the simulation catches it', async () => {
  await expect(simulate({ seed: 1, runs: 300, shrink: false })).rejects.toThrow(inject('caughtBy'));
});

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,sync,server}/test/**/*.test.ts'],
    // These only catch a hang: speed is measured in the benchmarks.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'other-browsers/**',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // These only catch a hang: speed is measured in the benchmarks.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});

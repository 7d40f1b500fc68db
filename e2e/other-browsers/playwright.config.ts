import { defineConfig } from '@playwright/test';

// Playwright only runs these tests. It drives no browser but its own builds, and these are Debian's.
export default defineConfig({
  workers: 1,
  timeout: 300_000,
  reporter: 'list',
  outputDir: '../../test-results/other-browsers',
});

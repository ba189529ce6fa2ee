import { defineConfig } from '@playwright/test';
import { getPhoneOptions } from '../../e2e/support/phoneOptions.mjs';
import { getCaptureOptions } from './options.mjs';

export default defineConfig({
  testDir: './scenarios',
  testMatch: '*.mjs',
  outputDir: '../../.cache/screenshot-results',
  globalSetup: '../../e2e/support/globalSetup.mjs',
  // Scenarios share the seeded workspace.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: [['list'], ['./ContactSheetReporter.mjs']],
  use: {
    ...getPhoneOptions('screenshots'),
    viewport: getCaptureOptions().viewport,
    deviceScaleFactor: 2,
    screenshot: 'only-on-failure',
  },
});

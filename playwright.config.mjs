import { defineConfig } from '@playwright/test';
import { getPhoneOptions } from './e2e/support/phoneOptions.mjs';

// Tests, workspaces and browsers share one time zone, so that they agree on what today is.
process.env.TZ = 'UTC';

export default defineConfig({
  testDir: './e2e',
  testMatch: '*.spec.{js,mjs}',
  outputDir: './.cache/e2e-results',
  globalSetup: './e2e/support/globalSetup.mjs',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { ...getPhoneOptions('e2e'), timezoneId: 'UTC', screenshot: 'only-on-failure' },
});

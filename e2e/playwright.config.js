import { defineConfig } from '@playwright/test';
import { PHONE } from './support/launch.js';

export default defineConfig({
  testDir: '.',
  testMatch: '*.spec.js',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  // A starved machine can drop samples from a recording.
  retries: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { viewport: PHONE, actionTimeout: 20_000 },
});

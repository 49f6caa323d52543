import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium';

export default defineConfig({
  testDir: '.',
  outputDir: '../../.cache/playwright',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  // Each worker's server opens up to 15 of PostgreSQL's default 100 connections.
  workers: Math.min(4, Math.ceil(availableParallelism() / 2)),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});

import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './__tests__/support/chromium.js';

export default defineConfig({
  testDir: '__tests__/e2e',
  globalSetup: './__tests__/e2e/support/buildApp.js',
  // Node runs every module as it is written.
  build: { external: ['**/*.js'] },
  reporter: 'list',
  fullyParallel: true,
  // Tests also wait. Each worker's server holds up to 10 of PostgreSQL's default 100 connections.
  workers: Math.min(availableParallelism() + 1, 8),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    // The shell draws no browser window, which costs as much as a short test.
    launchOptions: {
      executablePath: findChromium(['chromium-headless-shell']),
    },
  },
});

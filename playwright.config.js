import { defineConfig } from '@playwright/test';
import { findChromium } from './__tests__/support/chromium.js';

export default defineConfig({
  testDir: '__tests__/e2e',
  globalSetup: './__tests__/e2e/support/buildApp.js',
  reporter: 'list',
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
});

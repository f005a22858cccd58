import { availableParallelism } from 'node:os'

import { defineConfig } from '@playwright/test'
import { VIEWPORTS, createLaunchOptions } from './test/e2e/support/browser.js'

// Workers load this file too, and inherit the value. A directory per run lets several runs share a checkout.
process.env.E2E_RUN_ID ??= String(process.pid)

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.js',
  globalSetup: './test/e2e/support/globalSetup.js',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.max(2, availableParallelism() - 1),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: createLaunchOptions(),
    viewport: VIEWPORTS.large,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure'
  }
})

import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import { chromiumOptions } from './scripts/programs/chromium'

// There is no webServer: each test starts a server of its own, whose clock it can move.
export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: [
    './scripts/testing/embedded-setup.ts',
    './scripts/testing/browser-setup.ts',
    './scripts/bundling/build-web.ts',
  ],
  // A worker is a browser, a server and a database.
  workers: Math.min(Math.max(2, availableParallelism() - 1), 4),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'browser', fullyParallel: true, testIgnore: '**/e2e/media/**' },
    // Each of these runs up to three browsers that encode video, and needs the machine to itself.
    { name: 'media', testDir: 'e2e/media', workers: 1, timeout: 240_000, expect: { timeout: 30_000 } },
  ],
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    screenshot: 'only-on-failure',
    // A worker would answer for the scripts that a test wants to break. The offline tests allow it.
    serviceWorkers: 'block',
  },
})

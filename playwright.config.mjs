import os from 'node:os'

import { defineConfig } from '@playwright/test'

const slowdown = Number(process.env.CPU_SLOWDOWN) || 1

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serve.mjs',
  fullyParallel: true,
  workers:
    Number(process.env.E2E_WORKERS) ||
    Math.max(2, Math.floor(os.availableParallelism() * 0.75)),
  timeout: 240_000 * slowdown,
  expect: { timeout: 20_000 * slowdown },
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: !!process.env.CI,
  reporter: 'list'
})

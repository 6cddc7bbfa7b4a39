import { defineConfig } from '@playwright/test'

/** Trials are slow, and each has a command of its own. */
export default defineConfig({
  testMatch: '*.trial.ts',
  outputDir: '../../../test-results/trials',
  fullyParallel: true,
  workers: 2,
  timeout: 600_000,
  expect: { timeout: 30_000 },
  reporter: 'list'
})

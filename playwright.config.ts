import { defineConfig } from '@playwright/test'
import which from 'which'

const PREVIEW_ORIGIN = 'http://127.0.0.1:8090'

export default defineConfig({
  testMatch: ['e2e/*.spec.ts', 'benchmarks/*.spec.ts'],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_ORIGIN,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: 'npm run preview:serve',
    url: `${PREVIEW_ORIGIN}/index.html`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
})

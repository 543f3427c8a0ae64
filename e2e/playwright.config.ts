import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const port = Number(process.env.PREVIEW_PORT ?? 8099);
const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  testMatch: '*.flow.ts',
  outputDir: '../test-results',
  // The first flow also waits for Metro to bundle the app.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 1,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 393, height: 852 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    launchOptions: { executablePath },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    cwd: '..',
    port,
    reuseExistingServer: true,
    timeout: 120_000,
  },
});

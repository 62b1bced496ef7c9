import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from '../../scripts/browser/launchOptions';

const PORT = 8098;

export default defineConfig({
  testMatch: '*.spec.ts',
  timeout: 660_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 790 },
    locale: 'en-GB',
    actionTimeout: 30_000,
  },
  webServer: {
    command: `npm run dev -- --offline --port ${PORT}`,
    cwd: '../..',
    port: PORT,
    env: { CI: 'true' },
    timeout: 120_000,
  },
});

import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/chromium';

// Not Vite's default port, so that the tests can run beside `npm run dev`.
const previewPort = process.env.PREVIEW_PORT ?? '5273';
const previewUrl = `http://127.0.0.1:${previewPort}`;

export default defineConfig({
  testDir: '__tests__/browser',
  testMatch: '*.spec.ts',
  // A run empties its output directory, so concurrent runs need one each.
  outputDir: `build/browser-tests/${previewPort}`,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npm run dev -- --port ${previewPort} --strictPort`,
    url: previewUrl,
  },
});

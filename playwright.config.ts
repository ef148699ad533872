import { defineConfig } from '@playwright/test';

import type { DeviceOptions } from './e2e/support/deviceOptions';

/** Each variant is a project that writes to screenshots/<variant>/. */
const SCREENSHOT_VARIANTS = {
  default: {},
  narrow: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
  'large-text': { fontScale: 2 },
  german: { locale: 'de-DE' },
};

export default defineConfig<DeviceOptions>({
  testDir: 'e2e',
  globalSetup: './e2e/environment/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    // Set by the global setup, before the workers read this file.
    baseURL: process.env.E2E_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', outputDir: 'test-results/e2e' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, options]) => ({
      name,
      testMatch: 'captureScreenshots.ts',
      outputDir: `test-results/${name}`,
      use: { deviceScaleFactor: 2, ...options },
    })),
  ],
});

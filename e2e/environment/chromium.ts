import type { LaunchOptions } from '@playwright/test';
import which from 'which';

import { API_HOST } from './settings.js';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/**
 * The first four start a renderer for the browser's own toolbar in every test, at 2 s of CPU time.
 * This list replaces Playwright's, so it repeats the entries that affect input and networking.
 */
const DISABLED_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PaintHolding',
  'HttpsUpgrades',
  'MediaRouter',
  'OptimizationHints',
];

/** Undefined selects the browser of `npx playwright install chromium`. */
function findChromium(): string | undefined {
  const paths = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true }));
  return [process.env.CHROMIUM_PATH, ...paths].find(Boolean) ?? undefined;
}

/** The browser resolves API_HOST to `serverAddress`, and no other host name. */
export function createLaunchOptions(serverAddress: string): LaunchOptions {
  const rules = [`MAP ${API_HOST} ${serverAddress}`, 'MAP * ~NOTFOUND', 'EXCLUDE 127.0.0.1'];
  return {
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=${rules.join(', ')}`,
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  };
}

import { test as baseTest, expect } from '@playwright/test';

import { startBackend, type Backend } from '../environment/backend.js';
import { createLaunchOptions } from '../environment/chromium.js';
import { NOW } from '../environment/settings.js';
import { importSchedule, readSchedule } from '../environment/testData.js';
import { App } from './App.js';
import { Device } from './Device.js';
import type { DeviceOptions } from './deviceOptions.js';
import { emulateFontScale } from './fontScale.js';
import { Network } from './Network.js';
import { StadiumMap } from './StadiumMap.js';

export { expect };

export interface Drivers {
  app: App;
  device: Device;
  map: StadiumMap;
  network: Network;
  /** Imports a file of e2e/data again with one text replaced. The original returns afterwards. */
  reimportSchedule: (fileName: string, oldText: string, newText: string) => Promise<void>;
}

export const test = baseTest.extend<
  DeviceOptions & Drivers & { drivers: Drivers },
  { now: Date; backend: Backend }
>({
  fontScale: [1, { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  now: [NOW, { scope: 'worker' }],

  backend: [
    async ({ now }, provide, { parallelIndex }) => {
      const backend = await startBackend(parallelIndex, now);
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  launchOptions: [
    ({ backend }, provide) => provide(createLaunchOptions(backend.address)),
    { scope: 'worker' },
  ],

  page: async ({ page, context, now, fontScale, safeAreaInsets }, provide) => {
    // The clock runs on from `now`: animations never end while Date.now() is constant.
    await page.clock.install({ time: now });
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    if (fontScale !== 1) await page.addInitScript(emulateFontScale, fontScale);
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },

  app: ({ page, locale }, provide) => provide(new App(page, locale ?? 'en')),
  // Automatic, so that it is attached before a `beforeEach` launches the app.
  device: [async ({ page }, provide) => provide(await Device.attach(page)), { auto: true }],
  map: ({ page }, provide) => provide(new StadiumMap(page)),
  network: ({ page, backend }, provide) => provide(new Network(page, backend.address)),

  reimportSchedule: async ({ backend }, provide) => {
    const changedFileNames = new Set<string>();
    await provide(async (fileName, oldText, newText) => {
      const text = readSchedule(fileName);
      if (!text.includes(oldText)) throw new Error(`${fileName} does not contain "${oldText}"`);
      changedFileNames.add(fileName);
      await importSchedule(backend.pool, fileName, text.replace(oldText, newText));
    });
    for (const fileName of changedFileNames) await importSchedule(backend.pool, fileName);
  },

  drivers: ({ app, device, map, network, reimportSchedule }, provide) =>
    provide({ app, device, map, network, reimportSchedule }),
});

import path from 'node:path';

import { SCREEN_STATES } from './states/index.js';
import { mapStates } from './states/mapStates.js';
import { COLOR_SCHEMES, switchColorScheme } from './support/appearance.js';
import { expect, test } from './support/test.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../screenshots');
const STATES_WITHOUT_MAP = ['map-tiles-failed', 'crash'];

for (const [name, openState] of Object.entries(SCREEN_STATES)) {
  test(name, async ({ page, map, drivers }, { project }) => {
    await expect(await openState(drivers)).toBeVisible();

    for (const colorScheme of COLOR_SCHEMES) {
      await switchColorScheme(page, colorScheme);
      if (name in mapStates && !STATES_WITHOUT_MAP.includes(name)) await map.waitUntilIdle();
      const fileName = `${name}-${colorScheme}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, fileName) });
    }
  });
}

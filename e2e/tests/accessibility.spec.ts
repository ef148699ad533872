import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SCREEN_STATES } from '../states/index.js';
import { COLOR_SCHEMES, switchColorScheme } from '../support/appearance.js';
import { expect, test } from '../support/test.js';

async function listSeriousFindings(page: Page): Promise<string[]> {
  // Legacy mode needs no second page. It omits only cross-origin frames, and the app has no frame.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

for (const [name, openState] of Object.entries(SCREEN_STATES)) {
  test(`${name} has no serious finding in either theme`, async ({ page, drivers }) => {
    await expect(await openState(drivers)).toBeVisible();

    for (const colorScheme of COLOR_SCHEMES) {
      await switchColorScheme(page, colorScheme);
      expect.soft(await listSeriousFindings(page), `${colorScheme} theme`).toEqual([]);
    }
  });
}

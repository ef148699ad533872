import type { Page } from '@playwright/test';

import { SCREEN_STATES } from '../states/index.js';
import { expect, test } from '../support/test.js';

const OVERLAY_STATE_NAMES = [
  'calendar-range',
  'best-weekends',
  'directions',
  'map-stadium-chooser',
  'places-options',
  'places-rename',
  'settings-clear-dialog',
];

/** More than the focusable elements of any overlay, so that the focus wraps around. */
const TAB_PRESS_COUNT = 35;

/** Returns `overlay`, `browser` between two rounds, or the markup of an element outside. */
function locateFocus(page: Page): Promise<string> {
  return page.evaluate(() => {
    const element = document.activeElement;
    if (!element || element === document.body) return 'browser';
    return element.closest('[role="dialog"]') ? 'overlay' : element.outerHTML;
  });
}

for (const name of OVERLAY_STATE_NAMES) {
  test(`${name} confines keyboard focus`, async ({ page, drivers }) => {
    await SCREEN_STATES[name]?.(drivers);
    await expect(page.getByRole('dialog')).toBeVisible();

    const focusLocations = new Set<string>();
    for (let pressCount = 0; pressCount < TAB_PRESS_COUNT; pressCount += 1) {
      await page.keyboard.press('Tab');
      focusLocations.add(await locateFocus(page));
    }

    focusLocations.delete('browser');
    expect([...focusLocations]).toEqual(['overlay']);
  });
}

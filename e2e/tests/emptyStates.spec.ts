import { PLYMOUTH } from '../support/places.js';
import { expect, test } from '../support/test.js';

const CONSTRAINED_DEVICES = {
  'a 320 × 568 screen': {
    viewport: { width: 320, height: 568 },
    safeAreaInsets: { top: 20, bottom: 0 },
  },
  '200% text': { fontScale: 2 },
};

for (const [name, deviceOptions] of Object.entries(CONSTRAINED_DEVICES)) {
  test.describe(`with ${name}`, () => {
    test.use(deviceOptions);

    test("the Map's sheet rises to show the action of its empty state", async ({ app }) => {
      await app.launch({ anchor: PLYMOUTH });

      await expect(app.getRow('Widen to')).toBeInViewport({ ratio: 1 });
    });
  });
}

test('Best weekends offers a distance that finds matches', async ({ page, app }) => {
  await app.launch({ anchor: PLYMOUTH });
  await app.openTab('Trip');
  await app.press('dates.bestWeekends');
  await app.waitForSheet();

  await app.dialog.getByRole('button', { name: /^Widen to/ }).click();

  await expect(page.getByTestId('weekend-row').first()).toBeVisible();
});

test('Best weekends leads to Search while no place is chosen', async ({ page, app }) => {
  await app.launchFreshInstall();
  await app.press('firstLaunch.searchPlace');
  await app.openTab('Trip');
  await app.press('dates.bestWeekends');
  await app.waitForSheet();

  await app.dialog.getByRole('button', { name: app.t('firstLaunch.searchPlace') }).click();

  await expect(page.getByRole('searchbox')).toBeVisible();
});

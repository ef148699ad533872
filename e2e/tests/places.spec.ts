import { waitUntilLayoutIsStable } from '../support/appearance.js';
import { DUNDEE, LONDON, PLYMOUTH } from '../support/places.js';
import { expect, test } from '../support/test.js';

const LONG_PRESS_MS = 500;

test('dragging a saved place by its handle reorders the list for good', async ({ page, app }) => {
  const expectedOrder = [/Dundee/, /Plymouth/, /London/];
  await app.launch({ savedPlaces: [LONDON, DUNDEE, PLYMOUTH] });
  await app.openTab('Places');
  const handles = page.getByTestId('drag-handle');
  const target = await handles.last().evaluate((handle) => {
    const { x, y, width, height } = handle.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });

  await handles.first().hover();
  await page.mouse.down();
  await page.clock.runFor(LONG_PRESS_MS);
  await waitUntilLayoutIsStable(page);
  await page.mouse.move(target.x, target.y, { steps: 20 });
  await waitUntilLayoutIsStable(page);
  await page.mouse.up();

  await expect(app.placeRows).toHaveText(expectedOrder);
  await app.relaunch();
  await app.openTab('Places');
  await expect(app.placeRows).toHaveText(expectedOrder);
});

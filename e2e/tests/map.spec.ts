import { LARGE_SCHEDULE_MATCH_COUNT } from '../environment/testData.js';
import { waitUntilLayoutIsStable } from '../support/appearance.js';
import { DUNDEE, JIHLAVA, MOENCHENGLADBACH } from '../support/places.js';
import { observeRowRenders } from '../support/rowRenders.js';
import { expect, test } from '../support/test.js';

const MAX_MOUNTED_ROW_COUNT = 150;

test('pressing a cluster zooms in until it splits', async ({ app, map }) => {
  await app.launchWithMatches();
  await expect.poll(() => map.countStadiums()).toBe(9);
  const initialZoom = await map.getZoom();
  const initialMarkerCount = (await map.listMarkers()).length;

  await map.pressCluster();

  await expect.poll(() => map.getZoom()).toBeGreaterThan(initialZoom + 1);
  await expect
    .poll(async () => (await map.listMarkers()).length)
    .toBeGreaterThan(initialMarkerCount);
});

for (const stadiumName of ['Dens Park', 'Tannadice Park']) {
  test(`${stadiumName} can be opened although another stadium is at the same spot`, async ({
    app,
    map,
  }) => {
    await app.launchWithMatches({ anchor: DUNDEE });

    await map.pressCluster();
    await app.getRow(stadiumName).click();

    await expect(app.getHeading(stadiumName)).toBeVisible();
  });
}

test.describe('when the basemap fails to load', () => {
  test.beforeEach(async ({ app, network }) => {
    await network.setBasemapAvailable(false);
    await app.launch();
    await expect(app.getText('map.tilesFailed')).toBeVisible();
  });

  test('the list still opens a match', async ({ app }) => {
    await app.openMatch('Arsenal');

    await expect(app.getHeading('Arsenal v Everton')).toBeVisible();
  });

  test('a retry draws the map with its pins', async ({ app, map, network }) => {
    await network.setBasemapAvailable(true);

    await app.press('map.retryTiles');

    await expect.poll(() => map.countStadiums()).toBe(9);
    await expect(app.getText('map.tilesFailed')).toBeHidden();
  });
});

test.describe('with location permission', () => {
  const { lat, lon } = MOENCHENGLADBACH;
  test.use({ permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lon } });

  test.beforeEach(({ app }) => app.launchFreshInstall());

  test('the Map lists the matches around the device', async ({ app }) => {
    await app.press('firstLaunch.useLocation');

    await expect(app.getRow('My location, ')).toBeVisible();
    await expect(app.matchRows).toHaveText([/Borussia-Park/, /Signal Iduna Park/]);
  });

  test('the server receives only a rounded position', async ({ page, app }) => {
    const request = page.waitForRequest(/\/v1\/fixtures\?/);

    await app.press('firstLaunch.useLocation');

    const { searchParams } = new URL((await request).url());
    expect(Object.fromEntries(searchParams)).toMatchObject({ lat: '51.2', lon: '6.4' });
  });
});

test('the list is still expanded after returning from a match', async ({ page, app }) => {
  await app.launch();
  await app.openMatch('Arsenal');
  await waitUntilLayoutIsStable(page);

  await app.press('common.back');

  await waitUntilLayoutIsStable(page);
  await expect(app.listHeader).toHaveAttribute('aria-expanded', 'true');
  await expect(app.getMatchRow('Chelsea')).toBeInViewport();
});

test('reconnecting loads the matches that needed a connection', async ({ app, device }) => {
  await app.launchWithMatches();
  await device.setAirplaneMode(true);
  await app.press('dates.d14');
  await expect(app.getText('map.needsConnection')).toBeVisible();

  await device.setAirplaneMode(false);

  await expect(app.listHeader).toHaveAccessibleName(/^11 matches/);
});

test('at most 150 rows are mounted while scrolling through 1,300 matches', async ({
  page,
  app,
}) => {
  const rows = page.getByTestId('match-row');
  await app.launch({ anchor: JIHLAVA, radiusKm: 300 });
  await expect(app.listHeader).toContainText(
    `${LARGE_SCHEDULE_MATCH_COUNT.toLocaleString('en')} matches`,
  );
  await app.expandList();

  const rowCounts: number[] = [];
  const seenLabels = new Set<string | null>();
  while (seenLabels.size < 2 * MAX_MOUNTED_ROW_COUNT) {
    await rows.last().evaluate((row) => row.scrollIntoView());
    await waitUntilLayoutIsStable(page);
    const labels = await rows.evaluateAll((elements) => elements.map((row) => row.ariaLabel));
    labels.forEach((label) => seenLabels.add(label));
    rowCounts.push(labels.length);
  }

  expect(Math.max(...rowCounts)).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('moving the map and the sheet renders no row again', async ({ page, app, map }) => {
  await app.launchWithMatches();
  await map.waitUntilIdle();
  const countRenderedRows = await observeRowRenders(page);

  await map.pressCluster();
  await map.waitUntilIdle();
  await app.expandList();

  expect(await countRenderedRows()).toBe(0);
});

test('a row under the mouse has no hover state, as on a phone', async ({ page, app }) => {
  await app.launchWithMatches();
  await app.expandList();
  const countRenderedRows = await observeRowRenders(page);

  await app.matchRows.first().hover();
  await waitUntilLayoutIsStable(page);

  expect(await countRenderedRows()).toBe(0);
});

import { API_URL, PUBLIC_BASE_URL } from '../environment/settings.js';
import type { App } from '../support/App.js';
import { LONDON } from '../support/places.js';
import { expect, test } from '../support/test.js';

/** The home clubs within 100 km of London in the 7 days from NOW, by kick-off and distance. */
const LONDON_HOME_CLUBS = [
  'Arsenal',
  'Millwall',
  'Tottenham',
  'Chelsea',
  'Brighton',
  'QPR',
  'Charlton',
  'Watford',
  'Fulham',
];

async function listHomeClubs(app: App): Promise<string[]> {
  return (await app.getMatchLabels()).map((label) => label.replace(/ v .*/, ''));
}

async function listDistancesKm(app: App): Promise<number[]> {
  return (await app.getMatchLabels()).map((label) => Number(/(\d+)\skm/.exec(label)?.[1]));
}

test('1. First launch without location', async ({ page, app, map }) => {
  await app.launchFreshInstall();

  await app.press('firstLaunch.useLocation');

  await expect(page.getByRole('searchbox')).toBeFocused();
  await app.openTab('Map');
  await expect(app.getText('map.noAnchor')).toBeVisible();
  expect(await map.listMarkers()).toEqual([]);
});

test('2. Search sets the anchor', async ({ app, map }) => {
  await app.launchFreshInstall();
  await app.press('firstLaunch.searchPlace');

  await app.search('London');
  await app.getRow('London, England').click();

  await expect(app.getRow('London, ')).toHaveAccessibleName(/11–17 Mar · within 100\skm/);
  await expect.poll(() => listHomeClubs(app)).toEqual(LONDON_HOME_CLUBS);
  await expect.poll(() => map.countStadiums()).toBe(LONDON_HOME_CLUBS.length);
  await expect.poll(async () => (await map.project(LONDON))?.x).toBeCloseTo(390 / 2, -1);
});

test('3. Distance filter limits results', async ({ page, app }) => {
  await app.launchWithMatches();
  await expect(app.getMatchRow('Brighton')).toBeVisible();
  await app.press('filters.title');

  await page.getByRole('slider').click({ position: { x: 2, y: 20 } });
  await expect(page.getByText(/Within 25\skm of London/)).toBeVisible();
  await app.press('filters.apply');

  // Brighton is 72 km away, and Watford 24.7 km.
  await expect(app.matchRows).toHaveCount(LONDON_HOME_CLUBS.length - 1);
  expect(Math.max(...(await listDistancesKm(app)))).toBeLessThanOrEqual(25);
});

test('4. Custom range limit', async ({ app }) => {
  await app.launch();
  await app.press('filters.title');
  await app.getRadio('dates.custom').click();
  await app.waitForSheet();

  await app.getDay('2026-03-12').click();
  await app.press('dates.nextMonth');

  await expect(app.getDay('2026-04-11'), 'day 31').toBeEnabled();
  await expect(app.getDay('2026-04-12'), 'day 32').toBeDisabled();
  await app.getDay('2026-04-16').click({ force: true });
  await expect(app.getHeading('Thu 12 Mar')).toBeVisible();
  await app.getDay('2026-04-11').click();
  await expect(app.getHeading('Thu 12 Mar – Sat 11 Apr')).toBeVisible();
});

test.describe(() => {
  test.use({ timezoneId: 'America/New_York' });

  test('5. Two time zones', async ({ page, app }) => {
    await app.launch();

    await app.openMatch('Chelsea');

    // On 14 March New York is on summer time and London is not, so the offset is 4 hours.
    await expect(page.getByTestId('kickoff-clock')).toHaveText([
      /^Stadium time17:30Sat 14 Mar · London$/,
      /^Your time13:30Sat 14 Mar · New York$/,
    ]);
  });
});

test('6. Stadium page', async ({ page, app, map }) => {
  await app.launchWithMatches();

  await map.pressPin('falmer-stadium');

  await expect(app.getHeading('American Express Stadium')).toBeVisible();
  await expect(page.getByTestId('stadium-picture')).toBeVisible();
  await expect(app.getText('stadium.capacity').locator('..')).toHaveText(/^\d\d,\d{3}Capacity$/);
  await expect
    .poll(() => app.getMatchLabels())
    .toEqual([
      expect.stringContaining('14 March'),
      expect.stringContaining('18 April'),
      expect.stringContaining('16 May'),
    ]);
});

test('7. Directions choices', async ({ app, device }) => {
  await device.setInstalledSchemes(['waze']);
  await app.launch({ path: '/stadium/falmer-stadium' });

  await app.press('directions.title');

  await expect(app.dialog.getByRole('button')).toHaveText([/Wazeabout 1 h/, 'Cancel']);
  await app.getRow('Waze').click();
  await expect
    .poll(() => device.systemActions)
    .toEqual([
      { action: 'openUrl', value: expect.stringMatching(/^waze:\/\/\?ll=50\.86\d*,-0\.08/) },
    ]);
});

test('8. Shared link opens the stadium', async ({ page, app, device }) => {
  await app.launch();
  await app.openMatch('Chelsea');
  await app.getRow('Stamford Bridge').click();
  await app.press('stadium.share');
  await expect.poll(() => device.systemActions).toHaveLength(1);
  const link = new URL(device.systemActions[0]?.value ?? '');
  expect(link.origin).toBe(PUBLIC_BASE_URL);

  await page.goto(link.pathname);

  await expect(app.getHeading('Stamford Bridge')).toBeVisible();
  await expect(app.getMatchRow('Chelsea')).toHaveCount(2);
});

test('9. Offline snapshot', async ({ page, app, device }) => {
  await app.launch();
  await expect(app.matchRows).toHaveCount(LONDON_HOME_CLUBS.length);
  const onlineLabels = await app.getMatchLabels();

  await device.setAirplaneMode(true);
  await page.clock.fastForward('02:00:00');
  await app.relaunch();

  await expect(app.offlineBanner).toHaveText('Offline — showing matches loaded 2 hours ago');
  await expect.poll(() => app.getMatchLabels()).toEqual(onlineLabels);
});

test('10. Saved places lifecycle', async ({ page, app }) => {
  await app.launch();
  await app.openTab('Places');
  await expect(app.getText('places.empty')).toBeVisible();

  await app.openTab('Search');
  await app.search('Dortmund');
  await app.press('places.save', { place: 'Dortmund' });
  await app.openTab('Places');
  await expect(app.placeRows).toHaveAccessibleName('Dortmund, Dortmund, Germany');

  await app.press('places.options', { place: 'Dortmund' });
  await app.press('places.rename');
  await page.getByRole('textbox').fill('Trip');
  await app.press('places.saveName');
  await expect(app.placeRows).toHaveAccessibleName('Trip, Dortmund, Germany');

  await app.press('places.options', { place: 'Trip' });
  await app.press('places.delete');
  await expect(app.placeRows).toHaveCount(0);
  await expect(app.getText('places.empty')).toBeVisible();
});

test('11. Competition grouping', async ({ page, app }) => {
  const countryHeadings = page.getByRole('heading', { name: /Czechia|England|Germany|Scotland/ });
  await app.launch();
  await app.press('filters.title');
  await expect(countryHeadings).toHaveCount(4);

  await app.getRadio('filters.byName').click();

  await expect(page.getByRole('checkbox')).toHaveText([
    /^Bundesliga/,
    /^Championship/,
    /^Czech First League/,
    /^Premier League/,
    /^Scottish Premiership/,
  ]);
  await expect(countryHeadings).toHaveCount(0);
});

test('12. Analytics off', async ({ page, app }) => {
  const eventsUrl = `${API_URL}/v1/events`;
  async function searchAndRunTimers(query: string): Promise<void> {
    await app.openTab('Search');
    await app.search(query);
    await expect(app.getButton('places.save', { place: query }).first()).toBeVisible();
    // Longer than the batch delay at its maximum backoff.
    await page.clock.fastForward('15:00');
  }

  await app.launch();
  const searchEventResponse = page.waitForResponse(
    (response) =>
      response.url() === eventsUrl && /search_performed/.test(response.request().postData() ?? ''),
  );
  await searchAndRunTimers('Dortmund');
  expect((await searchEventResponse).status(), 'events are sent while the switch is on').toBe(204);

  await app.openTab('Settings');
  await page.getByRole('switch').uncheck();
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await searchAndRunTimers('Madrid');
  await app.relaunch();
  await searchAndRunTimers('Glasgow');
  // The previous step's timers have sent whatever they send before this search is answered.
  await searchAndRunTimers('Porto');

  expect(requestUrls).toContainEqual(expect.stringContaining('/v1/search?q=Porto'));
  expect(requestUrls).not.toContain(eventsUrl);
});

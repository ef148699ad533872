import { PUBLIC_BASE_URL } from '../environment/settings.js';
import { expect, test } from '../support/test.js';

test.beforeEach(async ({ app, device }) => {
  await device.disableWebGl();
  await app.launch();
});

test('three saved matches are listed under their days in kick-off order', async ({ page, app }) => {
  await app.planTrip('Fulham', 'Chelsea', 'Arsenal');

  await expect(page.getByText('3 matches · 14–15 Mar')).toBeVisible();
  await expect(page.getByRole('heading').or(app.matchRows)).toHaveText([
    'Trip',
    'Saturday 14 March',
    /Arsenal/,
    /Chelsea/,
    'Sunday 15 March',
    /Fulham/,
  ]);
});

test("a saved match is marked in the Map's list", async ({ app }) => {
  await app.planTrip('Arsenal');

  await app.openTab('Map');

  await expect(app.getMatchRow('Arsenal')).toHaveAccessibleName(/In your trip$/);
  await expect(app.getMatchRow('Chelsea')).not.toHaveAccessibleName(/In your trip/);
});

const VERDICT_CASES = [
  {
    name: 'Fits with 30 minutes or more to spare',
    homeClubs: ['Arsenal', 'Tottenham'],
    expected: /min drive · [345]\d min to spareFits$/,
  },
  {
    name: 'Tight with under 30 minutes to spare',
    homeClubs: ['Tottenham', 'Chelsea'],
    expected: /min drive · [12]?\d min to spareTight$/,
  },
  {
    name: 'Clash when the drive is longer than the gap',
    homeClubs: ['Chelsea', 'Brighton'],
    expected: /drive · .+ shortClash$/,
  },
  {
    name: 'provisional when a kick-off is unconfirmed',
    homeClubs: ['Chelsea', 'QPR'],
    expected: /to spareFits · provisional$/,
  },
  {
    name: '"Same day, time TBC" when a kick-off has no time',
    homeClubs: ['Millwall', 'Chelsea'],
    expected: /min drive · Same day, time TBC$/,
  },
];

for (const { name, homeClubs, expected } of VERDICT_CASES) {
  test(`the verdict is ${name}`, async ({ app }) => {
    await app.planTrip(...homeClubs);

    await expect(app.tripLegs).toHaveText(expected);
  });
}

test.describe('after an import moves one of three saved matches', () => {
  test.beforeEach(async ({ app, device, reimportSchedule }) => {
    await app.planTrip('Arsenal', 'Tottenham', 'Chelsea');
    await expect(app.tripLegs).toHaveText([/Fits$/, /Tight$/]);
    await device.setForeground(false);
    await reimportSchedule('eng1.txt', '17:30  Chelsea', '19:45  Chelsea');
    await device.setForeground(true);
    await expect(app.getTab('Trip')).toHaveAccessibleName('Trip, 1 match has changed');
  });

  test('the trip shows the old and new kick-off, and the new verdict', async ({ page, app }) => {
    await expect(page.getByText('Chelsea v Newcastle has moved')).toBeVisible();
    await expect(page.getByText('Sat 14 Mar 17:30 → Sat 14 Mar 19:45')).toBeVisible();
    await expect(app.tripLegs).toHaveText([/Fits$/, /Fits$/]);
  });

  test('the tab badge survives a relaunch until the notice is dismissed', async ({ page, app }) => {
    const badge = app.getTab('Trip').getByText('1', { exact: true });
    await app.relaunch();
    await expect(badge).toBeVisible();

    await app.openTab('Trip');
    await app.press('trip.dismissChange', { teams: 'Chelsea v Newcastle' });

    await expect(badge).toBeHidden();
    await expect(page.getByText('has moved')).toBeHidden();
    await expect(app.getMatchRow('Chelsea')).toHaveAccessibleName(/19:45/);
  });
});

test('an offline relaunch keeps the trip and its verdicts without the snapshot', async ({
  app,
  device,
}) => {
  await app.planTrip('Arsenal', 'Tottenham', 'Chelsea');
  await expect(app.tripLegs).toHaveText([/Fits$/, /Tight$/]);
  await device.setAirplaneMode(true);
  await app.openTab('Settings');
  await app.getRow('Clear offline data').click();
  await app.press('common.clear');
  await expect(app.getText('settings.offlineEmpty')).toBeVisible();

  await app.relaunch();
  await app.openTab('Trip');

  await expect(app.getText('trip.offline')).toBeVisible();
  await expect(app.matchRows).toHaveCount(3);
  await expect(app.tripLegs).toHaveText([/drive.*Fits$/, /drive.*Tight$/]);
});

test('Best weekends ranks by nearby matches and applies the chosen dates', async ({
  page,
  app,
}) => {
  const weekendRows = page.getByTestId('weekend-row');
  await app.openTab('Trip');
  await app.press('dates.bestWeekends');
  await expect(weekendRows).toHaveText([
    /15 Mar7 matches/,
    /19 Apr3 matches/,
    /22 Mar2 matches/,
    /17 May1 match/,
  ]);

  await weekendRows.nth(1).click();

  await expect(app.getRow('London, ')).toHaveAccessibleName(/17–19 Apr/);
  await expect(app.matchRows).toHaveCount(3);
});

const CALENDAR_CASES = [
  {
    name: 'a confirmed match becomes a two-hour calendar event',
    homeClub: 'Chelsea',
    expected: {
      title: 'Chelsea v Newcastle',
      location: 'Stamford Bridge, London',
      startDate: '2026-03-14T17:30:00.000Z',
      endDate: '2026-03-14T19:30:00.000Z',
      allDay: false,
    },
  },
  {
    name: 'a match without a time becomes an all-day calendar event',
    homeClub: 'Millwall',
    expected: {
      title: 'Millwall v Derby (TBC)',
      startDate: expect.stringMatching(/^2026-03-14/),
      allDay: true,
    },
  },
];

for (const { name, homeClub, expected } of CALENDAR_CASES) {
  test(name, async ({ app, device }) => {
    await app.openMatch(homeClub);

    await app.press('match.addToCalendar');

    await expect.poll(() => device.systemActions).toMatchObject([{ action: 'addCalendarEvent' }]);
    expect(JSON.parse(device.systemActions[0]?.value ?? '')).toMatchObject(expected);
  });
}

test('the trip is shared as text with a link to each stadium', async ({ app, device }) => {
  await app.planTrip('Chelsea', 'Fulham');

  await app.press('trip.share');

  const expectedText = [
    'My football trip (stadium times)',
    `Sat 14 Mar 17:30 · Chelsea v Newcastle\nStamford Bridge, London\n${PUBLIC_BASE_URL}/stadium/stamford-bridge`,
    `Sun 15 Mar 14:00 · Fulham v Liverpool\nCraven Cottage, London\n${PUBLIC_BASE_URL}/stadium/craven-cottage`,
    'Fixtures can change — confirm with the club before travelling.',
  ].join('\n\n');
  await expect
    .poll(() => device.systemActions)
    .toEqual([{ action: 'shareText', value: expectedText }]);
});

import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { themes } from '../../src/config/theme';
import {
  buildAnchor,
  buildClub,
  buildCustomFilter,
  buildFilter,
  buildFixture,
  buildStadium,
  EMIRATES,
  LONDON,
  MADRID,
  reviseFixture,
  THE_VALLEY,
  withoutKickoffTime,
} from '../builders';
import { createFakeLocation } from '../fakeDevice';
import { createFakeFixturesApi } from '../fakeFixturesApi';
import { getMapProps, listPinNames } from '../FakeMapView';
import { createMemoryStorage } from '../memoryStorage';
import { renderApp } from '../renderApp';
import {
  ARSENAL_CHELSEA,
  BRIGHTON_FULHAM,
  LONDON_WEEK_TEAMS,
  MADRID_SEVILLA,
  VILLA_EVERTON,
} from '../season';
import {
  advanceTime,
  applyDistance,
  listLabels,
  listMatches,
  openTab,
  press,
  pressPins,
  pressRow,
  runAndSettle,
  searchFor,
} from '../userActions';

const DEVICE_IN_LONDON = { ...LONDON, type: 'device', label: '', description: '' } as const;
const NO_MATCHES = 'No matches in this area and dates — widen the distance or dates.';
const FIRST_LAUNCH_TEXT = /^Location is optional/;

const renderFixtures = (...fixtures) => renderApp({ api: createFakeFixturesApi(fixtures) });
const renderFreshInstall = (options = {}) =>
  renderApp({ storage: createMemoryStorage(), ...options });

function createUnresponsiveLocation() {
  const location = createFakeLocation(LONDON);
  location.getPosition.mockReturnValue(new Promise(() => {}));
  return location;
}

describe('first launch', () => {
  it('shows the card without asking for permission, even if it is already granted', async () => {
    const { location } = await renderFreshInstall({ position: LONDON });

    expect(screen.getByText(FIRST_LAUNCH_TEXT)).toBeOnTheScreen();
    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  it.each(['Use my location', 'Search a place'])(
    'opens Search without pins after "%s" when location is denied',
    async (label) => {
      await renderFreshInstall();

      await press(label);

      expect(screen.getByRole('searchbox')).toBeOnTheScreen();
      expect(listPinNames()).toEqual([]);
    },
  );

  it('centres the map on the device when location is allowed', async () => {
    await renderFreshInstall({ position: LONDON });

    await press('Use my location');

    expect(screen.getByText('My location')).toBeOnTheScreen();
    expect(getMapProps().area).toMatchObject({ center: DEVICE_IN_LONDON, radiusKm: 100 });
    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('shows the card once, and opens Search while no place has been used', async () => {
    const app = await renderFreshInstall();
    await press('Search a place');

    await app.relaunchApp();

    expect(screen.queryByText(FIRST_LAUNCH_TEXT, { includeHiddenElements: true })).toBeNull();
    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });

  it('discloses analytics, and records nothing before the card is answered', async () => {
    const { telemetry } = await renderFreshInstall();

    expect(screen.getByText(/Anonymous usage and crash reports/)).toBeOnTheScreen();
    expect(telemetry.events).toEqual([]);
  });

  it('has analytics on once the card is answered', async () => {
    const { telemetry } = await renderFreshInstall({ position: LONDON });

    await press('Use my location');

    expect(telemetry.events.map(({ name }) => name)).toEqual(['fixtures_loaded']);
  });
});

describe('location', () => {
  const anchors = { active: DEVICE_IN_LONDON, lastPlace: MADRID, followsDevice: true };

  it('falls back to the last place when permission was revoked', async () => {
    await renderApp({ stored: { anchors } });

    expect(listMatches()).toEqual(['Real Madrid v Sevilla']);
  });

  it('opens Search when permission was revoked and no place has been used', async () => {
    await renderApp({ anchor: DEVICE_IN_LONDON });

    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });

  it('falls back after 10 s when the position never arrives', async () => {
    await renderApp({
      stored: { anchors },
      dependencies: { location: createUnresponsiveLocation() },
    });

    await advanceTime(9_999);
    expect(screen.getByText('My location')).toBeOnTheScreen();
    await advanceTime(1);
    expect(listMatches()).toEqual(['Real Madrid v Sevilla']);
  });

  it('keeps a place that the user chose while the position was pending', async () => {
    const location = createFakeLocation(LONDON);
    let resolvePosition;
    location.getPosition.mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)));
    await renderApp({ anchor: DEVICE_IN_LONDON, dependencies: { location } });
    await searchFor('madrid');
    await pressRow('Madrid');

    await runAndSettle(() => resolvePosition(LONDON));

    expect(listMatches()).toEqual(['Real Madrid v Sevilla']);
  });

  it('follows a device that moved in the background, without prompting', async () => {
    const app = await renderApp({ anchor: DEVICE_IN_LONDON, position: LONDON });
    app.location.getPosition.mockResolvedValue({ lat: MADRID.lat, lon: MADRID.lon });

    await app.resumeApp();

    expect(listMatches()).toEqual(['Real Madrid v Sevilla']);
    expect(app.location.requestPermission).not.toHaveBeenCalled();
  });

  it('returns from a searched place to the device', async () => {
    await renderApp({ anchor: MADRID, position: LONDON });

    await press('Use my location');

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('sends only the anchor rounded to 0.1°, with 10 km added to the radius', async () => {
    const { api } = await renderApp({ anchor: DEVICE_IN_LONDON, position: LONDON });

    expect(api.getFixtures.mock.calls.map(([request]) => request)).toEqual([
      {
        lat: 51.5,
        lon: -0.1,
        radiusKm: 110,
        competitionIds: [],
        fromMs: Date.parse('2027-01-13T00:00:00Z'),
        toMs: Date.parse('2027-01-20T00:00:00Z'),
      },
    ]);
    expect(api.getDriveMinutes).not.toHaveBeenCalled();
  });
});

describe('match list', () => {
  it('shows a loading state until the first response', async () => {
    const api = createFakeFixturesApi();
    const sendResponses = api.delayRequests();
    await renderApp({ api });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    await runAndSettle(sendResponses);

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('gives each row one spoken label with teams, kick-off, competition and distance', async () => {
    await renderApp();

    expect(listLabels('match-row')[0]).toBe(
      'Arsenal v Chelsea, Saturday 16 January, 15:00, Premier League, Emirates Stadium, 5 km',
    );
  });

  it('announces the number of matches', async () => {
    await renderApp();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('3 matches');
  });

  it('uses stadium time in rows and day headings', async () => {
    await renderApp({ anchor: MADRID, timeZone: 'Australia/Sydney' });

    expect(screen.getByText('Sunday 17 January')).toBeOnTheScreen();
    expect(screen.getByText('21:00')).toBeOnTheScreen();
  });

  it('lists a confirmed kick-off at 00:00Z without TBC', async () => {
    await renderFixtures(buildFixture({ kickoffUtc: '2027-01-16T00:00:00Z' }));

    expect(screen.getByText('00:00')).toBeOnTheScreen();
    expect(screen.queryByText('TBC')).toBeNull();
  });

  it('marks an unconfirmed time as TBC', async () => {
    await renderFixtures(buildFixture({ kickoffConfirmed: false }));

    expect(screen.getByText('15:00')).toBeOnTheScreen();
    expect(screen.getByText('TBC')).toBeOnTheScreen();
  });

  it('shows TBC and no clock time for a match without a time', async () => {
    await renderFixtures(buildFixture(withoutKickoffTime('2027-01-16')));

    expect(screen.getByText('TBC')).toBeOnTheScreen();
    expect(screen.queryByText(/\d:\d\d/)).toBeNull();
    expect(listLabels('match-row')[0]).not.toMatch(/\d:\d\d/);
  });

  it.each([
    ['postponed', 'Postponed'],
    ['cancelled', 'Cancelled'],
  ])('lists a %s match with a badge', async (status, badge) => {
    await renderFixtures(buildFixture({ status }));

    expect(within(screen.getByTestId('match-row')).getByText(badge)).toBeOnTheScreen();
  });

  it('dims a match once its confirmed kick-off was over two hours ago', async () => {
    const { text, textSecondary } = themes.light.colors;
    await renderFixtures(buildFixture({ kickoffUtc: '2027-01-13T08:00:00Z' }));
    expect(screen.getByText('Arsenal')).toHaveStyle({ color: text });

    await advanceTime(60_000);

    expect(screen.getByText('Arsenal')).toHaveStyle({ color: textSecondary });
  });

  it('labels sample fixtures', async () => {
    await renderFixtures(
      buildFixture({ competition: { ...ARSENAL_CHELSEA.competition, isSample: true } }),
    );

    expect(screen.getByText('Sample fixtures')).toBeOnTheScreen();
  });

  it('mounts at most 150 rows for 1,300 matches', async () => {
    await renderFixtures(
      ...Array.from({ length: 1300 }, (_, index) => buildFixture({ id: `m${index}` })),
    );

    expect(screen.getByText('1,300 matches')).toBeOnTheScreen();
    expect(listMatches().length).toBeLessThanOrEqual(150);
  });

  it('ignores a slow response for an earlier filter that arrives last', async () => {
    const app = await renderApp();
    const sendSlowResponse = app.api.delayRequests();
    await applyDistance(200);
    app.api.restoreService();
    await applyDistance(25);

    await runAndSettle(sendSlowResponse);

    expect(listMatches()).toEqual(['Arsenal v Chelsea', 'Charlton v Millwall']);
    await app.relaunchApp({ isConnected: false });
    await applyDistance(200);
    expect(screen.getByText('Connect to load new matches.')).toBeOnTheScreen();
  });
});

describe('dates', () => {
  it.each([
    ['Today', '13 Jan'],
    ['Weekend', '15–17 Jan'],
    ['14 days', '13–26 Jan'],
  ])('selects %s as %s', async (shortcut, dates) => {
    await renderApp();

    await press(shortcut);

    expect(screen.getByText(`${dates} · within 100 km`)).toBeOnTheScreen();
  });

  it('stores a shortcut as custom dates, which do not move with the day', async () => {
    const app = await renderApp();
    await press('Weekend');

    await app.resumeApp({ now: '2027-01-14T10:00:00Z' });
    await press('Filters');

    expect(screen.getByLabelText('Custom')).toBeChecked();
    expect(screen.getByText('Fri 15 – Sun 17 Jan')).toBeOnTheScreen();
  });

  it('keeps the dates when the anchor changes', async () => {
    await renderApp();
    await press('Weekend');

    await searchFor('madrid');
    await pressRow('Madrid');

    expect(screen.getByLabelText(/^Madrid, 15–17 Jan/)).toBeOnTheScreen();
  });

  it('shows the start date 2027-04-09 as 9 April in New York', async () => {
    const filter = buildCustomFilter('2027-04-09', '2027-04-11');

    await renderApp({ stored: { filter }, timeZone: 'America/New_York' });

    expect(screen.getByText(/^9–11 Apr/)).toBeOnTheScreen();
  });

  it('recomputes a preset on foreground', async () => {
    const app = await renderApp();

    await app.resumeApp({ now: '2027-01-18T10:00:00Z' });

    expect(screen.getByText(/^18–24 Jan/)).toBeOnTheScreen();
    expect(listMatches()).toEqual(['Arsenal v Leeds']);
  });

  it('recomputes a preset when a change of zone changes the date', async () => {
    const app = await renderApp({ now: '2027-01-13T20:00:00Z' });

    await app.resumeApp({ timeZone: 'Australia/Sydney' });

    expect(screen.getByText(/^14–20 Jan/)).toBeOnTheScreen();
  });

  it('clamps a partly elapsed custom range on launch', async () => {
    await renderApp({ stored: { filter: buildCustomFilter('2027-01-10', '2027-01-16') } });

    expect(screen.getByText(/^13–16 Jan/)).toBeOnTheScreen();
  });

  it('resets an expired custom range on launch, with a notice', async () => {
    await renderApp({ stored: { filter: buildCustomFilter('2027-01-08', '2027-01-10') } });

    expect(screen.getByText(/^13–19 Jan/)).toBeOnTheScreen();
    expect(screen.getByText(/^Your dates have passed/)).toBeOnTheScreen();
  });
});

describe('zero matches', () => {
  it('offers the smallest wider distance that finds a match', async () => {
    await renderFixtures(VILLA_EVERTON);
    expect(screen.getByText(NO_MATCHES)).toBeOnTheScreen();

    await press('Widen to 175 km');

    expect(listMatches()).toEqual(['Aston Villa v Everton']);
  });

  it('offers the next date with matches nearby', async () => {
    await renderApp();
    await press('Today');

    await press('Jump to 16 Jan');

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('offers to remove a competition filter', async () => {
    await renderApp({ stored: { filter: buildFilter({ competitionIds: ['la-liga'] }) } });

    await press('Show all competitions');

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('says that the new season is not published when the last season date has passed', async () => {
    await renderApp({ now: '2027-06-15T10:00:00Z' });

    expect(screen.getByText('The new season’s fixtures are not published yet.')).toBeOnTheScreen();
  });

  it('says that an area is not covered when no match of the season is within 500 km', async () => {
    await renderApp({ anchor: buildAnchor('Suva', -18.14, 178.44) });

    expect(screen.getByText(/no fixtures for this part of the world/)).toBeOnTheScreen();
  });
});

describe('map', () => {
  it('has a pin for each stadium of the list', async () => {
    await renderApp();

    expect(listPinNames()).toEqual(['Emirates Stadium', 'The Valley', 'Falmer Stadium']);
  });

  it('puts the pin at the venue of the match, not at the ground of the home club', async () => {
    await renderFixtures(reviseFixture(ARSENAL_CHELSEA, { stadium: BRIGHTON_FULHAM.stadium }));

    expect(listPinNames()).toEqual(['Falmer Stadium']);
  });

  it('includes a stadium beyond the antimeridian', async () => {
    const stadium = buildStadium('Eastern Ground', { lat: -17, lon: -178 });
    const api = createFakeFixturesApi([buildFixture({ stadium, homeClub: buildClub('Lau') })]);
    const filter = buildFilter({ radiusKm: 500 });

    await renderApp({ api, anchor: buildAnchor('Taveuni', -17, 179.9), stored: { filter } });

    expect(listPinNames()).toEqual(['Eastern Ground']);
  });

  it.each([EMIRATES, THE_VALLEY])(
    'opens $name from a spot that two stadiums share',
    async ({ name }) => {
      await renderApp();
      await pressPins(EMIRATES, THE_VALLEY);

      await pressRow(name);

      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    },
  );

  it('keeps the list working when the tiles fail', async () => {
    await renderFixtures(ARSENAL_CHELSEA, MADRID_SEVILLA);

    await runAndSettle(getMapProps().onLoadError);

    expect(screen.queryByTestId('map')).toBeNull();
    await pressRow('Arsenal v Chelsea');
    expect(screen.getByLabelText('Add to trip')).toBeOnTheScreen();
  });

  it('mounts the map again on retry', async () => {
    await renderApp();
    await runAndSettle(getMapProps().onLoadError);

    await press('Reload map');

    expect(listPinNames()).toHaveLength(3);
  });

  it('asks for a place when there is no anchor', async () => {
    await renderApp({ anchor: null });

    await openTab('Map');

    expect(screen.getByText('Choose a place to see the matches around it.')).toBeOnTheScreen();
  });
});

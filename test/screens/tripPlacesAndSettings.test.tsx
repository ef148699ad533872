import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createTripEntry } from '../../src/domain/trip';
import { DEFAULT_SETTINGS } from '../../src/services/storage/storedValues';
import {
  buildAnchor,
  buildCompetition,
  buildSavedPlaces,
  FALMER,
  LONDON,
  MADRID,
  reviseFixture,
  withoutKickoffTime,
} from '../builders';
import { createFakeFixturesApi } from '../fakeFixturesApi';
import { FakeMapView, getMapProps } from '../FakeMapView';
import { renderApp } from '../renderApp';
import { ARSENAL_BURNLEY, ARSENAL_CHELSEA, BRIGHTON_FULHAM, CHARLTON_MILLWALL } from '../season';
import {
  listLabels,
  listMatches,
  listTexts,
  openTab,
  press,
  pressRow,
  runAndSettle,
  searchFor,
  typeText,
} from '../userActions';

async function renderTab(name: string, options = {}) {
  const app = await renderApp(options);
  await openTab(name);
  return app;
}

describe('Trip', () => {
  const SATURDAY = [ARSENAL_CHELSEA, CHARLTON_MILLWALL];
  const MOVED = reviseFixture(ARSENAL_CHELSEA, { kickoffUtc: '2027-01-17T16:30:00Z' });

  function renderTrip(fixtures, options = {}) {
    const trip = fixtures.map((fixture) => createTripEntry(fixture));
    return renderTab('Trip', {
      api: createFakeFixturesApi(fixtures),
      stored: { trip },
      ...options,
    });
  }

  async function renderChangedTrip(publishedFixtures) {
    const app = await renderTrip([ARSENAL_CHELSEA]);
    app.api.data.fixtures = publishedFixtures;
    await app.resumeApp();
    return app;
  }

  it('has an empty state that leads to the Map', async () => {
    await renderTrip([]);

    await press('Find matches');

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  it('marks an added match in the list of the Map', async () => {
    const app = await renderApp();
    await pressRow('Arsenal v Chelsea');

    await press('Add to trip');
    await app.pressBack();

    expect(listLabels('match-row').map((label) => label.endsWith('In your trip'))).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('lists its matches by day', async () => {
    await renderTrip([BRIGHTON_FULHAM, CHARLTON_MILLWALL, ARSENAL_CHELSEA]);

    expect(listMatches()).toEqual([
      'Arsenal v Chelsea',
      'Charlton v Millwall',
      'Brighton v Fulham',
    ]);
    expect(screen.getByText('Saturday 16 January')).toBeOnTheScreen();
    expect(screen.getByText('Sunday 17 January')).toBeOnTheScreen();
  });

  it.each([
    [{ kickoffUtc: '2027-01-16T19:00:00Z' }, '25 min drive · 1 h 35 min to spare | Fits'],
    [{ kickoffUtc: '2027-01-16T17:30:00Z' }, '25 min drive · 5 min to spare | Tight'],
    [{ kickoffUtc: '2027-01-16T17:15:00Z' }, '25 min drive · 10 min short | Clash'],
    [{ kickoffConfirmed: false }, '25 min drive · 1 h 35 min to spare | Fits · provisional'],
    [withoutKickoffTime('2027-01-16'), '25 min drive · Same day, time TBC'],
    [{ kickoffUtc: '2027-01-19T19:00:00Z' }, '25 min drive'],
  ])('describes the leg to a match with %j as "%s"', async (change, expectedText) => {
    await renderTrip([ARSENAL_CHELSEA, reviseFixture(CHARLTON_MILLWALL, change)]);

    expect(listTexts('trip-leg')).toEqual([expectedText]);
  });

  it('gives the distance when there is no drive time', async () => {
    await renderTrip(SATURDAY, { isConnected: false });

    expect(listTexts('trip-leg')).toEqual(['11 km apart']);
  });

  it('keeps its matches and drive times after "Clear offline data" and an offline relaunch', async () => {
    const app = await renderTrip(SATURDAY);
    await openTab('Settings');
    await pressRow('Clear offline data');
    await press('Clear');

    await app.relaunchApp({ isConnected: false });
    await openTab('Trip');

    expect(listMatches()).toEqual(['Arsenal v Chelsea', 'Charlton v Millwall']);
    expect(listTexts('trip-leg')).toEqual([expect.stringMatching(/^25 min drive/)]);
    expect(screen.getByText(/^Offline — your trip is saved/)).toBeOnTheScreen();
  });

  it('removes a match, with Undo', async () => {
    await renderTrip(SATURDAY);

    await press('Remove Arsenal v Chelsea from trip');
    expect(listMatches()).toEqual(['Charlton v Millwall']);
    await press('Undo');

    expect(listMatches()).toEqual(['Arsenal v Chelsea', 'Charlton v Millwall']);
  });

  it('moves past matches to a collapsed section', async () => {
    await renderTrip([ARSENAL_CHELSEA, ARSENAL_BURNLEY], { now: '2027-02-01T10:00:00Z' });
    expect(listMatches()).toEqual(['Arsenal v Burnley']);

    await pressRow('Past matches');

    expect(listMatches()).toEqual(['Arsenal v Burnley', 'Arsenal v Chelsea']);
  });

  it('shows on foreground that a match has moved, with a badge on the tab', async () => {
    await renderChangedTrip([MOVED]);

    expect(screen.getByText('Arsenal v Chelsea has moved')).toBeOnTheScreen();
    expect(screen.getByText('Sat 16 Jan 15:00 → Sun 17 Jan 16:30')).toBeOnTheScreen();
    expect(screen.getByLabelText('Trip, 1 match has changed')).toBeOnTheScreen();
  });

  it('names both grounds when the venue has changed', async () => {
    await renderChangedTrip([reviseFixture(ARSENAL_CHELSEA, { stadium: FALMER })]);

    expect(screen.getByText('Emirates Stadium → Falmer Stadium, Brighton')).toBeOnTheScreen();
  });

  it('reports a match that was brought forward and has already been played', async () => {
    await renderChangedTrip([
      reviseFixture(ARSENAL_CHELSEA, { kickoffUtc: '2027-01-12T19:45:00Z', status: 'played' }),
    ]);

    expect(screen.getByText('Sat 16 Jan 15:00 → Tue 12 Jan 19:45')).toBeOnTheScreen();
  });

  it('keeps a match that is no longer listed', async () => {
    await renderChangedTrip([]);

    expect(screen.getByText('Arsenal v Chelsea is no longer listed')).toBeOnTheScreen();
    expect(listMatches()).toEqual(['Arsenal v Chelsea']);
  });

  it('shows a change across launches until it is dismissed', async () => {
    const app = await renderChangedTrip([MOVED]);
    await app.relaunchApp({ isConnected: false });
    await openTab('Trip');

    await press('Got it: Arsenal v Chelsea');

    expect(screen.queryByText(/has moved/)).toBeNull();
    expect(screen.queryByLabelText(/has changed/)).toBeNull();
  });

  it('shows a change that Match Detail has loaded, without waiting for the next foreground', async () => {
    const app = await renderTrip([ARSENAL_CHELSEA]);
    app.api.data.fixtures = [MOVED];

    await pressRow('Arsenal v Chelsea');
    await app.pressBack();

    expect(screen.getByText('Arsenal v Chelsea has moved')).toBeOnTheScreen();
  });

  it('changes nothing when a refresh fails', async () => {
    const app = await renderTrip(SATURDAY);
    app.api.failRequests('getMatches', { kind: 'notFound' });

    await app.resumeApp();

    expect(listMatches()).toEqual(['Arsenal v Chelsea', 'Charlton v Millwall']);
    expect(screen.queryByText(/no longer listed/i)).toBeNull();
  });

  it('refreshes more matches than one request allows', async () => {
    const trip = Array.from({ length: 101 }, (_, index) =>
      createTripEntry(reviseFixture(ARSENAL_CHELSEA, { id: `m${index}` })),
    );

    const { api } = await renderApp({ stored: { trip } });

    expect(api.getMatches.mock.calls.map(([ids]) => ids.length)).toEqual([100, 1]);
  });

  it('is shared as text with stadium times and links', async () => {
    const { system } = await renderTrip([ARSENAL_CHELSEA], { timeZone: 'America/New_York' });

    await press('Share trip');

    expect(system.shareText.mock.lastCall[0]).toContain(
      'Sat 16 Jan 15:00 · Arsenal v Chelsea\nEmirates Stadium, London\nhttps://floodlit.example/stadium/emirates-stadium',
    );
  });
});

describe('Saved Places', () => {
  const EMPTY_STATE = 'Save a destination from search to find it here.';
  const places = buildSavedPlaces(LONDON, MADRID, buildAnchor('Porto', 41.15, -8.61));
  const listPlaces = () => listLabels('place-row').map((label) => label.split(',')[0]);
  const renderPlaces = () => renderTab('Places', { stored: { places } });

  async function chooseOption(place: string, option: string) {
    await press(`Options for ${place}`);
    await press(option);
  }

  async function typeNewName(place: string, name: string) {
    await chooseOption(place, 'Rename');
    await typeText(name, screen.getByLabelText('Name'));
  }

  it('ends empty after a place is saved, renamed to "Trip" and deleted', async () => {
    await renderApp();
    await searchFor('madrid');
    await press('Save Madrid');
    await openTab('Places');

    await typeNewName('Madrid', 'Trip');
    await press('Save');
    expect(listPlaces()).toEqual(['Trip']);
    await chooseOption('Trip', 'Delete');

    expect(screen.getByText(EMPTY_STATE)).toBeOnTheScreen();
  });

  it('keeps one entry when the star is pressed twice before the next render', async () => {
    await renderApp();
    const star = screen.getByLabelText('Save London');

    await runAndSettle(() => [star, star].forEach((element) => fireEvent.press(element)));
    await openTab('Places');

    expect(listPlaces()).toEqual(['London']);
  });

  it('makes a tapped place the anchor', async () => {
    await renderPlaces();

    await pressRow('Madrid');

    expect(listMatches()).toEqual(['Real Madrid v Sevilla']);
  });

  it('restores a deleted place at its index on Undo', async () => {
    await renderPlaces();
    await chooseOption('Madrid', 'Delete');

    await press('Undo');

    expect(listPlaces()).toEqual(['London', 'Madrid', 'Porto']);
  });

  it('announces a deletion', async () => {
    await renderPlaces();

    await chooseOption('Madrid', 'Delete');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Madrid deleted');
  });

  it.each([
    ['  ', 'Enter a name.'],
    ['x'.repeat(61), 'Use 60 characters or fewer.'],
  ])('refuses the name "%s"', async (name, message) => {
    await renderPlaces();

    await typeNewName('Madrid', name);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  it('closes the rename dialog on Back and stays on the tab', async () => {
    const app = await renderPlaces();
    await chooseOption('Madrid', 'Rename');

    await app.pressBack();

    expect(listPlaces()).toEqual(['London', 'Madrid', 'Porto']);
  });

  it('offers screen readers only the moves that are possible', async () => {
    await renderPlaces();

    const actionLabels = screen
      .getAllByTestId('place-row')
      .map((row) => row.props.accessibilityActions.map(({ label }) => label));

    expect(actionLabels).toEqual([['Move down'], ['Move up', 'Move down'], ['Move up']]);
  });

  it.each([
    ['moveUp', ['Madrid', 'London', 'Porto']],
    ['moveDown', ['London', 'Porto', 'Madrid']],
  ])('reorders with the accessibility action %s', async (actionName, expectedPlaces) => {
    await renderPlaces();
    const row = screen.getAllByTestId('place-row')[1];

    await runAndSettle(() =>
      fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }),
    );

    expect(listPlaces()).toEqual(expectedPlaces);
  });

  it('keeps a new order after a relaunch', async () => {
    const app = await renderPlaces();
    await chooseOption('Porto', 'Move up');

    await app.relaunchApp();
    await openTab('Places');

    expect(listPlaces()).toEqual(['London', 'Porto', 'Madrid']);
  });
});

describe('Settings', () => {
  const settings = { ...DEFAULT_SETTINGS, locationPrompted: true };

  it('shows the non-affiliation note and the version', async () => {
    await renderTab('Settings');

    expect(screen.getByText(/^Not affiliated with any league or club/)).toBeOnTheScreen();
    expect(screen.getByText('Floodlit 1.2.3')).toBeOnTheScreen();
  });

  it('applies the dark theme to the map and to system dialogs', async () => {
    const { system } = await renderTab('Settings');

    await press('Dark');

    expect(getMapProps().theme.scheme).toBe('dark');
    expect(system.setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('draws no frame in the wrong theme at launch', async () => {
    const MapView = jest.fn(FakeMapView);

    await renderApp({
      stored: { settings: { ...settings, theme: 'dark' } },
      dependencies: { MapView },
    });

    expect(new Set(MapView.mock.calls.map(([props]) => props.theme.scheme))).toEqual(
      new Set(['dark']),
    );
  });

  it('shows miles while the filter stays in kilometres', async () => {
    await renderTab('Settings');

    await press('Miles');
    await openTab('Map');

    expect(screen.getByText(/within 62.mi$/)).toBeOnTheScreen();
    expect(listLabels('match-row')[2]).toMatch(/45 mi$/);
    expect(getMapProps().area.radiusKm).toBe(100);
  });

  it('records nothing once analytics is switched off', async () => {
    const { telemetry } = await renderTab('Settings');
    expect(telemetry.events).not.toEqual([]);

    await runAndSettle(() => fireEvent(screen.getByLabelText('Analytics'), 'valueChange', false));
    await searchFor('madrid');

    expect(telemetry.events).toEqual([]);
  });

  it('records nothing at launch while analytics is off', async () => {
    const { telemetry } = await renderApp({
      stored: { settings: { ...settings, analyticsEnabled: false } },
    });

    expect(telemetry.events).toEqual([]);
  });

  it('deletes the snapshot on "Clear offline data"', async () => {
    const app = await renderTab('Settings');

    await pressRow('Clear offline data');
    await press('Clear');

    await app.relaunchApp({ isConnected: false });
    expect(screen.getByText('Connect to load new matches.')).toBeOnTheScreen();
  });

  it.each([
    ['Privacy', 'No account, no ads'],
    ['Data credits', 'Stadiums and clubs'],
  ])('opens %s', async (title, expectedText) => {
    await renderTab('Settings');

    await press(title);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  describe('Coverage', () => {
    it.each([
      [
        'counts the competitions with upcoming matches',
        (api) => api.data.competitions.push(buildCompetition('Cup', { upcomingMatchCount: 0 })),
        /in 3 of 4 competitions/,
      ],
      ['has an empty state', (api) => (api.data.competitions = []), /^No competitions are set up/],
      ['has an error state', (api) => api.failRequests(), /^Can’t reach Floodlit/],
    ])('%s', async (_, configureApi, expectedText) => {
      const { api } = await renderTab('Settings');
      configureApi(api);

      await pressRow('Coverage');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('has a loading state', async () => {
      const { api } = await renderTab('Settings');
      api.delayRequests();

      await pressRow('Coverage');

      expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    });
  });
});

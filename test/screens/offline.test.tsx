import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createTripEntry } from '../../src/domain/trip';
import { createHttpFixturesApi } from '../../src/services/api/httpFixturesApi';
import {
  buildCustomFilter,
  buildFilter,
  buildSavedPlaces,
  buildSnapshot,
  EMIRATES,
  LONDON,
  MADRID,
  reviseFixture,
  THE_VALLEY,
} from '../builders';
import { createFakeFixturesApi } from '../fakeFixturesApi';
import { createFakeHttpServer, NEVER } from '../fakeHttpServer';
import { FakeMapView } from '../FakeMapView';
import { createUserStorage, layOutMap, renderApp } from '../renderApp';
import { ARSENAL_CHELSEA, LONDON_WEEK, LONDON_WEEK_TEAMS } from '../season';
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

const OFFLINE_BANNER = /^Offline — showing matches loaded/;
const NEEDS_CONNECTION = 'Connect to load new matches.';
const SAVE_FAILED = /^Couldn’t save that/;

const STORED = {
  snapshot: buildSnapshot(LONDON_WEEK),
  places: buildSavedPlaces(MADRID),
  trip: [createTripEntry(ARSENAL_CHELSEA)],
};

const renderOffline = (options = {}) =>
  renderApp({ stored: STORED, isConnected: false, ...options });

async function listSavedItems() {
  await openTab('Places');
  const places = listLabels('place-row');
  await openTab('Trip');
  return [...places, ...listMatches()];
}

const SAVED_ITEMS = ['Madrid, Madrid', 'Arsenal v Chelsea'];

describe('snapshot', () => {
  it('is drawn before any response, and refreshed behind', async () => {
    const api = createFakeFixturesApi([ARSENAL_CHELSEA]);
    const sendResponses = api.delayRequests();

    await renderApp({ api, stored: STORED });

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
    await runAndSettle(sendResponses);
    expect(listMatches()).toEqual(['Arsenal v Chelsea']);
  });

  it('shows the same list after an offline relaunch, with its age', async () => {
    const app = await renderApp();

    await app.relaunchApp({ isConnected: false, now: '2027-01-13T12:30:00Z' });

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
    expect(screen.getByText('Offline — showing matches loaded 2 hours ago')).toBeOnTheScreen();
  });

  it('is announced as offline when the connection drops', async () => {
    const app = await renderApp();

    await app.setConnected(false);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Offline — showing matches loaded just now',
    );
  });

  it('keeps its own dates when the preset has moved on', async () => {
    await renderOffline({ now: '2027-01-15T10:00:00Z' });

    expect(screen.getByLabelText(/^London, 13–19 Jan/)).toBeOnTheScreen();
    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('keeps its own anchor when the stored anchor is another', async () => {
    await renderOffline({ anchor: MADRID });

    expect(screen.getByLabelText(/^London, 13–19 Jan/)).toBeOnTheScreen();
    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('is shown when the device cannot be located in airplane mode', async () => {
    const anchor = { ...LONDON, type: 'device' } as const;

    await renderOffline({ anchor, stored: { snapshot: buildSnapshot(LONDON_WEEK, { anchor }) } });

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('is shown when dates chosen in this session expire while offline', async () => {
    const app = await renderApp();
    await press('Weekend');
    await app.setConnected(false);

    await app.resumeApp({ now: '2027-01-18T10:00:00Z' });

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('is refreshed on foreground', async () => {
    const app = await renderApp();
    app.api.data.fixtures = [
      reviseFixture(ARSENAL_CHELSEA, { kickoffUtc: '2027-01-17T16:30:00Z' }),
    ];

    await app.resumeApp();

    expect(listLabels('match-row')).toEqual([expect.stringContaining('Sunday 17 January, 16:30')]);
  });

  it('is refreshed on reconnection, which removes the banner', async () => {
    const app = await renderOffline({ api: createFakeFixturesApi([ARSENAL_CHELSEA]) });

    await app.setConnected(true);

    expect(listMatches()).toEqual(['Arsenal v Chelsea']);
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it('is refreshed when the service recovers without a change in connectivity', async () => {
    const api = createFakeFixturesApi([ARSENAL_CHELSEA]);
    api.failRequests();
    await renderApp({ api, stored: STORED });
    api.restoreService();

    await advanceTime(31_000);

    expect(listMatches()).toEqual(['Arsenal v Chelsea']);
  });

  it('is not replaced by the request for the other matches of a day', async () => {
    const app = await renderApp();
    await pressRow('Brighton v Fulham');

    await app.relaunchApp({ isConnected: false });

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });
});

describe('filters while offline', () => {
  it('applies a smaller distance locally', async () => {
    await renderOffline({ now: '2027-01-15T10:00:00Z' });

    await applyDistance(25);

    expect(listMatches()).toEqual(['Arsenal v Chelsea', 'Charlton v Millwall']);
  });

  it('applies fewer dates locally', async () => {
    await renderOffline({ now: '2027-01-17T10:00:00Z' });

    await press('Today');

    expect(listMatches()).toEqual(['Brighton v Fulham']);
  });

  it('offers the competitions of the snapshot, and applies them locally', async () => {
    await renderOffline();
    await press('Filters');

    await pressRow('Premier League');
    await press('Apply');

    expect(listMatches()).toEqual(['Charlton v Millwall']);
  });

  it.each([
    ['a wider distance', () => applyDistance(125)],
    ['more dates', () => press('14 days')],
    ['another place', () => openTab('Places').then(() => pressRow('Madrid'))],
  ])('asks for a connection for %s, never saying that there are no matches', async (_, change) => {
    await renderOffline();

    await change();

    expect(screen.getByText(NEEDS_CONNECTION)).toBeOnTheScreen();
    expect(screen.queryByText(/^No matches/)).toBeNull();
    expect(listMatches()).toEqual([]);
  });

  it('offers the way back to the saved matches', async () => {
    await renderOffline();
    await press('14 days');

    await press('Show saved matches');

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('restores saved matches whose custom dates have passed', async () => {
    const filter = buildCustomFilter('2027-01-16', '2027-01-17');
    const snapshot = buildSnapshot(LONDON_WEEK, { filter });
    await renderOffline({ stored: { snapshot, filter }, now: '2027-01-20T10:00:00Z' });
    await press('14 days');

    await press('Show saved matches');

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('loads on "Try again" when there is no snapshot', async () => {
    const api = createFakeFixturesApi();
    api.failRequests();
    await renderApp({ api });
    expect(screen.getByText(NEEDS_CONNECTION)).toBeOnTheScreen();
    api.restoreService();

    await press('Try again');

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });
});

describe('other screens while offline', () => {
  it('searches the snapshot', async () => {
    await renderOffline();

    await searchFor('charlton');

    expect(screen.getByText(/^Offline — searching/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Charlton FC')).toBeOnTheScreen();
    expect(listMatches()).toEqual(['Charlton v Millwall']);
  });

  it('searches Saved Places', async () => {
    await renderOffline();

    await searchFor('madr');

    expect(screen.getByLabelText('Madrid, Madrid')).toBeOnTheScreen();
  });

  it('names the connection, not the spelling, when a search finds nothing', async () => {
    await renderOffline();

    await searchFor('tokyo');

    expect(screen.getByText('Check your connection, then try again.')).toBeOnTheScreen();
  });

  it('repeats a failed search on Try again', async () => {
    const api = createFakeFixturesApi();
    await renderApp({ api });
    api.failRequests();
    await searchFor('madrid');
    api.restoreService();

    await press('Try again');

    expect(screen.getByLabelText('Madrid, Spain')).toBeOnTheScreen();
  });

  it('says that the list of a stadium is partial', async () => {
    await renderOffline();

    await pressPins(EMIRATES);

    expect(screen.getByText(/this list is partial/)).toBeOnTheScreen();
    expect(listMatches()).toEqual(['Arsenal v Chelsea']);
  });

  it('says that the list of a club is partial', async () => {
    await renderOffline();
    await searchFor('fulham');

    await press('Fulham FC');

    expect(screen.getByText(/this list is partial/)).toBeOnTheScreen();
    expect(listMatches()).toEqual(['Brighton v Fulham']);
  });

  it('shows Match Detail from the snapshot', async () => {
    await renderOffline();

    await pressRow('Brighton v Fulham');

    expect(screen.getByText('14:00')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline — showing the details/)).toBeOnTheScreen();
    expect(screen.getByText(/^Connect to see which other matches/)).toBeOnTheScreen();
  });
});

describe('a faulty server, through the real HTTP client', () => {
  it.each([
    ['never answers', NEVER],
    ['answers 503', { status: 503, body: '' }],
    ['is a captive portal', { status: 200, body: '<html>Sign in to Wi-Fi</html>' }],
    ['sends truncated JSON', { status: 200, body: '{"matches":[{"id":' }],
    [
      'sends matches of the wrong shape',
      { status: 200, body: { matches: [{}], clubs: [], stadiums: [], competitions: [] } },
    ],
  ])('keeps the snapshot, places and trip when it %s', async (_, response) => {
    const api = createHttpFixturesApi(createFakeHttpServer(response).client);
    const app = await renderApp({ stored: STORED, dependencies: { api } });

    await advanceTime(21_000);

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    await app.relaunchApp({ isConnected: false });
    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
    expect(await listSavedItems()).toEqual(SAVED_ITEMS);
  });
});

describe('full storage', () => {
  async function renderWithFullStorage(stored, options = {}) {
    const storage = await createUserStorage(stored);
    storage.fill();
    return renderApp({ storage, ...options });
  }

  it('still lists the loaded matches', async () => {
    await renderWithFullStorage({});

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('gives the space of the snapshot to a new place', async () => {
    const app = await renderWithFullStorage(STORED, { isConnected: false });

    await press('Save London');

    await app.relaunchApp({ isConnected: false });
    expect(await listSavedItems()).toEqual([
      'Madrid, Madrid',
      'London, London',
      'Arsenal v Chelsea',
    ]);
  });

  it('keeps the offline list on display after giving up the stored snapshot', async () => {
    await renderWithFullStorage(STORED, { isConnected: false });

    await press('Save London');

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('does not give up the snapshot for a change of filter', async () => {
    const app = await renderWithFullStorage(STORED, { isConnected: false });

    await press('Weekend');

    await app.relaunchApp({ isConnected: false });
    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('reports a failed save and keeps what was saved before', async () => {
    const app = await renderWithFullStorage({ ...STORED, snapshot: null });

    await press('Save London');

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    await app.relaunchApp();
    expect(await listSavedItems()).toEqual(SAVED_ITEMS);
  });

  it('repeats a failed save once there is space', async () => {
    const app = await renderWithFullStorage({});
    await press('Save London');
    app.storage.capacity = Infinity;

    await app.resumeApp();

    await app.relaunchApp();
    expect(await listSavedItems()).toEqual(['London, London']);
  });
});

describe('corrupt storage', () => {
  it.each(['snapshot', 'filter', 'anchors', 'recentSearches', 'tripDriveTimes'])(
    'keeps places and trip when %s is corrupt',
    async (key) => {
      const storage = await createUserStorage(STORED);
      storage.values.set(key, '{"version":1,"value":');

      await renderApp({ storage });

      expect(await listSavedItems()).toEqual(SAVED_ITEMS);
    },
  );

  it('keeps places and trip when the settings are corrupt', async () => {
    const storage = await createUserStorage(STORED);
    storage.values.set('settings', 'null');
    await renderApp({ storage });

    await press('Search a place');

    expect(await listSavedItems()).toEqual(SAVED_ITEMS);
  });

  it('launches when no value can be read', async () => {
    const storage = await createUserStorage(STORED);
    storage.unreadableKeys = new Set(storage.values.keys());

    await renderApp({ storage });

    expect(screen.getByLabelText('Search a place')).toBeOnTheScreen();
  });
});

describe('a crash while rendering', () => {
  let consoleError: jest.SpyInstance;

  // React logs every error that a boundary catches.
  beforeEach(() => void (consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})));
  afterEach(() => consoleError.mockRestore());

  async function renderCrashingApp(options = {}) {
    let shouldThrow = true;
    function MapView(props) {
      if (shouldThrow) throw new TypeError('Cannot read "London" at 51.5085');
      return <FakeMapView {...props} />;
    }
    const app = await renderApp({ stored: STORED, dependencies: { MapView }, ...options });
    shouldThrow = false;
    return app;
  }

  it('is reported without its message', async () => {
    const { telemetry } = await renderCrashingApp();

    const crashes = telemetry.events.filter(({ name }) => name === 'crash');
    expect(crashes).toEqual([expect.objectContaining({ errorName: 'TypeError', isFatal: false })]);
    expect(JSON.stringify(crashes)).not.toMatch(/London|51\.5/);
  });

  it('offers a way back to the Map, with places and trip intact', async () => {
    await renderCrashingApp();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await press('Go to Map');
    await layOutMap();

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
    expect(await listSavedItems()).toEqual(SAVED_ITEMS);
  });

  it('leads to the Map, not to the link that launched the app', async () => {
    await renderCrashingApp({ initialUrl: `floodlit://stadium/${EMIRATES.id}` });

    await press('Go to Map');

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});

describe('editing the snapshot’s selection', () => {
  const deviceIn = (place) => ({ ...place, type: 'device', label: '', description: '' });
  const travellerOptions = {
    anchor: deviceIn(MADRID),
    position: MADRID,
    stored: { snapshot: buildSnapshot(LONDON_WEEK, { anchor: deviceIn(LONDON) }) },
  };

  it('loads around the current position, not the snapshot’s', async () => {
    const api = createFakeFixturesApi();
    const sendResponses = api.delayRequests();
    const stored = { ...travellerOptions.stored, filter: buildFilter({ radiusKm: 200 }) };
    await renderApp({ ...travellerOptions, stored, api });

    await press('14 days');
    await runAndSettle(sendResponses);

    expect(listMatches()).toEqual(['Real Madrid v Sevilla']);
  });

  it('measures "From you" from the current position', async () => {
    await renderOffline(travellerOptions);

    await pressPins(EMIRATES);

    expect(screen.getByText('1,269 km')).toBeOnTheScreen();
  });

  it('narrows the distance after the snapshot’s custom dates have expired', async () => {
    const filter = buildCustomFilter('2027-01-16', '2027-01-17');
    const stored = { filter, snapshot: buildSnapshot(LONDON_WEEK, { filter }) };
    await renderOffline({ stored, now: '2027-01-20T10:00:00Z' });

    await applyDistance(25);

    expect(listMatches()).toEqual(['Arsenal v Chelsea', 'Charlton v Millwall']);
  });

  it('keeps a competition filter that is deselected and selected again', async () => {
    const filter = buildFilter({ competitionIds: [ARSENAL_CHELSEA.competition.id] });
    await renderOffline({
      stored: { filter, snapshot: buildSnapshot([ARSENAL_CHELSEA], { filter }) },
    });
    await press('Filters');

    await pressRow('Premier League');
    await pressRow('Premier League');
    await press('Apply');

    expect(listMatches()).toEqual(['Arsenal v Chelsea']);
  });
});

describe('earlier responses', () => {
  it('are marked as saved details on a stadium that goes offline', async () => {
    const app = await renderApp();
    await pressPins(EMIRATES);

    await app.setConnected(false);

    expect(
      screen.getByText('Offline — showing the details saved on this phone.'),
    ).toBeOnTheScreen();
  });

  it('are not shown for an unrelated search', async () => {
    const { api } = await renderApp();
    await searchFor('London');
    api.delayRequests();

    await searchFor('Madrid');

    expect(screen.queryByLabelText(/^London, England/)).toBeNull();
  });

  it('are replaced in the trip when the Map loads a later version of a saved match', async () => {
    const { api } = await renderApp({ stored: STORED });
    const change = { kickoffUtc: '2027-01-17T16:30:00Z', updatedAt: '2027-01-13T09:00:00Z' };
    api.data.fixtures = [reviseFixture(ARSENAL_CHELSEA, change)];

    await press('14 days');

    expect(screen.getByLabelText('Trip, 1 match has changed')).toBeOnTheScreen();
  });
});

describe('a trip that was refreshed after the snapshot', () => {
  const movedEntry = createTripEntry(
    reviseFixture(ARSENAL_CHELSEA, { kickoffUtc: '2027-01-17T16:30:00Z', stadium: THE_VALLEY }),
  );
  const unlistedEntry = createTripEntry(ARSENAL_CHELSEA, false);

  it('gives the Map the later kick-off and stadium', async () => {
    await renderOffline({ stored: { ...STORED, trip: [movedEntry] } });

    expect(listLabels('match-row').at(-1)).toMatch(
      /^Arsenal v Chelsea, Sunday 17 January, 16:30, Premier League, The Valley/,
    );
  });

  it('removes a match that is no longer listed from the Map', async () => {
    await renderOffline({ stored: { ...STORED, trip: [unlistedEntry] } });

    expect(listMatches()).toEqual(['Charlton v Millwall', 'Brighton v Fulham']);
  });

  it('removes a match that is no longer listed from Search', async () => {
    await renderOffline({ stored: { ...STORED, trip: [unlistedEntry] } });

    await searchFor('chelsea');

    expect(listMatches()).toEqual([]);
  });
});

it('reports a rejected request as a server error, not as offline', async () => {
  const api = createFakeFixturesApi();
  api.failRequests('all', { kind: 'rejected', status: 429 });

  await renderApp({ api });

  expect(screen.getByText(/^Floodlit is busy/)).toBeOnTheScreen();
});

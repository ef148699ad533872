import { fireEvent, screen } from '@testing-library/react-native';
import {
  BERNABEU,
  buildClub,
  buildCompetition,
  buildFixture,
  buildStadium,
  EMIRATES,
  FALMER,
  reviseFixture,
  THE_VALLEY,
  withoutKickoffTime,
} from '../builders';
import { createFakeFixturesApi } from '../fakeFixturesApi';
import { createMemoryStorage } from '../memoryStorage';
import { PUBLIC_BASE_URL, renderApp } from '../renderApp';
import { ARSENAL_CHELSEA, CHARLTON_MILLWALL, LONDON_WEEK_TEAMS, MADRID_SEVILLA } from '../season';
import { rejectTimeZone } from '../timeZone';
import {
  advanceTime,
  listLabels,
  listMatches,
  listTexts,
  press,
  pressPins,
  pressRow,
  runAndSettle,
} from '../userActions';

const getStadiumUrl = (id: string) => `${PUBLIC_BASE_URL}/stadium/${id}`;
const queryHeading = (name: string) => screen.queryByRole('heading', { name });

function renderStadium({ id }: { id: string } = EMIRATES, options = {}) {
  return renderApp({ initialUrl: getStadiumUrl(id), ...options });
}

describe('Stadium', () => {
  it('opens from a pin with its picture, facts and fixtures of the season by date', async () => {
    await renderApp();

    await pressPins(EMIRATES);

    expect(screen.getByTestId('stadium-picture')).toBeOnTheScreen();
    expect(screen.getByText('London, United Kingdom')).toBeOnTheScreen();
    expect(screen.getByText('60,704')).toBeOnTheScreen();
    expect(listMatches()).toEqual(['Arsenal v Chelsea', 'Arsenal v Leeds', 'Arsenal v Burnley']);
  });

  it('credits a photo once it has loaded', async () => {
    const photo = {
      photoUrl: 'https://photos.example/1.jpg',
      photoAuthor: 'Author',
      photoLicense: 'CC BY 4.0',
    };
    const api = createFakeFixturesApi([buildFixture({ stadium: { ...EMIRATES, ...photo } })]);
    await renderStadium(EMIRATES, { api });

    await runAndSettle(() =>
      fireEvent(screen.getByTestId('stadium-photo'), 'load', { nativeEvent: {} }),
    );

    expect(screen.getByText('Photo: Author, CC BY 4.0')).toBeOnTheScreen();
  });

  it('opens the website of a home club', async () => {
    const { system } = await renderStadium();

    await press('Arsenal FC website');

    expect(system.openWebsite).toHaveBeenCalledWith('https://arsenal.example');
  });

  it('shares its link', async () => {
    const { system } = await renderStadium();

    await press('Share');

    expect(system.shareText).toHaveBeenCalledWith(
      'https://floodlit.example/stadium/emirates-stadium',
    );
  });

  it('becomes the anchor of the Map', async () => {
    await renderStadium(BERNABEU);

    await press('Matches near this stadium');

    expect(screen.getByLabelText(/^Bernabeu, 13–19 Jan/)).toBeOnTheScreen();
  });

  it('shows a loading state', async () => {
    const api = createFakeFixturesApi();
    api.delayRequests();

    await renderStadium(EMIRATES, { api });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('says when it has no fixtures', async () => {
    await renderStadium(EMIRATES, {
      api: createFakeFixturesApi([buildFixture({ status: 'played' })]),
    });

    expect(screen.getByText('No upcoming fixtures are published yet.')).toBeOnTheScreen();
  });

  it('shows "Stadium not found" and a button to the Map for an unknown id', async () => {
    await renderStadium({ id: 'unknown' });
    expect(screen.getByText('Stadium not found')).toBeOnTheScreen();

    await press('Go to Map');

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it.each([{ kind: 'unreachable' }, { kind: 'rejected', status: 429 }])(
    'offers a retry instead of "Stadium not found" when the request is $kind',
    async (failure) => {
      const api = createFakeFixturesApi();
      api.failRequests('getStadium', failure);
      await renderStadium(BERNABEU, { api });
      expect(screen.queryByText('Stadium not found')).toBeNull();
      api.restoreService();

      await press('Try again');

      expect(listMatches()).toEqual(['Real Madrid v Sevilla']);
    },
  );
});

describe('stadium links', () => {
  it.each([
    getStadiumUrl(BERNABEU.id),
    `floodlit://stadium/${BERNABEU.id}`,
    `${getStadiumUrl(BERNABEU.id)}?utm_source=chat`,
  ])('opens %s from a cold start, and Back leads to the Map', async (initialUrl) => {
    const app = await renderApp({ initialUrl });
    expect(queryHeading('Bernabeu')).toBeOnTheScreen();

    await app.pressBack();

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('opens from a cold start when the system is slow to report the link', async () => {
    let reportUrl;
    await renderApp({ initialUrl: new Promise((resolve) => (reportUrl = resolve)) });
    await advanceTime(1000);

    await runAndSettle(() => reportUrl(getStadiumUrl(BERNABEU.id)));

    expect(queryHeading('Bernabeu')).toBeOnTheScreen();
  });

  it('opens from a warm start, and Back leads to the Map', async () => {
    const app = await renderApp();

    await app.openLink(getStadiumUrl(BERNABEU.id));
    expect(queryHeading('Bernabeu')).toBeOnTheScreen();
    await press('Back');

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('outranks the first-launch card, which waits for the Map', async () => {
    const app = await renderStadium(BERNABEU, { storage: createMemoryStorage() });
    expect(queryHeading('Bernabeu')).toBeOnTheScreen();
    expect(screen.queryByText(/^Location is optional/)).toBeNull();

    await app.pressBack();

    expect(screen.getByText(/^Location is optional/)).toBeOnTheScreen();
  });

  it('is not covered by Search when no place has been used', async () => {
    await renderStadium(BERNABEU, { anchor: null });

    expect(queryHeading('Bernabeu')).toBeOnTheScreen();
  });

  it('is not covered by a sheet that was open', async () => {
    const app = await renderApp();
    await press('Choose dates');

    await app.openLink(getStadiumUrl(BERNABEU.id));

    expect(queryHeading('Bernabeu')).toBeOnTheScreen();
  });

  it('is not covered by the directions to the stadium that it replaces', async () => {
    const app = await renderStadium(EMIRATES);
    await press('Directions');

    await app.openLink(getStadiumUrl(FALMER.id));

    expect(queryHeading('Falmer Stadium')).toBeOnTheScreen();
  });

  it('shows the Map for any other path', async () => {
    await renderApp({ initialUrl: `${PUBLIC_BASE_URL}/unknown/path` });

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });
});

describe('directions', () => {
  async function renderDirections(options = {}) {
    const app = await renderStadium(EMIRATES, options);
    await press('Directions');
    return app;
  }

  it('offers only the installed app, with the time from the named anchor', async () => {
    await renderDirections({ installedSchemes: ['waze'] });

    expect(screen.getByLabelText('Waze, about 25 min')).toBeOnTheScreen();
    expect(screen.getByText(/^Drive from London/)).toBeOnTheScreen();
    expect(screen.queryByText(/(Apple|Google) Maps/)).toBeNull();
  });

  it('sends the anchor rounded to 0.01°, and only when the user asks', async () => {
    const { api } = await renderStadium();
    expect(api.getDriveMinutes).not.toHaveBeenCalled();

    await press('Directions');

    expect(api.getDriveMinutes.mock.calls.map(([from]) => from)).toEqual([
      { lat: 51.51, lon: -0.13 },
    ]);
  });

  it('opens at once and fills the time in', async () => {
    const api = createFakeFixturesApi();
    const sendResponse = api.delayRequests('getDriveMinutes');
    await renderDirections({ api });
    expect(screen.getByLabelText('Waze, estimating…')).toBeOnTheScreen();

    await runAndSettle(sendResponse);

    expect(screen.getByLabelText('Waze, about 25 min')).toBeOnTheScreen();
  });

  it.each([
    ['routing fails', (api) => api.failRequests('getDriveMinutes')],
    ['there is no route', (api) => (api.data.driveMinutes = null)],
  ])('opens the app without a time when %s', async (_, configureApi) => {
    const api = createFakeFixturesApi();
    configureApi(api);
    const { system } = await renderDirections({ api });

    await press('Waze, time unavailable');

    expect(system.openUrl).toHaveBeenCalledWith('waze://?ll=51.5549,-0.1084&navigate=yes');
  });

  it('offers to copy the coordinates when no app is installed', async () => {
    const { system } = await renderDirections({ installedSchemes: [] });

    await press('Copy coordinates');

    expect(system.copyText).toHaveBeenCalledWith('51.5549, -0.1084');
  });

  it('says so when the app does not open', async () => {
    const { system } = await renderDirections();
    system.openUrl.mockRejectedValue(new Error('No activity found'));

    await pressRow('Waze');

    expect(screen.getByText(/^That didn’t open/)).toBeOnTheScreen();
  });

  it('is closed by Back, which leaves the stadium open', async () => {
    const app = await renderDirections();

    await app.pressBack();

    expect(screen.queryByText('Waze')).toBeNull();
    expect(queryHeading('Emirates Stadium')).toBeOnTheScreen();
  });
});

describe('Match Detail', () => {
  const MADRID_IN_APRIL = reviseFixture(MADRID_SEVILLA, {
    kickoffUtc: '2027-04-11T19:00:00Z',
    stadiumUtcOffsetMinutes: 120,
  });
  const listClocks = () => listTexts('kickoff-clock');

  async function renderMatch(fixture, { otherFixtures = [], ...options } = {}) {
    const api = createFakeFixturesApi([fixture, ...otherFixtures]);
    const app = await renderStadium(fixture.stadium, { api, ...options });
    await pressRow(`${fixture.homeClub.shortName} v ${fixture.awayClub.shortName}`);
    return app;
  }

  it('shows the competition, stadium, status and notice', async () => {
    await renderMatch(ARSENAL_CHELSEA);

    for (const text of [
      'Premier League',
      'Emirates Stadium',
      'Scheduled',
      'Fixtures can change — confirm with the club before travelling.',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows one time when the zones are the same', async () => {
    const stadium = buildStadium('Olympiastadion', { city: 'Berlin', timeZone: 'Europe/Berlin' });
    const fixture = buildFixture({
      stadium,
      kickoffUtc: '2027-03-13T14:30:00Z',
      stadiumUtcOffsetMinutes: 60,
    });

    await renderMatch(fixture, { timeZone: 'Europe/Berlin' });

    expect(listClocks()).toEqual(['Kick-off | 15:30 | Sat 13 Mar · Berlin']);
  });

  it('shows each time with its own date', async () => {
    await renderMatch(MADRID_IN_APRIL, { timeZone: 'Australia/Sydney' });

    expect(listClocks()).toEqual([
      'Stadium time | 21:00 | Sun 11 Apr · Madrid',
      'Your time | 05:00 | Mon 12 Apr · Sydney',
    ]);
  });

  it('shows both times when different zones have the same offset', async () => {
    await renderMatch(MADRID_IN_APRIL, { timeZone: 'Europe/Berlin' });

    expect(listClocks()).toHaveLength(2);
  });

  it('shows a stadium time that falls in the daylight-saving gap of the device', async () => {
    const fixture = buildFixture({
      kickoffUtc: '2027-03-28T01:30:00Z',
      stadiumUtcOffsetMinutes: 60,
    });

    await renderMatch(fixture, { timeZone: 'Europe/Berlin' });

    expect(listClocks()).toEqual([
      'Stadium time | 02:30 | Sun 28 Mar · London',
      'Your time | 03:30 | Sun 28 Mar · Berlin',
    ]);
  });

  it('shows the right stadium time when Intl rejects its zone', async () => {
    const stadium = buildStadium('Salt Lake', { city: 'Kolkata', timeZone: 'Asia/Kolkata' });
    const fixture = buildFixture({
      stadium,
      kickoffUtc: '2027-01-16T14:00:00Z',
      stadiumUtcOffsetMinutes: 330,
    });
    await renderStadium(stadium, { api: createFakeFixturesApi([fixture]) });
    rejectTimeZone('Asia/Kolkata');

    await pressRow('Arsenal v Chelsea');

    expect(listClocks()[0]).toBe('Stadium time | 19:30 | Sat 16 Jan · Kolkata');
  });

  it('shows one time after the device moves to the zone of the stadium in the background', async () => {
    const app = await renderMatch(MADRID_IN_APRIL, { timeZone: 'America/New_York' });
    expect(listClocks()).toHaveLength(2);

    await app.resumeApp({ timeZone: 'Europe/Madrid' });

    expect(listClocks()).toEqual(['Kick-off | 21:00 | Sun 11 Apr · Madrid']);
  });

  it('shows the stadium date and TBC, never a clock time, for a match without a time', async () => {
    const fixture = reviseFixture(MADRID_SEVILLA, withoutKickoffTime('2027-04-11', 120));

    await renderMatch(fixture, { timeZone: 'America/New_York' });

    expect(listClocks()).toEqual(['Kick-off | Sun 11 Apr | Madrid']);
    expect(screen.getByText('TBC')).toBeOnTheScreen();
    expect(screen.queryByText(/\d:\d\d/)).toBeNull();
  });

  it('says that a TBC match can move to a nearby day', async () => {
    await renderMatch(buildFixture({ kickoffConfirmed: false }));

    expect(screen.getByText(/can also move to a nearby day/)).toBeOnTheScreen();
  });

  it('says since when a source with overdue results has not changed', async () => {
    const competition = buildCompetition('League', {
      lastResultDate: '2026-12-06',
      firstMissingResultDate: '2026-12-12',
    });

    await renderMatch(buildFixture({ competition }));

    expect(screen.getByText(/has not changed since 6 December 2026/)).toBeOnTheScreen();
  });

  it('shows that a match is postponed', async () => {
    await renderMatch(buildFixture({ status: 'postponed' }));

    expect(screen.getByText('Postponed')).toBeOnTheScreen();
    expect(listClocks()[0]).toMatch(/^Original kick-off/);
  });

  it('links only the clubs that have a website', async () => {
    const { system } = await renderMatch(ARSENAL_CHELSEA);

    await press('Arsenal FC website');

    expect(system.openWebsite).toHaveBeenCalledWith('https://arsenal.example');
    expect(screen.queryByLabelText('Chelsea FC website')).toBeNull();
  });

  it('links to the stadium', async () => {
    await renderApp();
    await pressRow('Arsenal v Chelsea');

    await pressRow('Emirates Stadium');

    expect(queryHeading('Emirates Stadium')).toBeOnTheScreen();
  });

  it('replaces the kick-off from the list with the current one', async () => {
    const { api } = await renderApp();
    api.data.fixtures = [reviseFixture(ARSENAL_CHELSEA, { kickoffUtc: '2027-01-17T16:30:00Z' })];

    await pressRow('Arsenal v Chelsea');

    expect(listClocks()).toEqual(['Kick-off | 16:30 | Sun 17 Jan · London']);
  });

  it('corrects the list that it was opened from when the match has moved', async () => {
    const app = await renderApp();
    app.api.data.fixtures = [
      reviseFixture(ARSENAL_CHELSEA, { kickoffUtc: '2027-01-17T16:30:00Z' }),
    ];

    await pressRow('Arsenal v Chelsea');
    await app.pressBack();

    expect(listLabels('match-row')[0]).toContain('Sunday 17 January, 16:30');
  });

  it('says that a match is no longer listed', async () => {
    const { api } = await renderApp();
    api.data.fixtures = [];

    await pressRow('Arsenal v Chelsea');

    expect(screen.getByText('No longer listed')).toBeOnTheScreen();
  });

  it('gives directions to the venue of the match, not to the ground of the home club', async () => {
    const { system } = await renderMatch(buildFixture({ stadium: FALMER }));

    await press('Directions');
    await pressRow('Waze');

    expect(system.openUrl).toHaveBeenCalledWith('waze://?ll=50.8616,-0.0837&navigate=yes');
  });

  it('adds a two-hour event to the calendar', async () => {
    const { system } = await renderMatch(ARSENAL_CHELSEA);

    await press('Add to calendar');

    expect(system.addCalendarEvent.mock.lastCall[0]).toMatchObject({
      title: 'Arsenal v Chelsea',
      location: 'Emirates Stadium, London',
      startDate: new Date('2027-01-16T15:00:00Z'),
      endDate: new Date('2027-01-16T17:00:00Z'),
      allDay: false,
    });
  });

  it('adds a match without a time as an all-day event marked TBC', async () => {
    const { system } = await renderMatch(buildFixture(withoutKickoffTime('2027-01-16')));

    await press('Add to calendar');

    expect(system.addCalendarEvent.mock.lastCall[0]).toMatchObject({
      title: 'Arsenal v Chelsea (TBC)',
      allDay: true,
    });
  });

  it('lists the matches that fit that day, then nearby ones whose time is TBC', async () => {
    const buildOther = (name, fields) =>
      buildFixture({ homeClub: buildClub(name), stadium: THE_VALLEY, ...fields });
    const otherFixtures = [
      buildOther('Untimed', withoutKickoffTime('2027-01-16')),
      buildOther('Overlapping', { kickoffUtc: '2027-01-16T16:00:00Z' }),
      CHARLTON_MILLWALL,
    ];

    await renderMatch(ARSENAL_CHELSEA, { otherFixtures });

    expect(listLabels('match-row')).toEqual([
      expect.stringMatching(/^Charlton v Millwall.*Fits, 25 min drive/),
      expect.stringMatching(/^Untimed v Chelsea.*time to be confirmed/),
    ]);
  });

  it('says when no other match fits that day', async () => {
    await renderMatch(ARSENAL_CHELSEA);

    expect(screen.getByText('No other match fits around this one.')).toBeOnTheScreen();
  });

  it('requests drive times from the stadium, never from the anchor', async () => {
    const { api } = await renderApp();

    await pressRow('Arsenal v Chelsea');

    expect(api.getDriveMinutes.mock.calls.map(([from]) => from)).toEqual([EMIRATES]);
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  buildClub,
  buildCompetition,
  buildFilter,
  buildFixture,
  buildStadium,
  MADRID,
  NOW,
} from '../builders';
import { createFakeFixturesApi } from '../fakeFixturesApi';
import { getMapProps } from '../FakeMapView';
import { renderApp } from '../renderApp';
import { LONDON_WEEK_TEAMS } from '../season';
import {
  advanceTime,
  applyDistance,
  listLabels,
  listMatches,
  openTab,
  press,
  pressRow,
  runAndSettle,
  searchFor,
  slideDistanceTo,
  typeText,
} from '../userActions';

const queryHeading = (name: string) => screen.queryByRole('heading', { name });

describe('Search', () => {
  const recentSearches = ['madrid', 'arsenal'].map((query) => ({
    id: query,
    query,
    createdAt: NOW,
  }));

  it('sends no request for one character', async () => {
    const { api } = await renderApp();

    await searchFor('m');

    expect(api.search).not.toHaveBeenCalled();
    expect(screen.getByText(/at least 2 characters/)).toBeOnTheScreen();
  });

  it('sends one request, 250 ms after the last keystroke', async () => {
    const { api } = await renderApp({ anchor: null });

    await typeText('ma');
    await advanceTime(200);
    await typeText('mad');
    await advanceTime(249);
    expect(api.search).not.toHaveBeenCalled();
    await advanceTime(1);

    expect(api.search.mock.calls.map(([query]) => query)).toEqual(['mad']);
  });

  it('shows a loading state until the first results', async () => {
    const { api } = await renderApp();
    api.delayRequests();

    await searchFor('madrid');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('groups results under five headings', async () => {
    const { api } = await renderApp();
    api.data.fixtures = [
      buildFixture({
        homeClub: buildClub('London City'),
        stadium: buildStadium('London Stadium'),
        competition: buildCompetition('London Cup'),
      }),
    ];

    await searchFor('london');

    const headings = screen.getAllByRole('heading').map((heading) => heading.children.join(''));
    expect(headings).toEqual(['Places', 'Clubs', 'Stadiums', 'Competitions', 'Matches']);
  });

  it('announces the number of results', async () => {
    await renderApp();

    await searchFor('madrid');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('3 results');
  });

  it('names the query when there are no results', async () => {
    await renderApp();

    await searchFor('100%');

    expect(screen.getByText("No results for '100%'")).toBeOnTheScreen();
  });

  it('cancels a request for an earlier query and ignores its late response', async () => {
    const { api } = await renderApp();
    const sendSlowResponses = api.delayRequests();
    await searchFor('madrid');
    api.restoreService();
    await searchFor('fulham');

    await runAndSettle(sendSlowResponses);

    expect(api.search.mock.calls[0][1].aborted).toBe(true);
    expect(listMatches()).toEqual(['Brighton v Fulham']);
  });

  it('makes a chosen place the anchor and returns to the Map', async () => {
    await renderApp({ anchor: null });
    await searchFor('madrid');

    await pressRow('Madrid');

    expect(getMapProps().area).toMatchObject({
      center: { lat: MADRID.lat, lon: MADRID.lon },
      radiusKm: 100,
    });
    expect(listMatches()).toEqual(['Real Madrid v Sevilla']);
  });

  it('opens the fixture list of a chosen club', async () => {
    await renderApp();
    await searchFor('arsenal');

    await press('Arsenal FC');

    expect(listMatches()).toEqual(['Arsenal v Chelsea', 'Arsenal v Leeds', 'Arsenal v Burnley']);
    expect(screen.getByText('March 2027')).toBeOnTheScreen();
  });

  it.each([
    ['notFound', 'Club not found'],
    ['unreachable', 'Can’t reach Floodlit'],
  ])('explains a club that is %s', async (kind, message) => {
    const { api } = await renderApp();
    await searchFor('sevilla');
    api.failRequests('getClub', { kind });

    await press('Sevilla FC');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('opens a chosen stadium', async () => {
    await renderApp();
    await searchFor('bernabeu');

    await pressRow('Bernabeu');

    expect(screen.getByText('Madrid, Spain')).toBeOnTheScreen();
  });

  it('opens a chosen match', async () => {
    await renderApp();
    await searchFor('sevilla');

    await pressRow('Real Madrid v Sevilla');

    expect(screen.getByText('Stadium time')).toBeOnTheScreen();
  });

  it('makes a chosen competition the only active one', async () => {
    await renderApp({ stored: { filter: buildFilter({ competitionIds: ['premier-league'] }) } });
    await searchFor('championship');

    await pressRow('Championship');

    expect(listMatches()).toEqual(['Charlton v Millwall']);
  });

  it('lists a used query as recent after a relaunch', async () => {
    const app = await renderApp();
    await searchFor('madrid');
    await pressRow('Madrid');

    await app.relaunchApp();
    await openTab('Search');

    expect(screen.getByLabelText('madrid')).toBeOnTheScreen();
  });

  it('repeats a recent search', async () => {
    await renderApp({ anchor: null, stored: { recentSearches } });

    await press('madrid');
    await advanceTime(250);

    expect(listMatches()).toEqual(['Real Madrid v Sevilla']);
  });

  it('removes one recent search', async () => {
    await renderApp({ anchor: null, stored: { recentSearches } });

    await press('Remove madrid from recent searches');

    expect(screen.queryByLabelText('madrid')).toBeNull();
    expect(screen.getByLabelText('arsenal')).toBeOnTheScreen();
  });

  it('clears the recent searches', async () => {
    await renderApp({ anchor: null, stored: { recentSearches } });

    await press('Clear recent searches');

    expect(queryHeading('Recent searches')).toBeNull();
  });

  it('records no search text in telemetry', async () => {
    const { telemetry } = await renderApp({ anchor: null });

    await searchFor('madrid');

    expect(telemetry.events).toEqual([
      { name: 'app_opened' },
      { name: 'search_performed', resultCount: 3 },
    ]);
  });
});

describe('Filters', () => {
  const listCompetitions = () =>
    screen.queryAllByRole('checkbox').map((row) => row.props.accessibilityLabel.split(',')[0]);

  async function renderFilters(options = {}) {
    const app = await renderApp(options);
    await press('Filters');
    return app;
  }

  it('has a slider from 25 to 500 km in steps of 25', async () => {
    await renderFilters();

    expect(
      screen.getByTestId('distance-slider', { includeHiddenElements: true }).props,
    ).toMatchObject({
      minimumValue: 25,
      maximumValue: 500,
      step: 25,
    });
  });

  it('lets a screen reader step the distance, but not below 25 km', async () => {
    await renderFilters({ stored: { filter: buildFilter({ radiusKm: 50 }) } });
    const event = { nativeEvent: { actionName: 'decrement' } };
    const decrementDistance = () =>
      runAndSettle(() => fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', event));

    await decrementDistance();
    await decrementDistance();

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 25 });
  });

  it('lists only matches within the applied distance', async () => {
    await renderApp();

    await applyDistance(25);

    expect(listMatches()).toEqual(['Arsenal v Chelsea', 'Charlton v Millwall']);
  });

  it('changes nothing when closed without Apply', async () => {
    await renderFilters();
    await slideDistanceTo(25);

    await press('Close');

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('resets to 7 days, 100 km and all competitions', async () => {
    const filter = buildFilter({ preset: 'd14', radiusKm: 300, competitionIds: ['championship'] });
    await renderFilters({ stored: { filter } });

    await press('Reset');
    await press('Apply');

    expect(screen.getByText('13–19 Jan · within 100 km')).toBeOnTheScreen();
    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('keeps the applied filter after a relaunch', async () => {
    const app = await renderFilters();
    await press('14 days');
    await press('Apply');

    await app.relaunchApp();

    expect(listMatches()).toEqual([...LONDON_WEEK_TEAMS, 'Arsenal v Leeds']);
  });

  it('groups competitions by country, in order of tier', async () => {
    await renderFilters();

    expect(listCompetitions()).toEqual(['Premier League', 'Championship', 'La Liga']);
    expect(queryHeading('England')).toBeOnTheScreen();
    expect(queryHeading('Spain')).toBeOnTheScreen();
  });

  it('lists competitions by name without country headings', async () => {
    await renderFilters();

    await press('By name');

    expect(listCompetitions()).toEqual(['Championship', 'La Liga', 'Premier League']);
    expect(queryHeading('England')).toBeNull();
  });

  it('selects all competitions of one group', async () => {
    const { api } = await renderFilters();
    await press('Clear: All competitions');

    await press('Select all: England');
    await press('Apply');

    expect(api.getFixtures.mock.lastCall[0].competitionIds).toEqual([
      'championship',
      'premier-league',
    ]);
  });

  it('disables Apply while no competition is ticked', async () => {
    await renderFilters();

    await press('Clear: All competitions');
    expect(screen.getByLabelText('Apply')).toBeDisabled();
    await pressRow('La Liga');

    expect(screen.getByLabelText('Apply')).toBeEnabled();
  });

  it('says when no competition matches the text', async () => {
    await renderFilters();

    await typeText('bundesliga');

    expect(screen.getByText('No competitions match.')).toBeOnTheScreen();
  });

  it('shows a competition filter on the Map as a removable chip', async () => {
    await renderApp({ stored: { filter: buildFilter({ competitionIds: ['championship'] }) } });

    await press('Remove filter: Championship');

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });

  it('shows a loading state for the competitions', async () => {
    const api = createFakeFixturesApi();
    api.delayRequests('getCompetitions');

    await renderFilters({ api });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('loads the competitions on "Try again"', async () => {
    const api = createFakeFixturesApi();
    api.failRequests();
    await renderFilters({ api });
    api.restoreService();

    await press('Try again');

    expect(listCompetitions()).toHaveLength(3);
  });

  describe('with 200 competitions', () => {
    function renderManyCompetitions() {
      const api = createFakeFixturesApi();
      api.data.competitions = Array.from({ length: 200 }, (_, index) =>
        buildCompetition(`League ${100 + index}`),
      );
      return renderFilters({ api });
    }

    it('mounts only the first rows', async () => {
      await renderManyCompetitions();

      expect(listCompetitions()).toContain('League 100');
      expect(listCompetitions().length).toBeLessThan(50);
    });

    it('finds and unticks the last one, keeping those that the search hides', async () => {
      const { api } = await renderManyCompetitions();
      await typeText('299');

      await pressRow('League 299');
      await press('Apply');

      const { competitionIds } = api.getFixtures.mock.lastCall[0];
      expect(competitionIds).toHaveLength(199);
      expect(competitionIds).not.toContain('league-299');
    });
  });
});

describe('calendar', () => {
  const getDay = (date: string) => screen.getByTestId(`day-${date}`);
  const pressDay = (date: string) => press(getDay(date).props.accessibilityLabel);

  async function renderCalendar(options = {}) {
    const app = await renderApp(options);
    await press('Choose dates');
    return app;
  }

  it('disables the days before today', async () => {
    await renderCalendar();

    expect(getDay('2027-01-12')).toBeDisabled();
    expect(getDay('2027-01-13')).toBeEnabled();
  });

  it('disables the days after the last season date', async () => {
    await renderCalendar({ now: '2027-05-10T10:00:00Z' });

    expect(getDay('2027-05-23')).toBeEnabled();
    expect(getDay('2027-05-24')).toBeDisabled();
    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });

  it('disables day 32 of a range, also when daylight saving shortens it', async () => {
    await renderCalendar({ now: '2027-03-01T10:00:00Z' });

    await pressDay('2027-03-10');
    await press('Next month');

    expect(getDay('2027-04-09')).toBeEnabled();
    expect(getDay('2027-04-10')).toBeDisabled();
  });

  it('marks the days with matches within the distance', async () => {
    await renderCalendar();

    expect(getDay('2027-01-16')).toHaveAccessibleName('Saturday 16 January, 2 matches');
    expect(getDay('2027-01-18')).toHaveAccessibleName('Monday 18 January');
  });

  it('applies a custom range from Filters', async () => {
    await renderApp();
    await press('Filters');
    await press('Custom');

    await pressDay('2027-01-17');
    await pressDay('2027-01-23');
    await press('Use these dates');
    await press('Apply');

    expect(listMatches()).toEqual(['Brighton v Fulham', 'Arsenal v Leeds']);
  });

  it('stays usable offline', async () => {
    await renderCalendar({ isConnected: false });

    await pressDay('2027-01-16');

    expect(screen.getByLabelText('Use these dates')).toBeEnabled();
  });

  it('ranks the weekends by nearby matches, asking with the rounded anchor', async () => {
    const { api } = await renderCalendar();

    await press('Best weekends');

    expect(listLabels('weekend-row')).toEqual([
      'Fri 15 – Sun 17 Jan, 3 matches',
      'Fri 22 – Sun 24 Jan, 1 match',
      'Fri 5 – Sun 7 Mar, 1 match',
    ]);
    expect(api.getFixtureCounts.mock.lastCall[0]).toMatchObject({ lat: 51.5, lon: -0.1 });
  });

  it('applies a weekend with one tap', async () => {
    await renderCalendar();
    await press('Best weekends');

    await pressRow('Fri 5 – Sun 7 Mar');

    expect(listMatches()).toEqual(['Arsenal v Burnley']);
  });

  it('offers a retry when the weekends cannot be loaded', async () => {
    await renderCalendar({ isConnected: false });

    await press('Best weekends');

    expect(screen.getByLabelText('Try again')).toBeOnTheScreen();
  });

  it('hides the screen below from screen readers', async () => {
    await renderCalendar();

    expect(listMatches()).toEqual([]);
  });

  it('is closed by Back before the screen below it', async () => {
    const app = await renderApp();
    await press('Filters');
    await press('Custom');

    await app.pressBack();
    expect(screen.getByLabelText('Apply')).toBeOnTheScreen();
    await app.pressBack();

    expect(listMatches()).toEqual(LONDON_WEEK_TEAMS);
  });
});

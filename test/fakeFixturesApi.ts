import { calculateDistanceKm } from '../src/domain/distance';
import type { Fixture } from '../src/domain/model';
import type { AreaRequest } from '../src/domain/snapshot';
import { ApiError, type ApiFailure, type FixturesApi } from '../src/services/api/fixturesApi';
import { buildFixtureSet } from './builders';
import { PLACES, SEASON } from './season';
import { formatDateInZone } from './timeZone';

type MethodName = keyof FixturesApi;

export type FakeFixturesApi = ReturnType<typeof createFakeFixturesApi>;

const includesText = (text: string, query: string) =>
  text.toLowerCase().includes(query.toLowerCase());

function findOrThrow<Entity extends { id: string }>(entities: Entity[], id: string): Entity {
  const entity = entities.find((candidate) => candidate.id === id);
  if (!entity) throw new ApiError({ kind: 'notFound' });
  return entity;
}

/** Serves `data`, which a test may change at any time. Every method is a Jest mock. */
export function createFakeFixturesApi(fixtures: Fixture[] = SEASON) {
  const data = {
    fixtures,
    competitions: buildFixtureSet(fixtures).competitions,
    lastSeasonDate: '2027-05-23' as string | null,
    driveMinutes: 25 as number | null,
  };
  const failures = new Map<MethodName | 'all', ApiFailure>();
  const delays = new Map<MethodName | 'all', Promise<void>>();

  const selectFixtureSet = (predicate: (fixture: Fixture) => boolean) =>
    buildFixtureSet(data.fixtures.filter(predicate));

  const isInArea = ({ stadium, competition }: Fixture, area: AreaRequest) =>
    calculateDistanceKm(area, stadium) <= area.radiusKm &&
    (area.competitionIds.length === 0 || area.competitionIds.includes(competition.id));

  const handlers = {
    getFixtures: (request) =>
      selectFixtureSet((fixture) => {
        const kickoffMs = Date.parse(fixture.match.kickoffUtc);
        return (
          isInArea(fixture, request) && kickoffMs >= request.fromMs && kickoffMs < request.toMs
        );
      }),
    getFixtureCounts(area, timeZone) {
      const { matches, stadiums } = selectFixtureSet((fixture) => isInArea(fixture, area));
      const getDate = (match) => formatDateInZone(Date.parse(match.kickoffUtc), timeZone);
      const days = [...new Set(matches.map(getDate))].sort().map((date) => {
        const stadiumIndexes = matches
          .filter((match) => getDate(match) === date)
          .map((match) => stadiums.findIndex(({ id }) => id === match.stadiumId));
        return { date, matchCount: stadiumIndexes.length, stadiumIndexes };
      });
      return { stadiums, days };
    },
    getMatches: (ids) => selectFixtureSet(({ match }) => ids.includes(match.id)),
    getStadium: (id) => ({
      stadium: findOrThrow(buildFixtureSet(data.fixtures).stadiums, id),
      ...selectFixtureSet(({ stadium, match }) => stadium.id === id && match.status !== 'played'),
    }),
    getClub: (id) => ({
      club: findOrThrow(buildFixtureSet(data.fixtures).clubs, id),
      ...selectFixtureSet(({ homeClub, awayClub }) => [homeClub.id, awayClub.id].includes(id)),
    }),
    getCompetitions: () => data.competitions,
    getMeta: () => ({ lastSeasonDate: data.lastSeasonDate }),
    search(query) {
      const related = buildFixtureSet(data.fixtures);
      const isHit = ({ name }) => includesText(name, query);
      return {
        clubs: related.clubs.filter(isHit),
        stadiums: related.stadiums.filter(isHit),
        competitions: related.competitions.filter(isHit),
        matches: selectFixtureSet(({ homeClub, awayClub }) => isHit(homeClub) || isHit(awayClub))
          .matches,
        related,
      };
    },
    searchPlaces: (query) => PLACES.filter(({ label }) => includesText(label, query)),
    getDriveMinutes: () => data.driveMinutes,
  };

  // Cancellation is ignored, so that a late response does reach the app.
  const createMethod = (name: MethodName) =>
    jest.fn(async (...parameters) => {
      const failure = failures.get(name) ?? failures.get('all');
      await (delays.get(name) ?? delays.get('all'));
      if (failure) throw new ApiError(failure);
      return handlers[name](...parameters);
    });

  const methods = Object.fromEntries(
    Object.keys(handlers).map((name) => [name, createMethod(name as MethodName)]),
  ) as jest.Mocked<FixturesApi>;

  return {
    ...methods,
    data,
    failRequests(name: MethodName | 'all' = 'all', failure: ApiFailure = { kind: 'unreachable' }) {
      failures.set(name, failure);
    },
    /** Delays the requests sent from now on until the returned function is called. */
    delayRequests(name: MethodName | 'all' = 'all'): () => void {
      let sendResponses = () => {};
      delays.set(name, new Promise((resolve) => (sendResponses = resolve)));
      return sendResponses;
    },
    /** Later requests succeed at once. Those already delayed stay delayed. */
    restoreService() {
      failures.clear();
      delays.clear();
    },
  };
}

import {
  buildFixture,
  buildFixtureSet,
  buildSnapshot,
  EMIRATES,
  LONDON,
  PREMIER_LEAGUE,
} from '../../../test/builders';
import {
  buildProblemResponse,
  CONNECTION_REFUSED,
  createFakeHttpServer,
  NEVER,
} from '../../../test/fakeHttpServer';
import { createHttpFixturesApi } from './httpFixturesApi';

const FIXTURE_SET = buildFixtureSet([buildFixture()]);
const REQUEST = buildSnapshot([]).request;
const UNREACHABLE = { failure: { kind: 'unreachable' } };
const PORTAL_PAGE = '<html>Sign in to Wi-Fi</html>';

const buildOkResponse = (body: unknown) => ({ status: 200, body });

function createApi(...responses) {
  const { client, requests } = createFakeHttpServer(...responses);
  return { api: createHttpFixturesApi(client), requests };
}

beforeEach(() => void jest.useFakeTimers());

describe('requests', () => {
  it('asks for fixtures with UTC instants and the rounded anchor', async () => {
    const { api, requests } = createApi(buildOkResponse(FIXTURE_SET));

    expect(await api.getFixtures(REQUEST)).toEqual(FIXTURE_SET);
    expect(requests[0].url.pathname).toBe('/v1/fixtures');
    expect(Object.fromEntries(requests[0].url.searchParams)).toEqual({
      from: '2027-01-13T00:00:00.000Z',
      to: '2027-01-20T00:00:00.000Z',
      lat: '51.5',
      lon: '-0.1',
      radiusKm: '110',
    });
  });

  it('separates competitionIds with commas', async () => {
    const { api, requests } = createApi(buildOkResponse(FIXTURE_SET));

    await api.getFixtures({ ...REQUEST, competitionIds: ['eng1', 'eng2'] });

    expect(requests[0].url.searchParams.get('competitionIds')).toBe('eng1,eng2');
  });

  it.each(['100%', "St James' Park", 'Brighton & Hove+', 'Łódź'])(
    'sends the query %s intact',
    async (query) => {
      const { api, requests } = createApi(buildOkResponse([]));

      await api.searchPlaces(query);

      expect(requests[0].url.searchParams.get('q')).toBe(query);
    },
  );

  it('keeps an id from a link within one path segment', async () => {
    const { api, requests } = createApi(buildOkResponse({ ...FIXTURE_SET, stadium: EMIRATES }));

    await api.getStadium('../meta?x');

    expect(requests[0].url.pathname).toBe('/v1/stadiums/..%2Fmeta%3Fx');
  });

  it.each([25, null])('resolves to the drive time %s', async (driveMinutes) => {
    const { api } = createApi(buildOkResponse({ driveMinutes }));

    expect(await api.getDriveMinutes(LONDON, EMIRATES)).toBe(driveMinutes);
  });
});

describe('timeout and retry', () => {
  it('retries after 10 s, and is unreachable after another 10 s', async () => {
    const { api, requests } = createApi(NEVER);
    const handleError = jest.fn();
    api.getMeta().catch(handleError);

    await jest.advanceTimersByTimeAsync(9_999);
    expect(requests).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(requests).toHaveLength(2);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(handleError.mock.lastCall[0]).toMatchObject(UNREACHABLE);
  });

  it('resolves with the response to the retry', async () => {
    const { api } = createApi(CONNECTION_REFUSED, buildOkResponse(FIXTURE_SET));

    expect(await api.getFixtures(REQUEST)).toEqual(FIXTURE_SET);
  });

  it('does not retry a cancelled request', async () => {
    const { api, requests } = createApi(NEVER);
    const controller = new AbortController();
    const response = api.search('madrid', controller.signal);
    await jest.advanceTimersByTimeAsync(100);

    controller.abort();

    await expect(response).rejects.toThrow();
    expect(requests).toHaveLength(1);
  });
});

describe('failures', () => {
  it.each([
    ['a refused connection', CONNECTION_REFUSED, { kind: 'unreachable' }, 2],
    ['a 503', buildProblemResponse(503), { kind: 'unreachable' }, 2],
    ['a 200 from a captive portal', buildOkResponse(PORTAL_PAGE), { kind: 'unreachable' }, 2],
    ['a 404 from a captive portal', { status: 404, body: PORTAL_PAGE }, { kind: 'unreachable' }, 2],
    ['a 404 from the service', buildProblemResponse(404), { kind: 'notFound' }, 1],
    ['a 429', buildProblemResponse(429), { kind: 'rejected', status: 429 }, 1],
  ])('classifies %s', async (_, response, failure, expectedRequestCount) => {
    const { api, requests } = createApi(response);

    await expect(api.getStadium('s1')).rejects.toMatchObject({ failure });
    expect(requests).toHaveLength(expectedRequestCount);
  });
});

describe('malformed bodies', () => {
  const buildBody = (fields) => buildFixtureSet([buildFixture(fields)]);

  it.each([
    ['an empty body', ''],
    ['null', null],
    ['truncated JSON', JSON.stringify(FIXTURE_SET).slice(0, -20)],
    ['a null match', { ...FIXTURE_SET, matches: [null] }],
    ['a match without its stadium', { ...FIXTURE_SET, stadiums: [] }],
    ['an unknown status', buildBody({ status: 'abandoned' })],
    ['a kick-off that is not a date', buildBody({ kickoffUtc: 'soon' })],
    [
      'a kick-off without a zone, which would be read as device time',
      buildBody({ kickoffUtc: '2027-01-16T15:00:00' }),
    ],
    ['an offset that no zone has', buildBody({ stadiumUtcOffsetMinutes: 1e12 })],
    ['a latitude beyond the pole', buildBody({ stadium: { ...EMIRATES, lat: 515.5 } })],
    [
      'a result date in another format',
      buildBody({ competition: { ...PREMIER_LEAGUE, lastResultDate: '5 Jan 2027' } }),
    ],
  ])('treats fixtures with %s as unreachable', async (_, body) => {
    await expect(createApi(buildOkResponse(body)).api.getFixtures(REQUEST)).rejects.toMatchObject(
      UNREACHABLE,
    );
  });

  it('treats counts for a date that does not exist as unreachable', async () => {
    const days = [{ date: '2027-02-31', matchCount: 0, stadiumIndexes: [] }];
    const { api } = createApi(buildOkResponse({ stadiums: [], days }));

    await expect(api.getFixtureCounts(REQUEST, 'UTC')).rejects.toMatchObject(UNREACHABLE);
  });

  it.each([
    ['getFixtureCounts', [REQUEST, 'UTC']],
    ['getMatches', [['m1']]],
    ['getStadium', ['s1']],
    ['getClub', ['c1']],
    ['getCompetitions', []],
    ['getMeta', []],
    ['search', ['madrid']],
    ['searchPlaces', ['madrid']],
    ['getDriveMinutes', [LONDON, EMIRATES]],
  ])('%s treats an unrelated object as unreachable', async (method, parameters) => {
    const { api } = createApi(buildOkResponse({ login: 'required' }));

    await expect(api[method](...parameters)).rejects.toMatchObject(UNREACHABLE);
  });
});

import { beforeAll, describe, expect, it } from 'vitest';
import { listParameters } from '../support/contract.js';
import { setUpTestDatabase } from '../support/database.js';
import { LONDON_WEEK, seedDatabase } from '../support/seed.js';
import { buildUrl, setUpTestServer, type Query } from '../support/server.js';

const { pool, url } = setUpTestDatabase({ withGazetteer: true });
const api = setUpTestServer(url);

const VALID_QUERIES: Record<string, Query> = {
  '/v1/fixtures': LONDON_WEEK,
  '/v1/fixture-counts': { lat: 51.5, lon: -0.1, radiusKm: 100 },
  '/v1/eta': { fromLat: 51.5, fromLon: -0.1, toLat: 52, toLon: 0 },
};

/** Parameters for which any text of a valid length is a query that may find nothing. */
const FREE_TEXT_PARAMETERS = new Set(['q', 'ids', 'competitionIds']);

/** URL-encoded, and invalid for every parameter. */
const INVALID_VALUES = { huge: '9'.repeat(13_000), NUL: 'a%00b', blank: '%20%20' };

/** URL-encoded, and valid only as free text. */
const UNUSUAL_VALUES = {
  'not a number': 'NaN',
  infinite: 'Infinity',
  overflowing: '-1e999',
  Japanese: encodeURIComponent('東京'),
  'Arabic digits': encodeURIComponent('٥١'),
  emoji: encodeURIComponent('⚽🏟️'),
  'combining marks': encodeURIComponent('\u0301\u0901'),
  'expanding ligatures': encodeURIComponent('ﷺ㌖'.repeat(50)),
  'one long word': encodeURIComponent('㌖'.repeat(100)),
  'invalid UTF-8': '%ED%A0%80%FF',
  'SQL syntax': encodeURIComponent(`'"\\{},);--`),
};

beforeAll(() => seedDatabase(pool, { matches: [{ id: 'match' }] }));

const parameters = listParameters();

describe.each(parameters.filter(({ isInPath }) => !isInPath))('$path $name', ({ path, name }) => {
  function sendValues(...values: string[]) {
    const { [name]: _replacedValue, ...otherParameters } = VALID_QUERIES[path] ?? {};
    const baseUrl = buildUrl(path, otherParameters);
    const pairs = values.map((value) => `${name}=${value}`).join('&');
    return api.get(`${baseUrl}${baseUrl.includes('?') ? '&' : '?'}${pairs}`);
  }
  const expectedProblem = { status: 400, detail: expect.stringMatching(`\\b${name}\\b`) };

  it.each(Object.entries(INVALID_VALUES))('rejects a %s value', async (_kind, value) => {
    expect((await sendValues(value)).body).toMatchObject(expectedProblem);
  });

  it('rejects a repeated value', async () => {
    expect((await sendValues('10', '10')).body).toMatchObject(expectedProblem);
  });

  it('rejects an empty value, unless that means all', async () => {
    expect(await sendValues('')).toMatchObject(
      name === 'competitionIds' ? { status: 200 } : { body: expectedProblem },
    );
  });

  it.each(Object.entries(UNUSUAL_VALUES))('handles a value: %s', async (_kind, value) => {
    expect(await sendValues(value)).toMatchObject(
      FREE_TEXT_PARAMETERS.has(name) ? { status: 200 } : { body: expectedProblem },
    );
  });
});

describe.each(parameters.filter(({ isInPath }) => isInPath))('$path $name', ({ path }) => {
  it.each(Object.entries({ ...INVALID_VALUES, ...UNUSUAL_VALUES }))(
    'refuses a value: %s',
    async (_kind, value) => {
      expect((await api.get(path.replace('{id}', value))).body).toMatchObject({
        status: expect.toBeOneOf([400, 404]),
        detail: expect.stringMatching(/\bid\b/),
      });
    },
  );
});

describe('a request outside the contract', () => {
  it.each([
    ['/v1/search', 400, 'q is required'],
    ['/v1/meta?page=2', 400, "Unknown query parameter 'page'"],
    ['/v1/stadiums/', 404, 'No endpoint has this path'],
    ['/v2/meta', 404, 'No endpoint has this path'],
  ])('gets a problem for %s', async (path, status, detail) => {
    expect((await api.get(path)).body).toMatchObject({ status, detail });
  });

  it.each(['/V1/SEARCH', '/v1/Search', '/v1/search/', '/v1//search', '/v1/%73earch'])(
    'cannot avoid validation by the spelling %s',
    async (path) => {
      expect((await api.get(path)).status).toBeOneOf([400, 404]);
    },
  );

  it('gets 405 for another method', async () => {
    await api.createRequest().delete('/v1/meta').expect(405).expect('Allow', /GET/);
  });

  it('is validated when its method is HEAD', async () => {
    await api.createRequest().head('/v1/search').expect(400);
  });
});

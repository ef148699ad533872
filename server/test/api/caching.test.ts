import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { setUpTestDatabase } from '../support/database.js';
import { LONDON_WEEK, seedDatabase } from '../support/seed.js';
import { buildUrl, setUpTestServer, startTestServer, type ApiClient } from '../support/server.js';
import { lockMatchesTable } from '../support/tableLock.js';

const { pool, url } = setUpTestDatabase();
const api = setUpTestServer(url);

const FIXTURES_URL = buildUrl('/v1/fixtures', LONDON_WEEK);
const MOVE_MATCH = `UPDATE matches SET kickoff_utc = '2027-01-16T17:30Z'`;

const requestFixtures = (client: ApiClient = api) => client.createRequest().get(FIXTURES_URL);

beforeEach(() => seedDatabase(pool, { matches: [{ id: 'match' }] }));

describe('a cacheable response', () => {
  it('is served again without reading the matches', async () => {
    const first = await requestFixtures();
    await lockMatchesTable(pool);

    await requestFixtures().expect(200, first.body);
  });

  it('has the same content with and without gzip', async () => {
    const compressed = await requestFixtures().expect('Content-Encoding', 'gzip');
    const plain = await requestFixtures().set('Accept-Encoding', 'identity');

    expect(plain.headers).not.toHaveProperty('content-encoding');
    expect(plain.body).toEqual(compressed.body);
  });

  it('is 304 for its own ETag', async () => {
    const { headers } = await requestFixtures();

    await requestFixtures().set('If-None-Match', String(headers.etag)).expect(304);
  });

  it('may be shared for 30 s, while devices revalidate', async () => {
    await requestFixtures()
      .expect('Cache-Control', 'public, max-age=0, s-maxage=30, must-revalidate')
      .expect('Vary', 'Accept-Encoding');
  });

  it('does not show an uncommitted change', async () => {
    const writer = await pool.connect();
    onTestFinished(() => writer.release(true));
    await writer.query(`BEGIN; ${MOVE_MATCH}`);

    const { body } = await requestFixtures();

    expect(body.matches).toMatchObject([{ kickoffUtc: '2027-01-16T15:00:00Z' }]);
  });
});

describe('the entities of /v1/fixtures', () => {
  it('show a change to a stadium', async () => {
    await requestFixtures();

    await pool.query('UPDATE stadiums SET lat = 51.6');

    expect((await requestFixtures()).body.stadiums).toMatchObject([{ lat: 51.6 }]);
  });

  it('count upcoming matches by the current time', async () => {
    let now = new Date('2027-01-16T12:00Z');
    const server = await startTestServer(url, { getNow: () => now });
    await requestFixtures(server);

    now = new Date('2027-01-16T20:00Z');

    const { body } = await requestFixtures(server);
    expect(body.competitions).toMatchObject([{ upcomingMatchCount: 0 }]);
  });

  it('are complete when an earlier request needed only some of them', async () => {
    await seedDatabase(pool, {
      stadiums: [{ id: 'old-trafford', lat: 53.463, lon: -2.291 }],
      matches: [{ id: 'london' }, { id: 'manchester', stadium_id: 'old-trafford' }],
    });
    await requestFixtures();

    expect(await api.getBody('/v1/fixtures', { ...LONDON_WEEK, radiusKm: 500 })).toMatchObject({
      stadiums: [{ id: 'old-trafford' }, { id: 'stamford-bridge' }],
    });
  });
});

describe('an error response', () => {
  it('is not stored by caches', async () => {
    await api.createRequest().get('/v1/stadiums/unknown').expect('Cache-Control', 'no-store');
  });
});

describe('two instances on one database', () => {
  it('both serve changed data under one new ETag', async () => {
    const productionCaching = { dataVersionMaxAgeMs: undefined };
    const instances = [
      await startTestServer(url, productionCaching),
      await startTestServer(url, productionCaching),
    ];
    const requestAll = () => Promise.all(instances.map((instance) => requestFixtures(instance)));
    const [previous] = await requestAll();

    await pool.query(MOVE_MATCH);

    const [first, second] = await vi.waitFor(async () => {
      const responses = await requestAll();
      for (const { text } of responses) expect(text).toContain('2027-01-16T17:30:00Z');
      return responses;
    }, 20_000);
    expect(first?.headers.etag).toBe(second?.headers.etag);
    expect(first?.headers.etag).not.toBe(previous?.headers.etag);
  });
});

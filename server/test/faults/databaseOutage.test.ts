import { beforeAll, describe, expect, it, vi } from 'vitest';
import { setUpTestDatabase } from '../support/database.js';
import { LONDON_WEEK, seedDatabase } from '../support/seed.js';
import { startTestServer, type ApiClient } from '../support/server.js';
import { lockMatchesTable } from '../support/tableLock.js';
import { startDatabaseProxy } from '../support/tcpProxy.js';

const { pool, url } = setUpTestDatabase();

let requestCount = 0;

/** Each request has another radius, so that none is answered from the cache. */
const requestFixtures = (api: ApiClient) =>
  api.get('/v1/fixtures', { ...LONDON_WEEK, radiusKm: 100 + ++requestCount / 1000 });

async function sendBurst(api: ApiClient): Promise<Set<number>> {
  const responses = await Promise.all(Array.from({ length: 30 }, () => requestFixtures(api)));
  return new Set(responses.map((response) => response.status));
}

async function startServerBehindProxy() {
  const proxy = await startDatabaseProxy(url);
  const api = await startTestServer(proxy.url);
  expect(await sendBurst(api)).toEqual(new Set([200]));
  return { proxy, api };
}

beforeAll(() => seedDatabase(pool, { matches: [{ id: 'match' }] }));

describe('when PostgreSQL stops', () => {
  it('answers 503 under load, and 200 again after the restart', async () => {
    const { proxy, api } = await startServerBehindProxy();
    const lock = await lockMatchesTable(pool);
    const interruptedBurst = sendBurst(api);
    await lock.waitForBlockedQuery();

    proxy.stop();
    expect(await interruptedBurst).toEqual(new Set([503]));
    expect(await sendBurst(api)).toEqual(new Set([503]));

    await lock.release();
    await proxy.restart();
    expect(await sendBurst(api)).toEqual(new Set([200]));
  });

  it('fails the health check with Retry-After', async () => {
    const { proxy, api } = await startServerBehindProxy();

    proxy.stop();

    await api.createRequest().get('/healthz').expect(503).expect('Retry-After', '2');
  });

  it('does not report a linked stadium as not found', async () => {
    const { proxy, api } = await startServerBehindProxy();

    proxy.stop();

    await api
      .createRequest()
      .get('/stadium/stamford-bridge')
      .expect(503, /Try again/);
  });

  it('still answers drive-time requests', async () => {
    const { proxy, api } = await startServerBehindProxy();

    proxy.stop();

    const response = await api.get('/v1/eta', { fromLat: 0, fromLon: 0, toLat: 1, toLon: 1 });
    expect(response.status).toBe(200);
  });
});

describe('when PostgreSQL stops responding', () => {
  it('answers 503, and 200 again once it responds', async () => {
    const { proxy, api } = await startServerBehindProxy();

    proxy.setDroppingData(true);
    expect(await sendBurst(api)).toEqual(new Set([503]));

    proxy.setDroppingData(false);
    await vi.waitFor(async () => expect(await sendBurst(api)).toEqual(new Set([200])), 20_000);
  });
});

describe('a query in progress', () => {
  it('gives 503 when PostgreSQL terminates its connection', async () => {
    const api = await startTestServer(url);
    const lock = await lockMatchesTable(pool);
    const response = requestFixtures(api);
    await lock.waitForBlockedQuery();

    const [processId] = await lock.listBlockedProcessIds();
    await pool.query('SELECT pg_terminate_backend($1)', [processId]);

    expect((await response).status).toBe(503);
  });

  it('is cancelled in PostgreSQL by the statement timeout', async () => {
    const api = await startTestServer(url);
    const lock = await lockMatchesTable(pool);

    expect((await requestFixtures(api)).status).toBe(503);
    await vi.waitFor(async () => expect(await lock.listBlockedProcessIds()).toEqual([]), 20_000);
  });
});

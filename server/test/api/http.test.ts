import { describe, expect, it, vi } from 'vitest';
import { createLogger } from '../../src/http/logging.js';
import { setUpTestDatabase } from '../support/database.js';
import { startTestServer, type ApiClient } from '../support/server.js';

const { url } = setUpTestDatabase();

describe('GET /healthz', () => {
  it('reports ok', async () => {
    const api = await startTestServer(url);

    expect(await api.getBody('/healthz')).toEqual({ status: 'ok' });
  });
});

describe('CORS', () => {
  it('allows a browser on another origin to post events', async () => {
    const api = await startTestServer(url);

    await api
      .createRequest()
      .options('/v1/events')
      .set({ Origin: 'http://localhost:8081', 'Access-Control-Request-Headers': 'content-type' })
      .expect(204)
      .expect('Access-Control-Allow-Origin', '*')
      .expect('Access-Control-Allow-Headers', 'content-type');
  });
});

describe('the rate limit', () => {
  const startLimitedServer = (proxyCount: string) =>
    startTestServer(url, {
      environment: { REQUESTS_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: proxyCount },
    });
  const requestFrom = (api: ApiClient, forwardedFor: string) =>
    api
      .createRequest()
      .get(`/v1/search?q=${crypto.randomUUID()}`)
      .set('X-Forwarded-For', forwardedFor);

  it('refuses an address over the limit with Retry-After', async () => {
    const api = await startLimitedServer('1');
    await requestFrom(api, '203.0.113.1').expect(200);

    await requestFrom(api, '203.0.113.1').expect(429).expect('Retry-After', '60');
  });

  it('does not count a response from the cache', async () => {
    const api = await startLimitedServer('0');
    await api.createRequest().get('/v1/meta').expect(200);

    await api.createRequest().get('/v1/meta').expect(200);
  });

  it('counts each client behind a trusted proxy separately', async () => {
    const api = await startLimitedServer('1');
    await requestFrom(api, '203.0.113.1').expect(200);

    await requestFrom(api, '203.0.113.2').expect(200);
  });

  it('ignores an address that the client prepended', async () => {
    const api = await startLimitedServer('1');
    await requestFrom(api, '203.0.113.1').expect(200);

    await requestFrom(api, '198.51.100.7, 203.0.113.1').expect(429);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const api = await startLimitedServer('0');
    await requestFrom(api, '203.0.113.1').expect(200);

    await requestFrom(api, '203.0.113.2').expect(429);
  });

  it('does not apply to the health check', async () => {
    const api = await startLimitedServer('0');
    await api.createRequest().get('/v1/meta').expect(200);

    await api.createRequest().get('/healthz').expect(200);
  });
});

describe('logging', () => {
  async function startLoggingServer() {
    const lines: string[] = [];
    const api = await startTestServer(url, {
      logger: createLogger('info', { write: (line) => lines.push(line) }),
      estimateDriveTime: () => {
        throw Object.assign(new Error('Routing failed'), { detail: 'lat 12.345' });
      },
    });
    return { api, lines };
  }

  it('records a request without its query string, headers or client address', async () => {
    const { api, lines } = await startLoggingServer();

    await api.get('/v1/search', { q: 'chelsea' });

    await vi.waitFor(() => expect(lines).toHaveLength(1));
    const { time: _time, pid: _pid, hostname: _hostname, ...fields } = JSON.parse(lines.join());
    expect(fields).toEqual({
      level: 30,
      method: 'GET',
      path: '/v1/search',
      status: 200,
      durationMs: expect.any(Number),
    });
  });

  it('records an unexpected error without request values, and hides it from the client', async () => {
    const { api, lines } = await startLoggingServer();

    const { body } = await api.get('/v1/eta', { fromLat: 12.345, fromLon: 0, toLat: 0, toLon: 0 });

    expect(body).toMatchObject({ status: 500, detail: 'Unexpected server error' });
    expect(lines.join()).toContain('Routing failed');
    expect(lines.join()).not.toContain('12.345');
  });
});

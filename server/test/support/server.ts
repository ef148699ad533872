import supertest from 'supertest';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { loadConfig } from '../../src/config.js';
import { startServer, type ServerOverrides } from '../../src/server.js';
import { assertMatchesContract } from './contract.js';

export const NOW = new Date('2027-01-10T12:00:00Z');

export type Query = Record<string, string | number>;

interface TestServerOptions extends ServerOverrides {
  environment?: Record<string, string>;
}

export function buildUrl(path: string, query: Query = {}): string {
  const pairs = Object.entries(query).map(([name, value]) => [name, String(value)]);
  return pairs.length > 0 ? `${path}?${new URLSearchParams(pairs)}` : path;
}

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(getPort: () => number) {
  const createRequest = () => supertest(`http://127.0.0.1:${getPort()}`);

  /** Sends a GET and checks the response, whatever its status, against openapi.yaml. */
  async function get(path: string, query?: Query) {
    const url = buildUrl(path, query);
    const response = await createRequest().get(url);
    assertMatchesContract(url, response);
    return response;
  }

  async function getBody<Body>(path: string, query?: Query): Promise<Body> {
    const response = await get(path, query);
    expect(response.status, response.text).toBe(200);
    return response.body;
  }

  return { createRequest, get, getBody };
}

function startLoopbackServer(databaseUrl: string, options: TestServerOptions) {
  const { environment, ...overrides } = options;
  const config = loadConfig({
    DATABASE_URL: databaseUrl,
    PORT: '0',
    LOG_LEVEL: 'silent',
    ...environment,
  });
  return startServer(config, {
    getNow: () => NOW,
    dataVersionMaxAgeMs: 0,
    // Only the drive-time tests need the road graph.
    estimateDriveTime: () => null,
    ...overrides,
  });
}

/** Starts a server for the current test. */
export async function startTestServer(databaseUrl: string, options: TestServerOptions = {}) {
  const server = await startLoopbackServer(databaseUrl, options);
  onTestFinished(() => server.close());
  return createApiClient(() => server.port);
}

/** Starts a server for the calling test file or `describe` block. */
export function setUpTestServer(databaseUrl: string, options: TestServerOptions = {}) {
  let server: Awaited<ReturnType<typeof startServer>>;
  beforeAll(async () => {
    server = await startLoopbackServer(databaseUrl, options);
  });
  afterAll(() => server.close());
  return createApiClient(() => server.port);
}

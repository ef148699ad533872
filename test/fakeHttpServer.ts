import { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';
import { createHttpClient } from '../src/services/api/httpClient';

/** The server accepts the request and sends nothing. */
export const NEVER = 'never';
export const CONNECTION_REFUSED = 'connectionRefused';

type FakeResponse = { status: number; body?: unknown } | typeof NEVER | typeof CONNECTION_REFUSED;

export function buildProblemResponse(status: number): FakeResponse {
  return { status, body: { title: 'Problem', status, detail: '' } };
}

function waitForTimeout(config: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) => {
    config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    if (!config.timeout) return;
    setTimeout(() => reject(new AxiosError('timeout', 'ECONNABORTED', config)), config.timeout);
  });
}

/** The real client on an axios adapter. `responses` are sent in order, and the last one repeats. */
export function createFakeHttpServer(...responses: FakeResponse[]) {
  const client = createHttpClient('https://api.example');
  const requests: { url: URL; body: unknown }[] = [];

  client.defaults.adapter = async (config) => {
    const reply = responses[Math.min(requests.length, responses.length - 1)];
    requests.push({ url: new URL(client.getUri(config)), body: JSON.parse(config.data ?? 'null') });
    if (reply === NEVER) return waitForTimeout(config);
    if (reply === CONNECTION_REFUSED) throw new AxiosError('Network Error', 'ERR_NETWORK', config);

    const { status, body = '' } = reply;
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, statusText: '', headers: {}, data, config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Status ${status}`, 'ERR_BAD_RESPONSE', config, null, response);
  };

  return { client, requests };
}

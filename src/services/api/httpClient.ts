import { create as createAxios, isAxiosError, type AxiosInstance } from 'axios';
import * as v from 'valibot';
import { ApiError, type ApiFailure } from './fixturesApi';
import { problemSchema } from './schemas';

const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** A 4xx counts only with the service's problem body, which a captive portal does not send. */
function classifyFailure(error: unknown): ApiFailure {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response || response.status >= 500 || !v.is(problemSchema, response.data)) {
    return { kind: 'unreachable' };
  }
  const { status } = response;
  return status === 404 ? { kind: 'notFound' } : { kind: 'rejected', status };
}

export function toApiError(error: unknown): ApiError {
  return new ApiError(classifyFailure(error), { cause: error });
}

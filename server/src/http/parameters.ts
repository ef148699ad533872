import { fileURLToPath } from 'node:url';
import type { Request, RequestHandler } from 'express';
import { middleware as createValidator } from 'express-openapi-validator';
import type { operations } from '../api.generated.js';
import type { QueryParameters } from '../api.js';
import { Problem } from './problem.js';

export const OPENAPI_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

const ID_PATTERN = /^[\w.~-]{1,120}$/;

/** Covers what the schemas cannot: the validator would coerce a blank number to 0. */
const rejectMalformedQuery: RequestHandler = (request, _response, next) => {
  for (const [name, value] of Object.entries(request.query)) {
    if (typeof value !== 'string') throw new Problem(400, `${name} must be given once`);
    if (value.includes('\0')) throw new Problem(400, `${name} must not contain NUL`);
    if (/^\s+$/.test(value)) throw new Problem(400, `${name} must not be blank`);
  }
  next();
};

/** The validator skips the range check of a value that it has coerced to Infinity. */
const rejectNonFiniteNumbers: RequestHandler = (request, _response, next) => {
  for (const [name, value] of Object.entries<unknown>(request.query)) {
    if (typeof value === 'number' && !Number.isFinite(value)) {
      throw new Problem(400, `${name} must be finite`);
    }
  }
  next();
};

/** The validator lets HEAD through unchecked. Node still omits the body of the response. */
const treatHeadAsGet: RequestHandler = (request, _response, next) => {
  if (request.method === 'HEAD') request.method = 'GET';
  next();
};

/** Validates requests against openapi.yaml and coerces their query parameters. */
export function createRequestValidator(): RequestHandler[] {
  return [
    treatHeadAsGet,
    rejectMalformedQuery,
    ...createValidator({ apiSpec: OPENAPI_PATH, ajvFormats: { mode: 'full' } }),
    rejectNonFiniteNumbers,
  ];
}

/** Returns the query of a request that has passed the validator. */
export function getQuery<Operation extends keyof operations>(request: Request) {
  return request.query as unknown as QueryParameters<Operation>;
}

/** Returns the `:id` path parameter, or null if no entity can have that id. */
export function getPathId(request: Request): string | null {
  const { id } = request.params;
  return typeof id === 'string' && ID_PATTERN.test(id) ? id : null;
}

export function parseIdList(name: string, list: string | undefined, maxCount: number): string[] {
  const ids = (list ?? '').split(',').filter(Boolean);
  if (ids.length > maxCount) {
    throw new Problem(400, `${name} must have at most ${maxCount} ids, received ${ids.length}`);
  }
  return ids;
}

/** The date-time format allows values that Date does not, such as leap seconds. */
export function parseInstant(name: string, text: string): Date {
  const instant = new Date(text);
  const year = instant.getUTCFullYear();
  if (!(year >= 1900 && year <= 9999)) {
    throw new Problem(400, `${name} must be an instant such as 2027-01-16T15:00:00Z`);
  }
  return instant;
}

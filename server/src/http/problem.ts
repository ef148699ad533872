import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import { error as validatorErrors } from 'express-openapi-validator';
import type { Logger } from 'pino';
import type { Schemas } from '../api.js';
import { DatabaseUnavailableError } from '../db/statement.js';

const DATABASE_RETRY_SECONDS = 2;
const UNKNOWN_PATH_DETAIL = 'No endpoint has this path';

/** An error whose message is sent to the client as `detail`. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    detail: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(detail);
  }
}

function describeValidationError(error: InstanceType<typeof validatorErrors.BadRequest>): string {
  // After the errors of each `oneOf` branch, the last one names the value as a whole.
  const { path = '', message = error.message } = error.errors.at(-1) ?? {};
  // The validator reports an undecodable path by its URL, and id is the only path parameter.
  if (!/^\/(query|params|body)\b/.test(path)) return 'id must be percent-encoded UTF-8';
  const parameterName = path.replace(/^\/(query\/|params\/)?/, '');
  if (message.startsWith('must have required property')) return `${parameterName} is required`;
  return message.includes(`'${parameterName}'`) ? message : `${parameterName} ${message}`;
}

function isClientError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status >= 400 &&
    error.status < 500
  );
}

function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (error instanceof DatabaseUnavailableError) {
    return new Problem(503, 'The database is unavailable', {
      'Retry-After': String(DATABASE_RETRY_SECONDS),
    });
  }
  if (!isClientError(error)) return new Problem(500, 'Unexpected server error');
  if (error instanceof validatorErrors.BadRequest) {
    return new Problem(400, describeValidationError(error));
  }
  if (error instanceof validatorErrors.NotFound) return new Problem(404, UNKNOWN_PATH_DETAIL);
  if (error instanceof validatorErrors.MethodNotAllowed) {
    return new Problem(405, error.message, { ...error.headers });
  }
  // Only body-parser's errors have a type.
  return new Problem(error.status, 'type' in error ? `body: ${error.message}` : error.message);
}

/** Converts any error to a problem, and logs those that are not the client's fault. */
export function reportError(error: unknown, logger: Logger): Problem {
  const problem = toProblem(error);
  if (problem.status >= 500) logger.error({ err: error }, 'Request failed');
  return problem;
}

export function rejectUnknownPath(): never {
  throw new Problem(404, UNKNOWN_PATH_DETAIL);
}

export function createProblemHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, message, headers } = reportError(error, logger);
    const body: Schemas['Problem'] = { title: STATUS_CODES[status] ?? '', status, detail: message };
    response
      .status(status)
      .set({ ...headers, 'Cache-Control': 'no-store' })
      .type('application/problem+json')
      .json(body);
  };
}

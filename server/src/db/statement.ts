import { createHash } from 'node:crypto';
import pg from 'pg';
import type { Queryable } from './pool.js';

/** SQLSTATE classes: connection, authorisation, resources, and shutdown or statement timeout. */
const UNAVAILABLE_STATE_PATTERN = /^(08|28|3D|53|57)/;

export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super('PostgreSQL is unavailable', { cause });
  }
}

function isUnavailable(error: unknown): boolean {
  // Any other error from pg is a failed connection or a client-side timeout.
  return !(error instanceof pg.DatabaseError) || UNAVAILABLE_STATE_PATTERN.test(error.code ?? '');
}

/** Returns a function that runs `text`, which each connection prepares once. */
export function defineStatement<Values extends unknown[], Row extends pg.QueryResultRow>(
  text: string,
) {
  const name = createHash('sha1').update(text).digest('hex');
  return async (queryable: Queryable, ...values: Values): Promise<Row[]> => {
    try {
      return (await queryable.query<Row>({ name, text, values })).rows;
    } catch (error) {
      throw isUnavailable(error) ? new DatabaseUnavailableError(error) : error;
    }
  };
}

/** Like defineStatement, for a query of exactly one row. */
export function defineRowStatement<Values extends unknown[], Row extends pg.QueryResultRow>(
  text: string,
) {
  const selectRows = defineStatement<Values, Row>(text);
  return async (queryable: Queryable, ...values: Values): Promise<Row> => {
    const [row] = await selectRows(queryable, ...values);
    if (!row) throw new Error(`Expected one row, received none: ${text}`);
    return row;
  };
}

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

function rethrowClassified(error: unknown): never {
  // An error that PostgreSQL did not send is a failed connection or a client-side timeout.
  const isUnavailable =
    !(error instanceof pg.DatabaseError) || UNAVAILABLE_STATE_PATTERN.test(error.code ?? '');
  throw isUnavailable ? new DatabaseUnavailableError(error) : error;
}

/** Returns a function that runs `text`, which each connection prepares once. */
export function defineStatement<Values extends unknown[], Row extends pg.QueryResultRow>(
  text: string,
) {
  const name = createHash('sha1').update(text).digest('hex');
  return async (queryable: Queryable, ...values: Values): Promise<Row[]> => {
    const result = await queryable.query<Row>({ name, text, values }).catch(rethrowClassified);
    return result.rows;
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

const beginSnapshot = defineStatement('BEGIN ISOLATION LEVEL REPEATABLE READ, READ ONLY');
const endSnapshot = defineStatement('COMMIT');

/** Runs statements that must all see the same data, whatever an import commits meanwhile. */
export async function runInSnapshot<Result>(
  pool: pg.Pool,
  operation: (snapshot: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(rethrowClassified);
  try {
    await beginSnapshot(client);
    const result = await operation(client);
    await endSnapshot(client);
    client.release();
    return result;
  } catch (error) {
    // A ROLLBACK on an unresponsive connection would delay the response by another timeout.
    client.release(true);
    throw error;
  }
}

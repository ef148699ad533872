import type pg from 'pg';
import type { Queryable } from '../db/pool.js';
import { runInTransaction } from '../db/runInTransaction.js';

/** Runs `operation` atomically. */
export type TransactionRunner = <Result>(
  operation: (client: pg.ClientBase) => Promise<Result>,
) => Promise<Result>;

export interface ImportSessionOptions {
  isDryRun?: boolean;
  onProgress?: (message: string) => void;
}

const LOCK_KEY = "hashtext('floodlit import')";

/**
 * Runs `operation` while no other import runs on this database. PostgreSQL releases the lock when
 * the connection closes, also if the process is killed. In a dry run, every transaction of
 * `operation` is part of one that is rolled back.
 */
export async function runImportSession<Result>(
  pool: pg.Pool,
  { isDryRun = false, onProgress }: ImportSessionOptions,
  operation: (runTransaction: TransactionRunner) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    const lock = await client.query(`SELECT WHERE pg_try_advisory_lock(${LOCK_KEY})`);
    if (!lock.rowCount) {
      onProgress?.('Waiting for another import to finish');
      await client.query(`SELECT pg_advisory_lock(${LOCK_KEY})`);
    }
    if (!isDryRun) return await operation((transaction) => runInTransaction(pool, transaction));
    await client.query('BEGIN');
    return await operation((transaction) => transaction(client));
  } finally {
    client.release(true);
  }
}

/**
 * Inserts `rows`, whose keys are column names, or updates the rows with the same id. A null in one
 * of `fillOnlyColumns` keeps the stored value. The table and column names must be trusted.
 */
export async function upsertRows(
  client: Queryable,
  table: string,
  rows: { id: string }[],
  fillOnlyColumns: string[] = [],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const assignments = columns.map((column) =>
    fillOnlyColumns.includes(column)
      ? `${column} = coalesce(excluded.${column}, ${table}.${column})`
      : `${column} = excluded.${column}`,
  );
  await client.query(
    `INSERT INTO ${table} (${columns.join()})
     SELECT ${columns.join()} FROM json_populate_recordset(NULL::${table}, $1)
     ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    [JSON.stringify(rows)],
  );
}

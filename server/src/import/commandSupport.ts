import { resolve } from 'node:path';
import { parseArgs, type ParseArgsConfig } from 'node:util';
import type pg from 'pg';
import { loadConfig } from '../config.js';
import { checkDatabaseConnection } from '../db/connection.js';
import { createPool } from '../db/pool.js';
import { InputError } from './InputError.js';
import { DATE_ORDERS, type DateOrder } from './parsers/kickoffCells.js';
import { isUrl } from './sources/readSourceFile.js';

export function parseArguments<const Config extends ParseArgsConfig>(
  usage: string,
  config: Config,
) {
  try {
    return parseArgs(config);
  } catch (error) {
    throw new InputError(`${error instanceof Error ? error.message : ''}\n${usage}`);
  }
}

/** `npm --prefix server run` changes the directory; INIT_CWD is the one in which it was typed. */
export function resolveLocation(location: string): string {
  return isUrl(location) ? location : resolve(process.env.INIT_CWD ?? '', location);
}

export function getMirrorDirectory(): string | undefined {
  const { fixtureSourceDirectory } = loadConfig();
  return fixtureSourceDirectory && resolveLocation(fixtureSourceDirectory);
}

export function parseDateOrder(text: string | undefined): DateOrder | undefined {
  const dateOrder = DATE_ORDERS.find((order) => order === text?.toLowerCase());
  if (text !== undefined && !dateOrder) {
    throw new InputError(`--date-order must be dmy or mdy, received "${text}"`);
  }
  return dateOrder;
}

/** Runs `operation` on the migrated database that DATABASE_URL names. */
export async function runWithPool(operation: (pool: pg.Pool) => Promise<void>): Promise<void> {
  const { databaseUrl } = loadConfig();
  await checkDatabaseConnection(databaseUrl);
  const pool = createPool(databaseUrl);
  try {
    const schema = await pool.query("SELECT WHERE to_regclass('catalog_version') IS NOT NULL");
    if (!schema.rowCount) {
      throw new InputError('The database has no tables; run "npm --prefix server run migrate"');
    }
    await operation(pool);
  } finally {
    await pool.end();
  }
}

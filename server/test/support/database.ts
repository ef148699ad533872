import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll } from 'vitest';
import { loadConfig } from '../../src/config.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
  runWithMaintenanceConnection,
} from '../../src/db/connection.js';
import { migrate, MIGRATION_DIRECTORY } from '../../src/db/migrate.js';
import { createPool } from '../../src/db/pool.js';
import { getGazetteerVersion } from '../../src/places/gazetteerFile.js';
import { loadGazetteer } from '../../src/places/loadGazetteer.js';

export interface TestDatabase {
  url: string;
  pool: pg.Pool;
}

interface TestDatabaseOptions {
  withGazetteer?: boolean;
}

const { databaseUrl } = loadConfig();
const NAME_PREFIX = `${getDatabaseName(databaseUrl).slice(0, 24)}_test`;

const buildUrl = (databaseName: string) => replaceDatabaseName(databaseUrl, databaseName);

function calculateTemplateVersion(): string {
  const hash = createHash('sha256').update(getGazetteerVersion());
  for (const fileName of readdirSync(MIGRATION_DIRECTORY).sort()) {
    hash.update(readFileSync(join(MIGRATION_DIRECTORY, fileName)));
  }
  return hash.digest('hex').slice(0, 12);
}

/** Returns the name of a migrated database that is kept between runs until its inputs change. */
async function prepareTemplate(client: pg.Client, withGazetteer: boolean): Promise<string> {
  const prefix = `${NAME_PREFIX}_${withGazetteer ? 'gazetteer' : 'schema'}_`;
  const templateName = prefix + calculateTemplateVersion();
  const { rows } = await client.query<{ name: string }>(
    'SELECT datname AS name FROM pg_database WHERE starts_with(datname, $1)',
    [prefix],
  );
  if (rows.some((row) => row.name === templateName)) return templateName;
  for (const row of rows) await dropDatabase(buildUrl(row.name));

  // Built under another name, so that an interrupted run leaves no incomplete template.
  const draftName = `${prefix}draft`;
  await createDatabaseIfMissing(buildUrl(draftName));
  await migrate(buildUrl(draftName));
  if (withGazetteer) {
    const pool = createPool(buildUrl(draftName));
    await loadGazetteer(pool).finally(() => pool.end());
  }
  await client.query(
    `ALTER DATABASE ${pg.escapeIdentifier(draftName)} RENAME TO ${pg.escapeIdentifier(templateName)}`,
  );
  return templateName;
}

/**
 * Gives the calling test file or `describe` block a migrated database of its own on the server
 * that DATABASE_URL names. The database of DATABASE_URL itself is not touched.
 */
export function setUpTestDatabase({
  withGazetteer = false,
}: TestDatabaseOptions = {}): TestDatabase {
  const name = `${NAME_PREFIX}_${randomBytes(6).toString('hex')}`;
  const url = buildUrl(name);
  const pool = createPool(url, { max: 5 });

  beforeAll(() =>
    runWithMaintenanceConnection(databaseUrl, async (client) => {
      await client.query('SELECT pg_advisory_lock(hashtext($1))', [NAME_PREFIX]);
      const templateName = await prepareTemplate(client, withGazetteer);
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)}`,
      );
    }),
  );
  afterAll(async () => {
    await pool.end();
    await dropDatabase(url);
  });
  return { url, pool };
}

/** Deletes every competition, stadium, club and match. The gazetteer is kept. */
export async function clearFixtureData(pool: pg.Pool): Promise<void> {
  await pool.query(
    'TRUNCATE competitions, stadiums, clubs, matches, search_names, search_words CASCADE',
  );
}

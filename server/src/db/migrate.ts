import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { ConfigurationError } from '../config.js';
import { runWithConnection } from './connection.js';

export const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations in one transaction and returns their names. */
export async function migrate(databaseUrl: string): Promise<string[]> {
  const migrations = await runWithConnection(databaseUrl, (dbClient) =>
    runner({
      dbClient,
      dir: MIGRATION_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    }),
  );
  return migrations.map((migration) => migration.name);
}

async function listAppliedMigrations(databaseUrl: string): Promise<string[]> {
  return runWithConnection(databaseUrl, async (client) => {
    const table = await client.query(`SELECT WHERE to_regclass('migrations') IS NOT NULL`);
    if (!table.rowCount) return [];
    const { rows } = await client.query<{ name: string }>('SELECT name FROM migrations');
    return rows.map(({ name }) => name);
  });
}

/** Throws a ConfigurationError if the database is unreachable or has pending migrations. */
export async function checkMigrations(databaseUrl: string): Promise<void> {
  const appliedNames = await listAppliedMigrations(databaseUrl);
  const pendingNames = (await readdir(MIGRATION_DIRECTORY))
    .map((fileName) => parse(fileName).name)
    .filter((name) => !name.startsWith('.') && !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new ConfigurationError(
      `The database in DATABASE_URL lacks ${pendingNames.join(', ')}. Run npm run migrate in server/.`,
    );
  }
}

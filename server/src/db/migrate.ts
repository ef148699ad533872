import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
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

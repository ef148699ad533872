import { loadConfig } from '../../server/src/config.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
  runWithMaintenanceConnection,
} from '../../server/src/db/connection.js';
import { migrate } from '../../server/src/db/migrate.js';
import { createPool } from '../../server/src/db/pool.js';
import { loadGazetteer } from '../../server/src/places/loadGazetteer.js';
import { loadTestData } from './testData.js';

const { databaseUrl } = loadConfig();

/** The database that DATABASE_URL names is not touched. */
const TEMPLATE_NAME = `${getDatabaseName(databaseUrl).slice(0, 48)}_e2e`;
const TEMPLATE_URL = replaceDatabaseName(databaseUrl, TEMPLATE_NAME);

export function dropTemplateDatabase(): Promise<void> {
  return dropDatabase(TEMPLATE_URL);
}

export async function createTemplateDatabase(): Promise<void> {
  await dropTemplateDatabase();
  await createDatabaseIfMissing(TEMPLATE_URL);
  await migrate(TEMPLATE_URL);
  const pool = createPool(TEMPLATE_URL);
  try {
    await loadGazetteer(pool);
    await loadTestData(pool);
  } finally {
    await pool.end();
  }
}

/** Copies the template, so that one worker's imports are invisible to the others. Returns its URL. */
export async function createWorkerDatabase(parallelIndex: number): Promise<string> {
  const name = `${TEMPLATE_NAME}_${parallelIndex}`;
  const url = replaceDatabaseName(databaseUrl, name);
  await dropDatabase(url);
  await runWithMaintenanceConnection(url, (client) =>
    client.query(
      `CREATE DATABASE ${client.escapeIdentifier(name)} TEMPLATE ${client.escapeIdentifier(TEMPLATE_NAME)}`,
    ),
  );
  return url;
}

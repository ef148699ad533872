import pg from 'pg';
import { ConfigurationError } from '../config.js';
import { CONNECTION_TIMEOUT_MS } from './pool.js';

const MISSING_DATABASE_CODE = '3D000';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of another database on the same PostgreSQL server. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}

function describeConnectionError(error: unknown): string {
  // Node reports a host with several addresses as an AggregateError without a message.
  if (error instanceof AggregateError) return describeConnectionError(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** Runs `operation` on one connection. A failure to connect is a ConfigurationError. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((cause: unknown) => {
      throw new ConfigurationError(
        `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}: ` +
          `${describeConnectionError(cause)}. Check that PostgreSQL is running and that ` +
          'DATABASE_URL is correct (postgres://user:password@host:5432/database).',
        { cause },
      );
    });
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Connects to the `postgres` database, from which others can be created and dropped. */
export function runWithMaintenanceConnection<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  return runWithConnection(replaceDatabaseName(databaseUrl, 'postgres'), operation);
}

/** Throws a ConfigurationError that names DATABASE_URL if the database is unreachable. */
export async function checkDatabaseConnection(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, (client) => client.query('SELECT 1'));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await checkDatabaseConnection(databaseUrl);
  } catch (error) {
    const cause = error instanceof ConfigurationError ? error.cause : undefined;
    if (!(cause instanceof pg.DatabaseError && cause.code === MISSING_DATABASE_CODE)) throw error;
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await runWithMaintenanceConnection(databaseUrl, (client) =>
      client.query(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`),
    ).catch((cause: unknown) => {
      throw new ConfigurationError(
        `Cannot create database ${name}, which DATABASE_URL names: ${describeConnectionError(cause)}`,
        { cause },
      );
    });
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runWithMaintenanceConnection(databaseUrl, (client) =>
    client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  );
}

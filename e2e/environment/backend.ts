import { loadConfig } from '../../server/src/config.js';
import { dropDatabase } from '../../server/src/db/connection.js';
import { createPool } from '../../server/src/db/pool.js';
import { startServer } from '../../server/src/server.js';
import { createWorkerDatabase } from './database.js';
import { PUBLIC_BASE_URL } from './settings.js';

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** Starts the real server on a free port, with a database of its own. */
export async function startBackend(parallelIndex: number, now: Date) {
  const databaseUrl = await createWorkerDatabase(parallelIndex);
  const pool = createPool(databaseUrl);
  const server = await startServer(
    loadConfig({ DATABASE_URL: databaseUrl, PORT: '0', LOG_LEVEL: 'error', PUBLIC_BASE_URL }),
    { getNow: () => now, dataVersionMaxAgeMs: 0 },
  );
  return {
    address: `127.0.0.1:${server.port}`,
    pool,
    async close() {
      await Promise.all([server.close(), pool.end()]);
      await dropDatabase(databaseUrl);
    },
  };
}

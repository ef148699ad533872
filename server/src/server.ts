import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp, type AppDependencies } from './app.js';
import type { Config } from './config.js';
import { createRequestPool } from './db/pool.js';
import { loadDriveTimeEstimator } from './eta/driveTimeEstimator.js';
import { deleteExpiredEvents } from './events/deleteExpiredEvents.js';
import { createLogger } from './http/logging.js';

const DATA_VERSION_MAX_AGE_MS = 1000;
const EVENT_EXPIRY_INTERVAL_MS = 3_600_000;
/** Longer than a proxy's usual 60 s, so that the proxy closes an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_TIMEOUT_MS = 30_000;
const DRAIN_TIMEOUT_MS = 10_000;
const DRAIN_POLL_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Stops accepting connections, completes the requests in progress and closes the pool. */
  close(): Promise<void>;
}

export type ServerOverrides = Partial<Omit<AppDependencies, 'config' | 'database'>>;

/** Creates the dependencies that `overrides` leaves out, and listens on `config.port`. */
export async function startServer(
  config: Config,
  overrides: ServerOverrides = {},
): Promise<RunningServer> {
  const {
    logger = createLogger(config.logLevel),
    getNow = () => new Date(),
    estimateDriveTime = await loadDriveTimeEstimator(),
    dataVersionMaxAgeMs = DATA_VERSION_MAX_AGE_MS,
  } = overrides;
  const database = createRequestPool(config.databaseUrl);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    createApp({ config, database, logger, getNow, estimateDriveTime, dataVersionMaxAgeMs }),
  );
  await once(server.listen(config.port), 'listening');

  const expireEvents = () =>
    deleteExpiredEvents(database, getNow()).catch((error: unknown) =>
      logger.warn({ err: error }, 'Deleting expired events failed'),
    );
  let eventExpiry = expireEvents();
  const expiryTimer = setInterval(() => (eventExpiry = expireEvents()), EVENT_EXPIRY_INTERVAL_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      clearInterval(expiryTimer);
      // close() ends only the connections that are idle at that moment.
      const idleTimer = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
      const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
      await eventExpiry;
      await database.end();
    },
  };
}

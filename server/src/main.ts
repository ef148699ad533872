import { runCommand } from './cli/runCommand.js';
import { loadConfig } from './config.js';
import { checkMigrations } from './db/migrate.js';
import { createLogger } from './http/logging.js';
import { startServer } from './server.js';

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

await runCommand(async () => {
  const config = loadConfig();
  await checkMigrations(config.databaseUrl);
  const logger = createLogger(config.logLevel);
  const server = await startServer(config, { logger });
  logger.info({ port: server.port }, 'Listening');

  logger.info({ signal: await waitForShutdownSignal() }, 'Shutting down');
  await server.close();
});

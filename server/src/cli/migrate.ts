import { loadConfig } from '../config.js';
import { createDatabaseIfMissing } from '../db/connection.js';
import { migrate } from '../db/migrate.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const { databaseUrl } = loadConfig();
  await createDatabaseIfMissing(databaseUrl);
  const names = await migrate(databaseUrl);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'No pending migrations');
});

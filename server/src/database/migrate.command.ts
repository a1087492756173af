import { loadEnvironment, parseDatabaseUrl } from '../config.js';
import { createLogger } from '../lib/logger.js';
import { runCommand } from '../lib/run-command.js';
import { connectDatabase } from './database.js';
import { migrateDatabase } from './migrate.js';

await runCommand(async () => {
  const logger = createLogger('warn');
  const database = await connectDatabase(parseDatabaseUrl(loadEnvironment()), logger);
  await migrateDatabase(database, logger);
  await database.$client.end();
  console.log('The database is up to date.');
});

import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Logger } from 'pino';
import { migrateJobQueue } from '../jobs/job-runner.js';
import type { Database } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(database: Database, logger: Logger): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  await migrateJobQueue(database, logger);
}

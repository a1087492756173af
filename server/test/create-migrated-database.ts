import { createDatabaseIfMissing } from '../dev/database-admin.js';
import { connectDatabase } from '../src/database/database.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createLogger } from '../src/lib/logger.js';

export async function createMigratedDatabase(databaseUrl) {
  const logger = createLogger('warn');
  await createDatabaseIfMissing(databaseUrl);
  const database = await connectDatabase(databaseUrl, logger);
  await migrateDatabase(database, logger);
  await database.$client.end();
}

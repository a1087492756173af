import { randomUUID } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../dev/database-admin.js';
import { DEFAULT_DATABASE_URL } from '../dev/dev-environment.js';
import { loadEnvironment } from '../src/config.js';
import { connectDatabase } from '../src/database/database.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createLogger } from '../src/lib/logger.js';

/** Migrates one template database, which each test copies. */
export default async function createTemplateDatabase(project) {
  const templateName = `godwit_template_${randomUUID().slice(0, 8)}`;
  const templateUrl = replaceDatabaseName(
    loadEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL,
    templateName,
  );
  const logger = createLogger('warn');

  await createDatabaseIfMissing(templateUrl);
  const database = await connectDatabase(templateUrl, logger);
  await migrateDatabase(database, logger);
  await database.$client.end();

  project.provide('templateDatabase', { templateName, templateUrl });
  return () => dropDatabase(templateUrl);
}

import { randomUUID } from 'node:crypto';
import { inject, onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../dev/database-admin.js';

/** Returns the URL of a migrated database that is dropped when the current test ends. */
export async function createTestDatabase() {
  const { templateName, templateUrl } = inject('templateDatabase');
  const databaseUrl = replaceDatabaseName(templateUrl, `godwit_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(databaseUrl, templateName);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

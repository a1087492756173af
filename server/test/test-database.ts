import { randomUUID } from 'node:crypto';
import { inject, onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
  withMaintenanceClient,
} from '../dev/database-admin.js';

/** Returns the URL of a migrated database that is dropped when the current test ends. */
export async function createTestDatabase() {
  const { templateName, templateUrl } = inject('templateDatabase');
  const databaseUrl = replaceDatabaseName(templateUrl, `godwit_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(databaseUrl, templateName);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** Ends every connection to the database and refuses new ones, as during a restart. */
export async function disconnectDatabase(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  await withMaintenanceClient(databaseUrl, async client => {
    await client.query(`alter database ${name} allow_connections false`);
    await client.query(
      'select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1',
      [name],
    );
  });
}

export async function reconnectDatabase(databaseUrl) {
  await withMaintenanceClient(databaseUrl, client =>
    client.query(`alter database ${getDatabaseName(databaseUrl)} allow_connections true`),
  );
}

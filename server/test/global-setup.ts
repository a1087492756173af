import { randomUUID } from 'node:crypto';
import { dropDatabase, replaceDatabaseName } from '../dev/database-admin.js';
import { DEFAULT_DATABASE_URL } from '../dev/dev-environment.js';
import { loadEnvironment } from '../src/config.js';
import { createMigratedDatabase } from './create-migrated-database.js';

/** Migrates one template database, which each test copies. */
export default async function createTemplateDatabase(project) {
  const templateName = `godwit_template_${randomUUID().slice(0, 8)}`;
  const templateUrl = replaceDatabaseName(
    loadEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL,
    templateName,
  );
  await createMigratedDatabase(templateUrl);

  project.provide('templateDatabase', { templateName, templateUrl });
  return () => dropDatabase(templateUrl);
}

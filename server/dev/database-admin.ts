import pg from 'pg';
import { createConnectionError } from '../src/database/database.js';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template1',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withMaintenanceClient(databaseUrl, async client => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 1) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`,
    );
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await withMaintenanceClient(databaseUrl, client =>
    client.query(`drop database if exists ${identifier} with (force)`),
  );
}

export async function withMaintenanceClient(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw createConnectionError(databaseUrl, error);
  }
  try {
    await operation(client);
  } finally {
    await client.end();
  }
}

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { describeError, getErrorCode } from '../lib/errors.js';

const POOL_SIZE = 16;
// Shorter than the app's 10-second request timeout, so that the app receives the 503.
export const CONNECTION_TIMEOUT_MS = 8000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** Accepted by functions that can run inside the caller's transaction. */
export type Executor = Database | Transaction;

export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event with no listener ends the process. The pool emits it for idle clients only.
  const logConnectionError = (err: Error) => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  try {
    await pool.query('select 1');
  } catch (error) {
    throw createConnectionError(databaseUrl, error);
  }
  return createDatabase(pool);
}

function createDatabase(pool: pg.Pool): Database {
  const database = drizzle({ client: pool, casing: 'snake_case' });
  // Drizzle 0.45 never releases a pooled client whose `begin` fails, so each PostgreSQL restart
  // would shrink the pool. Check the client out here instead.
  database.transaction = async (operation, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: 'snake_case' }).transaction(operation, config);
    } finally {
      client.release();
    }
  };
  return database;
}

export function createConnectionError(databaseUrl: string, cause: unknown): Error {
  const { host } = new URL(databaseUrl);
  return new Error(
    `Cannot connect to PostgreSQL at ${host} (DATABASE_URL): ${describeError(cause)}`,
    { cause },
  );
}

// Socket errors, then SQLSTATE connection exceptions, shutdown states and too_many_connections.
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08...|57P0[123]|53300)$/;
// These errors have no code, or one that other failures share.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$|not currently accepting connections$/;

export function isDatabaseUnavailable(error: unknown): boolean {
  return (
    UNAVAILABLE_CODE_PATTERN.test(getErrorCode(error) ?? '') ||
    UNAVAILABLE_MESSAGE_PATTERN.test(describeError(error))
  );
}

export function isUniqueViolation(error: unknown): boolean {
  return getErrorCode(error) === '23505';
}

/** Returns the row of a statement that must produce one, such as `insert … returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected exactly 1 row, received ${rows.length}`);
  }
  return row;
}

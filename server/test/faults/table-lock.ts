import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

/** Blocks writes to `tableName`, which holds a request at a known point in its transaction. */
export async function lockTable(databaseUrl, tableName) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${tableName} in share mode`);

  const countBlockedWrites = async () => {
    const { rowCount } = await client.query(
      `select from pg_locks where not granted and relation = $1::regclass
         and database = (select oid from pg_database where datname = current_database())`,
      [tableName],
    );
    return rowCount;
  };
  return {
    waitForBlockedWrite: () => expect.poll(countBlockedWrites).toBeGreaterThan(0),
    release: () => client.query('rollback'),
  };
}

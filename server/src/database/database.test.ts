import { describe, expect, it } from 'vitest';
import { createTestContext } from '../../test/test-context.js';
import { createLogger } from '../lib/logger.js';
import { connectDatabase, isDatabaseUnavailable } from './database.js';

describe('connectDatabase', () => {
  it('names DATABASE_URL, the host and the cause when PostgreSQL is unreachable', async () => {
    const connection = connectDatabase(
      'postgres://user:secret@127.0.0.1:1/godwit',
      createLogger('silent'),
    );

    await expect(connection).rejects.toThrow(
      'Cannot connect to PostgreSQL at 127.0.0.1:1 (DATABASE_URL): connect ECONNREFUSED 127.0.0.1:1',
    );
  });
});

describe('isDatabaseUnavailable', () => {
  it.each(['EHOSTUNREACH', 'ENETUNREACH'])('is true when the connection fails with %s', code => {
    expect(isDatabaseUnavailable(Object.assign(new Error('connect failed'), { code }))).toBe(true);
  });
});

describe('a transaction', () => {
  it('releases its connection when the connection is lost before it begins', async () => {
    const { database } = (await createTestContext()).context;
    const pool = database.$client;
    pool.once('acquire', client => client.connection.stream.destroy());

    await expect(database.transaction(() => Promise.resolve())).rejects.toThrow();

    expect(pool.totalCount - pool.idleCount).toBe(0);
  });
});

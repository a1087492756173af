import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll, beforeAll, describe, expect, inject, it } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/database-admin.js';
import { TEST_PASSWORD } from '../../dev/test-accounts.js';
import journal from '../../migrations/meta/_journal.json' with { type: 'json' };
import { connectDatabase } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createLogger } from '../../src/lib/logger.js';
import { createAdminClient } from '../admin-client.js';
import { signIn } from '../auth-requests.js';
import { createTestContext } from '../test-context.js';

const RELEASED_MIGRATION_COUNT = 3;
const MEMBER_CREDENTIALS = { email: 'sam.2cb836ad@example.com', password: TEST_PASSWORD };
const MEMBER_REFRESH_TOKEN = 'jmqmRtcbTvn1BkicHRub-5DTv29TvxfMLv4p-fWtJdI';

const databaseUrl = replaceDatabaseName(
  inject('templateDatabase').templateUrl,
  `godwit_upgrade_${randomUUID().slice(0, 8)}`,
);
let database;

async function applyReleasedMigrations() {
  const directory = await mkdtemp(path.join(tmpdir(), 'godwit-migrations-'));
  await cp(new URL('../../migrations', import.meta.url), directory, { recursive: true });
  const entries = journal.entries.slice(0, RELEASED_MIGRATION_COUNT);
  await writeFile(path.join(directory, 'meta/_journal.json'), JSON.stringify({ entries }));
  await migrate(database, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

async function countRowsByTable() {
  const { rows: tables } = await database.$client.query(
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  const rowCounts = {};
  for (const { name } of tables) {
    rowCounts[name] = (await database.$client.query(`select from "${name}"`)).rowCount;
  }
  return rowCounts;
}

function startUpgradedServer() {
  return createTestContext({
    now: '2027-01-12T09:45:00+13:00',
    environment: { DATABASE_URL: databaseUrl },
  });
}

async function getAsMember(url) {
  const { api } = await startUpgradedServer();
  const { body: session } = await signIn(api, MEMBER_CREDENTIALS).expect(200);
  return (await api.get(url).auth(session.accessToken, { type: 'bearer' }).expect(200)).body;
}

describe('a database written by release 1.0.0', () => {
  let releasedRowCounts;
  let upgradedRowCounts;

  beforeAll(async () => {
    const logger = createLogger('silent');
    await createDatabaseIfMissing(databaseUrl);
    database = await connectDatabase(databaseUrl, logger);
    await applyReleasedMigrations();
    await database.$client.query(
      await readFile(new URL('release-1.0.0.sql', import.meta.url), 'utf8'),
    );
    releasedRowCounts = await countRowsByTable();
    await migrateDatabase(database, logger);
    upgradedRowCounts = await countRowsByTable();
  });

  afterAll(async () => {
    await database?.$client.end();
    await dropDatabase(databaseUrl);
  });

  // Drizzle skips a migration whose timestamp is earlier than that of the last applied one.
  it('receives every later migration', async () => {
    const { rowCount } = await database.$client.query('select from drizzle.__drizzle_migrations');

    expect(rowCount).toBe(journal.entries.length);
  });

  it('keeps every row', () => {
    expect(upgradedRowCounts).toMatchObject(releasedRowCounts);
  });

  it('keeps a member signed in', async () => {
    const { api } = await startUpgradedServer();

    const { body } = await api.post('/auth/refresh').send({ refreshToken: MEMBER_REFRESH_TOKEN });

    expect(body.user).toMatchObject({ memberNumber: '90385346', savedPlates: ['KWI482'] });
  });

  it('accepts the password of a staff account', async () => {
    const client = await createAdminClient(await startUpgradedServer());

    const response = await client.post('/sign-in', {
      email: 'operator@example.com',
      password: TEST_PASSWORD,
    });

    expect(response.status).toBe(303);
  });

  it('serves the follows', async () => {
    expect((await getAsMember('/follows')).follows).toMatchObject([
      { flightId: 'FJ413-2027-01-12-arrival', notify: true },
      { flightId: 'NZ101-2027-01-12-departure', notify: true },
    ]);
  });

  it('serves the itinerary', async () => {
    expect((await getAsMember('/itineraries')).itineraries).toMatchObject([
      {
        flightId: 'NZ101-2027-01-12-departure',
        startLabel: '12 Queen Street, Auckland Central, Auckland',
        hasCheckedBag: true,
        steps: [55, 0, 15, 20, 30, 10].map(minutes => ({ minutes })),
      },
    ]);
  });

  it('serves the bookings', async () => {
    expect((await getAsMember('/bookings')).bookings).toMatchObject([
      { code: 'VSZ8-56ZZ', state: 'refunded', totalCents: 6000 },
      {
        code: 'F8MM-ZV3Z',
        state: 'confirmed',
        totalCents: 8500,
        entryAt: '2027-01-11T23:00:00.000Z',
        groomingIds: ['exterior-wash'],
        returnFlight: { id: 'NZ102-2027-01-14-arrival' },
      },
    ]);
  });

  it('serves the points, the voucher and the benefit pass', async () => {
    expect(await getAsMember('/rewards')).toMatchObject({
      pointsBalance: 500,
      tierPoints: 3200,
      vouchers: [{ code: 'KHEK-DA5M-4FWJ', state: 'active', valueCents: 2000 }],
      benefitPasses: [{ code: 'J299-ZHJC-BS85', state: 'active' }],
    });
  });
});

import { sql } from 'drizzle-orm';
import type { ServerContext } from '../src/context.js';
import { seedAccounts } from './seed/accounts.seed.js';
import { seedAddresses } from './seed/addresses.seed.js';
import { seedFlights } from './seed/flights.seed.js';
import { seedOutlets } from './seed/outlets.seed.js';
import { seedParking } from './seed/parking.seed.js';
import { seedRewards } from './seed/rewards.seed.js';
import { seedScreening } from './seed/screening.seed.js';
import { seedStaff } from './seed/staff.seed.js';

const ONE_TIME_SEEDS = {
  addresses: seedAddresses,
  outlets: seedOutlets,
  rewards: seedRewards,
  parking: seedParking,
  accounts: seedAccounts,
  staff: seedStaff,
};

/** Applies each one-time seed once per database, then loads the current flights and waits. */
export async function seedDatabase(context: ServerContext): Promise<void> {
  const { database } = context;
  await database.execute(sql`create schema if not exists dev`);
  await database.execute(sql`create table if not exists dev.applied_seeds (name text primary key)`);

  for (const [name, applySeed] of Object.entries(ONE_TIME_SEEDS)) {
    const applied = await database.execute(sql`select from dev.applied_seeds where name = ${name}`);
    if (applied.rowCount === 1) continue;
    await applySeed(context);
    await database.execute(sql`insert into dev.applied_seeds values (${name})`);
  }

  await seedScreening(context);
  await seedFlights(context);
}

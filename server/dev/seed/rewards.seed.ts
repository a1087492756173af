import type { ServerContext } from '../../src/context.js';
import {
  addCalendarDays,
  parseAirportWallTime,
  toAirportDate,
} from '../../src/lib/airport-time.js';
import { listOutlets } from '../../src/outlets/outlets.service.js';
import { offers, tierBenefits } from '../../src/rewards/rewards.table.js';
import { OFFERS } from './rewards/offers.js';
import { TIER_BENEFITS } from './rewards/tier-benefits.js';

export async function seedRewards({ database, clock }: ServerContext): Promise<void> {
  const outlets = await listOutlets(database);
  const today = toAirportDate(clock.now());

  await database.insert(tierBenefits).values(TIER_BENEFITS);
  await database.insert(offers).values(
    OFFERS.map(({ outletName, validDayCount, ...offer }) => ({
      ...offer,
      outletId: outlets.find(({ name }) => name === outletName)?.id,
      validTo: parseAirportWallTime(`${addCalendarDays(today, validDayCount)}T23:59:59`),
    })),
  );
}

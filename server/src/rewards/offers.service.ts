import { and, desc, eq, gte, isNull, lte } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { outlets } from '../outlets/outlets.table.js';
import { getPointsAccount } from './points.service.js';
import type { Offer } from './rewards.dto.js';
import { offers } from './rewards.table.js';

/** Omits an offer that has expired, is above the member's tier, or is archived with its outlet. */
export async function listOffers(executor: Executor, userId: string, now: Date): Promise<Offer[]> {
  const { tier } = await getPointsAccount(executor, userId);
  const rows = await executor
    .select({ offer: offers })
    .from(offers)
    .leftJoin(outlets, eq(outlets.id, offers.outletId))
    .where(
      and(
        // PostgreSQL compares enum values in their declared order, which is ascending by tier.
        lte(offers.minTier, tier),
        gte(offers.validTo, now),
        isNull(offers.archivedAt),
        isNull(outlets.archivedAt),
      ),
    )
    .orderBy(desc(offers.minTier), offers.validTo, offers.title);
  return rows.map(({ offer }) => ({ ...offer, validTo: offer.validTo.toISOString() }));
}

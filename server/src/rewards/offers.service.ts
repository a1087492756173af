import { and, desc, gte, inArray, isNull, lte, or } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { selectListedOutletIds } from '../outlets/outlets.service.js';
import { getPointsAccount } from '../users/points-account.service.js';
import type { Offer } from './rewards.dto.js';
import { offers } from './rewards.table.js';

/** Omits offers that are expired, archived, above the member's tier, or of an archived outlet. */
export async function listOffers(executor: Executor, userId: string, now: Date): Promise<Offer[]> {
  const { tier } = await getPointsAccount(executor, userId);
  const rows = await executor
    .select()
    .from(offers)
    .where(
      and(
        // PostgreSQL compares enum values in their declared order, which is ascending by tier.
        lte(offers.minTier, tier),
        gte(offers.validTo, now),
        isNull(offers.archivedAt),
        or(isNull(offers.outletId), inArray(offers.outletId, selectListedOutletIds(executor))),
      ),
    )
    .orderBy(desc(offers.minTier), offers.validTo, offers.title);
  return rows.map(offer => ({ ...offer, validTo: offer.validTo.toISOString() }));
}

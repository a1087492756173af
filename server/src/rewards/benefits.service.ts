import { and, count, desc, eq, getTableColumns, gte, isNull } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../database/database.js';
import { createNotFoundError, ProblemError } from '../http/problem.js';
import { toAirportDateTime } from '../lib/airport-time.js';
import { lockPointsAccount } from '../users/points-account.service.js';
import { issueRewardCode, toRewardCode } from './reward-codes.js';
import type { BenefitPass, MemberBenefit, TierDetail } from './rewards.dto.js';
import { benefitPasses, tierBenefits } from './rewards.table.js';
import { MIN_TIER_POINTS, TIERS, type Tier } from './tiers.js';

interface BenefitUse {
  userId: string;
  benefitId: string;
  validityMonths: number;
  now: Date;
}

export async function listTiers(executor: Executor): Promise<TierDetail[]> {
  const benefits = await executor
    .select()
    .from(tierBenefits)
    .where(isNull(tierBenefits.archivedAt))
    .orderBy(tierBenefits.title);
  return TIERS.map(tier => ({
    tier,
    minTierPoints: MIN_TIER_POINTS[tier],
    benefits: benefits.filter(benefit => benefit.tier === tier),
  }));
}

/** Returns the benefits of `tier` with the member's uses in the Auckland calendar year of `now`. */
export function listMemberBenefits(
  executor: Executor,
  { userId, tier, now }: { userId: string; tier: Tier; now: Date },
): Promise<MemberBenefit[]> {
  const isUseThisYear = and(
    eq(benefitPasses.benefitId, tierBenefits.id),
    eq(benefitPasses.userId, userId),
    eq(benefitPasses.year, toAirportDateTime(now).year),
  );
  return executor
    .select({ ...getTableColumns(tierBenefits), usedCount: count(benefitPasses.id) })
    .from(tierBenefits)
    .leftJoin(benefitPasses, isUseThisYear)
    .where(and(eq(tierBenefits.tier, tier), isNull(tierBenefits.archivedAt)))
    .groupBy(tierBenefits.id)
    .orderBy(tierBenefits.title);
}

/** Spends one of the year's uses of a benefit of the member's tier, and issues its pass. */
export function issueBenefitPass(
  executor: Executor,
  { userId, benefitId, validityMonths, now }: BenefitUse,
): Promise<BenefitPass> {
  return executor.transaction(async transaction => {
    const { tier } = await lockPointsAccount(transaction, userId);
    const benefits = await listMemberBenefits(transaction, { userId, tier, now });
    const benefit = benefits.find(({ id }) => id === benefitId);
    if (!benefit) throw createNotFoundError('Benefit', benefitId);
    if (benefit.usedCount >= benefit.usesPerYear) {
      const detail = `usedCount (${benefit.usedCount}) has reached usesPerYear (${benefit.usesPerYear})`;
      throw new ProblemError(409, 'benefit_used_up', detail);
    }

    const { year } = toAirportDateTime(now);
    const rows = await transaction
      .insert(benefitPasses)
      .values({ userId, benefitId, year, ...issueRewardCode(now, validityMonths) })
      .returning();
    return toBenefitPass(getOnlyRow(rows), benefit, now);
  });
}

/** Includes the passes of an archived benefit or an earlier tier, which stay valid. */
export async function listActiveBenefitPasses(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<BenefitPass[]> {
  const rows = await executor
    .select({ pass: benefitPasses, benefit: tierBenefits })
    .from(benefitPasses)
    .innerJoin(tierBenefits, eq(tierBenefits.id, benefitPasses.benefitId))
    .where(
      and(
        eq(benefitPasses.userId, userId),
        isNull(benefitPasses.redeemedAt),
        gte(benefitPasses.expiresAt, now),
      ),
    )
    .orderBy(desc(benefitPasses.createdAt), benefitPasses.id);
  return rows.map(({ pass, benefit }) => toBenefitPass(pass, benefit, now));
}

export function toBenefitPass(
  row: typeof benefitPasses.$inferSelect,
  { title, description, icon }: Pick<MemberBenefit, 'title' | 'description' | 'icon'>,
  now: Date,
): BenefitPass {
  return { ...toRewardCode(row, now), benefitId: row.benefitId, title, description, icon };
}

import { and, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { createNotFoundError, ProblemError } from '../http/problem.js';
import { normalizeCode } from '../lib/codes.js';
import { toBenefitPass } from './benefits.service.js';
import type { BenefitPass, Voucher } from './rewards.dto.js';
import { benefitPasses, tierBenefits, vouchers } from './rewards.table.js';
import { toVoucher } from './vouchers.service.js';

export type RewardCode = { userId: string } & (
  ({ kind: 'voucher' } & Voucher) | ({ kind: 'benefit' } & BenefitPass)
);

/** Finds a voucher or benefit pass. `typedCode` ignores case, spaces and hyphens. */
export async function findRewardCode(
  executor: Executor,
  typedCode: string,
  now: Date,
): Promise<RewardCode | null> {
  const code = normalizeCode(typedCode);
  const [voucher] = await executor.select().from(vouchers).where(eq(vouchers.code, code));
  if (voucher) return { kind: 'voucher', userId: voucher.userId, ...toVoucher(voucher, now) };

  const [row] = await executor
    .select({ pass: benefitPasses, benefit: tierBenefits })
    .from(benefitPasses)
    .innerJoin(tierBenefits, eq(tierBenefits.id, benefitPasses.benefitId))
    .where(eq(benefitPasses.code, code));
  if (!row) return null;
  return { kind: 'benefit', userId: row.pass.userId, ...toBenefitPass(row.pass, row.benefit, now) };
}

/** Redeems a voucher or benefit pass whole. Of concurrent calls with one code, one succeeds. */
export async function redeemRewardCode(
  executor: Executor,
  typedCode: string,
  now: Date,
): Promise<RewardCode> {
  const rewardCode = await findRewardCode(executor, typedCode, now);
  if (!rewardCode) throw createNotFoundError('Code', normalizeCode(typedCode));
  if (rewardCode.state === 'expired') {
    const detail = `Code ${rewardCode.code} expired at ${rewardCode.expiresAt}`;
    throw new ProblemError(409, 'code_expired', detail);
  }

  const table = rewardCode.kind === 'voucher' ? vouchers : benefitPasses;
  const { rowCount } = await executor
    .update(table)
    .set({ redeemedAt: now })
    .where(and(eq(table.id, rewardCode.id), isNull(table.redeemedAt)));
  if (rowCount === 0) {
    const detail = `Code ${rewardCode.code} was already redeemed`;
    throw new ProblemError(409, 'code_already_redeemed', detail);
  }
  return { ...rewardCode, state: 'redeemed', redeemedAt: now.toISOString() };
}

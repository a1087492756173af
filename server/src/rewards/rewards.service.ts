import type { ServerContext } from '../context.js';
import { getPointsAccount } from '../users/points-account.service.js';
import { listActiveBenefitPasses, listMemberBenefits } from './benefits.service.js';
import type { Rewards } from './rewards.dto.js';
import { calculateNextTier } from './tiers.js';
import { listDenominations, listVouchers } from './vouchers.service.js';

/** Reads one snapshot, so that a concurrent conversion shows in both the balance and the vouchers. */
export function getRewards(context: ServerContext, userId: string): Promise<Rewards> {
  const now = context.clock.now();
  return context.database.transaction(
    async transaction => {
      const account = await getPointsAccount(transaction, userId);
      return {
        ...account,
        nextTier: calculateNextTier(account.tierPoints),
        benefits: await listMemberBenefits(transaction, { userId, tier: account.tier, now }),
        benefitPasses: await listActiveBenefitPasses(transaction, userId, now),
        vouchers: await listVouchers(transaction, userId, now),
        denominations: listDenominations(account.pointsBalance),
        voucherValidityMonths: context.config.VOUCHER_VALIDITY_MONTHS,
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

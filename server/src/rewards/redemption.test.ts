import { describe, expect, it } from 'vitest';
import { createBenefit, createRewardsMember } from '../../test/rewards-builders.js';
import { createTestContext } from '../../test/test-context.js';
import { findRewardCode, redeemRewardCode } from './redemption.service.js';

async function setUpVoucher() {
  const testContext = await createTestContext();
  const member = await createRewardsMember(testContext, { pointsBalance: 2000 });
  const { code } = (await member.convertPoints(2000)).body;
  const { context, clock } = testContext;
  return { database: context.database, now: clock.now(), member, code };
}

async function redeemBenefitPass() {
  const testContext = await createTestContext();
  const { context, clock } = testContext;
  const member = await createRewardsMember(testContext);
  const benefit = await createBenefit(context);
  const { code } = (await member.requestBenefitPass(benefit.id)).body;
  await redeemRewardCode(context.database, code, clock.now());
  return member;
}

describe('findRewardCode', () => {
  it('finds a voucher typed in lower case with spaces', async () => {
    const { database, now, member, code } = await setUpVoucher();
    const typedCode = ` ${code.toLowerCase().replaceAll('-', ' ')} `;

    expect(await findRewardCode(database, typedCode, now)).toMatchObject({
      kind: 'voucher',
      userId: member.id,
      valueCents: 2000,
      state: 'active',
    });
  });

  it('returns null for an unknown code', async () => {
    const { database, now } = await setUpVoucher();

    expect(await findRewardCode(database, 'AAAA-AAAA-AAAA', now)).toBeNull();
  });
});

describe('redeemRewardCode', () => {
  it('shows the voucher as redeemed to the member', async () => {
    const { database, now, member, code } = await setUpVoucher();

    await redeemRewardCode(database, code, now);

    expect((await member.getRewards()).vouchers).toMatchObject([
      { state: 'redeemed', redeemedAt: '2027-01-11T20:41:00.000Z' },
    ]);
  });

  it('succeeds for one of two concurrent redemptions', async () => {
    const { database, now, code } = await setUpVoucher();

    const results = await Promise.allSettled([
      redeemRewardCode(database, code, now),
      redeemRewardCode(database, code, now),
    ]);

    expect(results.map(result => result.reason?.code ?? result.value.state).sort()).toEqual([
      'code_already_redeemed',
      'redeemed',
    ]);
  });

  it('rejects an expired voucher', async () => {
    const { database, code } = await setUpVoucher();

    const redemption = redeemRewardCode(database, code, new Date('2028-01-13T00:00:00+13:00'));

    await expect(redemption).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('removes a benefit pass from the member’s list', async () => {
    const member = await redeemBenefitPass();

    expect((await member.getRewards()).benefitPasses).toEqual([]);
  });

  it('keeps the use of a redeemed benefit pass counted', async () => {
    const member = await redeemBenefitPass();

    expect((await member.getRewards()).benefits).toMatchObject([{ usedCount: 1 }]);
  });
});

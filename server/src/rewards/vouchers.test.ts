import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createRewardsMember } from '../../test/rewards-builders.js';
import { sendConcurrently } from '../../test/send-concurrently.js';
import { createTestContext } from '../../test/test-context.js';
import { redeemRewardCode } from './redemption.service.js';
import { issueRewardCode } from './reward-codes.js';
import { vouchers } from './rewards.table.js';

async function setUpMember(pointsBalance, tierPoints = 0) {
  const testContext = await createTestContext();
  const member = await createRewardsMember(testContext, { pointsBalance, tierPoints });
  return { ...testContext, member };
}

function insertVouchers({ context, member }, voucherCount, issuedAt, redeemedAt = null) {
  const rows = Array.from({ length: voucherCount }, () => ({
    ...issueRewardCode(new Date(issuedAt), 12),
    userId: member.id,
    valueCents: 2000,
    pointsCost: 2000,
    redeemedAt: redeemedAt && new Date(redeemedAt),
  }));
  return context.database.insert(vouchers).values(rows).returning();
}

describe('POST /vouchers/convert', () => {
  it('turns 2,000 of 2,500 points into an active voucher for 12 months', async () => {
    const { member } = await setUpMember(2500);

    const response = await member.convertPoints(2000);

    expect(response.status).toBe(201);
    expect(await member.getRewards()).toMatchObject({
      pointsBalance: 500,
      vouchers: [
        {
          code: expect.stringMatching(/^\w{4}-\w{4}-\w{4}$/),
          valueCents: 2000,
          pointsCost: 2000,
          state: 'active',
          expiresAt: '2028-01-12T10:59:59.999Z',
        },
      ],
    });
  });

  it('accepts a balance that equals the cost', async () => {
    const { member } = await setUpMember(2000);

    expect((await member.convertPoints(2000)).status).toBe(201);
  });

  it('answers 409 and changes nothing when the balance is one point short', async () => {
    const { member } = await setUpMember(1999);

    const response = await member.convertPoints(2000);

    expect(response.body).toMatchObject({ status: 409, code: 'insufficient_points' });
    expect(await member.getRewards()).toMatchObject({ pointsBalance: 1999, vouchers: [] });
  });

  it.each([3000, 20, -2000, '2000', null])('answers 400 for the value %j', async valueCents => {
    const { member } = await setUpMember(20_000);

    expect((await member.convertPoints(valueCents)).status).toBe(400);
  });

  it('makes one voucher from twenty concurrent conversions of 2,500 points', async () => {
    const { context, member } = await setUpMember(2500);

    const responses = await sendConcurrently(context, () => member.convertPoints(2000));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
    expect(await member.getRewards()).toMatchObject({ pointsBalance: 500, vouchers: [{}] });
  });

  it('returns the first voucher for a retried request', async () => {
    const { member } = await setUpMember(4500);
    const key = randomUUID();
    const firstResponse = await member.convertPoints(2000, key);

    const retryResponse = await member.convertPoints(2000, key);

    expect(retryResponse.body).toEqual(firstResponse.body);
    expect(await member.getRewards()).toMatchObject({ pointsBalance: 2500, vouchers: [{}] });
  });

  it('makes one voucher when the retry overlaps the first request', async () => {
    const { member } = await setUpMember(4500);
    const key = randomUUID();

    await Promise.all([member.convertPoints(2000, key), member.convertPoints(2000, key)]);

    expect(await member.getRewards()).toMatchObject({ pointsBalance: 2500, vouchers: [{}] });
  });

  it('keeps the tier and tier points', async () => {
    const { member } = await setUpMember(5000, 5000);

    await member.convertPoints(4000);

    expect(await member.getRewards()).toMatchObject({ tier: 'Gold', tierPoints: 5000 });
  });

  it('takes the validity from VOUCHER_VALIDITY_MONTHS', async () => {
    const testContext = await createTestContext({ environment: { VOUCHER_VALIDITY_MONTHS: '36' } });
    const member = await createRewardsMember(testContext, { pointsBalance: 2000 });

    const response = await member.convertPoints(2000);

    expect(response.body.expiresAt).toBe('2030-01-12T10:59:59.999Z');
  });
});

describe('GET /rewards', () => {
  it('gives each denomination its cost and shortfall', async () => {
    const { member } = await setUpMember(2500);

    expect((await member.getRewards()).denominations).toEqual([
      { valueCents: 2000, pointsCost: 2000, pointsShortfall: 0 },
      { valueCents: 4000, pointsCost: 4000, pointsShortfall: 1500 },
      { valueCents: 10_000, pointsCost: 10_000, pointsShortfall: 7500 },
    ]);
  });

  it.each([
    ['2028-01-12T23:59:59+13:00', 'active'],
    ['2028-01-13T00:00:00+13:00', 'expired'],
  ])('at %s lists a voucher from 12 January 2027 as %s', async (time, expectedState) => {
    const { member, clock } = await setUpMember(2000);
    await member.convertPoints(2000);

    clock.set(time);

    expect((await member.getRewards()).vouchers).toMatchObject([{ state: expectedState }]);
  });

  it('lists at most 50 redeemed or expired vouchers', async () => {
    const testContext = await setUpMember(0);
    await insertVouchers(testContext, 30, '2025-06-01');
    await insertVouchers(testContext, 30, '2026-06-01', '2026-07-01');

    expect((await testContext.member.getRewards()).vouchers).toHaveLength(50);
  });

  it('lists every active voucher, however many newer ones were redeemed', async () => {
    const testContext = await setUpMember(0);
    await insertVouchers(testContext, 60, '2026-03-01');
    await insertVouchers(testContext, 60, '2026-06-01', '2026-07-01');

    const rewards = await testContext.member.getRewards();

    expect(rewards.vouchers.filter(({ state }) => state === 'active')).toHaveLength(60);
  });

  it('lists an old voucher that was redeemed most recently', async () => {
    const testContext = await setUpMember(0);
    const [{ code }] = await insertVouchers(testContext, 1, '2026-03-01');
    await insertVouchers(testContext, 50, '2026-06-01', '2026-07-01');

    await redeemRewardCode(testContext.context.database, code, testContext.clock.now());

    const rewards = await testContext.member.getRewards();
    expect(rewards.vouchers.at(-1)).toMatchObject({ code, state: 'redeemed' });
  });

  it('omits another member’s vouchers', async () => {
    const testContext = await setUpMember(2000);
    const otherMember = await createRewardsMember(testContext);

    await testContext.member.convertPoints(2000);

    expect((await otherMember.getRewards()).vouchers).toEqual([]);
  });
});

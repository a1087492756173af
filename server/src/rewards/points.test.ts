import { describe, expect, it } from 'vitest';
import { createRewardsMember } from '../../test/rewards-builders.js';
import { createTestContext } from '../../test/test-context.js';
import { adjustPoints, awardPoints, recordPurchase } from './points.service.js';

async function setUpMember(openingTotals = {}) {
  const testContext = await createTestContext();
  const member = await createRewardsMember(testContext, openingTotals);
  const entry = { userId: member.id, description: 'Harbour Roast', now: testContext.clock.now() };
  return { testContext, database: testContext.context.database, member, entry };
}

describe('awardPoints', () => {
  it('awards one point and one tier point per whole dollar', async () => {
    const { database, member, entry } = await setUpMember();

    await awardPoints(database, { ...entry, amountCents: 8599, reference: 'booking:1' });

    expect(await member.getRewards()).toMatchObject({ pointsBalance: 85, tierPoints: 85 });
  });

  it('awards a reference once across concurrent calls', async () => {
    const { database, member, entry } = await setUpMember();
    const award = { ...entry, amountCents: 8500, reference: 'booking:1' };

    await Promise.all(Array.from({ length: 5 }, () => awardPoints(database, award)));

    expect((await member.getRewards()).pointsBalance).toBe(85);
  });

  it('raises the tier at its threshold', async () => {
    const { database, member, entry } = await setUpMember({ tierPoints: 999 });

    await awardPoints(database, { ...entry, amountCents: 100, reference: 'booking:1' });

    expect((await member.getRewards()).tier).toBe('Silver');
  });
});

describe('recordPurchase', () => {
  it('rejects a receipt that was recorded for another member with other spacing', async () => {
    const { testContext, database, entry } = await setUpMember();
    const otherMember = await createRewardsMember(testContext);
    await recordPurchase(database, { ...entry, amountCents: 1200, receiptReference: 'HR-1042' });

    const repeat = recordPurchase(database, {
      ...entry,
      userId: otherMember.id,
      amountCents: 1200,
      receiptReference: ' hr 1042',
    });

    await expect(repeat).rejects.toMatchObject({ code: 'receipt_already_recorded' });
  });

  it('rejects an amount under one dollar', async () => {
    const { database, entry } = await setUpMember();

    const purchase = recordPurchase(database, { ...entry, amountCents: 99, receiptReference: '1' });

    await expect(purchase).rejects.toMatchObject({ code: 'purchase_too_small' });
  });

  it('rejects a receipt reference with no letter or digit', async () => {
    const { database, entry } = await setUpMember();

    const purchase = recordPurchase(database, {
      ...entry,
      amountCents: 500,
      receiptReference: '-',
    });

    await expect(purchase).rejects.toMatchObject({ code: 'receipt_reference_invalid' });
  });
});

describe('adjustPoints', () => {
  it('changes only the balance by default', async () => {
    const { database, entry } = await setUpMember({ pointsBalance: 100, tierPoints: 100 });

    expect(await adjustPoints(database, { ...entry, delta: 2000 })).toEqual({
      pointsBalance: 2100,
      tierPoints: 100,
      tier: 'Base',
    });
  });

  it('lowers the tier when it removes tier points', async () => {
    const { database, entry } = await setUpMember({ pointsBalance: 1000, tierPoints: 1000 });

    const account = await adjustPoints(database, { ...entry, delta: -1, tierPointsDelta: -1 });

    expect(account.tier).toBe('Base');
  });

  it('rejects a deduction that exceeds the balance', async () => {
    const { database, entry } = await setUpMember({ pointsBalance: 100 });

    await expect(adjustPoints(database, { ...entry, delta: -101 })).rejects.toMatchObject({
      code: 'insufficient_points',
    });
  });
});

describe('GET /rewards/transactions', () => {
  it('pages newest first, unaffected by a transaction that arrives between pages', async () => {
    const { database, member, entry } = await setUpMember({ pointsBalance: 1 });
    await adjustPoints(database, { ...entry, delta: 2 });
    await adjustPoints(database, { ...entry, delta: 3 });

    const firstPage = (await member.sendGet('/rewards/transactions?limit=2')).body;
    await adjustPoints(database, { ...entry, delta: 4 });
    const secondPath = `/rewards/transactions?limit=2&cursor=${firstPage.nextCursor}`;
    const secondPage = (await member.sendGet(secondPath)).body;

    expect(firstPage.transactions).toMatchObject([{ delta: 3 }, { delta: 2 }]);
    expect(secondPage).toMatchObject({ transactions: [{ delta: 1 }], nextCursor: null });
  });

  it('omits another member’s transactions', async () => {
    const { testContext, member } = await setUpMember({ pointsBalance: 100 });
    await createRewardsMember(testContext, { pointsBalance: 7 });

    const { body } = await member.sendGet('/rewards/transactions');

    expect(body.transactions).toMatchObject([{ delta: 100 }]);
  });

  it.each(['cursor=abc', 'cursor=1e30', 'limit=0', 'limit=101'])(
    'answers 400 for %s',
    async query => {
      const { member } = await setUpMember();

      expect((await member.sendGet(`/rewards/transactions?${query}`)).status).toBe(400);
    },
  );
});

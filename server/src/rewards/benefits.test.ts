import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createBenefit, createRewardsMember } from '../../test/rewards-builders.js';
import { sendConcurrently } from '../../test/send-concurrently.js';
import { createTestContext } from '../../test/test-context.js';
import { awardPoints } from './points.service.js';

async function setUpBenefit(overrides = {}) {
  const testContext = await createTestContext();
  const member = await createRewardsMember(testContext);
  const benefit = await createBenefit(testContext.context, overrides);
  return { ...testContext, member, benefit };
}

describe('POST /benefits/{id}/use', () => {
  it('counts the use', async () => {
    const { member, benefit } = await setUpBenefit({ usesPerYear: 2 });

    await member.requestBenefitPass(benefit.id);

    expect((await member.getRewards()).benefits).toMatchObject([{ usedCount: 1, usesPerYear: 2 }]);
  });

  it('issues an active pass with a code', async () => {
    const { member, benefit } = await setUpBenefit();

    const response = await member.requestBenefitPass(benefit.id);

    expect((await member.getRewards()).benefitPasses).toMatchObject([
      { title: 'Barista coffee', code: response.body.code, state: 'active' },
    ]);
  });

  it('answers 409 when the year’s uses are spent', async () => {
    const { member, benefit } = await setUpBenefit();
    await member.requestBenefitPass(benefit.id);

    const response = await member.requestBenefitPass(benefit.id);

    expect(response.body).toMatchObject({ status: 409, code: 'benefit_used_up' });
  });

  it('gives the last use to one of twenty concurrent requests', async () => {
    const { context, member, benefit } = await setUpBenefit({ usesPerYear: 2 });
    await member.requestBenefitPass(benefit.id);

    const responses = await sendConcurrently(context, () => member.requestBenefitPass(benefit.id));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
  });

  it('leaves another member’s allowance unchanged', async () => {
    const testContext = await setUpBenefit();
    const { member, benefit } = testContext;
    const otherMember = await createRewardsMember(testContext);

    await Promise.all(Array.from({ length: 5 }, () => member.requestBenefitPass(benefit.id)));

    expect(await otherMember.getRewards()).toMatchObject({
      benefits: [{ usedCount: 0 }],
      benefitPasses: [],
    });
  });

  it('spends one use on a retried request', async () => {
    const { member, benefit } = await setUpBenefit({ usesPerYear: 2 });
    const key = randomUUID();
    await member.requestBenefitPass(benefit.id, key);

    await member.requestBenefitPass(benefit.id, key);

    expect((await member.getRewards()).benefits).toMatchObject([{ usedCount: 1 }]);
  });

  it.each([
    ['2027-12-31T23:59:00+13:00', 409],
    ['2028-01-01T00:00:00+13:00', 201],
  ])('at %s answers %i after the last use of 2027', async (time, expectedStatus) => {
    const { member, benefit, clock } = await setUpBenefit();
    await member.requestBenefitPass(benefit.id);

    clock.set(time);

    expect((await member.requestBenefitPass(benefit.id)).status).toBe(expectedStatus);
  });

  it('answers 404 for a benefit of a higher tier', async () => {
    const { member, benefit } = await setUpBenefit({ tier: 'Gold' });

    expect((await member.requestBenefitPass(benefit.id)).status).toBe(404);
  });

  it('answers 404 for an archived benefit', async () => {
    const { member, benefit } = await setUpBenefit({ archivedAt: new Date('2027-01-01') });

    expect((await member.requestBenefitPass(benefit.id)).status).toBe(404);
  });

  it('keeps an issued pass when the member changes tier', async () => {
    const { member, benefit, context, clock } = await setUpBenefit();
    await member.requestBenefitPass(benefit.id);

    await awardPoints(context.database, {
      userId: member.id,
      amountCents: 100_000,
      reference: 'booking:1',
      description: 'Valet parking',
      now: clock.now(),
    });

    expect(await member.getRewards()).toMatchObject({ tier: 'Silver', benefitPasses: [{}] });
  });
});

describe('GET /rewards/tiers', () => {
  it('lists every tier with its threshold and benefits to a guest', async () => {
    const { api } = await setUpBenefit({ tier: 'Gold', title: 'Lounge visit' });

    const response = await api.get('/rewards/tiers');

    expect(response.body.tiers).toMatchObject([
      { tier: 'Base', minTierPoints: 0, benefits: [] },
      { tier: 'Silver', minTierPoints: 1000, benefits: [] },
      { tier: 'Gold', minTierPoints: 5000, benefits: [{ title: 'Lounge visit' }] },
      { tier: 'Platinum', minTierPoints: 15_000, benefits: [] },
    ]);
  });
});

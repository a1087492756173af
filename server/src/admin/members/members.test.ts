import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAdminContext, getPageText, signInStaff } from '../../../test/admin-client.js';
import { createBenefit, createRewardsMember } from '../../../test/rewards-builders.js';

const PURCHASE = { amountCents: '$42.50', receiptReference: 'HR-20418' };

/** Has a retailer, and a member with 2,500 points and no tier points. */
async function createMemberContext() {
  const testContext = await createAdminContext();
  const member = await createRewardsMember(testContext, { pointsBalance: 2500 });
  const { body: user } = await member.sendGet('/me');
  const memberPath = `/members/${user.memberNumber}`;
  return {
    ...testContext,
    member,
    user,
    memberPath,
    retailer: await signInStaff(testContext, { role: 'retailer' }),
    adjustPoints: values =>
      testContext.operator.post(`${memberPath}/adjustments`, {
        reason: 'Goodwill',
        submissionId: randomUUID(),
        ...values,
      }),
  };
}

describe('member lookup', () => {
  it('accepts a number with a space', async () => {
    const { retailer, user, memberPath } = await createMemberContext();

    const response = await retailer.get(`/members?q=${user.memberNumber.replace(/\d{4}/, '$&+')}`);

    expect(response.headers.location).toBe(`/admin${memberPath}`);
  });

  it('accepts an email from an operator', async () => {
    const { operator, user } = await createMemberContext();

    await operator.get(`/members?q=${user.email}`).expect(303);
  });

  it('does not accept an email from a retailer', async () => {
    const { retailer, user } = await createMemberContext();

    await retailer.get(`/members?q=${user.email}`).expect(404);
  });

  it('shows a retailer neither the email nor the balance', async () => {
    const { retailer, memberPath } = await createMemberContext();

    const { text } = await retailer.get(memberPath).expect(200);

    expect(text).not.toMatch(/@example\.com|2,500/);
  });
});

describe('recording a purchase', () => {
  it('awards a point per whole dollar', async () => {
    const { retailer, member, memberPath } = await createMemberContext();

    await retailer.post(`${memberPath}/purchases`, PURCHASE);

    expect(await member.getRewards()).toMatchObject({ pointsBalance: 2542, tierPoints: 42 });
  });

  it('refuses a receipt that was already recorded', async () => {
    const { retailer, memberPath } = await createMemberContext();
    await retailer.post(`${memberPath}/purchases`, PURCHASE);

    const repeat = { ...PURCHASE, receiptReference: 'hr 20418' };
    const response = await retailer.post(`${memberPath}/purchases`, repeat).expect(409);

    expect(getPageText(response)).toContain('Receipt reference: This receipt has already earned');
  });

  it('leaves no audit entry for a refused receipt', async () => {
    const { retailer, memberPath, listAuditEntries } = await createMemberContext();

    await retailer.post(`${memberPath}/purchases`, PURCHASE);
    await retailer.post(`${memberPath}/purchases`, PURCHASE);

    expect(await listAuditEntries()).toMatchObject([{ action: 'Recorded purchase' }]);
  });
});

describe('adjusting points', () => {
  it('changes only the balance by default', async () => {
    const { adjustPoints, member } = await createMemberContext();

    await adjustPoints({ points: '-500' });

    expect(await member.getRewards()).toMatchObject({ pointsBalance: 2000, tierPoints: 0 });
  });

  it('can change the tier', async () => {
    const { adjustPoints, member } = await createMemberContext();

    await adjustPoints({ points: '1,000', changesTierPoints: 'on' });

    expect((await member.getRewards()).tier).toBe('Silver');
  });

  it('requires a reason', async () => {
    const { adjustPoints } = await createMemberContext();

    const response = await adjustPoints({ points: '100', reason: '' });

    expect(getPageText(response)).toContain('Reason: Enter the reason.');
  });

  it('refuses to take more than the balance', async () => {
    const { adjustPoints } = await createMemberContext();

    const response = await adjustPoints({ points: '-2501' });

    expect(getPageText(response)).toContain('Points: That is more points than the member has.');
  });

  it('applies a repeated submission once', async () => {
    const { adjustPoints, member } = await createMemberContext();
    const values = { points: '100', submissionId: randomUUID() };

    await Promise.all([adjustPoints(values), adjustPoints(values)]);

    expect((await member.getRewards()).pointsBalance).toBe(2600);
  });
});

describe('redeeming a code', () => {
  async function createVoucherContext() {
    const testContext = await createMemberContext();
    return { ...testContext, code: (await testContext.member.convertPoints(2000)).body.code };
  }

  it('shows that a code typed in lower case is valid', async () => {
    const { retailer, code } = await createVoucherContext();

    const text = await retailer.getText(`/redeem?code=${code.toLowerCase()}`);

    expect(text).toContain(`$20.00 voucher ${code} Valid`);
  });

  it('does not use a code that is only checked', async () => {
    const { retailer, member, code } = await createVoucherContext();

    await retailer.get(`/redeem?code=${code}`).expect(200);

    expect((await member.getRewards()).vouchers[0].state).toBe('active');
  });

  it('succeeds once for two concurrent redemptions', async () => {
    const { retailer, operator, code } = await createVoucherContext();

    const responses = await Promise.all(
      [retailer, operator].map(client => client.post('/redeem', { code })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([303, 409]);
  });

  it('refuses an expired voucher', async () => {
    const testContext = await createVoucherContext();
    testContext.clock.set('2028-01-13T00:00:00+13:00');
    const retailer = await signInStaff(testContext, { role: 'retailer' });

    const response = await retailer.post('/redeem', { code: testContext.code }).expect(409);

    expect(getPageText(response)).toContain('This code has expired');
  });

  it('redeems a benefit code', async () => {
    const { retailer, member, context } = await createMemberContext();
    const { body: pass } = await member.requestBenefitPass((await createBenefit(context)).id);

    await retailer.post('/redeem', { code: pass.code });

    expect(await retailer.getText(`/redeem?code=${pass.code}`)).toContain(
      `Barista coffee ${pass.code} Redeemed`,
    );
  });
});

import { describe, expect, it } from 'vitest';
import { createAdminContext, getPageText } from '../../../test/admin-client.js';

/** Starts with an international wait of 14 minutes, published at 09:41. */
async function createScreeningContext() {
  const testContext = await createAdminContext();
  const publishWait = values =>
    testContext.operator.post('/screening', { terminal: 'I', ...values });
  await publishWait({ waitMin: 14 }).expect(303);
  return {
    ...testContext,
    publishWait,
    getScreeningTime: async () => (await testContext.api.get('/screening')).body.screeningTimes[0],
  };
}

describe('publishing a wait', () => {
  it('applies a change of 30 minutes at once', async () => {
    const { publishWait, getScreeningTime } = await createScreeningContext();

    await publishWait({ typedWaitMin: '44' });

    expect((await getScreeningTime()).waitMin).toBe(44);
  });

  it('asks before a change of 31 minutes', async () => {
    const { publishWait } = await createScreeningContext();

    const response = await publishWait({ typedWaitMin: '45' });

    expect(getPageText(response)).toContain('leave up to 31 minutes earlier');
  });

  it('does not apply an unconfirmed large change', async () => {
    const { publishWait, getScreeningTime } = await createScreeningContext();

    await publishWait({ typedWaitMin: '45' });

    expect((await getScreeningTime()).waitMin).toBe(14);
  });

  it('asks before a large drop', async () => {
    const { publishWait } = await createScreeningContext();
    await publishWait({ waitMin: 40 });

    const response = await publishWait({ waitMin: 5 });

    expect(getPageText(response)).toContain('leave up to 35 minutes later');
  });

  it('applies a confirmed large change', async () => {
    const { publishWait, getScreeningTime } = await createScreeningContext();

    await publishWait({ waitMin: 45, shownWaitMin: 14 });

    expect((await getScreeningTime()).waitMin).toBe(45);
  });

  it('asks for a wait when none was chosen', async () => {
    const { publishWait } = await createScreeningContext();

    const response = await publishWait({ typedWaitMin: '' }).expect(400);

    expect(getPageText(response)).toContain('Choose a wait, or type one.');
  });

  it('says that an invalid wait was not published', async () => {
    const { publishWait } = await createScreeningContext();

    const response = await publishWait({ typedWaitMin: '2.5' }).expect(400);

    expect(getPageText(response)).toContain('Not published. Enter a whole number from 0 to 240.');
  });

  it('records the previous and the new wait', async () => {
    const { publishWait, listAuditEntries } = await createScreeningContext();

    await publishWait({ waitMin: 25 });

    expect((await listAuditEntries())[0].details).toEqual([
      { label: 'Wait', previousValue: '14 min', value: '25 min' },
    ]);
  });
});

describe('confirming that a wait still holds', () => {
  it('renews its time', async () => {
    const { publishWait, getScreeningTime, clock } = await createScreeningContext();
    clock.advanceMinutes(25);

    await publishWait({ waitMin: 14, shownWaitMin: 14 });

    expect((await getScreeningTime()).updatedAt).toBe('2027-01-11T21:06:00.000Z');
  });

  it('does not undo a wait that was published since the page loaded', async () => {
    const { publishWait, getScreeningTime } = await createScreeningContext();
    await publishWait({ waitMin: 40 });

    await publishWait({ waitMin: 14, shownWaitMin: 14 }).expect(409);

    expect((await getScreeningTime()).waitMin).toBe(40);
  });
});

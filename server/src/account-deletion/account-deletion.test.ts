import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requestResetCode, signIn } from '../../test/auth-requests.js';
import { buildItinerary } from '../../test/build-itinerary.js';
import { createMember } from '../../test/create-member.js';
import { dumpDatabase } from '../../test/dump-database.js';
import { insertFlight } from '../../test/insert-flight.js';
import { createParkingContext } from '../../test/parking-context.js';
import { adjustPoints } from '../rewards/points.service.js';

/** Creates a member with 2,500 points, a $20 voucher, a journey and a $60 booking. */
async function setUpActiveMember() {
  const testContext = await createParkingContext();
  const { api, clock, context, member } = testContext;
  const flight = await insertFlight(context);
  await adjustPoints(context.database, {
    userId: member.id,
    delta: 4500,
    description: 'Opening balance',
    now: clock.now(),
  });
  await api
    .post('/vouchers/convert')
    .set({ ...member.headers, 'Idempotency-Key': randomUUID() })
    .send({ valueCents: 2000 })
    .expect(201);
  await api.put(`/itineraries/${flight.id}`).set(member.headers).send(buildItinerary()).expect(204);
  await testContext.bookAndPay();

  const deleteAccount = password => api.delete('/me').set(member.headers).send({ password });
  return { ...testContext, deleteAccount };
}

describe('GET /me/deletion-preview', () => {
  it('lists the refunds and what would be lost', async () => {
    const { api, member } = await setUpActiveMember();

    const response = await api.get('/me/deletion-preview').set(member.headers);

    expect(response.body).toMatchObject({
      refundedBookings: [{ totalCents: 6000 }],
      refundTotalCents: 6000,
      parkedBookings: [],
      pointsBalance: 2500,
      activeVoucherCount: 1,
      activeVoucherValueCents: 2000,
      followCount: 1,
      itineraryCount: 1,
    });
  });

  it("contains nothing of another member's", async () => {
    const { api, context } = await setUpActiveMember();
    const otherMember = await createMember(context);

    const response = await api.get('/me/deletion-preview').set(otherMember.headers);

    expect(response.body).toMatchObject({
      refundedBookings: [],
      activeVoucherCount: 0,
      followCount: 0,
    });
  });
});

describe('DELETE /me', () => {
  it('keeps the account when the password is wrong', async () => {
    const { api, member, deleteAccount } = await setUpActiveMember();

    await deleteAccount('not the password').expect(403);

    expect((await signIn(api, member)).status).toBe(200);
  });

  it('refunds a future booking', async () => {
    const { context, member, deleteAccount, runParkingJobs } = await setUpActiveMember();

    await deleteAccount(member.password).expect(204);
    await runParkingJobs();

    const { rows } = await context.database.$client.query('select state from bookings');
    expect(rows).toEqual([{ state: 'refunded' }]);
  });

  it("leaves none of the member's personal data in the database", async () => {
    const testContext = await setUpActiveMember();
    const { context, member } = testContext;
    await requestResetCode(testContext, member.email);

    await testContext.deleteAccount(member.password).expect(204);
    await testContext.runParkingJobs();
    await testContext.runDueJobs();

    const dump = await dumpDatabase(context);
    const personalValues = [member.id, member.email, member.name, 'KWI482', 'Queen Street'];
    expect(personalValues.filter(value => dump.includes(value))).toEqual([]);
  });
});

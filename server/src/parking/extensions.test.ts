import { describe, expect, it } from 'vitest';
import { createParkingContext, STAY } from '../../test/parking-context.js';
import { parkingProducts } from './parking.table.js';

const ORIGINAL_EXIT = '2027-01-22T21:00:00.000Z';
const LATER_EXIT = '2027-01-23T12:00:00.000Z';
const FIFTEEN_HOURS_MORE = { exitAt: LATER_EXIT, expectedAmountCents: 2000 };

/** Books 72 hours, and starts a 15-hour extension whose payment has `outcome`. */
async function createExtension(outcome) {
  const testContext = await createParkingContext();
  const { id } = await testContext.bookAndPay();
  await testContext.extend(id, FIFTEEN_HOURS_MORE).expect(200);
  return { ...testContext, id, intentId: await testContext.pay(id, outcome) };
}

describe('GET /bookings/{id}/extension-quote', () => {
  it('prices 15 hours more on a 72-hour stay at $20', async () => {
    const { bookAndPay, quoteExtension } = await createParkingContext();
    const { id } = await bookAndPay();

    const { body } = await quoteExtension(id, LATER_EXIT);

    expect(body).toEqual({ amountCents: 2000, addedDayCount: 1, totalCents: 8000 });
  });

  it("uses the booking's own rate after the rate changes", async () => {
    const { bookAndPay, quoteExtension, context } = await createParkingContext();
    const { id } = await bookAndPay();
    await context.database.update(parkingProducts).set({ ratePerDayCents: 9900 });

    expect((await quoteExtension(id, LATER_EXIT)).body.amountCents).toBe(2000);
  });

  it.each([
    ['the current exit', STAY.exitAt, 400],
    ['30 days after entry', '2027-02-19T10:00:00+13:00', 200],
    ['30 days and one minute after entry', '2027-02-19T10:01:00+13:00', 400],
  ])('handles an exit at %s', async (_name, exitAt, expectedStatus) => {
    const { bookAndPay, quoteExtension } = await createParkingContext();
    const { id } = await bookAndPay();

    expect((await quoteExtension(id, exitAt)).status).toBe(expectedStatus);
  });
});

describe('POST /bookings/{id}/extensions', () => {
  it('extends the booking once the difference is captured', async () => {
    const { id, confirm, paymentGateway } = await createExtension('captured');

    const { body } = await confirm(id);

    expect(body).toMatchObject({ exitAt: LATER_EXIT, totalCents: 8000, billableDayCount: 4 });
    expect(await paymentGateway.listIntents()).toMatchObject([
      { amountCents: 6000 },
      { amountCents: 2000 },
    ]);
  });

  it('leaves the booking unchanged after a decline', async () => {
    const { id, confirm, listBookings } = await createExtension('declined');

    await confirm(id).expect(402);

    expect(await listBookings()).toMatchObject([
      { state: 'confirmed', exitAt: ORIGINAL_EXIT, totalCents: 6000, pendingPayment: null },
    ]);
  });

  it('extends at once within the days already paid', async () => {
    const { bookAndPay, extend } = await createParkingContext();
    const { id } = await bookAndPay({ exitAt: '2027-01-23T08:00:00+13:00' });

    const { body } = await extend(id, { exitAt: STAY.exitAt, expectedAmountCents: 0 });

    expect(body).toMatchObject({ exitAt: ORIGINAL_EXIT, totalCents: 6000, pendingPayment: null });
  });

  it('refuses an amount that differs from the price', async () => {
    const { bookAndPay, extend } = await createParkingContext();
    const { id } = await bookAndPay();

    const { body } = await extend(id, { exitAt: LATER_EXIT, expectedAmountCents: 0 });

    expect(body.code).toBe('price_changed');
  });

  it('refuses a second extension while one is being paid', async () => {
    const { id, extend } = await createExtension('timeout');

    expect((await extend(id, FIFTEEN_HOURS_MORE)).body.code).toBe('payment_in_progress');
  });

  it('refuses from the exit time', async () => {
    const { bookAndPay, extend, clock } = await createParkingContext();
    const { id } = await bookAndPay();
    clock.set(STAY.exitAt);

    expect((await extend(id, FIFTEEN_HOURS_MORE)).body.code).toBe('booking_not_active');
  });

  it('applies a capture that arrives after the original exit, within the hold', async () => {
    const { bookAndPay, extend, pay, listBookings, clock, runParkingJobs, paymentGateway } =
      await createParkingContext();
    const { id } = await bookAndPay();
    clock.set('2027-01-23T09:55:00+13:00');
    await extend(id, FIFTEEN_HOURS_MORE);
    const intentId = await pay(id, 'timeout');
    clock.advanceMinutes(10);
    await runParkingJobs();

    await paymentGateway.setOutcome(intentId, 'captured');
    await runParkingJobs();

    expect(await listBookings()).toMatchObject([{ state: 'confirmed', exitAt: LATER_EXIT }]);
  });

  it('refunds a capture that arrives after the hold', async () => {
    const { intentId, listBookings, clock, runParkingJobs, paymentGateway } =
      await createExtension('timeout');
    clock.advanceMinutes(15);
    await runParkingJobs();

    await paymentGateway.setOutcome(intentId, 'captured');
    await runParkingJobs();

    expect(await listBookings()).toMatchObject([{ state: 'confirmed', exitAt: ORIGINAL_EXIT }]);
    expect(await paymentGateway.listIntents()).toMatchObject([
      { refundedCents: 0 },
      { refundedCents: 2000 },
    ]);
  });

  it('refunds both payments on a later cancellation', async () => {
    const { id, confirm, cancel, paymentGateway } = await createExtension('captured');
    await confirm(id);

    expect((await cancel(id)).body.state).toBe('refunded');
    expect(await paymentGateway.listIntents()).toMatchObject([
      { refundedCents: 6000 },
      { refundedCents: 2000 },
    ]);
  });
});

import { describe, expect, it } from 'vitest';
import { createParkingContext } from '../../test/parking-context.js';
import { listBookingPayments, listPaymentsInState } from '../payments/payments.service.js';
import { applyIntentStatus } from './reconciliation.service.js';

async function captureAfterHoldExpiry() {
  const testContext = await createParkingContext();
  const { holdBooking, pay, clock, runParkingJobs, runDueJobs, paymentGateway } = testContext;
  const intentId = await pay((await holdBooking()).id, 'timeout');
  clock.advanceMinutes(15);
  await runParkingJobs();

  await paymentGateway.setOutcome(intentId, 'captured');
  await runParkingJobs();
  await runDueJobs();
  return testContext;
}

describe('reconcilePayments', () => {
  it('confirms a payment that the app never asked about', async () => {
    const { holdBooking, pay, listBookings, runParkingJobs } = await createParkingContext();
    await pay((await holdBooking()).id, 'captured');

    await runParkingJobs();

    expect(await listBookings()).toMatchObject([{ state: 'confirmed' }]);
  });

  it.each([
    [14, 1],
    [15, 0],
  ])('after %i minutes leaves %i pending bookings', async (minutes, expectedCount) => {
    const { holdBooking, pay, listBookings, clock, runParkingJobs } = await createParkingContext();
    await pay((await holdBooking()).id, 'timeout');
    clock.advanceMinutes(minutes);

    await runParkingJobs();

    expect(await listBookings()).toHaveLength(expectedCount);
  });

  it('refunds a capture that arrives after the booking was deleted', async () => {
    const { paymentGateway } = await captureAfterHoldExpiry();

    expect(await paymentGateway.listIntents()).toMatchObject([{ refundedCents: 6000 }]);
  });

  it('emails the member about the refund of a late capture', async () => {
    const { sentMails } = await captureAfterHoldExpiry();

    expect(sentMails).toMatchObject([{ subject: 'We’ve refunded $60.00' }]);
  });

  it('emails the member when a payment that was being checked fails', async () => {
    const { holdBooking, pay, runParkingJobs, runDueJobs, paymentGateway, sentMails } =
      await createParkingContext();
    const intentId = await pay((await holdBooking()).id, 'timeout');
    await runParkingJobs();

    await paymentGateway.setOutcome(intentId, 'declined');
    await runParkingJobs();
    await runDueJobs();

    expect(sentMails).toMatchObject([{ subject: 'Your parking wasn’t booked' }]);
  });

  it('refunds a capture that it first sees after the entry time', async () => {
    const { holdBooking, pay, clock, runParkingJobs, paymentGateway } =
      await createParkingContext();
    await pay((await holdBooking()).id, 'captured');
    clock.set('2027-01-20T10:00:00+13:00');

    await runParkingJobs();

    expect(await paymentGateway.listIntents()).toMatchObject([{ refundedCents: 6000 }]);
  });

  it('moves a checked payment that has no intent behind an unchecked one', async () => {
    const { holdBooking, context, runParkingJobs } = await createParkingContext();
    const checkedBooking = await holdBooking();
    await runParkingJobs();

    const uncheckedBooking = await holdBooking();

    expect(await listPaymentsInState(context.database, 'open')).toMatchObject([
      { bookingId: uncheckedBooking.id },
      { bookingId: checkedBooking.id },
    ]);
  });

  it('never overwrites a capture with a later result', async () => {
    const { bookAndPay, context } = await createParkingContext();
    const { id } = await bookAndPay();
    const [payment] = await listBookingPayments(context.database, id);

    await applyIntentStatus(context, payment, 'declined');

    expect(await listBookingPayments(context.database, id)).toMatchObject([{ state: 'captured' }]);
  });
});

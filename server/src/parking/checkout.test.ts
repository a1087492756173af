import { describe, expect, it, vi } from 'vitest';
import { createParkingContext } from '../../test/parking-context.js';
import { listBookingPayments } from '../payments/payments.service.js';
import { applyIntentStatus } from './reconciliation.service.js';

const GATEWAY_ERROR = new Error('Gateway unreachable');

describe('POST /bookings/{id}/confirm', () => {
  it('confirms a booking whose payment was captured', async () => {
    const { holdBooking, pay, confirm } = await createParkingContext();
    const { id } = await holdBooking();
    const intentId = await pay(id, 'captured');

    const { body } = await confirm(id);

    expect(body).toMatchObject({ state: 'confirmed', paymentRef: intentId, pendingPayment: null });
  });

  it('emails one receipt with the code and the GST', async () => {
    const { bookAndPay, confirm, runDueJobs, sentMails } = await createParkingContext();
    const { id, code } = await bookAndPay();
    await confirm(id);

    await runDueJobs();

    expect(sentMails).toHaveLength(1);
    expect(sentMails[0].text).toContain(code);
    expect(sentMails[0].text).toMatch(/GST included\W+\$7\.83/);
  });

  it('confirms nothing without a payment', async () => {
    const { holdBooking, requestIntent, confirm } = await createParkingContext();
    const { id } = await holdBooking();
    await requestIntent(id);

    expect((await confirm(id)).body.state).toBe('pending');
  });

  it('deletes a declined booking at once', async () => {
    const { holdBooking, pay, confirm, listBookings } = await createParkingContext();
    const { id } = await holdBooking();
    await pay(id, 'declined');

    await confirm(id).expect(402);

    expect(await listBookings()).toEqual([]);
  });

  it('reports a decline that a job found first', async () => {
    const { holdBooking, pay, confirm, runParkingJobs } = await createParkingContext();
    const { id } = await holdBooking();
    await pay(id, 'declined');
    await runParkingJobs();

    expect((await confirm(id)).body.code).toBe('payment_declined');
  });

  it('reports a timed-out payment as processing', async () => {
    const { holdBooking, pay, confirm } = await createParkingContext();
    const { id } = await holdBooking();
    await pay(id, 'timeout');

    const { body } = await confirm(id);

    expect(body).toMatchObject({ state: 'pending', pendingPayment: { isProcessing: true } });
  });

  it('leaves the booking pending while the gateway is unreachable', async () => {
    const { holdBooking, pay, confirm, paymentGateway } = await createParkingContext();
    const { id } = await holdBooking();
    await pay(id, 'captured');
    vi.spyOn(paymentGateway, 'getIntentStatus').mockRejectedValue(GATEWAY_ERROR);

    expect((await confirm(id)).body.state).toBe('pending');
  });
});

describe('POST /bookings/{id}/payment-intent', () => {
  it('refuses a second charge for a confirmed booking', async () => {
    const { bookAndPay, requestIntent } = await createParkingContext();
    const { id } = await bookAndPay();

    expect((await requestIntent(id)).body.code).toBe('no_payment_due');
  });

  it('refuses an expired hold', async () => {
    const { holdBooking, requestIntent, clock } = await createParkingContext();
    const { id } = await holdBooking();
    clock.advanceMinutes(15);

    expect((await requestIntent(id)).body.code).toBe('no_payment_due');
  });

  it('is 503 while the gateway is unreachable', async () => {
    const { holdBooking, requestIntent, paymentGateway } = await createParkingContext();
    const { id } = await holdBooking();
    vi.spyOn(paymentGateway, 'createIntent').mockRejectedValue(GATEWAY_ERROR);

    expect((await requestIntent(id).expect(503)).body.code).toBe('gateway_unreachable');
  });
});

describe('DELETE /bookings/{id}/payment-intent', () => {
  it('deletes an unpaid booking and cancels its intent', async () => {
    const { holdBooking, requestIntent, abandon, listBookings, paymentGateway } =
      await createParkingContext();
    const { id } = await holdBooking();
    await requestIntent(id);

    await abandon(id).expect(204);

    expect(await listBookings()).toEqual([]);
    expect(await paymentGateway.listIntents()).toMatchObject([{ status: 'cancelled' }]);
  });

  it.each([
    ['timeout', 'pending'],
    ['captured', 'confirmed'],
  ])('refuses after a %s payment, and leaves the booking %s', async (outcome, expectedState) => {
    const { holdBooking, pay, abandon, listBookings } = await createParkingContext();
    const { id } = await holdBooking();
    await pay(id, outcome);

    await abandon(id).expect(409);

    expect(await listBookings()).toMatchObject([{ state: expectedState }]);
  });

  it('refuses after a job has confirmed the payment', async () => {
    const { holdBooking, pay, abandon, runParkingJobs } = await createParkingContext();
    const { id } = await holdBooking();
    await pay(id, 'captured');
    await runParkingJobs();

    expect((await abandon(id)).body.code).toBe('payment_in_progress');
  });

  it('accepts a repeat for an extension', async () => {
    const { bookAndPay, extend, abandon } = await createParkingContext();
    const { id } = await bookAndPay();
    await extend(id, { exitAt: '2027-01-24T01:00:00+13:00', expectedAmountCents: 2000 });
    await abandon(id).expect(204);

    expect((await abandon(id)).status).toBe(204);
  });
});

describe('POST /bookings', () => {
  it('refuses while the payment of another pending booking is being checked', async () => {
    const { holdBooking, pay, confirm, createBooking } = await createParkingContext();
    const { id } = await holdBooking();
    await pay(id, 'timeout');
    await confirm(id);

    expect((await createBooking()).body.code).toBe('payment_in_progress');
  });
});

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

  it('refunds a capture that arrives after the booking was deleted, and says so', async () => {
    const { holdBooking, pay, clock, runParkingJobs, runDueJobs, paymentGateway, sentMails } =
      await createParkingContext();
    const intentId = await pay((await holdBooking()).id, 'timeout');
    clock.advanceMinutes(15);
    await runParkingJobs();

    await paymentGateway.setOutcome(intentId, 'captured');
    await runParkingJobs();
    await runDueJobs();

    expect(await paymentGateway.listIntents()).toMatchObject([{ refundedCents: 6000 }]);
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

  it('never overwrites a capture with a later result', async () => {
    const { bookAndPay, context } = await createParkingContext();
    const { id } = await bookAndPay();
    const [payment] = await listBookingPayments(context.database, id);

    await applyIntentStatus(context, payment, 'declined');

    expect(await listBookingPayments(context.database, id)).toMatchObject([{ state: 'captured' }]);
  });
});

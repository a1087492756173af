import { describe, expect, it, vi } from 'vitest';
import { createParkingContext } from '../../test/parking-context.js';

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
  it('deletes an unpaid booking', async () => {
    const { holdBooking, requestIntent, abandon, listBookings } = await createParkingContext();
    const { id } = await holdBooking();
    await requestIntent(id);

    await abandon(id).expect(204);

    expect(await listBookings()).toEqual([]);
  });

  it('cancels the intent', async () => {
    const { holdBooking, requestIntent, abandon, paymentGateway } = await createParkingContext();
    const { id } = await holdBooking();
    await requestIntent(id);

    await abandon(id).expect(204);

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

import { describe, expect, it, vi } from 'vitest';
import { createParkingContext } from '../../test/parking-context.js';
import { refundBookingAsStaff } from './cancellation.service.js';

describe('POST /bookings/{id}/cancel', () => {
  it('refunds in full 24 h 01 before entry', async () => {
    const { bookAndPay, cancel, clock, paymentGateway } = await createParkingContext();
    const { id } = await bookAndPay();
    clock.set('2027-01-19T09:59:00+13:00');

    expect((await cancel(id)).body.state).toBe('refunded');
    expect(await paymentGateway.listIntents()).toMatchObject([{ refundedCents: 6000 }]);
  });

  it('refuses exactly 24 hours before entry', async () => {
    const { bookAndPay, cancel, clock } = await createParkingContext();
    const { id } = await bookAndPay();
    clock.set('2027-01-19T10:00:00+13:00');

    expect((await cancel(id).expect(409)).body.code).toBe('cancellation_closed');
  });

  it('refuses an unpaid booking', async () => {
    const { holdBooking, cancel } = await createParkingContext();

    expect((await cancel((await holdBooking()).id)).body.code).toBe('booking_not_active');
  });

  it('stays cancelled until a retry of the refund succeeds', async () => {
    const { bookAndPay, cancel, listBookings, paymentGateway, runParkingJobs } =
      await createParkingContext();
    const { id } = await bookAndPay();
    vi.spyOn(paymentGateway, 'refundPayment').mockRejectedValueOnce(new Error('Unreachable'));

    expect((await cancel(id)).body.state).toBe('cancelled');
    await runParkingJobs();

    expect(await listBookings()).toMatchObject([{ state: 'refunded' }]);
  });

  it('emails the cancellation and the refund', async () => {
    const { bookAndPay, cancel, runDueJobs, sentMails } = await createParkingContext();
    const { id, code } = await bookAndPay();

    await cancel(id);
    await runDueJobs();

    expect(sentMails.map(({ subject }) => subject).sort()).toEqual([
      'We’ve refunded $60.00',
      `Your parking is booked: ${code}`,
      `Your parking is cancelled: ${code}`,
    ]);
  });
});

describe('refundBookingAsStaff', () => {
  it('refunds past the deadline', async () => {
    const { bookAndPay, listBookings, clock, context } = await createParkingContext();
    const { id } = await bookAndPay();
    clock.set('2027-01-20T00:00:00+13:00');

    await refundBookingAsStaff(context, id);

    expect(await listBookings()).toMatchObject([{ state: 'refunded' }]);
  });
});

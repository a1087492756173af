import { describe, expect, it, vi } from 'vitest';
import { createParkingContext, STAY } from '../../test/parking-context.js';
import { deleteUser } from '../users/users.service.js';
import {
  getAccountDeletionImpact,
  releaseBookingsForAccountDeletion,
} from './booking-deletion.service.js';
import { refundBookingAsStaff } from './cancellation.service.js';
import { bookings } from './parking.table.js';

const TEN_HOURS_BEFORE_ENTRY = '2027-01-20T00:00:00+13:00';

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
    clock.set(TEN_HOURS_BEFORE_ENTRY);

    await refundBookingAsStaff(context, id);

    expect(await listBookings()).toMatchObject([{ state: 'refunded' }]);
  });
});

describe('account deletion', () => {
  function deleteAccount({ context, member }) {
    return context.database.transaction(async transaction => {
      const request = { userId: member.id, now: context.clock.now() };
      await releaseBookingsForAccountDeletion(transaction, request);
      await deleteUser(transaction, member.id);
    });
  }

  it('lists future and parked bookings separately', async () => {
    const { bookAndPay, context, member } = await createParkingContext();
    const parked = await bookAndPay();
    const future = await bookAndPay({
      entryAt: '2027-02-01T10:00:00+13:00',
      exitAt: '2027-02-04T10:00:00+13:00',
    });

    const request = { userId: member.id, now: new Date(STAY.entryAt) };

    expect(await getAccountDeletionImpact(context.database, request)).toMatchObject({
      refundedBookings: [{ id: future.id }],
      parkedBookings: [{ id: parked.id }],
    });
  });

  it('refunds a booking that starts within 24 hours', async () => {
    const testContext = await createParkingContext();
    await testContext.bookAndPay();
    testContext.clock.set(TEN_HOURS_BEFORE_ENTRY);

    await deleteAccount(testContext);
    await testContext.runParkingJobs();

    expect(await testContext.paymentGateway.listIntents()).toMatchObject([{ refundedCents: 6000 }]);
  });

  it('refunds a payment that was in progress', async () => {
    const testContext = await createParkingContext();
    await testContext.pay((await testContext.holdBooking()).id, 'captured');

    await deleteAccount(testContext);
    await testContext.runParkingJobs();

    expect(await testContext.paymentGateway.listIntents()).toMatchObject([{ refundedCents: 6000 }]);
  });

  it("keeps a parked car's booking and emails its code", async () => {
    const testContext = await createParkingContext();
    const { code } = await testContext.bookAndPay();
    testContext.clock.set(STAY.entryAt);

    await deleteAccount(testContext);
    await testContext.runDueJobs();

    expect(await testContext.context.database.select().from(bookings)).toMatchObject([
      { state: 'confirmed', userId: null, plate: 'KWI482' },
    ]);
    expect(testContext.sentMails.map(({ subject }) => subject)).toContain(
      `Keep this code to collect your car: ${code}`,
    );
  });

  it("removes a parked car's plate after its exit", async () => {
    const testContext = await createParkingContext();
    await testContext.bookAndPay();
    testContext.clock.set(STAY.entryAt);
    await deleteAccount(testContext);

    testContext.clock.set(STAY.exitAt);
    await testContext.runParkingJobs();

    expect(await testContext.context.database.select().from(bookings)).toMatchObject([
      { state: 'completed', plate: null },
    ]);
  });
});

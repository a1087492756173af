import { describe, expect, it } from 'vitest';
import { createParkingContext, STAY } from '../../test/parking-context.js';
import { deleteUser } from '../users/users.service.js';
import {
  getAccountDeletionImpact,
  releaseBookingsForAccountDeletion,
} from './booking-deletion.service.js';
import { refundBookingAsStaff } from './cancellation.service.js';
import { bookings } from './parking.table.js';

const TEN_HOURS_BEFORE_ENTRY = '2027-01-20T00:00:00+13:00';

function deleteAccount({ context, member }) {
  return context.database.transaction(async transaction => {
    const request = { userId: member.id, now: context.clock.now() };
    await releaseBookingsForAccountDeletion(transaction, request);
    await deleteUser(transaction, member.id);
  });
}

describe('account deletion', () => {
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
});

describe('account deletion during a stay', () => {
  async function deleteAccountDuringStay() {
    const testContext = await createParkingContext();
    const booking = await testContext.bookAndPay();
    testContext.clock.set(STAY.entryAt);
    await deleteAccount(testContext);
    const listBookingRows = () => testContext.context.database.select().from(bookings);
    return { ...testContext, booking, listBookingRows };
  }

  it('keeps the booking with its plate', async () => {
    const { listBookingRows } = await deleteAccountDuringStay();

    expect(await listBookingRows()).toMatchObject([
      { state: 'confirmed', userId: null, plate: 'KWI482' },
    ]);
  });

  it('emails the code', async () => {
    const { booking, runDueJobs, sentMails } = await deleteAccountDuringStay();

    await runDueJobs();

    expect(sentMails.map(({ subject }) => subject)).toContain(
      `Keep this code to collect your car: ${booking.code}`,
    );
  });

  it('removes the plate after the exit', async () => {
    const { clock, runParkingJobs, listBookingRows } = await deleteAccountDuringStay();

    clock.set(STAY.exitAt);
    await runParkingJobs();

    expect(await listBookingRows()).toMatchObject([{ state: 'completed', plate: null }]);
  });

  it('removes the plate when staff refund the booking', async () => {
    const { context, booking, listBookingRows } = await deleteAccountDuringStay();

    await refundBookingAsStaff(context, booking.id);

    expect(await listBookingRows()).toMatchObject([{ state: 'refunded', plate: null }]);
  });
});

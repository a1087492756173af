import { and, asc, eq, isNull, lte } from 'drizzle-orm';
import type { ServerContext } from '../context.js';
import { awardPoints } from '../rewards/points.service.js';
import { lockBooking, saveBooking } from './booking-rows.js';
import { bookings } from './parking.table.js';
import { processEach } from './process-each.js';

const BATCH_SIZE = 500;

/** Completes the bookings past their exit, except those that wait for an extension's payment. */
export async function completeBookings(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  const isDue = and(
    eq(bookings.state, 'confirmed'),
    lte(bookings.exitAt, now),
    isNull(bookings.openPaymentId),
  );
  const dueBookings = await context.database
    .select({ id: bookings.id })
    .from(bookings)
    .where(isDue)
    .orderBy(asc(bookings.exitAt))
    .limit(BATCH_SIZE);

  await processEach(context, dueBookings, ({ id }) =>
    context.database.transaction(async transaction => {
      await lockBooking(transaction, id);
      const [booking] = await transaction
        .update(bookings)
        .set({ state: 'completed' })
        .where(and(eq(bookings.id, id), isDue))
        .returning();
      if (!booking) return;

      if (booking.userId === null) {
        // The account was deleted during the stay, and the plate was kept only for the exit.
        await saveBooking(transaction, id, { plate: null });
        return;
      }
      await awardPoints(transaction, {
        userId: booking.userId,
        amountCents: booking.totalCents,
        reference: `booking:${id}`,
        description: `${booking.productName} parking`,
        now,
      });
    }),
  );
}

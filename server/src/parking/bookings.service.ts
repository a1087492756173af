import { and, desc, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../context.js';
import { getOnlyRow, type Executor, type Transaction } from '../database/database.js';
import { createValidationError, ProblemError } from '../http/problem.js';
import { generateCode } from '../lib/codes.js';
import { toBooking, toBookings } from './booking-responses.js';
import { lockMemberBooking, saveBooking, type MemberBookingKey } from './booking-rows.js';
import type { Booking, CreateBookingRequest, UpdateBookingRequest } from './bookings.dto.js';
import { resolveStay } from './catalogue.service.js';
import { startHold } from './holds.js';
import { bookings, type BookingRow } from './parking.table.js';
import { calculatePrice } from './pricing.js';
import { validateReturnFlight } from './return-flights.service.js';
import { findPlateErrors } from './stay-rules.js';

const CODE_GROUP_COUNT = 2;
const MAX_LISTED_BOOKING_COUNT = 200;

/** Returns the latest entry first. */
export async function listBookings(executor: Executor, userId: string): Promise<Booking[]> {
  const rows = await executor
    .select()
    .from(bookings)
    .where(eq(bookings.userId, userId))
    .orderBy(desc(bookings.entryAt))
    .limit(MAX_LISTED_BOOKING_COUNT);
  return toBookings(executor, rows);
}

/** Returns the ids of the member's itineraries that have a pending or confirmed booking. */
export async function listBookedItineraryIds(
  executor: Executor,
  userId: string,
): Promise<string[]> {
  const rows = await executor
    .select({ itineraryId: bookings.itineraryId })
    .from(bookings)
    .where(and(eq(bookings.userId, userId), inArray(bookings.state, ['pending', 'confirmed'])));
  return rows.flatMap(({ itineraryId }) => itineraryId ?? []);
}

/** Creates a pending booking at the server's price, with the payment that confirms it. */
export async function createBooking(
  transaction: Transaction,
  { userId, request, now }: { userId: string; request: CreateBookingRequest; now: Date },
): Promise<Booking> {
  await requireNoProcessingPayment(transaction, userId);
  const { product, stay, basis } = await resolveStay(transaction, request, now);
  const plate = request.plate ?? null;
  const plateErrors = findPlateErrors(product.kind, plate);
  if (plateErrors.length > 0) throw createValidationError(plateErrors);
  if (request.returnFlightId) {
    await validateReturnFlight(transaction, request.returnFlightId, stay.entryAt);
  }

  const { totalCents } = calculatePrice(basis);
  if (totalCents !== request.expectedTotalCents) {
    const detail = `totalCents is ${totalCents}, not expectedTotalCents (${request.expectedTotalCents})`;
    throw new ProblemError(409, 'price_changed', detail);
  }

  const values = {
    ...stay,
    ...basis,
    userId,
    plate,
    totalCents,
    itineraryId: request.itineraryId,
    flightId: request.flightId,
    returnFlightId: request.returnFlightId,
    productId: product.id,
    productName: product.name,
    productKind: product.kind,
    transferMinutes: product.transferMinutes,
    code: generateCode(CODE_GROUP_COUNT),
    createdAt: now,
  };
  const booking = getOnlyRow(await transaction.insert(bookings).values(values).returning());
  const hold = { amountCents: totalCents, extendedExitAt: null, now };
  return toBooking(transaction, await startHold(transaction, booking, hold));
}

/** Changes the properties that `request` contains, and leaves the others. */
export async function updateBooking(
  context: ServerContext,
  key: MemberBookingKey,
  { plate, returnFlightId }: UpdateBookingRequest,
): Promise<Booking> {
  return context.database.transaction(async transaction => {
    const now = context.clock.now();
    let booking = await lockMemberBooking(transaction, key);
    requireActiveBooking(booking, now);

    if (plate !== undefined) {
      validatePlateChange(booking, plate, now);
      booking = await saveBooking(transaction, booking.id, { plate });
    }
    if (returnFlightId !== undefined && returnFlightId !== booking.returnFlightId) {
      if (returnFlightId) await validateReturnFlight(transaction, returnFlightId, booking.entryAt);
      const changes = { returnFlightId, isLateReturnNotified: false };
      booking = await saveBooking(transaction, booking.id, changes);
    }
    return toBooking(transaction, booking);
  });
}

/** @throws ProblemError with status 409 unless the booking is confirmed and before its exit. */
export function requireActiveBooking({ id, state, exitAt }: BookingRow, now: Date): void {
  if (state === 'confirmed' && now < exitAt) return;
  const detail = `Booking ${id} is ${state}, with exitAt ${exitAt.toISOString()}`;
  throw new ProblemError(409, 'booking_not_active', detail);
}

/** The app checks this too, but another device or a new session does not know of the payment. */
async function requireNoProcessingPayment(executor: Executor, userId: string): Promise<void> {
  const [booking] = await executor
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        eq(bookings.userId, userId),
        eq(bookings.state, 'pending'),
        eq(bookings.isPaymentProcessing, true),
      ),
    );
  if (!booking) return;
  const detail = `The payment of booking ${booking.id} has no result yet`;
  throw new ProblemError(409, 'payment_in_progress', detail);
}

function validatePlateChange(booking: BookingRow, plate: string | null, now: Date): void {
  if (now >= booking.entryAt) {
    const detail = `plate cannot change after entryAt (${booking.entryAt.toISOString()})`;
    throw new ProblemError(409, 'stay_started', detail);
  }
  const errors = findPlateErrors(booking.productKind, plate);
  if (errors.length > 0) throw createValidationError(errors);
}

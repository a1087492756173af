import { getOnlyRow, type Executor } from '../database/database.js';
import type { Booking } from './bookings.dto.js';
import type { BookingRow } from './parking.table.js';
import { calculateExtension, calculatePrice } from './pricing.js';
import { describeReturnFlight, loadArrivals } from './return-flights.service.js';
import { calculateCancellationDeadline } from './stay-rules.js';

export async function toBookings(executor: Executor, rows: BookingRow[]): Promise<Booking[]> {
  const arrivals = await loadArrivals(
    executor,
    rows.flatMap(row => row.returnFlightId ?? []),
  );
  return rows.map(row => {
    const arrival = arrivals.find(({ id }) => id === row.returnFlightId);
    return {
      ...calculatePrice(row),
      id: row.id,
      userId: row.userId,
      itineraryId: row.itineraryId,
      flightId: row.flightId,
      productId: row.productId,
      productName: row.productName,
      productKind: row.productKind,
      transferMinutes: row.transferMinutes,
      entryAt: row.entryAt.toISOString(),
      exitAt: row.exitAt.toISOString(),
      plate: row.plate,
      groomingIds: row.grooming.map(({ id }) => id),
      currency: 'NZD',
      paymentRef: row.paymentRef,
      code: row.code,
      state: row.state,
      cancellableUntil: calculateCancellationDeadline(row.entryAt).toISOString(),
      pendingPayment: describePendingPayment(row),
      returnFlight: arrival ? describeReturnFlight(arrival, row) : null,
    };
  });
}

export async function toBooking(executor: Executor, row: BookingRow): Promise<Booking> {
  return getOnlyRow(await toBookings(executor, [row]));
}

function describePendingPayment(row: BookingRow): Booking['pendingPayment'] {
  const { holdExpiresAt, extendedExitAt } = row;
  if (!holdExpiresAt) return null;
  return {
    amountCents: extendedExitAt
      ? calculateExtension(row, extendedExitAt).amountCents
      : row.totalCents,
    expiresAt: holdExpiresAt.toISOString(),
    isProcessing: row.isPaymentProcessing,
    extendedExitAt: extendedExitAt?.toISOString() ?? null,
  };
}

import type { Booking, PendingPayment } from '../../api/generated';
import { toEpochMs } from '../../lib';

export type BookingPhase = 'unpaid' | 'upcoming' | 'parked' | 'finished' | 'refunding' | 'refunded';

export interface BookingGroups {
  /** Earliest entry first. */
  current: Booking[];
  /** Latest entry first. */
  past: Booking[];
}

/** Uses `now` as well as the state, since a cached booking may be days old. */
export function getBookingPhase(booking: Booking, now: Date): BookingPhase {
  switch (booking.state) {
    case 'pending':
      return 'unpaid';
    case 'cancelled':
      return 'refunding';
    case 'refunded':
      return 'refunded';
    case 'completed':
      return 'finished';
    case 'confirmed':
      if (now.getTime() >= toEpochMs(booking.exitAt)) return 'finished';
      return now.getTime() >= toEpochMs(booking.entryAt) ? 'parked' : 'upcoming';
  }
}

/** True while the booking's code opens the barrier, or will. */
export function isBookingCurrent(booking: Booking, now: Date): boolean {
  const phase = getBookingPhase(booking, now);
  return phase === 'upcoming' || phase === 'parked';
}

export function isCancellable({ cancellableUntil }: { cancellableUntil: string }, now: Date) {
  return now.getTime() < toEpochMs(cancellableUntil);
}

/** Returns the booking's pending payment, unless its hold has expired. */
export function findOpenPayment({ pendingPayment }: Booking, now: Date): PendingPayment | null {
  return pendingPayment && now.getTime() < toEpochMs(pendingPayment.expiresAt)
    ? pendingPayment
    : null;
}

/** Omits unpaid bookings. `bookings` must be ordered by entry time. */
export function groupBookings(bookings: Booking[], now: Date): BookingGroups {
  const paidBookings = bookings.filter(booking => booking.state !== 'pending');
  return {
    current: paidBookings.filter(booking => isBookingCurrent(booking, now)),
    past: paidBookings.filter(booking => !isBookingCurrent(booking, now)).reverse(),
  };
}

export function findOverlappingBooking(
  bookings: Booking[],
  stay: { entryAt: Date; exitAt: Date },
): Booking | undefined {
  return bookings.find(
    booking =>
      booking.state === 'confirmed' &&
      toEpochMs(booking.entryAt) < stay.exitAt.getTime() &&
      toEpochMs(booking.exitAt) > stay.entryAt.getTime(),
  );
}

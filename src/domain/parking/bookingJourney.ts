import type { Booking, Flight, Itinerary } from '../../api/generated';
import { MILLISECONDS_PER_DAY, toEpochMs } from '../../lib';

const MAX_ENTRY_LEAD_MS = MILLISECONDS_PER_DAY;

function isStayForDeparture({ entryAt, exitAt }: Booking, flight: Flight): boolean {
  const scheduledMs = toEpochMs(flight.scheduled);
  const entryLeadMs = scheduledMs - toEpochMs(entryAt);
  return (
    flight.direction === 'departure' &&
    entryLeadMs > 0 &&
    entryLeadMs <= MAX_ENTRY_LEAD_MS &&
    scheduledMs < toEpochMs(exitAt)
  );
}

/**
 * The flight id links a booking to an itinerary that was planned again. A booking that names no
 * flight, as one made from the Parking tab, belongs to a driver's departure during its first day.
 */
export function isBookingForItinerary(
  booking: Booking,
  itinerary: Itinerary,
  flight: Flight,
): boolean {
  if (booking.itineraryId === itinerary.id || booking.flightId === flight.id) return true;
  return (
    booking.flightId === null && itinerary.mode === 'drive' && isStayForDeparture(booking, flight)
  );
}

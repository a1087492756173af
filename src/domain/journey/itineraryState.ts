import { addMinutes } from 'date-fns/addMinutes';
import type { Flight } from '../../api/generated';
import { getMovementTime, hasFlightDeparted, hasFlightExpired } from './flightTimes';
import type { ItineraryState, Journey } from './types';

/** A pick-up stays active after landing, because its leave-by time can be later than the landing. */
const PICKUP_GRACE_MINUTES = 120;

/**
 * Derives the state from the flight, so that a reinstated flight reactivates its itinerary.
 * For a pick-up, `departed` means that it is over.
 *
 * @param hallMinutes A pick-up passenger's minutes from landing to the arrivals hall.
 */
export function calculateItineraryState(
  flight: Flight,
  savedState: ItineraryState,
  now: Date,
  hallMinutes = 0,
): ItineraryState {
  if (hasFlightExpired(flight, now)) return 'expired';
  if (flight.status === 'cancelled') return 'cancelled';
  if (hasFlightDeparted(flight)) return 'departed';

  if (flight.direction === 'arrival') {
    if (flight.status === 'diverted') return 'cancelled';
    const endTime = addMinutes(getMovementTime(flight), hallMinutes + PICKUP_GRACE_MINUTES);
    if (flight.status === 'landed' && now >= endTime) return 'departed';
  }

  return savedState === 'draft' ? 'draft' : 'active';
}

/** A journey that has departed, been cancelled or expired is read-only and no longer refreshed. */
export function isJourneyEditable({ state }: Journey): boolean {
  return state === 'active' || state === 'draft';
}

import { addHours } from 'date-fns/addHours';
import type { Flight } from '../../api/generated';
import { getStartOfDate } from '../../lib';
import { getMovementTime, hasFlightDeparted, hasFlightExpired } from './flightTimes';
import type { Journey } from './types';

/** A followed flight and its saved journey, if it has one. */
export interface Trip {
  flight: Flight;
  journey: Journey | undefined;
}

/** An expired itinerary stays readable, as from an old notification, for this long. */
const ITINERARY_RETENTION_HOURS = 7 * 24;
/** Cached data that still shows no movement this long after the expected time is out of date. */
const OVERDUE_HOURS = 3;

function isTripOver({ flight, journey }: Trip, now: Date): boolean {
  const expectedTime = journey?.kind === 'pickup' ? journey.targetTime : getMovementTime(flight);
  if (now > addHours(expectedTime, OVERDUE_HOURS)) return true;
  if (journey) return journey.state === 'departed';
  return hasFlightDeparted(flight) || flight.status === 'landed';
}

/** Lower is more important: trips that need a start time, then disrupted ones, then other arrivals. */
function getTripPriority({ flight, journey }: Trip): number {
  if (flight.direction === 'arrival' && !journey) return 2;
  return flight.status === 'cancelled' || journey?.state === 'cancelled' ? 1 : 0;
}

function getTripTime({ flight, journey }: Trip): number {
  return (journey?.state === 'active' ? journey.leaveBy : getMovementTime(flight)).getTime();
}

/** Returns the trip for Home's main card. */
export function findNextTrip(trips: readonly Trip[], now: Date): Trip | undefined {
  return trips
    .filter(trip => !isTripOver(trip, now))
    .sort((a, b) => getTripPriority(a) - getTripPriority(b) || getTripTime(a) - getTripTime(b))
    .at(0);
}

/** Returns the flight number and the start of the scheduled date, or null for a malformed id. */
export function parseFlightId(flightId: string): { flightIata: string; date: Date } | null {
  const [, flightIata, dateKey] = /^(\w+)-(\d{4}-\d{2}-\d{2})/.exec(flightId) ?? [];
  return flightIata && dateKey ? { flightIata, date: getStartOfDate(dateKey) } : null;
}

/** Uses the date in the flight id when the flight is not cached, as when the server no longer has it. */
export function isPastRetention(flightId: string, flight: Flight | undefined, now: Date): boolean {
  const flightTime = flight ? getMovementTime(flight) : parseFlightId(flightId)?.date;
  return !flightTime || now >= addHours(flightTime, ITINERARY_RETENTION_HOURS);
}

export function hasFollowEnded(flightId: string, flight: Flight | undefined, now: Date): boolean {
  return flight ? hasFlightExpired(flight, now) : isPastRetention(flightId, flight, now);
}

import type { FlightDirection } from './flights.dto.js';

/** `scheduledDate` is the Auckland date of the scheduled movement, so a delay keeps the id. */
export function buildFlightId(
  flightIata: string,
  scheduledDate: string,
  direction: FlightDirection,
): string {
  return `${flightIata}-${scheduledDate}-${direction}`;
}

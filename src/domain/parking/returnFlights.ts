import type { Flight } from '../../api/generated';
import { toEpochMs, type Instant } from '../../lib';
import { getMovementTime } from '../journey';

/** Keeps the arrivals that land after `entryAt`: followed ones first, then the nearest to `exitAt`. */
export function rankReturnFlights(
  arrivals: readonly Flight[],
  { entryAt, exitAt }: { entryAt: Instant; exitAt: Instant },
  followedFlightIds: readonly string[],
): Flight[] {
  const getExitGapMs = (flight: Flight) =>
    Math.abs(toEpochMs(flight.scheduled) - toEpochMs(exitAt));
  const candidates = arrivals
    .filter(flight => getMovementTime(flight).getTime() > toEpochMs(entryAt))
    .sort((first, second) => getExitGapMs(first) - getExitGapMs(second));
  return [
    ...candidates.filter(({ id }) => followedFlightIds.includes(id)),
    ...candidates.filter(({ id }) => !followedFlightIds.includes(id)),
  ];
}

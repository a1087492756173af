import type { Flight, FlightDirection } from '../../api/generated';
import {
  addDaysToDateKey,
  MILLISECONDS_PER_HOUR,
  MILLISECONDS_PER_MINUTE,
  toEpochMs,
  type DateKey,
  type Instant,
} from '../../lib';
import { searchFlights } from './flightSearch';
import { getDisplayedTime } from './flightStatus';

/** How long a flight stays in view after it moves. Greeters still wait for a landed flight. */
const RECENT_MINUTES = { departure: 15, arrival: 45 };

const EARLIER_STEP_MS = 2 * MILLISECONDS_PER_HOUR;

/** A search with at most this many matches fits on one screen. */
const SHORT_RESULT_COUNT = 6;

export interface BoardQuery {
  direction: FlightDirection;
  date: DateKey;
}

/** Returns the epoch milliseconds from which a board opened at `now` lists flights. */
export function getBoardStartMs(direction: FlightDirection, now: Instant): number {
  return toEpochMs(now) - RECENT_MINUTES[direction] * MILLISECONDS_PER_MINUTE;
}

function getBoardTimeMs(flight: Flight): number {
  return getDisplayedTime(flight).time.getTime();
}

/**
 * Splits `flights` at `startMs` by their expected time, so a delayed flight stays listed until it
 * moves. `earlierStartMs` is the start that reveals the previous two hours of flights, if any.
 */
export function splitBoard(flights: Flight[], startMs: number) {
  const listedFlights: Flight[] = [];
  const earlierTimes: number[] = [];
  for (const flight of flights) {
    const timeMs = getBoardTimeMs(flight);
    if (timeMs >= startMs) listedFlights.push(flight);
    else earlierTimes.push(timeMs);
  }
  const earlierStartMs =
    earlierTimes.length > 0 ? Math.max(...earlierTimes) - EARLIER_STEP_MS : null;
  return { listedFlights, earlierStartMs };
}

/**
 * Splits the matches for `query` as `splitBoard` does, so that a busy route opens at its next flight.
 * Hides no match if `query` holds a flight number, the matches are few, or all are before `startMs`.
 */
export function searchBoard(flights: Flight[], query: string, startMs: number) {
  const matches = searchFlights(flights, query);
  const wholeResult = { listedFlights: matches, earlierStartMs: null };
  if (/\d/.test(query) || matches.length <= SHORT_RESULT_COUNT) return wholeResult;

  const split = splitBoard(matches, startMs);
  return split.listedFlights.length > 0 ? split : wholeResult;
}

/** Returns the boards on which a flight missing from `query`'s board most likely is. */
export function listAlternativeBoards(query: BoardQuery, today: DateKey): BoardQuery[] {
  const otherDirection = query.direction === 'departure' ? 'arrival' : 'departure';
  const nearDates = [today, addDaysToDateKey(today, 1)];
  const otherDates = nearDates.includes(query.date)
    ? nearDates.filter(date => date !== query.date)
    : [];
  return [
    { direction: otherDirection, date: query.date },
    ...otherDates.flatMap((date): BoardQuery[] => [
      { direction: query.direction, date },
      { direction: otherDirection, date },
    ]),
  ];
}

/** Returns the dates from `today` to `lastScheduleDate`, and always today and tomorrow. */
export function listBoardDates(today: DateKey, lastScheduleDate: DateKey | null): DateKey[] {
  const dates = [today, addDaysToDateKey(today, 1)];
  let nextDate = addDaysToDateKey(today, dates.length);
  while (lastScheduleDate !== null && nextDate <= lastScheduleDate) {
    dates.push(nextDate);
    nextDate = addDaysToDateKey(nextDate, 1);
  }
  return dates;
}

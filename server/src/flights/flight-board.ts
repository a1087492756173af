import { subHours } from 'date-fns/subHours';
import { and, eq, gt, gte, isNotNull, or, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { addCalendarDays, toAirportDate } from '../lib/airport-time.js';
import { getFeedUpdatedAt } from './feed/feed-health.js';
import { toFlight } from './flight-mappers.js';
import type { FlightBoard, FlightDirection } from './flights.dto.js';
import { flights, flightScheduleDays } from './flights.table.js';

const CARRY_OVER_HOURS = 2;

/** `date` is an Auckland date. Flights are ordered by scheduled time. */
export async function loadFlightBoard(
  executor: Executor,
  direction: FlightDirection,
  date: string,
  now: Date,
): Promise<FlightBoard> {
  const today = toAirportDate(now);
  // Read first: a poll that commits between the queries must not make older flights look current.
  const feedUpdatedAt = await getFeedUpdatedAt(executor);
  const scheduleDates = await listScheduleDates(executor, direction, today);
  const carryOverCondition = date === today ? buildCarryOverCondition(today, now) : undefined;
  const rows = await executor
    .select()
    .from(flights)
    .where(
      and(
        eq(flights.direction, direction),
        eq(flights.isCodeshare, false),
        or(eq(flights.scheduledDate, date), carryOverCondition),
      ),
    )
    .orderBy(flights.scheduled, flights.flightIata);

  return {
    direction,
    date,
    flights: rows.map(toFlight),
    feedUpdatedAt,
    // The live feed covers today and earlier dates, but only part of tomorrow.
    isScheduleAvailable: date <= today ? rows.length > 0 : scheduleDates.includes(date),
    lastScheduleDate: scheduleDates.at(-1) ?? today,
  };
}

/** Matches yesterday's flights until CARRY_OVER_HOURS after they depart or land. */
function buildCarryOverCondition(today: string, now: Date) {
  const movementTime = sql`coalesce(${flights.actual}, ${flights.estimated}, ${flights.scheduled})`;
  return and(
    eq(flights.scheduledDate, addCalendarDays(today, -1)),
    gt(movementTime, subHours(now, CARRY_OVER_HOURS)),
  );
}

async function listScheduleDates(
  executor: Executor,
  direction: FlightDirection,
  today: string,
): Promise<string[]> {
  const rows = await executor
    .select({ date: flightScheduleDays.date })
    .from(flightScheduleDays)
    .where(
      and(
        eq(flightScheduleDays.direction, direction),
        gte(flightScheduleDays.date, today),
        isNotNull(flightScheduleDays.fetchedAt),
      ),
    )
    .orderBy(flightScheduleDays.date);
  return rows.map(row => row.date);
}

import { inArray, lt } from 'drizzle-orm';
import type { ServerContext } from '../context.js';
import type { Executor } from '../database/database.js';
import { ProblemError } from '../http/problem.js';
import { addCalendarDays, toAirportDate } from '../lib/airport-time.js';
import { getFeedUpdatedAt } from './feed/feed-health.js';
import { toFlight, toFlightChangeEvent } from './flight-mappers.js';
import { parseNotifiedFlightIds } from './flight-notifications.js';
import type { Flight, FlightDetail } from './flights.dto.js';
import { flightChangeEvents, flights, flightScheduleDays } from './flights.table.js';

export { getFeedHealth } from './feed/feed-health.js';

const FLIGHT_RETENTION_DAYS = 30;

/** Omits ids that match no flight. */
export async function findFlights(executor: Executor, ids: string[]): Promise<Flight[]> {
  const rows = await executor.select().from(flights).where(inArray(flights.id, ids));
  return rows.map(toFlight);
}

/** Omits ids that match no flight. */
export async function findFlightDetails(
  executor: Executor,
  ids: string[],
): Promise<FlightDetail[]> {
  // Read first: a poll that commits between the queries must not make older flights look current.
  const feedUpdatedAt = await getFeedUpdatedAt(executor);
  const matchingFlights = await findFlights(executor, ids);
  const eventRows = await executor
    .select()
    .from(flightChangeEvents)
    .where(inArray(flightChangeEvents.flightId, ids))
    .orderBy(flightChangeEvents.id);

  return matchingFlights.map(flight => ({
    ...flight,
    feedUpdatedAt,
    statusHistory: eventRows.filter(row => row.flightId === flight.id).map(toFlightChangeEvent),
  }));
}

export async function getFlightDetail(executor: Executor, id: string): Promise<FlightDetail> {
  const [flight] = await findFlightDetails(executor, [id]);
  if (!flight) throw new ProblemError(404, 'flight_not_found', `Flight ${id} was not found`);
  return flight;
}

/** Returns the flights that the payload of a `flights` notification names. */
export async function findNotifiedFlights(
  executor: Executor,
  payload: string,
): Promise<FlightDetail[]> {
  const ids = parseNotifiedFlightIds(payload);
  return ids.length === 0 ? [] : findFlightDetails(executor, ids);
}

export async function deleteOldFlights({ database, clock }: ServerContext): Promise<void> {
  const cutoffDate = addCalendarDays(toAirportDate(clock.now()), -FLIGHT_RETENTION_DAYS);
  await database.delete(flights).where(lt(flights.scheduledDate, cutoffDate));
  await database.delete(flightScheduleDays).where(lt(flightScheduleDays.date, cutoffDate));
}

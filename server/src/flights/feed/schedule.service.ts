import { addHours } from 'date-fns/addHours';
import { gt } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Executor } from '../../database/database.js';
import { addCalendarDays, toAirportDate } from '../../lib/airport-time.js';
import { flightDirectionSchema, type FlightDirection } from '../flights.dto.js';
import { flightScheduleDays } from '../flights.table.js';
import { FeedError, fetchScheduleRecords } from './feed-client.js';
import { tryAcquireFeedLock } from './feed-locks.js';
import { parseScheduleRecords } from './feed-parser.js';
import { storeFlightReports } from './flight-store.js';

const REFRESH_INTERVAL_HOURS = 24;
const RETRY_INTERVAL_HOURS = 6;
/** A rejected key, a plan without schedules and a spent quota apply to every date. */
const ACCOUNT_ERROR_STATUSES = [401, 403, 429];

interface ScheduleDay {
  date: string;
  direction: FlightDirection;
}

/** Fetches each day from tomorrow to FLIGHT_SCHEDULE_DAYS ahead whose refresh is due. */
export async function refreshSchedule(context: ServerContext): Promise<void> {
  // This transaction only holds the lock. Each day commits separately, so a failure loses no other.
  await context.database.transaction(async lockTransaction => {
    if (!(await tryAcquireFeedLock(lockTransaction, 'schedule'))) return;

    for (const day of await listDueDays(context)) {
      try {
        await fetchAndStoreDay(context, day);
      } catch (error) {
        if (!(error instanceof FeedError)) throw error;
        context.logger.warn({ err: error, ...day }, 'Flight schedule request failed');
        const nextFetchAt = addHours(context.clock.now(), RETRY_INTERVAL_HOURS);
        await updateScheduleDay(context.database, day, { nextFetchAt });
        if (!error.httpStatus || ACCOUNT_ERROR_STATUSES.includes(error.httpStatus)) return;
      }
    }
  });
}

async function listDueDays({ clock, config, database }: ServerContext): Promise<ScheduleDay[]> {
  const today = toAirportDate(clock.now());
  const currentDays = await database
    .select()
    .from(flightScheduleDays)
    .where(gt(flightScheduleDays.nextFetchAt, clock.now()));
  const isCurrent = ({ date, direction }: ScheduleDay) =>
    currentDays.some(day => day.date === date && day.direction === direction);

  return Array.from({ length: config.FLIGHT_SCHEDULE_DAYS }, (_, index) => index + 1)
    .map(dayCount => addCalendarDays(today, dayCount))
    .flatMap(date => flightDirectionSchema.options.map(direction => ({ date, direction })))
    .filter(day => !isCurrent(day));
}

async function fetchAndStoreDay(context: ServerContext, day: ScheduleDay): Promise<void> {
  const records = await fetchScheduleRecords(context.config, day.direction, day.date);
  const { reports } = parseScheduleRecords(records, day.direction, day.date);
  if (reports.length === 0) {
    throw new FeedError(
      `/flightsFuture returned no usable flight in ${records.length} records`,
      200,
    );
  }

  const now = context.clock.now();
  await context.database.transaction(async transaction => {
    await storeFlightReports(transaction, reports, now);
    const nextFetchAt = addHours(now, REFRESH_INTERVAL_HOURS);
    await updateScheduleDay(transaction, day, { fetchedAt: now, nextFetchAt });
  });
}

async function updateScheduleDay(
  executor: Executor,
  day: ScheduleDay,
  changes: { fetchedAt?: Date; nextFetchAt: Date },
): Promise<void> {
  await executor
    .insert(flightScheduleDays)
    .values({ ...day, ...changes })
    .onConflictDoUpdate({
      target: [flightScheduleDays.date, flightScheduleDays.direction],
      set: changes,
    });
}

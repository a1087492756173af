import { addHours } from 'date-fns/addHours';
import { buildFlightId } from '../../src/flights/flight-id.js';
import type { FlightDirection } from '../../src/flights/flights.dto.js';
import { addCalendarDays, toAirportDate, toAirportWallTime } from '../../src/lib/airport-time.js';
import type { Clock } from '../../src/lib/clock.js';
import {
  buildLiveRecords,
  buildScheduleRecords,
  UNUSABLE_LIVE_RECORD,
} from './provider-records.js';
import { simulateFlight, type FlightOverride } from './simulated-flight.js';
import { TIMETABLE } from './timetable.js';

const LIVE_HORIZON_HOURS = 24;
const YESTERDAY_START_TIME = '18:00';
const FLIGHT_DATE_PATTERN = /\d{4}-\d\d-\d\d/;

/** Produces the provider's records for the clock's current time. */
export class SimulatedAirport {
  private readonly overrides = new Map<string, FlightOverride>();

  constructor(private readonly clock: Clock) {}

  /** Returns false if the timetable has no flight with this id. */
  overrideFlight(flightId: string, override: Omit<FlightOverride, 'statusSetAt'>): boolean {
    const date = getFlightDate(flightId);
    const isKnown = TIMETABLE.some(
      entry => buildFlightId(entry.flightIata, date, entry.direction) === flightId,
    );
    if (!isKnown) return false;

    const statusSetAt = override.status && { statusSetAt: this.clock.now() };
    this.overrides.set(flightId, { ...this.overrides.get(flightId), ...override, ...statusSetAt });
    return true;
  }

  /** Covers yesterday evening to 24 hours ahead, and every overridden flight whatever its date. */
  listLiveRecords(direction: FlightDirection): object[] {
    const now = this.clock.now();
    const today = toAirportDate(now);
    const yesterday = addCalendarDays(today, -1);
    const windowStart = `${yesterday}T${YESTERDAY_START_TIME}`;
    const windowEnd = toAirportWallTime(addHours(now, LIVE_HORIZON_HOURS));
    const overriddenDates = [...this.overrides.keys()].map(getFlightDate);
    const dates = new Set([yesterday, today, addCalendarDays(today, 1), ...overriddenDates]);

    const records = [...dates].flatMap(date =>
      listEntries(direction).flatMap(entry => {
        const override = this.overrides.get(buildFlightId(entry.flightIata, date, direction));
        const wallTime = `${date}T${entry.time}`;
        if (!override && (wallTime < windowStart || wallTime > windowEnd)) return [];
        return buildLiveRecords(simulateFlight(entry, date, now, override));
      }),
    );
    return direction === 'departure' ? [...records, UNUSABLE_LIVE_RECORD] : records;
  }

  listScheduleRecords(direction: FlightDirection): object[] {
    return listEntries(direction).flatMap(buildScheduleRecords);
  }
}

function listEntries(direction: FlightDirection) {
  return TIMETABLE.filter(entry => entry.direction === direction);
}

function getFlightDate(flightId: string): string {
  return FLIGHT_DATE_PATTERN.exec(flightId)?.[0] ?? '';
}

import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';
import type { FlightChangeEvent, FlightDirection, FlightStatus } from './flights.dto.js';

export const flights = pgTable(
  'flights',
  {
    id: text().primaryKey(),
    direction: text().$type<FlightDirection>().notNull(),
    /** Auckland date of `scheduled`. */
    scheduledDate: date().notNull(),
    flightIata: text().notNull(),
    codeshareIatas: text().array().notNull(),
    airlineName: text().notNull(),
    otherAirportIata: text().notNull(),
    otherAirportName: text().notNull(),
    otherAirportCity: text().notNull(),
    otherAirportCountryCode: text(),
    isInternational: boolean().notNull(),
    scheduled: instant().notNull(),
    estimated: instant(),
    actual: instant(),
    terminal: text(),
    gate: text(),
    baggageBelt: text(),
    status: text().$type<FlightStatus>().notNull(),
    searchTerms: text().array().notNull(),
    /** True once the live feed has reported the flight. The schedule then no longer changes it. */
    isLive: boolean().notNull(),
    /** True for a row that turned out to be a codeshare. It stays current, but is on no board. */
    isCodeshare: boolean().notNull().default(false),
    updatedAt: instant().notNull(),
  },
  table => [index('flights_scheduled_date_index').on(table.scheduledDate, table.direction)],
);

export const flightChangeEvents = pgTable(
  'flight_change_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    flightId: text()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
    field: text().$type<FlightChangeEvent['field']>().notNull(),
    previousValue: text(),
    value: text(),
    occurredAt: instant().notNull(),
  },
  table => [index('flight_change_events_flight_id_index').on(table.flightId, table.id)],
);

/** One row, written by every poll of the live feed. */
export const flightFeedHealth = pgTable(
  'flight_feed_health',
  {
    id: boolean().primaryKey().default(true),
    lastSuccessAt: instant(),
    /** Record counts of the last successful poll. */
    recordCount: integer().notNull().default(0),
    skippedRecordCount: integer().notNull().default(0),
    lastErrorAt: instant(),
    lastErrorMessage: text(),
    consecutiveFailureCount: integer().notNull().default(0),
    /** No scheduled poll runs before this time. */
    retryAt: instant(),
  },
  table => [check('flight_feed_health_single_row', sql`${table.id}`)],
);

/** One row for each date and direction whose schedule was requested. */
export const flightScheduleDays = pgTable(
  'flight_schedule_days',
  {
    date: date().notNull(),
    direction: text().$type<FlightDirection>().notNull(),
    /** Null until a request returns flights. */
    fetchedAt: instant(),
    nextFetchAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.date, table.direction] })],
);

export type FlightRow = typeof flights.$inferSelect;
export type FlightChangeEventRow = typeof flightChangeEvents.$inferSelect;

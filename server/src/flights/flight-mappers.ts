import {
  flightChangeEventSchema,
  type Flight,
  type FlightChangeEvent,
} from './flights.dto.js';
import type { FlightChangeEventRow, FlightRow } from './flights.table.js';

export function toFlight({ scheduledDate: _date, isLive: _isLive, ...row }: FlightRow): Flight {
  return {
    ...row,
    scheduled: row.scheduled.toISOString(),
    estimated: row.estimated?.toISOString() ?? null,
    actual: row.actual?.toISOString() ?? null,
    updatedAt: row.updatedAt.toISOString(),
  };
}

export function toFlightChangeEvent(row: FlightChangeEventRow): FlightChangeEvent {
  return flightChangeEventSchema.parse({ ...row, occurredAt: row.occurredAt.toISOString() });
}

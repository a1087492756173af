import { flightChangeEventSchema, type Flight, type FlightChangeEvent } from './flights.dto.js';
import type { FlightChangeEventRow, FlightRow } from './flights.table.js';

export function toFlight(row: FlightRow): Flight {
  return {
    id: row.id,
    direction: row.direction,
    flightIata: row.flightIata,
    codeshareIatas: row.codeshareIatas,
    airlineName: row.airlineName,
    otherAirportIata: row.otherAirportIata,
    otherAirportName: row.otherAirportName,
    otherAirportCity: row.otherAirportCity,
    otherAirportCountryCode: row.otherAirportCountryCode,
    isInternational: row.isInternational,
    terminal: row.terminal,
    gate: row.gate,
    baggageBelt: row.baggageBelt,
    status: row.status,
    searchTerms: row.searchTerms,
    scheduled: row.scheduled.toISOString(),
    estimated: row.estimated?.toISOString() ?? null,
    actual: row.actual?.toISOString() ?? null,
    updatedAt: row.updatedAt.toISOString(),
  };
}

export function toFlightChangeEvent(row: FlightChangeEventRow): FlightChangeEvent {
  return flightChangeEventSchema.parse({ ...row, occurredAt: row.occurredAt.toISOString() });
}

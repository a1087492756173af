import { addMinutes } from 'date-fns/addMinutes';
import { parseAirportWallTime } from '../../lib/airport-time.js';
import { buildFlightId } from '../flight-id.js';
import type { FlightDirection } from '../flights.dto.js';
import {
  AIRPORT_IATA,
  liveRecordSchema,
  scheduleRecordSchema,
  type LiveEndpoint,
  type LiveRecord,
} from './feed-records.js';

const DATE_LENGTH = 'YYYY-MM-DD'.length;

/** What the feed says about one physical flight. Null means that it said nothing. */
export interface FlightReport {
  id: string;
  direction: FlightDirection;
  scheduledDate: string;
  flightIata: string;
  codeshareIatas: string[];
  airlineName: string | null;
  otherAirportIata: string;
  otherAirportName: string | null;
  scheduled: Date;
  /** Null means that the flight is on schedule. */
  estimated: Date | null;
  actual: Date | null;
  terminal: string | null;
  gate: string | null;
  baggageBelt: string | null;
  status: LiveRecord['flight_status'];
  isLive: boolean;
}

export interface ParsedRecords {
  reports: FlightReport[];
  skippedRecordCount: number;
}

export function parseLiveRecords(records: unknown[], direction: FlightDirection): ParsedRecords {
  return collapseCodeshares(records.map(record => parseLiveRecord(record, direction)));
}

/** `date` is the Auckland date that the records were requested for. */
export function parseScheduleRecords(
  records: unknown[],
  direction: FlightDirection,
  date: string,
): ParsedRecords {
  return collapseCodeshares(records.map(record => parseScheduleRecord(record, direction, date)));
}

function parseLiveRecord(input: unknown, direction: FlightDirection): FlightReport | null {
  const record = liveRecordSchema.safeParse(input).data;
  if (!record) return null;
  const local = record[direction];
  const other = direction === 'departure' ? record.arrival : record.departure;
  const { iata: marketedIata, codeshared: operator } = record.flight;
  const flightIata = operator?.flight_iata ?? marketedIata;
  if (local.iata !== AIRPORT_IATA || !local.scheduled || !flightIata) return null;

  const scheduled = parseAirportWallTime(local.scheduled);
  // `flight_date` is the origin's departure date, which is wrong for an overnight arrival.
  const scheduledDate = local.scheduled.slice(0, DATE_LENGTH);
  return {
    id: buildFlightId(flightIata, scheduledDate, direction),
    direction,
    scheduledDate,
    flightIata,
    codeshareIatas: marketedIata && marketedIata !== flightIata ? [marketedIata] : [],
    airlineName: operator ? operator.airline_name : (record.airline?.name ?? null),
    otherAirportIata: other.iata,
    otherAirportName: other.airport,
    scheduled,
    estimated: calculateEstimate(local, scheduled),
    actual: local.actual ? parseAirportWallTime(local.actual) : null,
    terminal: local.terminal,
    gate: local.gate,
    baggageBelt: direction === 'arrival' ? local.baggage : null,
    status: inferStatus(record),
    isLive: true,
  };
}

/** The provider often leaves `estimated` at the scheduled time and sets only `delay`. */
function calculateEstimate(endpoint: LiveEndpoint, scheduled: Date): Date | null {
  if (endpoint.estimated && endpoint.estimated !== endpoint.scheduled) {
    return parseAirportWallTime(endpoint.estimated);
  }
  return endpoint.delay ? addMinutes(scheduled, endpoint.delay) : null;
}

/** The provider's status lags behind its actual times, and may be missing. */
function inferStatus({ flight_status: status, departure, arrival }: LiveRecord) {
  if (status !== null && status !== 'scheduled' && status !== 'active') return status;
  if (arrival.actual) return 'landed';
  if (departure.actual) return 'active';
  return status;
}

function parseScheduleRecord(
  input: unknown,
  direction: FlightDirection,
  date: string,
): FlightReport | null {
  const record = scheduleRecordSchema.safeParse(input).data;
  if (!record) return null;
  const local = record[direction];
  const other = direction === 'departure' ? record.arrival : record.departure;
  const marketedIata = record.flight.iataNumber;
  const operator = record.codeshared ?? record;
  const flightIata = operator.flight.iataNumber;
  if (local.iataCode !== AIRPORT_IATA || !local.scheduledTime || !flightIata) return null;

  const hasDate = local.scheduledTime.includes('T');
  const wallTime = hasDate ? local.scheduledTime : `${date}T${local.scheduledTime}`;
  const scheduledDate = wallTime.slice(0, DATE_LENGTH);
  return {
    id: buildFlightId(flightIata, scheduledDate, direction),
    direction,
    scheduledDate,
    flightIata,
    codeshareIatas: marketedIata && marketedIata !== flightIata ? [marketedIata] : [],
    airlineName: operator.airline?.name ?? null,
    otherAirportIata: other.iataCode,
    otherAirportName: null,
    scheduled: parseAirportWallTime(wallTime),
    estimated: null,
    actual: null,
    terminal: local.terminal,
    gate: local.gate,
    baggageBelt: null,
    status: null,
    isLive: false,
  };
}

/** Combines the rows of each physical flight. The operating row leads, but may be absent. */
function collapseCodeshares(rows: (FlightReport | null)[]): ParsedRecords {
  const usableRows = rows.filter(row => row !== null);
  const operatingRowsFirst = usableRows.toSorted(
    (a, b) => a.codeshareIatas.length - b.codeshareIatas.length,
  );

  const reportsById = new Map<string, FlightReport>();
  for (const row of operatingRowsFirst) {
    const report = reportsById.get(row.id);
    if (!report) {
      reportsById.set(row.id, row);
      continue;
    }
    report.codeshareIatas.push(...row.codeshareIatas);
    report.airlineName ??= row.airlineName;
    report.terminal ??= row.terminal;
    report.gate ??= row.gate;
    report.baggageBelt ??= row.baggageBelt;
  }
  return {
    reports: [...reportsById.values()],
    skippedRecordCount: rows.length - usableRows.length,
  };
}

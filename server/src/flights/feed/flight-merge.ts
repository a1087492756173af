import { isDeepStrictEqual } from 'node:util';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { buildSearchTerms } from '../flight-search.js';
import type { FlightStatus } from '../flights.dto.js';
import type { FlightChangeEventRow, FlightRow } from '../flights.table.js';
import { findAirport } from './airport-directory.js';
import type { FlightReport } from './feed-parser.js';

const DELAYED_THRESHOLD_MINUTES = 15;
const HOME_COUNTRY_CODE = 'NZ';
const INTERNATIONAL_TERMINAL = 'I';
const AIRLINE_ACRONYM_PATTERN = /\b(ana|eva|klm|latam)\b/g;
const TRACKED_FIELDS = [
  'scheduled',
  'estimated',
  'terminal',
  'gate',
  'baggageBelt',
  'status',
] as const;

export type FlightChange = Omit<FlightChangeEventRow, 'id'>;

/** `isCodeshare` marks a report that was copied to a row stored under a codeshare number. */
export type MergeableReport = FlightReport & { isCodeshare?: boolean };

/** Returns the row to store, or null when `report` changes nothing. */
export function mergeFlightReport(
  previous: FlightRow | undefined,
  report: MergeableReport,
  now: Date,
): FlightRow | null {
  if (previous?.isLive && !report.isLive) return null;

  const fields = mergeFields(previous, report);
  if (!previous) return { ...fields, updatedAt: now };
  if (isDeepStrictEqual({ ...fields, updatedAt: previous.updatedAt }, previous)) return null;
  // Devices order versions of a flight by `updatedAt`, so it increases whatever the clock says.
  const updatedAtMs = Math.max(now.getTime(), previous.updatedAt.getTime() + 1);
  return { ...fields, updatedAt: new Date(updatedAtMs) };
}

export function listFlightChanges(previous: FlightRow, current: FlightRow): FlightChange[] {
  return TRACKED_FIELDS.map(field => ({
    flightId: current.id,
    field,
    previousValue: serializeValue(previous[field]),
    value: serializeValue(current[field]),
    occurredAt: current.updatedAt,
  })).filter(change => change.previousValue !== change.value);
}

function serializeValue(value: Date | string | null): string | null {
  return value instanceof Date ? value.toISOString() : value;
}

/** A value that the report omits keeps its previous value, except `estimated`. */
function mergeFields(
  previous: FlightRow | undefined,
  report: MergeableReport,
): Omit<FlightRow, 'updatedAt'> {
  const airport = findAirport(report.otherAirportIata);
  const otherAirportName = airport?.name ?? report.otherAirportName ?? report.otherAirportIata;
  const otherAirportCity = airport?.city ?? otherAirportName;
  const terminal = report.terminal ?? previous?.terminal ?? null;
  const isInternational = airport
    ? airport.countryCode !== HOME_COUNTRY_CODE
    : terminal === INTERNATIONAL_TERMINAL;
  const airlineName = resolveAirlineName(previous, report);
  const allCodeshareIatas = [...(previous?.codeshareIatas ?? []), ...report.codeshareIatas];
  const codeshareIatas = [...new Set(allCodeshareIatas)].sort();
  const actual = report.actual ?? previous?.actual ?? null;
  const names = [airlineName, otherAirportCity, otherAirportName, report.otherAirportIata];
  if (airport && isInternational) names.push(airport.countryName);

  return {
    id: report.id,
    direction: report.direction,
    scheduledDate: report.scheduledDate,
    flightIata: report.flightIata,
    codeshareIatas,
    airlineName,
    otherAirportIata: report.otherAirportIata,
    otherAirportName,
    otherAirportCity,
    otherAirportCountryCode: airport?.countryCode ?? null,
    isInternational,
    scheduled: report.scheduled,
    estimated: report.estimated,
    actual,
    terminal,
    gate: report.gate ?? previous?.gate ?? null,
    baggageBelt: report.baggageBelt ?? previous?.baggageBelt ?? null,
    status: resolveStatus(previous?.status, { ...report, actual }),
    searchTerms: buildSearchTerms([report.flightIata, ...codeshareIatas], names),
    isLive: report.isLive,
    isCodeshare: report.isCodeshare ?? false,
  };
}

function resolveStatus(previousStatus: FlightStatus | undefined, report: FlightReport) {
  const { direction, scheduled, estimated, actual } = report;
  const status = report.status ?? previousStatus ?? 'scheduled';
  if (status !== 'scheduled' && status !== 'delayed' && status !== 'active') return status;
  if (actual) return direction === 'arrival' || previousStatus === 'landed' ? 'landed' : 'active';
  if (status === 'active' && direction === 'departure') return 'active';

  const delayMinutes = estimated ? differenceInMinutes(estimated, scheduled) : 0;
  if (delayMinutes >= DELAYED_THRESHOLD_MINUTES) return 'delayed';
  return status === 'active' ? 'active' : 'scheduled';
}

/** Codeshare and schedule records give the name in lower case. Without one, use the code. */
function resolveAirlineName(previous: FlightRow | undefined, report: FlightReport): string {
  const name = report.airlineName;
  if (previous && (name === null || name === previous.airlineName.toLowerCase())) {
    return previous.airlineName;
  }
  if (name === null) return report.flightIata.slice(0, 2);
  if (name !== name.toLowerCase()) return name;
  return name
    .replace(AIRLINE_ACRONYM_PATTERN, acronym => acronym.toUpperCase())
    .replace(/(^|[\s-])[a-z]/g, initial => initial.toUpperCase());
}

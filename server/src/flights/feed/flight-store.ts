import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Transaction } from '../../database/database.js';
import { enqueueFlightChangeEmails } from '../../follows/follow-alerts.service.js';
import { buildFlightId } from '../flight-id.js';
import { notifyFlightsChanged } from '../flight-notifications.js';
import type { FlightDirection } from '../flights.dto.js';
import { flightChangeEvents, flights, type FlightRow } from '../flights.table.js';
import { acquireFeedLock } from './feed-locks.js';
import type { FlightReport } from './feed-parser.js';
import {
  listFlightChanges,
  mergeFlightReport,
  type FlightChange,
  type MergeableReport,
} from './flight-merge.js';

// Keeps a statement under PostgreSQL's limit of 65,535 parameters.
const MAX_EVENTS_PER_INSERT = 5000;

/** Writes the flights that `reports` change, records their change events, and notifies. */
export async function storeFlightReports(
  transaction: Transaction,
  reports: FlightReport[],
  now: Date,
): Promise<void> {
  await acquireFeedLock(transaction, 'write');
  const codeshareReports = copyReportsToCodeshares(reports);
  const storedRows = await loadRows(transaction, [...reports, ...codeshareReports]);
  const storedCodeshareReports = codeshareReports.filter(report => storedRows.has(report.id));

  const changedRows: FlightRow[] = [];
  const changes: FlightChange[] = [];
  for (const report of [...reports, ...storedCodeshareReports]) {
    const previous = storedRows.get(report.id);
    const row = mergeFlightReport(previous, report, now);
    if (row) changedRows.push(row);
    if (row && previous) changes.push(...listFlightChanges(previous, row));
  }

  if (changedRows.length > 0) await upsertRows(transaction, changedRows);
  await recordChanges(transaction, changes);
  // A new flight has no followers yet, and reaches devices with the next board.
  const updatedIds = changedRows.map(row => row.id).filter(id => storedRows.has(id));
  await notifyFlightsChanged(transaction, updatedIds);
}

export async function hasUpcomingLiveFlight(
  transaction: Transaction,
  direction: FlightDirection,
  now: Date,
): Promise<boolean> {
  const flightCount = await transaction.$count(
    flights,
    and(eq(flights.direction, direction), eq(flights.isLive, true), gt(flights.scheduled, now)),
  );
  return flightCount > 0;
}

/**
 * The schedule does not always mark codeshares, so a traveller may follow a row stored under a
 * codeshare number. These copies keep such a row current.
 */
function copyReportsToCodeshares(reports: FlightReport[]): MergeableReport[] {
  const copiesById = new Map<string, MergeableReport>();
  for (const report of reports) {
    for (const flightIata of report.codeshareIatas) {
      const id = buildFlightId(flightIata, report.scheduledDate, report.direction);
      const identity = { id, flightIata, codeshareIatas: [report.flightIata], airlineName: null };
      copiesById.set(id, { ...report, ...identity, isCodeshare: true });
    }
  }
  for (const report of reports) copiesById.delete(report.id);
  return [...copiesById.values()];
}

async function loadRows(transaction: Transaction, reports: FlightReport[]) {
  const ids = reports.map(report => report.id);
  const rows = await transaction
    .select()
    .from(flights)
    .where(sql`${flights.id} = any(${sql.param(ids)})`);
  return new Map(rows.map(row => [row.id, row]));
}

/** Sends the rows as one JSON parameter; a parameter for each value is several times slower. */
async function upsertRows(transaction: Transaction, rows: FlightRow[]): Promise<void> {
  const columns = Object.entries(getTableColumns(flights));
  const recordType = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join(', ');
  const excludedValues = columns.map(
    ([key]) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`] as const,
  );
  await transaction
    .insert(flights)
    .select(
      sql`select * from json_to_recordset(${JSON.stringify(rows)}) as (${sql.raw(recordType)})`,
    )
    .onConflictDoUpdate({ target: flights.id, set: Object.fromEntries(excludedValues) });
}

async function recordChanges(transaction: Transaction, changes: FlightChange[]): Promise<void> {
  for (let offset = 0; offset < changes.length; offset += MAX_EVENTS_PER_INSERT) {
    const batch = changes.slice(offset, offset + MAX_EVENTS_PER_INSERT);
    await transaction.insert(flightChangeEvents).values(batch);
  }
  await enqueueFlightChangeEmails(transaction, changes);
}

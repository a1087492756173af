import { getTerminal } from '../airport/airport.service.js';
import type { Executor } from '../database/database.js';
import { createRecordStore, type RecordStore } from '../database/record-store.js';
import { createValidationError, type FieldError } from '../http/problem.js';
import { calculateDistanceKm } from '../lib/position.js';
import type { Outlet } from './outlets.dto.js';
import { outlets } from './outlets.table.js';

const MAX_DISTANCE_FROM_TERMINAL_KM = 3;

export type OutletRow = typeof outlets.$inferSelect;

/** A null `lat` or `lng` means the terminal's own. */
export interface OutletValues extends Omit<Outlet, 'id' | 'lat' | 'lng'> {
  lat: number | null;
  lng: number | null;
}

const tableStore = createRecordStore(outlets, outlets.name);

export const outletStore: RecordStore<OutletRow, OutletValues> = {
  ...tableStore,
  insert: async (transaction, values) =>
    tableStore.insert(transaction, await resolveLocation(transaction, values)),
  update: async (transaction, key, values) =>
    tableStore.update(transaction, key, await resolveLocation(transaction, values)),
};

/** Includes archived outlets, to which an offer can still refer. */
export function listAllOutlets(executor: Executor): Promise<OutletRow[]> {
  return executor.select().from(outlets).orderBy(outlets.name);
}

/** Fills a missing position, and checks that the position and the gate belong to the terminal. */
async function resolveLocation(executor: Executor, values: OutletValues) {
  const terminal = await getTerminal(executor, values.terminal);
  const position = { lat: values.lat ?? terminal.lat, lng: values.lng ?? terminal.lng };
  const errors: FieldError[] = [];

  for (const field of ['lat', 'lng'] as const) {
    const distanceKm = calculateDistanceKm(terminal, { ...terminal, [field]: position[field] });
    if (distanceKm > MAX_DISTANCE_FROM_TERMINAL_KM) {
      const message = `That is not at the airport. Enter a value near ${terminal[field]}.`;
      errors.push({ field, message });
    }
  }

  const gate = values.nearestGate;
  const { gateRanges } = terminal;
  if (gate && !gateRanges.some(range => gate >= range.firstGate && gate <= range.lastGate)) {
    const gates = gateRanges.map(range => `${range.firstGate}–${range.lastGate}`).join(', ');
    errors.push({ field: 'nearestGate', message: `${terminal.name} has gates ${gates}.` });
  }

  if (errors.length > 0) throw createValidationError(errors);
  return { ...values, ...position };
}

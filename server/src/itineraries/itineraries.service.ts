import { and, eq } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import type { Itinerary } from './itineraries.dto.js';
import { itineraries, type ItineraryRow } from './itineraries.table.js';

export type { ItineraryRow };

export async function listItineraries(executor: Executor, userId: string): Promise<Itinerary[]> {
  const rows = await executor
    .select({ document: itineraries.document })
    .from(itineraries)
    .where(eq(itineraries.userId, userId))
    .orderBy(itineraries.flightId);
  return rows.flatMap(({ document }) => document ?? []);
}

/** Includes a tombstone. */
export async function findItineraryRow(
  executor: Executor,
  userId: string,
  flightId: string,
): Promise<ItineraryRow | undefined> {
  const [row] = await executor
    .select()
    .from(itineraries)
    .where(and(eq(itineraries.userId, userId), eq(itineraries.flightId, flightId)));
  return row;
}

export async function writeItineraryRow(
  executor: Executor,
  row: Omit<ItineraryRow, 'documentVersion'>,
): Promise<void> {
  await executor
    .insert(itineraries)
    .values(row)
    .onConflictDoUpdate({ target: [itineraries.userId, itineraries.flightId], set: row });
}

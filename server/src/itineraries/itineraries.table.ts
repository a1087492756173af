import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';
import { flights } from '../flights/flights.table.js';
import { defineUserIdColumn } from '../users/users.table.js';
import type { Itinerary } from './itineraries.dto.js';

export const itineraries = pgTable(
  'itineraries',
  {
    userId: defineUserIdColumn(),
    flightId: text()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
    /** The id that the device generated. A tombstone keeps it. */
    itineraryId: uuid(),
    /** Stored whole, because only devices interpret it. Null marks a tombstone. */
    document: jsonb().$type<Itinerary>(),
    /** Lets a migration select the documents that it must rewrite. */
    documentVersion: integer().notNull().default(1),
    editedAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.flightId] }),
    index('itineraries_flight_id_index').on(table.flightId),
  ],
);

export type ItineraryRow = typeof itineraries.$inferSelect;

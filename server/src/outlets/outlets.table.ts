import { boolean, doublePrecision, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { TerminalCode } from '../airport/airport.dto.js';
import { terminals } from '../airport/airport.table.js';
import { operatorManagedColumns } from '../database/columns.js';
import type { OpeningInterval, OutletArtwork, OutletCategory, OutletColor } from './outlets.dto.js';

export const outlets = pgTable('outlets', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  specialty: text().notNull(),
  category: text().$type<OutletCategory>().notNull(),
  description: text().notNull(),
  terminal: text()
    .$type<TerminalCode>()
    .notNull()
    .references(() => terminals.code),
  airside: boolean().notNull(),
  locationDescription: text().notNull(),
  nearestGate: integer(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  hours: jsonb().$type<OpeningInterval[]>().notNull(),
  isTemporarilyClosed: boolean().notNull().default(false),
  visitMinutes: integer().notNull(),
  artwork: text().$type<OutletArtwork>().notNull(),
  color: text().$type<OutletColor>().notNull(),
  ...operatorManagedColumns,
});

export type NewOutlet = typeof outlets.$inferInsert;

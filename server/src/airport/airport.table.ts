import { doublePrecision, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { operatorManagedColumns } from '../database/columns.js';
import type { GateRange, TerminalCode } from './airport.dto.js';

export const terminals = pgTable('terminals', {
  code: text().$type<TerminalCode>().primaryKey(),
  name: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  checkInMinutesWithBag: integer().notNull(),
  checkInMinutesWithoutBag: integer().notNull(),
  bagDropCutoffMinutes: integer().notNull(),
  bagDropCutoffMinutesToUsa: integer().notNull(),
  typicalScreeningMinutes: integer().notNull(),
  arrivalsHallMinutes: integer().notNull(),
  gateRanges: jsonb().$type<GateRange[]>().notNull(),
  version: operatorManagedColumns.version,
});

import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import type { TerminalCode } from '../airport/airport.dto.js';
import { terminals } from '../airport/airport.table.js';
import { instant } from '../database/columns.js';

export const screeningTimes = pgTable('screening_times', {
  terminal: text()
    .$type<TerminalCode>()
    .primaryKey()
    .references(() => terminals.code),
  waitMin: integer().notNull(),
  updatedAt: instant().notNull(),
});

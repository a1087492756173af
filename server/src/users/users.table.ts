import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';

export const tierEnum = pgEnum('tier', ['Base', 'Silver', 'Gold', 'Platinum']);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    name: text().notNull(),
    phone: text(),
    savedPlates: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
    emailAlertsOn: boolean().notNull().default(true),
    memberNumber: text().notNull().unique('users_member_number_unique'),
    tier: tierEnum().notNull().default('Base'),
    pointsBalance: integer().notNull().default(0),
    tierPoints: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  table => [check('users_points_balance_check', sql`${table.pointsBalance} >= 0`)],
);

export type UserRow = typeof users.$inferSelect;

/** The column of a row that is deleted with its member. */
export function defineUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

import { boolean, index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';
import { flights } from '../flights/flights.table.js';
import { defineUserIdColumn } from '../users/users.table.js';
import type { AlertBaseline } from './flight-changes.js';

export const follows = pgTable(
  'follows',
  {
    userId: defineUserIdColumn(),
    flightId: text()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
    notify: boolean().notNull(),
    alertBaseline: jsonb().$type<AlertBaseline>().notNull(),
    createdAt: instant().notNull(),
    /** An unfollow leaves this tombstone, so that another device cannot restore the follow. */
    deletedAt: instant(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.flightId] }),
    index('follows_flight_id_index').on(table.flightId),
  ],
);

export type FollowRow = typeof follows.$inferSelect;

import { bigint, index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';
import { defineUserIdColumn } from '../users/users.table.js';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: defineUserIdColumn(),
    operationId: text().notNull(),
    key: uuid().notNull(),
    requestHash: text().notNull(),
    result: json(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.operationId, table.key] }),
    index('idempotency_keys_created_at_index').on(table.createdAt),
  ],
);

/** rate-limiter-flexible requires these columns in this order. `expire` is in epoch milliseconds. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

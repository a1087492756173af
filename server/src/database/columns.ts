import { integer, timestamp } from 'drizzle-orm/pg-core';

export function instant() {
  return timestamp({ withTimezone: true });
}

/** Columns of a record that operators edit. `version` detects a save over a newer edit. */
export const operatorManagedColumns = {
  version: integer().notNull().default(1),
  archivedAt: instant(),
};

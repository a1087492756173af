import { index, integer, json, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, operatorManagedColumns } from '../../database/columns.js';

export const staffRoleEnum = pgEnum('staff_role', ['operator', 'retailer']);

/** An archived account is deactivated. Rows are never deleted: the audit log refers to them. */
export const staffAccounts = pgTable('staff_accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique('staff_accounts_email_unique'),
  name: text().notNull(),
  role: staffRoleEnum().notNull(),
  passwordHash: text().notNull(),
  /** A session is valid only with the current value, so an increment signs every device out. */
  sessionGeneration: integer().notNull().default(1),
  lastSignedInAt: instant(),
  ...operatorManagedColumns,
});

/** connect-pg-simple requires these column names. */
export const staffSessions = pgTable(
  'staff_sessions',
  { sid: text().primaryKey(), sess: json().notNull(), expire: instant().notNull() },
  table => [index('staff_sessions_expire_index').on(table.expire)],
);

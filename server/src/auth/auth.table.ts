import { index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';
import { defineUserIdColumn } from '../users/users.table.js';

/** One row per signed-in device. Deleting it revokes that device's access and refresh tokens. */
export const memberSessions = pgTable(
  'member_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserIdColumn(),
    expiresAt: instant().notNull(),
  },
  table => [
    index('member_sessions_user_id_index').on(table.userId),
    index('member_sessions_expires_at_index').on(table.expiresAt),
  ],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => memberSessions.id, { onDelete: 'cascade' }),
    usedAt: instant(),
  },
  table => [
    index('refresh_tokens_session_id_index').on(table.sessionId),
    index('refresh_tokens_used_at_index').on(table.usedAt),
  ],
);

export const emailCodePurposeEnum = pgEnum('email_code_purpose', ['sign_up', 'password_reset']);

export const emailCodes = pgTable(
  'email_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    purpose: emailCodePurposeEnum().notNull(),
    /** Null until the mail job generates the code. */
    codeHash: text(),
    /** The account that a sign-up code creates. Null for a password reset. */
    name: text(),
    passwordHash: text(),
    failedAttemptCount: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  table => [index('email_codes_email_index').on(table.email, table.purpose)],
);

export type EmailCodeRow = typeof emailCodes.$inferSelect;

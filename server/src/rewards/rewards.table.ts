import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, operatorManagedColumns } from '../database/columns.js';
import { outlets } from '../outlets/outlets.table.js';
import { defineUserIdColumn, tierEnum } from '../users/users.table.js';
import type { BenefitIcon, PointsReason } from './rewards.dto.js';

export const pointsTransactions = pgTable(
  'points_transactions',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders a member's history, including rows that share `createdAt`. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: defineUserIdColumn(),
    delta: integer().notNull(),
    tierPointsDelta: integer().notNull(),
    reason: text().$type<PointsReason>().notNull(),
    description: text().notNull(),
    /** Identifies the booking or receipt, which can earn only once. */
    reference: text().unique('points_transactions_reference_unique'),
    createdAt: instant().notNull(),
  },
  table => [index('points_transactions_user_index').on(table.userId, table.sequenceNumber)],
);

export const vouchers = pgTable(
  'vouchers',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserIdColumn(),
    valueCents: integer().notNull(),
    pointsCost: integer().notNull(),
    code: text().notNull().unique('vouchers_code_unique'),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    redeemedAt: instant(),
  },
  table => [index('vouchers_user_index').on(table.userId)],
);

export const tierBenefits = pgTable('tier_benefits', {
  id: uuid().primaryKey().defaultRandom(),
  tier: tierEnum().notNull(),
  title: text().notNull(),
  description: text().notNull(),
  icon: text().$type<BenefitIcon>().notNull(),
  usesPerYear: integer().notNull(),
  ...operatorManagedColumns,
});

export const benefitPasses = pgTable(
  'benefit_passes',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserIdColumn(),
    benefitId: uuid()
      .notNull()
      .references(() => tierBenefits.id),
    /** The Auckland calendar year whose allowance this use counts against. */
    year: integer().notNull(),
    code: text().notNull().unique('benefit_passes_code_unique'),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    redeemedAt: instant(),
  },
  table => [index('benefit_passes_user_index').on(table.userId, table.year)],
);

export const offers = pgTable('offers', {
  id: uuid().primaryKey().defaultRandom(),
  outletId: uuid().references(() => outlets.id),
  title: text().notNull(),
  description: text().notNull(),
  minTier: tierEnum().notNull(),
  validTo: instant().notNull(),
  ...operatorManagedColumns,
});

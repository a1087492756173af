import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, operatorManagedColumns } from '../database/columns.js';
import { payments } from '../payments/payments.table.js';
import { users } from '../users/users.table.js';
import type { GroomingItem } from './pricing.js';

export const productKindEnum = pgEnum('parking_kind', ['short', 'long', 'valet']);

export const bookingStateEnum = pgEnum('booking_state', [
  'pending',
  'confirmed',
  'cancelled',
  'refunded',
  'completed',
]);

export const parkingProducts = pgTable(
  'parking_products',
  {
    id: text()
      .primaryKey()
      .default(sql`gen_random_uuid()::text`),
    name: text().notNull(),
    description: text().notNull().default(''),
    kind: productKindEnum().notNull(),
    ratePerDayCents: integer().notNull(),
    minHours: integer().notNull(),
    transferMinutes: integer().notNull(),
    ...operatorManagedColumns,
  },
  table => [check('parking_products_rate_check', sql`${table.ratePerDayCents} > 0`)],
);

export const groomingPackages = pgTable(
  'grooming_packages',
  {
    id: text()
      .primaryKey()
      .default(sql`gen_random_uuid()::text`),
    name: text().notNull(),
    description: text().notNull().default(''),
    priceCents: integer().notNull(),
    ...operatorManagedColumns,
  },
  table => [check('grooming_packages_price_check', sql`${table.priceCents} >= 0`)],
);

export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null after account deletion. No cascade: deleting a member must not skip their refunds. */
    userId: uuid().references(() => users.id),
    itineraryId: uuid(),
    flightId: text(),
    returnFlightId: text(),
    isLateReturnNotified: boolean().notNull().default(false),
    productId: text()
      .notNull()
      .references(() => parkingProducts.id),
    // Copied from the catalogue, so that a later edit never alters the booking.
    productName: text().notNull(),
    productKind: productKindEnum().notNull(),
    ratePerDayCents: integer().notNull(),
    transferMinutes: integer().notNull(),
    grooming: jsonb().$type<GroomingItem[]>().notNull(),
    entryAt: instant().notNull(),
    exitAt: instant().notNull(),
    plate: text(),
    billableDayCount: integer().notNull(),
    totalCents: integer().notNull(),
    /** The gateway's id of the first payment. */
    paymentRef: text(),
    code: text().notNull().unique('bookings_code_unique'),
    state: bookingStateEnum().notNull().default('pending'),
    // The hold: the one payment that the booking waits for.
    openPaymentId: uuid().references(() => payments.id),
    holdExpiresAt: instant(),
    isPaymentProcessing: boolean().notNull().default(false),
    extendedExitAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    check('bookings_stay_check', sql`${table.exitAt} > ${table.entryAt}`),
    index('bookings_user_index').on(table.userId, table.entryAt),
    index('bookings_plate_index').on(table.plate, table.entryAt),
    index('bookings_entry_index').on(table.entryAt, table.id),
    index('bookings_exit_index').on(table.exitAt, table.id),
    index('bookings_confirmed_exit_index')
      .on(table.exitAt)
      .where(sql`${table.state} = 'confirmed'`),
    index('bookings_return_flight_index')
      .on(table.returnFlightId)
      .where(sql`${table.state} = 'confirmed' and not ${table.isLateReturnNotified}`),
  ],
);

export type ProductRow = typeof parkingProducts.$inferSelect;
export type BookingRow = typeof bookings.$inferSelect;

import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Each distinct street of a suburb, and each suburb. A search matches these, then the number. */
export const addressAreas = pgTable(
  'address_areas',
  {
    id: integer().primaryKey(),
    kind: text().$type<'street' | 'suburb'>().notNull(),
    name: text().notNull(),
    /** What follows `name` in a label: `Grey Lynn, Auckland`. It may be empty. */
    locality: text().notNull(),
    nameWords: tsvector().notNull(),
    localityWords: tsvector().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    isInAuckland: boolean().notNull(),
    addressCount: integer().notNull(),
  },
  table => [
    index('address_areas_street_words_index')
      .using('gin', table.nameWords)
      .with({ fastupdate: 'off' })
      .where(sql`kind = 'street'`),
    index('address_areas_suburb_words_index')
      .using('gin', table.nameWords)
      .with({ fastupdate: 'off' })
      .where(sql`kind = 'suburb'`),
  ],
);

export const addresses = pgTable(
  'addresses',
  {
    // No foreign key: the import, the only writer, streams addresses before it knows all streets.
    streetId: integer().notNull(),
    number: integer().notNull(),
    numberHigh: integer(),
    suffix: text(),
    unit: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  table => [
    index('addresses_street_number_index').on(table.streetId, table.number),
    // Few rows are ranges. Without this, finding one reads every lower number on the street.
    index('addresses_street_range_index')
      .on(table.streetId, table.number)
      .where(sql`number_high is not null`),
  ],
);

/** Maps each key from `listSpellingKeys` to the words of `address_areas` that have it. */
export const addressSpellings = pgTable(
  'address_spellings',
  { key: text().notNull(), word: text().notNull() },
  table => [primaryKey({ name: 'address_spellings_pk', columns: [table.key, table.word] })],
);

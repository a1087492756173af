import { z } from 'zod';
import { terminalCodeSchema } from '../airport/airport.dto.js';
import { latitudeSchema, longitudeSchema } from '../http/schemas.js';

const wallTimeSchema = z.iso.time({ precision: -1 }).describe('Auckland time as `HH:mm`.');

export const outletCategorySchema = z
  .enum(['food', 'duty_free', 'tax_free', 'retail'])
  .meta({ id: 'OutletCategory' });

export const outletArtworkSchema = z
  .enum([
    'bakery',
    'bar',
    'beauty',
    'books',
    'burger',
    'chocolate',
    'clothing',
    'coffee',
    'convenience',
    'electronics',
    'flowers',
    'gifts',
    'honey',
    'ice_cream',
    'jewellery',
    'juice',
    'luggage',
    'noodles',
    'pharmacy',
    'pizza',
    'salad',
    'seafood',
    'sushi',
    'toys',
    'wine',
  ])
  .meta({ id: 'OutletArtwork', description: 'The illustration that the app draws.' });

export const outletColorSchema = z
  .enum(['amber', 'berry', 'clay', 'forest', 'ocean', 'plum', 'slate', 'teal'])
  .meta({ id: 'OutletColor' });

export const openingIntervalSchema = z
  .object({
    weekday: z.number().int().min(1).max(7).describe('The opening day: 1 is Monday, 7 is Sunday.'),
    opens: wallTimeSchema,
    closes: wallTimeSchema,
  })
  .meta({
    id: 'OpeningInterval',
    description: 'A `closes` at or before `opens` is on the next day, so 00:00–00:00 is 24 hours.',
  });

export const outletSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    specialty: z.string().describe('What it sells, in a word or two, such as `Coffee`.'),
    category: outletCategorySchema,
    description: z.string(),
    terminal: terminalCodeSchema,
    airside: z.boolean(),
    locationDescription: z.string(),
    nearestGate: z.number().int().nullable().describe('Null in a hall that leads to every gate.'),
    lat: latitudeSchema,
    lng: longitudeSchema,
    hours: z.array(openingIntervalSchema),
    isTemporarilyClosed: z.boolean(),
    visitMinutes: z.number().int().describe('The length of a typical visit.'),
    artwork: outletArtworkSchema,
    color: outletColorSchema,
  })
  .meta({ id: 'Outlet' });

export const outletListSchema = z
  .object({ outlets: z.array(outletSchema) })
  .meta({ id: 'OutletList' });

export type OutletCategory = z.output<typeof outletCategorySchema>;
export type OutletArtwork = z.output<typeof outletArtworkSchema>;
export type OutletColor = z.output<typeof outletColorSchema>;
export type OpeningInterval = z.output<typeof openingIntervalSchema>;
export type Outlet = z.output<typeof outletSchema>;

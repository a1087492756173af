import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../http/schemas.js';

export const addressSearchRequestSchema = z
  .object({ query: z.string().trim().min(1).max(200) })
  .meta({ id: 'AddressSearchRequest' });

export const addressMatchSchema = z
  .object({
    label: z.string().describe('For example `12 Queen Street, Auckland Central, Auckland`.'),
    lat: latitudeSchema,
    lng: longitudeSchema,
    matchPrecision: z.enum(['address', 'street', 'suburb']),
  })
  .meta({ id: 'AddressMatch' });

export const addressMatchListSchema = z
  .object({ addresses: z.array(addressMatchSchema).describe('At most five, best first.') })
  .meta({ id: 'AddressMatchList' });

export type AddressMatch = z.output<typeof addressMatchSchema>;

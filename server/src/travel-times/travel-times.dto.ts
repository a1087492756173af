import { z } from 'zod';
import { terminalCodeSchema } from '../airport/airport.dto.js';
import { instantSchema, latitudeSchema, longitudeSchema } from '../http/schemas.js';
import { itinerarySchema } from '../itineraries/itineraries.dto.js';

export const travelTimeRequestSchema = z
  .object({
    lat: latitudeSchema,
    lng: longitudeSchema,
    mode: itinerarySchema.shape.mode,
    terminal: terminalCodeSchema,
    arriveAt: instantSchema.describe('A time that can no longer be met means leaving now.'),
  })
  .meta({ id: 'TravelTimeRequest' });

export const travelTimeSchema = z
  .object({
    durationMinutes: z.number().int().min(1),
    source: z.enum(['live', 'estimate']).describe('`live` only when live speeds were used.'),
    isHeavyTraffic: z.boolean(),
    isFallback: z
      .boolean()
      .describe('The routing provider failed, so a last known value is better than this one.'),
    updatedAt: instantSchema,
  })
  .meta({ id: 'TravelTime' });

export type TravelTimeRequest = z.output<typeof travelTimeRequestSchema>;
export type TravelTime = z.output<typeof travelTimeSchema>;
export type TravelMode = TravelTimeRequest['mode'];

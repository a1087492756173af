import { z } from 'zod';
import { flightIdSchema } from '../flights/flights.dto.js';
import { instantSchema } from '../http/schemas.js';
import { itinerarySchema } from '../itineraries/itineraries.dto.js';

const MAX_MERGED_RECORD_COUNT = 500;

export const flightIdParamsSchema = z.object({ flightId: flightIdSchema });

export const followSchema = z
  .object({
    flightId: z.string().max(64),
    notify: z.boolean().describe('Whether changes to the flight cause alerts.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'Follow' });

export const followUpdateSchema = z
  .object({
    notify: z.boolean().default(true),
    createdAt: instantSchema
      .optional()
      .describe('When the user followed the flight. A later unfollow wins. Defaults to now.'),
  })
  .meta({ id: 'FollowUpdate' });

export const deletionQuerySchema = z.object({
  deletedAt: instantSchema
    .optional()
    .describe('When the user deleted the record. A later edit wins. Defaults to now.'),
});

export const tripsSchema = z
  .object({ follows: z.array(followSchema), itineraries: z.array(itinerarySchema) })
  .meta({ id: 'Trips' });

export const tripsMergeSchema = z.object({
  follows: z.array(followSchema).max(MAX_MERGED_RECORD_COUNT),
  itineraries: z.array(itinerarySchema).max(MAX_MERGED_RECORD_COUNT),
});

export type Follow = z.output<typeof followSchema>;
export type FollowUpdate = z.output<typeof followUpdateSchema>;
export type Trips = z.output<typeof tripsSchema>;

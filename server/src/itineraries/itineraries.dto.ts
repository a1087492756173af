import { z } from 'zod';
import { instantSchema, latitudeSchema, longitudeSchema } from '../http/schemas.js';

const MAX_STEP_COUNT = 30;
const MAX_STEP_MINUTES = 720;
const MAX_BUFFER_MINUTES = 60;

const minutesSchema = z.int().min(0).max(MAX_STEP_MINUTES);

export const itineraryStepSchema = z
  .object({
    id: z.string().min(1).max(100).describe('Unique within the itinerary.'),
    type: z
      .enum([
        'travel',
        'parking',
        'checkin',
        'screening',
        'shop',
        'dine',
        'walk',
        'custom',
        'arrival',
      ])
      .describe("`arrival` is a pick-up's time from landing to the arrivals hall."),
    minutes: minutesSchema.describe(
      "The user's value if `source` is `user`; otherwise the value at the last edit.",
    ),
    refId: z.string().max(80).nullable().describe('An outlet id or a parking booking id.'),
    label: z.string().max(120).nullable().describe('The name of an outlet or custom step.'),
    order: z.int().min(0).max(MAX_STEP_COUNT),
    source: z.enum(['live', 'estimate', 'user']),
    completedAt: instantSchema.nullable().describe('When the user marked the step as done.'),
  })
  .meta({ id: 'ItineraryStep' });

export const itinerarySchema = z
  .object({
    id: z.uuid(),
    flightId: z.string().min(1).max(64).describe('An arrival makes the itinerary a pick-up.'),
    startLat: latitudeSchema.nullable(),
    startLng: longitudeSchema.nullable(),
    startLabel: z.string().max(200),
    startPrecision: z
      .enum(['position', 'address', 'street', 'suburb', 'none'])
      .describe('`position` is a device location. `none` has no coordinates.'),
    mode: z.enum(['drive', 'dropoff', 'transit']),
    hasCheckedBag: z.boolean().nullable().describe('Null for a pick-up or an unanswered draft.'),
    shoppingDiningMin: minutesSchema.describe('Includes the minutes assigned to outlet steps.'),
    bufferMin: z.int().min(0).max(MAX_BUFFER_MINUTES),
    remindersOn: z.boolean(),
    leaveBy: instantSchema.describe('The value at the last edit. The device recalculates it.'),
    state: z
      .enum(['draft', 'active', 'departed', 'cancelled', 'expired'])
      .describe("The value at the last edit. The device recalculates it from the flight's status."),
    leftAt: instantSchema.nullable().describe('When the user marked that they had left.'),
    steps: z
      .array(itineraryStepSchema)
      .max(MAX_STEP_COUNT)
      .refine(
        steps => new Set(steps.map(step => step.id)).size === steps.length,
        'step ids must be unique',
      ),
    updatedAt: instantSchema.describe('When the user last edited it. The later edit wins a sync.'),
  })
  .meta({ id: 'Itinerary' });

export type Itinerary = z.infer<typeof itinerarySchema>;

import { z } from 'zod';
import { dateSchema, instantSchema } from '../http/schemas.js';

const MAX_QUERY_LENGTH = 100;

export const flightIdSchema = z
  .string()
  .regex(
    /^[A-Z0-9]{3,7}-\d{4}-\d\d-\d\d-(departure|arrival)$/,
    'Expected a flight id such as NZ101-2027-01-12-departure',
  );

export const flightDirectionSchema = z
  .enum(['departure', 'arrival'])
  .meta({ id: 'FlightDirection' });

export const flightStatusSchema = z
  .enum(['scheduled', 'delayed', 'active', 'landed', 'cancelled', 'diverted', 'incident'])
  .meta({ id: 'FlightStatus' });

const feedUpdatedAtSchema = instantSchema
  .nullable()
  .describe('Time of the last successful feed poll. Data age is measured from it.');

export const flightSchema = z
  .object({
    id: flightIdSchema,
    direction: flightDirectionSchema,
    flightIata: z.string(),
    codeshareIatas: z.array(z.string()),
    airlineName: z.string(),
    otherAirportIata: z.string(),
    otherAirportName: z.string(),
    otherAirportCity: z.string(),
    otherAirportCountryCode: z.string().nullable(),
    isInternational: z.boolean(),
    scheduled: instantSchema,
    estimated: instantSchema.nullable().describe('Null while the flight is on schedule.'),
    actual: instantSchema.nullable(),
    terminal: z.string().nullable(),
    gate: z.string().nullable(),
    baggageBelt: z.string().nullable(),
    status: flightStatusSchema,
    searchTerms: z.array(z.string()).describe('Matched by prefix against a normalised query.'),
    updatedAt: instantSchema.describe('Strictly increases with every change to this flight.'),
  })
  .meta({ id: 'Flight' });

const changeEventSchema = z.object({
  id: z.number().int().describe('Increases with every event.'),
  flightId: flightIdSchema,
  occurredAt: instantSchema,
});

export const flightChangeEventSchema = z
  .union([
    changeEventSchema.extend({
      field: z.literal('status'),
      previousValue: flightStatusSchema,
      value: flightStatusSchema,
    }),
    changeEventSchema.extend({
      field: z.enum(['scheduled', 'estimated']),
      previousValue: instantSchema.nullable(),
      value: instantSchema.nullable(),
    }),
    changeEventSchema.extend({
      field: z.enum(['terminal', 'gate', 'baggageBelt']),
      previousValue: z.string().nullable(),
      value: z.string(),
    }),
  ])
  .meta({ id: 'FlightChangeEvent' });

export const flightDetailSchema = flightSchema
  .extend({
    statusHistory: z.array(flightChangeEventSchema).describe('Oldest first.'),
    feedUpdatedAt: feedUpdatedAtSchema,
  })
  .meta({ id: 'FlightDetail' });

export const flightBoardSchema = z
  .object({
    direction: flightDirectionSchema,
    date: dateSchema,
    flights: z.array(flightSchema),
    feedUpdatedAt: feedUpdatedAtSchema,
    isScheduleAvailable: z.boolean().describe('False when `flights` may be incomplete or empty.'),
    lastScheduleDate: dateSchema.describe('The last date that has a schedule; at least today.'),
  })
  .meta({ id: 'FlightBoard' });

export const flightBoardQuerySchema = z.object({
  direction: flightDirectionSchema,
  date: dateSchema.optional().describe('An Auckland date. Defaults to today.'),
  q: z.string().max(MAX_QUERY_LENGTH).optional().describe('A flight number, airline or city.'),
});

export type FlightDirection = z.output<typeof flightDirectionSchema>;
export type FlightStatus = z.output<typeof flightStatusSchema>;
export type Flight = z.output<typeof flightSchema>;
export type FlightChangeEvent = z.output<typeof flightChangeEventSchema>;
export type FlightDetail = z.output<typeof flightDetailSchema>;
export type FlightBoard = z.output<typeof flightBoardSchema>;

import { z } from 'zod';

export const AIRPORT_IATA = 'AKL';

const MAX_DELAY_MINUTES = 3 * 24 * 60;
const FLIGHT_IATA_PATTERN = /^([A-Z][A-Z0-9]|[0-9][A-Z])0*(\d{1,4}[A-Z]?)$/;
const WALL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm'.length;
const TIME_LENGTH = 'HH:mm'.length;

/** A missing or malformed optional value reads as null, and the record stays usable. */
function createNullableSchema<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null).catch(null);
}

const codeSchema = z.string().trim().toUpperCase();
const airportIataSchema = codeSchema.regex(/^[A-Z]{3}$/);
const locationSchema = createNullableSchema(codeSchema.regex(/^[A-Z0-9][A-Z0-9 /-]{0,9}$/));

/** The provider prefixes a belt with its terminal building's code: `ITB2` is belt 2. */
const baggageBeltSchema = locationSchema.transform(
  belt => belt?.replace(/^[ID]TB(?=\d)/, '') ?? null,
);

const flightIataSchema = codeSchema
  .regex(FLIGHT_IATA_PATTERN)
  .transform(flightIata => flightIata.replace(FLIGHT_IATA_PATTERN, '$1$2'));

const nameSchema = createNullableSchema(
  z
    .string()
    .trim()
    .regex(/^\P{C}{1,100}$/u)
    .refine(name => name !== 'empty'),
);

/** The provider appends `+00:00` to what is the airport's wall time, so the offset is dropped. */
const wallTimeSchema = z.iso
  .datetime({ offset: true, local: true })
  .startsWith('20')
  .transform(time => time.slice(0, WALL_TIME_LENGTH));

const liveEndpointSchema = z.object({
  iata: airportIataSchema,
  airport: nameSchema,
  terminal: locationSchema,
  gate: locationSchema,
  baggage: baggageBeltSchema,
  delay: createNullableSchema(z.number().int().min(-MAX_DELAY_MINUTES).max(MAX_DELAY_MINUTES)),
  scheduled: createNullableSchema(wallTimeSchema),
  estimated: createNullableSchema(wallTimeSchema),
  actual: createNullableSchema(wallTimeSchema),
});

export const liveRecordSchema = z.object({
  flight_status: createNullableSchema(
    z.enum(['scheduled', 'active', 'landed', 'cancelled', 'diverted', 'incident']),
  ),
  departure: liveEndpointSchema,
  arrival: liveEndpointSchema,
  airline: createNullableSchema(z.object({ name: nameSchema })),
  flight: z.object({
    iata: createNullableSchema(flightIataSchema),
    codeshared: createNullableSchema(
      z.object({ flight_iata: flightIataSchema, airline_name: nameSchema }),
    ),
  }),
});

const scheduleEndpointSchema = z.object({
  iataCode: airportIataSchema,
  terminal: locationSchema,
  gate: locationSchema,
  /** `HH:mm`. Some responses have `YYYY-MM-DD HH:mm:ss`, which becomes `YYYY-MM-DDTHH:mm`. */
  scheduledTime: createNullableSchema(
    z.union([
      z.iso.time().transform(time => time.slice(0, TIME_LENGTH)),
      z
        .string()
        .transform(time => time.replace(' ', 'T'))
        .pipe(wallTimeSchema),
    ]),
  ),
});

const scheduleAirlineSchema = createNullableSchema(z.object({ name: nameSchema }));

export const scheduleRecordSchema = z.object({
  departure: scheduleEndpointSchema,
  arrival: scheduleEndpointSchema,
  airline: scheduleAirlineSchema,
  flight: z.object({ iataNumber: createNullableSchema(flightIataSchema) }),
  codeshared: createNullableSchema(
    z.object({
      airline: scheduleAirlineSchema,
      flight: z.object({ iataNumber: flightIataSchema }),
    }),
  ),
});

export type LiveRecord = z.output<typeof liveRecordSchema>;
export type LiveEndpoint = LiveRecord['departure'];

import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../http/schemas.js';

const minutesSchema = z.number().int().min(0).max(240);

export const terminalCodeSchema = z
  .enum(['I', 'D'])
  .meta({ id: 'TerminalCode', description: '`I` is international and `D` is domestic.' });

export const gateRangeSchema = z
  .object({
    firstGate: z.number().int().min(1).max(999),
    lastGate: z.number().int().min(1).max(999),
    walkMinutes: minutesSchema,
    hasScreening: z.boolean(),
  })
  .meta({ id: 'GateRange' });

export const terminalSchema = z
  .object({
    code: terminalCodeSchema,
    name: z.string(),
    lat: latitudeSchema,
    lng: longitudeSchema,
    checkInMinutesWithBag: minutesSchema,
    checkInMinutesWithoutBag: minutesSchema,
    bagDropCutoffMinutes: minutesSchema.describe('Minutes before the scheduled departure.'),
    bagDropCutoffMinutesToUsa: minutesSchema,
    typicalScreeningMinutes: minutesSchema,
    arrivalsHallMinutes: minutesSchema.describe('Minutes from landing to the arrivals hall.'),
    gateRanges: z.array(gateRangeSchema).min(1),
  })
  .meta({ id: 'Terminal' });

export const airportSchema = z
  .object({ terminals: z.array(terminalSchema) })
  .meta({ id: 'Airport' });

export type TerminalCode = z.output<typeof terminalCodeSchema>;
export type GateRange = z.output<typeof gateRangeSchema>;
export type Terminal = z.output<typeof terminalSchema>;

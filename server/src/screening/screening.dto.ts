import { z } from 'zod';
import { terminalCodeSchema } from '../airport/airport.dto.js';
import { instantSchema } from '../http/schemas.js';

export const screeningTimeSchema = z
  .object({
    terminal: terminalCodeSchema,
    waitMin: z.number().int().min(0).max(240),
    updatedAt: instantSchema,
  })
  .meta({ id: 'ScreeningTime' });

export const screeningTimeListSchema = z
  .object({ screeningTimes: z.array(screeningTimeSchema) })
  .meta({ id: 'ScreeningTimeList' });

export type ScreeningTime = z.output<typeof screeningTimeSchema>;

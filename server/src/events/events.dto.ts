import { z } from 'zod';
import { flightDetailSchema } from '../flights/flights.dto.js';
import { screeningTimeSchema } from '../screening/screening.dto.js';

export const serverEventSchema = z
  .union([
    z.object({ event: z.literal('flight'), data: flightDetailSchema }).meta({ id: 'FlightEvent' }),
    z
      .object({ event: z.literal('screening'), data: screeningTimeSchema })
      .meta({ id: 'ScreeningEvent' }),
    z.object({ event: z.literal('heartbeat'), data: z.object({}) }).meta({ id: 'HeartbeatEvent' }),
  ])
  .describe('One server-sent event: its `event` field, and its `data` field parsed as JSON.')
  .meta({ id: 'ServerEvent' });

export type ServerEvent = z.output<typeof serverEventSchema>;

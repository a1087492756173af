import { z } from 'zod';
import { pollFeedNow } from '../../src/flights/feed/feed-poll.service.js';
import {
  flightDetailSchema,
  flightIdSchema,
  flightStatusSchema,
} from '../../src/flights/flights.dto.js';
import { getFlightDetail } from '../../src/flights/flights.service.js';
import { createNotFoundError } from '../../src/http/problem.js';
import { defineRoute, type Route } from '../../src/http/route.js';
import type { DevServices } from '../dev-services.js';
import { FEED_MODES } from '../feed-simulator/feed-server.js';

const flightOverrideSchema = z.object({
  delayMinutes: z.number().int().min(0).max(1440).optional(),
  gate: z
    .string()
    .regex(/^[A-Z0-9]{1,4}$/)
    .optional(),
  status: flightStatusSchema.exclude(['delayed']).optional(),
});

export function createFlightDevRoutes({ feedSimulator }: DevServices): Route[] {
  return [
    defineRoute({
      operationId: 'changeDevFlight',
      method: 'patch',
      path: '/dev/flights/{id}',
      summary: 'Change a simulated flight, poll the feed, and return the stored flight',
      tag: 'Dev',
      params: z.object({ id: flightIdSchema }),
      body: flightOverrideSchema,
      response: flightDetailSchema,
      async handle({ context, params, body }) {
        if (!feedSimulator.airport.overrideFlight(params.id, body)) {
          throw createNotFoundError('Simulated flight', params.id);
        }
        await pollFeedNow(context);
        return getFlightDetail(context.database, params.id);
      },
    }),
    defineRoute({
      operationId: 'setDevFeedMode',
      method: 'put',
      path: '/dev/feed',
      summary: 'Make the simulated feed fail or recover, and poll it',
      tag: 'Dev',
      body: z.object({ mode: z.enum(FEED_MODES) }),
      async handle({ context, body }) {
        feedSimulator.mode = body.mode;
        // A poll of the slow feed would hold this request until its timeout.
        if (body.mode !== 'slow') await pollFeedNow(context);
      },
    }),
  ];
}

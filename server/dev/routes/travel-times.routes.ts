import { z } from 'zod';
import { defineRoute, type Route } from '../../src/http/route.js';
import type { DevServices } from '../dev-services.js';

const trafficSettingsSchema = z.object({
  isFailing: z.boolean(),
  fixedMinutes: z.number().int().min(1).max(1440).nullable(),
});

export function createTravelTimeDevRoutes({ travelTimeProvider }: DevServices): Route[] {
  return [
    defineRoute({
      operationId: 'getDevTraffic',
      method: 'get',
      path: '/dev/traffic',
      summary: 'Read the settings of the simulated routing provider',
      tag: 'Dev',
      response: trafficSettingsSchema,
      handle: () => travelTimeProvider.settings,
    }),
    defineRoute({
      operationId: 'setDevTraffic',
      method: 'put',
      path: '/dev/traffic',
      summary: 'Make the simulated routing provider fail, or fix its minutes',
      tag: 'Dev',
      body: trafficSettingsSchema.partial(),
      response: trafficSettingsSchema,
      handle: ({ body }) => Object.assign(travelTimeProvider.settings, body),
    }),
  ];
}

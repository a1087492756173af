import { defineRoute } from '../http/route.js';
import { travelTimeRequestSchema, travelTimeSchema } from './travel-times.dto.js';
import { estimateTravelTime, MAX_START_DISTANCE_KM } from './travel-times.service.js';

export const travelTimeRoutes = [
  defineRoute({
    operationId: 'estimateTravelTime',
    method: 'post',
    path: '/travel-times',
    summary: 'Estimate the minutes from a start point to a terminal',
    tag: 'Journey',
    body: travelTimeRequestSchema,
    response: travelTimeSchema,
    errors: { 422: `\`start_too_far\`: the start is more than ${MAX_START_DISTANCE_KM} km away.` },
    handle: ({ context, body }) => estimateTravelTime(context, body),
  }),
];

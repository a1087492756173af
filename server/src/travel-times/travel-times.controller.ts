import { getIpAddress, RATE_LIMITED, type RateLimit } from '../http/rate-limit.js';
import { defineRoute } from '../http/route.js';
import { travelTimeRequestSchema, travelTimeSchema } from './travel-times.dto.js';
import { estimateTravelTime, MAX_START_DISTANCE_KM } from './travel-times.service.js';

/** A high limit, because one delay makes every phone behind a carrier's address ask at once. */
export const ESTIMATES_PER_IP_ADDRESS: RateLimit = {
  name: 'travel_time_estimates',
  maxRequestCount: 3000,
  windowSeconds: 60,
};

export const travelTimeRoutes = [
  defineRoute({
    operationId: 'estimateTravelTime',
    method: 'post',
    path: '/travel-times',
    summary: 'Estimate the minutes from a start point to a terminal',
    tag: 'Journey',
    body: travelTimeRequestSchema,
    response: travelTimeSchema,
    errors: {
      422: `\`start_too_far\`: the start is more than ${MAX_START_DISTANCE_KM} km away.`,
      ...RATE_LIMITED,
    },
    async handle({ context, request, body }) {
      await context.processRateLimiter.enforce(ESTIMATES_PER_IP_ADDRESS, getIpAddress(request));
      return estimateTravelTime(context, body);
    },
  }),
];

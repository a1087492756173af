import { getIpAddress, RATE_LIMITED, type RateLimit } from '../http/rate-limit.js';
import { defineRoute } from '../http/route.js';
import { addressMatchListSchema, addressSearchRequestSchema } from './addresses.dto.js';
import { searchAddresses } from './addresses.service.js';

/** Typing an address sends up to 30 searches, so this admits 100 travellers a minute. */
export const SEARCHES_PER_IP_ADDRESS: RateLimit = {
  name: 'address_searches',
  maxRequestCount: 3000,
  windowSeconds: 60,
};

export const addressRoutes = [
  defineRoute({
    operationId: 'searchAddresses',
    // A POST, so that no access log or cache holds a home address.
    method: 'post',
    path: '/addresses/search',
    summary: 'Find a typed address, or else its street or suburb',
    tag: 'Journey',
    body: addressSearchRequestSchema,
    response: addressMatchListSchema,
    errors: RATE_LIMITED,
    async handle({ context, request, body }) {
      await context.processRateLimiter.enforce(SEARCHES_PER_IP_ADDRESS, getIpAddress(request));
      return { addresses: await searchAddresses(context.database, body.query) };
    },
  }),
];

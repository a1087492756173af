import { defineRoute } from '../http/route.js';
import { addressMatchListSchema, addressSearchRequestSchema } from './addresses.dto.js';
import { searchAddresses } from './addresses.service.js';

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
    handle: async ({ context, body }) => ({
      addresses: await searchAddresses(context.database, body.query),
    }),
  }),
];

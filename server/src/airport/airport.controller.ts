import { defineRoute } from '../http/route.js';
import { airportSchema } from './airport.dto.js';
import { listTerminals } from './airport.service.js';

export const airportRoutes = [
  defineRoute({
    operationId: 'getAirport',
    method: 'get',
    path: '/airport',
    summary: 'Get the terminals with their gates, typical step minutes and bag-drop cut-offs',
    tag: 'Airport',
    response: airportSchema,
    cacheControl: 'public, max-age=0, s-maxage=60',
    handle: async ({ context }) => ({ terminals: await listTerminals(context.database) }),
  }),
];

import { defineRoute } from '../http/route.js';
import { screeningTimeListSchema } from './screening.dto.js';
import { listScreeningTimes } from './screening.service.js';

export const screeningRoutes = [
  defineRoute({
    operationId: 'listScreeningTimes',
    method: 'get',
    path: '/screening',
    summary: 'List the current security screening wait of each terminal',
    tag: 'Airport',
    response: screeningTimeListSchema,
    cacheControl: 'public, max-age=0, s-maxage=5',
    handle: async ({ context }) => ({ screeningTimes: await listScreeningTimes(context.database) }),
  }),
];

import { defineRoute } from '../http/route.js';
import { outletListSchema } from './outlets.dto.js';
import { listOutlets } from './outlets.service.js';

export const outletRoutes = [
  defineRoute({
    operationId: 'listOutlets',
    method: 'get',
    path: '/outlets',
    summary: 'List the shops and eateries of both terminals',
    tag: 'Outlets',
    response: outletListSchema,
    cacheControl: 'public, max-age=0, s-maxage=60',
    handle: async ({ context }) => ({ outlets: await listOutlets(context.database) }),
  }),
];

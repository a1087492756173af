import { defineRoute } from '../http/route.js';
import { serverEventSchema } from './events.dto.js';

export const eventRoutes = [
  defineRoute({
    operationId: 'streamEvents',
    method: 'get',
    path: '/events',
    summary: 'Stream flight and screening changes; refetch after every reconnection',
    tag: 'Flights',
    response: serverEventSchema,
    responseContentType: 'text/event-stream',
    errors: { 503: 'This server process accepts no more streams' },
    cacheControl: 'no-store, no-transform',
    isHighVolume: true,
    handle: ({ context, response }) => context.eventBroadcaster.addStream(response),
  }),
];

import { deletionQuerySchema, flightIdParamsSchema, tripsSchema } from '../follows/follows.dto.js';
import {
  deleteItinerary,
  listCurrentItineraries,
  saveItinerary,
} from '../follows/trips.service.js';
import { createValidationError } from '../http/problem.js';
import { defineMemberRoute } from '../http/route.js';
import { itinerarySchema } from './itineraries.dto.js';

export const itineraryRoutes = [
  defineMemberRoute({
    operationId: 'listItineraries',
    method: 'get',
    path: '/itineraries',
    summary: 'List itineraries, until 7 days after their flights',
    tag: 'Trips',
    response: tripsSchema.pick({ itineraries: true }),
    handle: async ({ context, member }) => ({
      itineraries: await listCurrentItineraries(context, member.id),
    }),
  }),
  defineMemberRoute({
    operationId: 'saveItinerary',
    method: 'put',
    path: '/itineraries/{flightId}',
    summary: 'Save an itinerary and follow its flight, unless a later or booked one exists',
    tag: 'Trips',
    params: flightIdParamsSchema,
    body: itinerarySchema,
    errors: { 404: 'The flight is unknown.' },
    handle({ context, member, params, body }) {
      if (body.flightId !== params.flightId) {
        const message = `Expected ${params.flightId}, the flightId in the path`;
        throw createValidationError([{ field: 'flightId', message }]);
      }
      return saveItinerary(context, member.id, body);
    },
  }),
  defineMemberRoute({
    operationId: 'deleteItinerary',
    method: 'delete',
    path: '/itineraries/{flightId}',
    summary: 'Delete an itinerary. The flight stays followed',
    tag: 'Trips',
    params: flightIdParamsSchema,
    query: deletionQuerySchema,
    errors: { 404: 'The flight is unknown.' },
    handle: ({ context, member, params, query }) =>
      deleteItinerary(context, member.id, params.flightId, query.deletedAt),
  }),
];

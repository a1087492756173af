import { defineMemberRoute } from '../http/route.js';
import {
  deletionQuerySchema,
  flightIdParamsSchema,
  followUpdateSchema,
  tripsMergeSchema,
  tripsSchema,
} from './follows.dto.js';
import { deleteFollow, listCurrentFollows, mergeTrips, saveFollow } from './trips.service.js';

export const followRoutes = [
  defineMemberRoute({
    operationId: 'listFollows',
    method: 'get',
    path: '/follows',
    summary: 'List followed flights. A follow ends 24 hours after its flight',
    tag: 'Trips',
    response: tripsSchema.pick({ follows: true }),
    handle: async ({ context, member }) => ({
      follows: await listCurrentFollows(context, member.id),
    }),
  }),
  defineMemberRoute({
    operationId: 'saveFollow',
    method: 'put',
    path: '/follows/{flightId}',
    summary: 'Follow a flight, or change whether it causes alerts',
    tag: 'Trips',
    params: flightIdParamsSchema,
    body: followUpdateSchema,
    errors: { 404: 'The flight is unknown.' },
    handle: ({ context, member, params, body }) =>
      saveFollow(context, member.id, params.flightId, body),
  }),
  defineMemberRoute({
    operationId: 'deleteFollow',
    method: 'delete',
    path: '/follows/{flightId}',
    summary: 'Unfollow a flight and delete its itinerary',
    tag: 'Trips',
    params: flightIdParamsSchema,
    query: deletionQuerySchema,
    errors: { 404: 'The flight is unknown.' },
    handle: ({ context, member, params, query }) =>
      deleteFollow(context, member.id, params.flightId, query.deletedAt),
  }),
  defineMemberRoute({
    operationId: 'mergeTrips',
    method: 'post',
    path: '/follows/merge',
    summary: "Merge a device's guest follows and itineraries into the account",
    tag: 'Trips',
    body: tripsMergeSchema,
    response: tripsSchema,
    handle: ({ context, member, body }) => mergeTrips(context, member.id, body),
  }),
];

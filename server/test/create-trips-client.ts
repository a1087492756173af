import { createMember } from './create-member.js';

/** Creates a member and returns their follow and itinerary requests. */
export async function createTripsClient({ api, context }) {
  const member = await createMember(context);
  const send = (method, path, body) => api[method](path).set(member.headers).send(body);

  return {
    member,
    saveFollow: (flightId, body = {}) => send('put', `/follows/${flightId}`, body),
    deleteFollow: (flightId, deletedAt) =>
      send('delete', `/follows/${flightId}`).query({ deletedAt }),
    saveItinerary: itinerary => send('put', `/itineraries/${itinerary.flightId}`, itinerary),
    deleteItinerary: (flightId, deletedAt) =>
      send('delete', `/itineraries/${flightId}`).query({ deletedAt }),
    mergeTrips: trips => send('post', '/follows/merge', { follows: [], itineraries: [], ...trips }),
    listFollows: async () => (await send('get', '/follows').expect(200)).body.follows,
    listItineraries: async () => (await send('get', '/itineraries').expect(200)).body.itineraries,
  };
}

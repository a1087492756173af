import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildItinerary } from '../../test/build-itinerary.js';
import { createTripsClient } from '../../test/create-trips-client.js';
import { insertFlight } from '../../test/insert-flight.js';
import { createTestContext } from '../../test/test-context.js';

const FLIGHT_ID = 'NZ101-2027-01-12-departure';
const ITINERARIES = [buildItinerary(), buildItinerary()];
const RUN_OPTIONS = { seed: 4, numRuns: 15, endOnFailure: true };

const EDIT_SENDERS = {
  saveFollow: (client, time) => client.saveFollow(FLIGHT_ID, { createdAt: time }),
  deleteFollow: (client, time) => client.deleteFollow(FLIGHT_ID, time),
  saveItinerary: (client, time, itinerary) => client.saveItinerary(itinerary),
  deleteItinerary: (client, time) => client.deleteItinerary(FLIGHT_ID, time),
  mergeTrips: (client, time, itinerary) =>
    client.mergeTrips({
      follows: [{ flightId: FLIGHT_ID, notify: true, createdAt: time }],
      itineraries: [itinerary],
    }),
};

// Edits from devices that were offline, so their times arrive in any order.
const editsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom(...Object.keys(EDIT_SENDERS)),
    hour: fc.integer({ min: 1, max: 9 }),
    itinerary: fc.constantFrom(...ITINERARIES),
  }),
  { minLength: 4, maxLength: 7 },
);

async function applyEdit(client, { kind, hour, itinerary }) {
  const time = `2027-01-12T0${hour}:00:00+13:00`;
  const response = await EDIT_SENDERS[kind](client, time, { ...itinerary, updatedAt: time });
  expect(response.ok).toBe(true);
  return { follows: await client.listFollows(), itineraries: await client.listItineraries() };
}

async function assertForEachEdit(checkEdit) {
  const testContext = await createTestContext();
  await insertFlight(testContext.context);
  const property = fc.asyncProperty(editsArbitrary, async edits => {
    const client = await createTripsClient(testContext);
    for (const edit of edits) await checkEdit(client, edit);
  });
  await fc.assert(property, RUN_OPTIONS);
}

describe('any sequence of trip edits', () => {
  it('is unaffected by a retry of an edit', () =>
    assertForEachEdit(async (client, edit) => {
      const trips = await applyEdit(client, edit);

      expect(await applyEdit(client, edit)).toEqual(trips);
    }));

  it('never leaves an itinerary without its follow', () =>
    assertForEachEdit(async (client, edit) => {
      const { follows, itineraries } = await applyEdit(client, edit);

      expect(follows.length).toBeGreaterThanOrEqual(itineraries.length);
    }));
});

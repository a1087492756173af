import { describe, expect, it } from 'vitest';
import { buildItinerary } from '../../test/build-itinerary.js';
import { createTripsClient } from '../../test/create-trips-client.js';
import { insertFlight } from '../../test/insert-flight.js';
import { createBookingClient, createParkingContext } from '../../test/parking-context.js';

const SYDNEY_ID = 'NZ101-2027-01-12-departure';
const WELLINGTON_ID = 'NZ415-2027-01-12-departure';
const buildTimestamp = time => `2027-01-12T${time}:00+13:00`;
const buildFollow = flightId => ({ flightId, notify: true, createdAt: buildTimestamp('08:00') });
const listFlightIds = records => records.map(record => record.flightId).sort();

async function setUpMerge() {
  const testContext = await createParkingContext();
  await insertFlight(testContext.context);
  await insertFlight(testContext.context, { flightIata: 'NZ415' });
  const client = await createTripsClient(testContext);
  return { client, bookingClient: createBookingClient(testContext, client.member) };
}

describe('POST /follows/merge', () => {
  it("returns the account's follows and the device's, without duplicates", async () => {
    const { client } = await setUpMerge();
    await client.saveFollow(SYDNEY_ID);

    const { body } = await client.mergeTrips({
      follows: [SYDNEY_ID, WELLINGTON_ID, WELLINGTON_ID].map(buildFollow),
    });

    expect(listFlightIds(body.follows)).toEqual([SYDNEY_ID, WELLINGTON_ID]);
  });

  it('gives every concurrent retry the same result', async () => {
    const { client } = await setUpMerge();
    const trips = { follows: [buildFollow(SYDNEY_ID)], itineraries: [buildItinerary()] };

    const responses = await Promise.all([1, 2, 3].map(() => client.mergeTrips(trips)));

    const expectedTrips = { follows: [{ flightId: SYDNEY_ID }], itineraries: trips.itineraries };
    expect(responses.map(response => response.body)).toMatchObject(Array(3).fill(expectedTrips));
  });

  it('does not restore, on a retry, a follow that was deleted in between', async () => {
    const { client } = await setUpMerge();
    const trips = { follows: [buildFollow(SYDNEY_ID)], itineraries: [buildItinerary()] };
    await client.mergeTrips(trips).expect(200);
    await client.deleteFollow(SYDNEY_ID);

    const { body } = await client.mergeTrips(trips);

    expect(body).toEqual({ follows: [], itineraries: [] });
  });

  it('skips an unknown flight and merges the rest', async () => {
    const { client } = await setUpMerge();

    const { body } = await client.mergeTrips({
      follows: ['ZZ1-2027-01-12-departure', SYDNEY_ID].map(buildFollow),
    });

    expect(listFlightIds(body.follows)).toEqual([SYDNEY_ID]);
  });

  it.each([
    ['09:30', 'device'],
    ['08:30', 'account'],
  ])('given a device edit at %s, keeps the %s itinerary', async (deviceTime, expectedLabel) => {
    const { client } = await setUpMerge();
    await client.saveItinerary(
      buildItinerary({ startLabel: 'account', updatedAt: buildTimestamp('09:00') }),
    );

    const { body } = await client.mergeTrips({
      itineraries: [
        buildItinerary({ startLabel: 'device', updatedAt: buildTimestamp(deviceTime) }),
      ],
    });

    expect(body.itineraries).toMatchObject([{ startLabel: expectedLabel }]);
  });

  it("keeps the account's saved journey over a later draft", async () => {
    const { client } = await setUpMerge();
    await client.saveItinerary(buildItinerary({ updatedAt: buildTimestamp('08:00') }));

    const { body } = await client.mergeTrips({ itineraries: [buildItinerary({ state: 'draft' })] });

    expect(body.itineraries).toMatchObject([{ state: 'active' }]);
  });

  it("keeps the account's booked itinerary over a later edit", async () => {
    const { client, bookingClient } = await setUpMerge();
    const bookedItinerary = buildItinerary({ updatedAt: buildTimestamp('08:00') });
    await client.saveItinerary(bookedItinerary);
    await bookingClient.bookAndPay({ itineraryId: bookedItinerary.id });

    const { body } = await client.mergeTrips({ itineraries: [buildItinerary()] });

    expect(body.itineraries).toEqual([bookedItinerary]);
  });

  it("keeps the device's booked itinerary over a later edit", async () => {
    const { client, bookingClient } = await setUpMerge();
    const bookedItinerary = buildItinerary({ updatedAt: buildTimestamp('08:00') });
    await client.saveItinerary(buildItinerary());
    await bookingClient.bookAndPay({ itineraryId: bookedItinerary.id });

    const { body } = await client.mergeTrips({ itineraries: [bookedItinerary] });

    expect(body.itineraries).toEqual([bookedItinerary]);
  });
});

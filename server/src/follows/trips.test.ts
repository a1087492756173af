import { describe, expect, it } from 'vitest';
import { buildItinerary } from '../../test/build-itinerary.js';
import { createTripsClient } from '../../test/create-trips-client.js';
import { insertFlight } from '../../test/insert-flight.js';
import { createTestContext } from '../../test/test-context.js';

const FLIGHT_ID = 'NZ101-2027-01-12-departure';
const buildTimestamp = time => `2027-01-12T${time}:00+13:00`;

async function setUpTrips(flightOverrides) {
  const testContext = await createTestContext();
  await insertFlight(testContext.context, flightOverrides);
  return { ...testContext, client: await createTripsClient(testContext) };
}

describe('follows', () => {
  it('keeps one follow per flight, with the latest notify setting', async () => {
    const { client } = await setUpTrips();

    await client.saveFollow(FLIGHT_ID).expect(204);
    await client.saveFollow(FLIGHT_ID, { notify: false }).expect(204);

    expect(await client.listFollows()).toEqual([
      { flightId: FLIGHT_ID, notify: false, createdAt: '2027-01-11T20:41:00.000Z' },
    ]);
  });

  it('answers 404 for an unknown flight', async () => {
    const { client } = await setUpTrips();

    expect((await client.saveFollow('NZ999-2027-01-12-departure')).status).toBe(404);
  });

  it.each([
    ['2027-01-13T15:59:00+13:00', 1],
    ['2027-01-13T16:00:00+13:00', 0],
  ])('lists, at %s, %i follows of a flight delayed to 16:00', async (now, expectedCount) => {
    const { client, clock } = await setUpTrips({ estimated: new Date(buildTimestamp('16:00')) });
    await client.saveFollow(FLIGHT_ID).expect(204);

    clock.set(now);

    expect(await client.listFollows()).toHaveLength(expectedCount);
  });

  it("stays removed when a stale device changes the follow's notify setting", async () => {
    const { client } = await setUpTrips();
    await client.saveFollow(FLIGHT_ID, { createdAt: buildTimestamp('08:00') });
    await client.deleteFollow(FLIGHT_ID, buildTimestamp('09:00'));

    await client
      .saveFollow(FLIGHT_ID, { notify: false, createdAt: buildTimestamp('08:00') })
      .expect(204);

    expect(await client.listFollows()).toEqual([]);
  });

  it('stays removed when a stale device edits the deleted itinerary', async () => {
    const { client } = await setUpTrips();
    const itinerary = buildItinerary({ updatedAt: buildTimestamp('08:00') });
    await client.saveItinerary(itinerary);
    await client.deleteFollow(FLIGHT_ID, buildTimestamp('09:00'));

    await client.saveItinerary({ ...itinerary, updatedAt: buildTimestamp('09:30') }).expect(204);

    expect([await client.listFollows(), await client.listItineraries()]).toEqual([[], []]);
  });

  it('can be followed again after an unfollow', async () => {
    const { client } = await setUpTrips();
    await client.deleteFollow(FLIGHT_ID, buildTimestamp('09:00'));

    await client.saveFollow(FLIGHT_ID, { createdAt: buildTimestamp('09:30') });

    expect(await client.listFollows()).toHaveLength(1);
  });

  it('ignores an unfollow that is older than the follow', async () => {
    const { client } = await setUpTrips();
    await client.saveFollow(FLIGHT_ID, { createdAt: buildTimestamp('09:30') });

    await client.deleteFollow(FLIGHT_ID, buildTimestamp('09:00')).expect(204);

    expect(await client.listFollows()).toHaveLength(1);
  });
});

describe('itineraries', () => {
  it('returns a saved itinerary unchanged', async () => {
    const { client } = await setUpTrips();
    const itinerary = buildItinerary();

    await client.saveItinerary(itinerary).expect(204);

    expect(await client.listItineraries()).toEqual([itinerary]);
  });

  it('follows the flight of a saved itinerary', async () => {
    const { client } = await setUpTrips();

    await client.saveItinerary(buildItinerary()).expect(204);

    expect(await client.listFollows()).toMatchObject([{ flightId: FLIGHT_ID, notify: true }]);
  });

  it('keeps the later edit when the earlier one arrives last', async () => {
    const { client } = await setUpTrips();
    const itinerary = buildItinerary();

    await client.saveItinerary({ ...itinerary, bufferMin: 45, updatedAt: buildTimestamp('09:30') });
    await client.saveItinerary({ ...itinerary, bufferMin: 5, updatedAt: buildTimestamp('09:10') });

    expect(await client.listItineraries()).toMatchObject([{ bufferMin: 45 }]);
  });

  it('accepts an edit after one from a device whose clock is a day fast', async () => {
    const { client, clock } = await setUpTrips();
    const itinerary = buildItinerary();
    await client.saveItinerary({ ...itinerary, updatedAt: '2027-01-13T09:41:00+13:00' });

    clock.set(buildTimestamp('09:50'));
    await client.saveItinerary({ ...itinerary, bufferMin: 45, updatedAt: buildTimestamp('09:50') });

    expect(await client.listItineraries()).toMatchObject([{ bufferMin: 45 }]);
  });

  it.each([
    ['2027-01-19T13:59:00+13:00', 1],
    ['2027-01-19T14:00:00+13:00', 0],
  ])('lists, at %s, %i itineraries of a flight on 12 January', async (now, expectedCount) => {
    const { client, clock } = await setUpTrips();
    await client.saveItinerary(buildItinerary()).expect(204);

    clock.set(now);

    expect(await client.listItineraries()).toHaveLength(expectedCount);
  });

  it('keeps the follow when the itinerary is deleted', async () => {
    const { client } = await setUpTrips();
    await client.saveItinerary(buildItinerary());

    await client.deleteItinerary(FLIGHT_ID).expect(204);

    expect(await client.listItineraries()).toEqual([]);
    expect(await client.listFollows()).toHaveLength(1);
  });

  it('rejects a body for another flight than the path', async () => {
    const { api, client } = await setUpTrips();

    const response = await api
      .put('/itineraries/NZ6-2027-01-12-departure')
      .set(client.member.headers)
      .send(buildItinerary());

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'flightId' }] });
  });
});

describe("another member's trips", () => {
  async function setUpTwoMembers() {
    const testContext = await setUpTrips();
    const itinerary = buildItinerary();
    await testContext.client.saveItinerary(itinerary).expect(204);
    return { ...testContext, itinerary, otherClient: await createTripsClient(testContext) };
  }

  it('cannot be read', async () => {
    const { otherClient } = await setUpTwoMembers();

    expect([await otherClient.listFollows(), await otherClient.listItineraries()]).toEqual([
      [],
      [],
    ]);
  });

  it('cannot be overwritten with the same itinerary id', async () => {
    const { client, otherClient, itinerary } = await setUpTwoMembers();

    await otherClient.saveItinerary({
      ...itinerary,
      bufferMin: 0,
      updatedAt: buildTimestamp('09:30'),
    });

    expect(await client.listItineraries()).toEqual([itinerary]);
  });

  it('cannot be deleted', async () => {
    const { client, otherClient, itinerary } = await setUpTwoMembers();

    await otherClient.deleteItinerary(FLIGHT_ID).expect(204);
    await otherClient.deleteFollow(FLIGHT_ID).expect(204);

    expect(await client.listItineraries()).toEqual([itinerary]);
    expect(await client.listFollows()).toHaveLength(1);
  });
});

import { waitFor } from '@testing-library/react-native';

import { buildItinerary } from '../../../test/builders/journey';
import { signInTestUser } from '../../../test/builders/user';
import { createDeferred } from '../../../test/createDeferred';
import { buildProblem, NETWORK_ERROR } from '../../../test/FakeHttpServer';
import { startTestRuntime } from '../../../test/startTestRuntime';
import { selectIsSignedIn } from '../session/sessionSelectors';
import { signOut } from '../session/sessionThunks';
import { selectFollows } from '../trips/tripsSelectors';
import { itinerarySaved } from '../trips/tripsSlice';
import { followFlight, unfollowFlight } from '../trips/tripsThunks';
import { selectSyncQueue, selectUnsyncedTripCount } from './syncSelectors';
import { syncTrips } from './syncThunks';

const SYDNEY_ID = 'NZ101-2027-01-12-departure';
const WELLINGTON_ID = 'NZ415-2027-01-12-departure';

const buildFollow = (flightId, createdAt = '2027-01-11T19:00:00.000Z') => ({
  flightId,
  notify: true,
  createdAt,
});
const listFollowedIds = store => Object.keys(selectFollows(store.getState()));
const listUploads = http =>
  http.requests.map(request => request.route).filter(route => /^(PUT|DELETE)/.test(route));

/** Makes the server answer that the account has `follows`. */
function serveFollows(http, follows) {
  http
    .on('POST /follows/merge', { follows, itineraries: [] })
    .on('GET /follows', { follows })
    .on('GET /itineraries', { itineraries: [] });
}

async function startSyncedMember(follows = []) {
  const runtime = await startTestRuntime();
  const { http } = runtime.services;
  serveFollows(http, follows);
  for (const flightId of [SYDNEY_ID, WELLINGTON_ID]) {
    for (const route of ['PUT /follows', 'DELETE /follows', 'PUT /itineraries']) {
      http.on(`${route}/${flightId}`, null);
    }
  }
  await signInTestUser(runtime.store);
  await runtime.store.dispatch(syncTrips());
  return { ...runtime, http, isOnline: runtime.services.connectivity.isOnline };
}

describe('the merge on sign-in', () => {
  async function startGuestWithFollow() {
    const { services, store } = await startTestRuntime();
    store.dispatch(followFlight(SYDNEY_ID));
    return { store, http: services.http };
  }

  it('shows the merged list', async () => {
    const { store, http } = await startGuestWithFollow();
    serveFollows(http, [buildFollow(SYDNEY_ID), buildFollow(WELLINGTON_ID)]);

    await signInTestUser(store);

    await waitFor(() => expect(listFollowedIds(store)).toEqual([SYDNEY_ID, WELLINGTON_ID]));
  });

  it("uploads the guest's follows", async () => {
    const { store, http } = await startGuestWithFollow();
    serveFollows(http, [buildFollow(SYDNEY_ID)]);

    await signInTestUser(store);
    await store.dispatch(syncTrips());

    expect(http.getRequests('POST /follows/merge')).toMatchObject([
      { body: { follows: [{ flightId: SYDNEY_ID }] } },
    ]);
  });

  it('keeps guest data on the device when the response is lost', async () => {
    const { store, http } = await startGuestWithFollow();
    serveFollows(http, []);
    http.on('POST /follows/merge', NETWORK_ERROR);

    await signInTestUser(store);
    await store.dispatch(syncTrips());

    expect(listFollowedIds(store)).toEqual([SYDNEY_ID]);
    expect(selectUnsyncedTripCount(store.getState())).toBe(1);
  });

  it("never shows one member's slow merge to the next member", async () => {
    const { store, http } = await startGuestWithFollow();
    const slowResponse = createDeferred();
    http.on('POST /follows/merge', () => slowResponse.promise);
    await signInTestUser(store);
    const firstSync = store.dispatch(syncTrips());
    await waitFor(() => expect(http.getRequests('POST /follows/merge')).toHaveLength(1));

    await store.dispatch(signOut());
    serveFollows(http, [buildFollow(WELLINGTON_ID)]);
    await signInTestUser(store, { id: '00000000-0000-4000-8000-000000000002' });
    await store.dispatch(syncTrips());
    slowResponse.resolve({ follows: [buildFollow(SYDNEY_ID)], itineraries: [] });
    await firstSync;

    expect(listFollowedIds(store)).toEqual([WELLINGTON_ID]);
  });
});

describe('the edit queue', () => {
  it("holds none of a guest's edits", async () => {
    const { store } = await startTestRuntime();

    store.dispatch(followFlight(SYDNEY_ID));

    expect(selectSyncQueue(store.getState())).toEqual([]);
  });

  it('replays offline edits in order when the connection returns', async () => {
    const { store, http, isOnline } = await startSyncedMember([buildFollow(SYDNEY_ID)]);
    isOnline.set(false);
    store.dispatch(followFlight(WELLINGTON_ID));
    store.dispatch(unfollowFlight(SYDNEY_ID));

    isOnline.set(true);

    await waitFor(() =>
      expect(listUploads(http)).toEqual([
        `PUT /follows/${WELLINGTON_ID}`,
        `DELETE /follows/${SYDNEY_ID}`,
      ]),
    );
  });

  it('survives a restart', async () => {
    const { store, http, isOnline, services, flushStorage, stop } = await startSyncedMember();
    isOnline.set(false);
    store.dispatch(followFlight(SYDNEY_ID));
    await flushStorage();
    stop();
    isOnline.set(true);

    await startTestRuntime({ services });

    await waitFor(() => expect(listUploads(http)).toEqual([`PUT /follows/${SYDNEY_ID}`]));
  });

  it('uploads only the last of consecutive edits to one itinerary', async () => {
    const { store, http, isOnline } = await startSyncedMember();
    isOnline.set(false);
    store.dispatch(itinerarySaved(buildItinerary({ bufferMin: 20 })));
    store.dispatch(itinerarySaved(buildItinerary({ bufferMin: 25 })));

    isOnline.set(true);
    await store.dispatch(syncTrips());

    expect(http.getRequests(`PUT /itineraries/${SYDNEY_ID}`)).toMatchObject([
      { body: { bufferMin: 25 } },
    ]);
  });

  it('keeps an edit that the server failed to store', async () => {
    const { store, http } = await startSyncedMember();
    http.on(`PUT /follows/${SYDNEY_ID}`, buildProblem(503, 'database_unavailable'));

    store.dispatch(followFlight(SYDNEY_ID));
    await store.dispatch(syncTrips());

    expect(listFollowedIds(store)).toEqual([SYDNEY_ID]);
    expect(selectUnsyncedTripCount(store.getState())).toBe(1);
  });

  it('continues past an edit for an unknown flight', async () => {
    const { store, http } = await startSyncedMember();
    http.on(`PUT /follows/${SYDNEY_ID}`, buildProblem(404, 'flight_not_found'));

    store.dispatch(followFlight(SYDNEY_ID));
    store.dispatch(followFlight(WELLINGTON_ID));
    await store.dispatch(syncTrips());

    expect(listUploads(http)).toContain(`PUT /follows/${WELLINGTON_ID}`);
    expect(selectUnsyncedTripCount(store.getState())).toBe(0);
  });

  it('dates an unfollow no earlier than its follow when the device clock is slow', async () => {
    const follow = buildFollow(SYDNEY_ID, '2027-01-11T21:00:00.000Z');
    const { store, http } = await startSyncedMember([follow]);

    store.dispatch(unfollowFlight(SYDNEY_ID));
    await store.dispatch(syncTrips());

    expect(http.getRequests(`DELETE /follows/${SYDNEY_ID}`)).toMatchObject([
      { params: { deletedAt: '2027-01-11T21:00:00.000Z' } },
    ]);
  });
});

describe('a revoked session', () => {
  /** Answers `route` and the refresh with 401, syncs, and returns once the member is signed out. */
  async function revokeSessionDuring(route, { store, http }) {
    http
      .on(route, buildProblem(401, 'unauthenticated'))
      .on('POST /auth/refresh', buildProblem(401, 'invalid_refresh_token'));
    await store.dispatch(syncTrips());
    await waitFor(() => expect(selectIsSignedIn(store.getState())).toBe(false));
    http.requests.length = 0;
  }

  async function startRevokedWithQueuedFollow() {
    const member = await startSyncedMember();
    member.isOnline.set(false);
    member.store.dispatch(followFlight(SYDNEY_ID));
    member.isOnline.set(true);
    await revokeSessionDuring(`PUT /follows/${SYDNEY_ID}`, member);
    member.http.on(`PUT /follows/${SYDNEY_ID}`, null);
    return member;
  }

  it("shows none of the member's trips", async () => {
    const { store } = await startRevokedWithQueuedFollow();

    expect(listFollowedIds(store)).toEqual([]);
  });

  it('uploads its queued edits when the same member signs in again', async () => {
    const { store, http } = await startRevokedWithQueuedFollow();

    await signInTestUser(store);
    await store.dispatch(syncTrips());

    expect(listUploads(http)).toEqual([`PUT /follows/${SYDNEY_ID}`]);
  });

  it("uploads none of its edits to another member's account", async () => {
    const { store, http } = await startRevokedWithQueuedFollow();

    await signInTestUser(store, { id: '00000000-0000-4000-8000-000000000002' });
    await store.dispatch(syncTrips());

    expect(listUploads(http)).toEqual([]);
  });

  it('uploads guest trips whose merge was never acknowledged', async () => {
    const { services, store } = await startTestRuntime();
    const { http } = services;
    store.dispatch(itinerarySaved(buildItinerary()));
    http.on('POST /follows/merge', NETWORK_ERROR);
    await signInTestUser(store);
    await store.dispatch(syncTrips());
    await revokeSessionDuring('POST /follows/merge', { store, http });
    serveFollows(http, []);
    http.on(`PUT /itineraries/${SYDNEY_ID}`, null);

    await signInTestUser(store);
    await store.dispatch(syncTrips());

    expect(listUploads(http)).toEqual([`PUT /itineraries/${SYDNEY_ID}`]);
  });
});

describe("downloading the account's trips", () => {
  it('removes a follow that another device deleted', async () => {
    const { store, http } = await startSyncedMember([buildFollow(SYDNEY_ID)]);
    serveFollows(http, []);

    await store.dispatch(syncTrips());

    expect(listFollowedIds(store)).toEqual([]);
  });

  it('does not upload a follow that another device deleted', async () => {
    const { store, http } = await startSyncedMember([buildFollow(SYDNEY_ID)]);
    serveFollows(http, []);

    await store.dispatch(syncTrips());

    expect(listUploads(http)).toEqual([]);
  });

  it('does not overwrite an edit made while the download was in flight', async () => {
    const { store, http } = await startSyncedMember();
    const staleResponse = createDeferred();
    http.on('GET /follows', () => staleResponse.promise);
    http.on(`PUT /follows/${SYDNEY_ID}`, NETWORK_ERROR);
    const sync = store.dispatch(syncTrips());

    store.dispatch(followFlight(SYDNEY_ID));
    staleResponse.resolve({ follows: [] });
    await sync;

    expect(listFollowedIds(store)).toEqual([SYDNEY_ID]);
  });
});

import { waitFor } from '@testing-library/react-native';

import openApiDocument from '../../server/openapi.json';
import { buildSession, buildUser, signInTestUser } from '../../test/builders/user';
import { createDeferred } from '../../test/createDeferred';
import { buildProblem, buildProxyError, NETWORK_ERROR } from '../../test/FakeHttpServer';
import { startTestRuntime } from '../../test/startTestRuntime';
import { selectCurrentUser, selectIsSignedIn } from '../store/session/sessionSelectors';
import { signOut } from '../store/session/sessionThunks';
import { api } from './generated';
import { isPublicPath } from './tokenRefresh';

const REFRESHED_SESSION = buildSession({ accessToken: 'access-2', refreshToken: 'refresh-2' });
const OTHER_USER = { id: '00000000-0000-4000-8000-000000000002', name: 'Alex Chen' };

/** Signs in with `access-1`, which `PATCH /me` then rejects as expired. */
async function startWithExpiredToken() {
  const { services, store } = await startTestRuntime();
  await signInTestUser(store);
  services.http.on('PATCH /me', ({ headers }) =>
    headers.Authorization === 'Bearer access-2'
      ? buildUser()
      : buildProblem(401, 'unauthenticated'),
  );
  const updateProfile = () =>
    store.dispatch(api.endpoints.updateProfile.initiate({ profileUpdate: {} }));
  return { ...services, store, updateProfile };
}

describe('sendWithAuthentication', () => {
  it('refreshes once for five concurrent 401s, and retries each request', async () => {
    const { http, updateProfile } = await startWithExpiredToken();
    http.on('POST /auth/refresh', REFRESHED_SESSION);

    const results = await Promise.all([1, 2, 3, 4, 5].map(updateProfile));

    expect(results.map(result => result.data.name)).toEqual(Array(5).fill('Sam Taylor'));
    expect(http.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('does not refresh again for a 401 that arrives after the refresh', async () => {
    const { http, store, updateProfile } = await startWithExpiredToken();
    const slowResponse = createDeferred();
    http.on('POST /auth/refresh', REFRESHED_SESSION).on('GET /me', () => slowResponse.promise);
    const slowRequest = store.dispatch(api.endpoints.getProfile.initiate());
    await waitFor(() => expect(http.getRequests('GET /me')).toHaveLength(1));

    await updateProfile();
    http.on('GET /me', buildUser());
    slowResponse.resolve(buildProblem(401, 'unauthenticated'));

    expect((await slowRequest).isSuccess).toBe(true);
    expect(http.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('saves the rotated tokens in the keychain', async () => {
    const { http, tokenStorage, updateProfile } = await startWithExpiredToken();
    http.on('POST /auth/refresh', REFRESHED_SESSION);

    await updateProfile();

    expect(await tokenStorage.load()).toEqual({
      accessToken: 'access-2',
      refreshToken: 'refresh-2',
    });
  });

  it.each([
    ['the network', NETWORK_ERROR],
    ['a proxy', buildProxyError(502)],
  ])('repeats a refresh whose response was lost by %s', async (_name, failure) => {
    const { http, updateProfile } = await startWithExpiredToken();
    const responses = [failure, REFRESHED_SESSION];
    http.on('POST /auth/refresh', () => responses.shift());

    expect((await updateProfile()).error).toBeUndefined();
  });

  it('signs out when the refresh answers 401', async () => {
    const { http, store, tokenStorage, updateProfile } = await startWithExpiredToken();
    http.on('POST /auth/refresh', buildProblem(401, 'invalid_refresh_token'));

    await updateProfile();

    expect(selectIsSignedIn(store.getState())).toBe(false);
    expect(await tokenStorage.load()).toBeNull();
  });

  it('notifies the user of a sign-out that happens in the background', async () => {
    const { appState, http, notifications, updateProfile } = await startWithExpiredToken();
    http.on('POST /auth/refresh', buildProblem(401, 'invalid_refresh_token'));
    await notifications.requestPermission();
    appState.isInForeground.set(false);

    await updateProfile();

    expect(notifications.displayed.get()).toMatchObject([
      { title: 'You’ve been signed out of Godwit' },
    ]);
  });

  it.each([
    ['a network error', NETWORK_ERROR],
    ['a 503', buildProblem(503, 'database_unavailable')],
  ])('stays signed in when the refresh fails with %s', async (_name, failure) => {
    const { http, store, updateProfile } = await startWithExpiredToken();
    http.on('POST /auth/refresh', failure);

    await updateProfile();

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });

  it("discards a slow response that arrives after the next member's sign-in", async () => {
    const { http, store, updateProfile } = await startWithExpiredToken();
    const slowResponse = createDeferred();
    http.on('PATCH /me', () => slowResponse.promise);
    const slowRequest = updateProfile();
    await waitFor(() => expect(http.getRequests('PATCH /me')).toHaveLength(1));

    await store.dispatch(signOut());
    await signInTestUser(store, OTHER_USER);
    slowResponse.resolve(buildUser());

    expect((await slowRequest).data).toBeUndefined();
    expect(selectCurrentUser(store.getState()).name).toBe('Alex Chen');
  });

  it("does not overwrite the next member's tokens with a slow refresh", async () => {
    const { http, store, tokenStorage, updateProfile } = await startWithExpiredToken();
    const slowRefresh = createDeferred();
    http.on('POST /auth/refresh', () => slowRefresh.promise);
    const request = updateProfile();
    await waitFor(() => expect(http.getRequests('POST /auth/refresh')).toHaveLength(1));

    await store.dispatch(signOut());
    await signInTestUser(store, OTHER_USER);
    slowRefresh.resolve(REFRESHED_SESSION);
    await request;

    expect((await tokenStorage.load()).accessToken).toBe('access-1');
  });

  it('sends no token to a public route', async () => {
    const { http, store } = await startWithExpiredToken();

    await store.dispatch(api.endpoints.listFlights.initiate({ direction: 'arrival' }));

    expect(http.getRequests('GET /flights').at(-1).headers.Authorization).toBeUndefined();
  });
});

describe('isPublicPath', () => {
  it('is false for every member route in openapi.json', () => {
    const memberPaths = Object.entries(openApiDocument.paths)
      .filter(([, pathItem]) => Object.values(pathItem).some(({ security }) => security?.length))
      .map(([path]) => path);

    expect(memberPaths).toContain('/me');
    expect(memberPaths.filter(isPublicPath)).toEqual([]);
  });
});

import { buildSession, signInTestUser } from '../../../test/builders/user';
import { startTestRuntime } from '../../../test/startTestRuntime';
import { selectCurrentUser } from './sessionSelectors';
import { signIn, signOut } from './sessionThunks';

describe('signIn', () => {
  it('puts no password or token in the store or in device storage', async () => {
    const { services, store, flushStorage } = await startTestRuntime();
    services.http.on('POST /auth/login', buildSession());

    await store.dispatch(signIn({ email: 'sam@example.com', password: 'secret-password' }));
    await flushStorage();

    const storedText = JSON.stringify([store.getState(), [...services.storage.items]]);
    expect(storedText).toContain('sam@example.com');
    expect(storedText).not.toMatch(/secret-password|access-1|refresh-1/);
  });

  it('survives a restart without a connection', async () => {
    const { services, store, flushStorage, stop } = await startTestRuntime();
    await signInTestUser(store);
    await flushStorage();
    stop();
    services.connectivity.isOnline.set(false);

    const restarted = await startTestRuntime({ services });

    expect(selectCurrentUser(restarted.store.getState()).name).toBe('Sam Taylor');
  });
});

describe('signOut', () => {
  it('asks the server to revoke the refresh token', async () => {
    const { services, store } = await startTestRuntime();
    await signInTestUser(store);
    const revokedToken = new Promise(resolve =>
      services.http.on('POST /auth/logout', ({ body }) => resolve(body.refreshToken)),
    );

    await store.dispatch(signOut());

    expect(await revokedToken).toBe('refresh-1');
  });

  it('clears the member and the keychain without a connection', async () => {
    const { services, store } = await startTestRuntime();
    await signInTestUser(store);
    services.connectivity.isOnline.set(false);

    await store.dispatch(signOut());

    expect(selectCurrentUser(store.getState())).toBeNull();
    expect(await services.tokenStorage.load()).toBeNull();
  });
});

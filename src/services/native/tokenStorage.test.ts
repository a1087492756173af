import { NativeModules } from 'react-native';

import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  jest.requireActual('react-native').NativeModules.RNKeychainManager = {
    getGenericPasswordForOptions: async ({ service }) => credentialsByService.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) => credentialsByService.delete(service),
    setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
      credentialsByService.set(service, { username, password });
      return { service };
    }),
  };
  return jest.requireActual('react-native-keychain');
});

const { setGenericPasswordForOptions } = NativeModules.RNKeychainManager;
const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

it('loads the saved tokens', async () => {
  await tokenStorage.save(TOKENS);

  expect(await tokenStorage.load()).toEqual(TOKENS);
});

it('loads null after clear', async () => {
  await tokenStorage.save(TOKENS);

  await tokenStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});

it('keeps the tokens readable on a locked phone', async () => {
  await tokenStorage.save(TOKENS);

  expect(setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain stores nothing', async () => {
  setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(tokenStorage.save(TOKENS)).rejects.toThrow('did not store');
});

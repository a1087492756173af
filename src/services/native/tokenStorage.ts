import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SessionTokens, TokenStorage } from '../tokenStorage';

const SERVICE = 'nz.godwit.app.session.v1';

export const tokenStorage: TokenStorage = {
  async load() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? (JSON.parse(credentials.password) as SessionTokens) : null;
  },

  async save(tokens) {
    const result = await setGenericPassword('session', JSON.stringify(tokens), {
      service: SERVICE,
      // Background refresh runs while the phone is locked, and cannot show a biometric prompt.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store the tokens of service ${SERVICE}`);
  },

  async clear() {
    await resetGenericPassword({ service: SERVICE });
  },
};

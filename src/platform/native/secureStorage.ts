import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecureStorage } from '../Platform';

/** Stores each key as its own Keychain service. */
export const secureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // Readable when a push launches the app on a locked phone, and never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) throw new Error(`Keychain did not store key ${key}`);
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};

import type { SecureStorage } from '../../src/platform';

const KEY_PREFIX = 'keychain.';

export const fakeSecureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(KEY_PREFIX + key),
};

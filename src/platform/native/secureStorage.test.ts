import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  type UserCredentials,
} from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const storedItem = { service: 'refreshToken', password: 'secret' } as UserCredentials;

test('returns the stored value', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(storedItem);
  await expect(secureStorage.getItem('refreshToken')).resolves.toBe('secret');
});

test('resolves to null for a missing item', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);
  await expect(secureStorage.getItem('refreshToken')).resolves.toBeNull();
});

test('rejects when the Keychain cannot be read', async () => {
  const error = { code: 'E_AUTH_INTERACTION_NOT_ALLOWED' };
  jest.mocked(getGenericPassword).mockRejectedValue(error);
  await expect(secureStorage.getItem('refreshToken')).rejects.toBe(error);
});

test('stores an item that is readable while the phone is locked', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(storedItem);
  await secureStorage.setItem('refreshToken', 'secret');
  expect(setGenericPassword).toHaveBeenCalledWith('refreshToken', 'secret', {
    service: 'refreshToken',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('rejects when the Keychain does not store the item', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);
  await expect(secureStorage.setItem('refreshToken', 'secret')).rejects.toThrow('refreshToken');
});

test('removes only the given key', async () => {
  await secureStorage.removeItem('refreshToken');
  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'refreshToken' });
});

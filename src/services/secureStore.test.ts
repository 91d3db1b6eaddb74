import * as SecureStore from 'expo-secure-store';

import { nativeSecureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => 'token'),
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
}));

it('stores an item that is readable while locked and stays on this device', async () => {
  await nativeSecureStore.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('returns an item that this installation stored', async () => {
  await nativeSecureStore.setItem('session', 'token');

  expect(await nativeSecureStore.getItem('session')).toBe('token');
});

it('ignores an item that an earlier installation left in the keychain', async () => {
  expect(await nativeSecureStore.getItem('earlier-session')).toBeNull();
});

it('returns null for an item that cannot be decrypted', async () => {
  await nativeSecureStore.setItem('session', 'token');
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));

  expect(await nativeSecureStore.getItem('session')).toBeNull();
});

import * as SecureStore from 'expo-secure-store';

import { secrets } from './secrets';
import { storage } from './storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
}));

it('gives values in the order asked, and null for what is not there', async () => {
  await Promise.all(['a', 'b', 'c'].map((key) => storage.set(key, key.toUpperCase())));
  await storage.removeMany(['b']);
  expect(await storage.getMany(['c', 'b', 'a'])).toEqual(['C', null, 'A']);
  expect(await storage.keys()).toEqual(['a', 'c']);
});

it('keeps secrets on this device alone', async () => {
  await secrets.set('name', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('name', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('passes on a locked keychain as a failure, never as a missing secret', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(secrets.get('name')).rejects.toThrow('not allowed');
});

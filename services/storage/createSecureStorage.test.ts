import * as SecureStore from 'expo-secure-store';

import { createSecureStorage } from './createSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('an item is stored so that a locked phone can read it', async () => {
  await createSecureStorage().setItem('name', 'secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('name', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('a denied read rejects instead of reporting an absent item', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Interaction not allowed'));
  await expect(createSecureStorage().getItem('name')).rejects.toThrow('Interaction not allowed');
});

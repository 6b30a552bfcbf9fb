import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAsyncStorage } from './createAsyncStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createAsyncStorage();

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test('a stored row is listed and read back', async () => {
  await storage.setItem('name', 'value');
  expect(await storage.multiGet([...(await storage.getAllKeys())])).toEqual([['name', 'value']]);
});

test('a removed row is no longer listed', async () => {
  await storage.setItem('name', 'value');
  await storage.multiRemove(['name']);
  expect(await storage.getAllKeys()).toEqual([]);
});

test.each(['multiGet', 'multiRemove'])('%s passes no empty list to the library', async (method) => {
  await storage[method]([]);
  expect(AsyncStorage[method]).not.toHaveBeenCalled();
});

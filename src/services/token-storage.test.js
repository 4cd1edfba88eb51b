import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTokenStorage } from './token-storage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

beforeEach(async () => {
  await AsyncStorage.setItem('preferences', '{}');
  await createTokenStorage().setToken('token');
});

test('the token persists across a restart', async () => {
  expect(await createTokenStorage().getToken()).toBe('token');
});

test('the token is deleted after a reinstall', async () => {
  await AsyncStorage.clear();

  expect(await createTokenStorage().getToken()).toBeNull();
});

import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'sessionToken';

export function createTokenStorage() {
  return {
    getToken: () => SecureStore.getItemAsync(STORAGE_KEY),
    setToken: (token) => SecureStore.setItemAsync(STORAGE_KEY, token),
    removeToken: () => SecureStore.deleteItemAsync(STORAGE_KEY),
  };
}

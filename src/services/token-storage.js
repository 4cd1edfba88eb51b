import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'sessionToken';

const removeToken = () => SecureStore.deleteItemAsync(STORAGE_KEY);

async function getToken() {
  // The iOS keychain outlives the app, and AsyncStorage, which every launch writes to, does not.
  const isNewInstallation = (await AsyncStorage.getAllKeys()).length === 0;
  if (isNewInstallation) await removeToken();
  return SecureStore.getItemAsync(STORAGE_KEY);
}

export function createTokenStorage() {
  return {
    getToken,
    setToken: (token) => SecureStore.setItemAsync(STORAGE_KEY, token),
    removeToken,
  };
}

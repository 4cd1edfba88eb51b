const STORAGE_KEY = 'sessionToken';

export function createBrowserTokenStorage() {
  return {
    getToken: async () => window.localStorage.getItem(STORAGE_KEY),
    setToken: async (token) => window.localStorage.setItem(STORAGE_KEY, token),
    removeToken: async () => window.localStorage.removeItem(STORAGE_KEY),
  };
}

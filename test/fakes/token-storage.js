export function createFakeTokenStorage(initialToken) {
  let storedToken = initialToken;

  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async removeToken() {
      storedToken = null;
    },
  };
}

/** Returns a function that shares one result of `createToken` for `lifetimeMs`, but no failure. */
export function createTokenCache(createToken, lifetimeMs) {
  let pendingToken;
  let expiresAt = 0;
  return function getToken() {
    if (Date.now() >= expiresAt) {
      expiresAt = Date.now() + lifetimeMs;
      pendingToken = createToken().catch((error) => {
        expiresAt = 0;
        throw error;
      });
    }
    return pendingToken;
  };
}

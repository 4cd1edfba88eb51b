import { randomUUID } from 'expo-crypto';

/** Skips the provider's page. Only the server's dev entry accepts these tokens. */
export function createFakeIdentity() {
  return {
    requestIdToken: async (provider) => ({
      idToken: `fake:${provider.id}:developer`,
      nonce: randomUUID(),
    }),
  };
}

import { createHash } from 'node:crypto';

import { createIdentityProvider } from '@test/fixtures/identity';
import { openAuthSessionAsync } from 'expo-web-browser';

import { identity } from './identity';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

const PROVIDER = createIdentityProvider('apple');

function requestWithCallback(createFragment) {
  openAuthSessionAsync.mockImplementation(async (authUrl, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}#${createFragment(new URL(authUrl).searchParams.get('state'))}`,
  }));
  return identity.requestIdToken(PROVIDER);
}

test("the callback's ID token is returned", async () => {
  const result = await requestWithCallback((state) => `id_token=signed&state=${state}`);

  expect(result.idToken).toBe('signed');
});

test("the callback's authorization code is returned", async () => {
  const result = await requestWithCallback(
    (state) => `id_token=signed&code=one-time&state=${state}`,
  );

  expect(result.authorizationCode).toBe('one-time');
});

test("the provider gets the nonce's hash and the server's callback", async () => {
  const { nonce } = await requestWithCallback((state) => `id_token=signed&state=${state}`);

  const [authUrl] = openAuthSessionAsync.mock.lastCall;
  expect(Object.fromEntries(new URL(authUrl).searchParams)).toEqual({
    client_id: PROVIDER.clientId,
    redirect_uri: PROVIDER.redirectUri,
    response_type: 'id_token',
    response_mode: 'form_post',
    scope: 'email',
    state: expect.any(String),
    nonce: createHash('sha256').update(nonce).digest('hex'),
  });
});

test('a callback with another state is rejected', async () => {
  await expect(requestWithCallback(() => 'id_token=signed&state=other')).rejects.toMatchObject({
    code: 'invalid_identity_token',
  });
});

test('declining at the provider resolves to null', async () => {
  expect(await requestWithCallback((state) => `error=access_denied&state=${state}`)).toBeNull();
});

test('closing the browser resolves to null', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  expect(await identity.requestIdToken(PROVIDER)).toBeNull();
});

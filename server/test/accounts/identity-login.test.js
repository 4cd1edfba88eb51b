import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { createIdentityProvider } from '../../src/vendors/identity-provider.js';
import { APPLE_AUTHORIZATION } from '../../src/vendors/vendor-endpoints.js';
import { createErrorResponse } from '../support/error-response.js';
import { useTestServer } from '../support/test-server.js';
import { addKeySet, createRsaKeyPair, startVendorMock } from '../support/vendor-mock.js';

const INVALID_TOKEN = createErrorResponse(401, 'invalid_identity_token');
const NOW_SECONDS = Math.floor(Date.now() / 1000);

const mock = await startVendorMock();
const { keySetUrl, signIdToken } = addKeySet(mock);

const createProvider = (name, options) =>
  createIdentityProvider({
    ...APPLE_AUTHORIZATION,
    issuer: `https://${name}.test`,
    clientId: `${name}-client`,
    keySetUrl,
    ...options,
  });

const identityProviders = { apple: createProvider('apple'), google: createProvider('google') };
const server = useTestServer(() => ({ services: { identityProviders } }));

const createClaims = (provider, nonce) => ({
  iss: `https://${provider}.test`,
  aud: `${provider}-client`,
  sub: randomUUID(),
  nonce: createHash('sha256').update(nonce).digest('hex'),
});

async function createCredentials(provider, claims, header) {
  const nonce = randomUUID();
  const idToken = await signIdToken({ ...createClaims(provider, nonce), ...claims }, header);
  return { idToken, nonce };
}

const postCredentials = (provider, body) => server.request.post(`/auth/${provider}`).send(body);

const logIn = async (provider, claims, header) =>
  postCredentials(provider, await createCredentials(provider, claims, header));

describe('a valid ID token', () => {
  test.each(['apple', 'google'])('from %s starts a session with two credits', async (provider) => {
    const { body } = await logIn(provider);

    const response = await server.request.get('/account').auth(body.token, { type: 'bearer' });
    expect(response.body.freeCreditsLeft).toBe(2);
  });

  test('gives one account to simultaneous first sign-ins of one subject', async () => {
    const sub = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => logIn('apple', { sub })));

    expect(new Set(responses.map(({ body }) => body.user.id)).size).toBe(1);
  });

  test('gives separate accounts to equal subjects of two providers', async () => {
    const sub = randomUUID();

    const [apple, google] = [await logIn('apple', { sub }), await logIn('google', { sub })];

    expect(apple.body.user.id).not.toBe(google.body.user.id);
  });

  test.each([
    ['new@panelkin.test', 'new@panelkin.test'],
    [undefined, 'old@panelkin.test'],
  ])('with the email %s at a later sign-in gives the email %s', async (email, expectedEmail) => {
    const claims = { sub: randomUUID(), email_verified: true };
    await logIn('apple', { ...claims, email: 'old@panelkin.test' });

    const { body } = await logIn('apple', { ...claims, email });

    expect(body.user.email).toBe(expectedEmail);
  });

  test('does not open the password account that has the same email', async () => {
    const { id, email } = await server.signUp();

    const { body } = await logIn('google', { email, email_verified: true });

    expect(body.user.id).not.toBe(id);
  });

  test.each([
    [true, 'kim@panelkin.test'],
    ['true', 'kim@panelkin.test'],
    ['false', null],
    [undefined, null],
  ])('with email_verified %j gives the email %j', async (isVerified, expectedEmail) => {
    const claims = { email: 'Kim@panelkin.test', email_verified: isVerified };

    expect((await logIn('apple', claims)).body.user.email).toBe(expectedEmail);
  });

  test('is refused with the hash of its nonce instead of the nonce', async () => {
    const { idToken, nonce } = await createCredentials('apple');
    const nonceHash = createClaims('apple', nonce).nonce;

    const response = await postCredentials('apple', { idToken, nonce: nonceHash });

    expect(response).toMatchObject(INVALID_TOKEN);
  });

  test('gives 503 when the key set cannot be read', async () => {
    const provider = createProvider('apple', { keySetUrl: `${mock.url}/missing` });
    const { idToken } = await createCredentials('apple');

    await expect(provider.verifyIdToken(idToken, '')).rejects.toMatchObject({ status: 503 });
  });
});

describe('a repeated request', () => {
  test('signs in to the same account', async () => {
    const credentials = await createCredentials('apple');

    const responses = await Promise.all([1, 2].map(() => postCredentials('apple', credentials)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(responses[1].body.user.id).toBe(responses[0].body.user.id);
  });

  test.each([
    ['60 s after the first one', new Date(Date.now() - 61_000)],
    ['when the first one preceded the usedAt column', null],
  ])('is refused %s', async (description, usedAt) => {
    const credentials = await createCredentials('apple');
    await postCredentials('apple', credentials).expect(200);
    await server.context.database('usedNonces').update({ usedAt });

    expect(await postCredentials('apple', credentials)).toMatchObject(INVALID_TOKEN);
  });

  test('is refused after the deletion of the account', async () => {
    const credentials = await createCredentials('apple');
    const { body } = await postCredentials('apple', credentials);
    await server.request.delete('/account').auth(body.token, { type: 'bearer' }).expect(204);

    expect(await postCredentials('apple', credentials)).toMatchObject(INVALID_TOKEN);
  });
});

describe('an ID token is refused', () => {
  test.each([
    ['another issuer', { iss: 'https://google.test' }],
    ['another audience', { aud: 'other-app' }],
    ['a past expiry', { exp: NOW_SECONDS - 120 }],
    ['no expiry', { exp: undefined }],
    ['an age of two hours', { iat: NOW_SECONDS - 7200 }],
    ['no subject', { sub: undefined }],
    ['no nonce', { nonce: undefined }],
  ])('with %s', async (description, claims) => {
    expect(await logIn('apple', claims)).toMatchObject(INVALID_TOKEN);
  });

  test.each([
    ['another key', { key: createRsaKeyPair().privateKey }],
    ['an unknown key id', { kid: 'unknown' }],
    ['HS256', { alg: 'HS256', key: randomBytes(32) }],
  ])('when signed with %s', async (description, header) => {
    expect(await logIn('apple', {}, header)).toMatchObject(INVALID_TOKEN);
  });

  test('when it is unsigned', async () => {
    const nonce = randomUUID();
    const token = new UnsecuredJWT(createClaims('apple', nonce)).setIssuedAt();
    const idToken = token.setExpirationTime('10m').encode();

    expect(await postCredentials('apple', { idToken, nonce })).toMatchObject(INVALID_TOKEN);
  });
});

describe('the browser flow', () => {
  test('lists each provider with the callback as its redirect URI', async () => {
    const { body } = await server.request.get('/auth/providers').expect(200);

    const redirectUri = 'https://panelkin.test/auth/callback';
    expect(body).toMatchObject([
      { id: 'apple', clientId: 'apple-client', redirectUri },
      { id: 'google', clientId: 'google-client', redirectUri },
    ]);
  });

  test.each([
    [{ id_token: 'a.b.c', state: 's', code: 'c', user: '{}' }, 'id_token=a.b.c&code=c&state=s'],
    [{ error: 'user_cancelled_authorize', state: 's' }, 'error=user_cancelled_authorize&state=s'],
    [{ error: 'access_denied', state: 's' }, 'error=access_denied&state=s'],
    [{ state: 's&id_token=x\r\n' }, 'state=s%26id_token%3Dx%0D%0A'],
  ])('forwards %j to the app as #%s', async (form, fragment) => {
    const response = await server.request.post('/auth/callback').type('form').send(form);

    expect(response).toMatchObject({
      status: 303,
      headers: { location: `panelkin://auth#${fragment}` },
    });
  });
});

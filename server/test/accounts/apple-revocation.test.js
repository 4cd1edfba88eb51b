import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { beforeEach, expect, test } from 'vitest';
import { createAppleTokenClient } from '../../src/vendors/apple-tokens.js';
import { createIdentityProvider } from '../../src/vendors/identity-provider.js';
import { createUserClient } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';
import { addKeySet, startVendorMock } from '../support/vendor-mock.js';
import { waitUntil } from '../support/wait-until.js';

const CLIENT = { clientId: 'client', teamId: 'TEAM', keyId: 'KEY' };
const REDIRECT_URI = 'https://panelkin.test/auth/callback';

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const { app, url: issuer } = await startVendorMock();
const { keySetUrl, signIdToken } = addKeySet({ app, url: issuer });
const apple = {};

// Apple's token and revocation endpoints, as its REST API documentation describes them.
app.use('/auth', async ({ body }, response, next) => {
  apple.requestCount += 1;
  if (apple.isDown) return response.sendStatus(503);
  const expected = { issuer: CLIENT.teamId, subject: body.client_id, audience: issuer };
  const { protectedHeader } = await jwtVerify(body.client_secret, publicKey, expected);
  const isClient = body.client_id === CLIENT.clientId && protectedHeader.kid === CLIENT.keyId;
  return isClient ? next() : response.status(400).json({ error: 'invalid_client' });
});
app.post('/auth/token', async ({ body }, response) => {
  const sub = apple.subjectsByCode.get(body.code);
  apple.subjectsByCode.delete(body.code);
  if (!sub || body.grant_type !== 'authorization_code' || body.redirect_uri !== REDIRECT_URI) {
    return response.status(400).json({ error: 'invalid_grant' });
  }
  response.json({ refresh_token: `refresh-${sub}`, id_token: await signIdToken({ sub }) });
});
app.post('/auth/revoke', ({ body }, response) => {
  if (body.token_type_hint === 'refresh_token') apple.revokedTokens.push(body.token);
  response.end();
});

const tokenClient = createAppleTokenClient({
  ...CLIENT,
  issuer,
  redirectUri: REDIRECT_URI,
  privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
});
const provider = createIdentityProvider({ ...CLIENT, issuer, keySetUrl, tokenClient });
const server = useTestServer(() => ({ services: { identityProviders: { apple: provider } } }));

beforeEach(() => {
  Object.assign(apple, { subjectsByCode: new Map(), revokedTokens: [], requestCount: 0 });
  apple.isDown = false;
});

async function logIn({ isCodeValid = true } = {}) {
  const [sub, nonce, authorizationCode] = [randomUUID(), randomUUID(), randomUUID()];
  if (isCodeValid) apple.subjectsByCode.set(authorizationCode, sub);
  const nonceHash = createHash('sha256').update(nonce).digest('hex');
  const idToken = await signIdToken({ iss: issuer, aud: CLIENT.clientId, sub, nonce: nonceHash });
  const credentials = { idToken, nonce, authorizationCode };
  const { body } = await server.request.post('/auth/apple').send(credentials).expect(200);
  return { ...createUserClient(server.url, body), credentials, refreshToken: `refresh-${sub}` };
}

const deleteAccount = (user) => user.request.delete('/account').expect(204);

test('deleting the account revokes the refresh token of its sign-in', async () => {
  const user = await logIn();
  await server.drainJobs();

  await deleteAccount(user);
  await server.drainJobs();

  expect(apple.revokedTokens).toEqual([user.refreshToken]);
});

test('an outage during the deletion only delays the revocation', async () => {
  const user = await logIn();
  await server.drainJobs();
  Object.assign(apple, { isDown: true, requestCount: 0 });

  await deleteAccount(user);
  await waitUntil(() => apple.requestCount > 0);
  apple.isDown = false;
  await server.drainJobs();

  expect(apple.revokedTokens).toEqual([user.refreshToken]);
});

test('a code that is exchanged only after the deletion is revoked too', async () => {
  apple.isDown = true;
  const user = await logIn();
  await deleteAccount(user);

  apple.isDown = false;
  await server.drainJobs();

  expect(apple.revokedTokens).toEqual([user.refreshToken]);
});

test('a repeated sign-in request does not exchange its code again', async () => {
  const { credentials } = await logIn();

  await server.request.post('/auth/apple').send(credentials).expect(200);
  await server.drainJobs();

  expect(apple.requestCount).toBe(1);
});

test('a code that Apple refuses is tried once, and the user stays signed in', async () => {
  const user = await logIn({ isCodeValid: false });

  await server.drainJobs();

  expect(apple.requestCount).toBe(1);
  expect((await user.getAccount()).id).toBe(user.id);
});

import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { afterAll } from 'vitest';

const ACCESS_TOKEN = 'mock-access-token';
const TOKEN_URL = 'https://oauth2.googleapis.com/token';
const KEY_ID = 'mock-key';

export const createRsaKeyPair = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Starts a loopback server for the test file, with an Express app that takes routes later. */
export async function startVendorMock() {
  const app = express().use(express.json(), express.urlencoded());
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => {
    server.close();
    server.closeAllConnections();
  });
  return { app, url: `http://127.0.0.1:${server.address().port}` };
}

/** Serves a key set, and returns its URL with a function that signs ID tokens. */
export function addKeySet({ app, url }) {
  const { publicKey, privateKey } = createRsaKeyPair();
  const keys = [{ ...publicKey.export({ format: 'jwk' }), kid: KEY_ID }];
  app.get('/keys', (request, response) => response.json({ keys }));
  return {
    keySetUrl: `${url}/keys`,
    signIdToken(claims, { key = privateKey, ...header } = {}) {
      const now = Math.floor(Date.now() / 1000);
      return new SignJWT({ iat: now, exp: now + 600, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: KEY_ID, ...header })
        .sign(key);
    },
  };
}

/**
 * Serves Google's token endpoint, and returns the options of a client of this mock. Routes added
 * afterwards need the access token that it issues.
 */
export function addServiceAccount({ app, url }, expectedScope) {
  const { publicKey, privateKey } = createRsaKeyPair();
  const account = { projectId: 'comics', email: 'server@comics.test' };

  app.post('/token', async ({ body }, response) => {
    const expectedClaims = { issuer: account.email, audience: TOKEN_URL };
    const { payload } = await jwtVerify(body.assertion, publicKey, expectedClaims);
    const isGranted =
      payload.scope === expectedScope &&
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer';
    response.status(isGranted ? 200 : 400).json({ access_token: ACCESS_TOKEN, expires_in: 3600 });
  });
  app.use((request, response, next) =>
    request.get('Authorization') === `Bearer ${ACCESS_TOKEN}` ? next() : response.sendStatus(401),
  );
  return {
    apiUrl: url,
    serviceAccount: { ...account, privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }) },
    // The library's token URL is fixed, so every request is sent to this mock by its path.
    fetchImplementation: (target, options) => fetch(url + new URL(target).pathname, options),
  };
}

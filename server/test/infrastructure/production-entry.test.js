import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/test-logins.js';
import { signUp } from '../support/api-client.js';
import { createErrorResponse } from '../support/error-response.js';
import { startServerProcess } from '../support/server-process.js';
import { createTestEnvironment } from '../support/test-environment.js';
import { startVendorMock } from '../support/vendor-mock.js';

const modelUrl = `${(await startVendorMock()).url}/v1`;
let environment;
let server;

beforeAll(async () => {
  environment = await createTestEnvironment();
  server = await startServerProcess({
    ...environment.settings,
    PROCESS_ROLE: 'api',
    STORY_MODEL_URL: modelUrl,
    IMAGE_MODEL_URL: modelUrl,
  });
});

afterAll(async () => {
  await server?.stopServer();
  await environment.removeEnvironment();
});

test.each(TEST_LOGINS)('refuses the test login $email', async ({ email }) => {
  const credentials = { email, password: TEST_PASSWORD };

  const response = await supertest(server.url).post('/auth/login').send(credentials);

  expect(response).toMatchObject(createErrorResponse(401, 'invalid_credentials'));
});

test.each(['apple', 'google'])(
  'has no fake in place of the unconfigured provider %s',
  async (provider) => {
    const credentials = { idToken: `fake:${provider}:1`, nonce: randomUUID() };

    const response = await supertest(server.url).post(`/auth/${provider}`).send(credentials);

    expect(response).toMatchObject(createErrorResponse(503, 'provider_unavailable'));
  },
);

test.each([
  ['fake', 422, 'invalid_receipt'],
  ['app-store', 503, 'store_unavailable'],
])('answers a fake receipt for the store %s with %i %s', async (store, status, code) => {
  const user = await signUp(server.url);
  const receipt = { store, token: `fake:annual:${randomUUID()}` };

  const response = await user.request.post('/subscription').send(receipt);

  expect(response).toMatchObject(createErrorResponse(status, code));
});

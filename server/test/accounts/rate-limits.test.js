import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { RATE_LIMITS } from '../../src/http/rate-limiter.js';
import { TEST_PASSWORD } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const mails = [];
const server = useTestServer(() => ({
  settings: { RATE_LIMIT_MULTIPLIER: '1' },
  services: { mailer: { sendMail: async (mail) => mails.push(mail) } },
}));

const password = 'wrong password';
const createEmail = () => `${randomUUID()}@panelkin.test`;
const varyCase = (index) => (index % 2 ? 'one@panelkin.test' : 'ONE@panelkin.test');

beforeEach(async () => {
  await server.context.database('rateLimits').delete();
});

test.each([
  ['/auth/signup', 'signUpByAddress', () => ({ email: createEmail(), password })],
  ['/auth/login', 'logInByEmailAndAddress', (index) => ({ email: varyCase(index), password })],
  ['/auth/login', 'logInByAddress', () => ({ email: createEmail(), password })],
  ['/auth/apple', 'logInByAddress', () => ({ idToken: 'invalid', nonce: randomUUID() })],
  [
    '/auth/password-reset',
    'resetRequestByEmailAndAddress',
    (index) => ({ email: varyCase(index) }),
  ],
  ['/auth/password-reset', 'passwordResetByAddress', () => ({ email: createEmail() })],
  [
    '/auth/password-reset/confirm',
    'passwordResetByAddress',
    () => ({ email: createEmail(), code: '000000', password }),
  ],
  [
    '/auth/password-reset/confirm',
    'resetAttemptByEmailAndAddress',
    (index) => ({ email: varyCase(index), code: '000000', password }),
  ],
  ['/analytics/events', 'analyticsByAddress', () => ({ events: [{ name: 'signed_in' }] })],
])('%s refuses exactly the request that exceeds %s', async (path, limitName, createBody) => {
  const responses = await Promise.all(
    Array.from({ length: RATE_LIMITS[limitName].points + 1 }, (_, index) =>
      server.request.post(path).send(createBody(index)),
    ),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

// Documentation addresses, which appear only in a header that the loopback client sets as a proxy would.
const postFrom = (hostNumber, path, body) =>
  server.request.post(path).set('X-Forwarded-For', `203.0.113.${hostNumber}`).send(body);

const repeatRequest = (count, sendRequest) => Promise.all(range(count).map(sendRequest));

test.each([
  ['/auth/login', 'logInByEmail', { password }],
  ['/auth/password-reset', 'resetRequestByEmail', {}],
  ['/auth/password-reset/confirm', 'resetAttemptByEmail', { code: '000000', password }],
])('%s from many addresses is limited by %s', async (path, limitName, fields) => {
  const email = createEmail();

  const responses = await repeatRequest(RATE_LIMITS[limitName].points + 1, (index) =>
    postFrom(index, path, { email, ...fields }),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

test('failed logins from one address do not block a login from another', async () => {
  const { email } = await server.signUp();
  await repeatRequest(60, () => postFrom(1, '/auth/login', { email, password }));

  const response = await postFrom(2, '/auth/login', { email, password: TEST_PASSWORD });

  expect(response.status).toBe(200);
});

test('reset requests and wrong codes from one address do not block a reset from another', async () => {
  const { email } = await server.signUp();
  const confirmation = { email, code: '000000', password };
  await repeatRequest(30, () => postFrom(1, '/auth/password-reset', { email }));
  await repeatRequest(30, () => postFrom(1, '/auth/password-reset/confirm', confirmation));
  await server.drainJobs();

  await postFrom(2, '/auth/password-reset', { email }).expect(204);
  await server.drainJobs();
  const [code] = mails.at(-1).text.match(/\d{6}/);
  const response = await postFrom(2, '/auth/password-reset/confirm', { ...confirmation, code });

  expect(response.status).toBe(200);
});

const getCookie = ({ headers }) => headers['set-cookie'][0].split(';')[0];

async function signUpDevice() {
  const credentials = { email: createEmail(), password: TEST_PASSWORD };
  return { credentials, cookie: getCookie(await postFrom(200, '/auth/signup', credentials)) };
}

test('the device cookie is HttpOnly, Secure, SameSite=Strict and limited to /auth', async () => {
  const { headers } = await postFrom(1, '/auth/signup', { email: createEmail(), password });

  expect(headers['set-cookie'][0].split('; ')).toEqual(
    expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict', 'Path=/auth']),
  );
});

test('the device cookies of one account share one limit by email', async () => {
  const { credentials } = await signUpDevice();

  const responses = await repeatRequest(
    RATE_LIMITS.resetRequestByEmail.points + 1,
    async (index) => {
      const cookie = getCookie(await postFrom(index, '/auth/login', credentials).expect(200));
      const { email } = credentials;
      return postFrom(index, '/auth/password-reset', { email }).set('Cookie', cookie);
    },
  );
  await server.drainJobs();

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

describe('after many addresses have exhausted the limits of an email', () => {
  const postWithCookie = (cookie, path, body) => postFrom(200, path, body).set('Cookie', cookie);

  const exhaustLimit = (limitName, email) =>
    repeatRequest(RATE_LIMITS[limitName].points, () =>
      server.context.rateLimiter.consumeLimit(limitName, email),
    );

  async function resetPassword(cookie, email) {
    await postWithCookie(cookie, '/auth/password-reset', { email }).expect(204);
    await server.drainJobs();
    const [code] = mails.at(-1).text.match(/\d{6}/);
    const confirmation = { email, code, password: TEST_PASSWORD };
    return postWithCookie(cookie, '/auth/password-reset/confirm', confirmation);
  }

  test('a device with its cookie logs in', async () => {
    const { credentials, cookie } = await signUpDevice();
    await exhaustLimit('logInByEmail', credentials.email);

    expect((await postWithCookie(cookie, '/auth/login', credentials)).status).toBe(200);
  });

  test('a device with its cookie resets the password', async () => {
    const { credentials, cookie } = await signUpDevice();
    await exhaustLimit('resetRequestByEmail', credentials.email);
    await exhaustLimit('resetAttemptByEmail', credentials.email);

    expect((await resetPassword(cookie, credentials.email)).status).toBe(200);
  });

  test("another account's cookie gets 429", async () => {
    const [{ credentials }, { cookie }] = [await signUpDevice(), await signUpDevice()];
    await exhaustLimit('logInByEmail', credentials.email);

    expect((await postWithCookie(cookie, '/auth/login', credentials)).status).toBe(429);
  });

  test('a cookie from before a password reset gets 429', async () => {
    const { credentials, cookie } = await signUpDevice();
    await resetPassword(cookie, credentials.email);
    await exhaustLimit('logInByEmail', credentials.email);

    expect((await postWithCookie(cookie, '/auth/login', credentials)).status).toBe(429);
  });

  test('one cookie sent from many addresses has the limit of one address', async () => {
    const { credentials, cookie } = await signUpDevice();
    await exhaustLimit('logInByEmail', credentials.email);

    const responses = await repeatRequest(RATE_LIMITS.logInByEmailAndAddress.points + 1, (index) =>
      postFrom(index, '/auth/login', { ...credentials, password }).set('Cookie', cookie),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});

test('a purchase that fails on the server uses no rate limit', async () => {
  const user = await server.signUp();
  const postPurchase = () =>
    user.request.post('/subscription').send({ store: 'app-store', token: 'x' });
  await repeatRequest(RATE_LIMITS.purchaseByUser.points, postPurchase);

  expect((await postPurchase()).status).toBe(503);
});

import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { seedTestLogins, TEST_PASSWORD as DEV_PASSWORD } from '../../dev/test-logins.js';
import { TEST_PASSWORD } from '../support/api-client.js';
import { createErrorResponse } from '../support/error-response.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const createEmail = () => `${randomUUID()}@panelkin.test`;
const postSignUp = (email, password = TEST_PASSWORD) =>
  server.request.post('/auth/signup').send({ email, password });
const postLogIn = (email, password = TEST_PASSWORD) =>
  server.request.post('/auth/login').send({ email, password });

describe('sign-up', () => {
  test('gives a new account two free credits and no Pro', async () => {
    const user = await server.signUp('new@panelkin.test');

    expect(await user.getAccount()).toMatchObject({
      email: 'new@panelkin.test',
      freeCreditsLeft: 2,
      isPro: false,
      proPlan: null,
      tourSeen: false,
    });
  });

  test.each([
    ['pt-BR,en;q=0.5', 'pt'],
    ['nl', 'en'],
  ])('takes Accept-Language %s as locale %s', async (acceptLanguage, locale) => {
    const response = await postSignUp(createEmail()).set('Accept-Language', acceptLanguage);

    expect(response.body.user.locale).toBe(locale);
  });

  test('stores the password as an argon2id hash', async () => {
    const { id } = await server.signUp();

    const user = await server.context.database('users').where({ id }).first();
    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('refuses an address that is taken in another letter case', async () => {
    await server.signUp('taken@panelkin.test');

    const response = await postSignUp(' Taken@Panelkin.test ');

    expect(response).toMatchObject(createErrorResponse(409, 'email_taken'));
  });

  test('creates one account from simultaneous requests with one address', async () => {
    const email = createEmail();

    const responses = await Promise.all([1, 2, 3].map(() => postSignUp(email)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  test.each([
    ['a malformed address', 'nobody', TEST_PASSWORD],
    ['a 7-character password', 'short@panelkin.test', '1234567'],
  ])('refuses %s', async (description, email, password) => {
    const response = await postSignUp(email, password);

    expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
  });
});

describe('login', () => {
  test('ignores letter case and outer spaces in the address', async () => {
    const user = await server.signUp();

    const response = await postLogIn(` ${user.email.toUpperCase()} `);

    expect(response.body.user.id).toBe(user.id);
  });

  test('accepts the password in another Unicode normalization form', async () => {
    const email = createEmail();
    await postSignUp(email, 'Grüße aus Köln'.normalize('NFC'));

    const response = await postLogIn(email, 'Grüße aus Köln'.normalize('NFD'));

    expect(response.status).toBe(200);
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const user = await server.signUp();

    const wrongPassword = await postLogIn(user.email, 'wrong password');
    const unknownAddress = await postLogIn(createEmail());

    expect(wrongPassword).toMatchObject(createErrorResponse(401, 'invalid_credentials'));
    expect(unknownAddress).toMatchObject({ status: 401, text: wrongPassword.text });
  });
});

describe('development test logins', () => {
  test.each([
    ['free@panelkin.test', { freeCreditsLeft: 2, isPro: false }],
    ['empty@panelkin.test', { freeCreditsLeft: 0, isPro: false }],
    ['pro@panelkin.test', { isPro: true }],
  ])('%s logs in after repeated seeding', async (email, expectedUser) => {
    await seedTestLogins(server.context);
    await seedTestLogins(server.context);

    const response = await postLogIn(email, DEV_PASSWORD);

    expect(response.body.user).toMatchObject(expectedUser);
  });
});

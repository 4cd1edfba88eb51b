import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../support/api-client.js';
import { createErrorResponse } from '../support/error-response.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const postCredentials = (path, email) =>
  server.request.post(path).send({ email, password: TEST_PASSWORD });

test('an international domain is shown as its owner writes it', async () => {
  expect((await server.signUp('Post@Müller.test')).email).toBe('post@müller.test');
});

test('both spellings of an international domain name one account', async () => {
  const user = await server.signUp('info@müller.test');

  const { body } = await postCredentials('/auth/login', 'info@xn--mller-kva.test');

  expect(body.user.id).toBe(user.id);
});

test.each(['/auth/signup', '/auth/login'])('%s refuses a local part beyond ASCII', async (path) => {
  const response = await postCredentials(path, 'jürgen@müller.test');

  expect(response).toMatchObject(createErrorResponse(422, 'unsupported_email'));
});

test.each(['a,b@comics.test', 'a@comics.test/path', 'a@comics..test', 'a..b@comics.test'])(
  '%s is not an address',
  async (email) => {
    const response = await postCredentials('/auth/signup', email);

    expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
  },
);

test('a stored address with a dot before the @ still logs in', async () => {
  const { id } = await server.signUp();
  await server.context.database('users').where({ id }).update({ email: 'kim.@comics.test' });

  expect((await postCredentials('/auth/login', 'kim.@comics.test')).status).toBe(200);
});

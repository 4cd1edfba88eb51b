import { screen } from '@testing-library/react-native';
import { createErrorReply } from '@test/fakes/api';
import { createUser, SESSION_TOKEN } from '@test/fixtures/user';
import { navigateTo, pressButton, renderApp, typeText, waitForRoute } from '@test/render-app';

const CONFIRM_ROUTE = 'POST /auth/password-reset/confirm';

async function requestCode(handlers) {
  const app = await renderApp({
    handlers: {
      'GET /account': createUser(),
      'POST /auth/password-reset': null,
      [CONFIRM_ROUTE]: { token: SESSION_TOKEN, user: createUser() },
      ...handlers,
    },
  });
  await navigateTo('SignIn');
  await pressButton('Forgot password?');
  await typeText('Email', 'Reader@example.com');
  await pressButton('Send code');
  return app;
}

async function submitCode(code) {
  await typeText('Code', code);
  await typeText('New password', 'battery staple');
  await pressButton('Save and sign in');
}

test('a code pasted with spaces sets the password and signs in', async () => {
  const { api } = await requestCode();

  await submitCode(' 123 456 ');

  await waitForRoute('Home');
  expect(api.getRequests(CONFIRM_ROUTE)[0].body).toEqual({
    email: 'reader@example.com',
    code: '123456',
    password: 'battery staple',
  });
});

test('a short code shows its error', async () => {
  await requestCode();

  await submitCode('123');

  expect(await screen.findByText('Enter the 6 digits from the email')).toBeOnTheScreen();
});

test('a rejected code shows the reason', async () => {
  await requestCode({ [CONFIRM_ROUTE]: createErrorReply(400, 'invalid_reset_code') });

  await submitCode('000000');

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

test('"Send again" requests another code', async () => {
  const { api } = await requestCode();

  await pressButton('Send again');

  await screen.findByText('A new code is on its way');
  expect(api.getRequests('POST /auth/password-reset')).toHaveLength(2);
});

test('a rate-limited request shows the reason', async () => {
  await requestCode({ 'POST /auth/password-reset': createErrorReply(429, 'rate_limited') });

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
});

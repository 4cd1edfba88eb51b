import { screen } from '@testing-library/react-native';
import { createErrorReply, createRateLimitReply, NETWORK_FAILURE } from '@test/fakes/api';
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

test('a code whose reply was lost signs in with the new password', async () => {
  const replies = [NETWORK_FAILURE, createErrorReply(400, 'invalid_reset_code')];
  await requestCode({
    [CONFIRM_ROUTE]: () => replies.shift(),
    'POST /auth/login': { token: SESSION_TOKEN, user: createUser() },
  });

  await submitCode('123456');

  await waitForRoute('Home');
});

describe('a rate-limited request', () => {
  const handlers = { 'POST /auth/password-reset': createRateLimitReply(20 * 60 * 60) };

  test('shows the Retry-After delay', async () => {
    await requestCode(handlers);

    expect(await screen.findByText('Too many attempts. Try again in 20 hours.')).toBeOnTheScreen();
  });

  test('still allows an earlier code to be entered', async () => {
    await requestCode(handlers);

    await pressButton('I have a code');
    await submitCode('123456');

    await waitForRoute('Home');
  });
});

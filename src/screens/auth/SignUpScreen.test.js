import { act, screen, userEvent } from '@testing-library/react-native';
import { createErrorReply, NETWORK_FAILURE } from '@test/fakes/api';
import { createUser, SESSION_TOKEN } from '@test/fixtures/user';
import {
  finishTransition,
  getCurrentRoute,
  navigateTo,
  pressButton,
  pressButtonTwice,
  renderApp,
  typeText,
  waitForRoute,
} from '@test/render-app';

const SESSION = { token: SESSION_TOKEN, user: createUser() };
const EMAIL_TAKEN = createErrorReply(409, 'email_taken');

async function fillSignUpForm({ password = 'correct horse', handlers } = {}) {
  const app = await renderApp({
    handlers: { 'GET /account': SESSION.user, 'POST /auth/signup': SESSION, ...handlers },
  });
  await navigateTo('Credits');
  await navigateTo('SignIn');
  await typeText('Email', 'reader@example.com');
  await pressButton('Create an account');
  await typeText('Password', password);
  return app;
}

test('the email typed on Sign in is prefilled', async () => {
  await fillSignUpForm();

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('reader@example.com');
});

test('a double tap creates one account and returns to the screen that opened Sign in', async () => {
  const { api } = await fillSignUpForm();

  await pressButtonTwice('Create account');

  await waitForRoute('Credits');
  expect(api.getRequests('POST /auth/signup')).toHaveLength(1);
});

test('a password of 7 code points is refused', async () => {
  await fillSignUpForm({ password: '🐶🐶🐶🐶abc' });

  await pressButton('Create account');

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});

test("another user's email suggests signing in", async () => {
  await fillSignUpForm({
    handlers: {
      'POST /auth/signup': EMAIL_TAKEN,
      'POST /auth/login': createErrorReply(401, 'invalid_credentials'),
    },
  });

  await pressButton('Create account');

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

test('an account whose reply was lost is signed in', async () => {
  const replies = [NETWORK_FAILURE, EMAIL_TAKEN];
  await fillSignUpForm({
    handlers: { 'POST /auth/signup': () => replies.shift(), 'POST /auth/login': SESSION },
  });

  await pressButton('Create account');

  await waitForRoute('Credits');
});

test('Terms opened during the request stays open, and Back skips the auth screens', async () => {
  let sendReply;
  await fillSignUpForm({
    handlers: { 'POST /auth/signup': () => new Promise((resolve) => (sendReply = resolve)) },
  });
  await pressButton('Create account');
  await userEvent.press(screen.getByRole('link', { name: 'Terms' }));

  await act(async () => sendReply(SESSION));
  await finishTransition();

  expect(getCurrentRoute().name).toBe('Terms');
  await pressButton('Back');
  expect(getCurrentRoute().name).toBe('Credits');
});

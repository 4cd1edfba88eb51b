import { act, screen } from '@testing-library/react-native';
import { createErrorReply } from '@test/fakes/api';
import { createIdentityProvider } from '@test/fixtures/identity';
import { createUser, SESSION_TOKEN } from '@test/fixtures/user';
import {
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderApp,
  submitCredentials,
  waitForRoute,
} from '@test/render-app';
import { Dimensions } from 'react-native';

const SESSION = { token: SESSION_TOKEN, user: createUser() };

async function openSignIn({ handlers, services } = {}) {
  const app = await renderApp({
    services,
    handlers: {
      'GET /account': SESSION.user,
      'GET /auth/providers': ['apple', 'google'].map(createIdentityProvider),
      'POST /auth/:method': SESSION,
      ...handlers,
    },
  });
  await navigateTo('Credits');
  await navigateTo('SignIn');
  return app;
}

describe('sign in', () => {
  test('valid credentials store the token and return to the previous screen', async () => {
    const { services } = await openSignIn();

    await submitCredentials();

    await waitForRoute('Credits');
    expect(await services.tokenStorage.getToken()).toBe(SESSION_TOKEN);
  });

  test('the email is normalized and the password is sent as typed', async () => {
    const { api } = await openSignIn();

    await submitCredentials(' Reader＠Example.com ', ' correct horse ');

    await waitForRoute('Credits');
    expect(api.getRequests('POST /auth/login')[0].body).toEqual({
      email: 'reader@example.com',
      password: ' correct horse ',
    });
  });

  test('a malformed email shows its error and sends no request', async () => {
    const { api } = await openSignIn();

    await submitCredentials('reader@example');

    expect(await screen.findByText('Enter an email like name@example.com')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/login')).toEqual([]);
  });

  test('an email with an accent before the @ names the character', async () => {
    await openSignIn();

    await submitCredentials('jürgen@müller.de');

    expect(await screen.findByText(/with “ü” before the @/)).toBeOnTheScreen();
  });

  test('an email with an international domain signs in', async () => {
    await openSignIn();

    await submitCredentials('juergen@müller.de');

    await waitForRoute('Credits');
  });

  test('wrong credentials show the reason and keep the typed email', async () => {
    await openSignIn({
      handlers: { 'POST /auth/login': createErrorReply(401, 'invalid_credentials') },
    });

    await submitCredentials();

    expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('reader@example.com');
  });

  test('"Show password" reveals the password', async () => {
    await openSignIn();

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('identity providers', () => {
  test.each([
    ['Apple', 'apple'],
    ['Google', 'google'],
  ])('%s sends the ID token with its nonce', async (name, id) => {
    const { api } = await openSignIn();

    await pressButton(`Continue with ${name}`);

    await waitForRoute('Credits');
    expect(api.getRequests(`POST /auth/${id}`)[0].body).toEqual({
      idToken: `fake:${id}:developer`,
      nonce: expect.any(String),
    });
  });

  test('canceling at the provider stays on Sign in without an error', async () => {
    await openSignIn({ services: { identity: { requestIdToken: async () => null } } });

    await pressButton('Continue with Apple');

    await screen.findByRole('button', { name: 'Continue with Apple', busy: false });
    expect(getCurrentRoute().name).toBe('SignIn');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('the terms are shown beside the buttons, which can create an account', async () => {
    await openSignIn();

    expect(screen.getByText('By continuing, you accept our terms.')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Terms' })).toBeOnTheScreen();
  });

  test('providers that fail to load can be retried', async () => {
    const { api } = await openSignIn({
      handlers: { 'GET /auth/providers': createErrorReply(500, 'internal_error') },
    });
    await screen.findByText(/couldn't load Apple and Google/);
    api.setHandler('GET /auth/providers', [createIdentityProvider('apple')]);

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
  });

  test('a provider that the server does not list has no button', async () => {
    await openSignIn({ handlers: { 'GET /auth/providers': [createIdentityProvider('apple')] } });

    await screen.findByRole('button', { name: 'Continue with Apple' });

    expect(screen.queryByRole('button', { name: 'Continue with Google' })).toBeNull();
  });
});

describe('in a window of 320 x 568', () => {
  const initialWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...initialWindow, width: 320, height: 568 } }));
  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  test("a provider's logo button keeps its accessible name", async () => {
    await openSignIn();

    expect(await screen.findByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
    expect(screen.queryByText('Continue with Apple')).toBeNull();
  });
});

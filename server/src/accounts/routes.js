import { pick } from 'es-toolkit';
import { Router } from 'express';
import { getClientAddress } from '../http/client-address.js';
import { findRequestedLanguage, negotiateLanguage } from '../http/localization.js';
import { deleteAccount } from './delete-account.js';
import { findTrustedDeviceId, setDeviceCookie } from './device-cookies.js';
import { parseEmailAddress, parseNewEmailAddress } from './email-address.js';
import { consumeEmailLimits } from './email-limits.js';
import { logInWithIdentity } from './identity-login.js';
import { logIn, signUp } from './password-login.js';
import { confirmPasswordReset, requestPasswordReset } from './password-reset.js';
import { serializeUser } from './serialize-user.js';
import { deleteSession } from './session-repository.js';
import { findUser, updateUser } from './user-repository.js';

export const CALLBACK_PATH = '/auth/callback';
const APP_REDIRECT_URL = 'panelkin://auth';

const parseRequestEmail = (request) => parseEmailAddress(request.body.email);

function sendSession(response, { token, user, deviceCookie }) {
  if (deviceCookie) setDeviceCookie(response, deviceCookie);
  response.set('Cache-Control', 'no-store').json({ token, user: serializeUser(user) });
}

function addPasswordRoutes(router, context) {
  const { database, rateLimiter } = context;

  async function consumeLimits(action, request) {
    const email = parseRequestEmail(request);
    await consumeEmailLimits(rateLimiter, action, {
      email,
      clientAddress: getClientAddress(request),
      trustedDeviceId: await findTrustedDeviceId(database, request, email),
    });
  }

  router.post('/auth/signup', async (request, response) => {
    await rateLimiter.consumeLimit('signUpByAddress', getClientAddress(request));
    const email = parseNewEmailAddress(request.body.email);
    const fields = { ...request.body, email, locale: negotiateLanguage(request) };
    sendSession(response.status(201), await signUp(context, fields));
  });

  router.post('/auth/login', async (request, response) => {
    const email = parseRequestEmail(request);
    await rateLimiter.consumeLimit('logInByAddress', getClientAddress(request));
    await consumeLimits('logIn', request);
    sendSession(response, await logIn(context, { ...request.body, email }));
  });

  router.post('/auth/password-reset', async (request, response) => {
    const email = parseRequestEmail(request);
    await rateLimiter.consumeLimit('passwordResetByAddress', getClientAddress(request));
    await consumeLimits('resetRequest', request);
    await requestPasswordReset(context, { email, language: findRequestedLanguage(request) });
    response.status(204).end();
  });

  router.post('/auth/password-reset/confirm', async (request, response) => {
    await rateLimiter.consumeLimit('passwordResetByAddress', getClientAddress(request));
    await consumeLimits('resetAttempt', request);
    const confirmation = { ...request.body, email: parseRequestEmail(request) };
    sendSession(response, await confirmPasswordReset(context, confirmation));
  });
}

function addIdentityRoutes(router, context) {
  const { configuration, identityProviders, rateLimiter } = context;

  router.get('/auth/providers', (request, response) => {
    const redirectUri = configuration.publicUrl + CALLBACK_PATH;
    response.json(
      Object.entries(identityProviders).map(([id, { authorizationRequest }]) => ({
        id,
        redirectUri,
        ...authorizationRequest,
      })),
    );
  });

  for (const provider of ['apple', 'google']) {
    router.post(`/auth/${provider}`, async (request, response) => {
      await rateLimiter.consumeLimit('logInByAddress', getClientAddress(request));
      const credentials = { ...request.body, provider, locale: negotiateLanguage(request) };
      sendSession(response, await logInWithIdentity(context, credentials));
    });
  }

  router.post(CALLBACK_PATH, (request, response) => {
    const fragment = new URLSearchParams(
      pick(request.body, ['id_token', 'code', 'error', 'state']),
    );
    response.set('Cache-Control', 'no-store').redirect(303, `${APP_REDIRECT_URL}#${fragment}`);
  });
}

function addAccountRoutes(router, context) {
  const { database } = context;

  router.post('/auth/logout', async (request, response) => {
    await deleteSession(database, request.sessionTokenHash);
    response.status(204).end();
  });

  router.get('/account', async (request, response) => {
    const user = await findUser(database, request.userId);
    response.set('Cache-Control', 'no-store').json(serializeUser(user));
  });

  router.patch('/account', async (request, response) => {
    const changes = pick(request.body, ['locale', 'tourSeen', 'hasAiConsent']);
    response.json(serializeUser(await updateUser(database, request.userId, changes)));
  });

  router.delete('/account', async (request, response) => {
    await deleteAccount(context, request.userId);
    response.status(204).end();
  });
}

export function createAccountsRouter(context) {
  const router = Router();
  addPasswordRoutes(router, context);
  addIdentityRoutes(router, context);
  addAccountRoutes(router, context);
  return router;
}

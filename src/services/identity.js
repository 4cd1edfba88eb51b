import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import { AppError } from './api/errors';

const RETURN_URL = 'panelkin://auth';
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/**
 * Resolves to null when the user cancels. Only the nonce's hash enters a URL, so a token that
 * another app intercepts cannot be used.
 *
 * @param {import('./api/schema').components['schemas']['IdentityProvider']} provider
 */
async function requestIdToken({
  clientId,
  authorizationEndpoint,
  redirectUri,
  responseType,
  scopes,
}) {
  const nonce = randomUUID();
  const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const request = new AuthRequest({
    clientId,
    redirectUri,
    responseType,
    scopes,
    usePKCE: false,
    extraParams: { nonce: nonceHash, response_mode: 'form_post' },
  });

  // promptAsync would wait for redirectUri, which is the server's callback and not the app.
  const authUrl = await request.makeAuthUrlAsync({ authorizationEndpoint });
  const browserResult = await openAuthSessionAsync(authUrl, RETURN_URL);
  if (browserResult.type !== 'success') return null;

  const { type, params } = request.parseReturnUrl(browserResult.url);
  if (CANCELLATION_ERRORS.includes(params.error)) return null;
  if (type !== 'success' || !params.id_token) {
    throw new AppError('invalid_identity_token', 'The callback has no id_token for this state.');
  }
  // The server exchanges Apple's code for the token that it revokes when the account is deleted.
  return { idToken: params.id_token, nonce, authorizationCode: params.code };
}

export const identity = { requestIdToken };

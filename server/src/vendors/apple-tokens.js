import { createPrivateKey } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { VENDOR_TIMEOUT_MS } from './vendor-endpoints.js';

/** The token and revocation endpoints of Sign in with Apple, which are under its `issuer` URL. */
export function createAppleTokenClient(options) {
  const { issuer, clientId, redirectUri, teamId, keyId, privateKey } = options;
  const signingKey = createPrivateKey(privateKey);

  const createClientSecret = () =>
    new SignJWT({ iss: teamId, sub: clientId, aud: issuer })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(signingKey);

  /** Resolves to undefined for `invalid_grant`, which no retry can fix. */
  async function postForm(path, fields) {
    const credentials = { client_id: clientId, client_secret: await createClientSecret() };
    const response = await fetch(issuer + path, {
      method: 'POST',
      body: new URLSearchParams({ ...credentials, ...fields }),
      signal: AbortSignal.timeout(VENDOR_TIMEOUT_MS),
    });
    if (response.ok) return response;
    const { error = 'none' } = response.status === 400 ? await response.json() : {};
    if (error === 'invalid_grant') return undefined;
    throw new Error(`Apple's ${path} answered with status ${response.status}, error ${error}.`);
  }

  return {
    /** Resolves to `{ subject, refreshToken }`, or to undefined for an expired or used `code`. */
    async exchangeCode(code) {
      const fields = { grant_type: 'authorization_code', code, redirect_uri: redirectUri };
      const tokens = await (await postForm('/auth/token', fields))?.json();
      // This ID token comes straight from Apple over TLS, so its signature needs no check.
      return (
        tokens && { subject: decodeJwt(tokens.id_token).sub, refreshToken: tokens.refresh_token }
      );
    },

    async revokeToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}

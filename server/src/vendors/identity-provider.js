import { createIdTokenError, createIdTokenVerifier } from './id-token-verifier.js';

/**
 * An OpenID Connect provider. `authorizationRequest` tells the app how to open it. With a
 * `tokenClient`, account deletion revokes the user's authorization.
 */
export function createIdentityProvider({
  keySetUrl,
  issuer,
  tokenClient,
  ...authorizationRequest
}) {
  const audience = authorizationRequest.clientId;
  const verifyClaims = createIdTokenVerifier({ keySetUrl, issuer, audience });
  return {
    authorizationRequest,
    tokenClient,
    async verifyIdToken(idToken, nonceHash) {
      const claims = await verifyClaims(idToken);
      if (claims.nonce !== nonceHash) throw createIdTokenError('nonce does not match idToken.');
      // Apple sends email_verified as a boolean or as a string.
      const isEmailVerified = String(claims.email_verified) === 'true';
      const email = isEmailVerified ? claims.email?.toLowerCase() : undefined;
      return { subject: claims.sub, email: email ?? null };
    },
  };
}

import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { ApiError } from '../http/api-error.js';
import { VENDOR_TIMEOUT_MS } from './vendor-endpoints.js';

export const createIdTokenError = (message) => new ApiError(401, 'invalid_identity_token', message);

/** Returns a function that checks signature, issuer, audience and age, and returns the claims. */
export function createIdTokenVerifier({ keySetUrl, issuer, audience }) {
  const keySet = createRemoteJWKSet(new URL(keySetUrl), { timeoutDuration: VENDOR_TIMEOUT_MS });

  // An outage of the provider must not be reported as an invalid token.
  const getKey = (header, token) =>
    keySet(header, token).catch((error) => {
      const isInvalidKeyId =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      if (isInvalidKeyId) throw error;
      throw new ApiError(503, 'provider_unavailable', `Cannot read the key set ${keySetUrl}.`);
    });

  return async function verifyClaims(idToken) {
    try {
      const { payload } = await jwtVerify(idToken, getKey, {
        algorithms: ['RS256'],
        issuer,
        audience,
        requiredClaims: ['sub', 'exp'],
        maxTokenAge: '1h',
        clockTolerance: '1m',
      });
      return payload;
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) throw error;
      throw createIdTokenError(`The ID token is invalid: ${error.code}.`);
    }
  };
}

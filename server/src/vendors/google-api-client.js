import { SignJWT } from 'jose';
import { createTokenCache } from './token-cache.js';
import { requestJson } from './vendor-request.js';

// An access token is valid for an hour.
const TOKEN_REUSE_MS = 45 * 60 * 1000;

async function requestAccessToken({ email, privateKey, tokenUrl }, scope) {
  const assertion = await new SignJWT({ scope })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(email)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(privateKey);
  const { ok, status, body } = await requestJson(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  if (!ok) throw new Error(`Google refused the service account with status ${status}.`);
  return body.access_token;
}

/** Returns a function that calls a Google API as `serviceAccount`: POST with a body, else GET. */
export function createGoogleApiClient({ apiUrl, serviceAccount, scope }) {
  const getAccessToken = createTokenCache(
    () => requestAccessToken(serviceAccount, scope),
    TOKEN_REUSE_MS,
  );
  return async function callGoogleApi(path, body) {
    return requestJson(apiUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        Authorization: `Bearer ${await getAccessToken()}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
    });
  };
}

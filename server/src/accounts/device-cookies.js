// OWASP's device cookies: a device that has signed in to an account has rate limits of its own,
// so other clients' guesses cannot lock it out. A cookie grants no access.
import { findDeviceCookie, insertDeviceCookie } from './device-cookie-repository.js';
import { createToken, hashToken } from './secret-hashing.js';

const COOKIE_NAME = 'panelkin_device';
const COOKIE_PATTERN = new RegExp(`(?:^|; )${COOKIE_NAME}=([\\w-]+)`);
const LIFETIME_MINUTES = 400 * 24 * 60;

/** Returns the cookie's value. Only its hash is stored. */
export async function createDeviceCookie(database, userId) {
  const deviceCookie = createToken();
  const cookieHash = hashToken(deviceCookie);
  await insertDeviceCookie(database, { cookieHash, userId, lifetimeMinutes: LIFETIME_MINUTES });
  return deviceCookie;
}

export function setDeviceCookie(response, deviceCookie) {
  response.cookie(COOKIE_NAME, deviceCookie, {
    path: '/auth',
    maxAge: LIFETIME_MINUTES * 60_000,
    httpOnly: true,
    secure: true,
    sameSite: 'strict',
  });
}

/** Returns undefined unless `request` has a device cookie of the account with `email`. */
export async function findTrustedDeviceId(database, request, email) {
  const deviceCookie = request.get('Cookie')?.match(COOKIE_PATTERN)?.[1];
  if (!deviceCookie) return undefined;
  const cookieHash = hashToken(deviceCookie);
  return (await findDeviceCookie(database, { cookieHash, email }))?.cookieHash;
}

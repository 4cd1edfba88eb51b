import { getExpiry } from './credential-expiry.js';

export async function insertDeviceCookie(database, { cookieHash, userId, lifetimeMinutes }) {
  const expiresAt = getExpiry(database, lifetimeMinutes);
  await database('deviceCookies').insert({ cookieHash, userId, expiresAt });
}

export function findDeviceCookie(database, { cookieHash, email }) {
  return database('deviceCookies')
    .join('users', 'users.id', 'deviceCookies.userId')
    .where({ cookieHash, email })
    .where('expiresAt', '>', database.fn.now())
    .first('cookieHash');
}

export async function deleteUserDeviceCookies(database, userId) {
  await database('deviceCookies').where({ userId }).delete();
}

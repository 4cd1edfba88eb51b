import { ApiError } from '../http/api-error.js';
import { hasActivePro } from './entitlement.js';

/** Returns the API's User. `user` is undefined when the account was deleted during the request. */
export function serializeUser(user) {
  if (!user) throw new ApiError(401, 'unauthenticated', 'The account no longer exists.');
  const { id, email, createdAt, freeCreditsLeft, locale, tourSeen } = user;
  const isPro = hasActivePro(user);
  const proPlan = isPro ? user.proPlan : null;
  const proExpiresAt = user.proExpiresAt?.toISOString() ?? null;
  return { id, email, createdAt, freeCreditsLeft, isPro, proPlan, proExpiresAt, locale, tourSeen };
}

import { pick } from 'es-toolkit';
import { formatEmailAddress } from './email-address.js';
import { hasActivePro } from './entitlement.js';
import { createAccountDeletedError } from './sessions.js';

/** Returns the API's User. `user` is undefined when the account was deleted during the request. */
export function serializeUser(user) {
  if (!user) throw createAccountDeletedError();
  const isPro = hasActivePro(user);
  return {
    ...pick(user, ['id', 'createdAt', 'freeCreditsLeft', 'locale', 'tourSeen', 'hasAiConsent']),
    email: user.email && formatEmailAddress(user.email),
    isPro,
    proPlan: isPro ? user.proPlan : null,
    proExpiresAt: user.proExpiresAt?.toISOString() ?? null,
  };
}

import { hasActivePro } from '../accounts/entitlement.js';
import { changeFreeCredits, lockUser } from '../accounts/user-repository.js';
import { ApiError } from '../http/api-error.js';

/** The lock serializes the key lookups, the daily limits and the credits of concurrent requests. */
export async function lockSpendingUser(transaction, userId) {
  const user = await lockUser(transaction, userId);
  if (!user) throw new ApiError(401, 'unauthenticated', 'The account was deleted.');
  return user;
}

/** Returns the kind of credit that the user's next render takes, or throws when there is none. */
export function chooseCredit(user) {
  if (hasActivePro(user)) return 'pro';
  if (user.freeCreditsLeft === 0) {
    throw new ApiError(402, 'no_credit', 'freeCreditsLeft is 0 and Pro is not active.');
  }
  return 'free';
}

/** `user` must be locked by the transaction. */
export async function reserveCredit(transaction, user) {
  const creditUsed = chooseCredit(user);
  if (creditUsed === 'free') await changeFreeCredits(transaction, user.id, -1);
  return creditUsed;
}

export async function returnCredit(transaction, comic) {
  if (comic.creditUsed === 'free') await changeFreeCredits(transaction, comic.userId, 1);
}

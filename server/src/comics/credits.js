import { changeFreeCredits } from '../accounts/user-repository.js';
import { ApiError } from '../http/api-error.js';
import { hasActivePro } from '../accounts/entitlement.js';
import { countCancellationsInLastDay } from './cancellation-repository.js';

// A canceled render returns its credit but keeps its finished panels.
const MAX_DAILY_CANCELLATIONS = 10;

/** Returns the kind of credit that the user's next render takes, or throws when there is none. */
export async function chooseCredit(database, user) {
  if (hasActivePro(user)) return 'pro';
  if (user.freeCreditsLeft === 0) {
    throw new ApiError(402, 'no_credit', 'freeCreditsLeft is 0 and Pro is not active.');
  }
  if ((await countCancellationsInLastDay(database, user.id)) >= MAX_DAILY_CANCELLATIONS) {
    const message = `${MAX_DAILY_CANCELLATIONS} free renders were canceled in the last 24 hours.`;
    throw new ApiError(429, 'too_many_cancellations', message);
  }
  return 'free';
}

/** `user` must be locked by the transaction. */
export async function reserveCredit(transaction, user) {
  const creditUsed = await chooseCredit(transaction, user);
  if (creditUsed === 'free') await changeFreeCredits(transaction, user.id, -1);
  return creditUsed;
}

export async function returnCredit(transaction, comic) {
  if (comic.creditUsed === 'free') await changeFreeCredits(transaction, comic.userId, 1);
}

import { ApiError } from '../http/api-error.js';
import { findUser } from './user-repository.js';

/** A null hasAiConsent does not count: app versions without the consent dialog never set it. */
export async function isAiConsentWithdrawn(database, userId) {
  return (await findUser(database, userId))?.hasAiConsent === false;
}

/** Guards every request that would send a photo, a crop or a description to a model server. */
export async function assertAiConsent(database, userId) {
  if (await isAiConsentWithdrawn(database, userId)) {
    throw new ApiError(403, 'consent_required', 'hasAiConsent is false for this account.');
  }
}

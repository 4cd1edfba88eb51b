import { ApiError } from '../http/api-error.js';
import { createToken, hashToken } from './secret-hashing.js';
import {
  findActiveSession,
  insertSession,
  isDeletedAccountSession,
  renewSession,
} from './session-repository.js';

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(database, userId) {
  const token = createToken();
  await insertSession(database, { tokenHash: hashToken(token), userId });
  return token;
}

export function getBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** The flag lets a device that missed the deletion's reply remove the account's local data. */
export function createAccountDeletedError() {
  const error = new ApiError(401, 'unauthenticated', 'The account was deleted.');
  return Object.assign(error, { details: { isAccountDeleted: true } });
}

/** The validator's security handler. Sets `request.userId` and `request.sessionTokenHash`. */
export function createBearerTokenHandler({ database }) {
  async function resumeSession(tokenHash) {
    const session = await findActiveSession(database, tokenHash);
    if (session?.isRenewalDue) await renewSession(database, tokenHash);
    if (!session && (await isDeletedAccountSession(database, tokenHash))) {
      throw createAccountDeletedError();
    }
    return session;
  }

  return async function authenticateRequest(request) {
    const token = getBearerToken(request);
    if (!token) return false;
    const tokenHash = hashToken(token);
    const session = await resumeSession(tokenHash).catch((error) => {
      // The validator replaces a thrown error with a plain 401, which signs the user out.
      request.sessionLookupError = error;
    });
    if (!session) return false;
    request.userId = session.userId;
    request.sessionTokenHash = tokenHash;
    return true;
  };
}

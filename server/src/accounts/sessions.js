import { randomBytes } from 'node:crypto';
import { hashToken } from './secret-hashing.js';
import { findActiveSession, insertSession, renewSession } from './session-repository.js';

const TOKEN_BYTE_COUNT = 32;

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(database, userId) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(database, { tokenHash: hashToken(token), userId });
  return token;
}

export function getBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** The validator's security handler. Sets `request.userId` and `request.sessionTokenHash`. */
export function createBearerTokenHandler({ database }) {
  async function resumeSession(tokenHash) {
    const session = await findActiveSession(database, tokenHash);
    if (session?.isRenewalDue) await renewSession(database, tokenHash);
    return session;
  }

  return async function authenticateRequest(request) {
    const token = getBearerToken(request);
    if (!token) return false;
    const tokenHash = hashToken(token);
    const session = await resumeSession(tokenHash).catch((error) => {
      // The validator replaces a thrown error with 401, which would sign the user out.
      request.sessionLookupError = error;
    });
    if (!session) return false;
    request.userId = session.userId;
    request.sessionTokenHash = tokenHash;
    return true;
  };
}

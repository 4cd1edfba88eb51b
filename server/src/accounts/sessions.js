import { randomBytes } from 'node:crypto';
import { ApiError } from '../infrastructure/api-error.js';
import { hashToken } from './secret-hashing.js';
import { findActiveSession, insertSession, renewSession } from './session-repository.js';

const TOKEN_BYTE_COUNT = 32;

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(database, userId) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(database, { tokenHash: hashToken(token), userId });
  return token;
}

async function resumeSession(database, tokenHash) {
  const session = await findActiveSession(database, tokenHash);
  if (session?.isRenewalDue) await renewSession(database, tokenHash);
  return session;
}

export function getBearerToken(request) {
  return request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** The validator's security handler. Sets `request.userId` and `request.sessionTokenHash`. */
export function createBearerTokenHandler({ database, logger }) {
  return async function authenticateRequest(request) {
    const token = getBearerToken(request);
    if (!token) return false;
    const tokenHash = hashToken(token);
    const session = await resumeSession(database, tokenHash).catch((error) => {
      logger.error({ error }, 'Session lookup failed');
      // The validator turns an error without a status into 401, which signs the user out.
      throw new ApiError(500, 'internal_error', 'Session lookup failed.');
    });
    if (!session) return false;
    request.userId = session.userId;
    request.sessionTokenHash = tokenHash;
    return true;
  };
}

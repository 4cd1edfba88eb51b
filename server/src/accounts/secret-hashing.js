import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

const TOKEN_BYTE_COUNT = 32;

export function createToken() {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** SHA-256 in hex, for values with too much entropy to guess. */
export function hashToken(token) {
  return createHash('sha256').update(token).digest('hex');
}

// Keyboards differ in how they encode the same accented or full-width character.
const normalizeSecret = (secret) => secret.normalize('NFKC');

/** Argon2id, for passwords and reset codes. */
export function hashSecret(secret) {
  return hash(normalizeSecret(secret));
}

/** Takes as long without `secretHash` as with it, so timing does not reveal a missing account. */
export async function verifySecret(secret, secretHash) {
  if (secretHash) return verify(secretHash, normalizeSecret(secret));
  await hashSecret(secret);
  return false;
}

import { ApiError } from '../http/api-error.js';
import {
  consumeNonce,
  findIdentityUser,
  insertIdentity,
  lockIdentity,
} from './identity-repository.js';
import { enqueueCodeExchange } from './provider-tokens.js';
import { hashToken } from './secret-hashing.js';
import { createSession } from './sessions.js';
import { insertUser } from './user-repository.js';

async function findOrInsertUser(transaction, identity, userFields) {
  await lockIdentity(transaction, identity);
  const existingUser = await findIdentityUser(transaction, identity);
  if (existingUser) return existingUser;
  const user = await insertUser(transaction, userFields);
  await insertIdentity(transaction, { ...identity, userId: user.id });
  return user;
}

export async function logInWithIdentity(context, credentials) {
  const { provider, idToken, nonce, authorizationCode, locale } = credentials;
  const identityProvider = context.identityProviders[provider];
  if (!identityProvider) {
    throw new ApiError(503, 'provider_unavailable', `Provider ${provider} is not configured.`);
  }
  const nonceHash = hashToken(nonce);
  const { subject, email } = await identityProvider.verifyIdToken(idToken, nonceHash);
  return context.database.transaction(async (transaction) => {
    if (!(await consumeNonce(transaction, nonceHash))) {
      throw new ApiError(401, 'invalid_identity_token', 'nonce was already used.');
    }
    const user = await findOrInsertUser(transaction, { provider, subject }, { email, locale });
    if (authorizationCode && identityProvider.tokenClient) {
      await enqueueCodeExchange(transaction, { provider, authorizationCode });
    }
    return { user, token: await createSession(transaction, user.id) };
  });
}

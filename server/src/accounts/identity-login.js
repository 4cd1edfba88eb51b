import { ApiError } from '../http/api-error.js';
import {
  consumeNonce,
  findIdentityUser,
  insertIdentity,
  isNonceRetryAllowed,
  lockIdentity,
} from './identity-repository.js';
import { enqueueCodeExchange } from './provider-tokens.js';
import { hashToken } from './secret-hashing.js';
import { createSession } from './sessions.js';
import { insertUser, updateUser } from './user-repository.js';

/** The email follows the provider's, since whoever reads that address can delete the account. */
async function upsertUser(transaction, identity, { email, locale }) {
  await lockIdentity(transaction, identity);
  const existingUser = await findIdentityUser(transaction, identity);
  if (existingUser) {
    return email ? updateUser(transaction, existingUser.id, { email }) : existingUser;
  }
  const user = await insertUser(transaction, { email, locale });
  await insertIdentity(transaction, { ...identity, userId: user.id });
  return user;
}

/** Serves the retry of a request whose response was lost. It never restores a deleted account. */
async function repeatLogin(transaction, identity, nonceHash) {
  const isAllowed = await isNonceRetryAllowed(transaction, nonceHash);
  const user = isAllowed && (await findIdentityUser(transaction, identity));
  if (!user) throw new ApiError(401, 'invalid_identity_token', 'nonce was already used.');
  return { user, token: await createSession(transaction, user.id) };
}

export async function logInWithIdentity(context, credentials) {
  const { provider, idToken, nonce, authorizationCode, locale } = credentials;
  const identityProvider = context.identityProviders[provider];
  if (!identityProvider) {
    throw new ApiError(503, 'provider_unavailable', `Provider ${provider} is not configured.`);
  }
  const nonceHash = hashToken(nonce);
  const { subject, email } = await identityProvider.verifyIdToken(idToken, nonceHash);
  const identity = { provider, subject };
  return context.database.transaction(async (transaction) => {
    if (!(await consumeNonce(transaction, nonceHash))) {
      return repeatLogin(transaction, identity, nonceHash);
    }
    const user = await upsertUser(transaction, identity, { email, locale });
    if (authorizationCode && identityProvider.tokenClient) {
      await enqueueCodeExchange(transaction, { provider, authorizationCode });
    }
    return { user, token: await createSession(transaction, user.id) };
  });
}

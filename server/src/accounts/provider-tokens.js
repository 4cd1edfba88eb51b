import { enqueueJob } from '../infrastructure/queue.js';
import { listRefreshTokens, saveRefreshToken } from './identity-repository.js';

// The queue's backoff spreads these over the five minutes for which a code is valid.
const MAX_EXCHANGE_ATTEMPTS = 6;

/** A job does the exchange, so that an outage of the provider neither delays nor fails a sign-in. */
export function enqueueCodeExchange(transaction, { provider, authorizationCode }) {
  return enqueueJob(transaction, {
    task: 'exchange_authorization_code',
    payload: { provider, authorizationCode },
    maxAttempts: MAX_EXCHANGE_ATTEMPTS,
  });
}

function enqueueRevocation(database, { provider, refreshToken }) {
  return enqueueJob(database, {
    task: 'revoke_refresh_token',
    payload: { provider, refreshToken },
  });
}

export async function enqueueUserRevocations(transaction, userId) {
  for (const identity of await listRefreshTokens(transaction, userId)) {
    await enqueueRevocation(transaction, identity);
  }
}

function getTokenClient({ identityProviders }, provider) {
  const tokenClient = identityProviders[provider]?.tokenClient;
  if (!tokenClient) throw new Error(`Provider ${provider} has no private key in the settings.`);
  return tokenClient;
}

export async function exchangeAuthorizationCode(context, { provider, authorizationCode }) {
  const { database, logger } = context;
  const grant = await getTokenClient(context, provider).exchangeCode(authorizationCode);
  if (!grant) return logger.warn({ provider }, 'The provider refused an authorization code');
  const isSaved = await saveRefreshToken(database, { provider, ...grant });
  // The account was deleted between the sign-in and this job.
  if (!isSaved) await enqueueRevocation(database, { provider, ...grant });
}

export async function revokeRefreshToken(context, { provider, refreshToken }) {
  await getTokenClient(context, provider).revokeToken(refreshToken);
}

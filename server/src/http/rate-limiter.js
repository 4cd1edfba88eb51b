import { createHash } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './api-error.js';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

// A limit by address allows for many users behind one NAT. A limit by email is a multiple
// of the limit by email and address, so that one other client cannot lock the owner out.
export const RATE_LIMITS = {
  signUpByAddress: { points: 60, duration: HOUR },
  logInByAddress: { points: 150, duration: 15 * MINUTE },
  logInByEmailAndAddress: { points: 10, duration: 15 * MINUTE },
  logInByEmail: { points: 50, duration: 15 * MINUTE },
  passwordResetByAddress: { points: 60, duration: HOUR },
  resetRequestByEmailAndAddress: { points: 5, duration: 24 * HOUR },
  resetRequestByEmail: { points: 20, duration: 24 * HOUR },
  resetAttemptByEmailAndAddress: { points: 10, duration: 24 * HOUR },
  // Keeps a year of guessing six digits under a 1% chance.
  resetAttemptByEmail: { points: 25, duration: 24 * HOUR },
  deletionMailByAddress: { points: 30, duration: HOUR },
  deletionMailByEmailAndAddress: { points: 3, duration: 24 * HOUR },
  deletionMailByEmail: { points: 10, duration: 24 * HOUR },
  reportByAddress: { points: 20, duration: HOUR },
  reportByLink: { points: 100, duration: 24 * HOUR },
  reportByUser: { points: 20, duration: HOUR },
  analyticsByAddress: { points: 300, duration: MINUTE },
  photoByAddress: { points: 120, duration: MINUTE },
  photoUploadByUser: { points: 60, duration: HOUR },
  renderByUser: { points: 30, duration: HOUR },
  // Bounds failed and refused scripts, which the daily limit does not count.
  scriptByUser: { points: 120, duration: HOUR },
  // The editor asks for one after each pause in typing.
  panelPreviewByUser: { points: 180, duration: MINUTE },
  editByUser: { points: 120, duration: HOUR },
  exportByUser: { points: 60, duration: HOUR },
  previewByUser: { points: 600, duration: HOUR },
  purchaseByUser: { points: 30, duration: HOUR },
};

/** Counts in PostgreSQL, so that a limit holds across processes. */
export function createRateLimiter(database, multiplier) {
  const limiters = mapValues(
    RATE_LIMITS,
    ({ points, duration }, limitName) =>
      new RateLimiterPostgres({
        storeClient: database,
        storeType: 'knex',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limitName,
        points: points * multiplier,
        duration,
      }),
  );

  /** Counts one call, and throws 429 past the limit. Resolves to a function that refunds the call. */
  async function consumeLimit(limitName, key) {
    const limiter = limiters[limitName];
    const keyHash = createHash('sha256').update(key).digest('base64url');
    await limiter.consume(keyHash).catch((rejection) => {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
      const message = `Limit ${limitName} exceeded. Retry in ${retryAfterSeconds} s.`;
      throw Object.assign(new ApiError(429, 'rate_limited', message), { retryAfterSeconds });
    });
    // The failure that causes a refund may be the database's, and then the refund is lost too.
    return () => limiter.reward(keyHash).catch(() => {});
  }

  /** Counts one call and runs `callback`. A failure on the server's side is not counted. */
  async function runWithinLimit(limitName, key, callback) {
    const refundCall = await consumeLimit(limitName, key);
    try {
      return await callback();
    } catch (error) {
      const isClientError = error instanceof ApiError && error.status < 500;
      if (!isClientError) await refundCall();
      throw error;
    }
  }

  return { consumeLimit, runWithinLimit };
}

export function createRateLimitTasks({ database }) {
  return {
    async delete_expired_rate_limits() {
      await database('rateLimits').where('expire', '<', Date.now()).delete();
    },
  };
}

export const RATE_LIMIT_CRON_ITEMS = [
  { task: 'delete_expired_rate_limits', match: '*/10 * * * *' },
];

import { createHash } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './api-error.js';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

export const RATE_LIMITS = {
  signUpByAddress: { points: 10, duration: HOUR },
  logInByAddress: { points: 50, duration: 15 * MINUTE },
  logInByEmail: { points: 10, duration: 15 * MINUTE },
  passwordResetByAddress: { points: 20, duration: HOUR },
  // With 5 attempts for each code, this keeps a year of guessing under a 1% chance.
  passwordResetByEmail: { points: 5, duration: 24 * HOUR },
  analyticsByAddress: { points: 120, duration: MINUTE },
  photoByAddress: { points: 30, duration: MINUTE },
  photoUploadByUser: { points: 60, duration: HOUR },
  renderByUser: { points: 30, duration: HOUR },
  editByUser: { points: 120, duration: HOUR },
  exportByUser: { points: 60, duration: HOUR },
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

  return {
    /** Counts one call, and throws 429 past the limit. `key` is stored only as a hash. */
    async consume(limitName, key) {
      try {
        await limiters[limitName].consume(createHash('sha256').update(key).digest('base64url'));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
        const message = `Limit ${limitName} exceeded. Retry in ${retryAfterSeconds} s.`;
        throw Object.assign(new ApiError(429, 'rate_limited', message), { retryAfterSeconds });
      }
    },
  };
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

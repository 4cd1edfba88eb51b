import { Logger } from 'graphile-worker';

/**
 * Adds a job. Pass a transaction to commit the job together with the rows that it needs.
 * A lower `priority` runs first. A waiting job with the same `jobKey` is replaced.
 */
export async function enqueueJob(database, { task, payload, ...options }) {
  const { delaySeconds = 0, priority = 0, maxAttempts = 25, jobKey = null } = options;
  await database.raw(
    `select graphile_worker.add_job(?, ?::json, run_at := now() + make_interval(secs => ?),
       priority := ?, max_attempts := ?, job_key := ?)`,
    [task, JSON.stringify(payload), delaySeconds, priority, maxAttempts, jobKey],
  );
}

// The queue logs each job as info, and tuning advice as a warning.
const LOG_LEVELS = { error: 'error', warning: 'info', info: 'debug', debug: 'debug' };

export function createQueueLogger(logger) {
  return new Logger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}

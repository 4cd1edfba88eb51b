import { setMaxListeners } from 'node:events';
import { findComic, lockComic } from '../comic-repository.js';
import { enqueueJob } from '../../infrastructure/queue.js';

// graphile-worker waits e^attempts seconds, so the sixth attempt comes after about four minutes.
const MAX_JOB_ATTEMPTS = 6;
// A timeout has already cost minutes.
const MAX_TIMED_OUT_JOB_ATTEMPTS = 2;
const CANCELLATION_POLL_INTERVAL_MS = 1000;

/**
 * A step of a render. Its job may run twice, or after a cancel, so it acts only while it is due.
 *
 * @typedef {object} RenderStep
 * @property {(comic: object, payload: object) => boolean} isDue
 * @property {(context: object, job: StepJob) => Promise<void>} run Throws to be retried later.
 * @property {(context: object, job: StepJob) => Promise<void>} abandon Ends it when retries are used up.
 *
 * @typedef {object} StepJob
 * @property {object} comic The comic when the job started.
 * @property {object} payload
 * @property {number} attemptNumber
 * @property {AbortSignal} signal Aborts on shutdown, and when the step is no longer due.
 * @property {(change: Function) => Promise<unknown>} commitChange Runs `change(transaction, comic)` under
 *   the comic's row lock, if the step is still due.
 */

function watchCancellation(isStillDue) {
  const controller = new AbortController();
  const timer = setInterval(async () => {
    // A failed check says nothing about the comic; the next one follows in a second.
    if (!(await isStillDue().catch(() => true))) controller.abort();
  }, CANCELLATION_POLL_INTERVAL_MS);
  return { controller, stop: () => clearInterval(timer) };
}

function isOutOfAttempts(error, attemptNumber) {
  return attemptNumber >= (error.isTimeout ? MAX_TIMED_OUT_JOB_ATTEMPTS : MAX_JOB_ATTEMPTS);
}

/** Makes a graphile-worker task from a {@link RenderStep}. */
export function createStepTask(context, step) {
  const { database, logger } = context;

  return async (payload, { job, abortSignal: shutdownSignal }) => {
    const keepIfDue = (comic) => (comic && step.isDue(comic, payload) ? comic : undefined);
    const findDueComic = async () => keepIfDue(await findComic(database, { id: payload.comicId }));
    const commitChange = (change) =>
      database.transaction(async (transaction) => {
        const lockedComic = keepIfDue(await lockComic(transaction, payload.comicId));
        return lockedComic && change(transaction, lockedComic);
      });

    const comic = await findDueComic();
    if (!comic) return;
    const { controller, stop: stopWatching } = watchCancellation(findDueComic);
    const abortStep = () => controller.abort();
    // Every running job listens to the same signal.
    setMaxListeners(Infinity, shutdownSignal);
    shutdownSignal.addEventListener('abort', abortStep);
    if (shutdownSignal.aborted) abortStep();
    const stepJob = {
      comic,
      payload,
      commitChange,
      attemptNumber: job.attempts,
      signal: controller.signal,
    };

    try {
      // Earlier attempts ended without an error here, so their process was killed each time.
      if (job.attempts > MAX_JOB_ATTEMPTS) await step.abandon(context, stepJob);
      else await step.run(context, stepJob);
    } catch (error) {
      if (controller.signal.aborted) {
        // A new job has no backoff, so another worker takes over at once. It ends if not due.
        await enqueueJob(database, { task: job.task_identifier, payload, priority: job.priority });
      } else if (isOutOfAttempts(error, job.attempts)) {
        logger.error({ error, task: job.task_identifier, ...payload }, 'Render step abandoned');
        await step.abandon(context, stepJob);
      } else {
        throw error;
      }
    } finally {
      stopWatching();
      shutdownSignal.removeEventListener('abort', abortStep);
    }
  };
}

import { setMaxListeners } from 'node:events';
import { isAiConsentWithdrawn } from '../../accounts/ai-consent.js';
import { enqueueJob } from '../../infrastructure/queue.js';
import { loadComicJob } from './comic-job.js';
import { scheduleRenders } from './scheduler.js';
import { getFailureCode } from './step-errors.js';

// The delays are 3, 6, 12 and then 15 s, which makes about four minutes.
const MAX_RETRY_COUNT = 18;
const FIRST_RETRY_DELAY_SECONDS = 3;
const MAX_RETRY_DELAY_SECONDS = 15;
// A timeout has already cost minutes.
const MAX_TIMEOUT_COUNT = 2;
// The queue itself repeats a job only after its process or its database connection has failed.
const MAX_JOB_ATTEMPTS = 12;
const CANCELLATION_POLL_INTERVAL_MS = 1000;
const DEFAULT_OVERDUE_SECONDS = 90;

/**
 * A step of a render, an update or a script preview. Its job may run twice or after a cancellation,
 * so it acts only while it is due.
 *
 * @typedef {object} Step
 * @property {(comic: object, payload: object) => boolean} [isDue]
 * @property {Function} [loadJob] Replaces loadComicJob and `isDue` in a step that has no comic.
 * @property {boolean} [usesPhotos] It sends photos or their descriptions, and so needs consent.
 * @property {(context: object, job: StepJob) => Promise<void>} runJob Throws on an outage or a failure.
 * @property {(context: object, job: StepJob, failureCode: string) => Promise<void>} abandonJob Ends the
 *   step after a failure, or when an outage has exhausted the retries.
 * @property {(comic: object) => number} [getOverdueSeconds] The delay until waitReason is 'outage'.
 *
 * @typedef {object} StepJob
 * @property {string} userId
 * @property {object} payload Has `retryCount` and `timeoutCount` after an outage.
 * @property {() => Promise<boolean>} isStillDue
 * @property {(waitReason: string | null) => Promise<void>} reportWait
 * @property {{ signal: AbortSignal, onBusy: Function }} modelOptions For each model call. The signal
 *   aborts on shutdown, when the step is no longer due, and when consent is withdrawn.
 */

async function lacksConsent({ database }, step, job) {
  return step.usesPhotos && isAiConsentWithdrawn(database, job.userId);
}

/** Runs the step while monitoring for a cancellation, a shutdown and an overdue response. */
async function runMonitoredStep(context, step, { job, shutdownSignal }) {
  const controller = new AbortController();
  const abortStep = () => controller.abort();
  const logError = (error) => context.logger.warn({ error }, 'Monitoring a step failed');
  async function abortStepIfCanceled() {
    if (!(await job.isStillDue()) || (await lacksConsent(context, step, job))) abortStep();
  }
  const cancellationTimer = setInterval(
    () => abortStepIfCanceled().catch(logError),
    CANCELLATION_POLL_INTERVAL_MS,
  );
  const overdueTimer = setTimeout(
    () => job.reportWait('outage').catch(logError),
    (step.getOverdueSeconds?.(job.comic) ?? DEFAULT_OVERDUE_SECONDS) * 1000,
  );
  function onBusy() {
    overdueTimer.refresh();
    job.reportWait('queue').catch(logError);
  }

  // Every running job listens to the same signal.
  setMaxListeners(Infinity, shutdownSignal);
  shutdownSignal.addEventListener('abort', abortStep);
  try {
    shutdownSignal.throwIfAborted();
    await step.runJob(context, { ...job, modelOptions: { signal: controller.signal, onBusy } });
  } finally {
    clearInterval(cancellationTimer);
    clearTimeout(overdueTimer);
    shutdownSignal.removeEventListener('abort', abortStep);
  }
}

/** Returns { payload, delaySeconds } when the step must run again. */
async function handleStepError(context, step, { job, error }) {
  const { retryCount = 0, comicId, scriptId } = job.payload;
  const timeoutCount = (job.payload.timeoutCount ?? 0) + (error.isTimeout ? 1 : 0);
  if (!(await job.isStillDue())) return undefined;
  const failureCode = (await lacksConsent(context, step, job))
    ? 'consent_required'
    : getFailureCode(error);
  if (failureCode || retryCount >= MAX_RETRY_COUNT || timeoutCount >= MAX_TIMEOUT_COUNT) {
    context.logger[failureCode ? 'warn' : 'error']({ error, comicId, scriptId }, 'Step abandoned');
    await step.abandonJob(context, job, failureCode ?? 'render_failed');
    return undefined;
  }
  context.logger.warn({ error, comicId, scriptId, retryCount }, 'Step delayed');
  await job.reportWait('outage');
  return {
    payload: { ...job.payload, retryCount: retryCount + 1, timeoutCount },
    delaySeconds: Math.min(FIRST_RETRY_DELAY_SECONDS * 2 ** retryCount, MAX_RETRY_DELAY_SECONDS),
  };
}

/** Returns { payload, delaySeconds } when the step must run again. */
async function runStep(context, step, { payload, jobAttempts, shutdownSignal }) {
  const job = await (step.loadJob ?? loadComicJob)(context, step, payload);
  if (!job) return undefined;
  if (await lacksConsent(context, step, job)) {
    await step.abandonJob(context, job, 'consent_required');
    return undefined;
  }
  if (jobAttempts > MAX_JOB_ATTEMPTS) {
    await step.abandonJob(context, job, 'render_failed');
    return undefined;
  }
  try {
    await runMonitoredStep(context, step, { job, shutdownSignal });
    return undefined;
  } catch (error) {
    // Requeued without delay, for another worker.
    if (shutdownSignal.aborted) return { payload, delaySeconds: 0 };
    return handleStepError(context, step, { job, error });
  }
}

/** Makes a graphile-worker task from a {@link Step}. */
export function createStepTask(context, step) {
  return async (payload, { job, abortSignal: shutdownSignal }) => {
    const retry = await runStep(context, step, {
      payload,
      jobAttempts: job.attempts,
      shutdownSignal,
    });
    // A new job, because the queue's own backoff grows to minutes and cannot be changed.
    if (retry) {
      const { task_identifier: task, priority } = job;
      await enqueueJob(context.database, { task, priority, ...retry });
    } else {
      await scheduleRenders(context, { endedImageRequestId: payload.imageRequestId });
    }
  };
}

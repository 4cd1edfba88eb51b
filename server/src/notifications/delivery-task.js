export const MAX_DELIVERY_ATTEMPTS = 5;

/**
 * Wraps a task that sends a push or a mail. A job that fails its last attempt would stay in the job
 * table with the user's id, so that failure is logged and the job ends.
 */
export function createDeliveryTask(logger, deliverMessage) {
  return (payload, { job }) =>
    deliverMessage(payload).catch((error) => {
      if (job.attempts < job.max_attempts) throw error;
      logger.error({ error, task: job.task_identifier }, 'Message dropped after its last attempt');
    });
}

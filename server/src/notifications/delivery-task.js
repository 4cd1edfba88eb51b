export const MAX_DELIVERY_ATTEMPTS = 5;

/**
 * Wraps a task that calls an external service. A job that fails its last attempt would stay in the job
 * table with a user's id or token, so that failure is logged and the job ends.
 */
export function createDeliveryTask(logger, deliverMessage) {
  return (payload, { job }) =>
    deliverMessage(payload).catch((error) => {
      if (job.attempts < job.max_attempts) throw error;
      logger.error({ error, task: job.task_identifier }, 'Message dropped after its last attempt');
    });
}

const HEARTBEATS_PER_TIMEOUT = 5;

async function recordHeartbeat(database, poolId) {
  await database('workerHeartbeats')
    .insert({ poolId, recordedAt: database.fn.now() })
    .onConflict('poolId')
    .merge();
}

// Starts from the locks and not from the heartbeats: an abandoned pool can still take a job after
// its last heartbeat has been deleted.
async function unlockJobsOfExpiredPools(database, timeoutSeconds) {
  const cutoffTime = database.raw('now() - make_interval(secs => ?)', [timeoutSeconds]);
  await database('workerHeartbeats').where('recordedAt', '<', cutoffTime).delete();
  await database.raw(
    `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
     from graphile_worker.jobs
     where locked_at < ? and locked_by not in (select pool_id from worker_heartbeats)
     having count(*) > 0`,
    [cutoffTime],
  );
}

/**
 * graphile-worker keeps a killed process's jobs locked for four hours. Each pool therefore
 * records that it is alive, and unlocks the jobs of pools that stopped doing so.
 * Returns a function that stops the heartbeat.
 */
export function startHeartbeat({ configuration, database, logger }, poolId) {
  const timeoutSeconds = configuration.workerHeartbeatTimeoutSeconds;
  const runHeartbeat = () =>
    recordHeartbeat(database, poolId)
      .then(() => unlockJobsOfExpiredPools(database, timeoutSeconds))
      .catch((error) => logger.warn({ error }, 'Worker heartbeat failed'));

  let lastHeartbeat = runHeartbeat();
  const intervalMs = (timeoutSeconds * 1000) / HEARTBEATS_PER_TIMEOUT;
  const timer = setInterval(() => {
    lastHeartbeat = runHeartbeat();
  }, intervalMs);

  return async function stopHeartbeat() {
    clearInterval(timer);
    await lastHeartbeat;
  };
}

const HEARTBEAT_INTERVAL_MS = 3000;
const HEARTBEAT_TIMEOUT_SECONDS = 15;

async function recordHeartbeat(database, poolId) {
  await database('workerHeartbeats')
    .insert({ poolId, recordedAt: database.fn.now() })
    .onConflict('poolId')
    .merge();
}

async function unlockJobsOfExpiredPools(database) {
  await database.raw(
    `with expired as (
       delete from worker_heartbeats
       where recorded_at < now() - make_interval(secs => ?) returning pool_id
     )
     select graphile_worker.force_unlock_workers(array_agg(pool_id)) from expired having count(*) > 0`,
    [HEARTBEAT_TIMEOUT_SECONDS],
  );
}

/**
 * graphile-worker keeps a killed process's jobs locked for four hours. Each pool therefore
 * records that it is alive, and unlocks the jobs of pools that stopped doing so.
 * Returns a function that stops the heartbeat.
 */
export function startHeartbeat({ database, logger }, poolId) {
  const runHeartbeat = () =>
    recordHeartbeat(database, poolId)
      .then(() => unlockJobsOfExpiredPools(database))
      .catch((error) => logger.warn({ error }, 'Worker heartbeat failed'));

  let lastHeartbeat = runHeartbeat();
  const timer = setInterval(() => {
    lastHeartbeat = runHeartbeat();
  }, HEARTBEAT_INTERVAL_MS);

  return async function stopHeartbeat() {
    clearInterval(timer);
    await lastHeartbeat;
  };
}

import { waitUntil } from './wait-until.js';

/** Notifies only when a job is waiting, because every idle worker then runs a query. */
function skipJobDelays(database) {
  return database.raw(`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at := now())
    from graphile_worker.jobs where run_at > now() and locked_at is null;
    select pg_notify('jobs:insert', '{"count": 4}')
    from graphile_worker.jobs where locked_at is null limit 1`);
}

function listJobs(database) {
  const columns = ['taskIdentifier', 'attempts', 'lockedBy', 'lastError'];
  return database('graphile_worker.jobs').select(columns);
}

/** Runs every queued job, retries included and without their backoff, until the queue is empty. */
export async function drainJobs(database) {
  try {
    await waitUntil(async () => {
      await skipJobDelays(database);
      return (await listJobs(database)).length === 0;
    });
  } catch (cause) {
    const remainingJobs = await listJobs(database);
    // Left in the queue, they would fail every later test of the file too.
    await database.raw(
      'select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs',
    );
    throw new Error(`Jobs remain: ${JSON.stringify(remainingJobs)}`, { cause });
  }
}

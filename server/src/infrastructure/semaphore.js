import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const QUEUE_LOCK_KEY = 2;
const PERMIT_LOCK_NAMESPACE = 3;
const POLL_INTERVAL_MS = 20;

async function tryAcquirePermit(client, permitCount) {
  const { rowCount } = await client.query(
    'select from generate_series(1, $2) permit where pg_try_advisory_lock($1, permit) limit 1',
    [PERMIT_LOCK_NAMESPACE, permitCount],
  );
  return rowCount > 0;
}

/**
 * A counting semaphore shared by all processes. Permits are PostgreSQL advisory locks, so a process
 * that dies releases its own. Callers queue on one more lock, which serves them in order.
 */
export function createSemaphore({ databaseUrl, permitCount, logger }) {
  // One connection for each permit and one in the shared queue; further callers wait for the pool.
  const pool = new pg.Pool({ connectionString: databaseUrl, max: permitCount + 1 });
  const logError = (error) => logger.warn({ error }, 'Semaphore connection failed');
  pool.on('error', logError).on('connect', (client) => client.on('error', logError));
  const busyClients = new Set();

  async function acquirePermit(client, signal) {
    await client.query('select pg_advisory_lock($1)', [QUEUE_LOCK_KEY]);
    while (!(await tryAcquirePermit(client, permitCount))) {
      await sleep(POLL_INTERVAL_MS, undefined, { signal });
    }
    await client.query('select pg_advisory_unlock($1)', [QUEUE_LOCK_KEY]);
  }

  async function acquireAndRun(callback, signal) {
    const client = await pool.connect();
    busyClients.add(client);
    try {
      await acquirePermit(client, signal);
      signal.throwIfAborted();
      return await callback();
    } finally {
      busyClients.delete(client);
      // Releasing with an error closes the connection, which also frees its locks.
      await client.query('select pg_advisory_unlock_all()').then(
        () => client.release(),
        (error) => client.release(error),
      );
    }
  }

  return {
    /** Rejects as soon as `signal` aborts. The queued lock request is later released unused. */
    async runWithPermit(callback, signal) {
      signal.throwIfAborted();
      const aborting = once(signal, 'abort').then(() => signal.throwIfAborted());
      return Promise.race([acquireAndRun(callback, signal), aborting]);
    },
    close: () => Promise.all([pool.end(), ...Array.from(busyClients, (client) => client.end())]),
  };
}

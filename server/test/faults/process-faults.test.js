import { omit } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { loadConfiguration, startApplication } from '../../src/application.js';
import { enqueueJob } from '../../src/infrastructure/queue.js';
import {
  listComicFileNames,
  listOrphanedFileNames,
  startStalledComic,
} from '../support/comic-scenarios.js';
import { startServerProcess } from '../support/server-process.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

const server = useTestServer(() => ({ settings: { PROCESS_ROLE: 'api' } }));

const PAGE_COMMIT_LOCK_KEY = 1000;

async function startWorkerProcess() {
  const worker = await startServerProcess({ ...server.settings, PROCESS_ROLE: 'worker' });
  onTestFinished(() => worker.stopServer());
  return worker;
}

/** For a worker that gets no signal, because a process takes seconds to load its modules. */
async function startInProcessWorker(settings) {
  const worker = await startApplication({
    configuration: loadConfiguration({ ...server.settings, PROCESS_ROLE: 'worker', ...settings }),
    services: omit(server.context, ['configuration', 'database', 'imageModel', 'storyModel']),
  });
  onTestFinished(() => worker.stopApplication());
}

/** Replaces a killed worker without waiting for its heartbeat to expire. */
async function killAndReplaceWorker(worker) {
  await worker.stopServer('SIGKILL');
  await server.context.database.raw(
    'select graphile_worker.force_unlock_workers(array_agg(pool_id)) from worker_heartbeats',
  );
  await startInProcessWorker();
}

/** Blocks the commit of every finished page until the returned transaction ends. */
async function blockPageCommits() {
  const { database } = server.context;
  await database.raw(`
    create function wait_for_lock() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock(${PAGE_COMMIT_LOCK_KEY}); return new; end';
    create trigger block_finish before update of status on comics
      for each row when (new.status = 'done') execute function wait_for_lock()`);
  const transaction = await database.transaction();
  await transaction.raw('select pg_advisory_xact_lock(?)', [PAGE_COMMIT_LOCK_KEY]);
  onTestFinished(async () => {
    if (!transaction.isCompleted()) await transaction.commit();
    await database.raw('drop function wait_for_lock cascade');
  });
  return transaction;
}

/** Runs the periodic job that deletes what a killed process was writing. */
async function expirePendingFiles() {
  const { database } = server.context;
  await database('pendingFiles').update({ createdAt: new Date(0) });
  await enqueueJob(database, { task: 'prune_interrupted_writes', payload: {} });
  await server.drainJobs();
}

async function expectCompletedOnce(user, comicId, expectedImageRequestCount) {
  await server.drainJobs();
  await expirePendingFiles();
  const comic = await user.getComic(comicId);
  expect(comic.status).toBe('done');
  expect(server.listModelRequests('image')).toHaveLength(expectedImageRequestCount);
  expect(await user.getCreditCount()).toBe(1);
  expect(await listOrphanedFileNames(server, comic)).toEqual([]);
}

test('a worker killed after panel 2 of 4 is resumed at panel 3 when its heartbeat expires', async () => {
  const worker = await startWorkerProcess();
  const user = await server.signUp();
  const stalledComic = await startStalledComic(server, user, { panelsDone: 2 });

  await worker.stopServer('SIGKILL');
  await startInProcessWorker();

  await expectCompletedOnce(user, stalledComic.id, 5);
  // A panel gets its pageBox with the page.
  const listFirstPanels = ({ panels }) =>
    panels.slice(0, 2).map((panel) => omit(panel, ['pageBox']));
  expect(listFirstPanels(await user.getComic(stalledComic.id))).toEqual(
    listFirstPanels(stalledComic),
  );
});

test('a worker killed during the script is resumed', async () => {
  const worker = await startWorkerProcess();
  const user = await server.signUp();
  server.fakeModels.addRule({ task: 'script', times: 1, action: 'hang' });
  const { id } = await user.startComic();
  await waitUntil(() => server.listModelRequests('script').length > 0);

  await killAndReplaceWorker(worker);

  await expectCompletedOnce(user, id, 4);
});

test('a worker killed during a review is resumed without drawing again', async () => {
  const worker = await startWorkerProcess();
  const user = await server.signUp();
  server.fakeModels.addRule({ task: 'review', times: 1, action: 'hang' });
  const { id } = await user.startComic();
  await user.waitForComic(id, ({ panelsDone }) => panelsDone === 3);

  await killAndReplaceWorker(worker);

  await expectCompletedOnce(user, id, 4);
});

test('a worker killed between storing the page and committing it is resumed', async () => {
  const blockingTransaction = await blockPageCommits();
  const worker = await startWorkerProcess();
  const user = await server.signUp();
  const { id } = await user.startComic();
  await waitUntil(async () =>
    (await listComicFileNames(server, id)).join().includes('link-preview'),
  );

  await killAndReplaceWorker(worker);
  await blockingTransaction.commit();

  await expectCompletedOnce(user, id, 4);
});

test('a worker that gets SIGTERM unlocks its job and exits with code 0', async () => {
  const worker = await startWorkerProcess();
  const user = await server.signUp();
  const { id } = await startStalledComic(server, user, { panelsDone: 1 });

  expect(await worker.stopServer('SIGTERM')).toBe(0);

  const jobs = await server.context
    .database('graphile_worker.jobs')
    .where({ taskIdentifier: 'draw_panel' });
  expect(jobs).toMatchObject([{ lockedAt: null, attempts: 0 }]);
  await startInProcessWorker();
  await expectCompletedOnce(user, id, 5);
});

test('IMAGE_MODEL_CONCURRENCY bounds image requests across workers', async () => {
  await Promise.all([1, 2].map(() => startInProcessWorker({ IMAGE_MODEL_CONCURRENCY: '1' })));
  const user = await server.signUp();
  const stalled = await startStalledComic(server, user);
  const waiting = await user.startComic();
  await user.waitForComic(
    waiting.id,
    ({ waitReason, panels }) => waitReason === 'queue' && panels[0].captionText !== '',
  );
  expect(server.listModelRequests('image')).toHaveLength(1);

  await user.request.post(`/comics/${stalled.id}/cancel`);

  expect((await user.waitForComic(waiting.id)).status).toBe('done');
});

import { expect, onTestFinished, test, vi } from 'vitest';
import { drawStep } from '../../src/comics/jobs/draw-step.js';
import {
  listOrphanedFileNames,
  listPanelStatuses,
  startStalledComic,
} from '../support/comic-scenarios.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer(() => ({ settings: { IMAGE_MODEL_TIMEOUT_SECONDS: '2' } }));
const user = useSignedUpUser(server);

async function renderDuringOutage(rule) {
  server.fakeModels.addRule(rule);
  const { id } = await user.startComic();
  await server.drainJobs();
  return user.getComic(id);
}

test.each(['script', 'image', 'review'])(
  'a short %s outage is retried and uses no attempt',
  async (task) => {
    const comic = await renderDuringOutage({ task, times: 3, action: 'unavailable' });

    expect(comic.status).toBe('done');
    expect(comic.panels.map(({ attempts }) => attempts)).toEqual([1, 1, 1, 1]);
  },
);

test('one timeout after an outage is retried', async () => {
  server.fakeModels.addRule({ task: 'image', times: 1, action: 'unavailable' });

  const comic = await renderDuringOutage({ task: 'image', skip: 1, times: 1, action: 'hang' });

  expect(comic.status).toBe('done');
});

test('a review outage repeats the review and not the drawing', async () => {
  await renderDuringOutage({ task: 'review', times: 3, action: 'unavailable' });

  expect(server.listModelRequests('image')).toHaveLength(4);
});

test.each([
  ['script', 'unavailable'],
  ['image', 'unavailable'],
  ['image', 'hang'],
  ['image', 'server-error'],
  ['review', 'unavailable'],
  ['review', 'truncated-json'],
])('a persistent fault (%s: %s) fails the comic and returns the credit', async (task, action) => {
  const comic = await renderDuringOutage({ task, action });

  expect(comic).toMatchObject({ status: 'failed', panelsDone: 0 });
  expect(await user.getCreditCount()).toBe(2);
  expect(await listOrphanedFileNames(server, comic)).toEqual([]);
});

test('a persistent outage after half of the panels gives a partial comic', async () => {
  const comic = await renderDuringOutage({ task: 'image', skip: 2, action: 'unavailable' });

  expect(comic.status).toBe('partial');
  expect(listPanelStatuses(comic)).toEqual(['done', 'done', 'failed', 'failed']);
});

test('a server error on one panel does not fail the later ones', async () => {
  const comic = await renderDuringOutage({
    task: 'image',
    skip: 1,
    times: 6,
    action: 'server-error',
  });

  expect(listPanelStatuses(comic)).toEqual(['done', 'failed', 'done', 'done']);
});

test.each(['truncated-json', 'server-error'])(
  'a review that keeps failing (%s) fails its panel alone',
  async (action) => {
    const { id } = await startStalledComic(server, user, { panelsDone: 3 });
    server.fakeModels.addRule({ task: 'review', action });

    server.fakeModels.releaseOldest();
    await server.drainJobs();

    const { panels } = await user.getComic(id);
    expect(panels.map(({ status }) => status)).toEqual(['done', 'done', 'done', 'failed']);
    expect(panels[3].attempts).toBe(2);
  },
);

test('an outage shows in the comic, in place of the time left, until it ends', async () => {
  const { id } = await startStalledComic(server, user, { panelsDone: 1 });
  server.fakeModels.addRule({ task: 'review', action: 'unavailable' });
  server.fakeModels.releaseOldest();

  const delayed = await user.waitForComic(id, ({ waitReason }) => waitReason === 'outage');
  server.fakeModels.reset();
  await server.drainJobs();

  expect(delayed.estimatedSecondsLeft).toBeNull();
  expect(await user.getComic(id)).toMatchObject({ status: 'done', waitReason: null });
});

test('an image that is overdue shows as an outage before its request times out', async () => {
  const overdueSeconds = vi.spyOn(drawStep, 'getOverdueSeconds').mockReturnValue(0);
  onTestFinished(() => overdueSeconds.mockRestore());
  const { id } = await startStalledComic(server, user);

  await user.waitForComic(id, ({ waitReason }) => waitReason === 'outage');
  await user.request.post(`/comics/${id}/cancel`);

  expect(server.listModelRequests('image')).toHaveLength(1);
});

test('a busy image model shows as a queue, and is asked again without an attempt', async () => {
  server.fakeModels.addRule({ task: 'image', skip: 1, times: 2, action: 'busy' });
  const { id } = await user.startComic();

  await user.waitForComic(id, (comic) => comic.panelsDone === 1 && comic.waitReason === 'queue');

  const comic = await user.waitForComic(id);
  expect(comic.panels).toMatchObject(Array(4).fill({ status: 'done', attempts: 1 }));
});

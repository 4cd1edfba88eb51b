import { afterEach, expect, test, vi } from 'vitest';
import { drawStep } from '../../src/comics/jobs/draw-step.js';
import { createImageModel } from '../../src/models/clients/image-model.js';
import {
  listOrphanedFileNames,
  listPanelStatuses,
  startStalledComic,
} from '../support/comic-scenarios.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const user = useSignedUpUser(server);

afterEach(() => vi.restoreAllMocks());

/** Gives the image requests at `requestIndexes` a timeout that no response can meet. */
function shortenImageTimeout(requestIndexes) {
  const { configuration, imageModel } = server.context;
  const { generateImage } = imageModel;
  const shortTimeoutModel = createImageModel({ ...configuration.imageModel, timeoutMs: 1 });
  let requestIndex = -1;
  vi.spyOn(imageModel, 'generateImage').mockImplementation((request) => {
    requestIndex += 1;
    return requestIndexes.includes(requestIndex)
      ? shortTimeoutModel.generateImage(request)
      : generateImage(request);
  });
}

async function expectRefundedFailure(comic) {
  expect(comic).toMatchObject({ status: 'failed', panelsDone: 0 });
  expect(await user.getCreditCount()).toBe(2);
  expect(await listOrphanedFileNames(server, comic)).toEqual([]);
}

async function renderDuringOutage(rule) {
  server.fakeModels.addRule(rule);
  const { id } = await user.startComic();
  await server.drainJobs();
  return user.getComic(id);
}

test.each([
  ['script', 4],
  ['image', 3 + 4],
  ['review', 4],
])(
  'a short %s outage repeats only that request, and uses no attempt',
  async (task, expectedImageRequestCount) => {
    const comic = await renderDuringOutage({ task, times: 3, action: 'unavailable' });

    expect(comic.status).toBe('done');
    expect(comic.panels.map(({ attempts }) => attempts)).toEqual([1, 1, 1, 1]);
    expect(server.listModelRequests('image')).toHaveLength(expectedImageRequestCount);
  },
);

test('one timeout after an outage is retried', async () => {
  shortenImageTimeout([1]);

  const comic = await renderDuringOutage({ task: 'image', times: 1, action: 'unavailable' });

  expect(comic.status).toBe('done');
});

test('two timeouts fail the comic and return the credit', async () => {
  shortenImageTimeout([0, 1]);
  const { id } = await user.startComic();

  await server.drainJobs();

  await expectRefundedFailure(await user.getComic(id));
});

test.each([
  ['script', 'unavailable'],
  ['image', 'unavailable'],
  ['image', 'server-error'],
  ['review', 'unavailable'],
  ['review', 'truncated-json'],
])('a persistent fault (%s: %s) fails the comic and returns the credit', async (task, action) => {
  await expectRefundedFailure(await renderDuringOutage({ task, action }));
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

    server.fakeModels.releaseOldestRequest();
    await server.drainJobs();

    const { panels } = await user.getComic(id);
    expect(panels.map(({ status }) => status)).toEqual(['done', 'done', 'done', 'failed']);
    expect(panels[3].attempts).toBe(2);
  },
);

test('an outage sets waitReason and clears estimatedSecondsLeft until it ends', async () => {
  const { id } = await startStalledComic(server, user, { panelsDone: 1 });
  server.fakeModels.addRule({ task: 'review', action: 'unavailable' });
  server.fakeModels.releaseOldestRequest();

  const delayedComic = await user.waitForComic(id, ({ waitReason }) => waitReason === 'outage');
  server.fakeModels.resetState();
  await server.drainJobs();

  expect(delayedComic.estimatedSecondsLeft).toBeNull();
  expect(await user.getComic(id)).toMatchObject({ status: 'done', waitReason: null });
});

test('an overdue image sets waitReason to outage before its request times out', async () => {
  vi.spyOn(drawStep, 'getOverdueSeconds').mockReturnValue(0);
  const { id } = await startStalledComic(server, user);

  await user.waitForComic(id, ({ waitReason }) => waitReason === 'outage');
  await user.request.post(`/comics/${id}/cancel`);

  expect(server.listModelRequests('image')).toHaveLength(1);
});

test('a busy image model sets waitReason to queue, and the retry uses no attempt', async () => {
  server.fakeModels.addRule({ task: 'image', skip: 1, times: 2, action: 'busy' });
  const { id } = await user.startComic();

  await user.waitForComic(id, (comic) => comic.panelsDone === 1 && comic.waitReason === 'queue');

  const comic = await user.waitForComic(id);
  expect(comic.panels).toMatchObject(Array(4).fill({ status: 'done', attempts: 1 }));
});

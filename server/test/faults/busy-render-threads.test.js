import { noop, range } from 'es-toolkit';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { composePageImages } from '../../src/comics/comic-art.js';
import { findComic } from '../../src/comics/comic-repository.js';
import { MAX_LAYOUTS_PER_USER, runInLayoutQueue } from '../../src/comics/layout-queue.js';
import { fitLettering, layOutBalloons } from '../../src/comics/panel-lettering.js';
import { stallFileReads } from '../sharing/stall-file-reads.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

const OVERFLOWING_LETTERING = {
  balloons: Array(4).fill({ speakerIndex: 0, kind: 'speech', text: 'W'.repeat(90) }),
};

const server = useTestServer();
let user, otherUser, comic, otherComic;

async function renderStoredComic(owner) {
  const { id } = await owner.renderComic();
  return findComic(server.context.database, { id });
}

beforeAll(async () => {
  [user, otherUser] = await Promise.all([server.signUp(), server.signUp()]);
  [comic, otherComic] = await Promise.all([user, otherUser].map(renderStoredComic));
});

afterEach(() => vi.restoreAllMocks());

/** Starts `runTask` 6 times, and counts the runs that end before the later `runLastTask` does. */
async function countEarlierResults(runTask, runLastTask) {
  let resultCount = 0;
  const results = range(6).map(() => runTask().then(() => (resultCount += 1)));
  await runLastTask();
  const earlierResultCount = resultCount;
  await Promise.all(results);
  return earlierResultCount;
}

const fitOverflowingText = () => fitLettering(comic, comic.panels[0], OVERFLOWING_LETTERING);

test("a page does not wait for all of another user's pages", async () => {
  const count = await countEarlierResults(
    () => composePageImages(server.context, comic),
    () => composePageImages(server.context, otherComic),
  );

  expect(count).toBeLessThanOrEqual(2);
});

test("a reviewed panel's layout does not wait for all edits' layouts", async () => {
  const count = await countEarlierResults(fitOverflowingText, () =>
    layOutBalloons(otherComic, otherComic.panels[0]),
  );

  expect(count).toBeLessThanOrEqual(2);
});

test("an edit's layout does not wait for all of another user's", async () => {
  const count = await countEarlierResults(fitOverflowingText, () =>
    fitLettering(otherComic, otherComic.panels[0], { captionText: 'Later' }),
  );

  expect(count).toBeLessThanOrEqual(2);
});

const requestPreview = (owner, { id }, signal) =>
  fetch(`${server.url}/comics/${id}/panels/0/preview`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${owner.token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ captionText: 'Later' }),
    signal,
  });

test('a waiting panel preview leaves the queue when its client disconnects', async () => {
  let releaseSlot;
  const runningTask = new Promise((resolve) => (releaseSlot = resolve));
  runInLayoutQueue({ userId: otherUser.id }, () => runningTask);
  const readFile = vi.spyOn(server.context.storage, 'readFile');
  const controller = new AbortController();
  requestPreview(user, comic, controller.signal).catch(() => {});
  await waitUntil(() => readFile.mock.calls.length > 0);
  await readFile.mock.results[0].value;

  controller.abort();
  await waitUntil(() => server.logLines.some((line) => line.includes('/preview')));

  const results = range(MAX_LAYOUTS_PER_USER).map(() =>
    runInLayoutQueue({ userId: user.id }, noop),
  );
  releaseSlot();
  await expect(Promise.all(results)).resolves.toHaveLength(MAX_LAYOUTS_PER_USER);
});

test("a panel preview does not wait for another preview's storage read", async () => {
  const { readFile } = server.context.storage;
  stallFileReads(server);
  requestPreview(user, comic);
  await waitUntil(() => server.context.storage.readFile.mock.calls.length > 0);
  server.context.storage.readFile.mockImplementation(readFile);

  expect((await requestPreview(otherUser, otherComic)).status).toBe(200);
});

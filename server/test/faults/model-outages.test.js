import { expect, test } from 'vitest';
import { listOrphanedFileNames, listPanelStatuses } from '../support/comic-scenarios.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer(() => ({ settings: { IMAGE_MODEL_TIMEOUT_SECONDS: '3' } }));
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
    times: 4,
    action: 'server-error',
  });

  expect(listPanelStatuses(comic)).toEqual(['done', 'failed', 'done', 'done']);
});

test('an invalid review of one panel does not fail the later ones', async () => {
  const comic = await renderDuringOutage({
    task: 'review',
    skip: 1,
    times: 12,
    action: 'truncated-json',
  });

  expect(listPanelStatuses(comic)).toEqual(['done', 'failed', 'done', 'done']);
});

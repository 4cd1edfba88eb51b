import { expect, test } from 'vitest';
import { enqueueJob } from '../../src/infrastructure/queue.js';
import { grantPro, renderWithFailedPanels, startStalledComic } from '../support/comic-scenarios.js';
import { createErrorResponse } from '../support/error-response.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

// A comic of four panels can need eight requests.
const server = useTestServer(() => ({ settings: { DAILY_IMAGE_REQUEST_LIMIT: '9' } }));
const user = useSignedUpUser(server);

const LIMIT_RESPONSE = createErrorResponse(429, 'daily_limit_reached');

async function discardAfterTwoRequests() {
  const { id } = await startStalledComic(server, user, { panelsDone: 1 });
  await user.request.delete(`/comics/${id}`).expect(204);
}

test('requests of a canceled and deleted comic count, and the refusal takes no credit', async () => {
  await discardAfterTwoRequests();

  const response = await user.postComic();

  expect(response).toMatchObject(LIMIT_RESPONSE);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(23 * 60 * 60);
  expect(await user.getCreditCount()).toBe(2);
});

test('requests stop counting after a day', async () => {
  await discardAfterTwoRequests();
  const { database } = server.context;
  await database('imageRequests').update({
    startedAt: database.raw("now() - interval '25 hours'"),
  });

  expect((await user.postComic()).status).toBe(201);
});

test('the remaining attempts of a running render count toward the limit', async () => {
  server.fakeModels.addRule({ task: 'review', action: 'poor-likeness' });
  const { id } = await user.startComic();

  expect(await user.postComic()).toMatchObject(LIMIT_RESPONSE);
  expect((await user.waitForComic(id)).status).toBe('done');
});

test('redoing a failing panel ends at the limit', async () => {
  const { id } = await renderWithFailedPanels(server, user);
  server.fakeModels.addRule({ task: 'image', action: 'no-image' });
  const redoPanel = () => user.request.post(`/comics/${id}/panels/2/redo`);
  for (let count = 0; count < 2; count += 1) {
    await redoPanel().expect(202);
    await user.waitForComic(id);
  }

  expect(await redoPanel()).toMatchObject(LIMIT_RESPONSE);
  expect(server.listModelRequests('image')).toHaveLength(9);
});

test('redraws count, also when they fail', async () => {
  const { id } = await user.renderComic();
  server.fakeModels.addRule({ task: 'image', action: 'no-image' });
  await user.redrawPanel(id);
  await user.redrawPanel(id);

  expect(await user.postRedraw(id)).toMatchObject(LIMIT_RESPONSE);
});

test('a Pro user has no limit', async () => {
  await grantPro(server, user);

  expect((await user.postComic({ panelCount: 6 })).status).toBe(201);
});

test('the hourly job deletes the requests that are older than a day', async () => {
  const { database } = server.context;
  await user.renderComic();
  await server.drainJobs();
  const selectRequests = () => database('imageRequests').where({ userId: user.id });
  const { id } = await selectRequests().first();
  await selectRequests()
    .where({ id })
    .update({ startedAt: new Date(0) });

  await enqueueJob(database, { task: 'delete_expired_image_requests', payload: {} });
  await server.drainJobs();

  expect(await selectRequests()).toHaveLength(3);
});

import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  renderWithFailedPanels,
  startStalledComic,
  withdrawAiConsent,
} from '../support/comic-scenarios.js';
import { createErrorResponse } from '../support/error-response.js';
import { createGroupPhoto } from '../support/photo-fixtures.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

const server = useTestServer();
const user = useSignedUpUser(server);

test('every request that would send a photo gives 403', async () => {
  const { id } = await renderWithFailedPanels(server, user);
  await withdrawAiConsent(server, user);
  server.fakeModels.resetState();

  const responses = await Promise.all([
    user.request.post('/photos').attach('photo', await createGroupPhoto(2), 'photo.jpg'),
    user.postComic(),
    user.postScript(),
    user.postRedraw(id),
    user.request.post(`/comics/${id}/panels/2/redo`),
  ]);

  expect(responses).toMatchObject(Array(5).fill(createErrorResponse(403, 'consent_required')));
  expect(server.fakeModels.requests).toEqual([]);
});

test('a render stops and returns its credit, even with most panels done', async () => {
  const { id } = await startStalledComic(server, user, { panelsDone: 3 });
  server.fakeModels.resetState();

  await withdrawAiConsent(server, user);

  expect(await user.waitForComic(id)).toMatchObject({
    status: 'failed',
    failureCode: 'consent_required',
  });
  expect(await user.getCreditCount()).toBe(2);
  expect(server.fakeModels.requests).toEqual([]);
});

test('a stopped render keeps its panels at preview size only', async () => {
  const { id } = await startStalledComic(server, user, { panelsDone: 1 });

  await withdrawAiConsent(server, user);

  const { panels } = await user.waitForComic(id);
  const { body: image } = await user.request.get(panels[0].imageUrl).expect(200);
  expect((await sharp(image).metadata()).width).toBe(384);
});

test('a redraw stops and is not counted', async () => {
  const { id } = await user.renderComic();
  server.fakeModels.addRule({ task: 'image', action: 'hang' });
  await user.postRedraw(id).expect(202);

  await withdrawAiConsent(server, user);

  const { redrawsLeft, panels } = await user.waitForComic(id);
  expect([redrawsLeft, panels[0].redrawFailureCode]).toEqual([3, 'consent_required']);
});

test('a script preview stops', async () => {
  server.fakeModels.addRule({ task: 'script', action: 'hang' });
  const { body } = await user.postScript();
  await waitUntil(() => server.listModelRequests('script').length > 0);

  await withdrawAiConsent(server, user);

  expect((await user.waitForScript(body.id)).failureCode).toBe('consent_required');
});

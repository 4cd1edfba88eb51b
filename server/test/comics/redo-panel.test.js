import { expect, test } from 'vitest';
import {
  listOrphanedFileNames,
  listPanelStatuses,
  renderWithFailedPanels,
} from '../support/comic-scenarios.js';
import { createErrorResponse } from '../support/error-response.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const user = useSignedUpUser(server);

const redoPanel = ({ id }, index) => user.request.post(`/comics/${id}/panels/${index}/redo`);

test('redoing the last failed panel makes the comic done with a new page, at no cost', async () => {
  const partial = await renderWithFailedPanels(server, user);

  await redoPanel(partial, 2).expect(202);

  const comic = await user.waitForComic(partial.id);
  expect(comic).toMatchObject({ status: 'done', panelsDone: 4 });
  expect(comic.pageImageUrl).not.toBe(partial.pageImageUrl);
  expect(await user.getCreditCount()).toBe(1);
});

test('the comic stays partial while its panel is redone', async () => {
  const { body } = await redoPanel(await renderWithFailedPanels(server, user), 2);

  expect(body).toMatchObject({ status: 'partial', isUpdating: true });
});

test('a redo that fails leaves the comic partial and its credit spent', async () => {
  const partial = await renderWithFailedPanels(server, user, { failedCount: 2 });
  server.fakeModels.addRule({ task: 'image', action: 'no-image' });

  await redoPanel(partial, 2);

  expect((await user.waitForComic(partial.id)).status).toBe('partial');
  expect(await user.getCreditCount()).toBe(1);
});

test('a failed redo sets updateFailureCode and keeps the stored page', async () => {
  const partial = await renderWithFailedPanels(server, user);
  server.fakeModels.addRule({ task: 'image', action: 'no-image' });

  await redoPanel(partial, 2);

  expect(await user.waitForComic(partial.id)).toMatchObject({
    updateFailureCode: 'update_failed',
    pageImageUrl: partial.pageImageUrl,
  });
});

test('two panels that are redone at once are each drawn once', async () => {
  const partial = await renderWithFailedPanels(server, user, { failedCount: 2 });
  server.fakeModels.resetState();

  await Promise.all([redoPanel(partial, 3), redoPanel(partial, 2)]);

  expect(listPanelStatuses(await user.waitForComic(partial.id))).toEqual(Array(4).fill('done'));
  expect(server.listModelRequests('image')).toHaveLength(2);
});

test('the replaced page is deleted', async () => {
  const partial = await renderWithFailedPanels(server, user);

  await redoPanel(partial, 2);
  await server.drainJobs();

  expect(await listOrphanedFileNames(server, await user.getComic(partial.id))).toEqual([]);
});

test('a finished panel cannot be redone', async () => {
  const response = await redoPanel(await renderWithFailedPanels(server, user), 0);

  expect(response).toMatchObject(createErrorResponse(409, 'panel_not_redoable'));
});

test('a panel of a failed comic cannot be redone', async () => {
  const failed = await renderWithFailedPanels(server, user, {
    firstFailedIndex: 0,
    failedCount: 3,
  });

  expect(await redoPanel(failed, 0)).toMatchObject(createErrorResponse(409, 'panel_not_redoable'));
});

test('a redo gives 410 after the photo has expired', async () => {
  const partial = await renderWithFailedPanels(server, user);
  await server.context.database('photos').where({ id: partial.photoId }).delete();

  expect(await redoPanel(partial, 2)).toMatchObject(createErrorResponse(410, 'photo_expired'));
});

import { omit, range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  grantPro,
  listComicFileNames,
  listOrphanedFileNames,
  renderWithFailedPanels,
} from '../support/comic-scenarios.js';
import { createErrorResponse } from '../support/error-response.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

const NOTE = 'Please let it snow on everybody';

const server = useTestServer();
const user = useSignedUpUser(server);
let comic;

beforeEach(async () => {
  comic = await user.renderComic();
  server.fakeModels.resetState();
});

const editPanel = (changes) => user.request.patch(`/comics/${comic.id}/panels/0`).send(changes);
const getLastImagePrompt = () => server.listModelRequests('image').at(-1).prompt;

async function startStalledRedraw() {
  server.fakeModels.addRule({ task: 'image', times: 1, action: 'hang' });
  const { body } = await user.postRedraw(comic.id).expect(202);
  await waitUntil(() => server.listModelRequests('image').length > 0);
  return body;
}

test('a redraw changes one panel and the page, for one redraw and no credit', async () => {
  const redrawn = await user.redrawPanel(comic.id);

  const { versions, versionId } = redrawn.panels[0];
  expect(versions).toMatchObject([comic.panels[0].versions[0], { id: versionId }]);
  expect(redrawn.panels.slice(1)).toEqual(comic.panels.slice(1));
  expect(redrawn.pageImageUrl).not.toBe(comic.pageImageUrl);
  expect([redrawn.redrawsLeft, await user.getCreditCount()]).toEqual([2, 1]);
});

test('every version is served after the pruning', async () => {
  const { panels } = await user.redrawPanel(comic.id);
  await server.drainJobs();

  for (const { imageUrl, letteredImageUrl } of panels[0].versions) {
    await user.request.get(imageUrl).expect(200);
    await user.request.get(letteredImageUrl).expect(200);
  }
});

test('versionId restores the earlier panel and the earlier page', async () => {
  const downloadPage = async ({ pageImageUrl }) => (await user.request.get(pageImageUrl)).body;
  const page = await downloadPage(comic);
  const { panels } = await user.redrawPanel(comic.id);

  const { body } = await editPanel({ versionId: comic.panels[0].versionId }).expect(200);

  expect(body.panels[0]).toEqual({ ...comic.panels[0], versions: panels[0].versions });
  expect((await downloadPage(body)).equals(page)).toBe(true);
});

test("another panel's version gives 400", async () => {
  expect(await editPanel({ versionId: comic.panels[1].versionId })).toMatchObject(
    createErrorResponse(400, 'invalid_request'),
  );
});

test('a panel keeps its image during a redraw', async () => {
  const { isUpdating, panels } = await startStalledRedraw();

  server.fakeModels.releaseOldestRequest();

  expect(isUpdating).toBe(true);
  expect(panels[0]).toMatchObject({
    status: 'done',
    isRedrawing: true,
    imageUrl: comic.panels[0].imageUrl,
  });
});

test('a second redraw of a panel gives 409 while the first runs', async () => {
  await startStalledRedraw();

  const response = await user.postRedraw(comic.id);
  server.fakeModels.releaseOldestRequest();

  expect(response).toMatchObject(createErrorResponse(409, 'comic_busy'));
});

test('an edit during a redraw is kept', async () => {
  await startStalledRedraw();

  await editPanel({ captionText: 'Meanwhile' }).expect(200);
  server.fakeModels.releaseOldestRequest();

  const [panel] = (await user.waitForComic(comic.id)).panels;
  expect(panel).toMatchObject({ captionText: 'Meanwhile', versionId: panel.versions[1].id });
});

test.each([
  { task: 'image', action: 'no-image', failureCode: 'render_failed' },
  { task: 'review', action: 'unsafe', failureCode: 'unsafe' },
  { task: 'scene', action: 'refuse', failureCode: 'unsafe' },
])(
  'a redraw with $action in the $task request changes nothing and is not counted',
  async ({ failureCode, ...rule }) => {
    server.fakeModels.addRule(rule);

    const result = await user.redrawPanel(comic.id, { note: NOTE });
    await server.drainJobs();

    expect(result).toMatchObject({
      ...omit(comic, ['updatedAt']),
      panels: comic.panels.with(0, { ...comic.panels[0], redrawFailureCode: failureCode }),
    });
    expect(await listOrphanedFileNames(server, result)).toEqual([]);
  },
);

describe('a note', () => {
  test('changes the scene, and is not in the image prompt', async () => {
    await user.redrawPanel(comic.id, { note: NOTE });

    expect(getLastImagePrompt()).toContain('Snow is falling');
    expect(getLastImagePrompt()).not.toContain(NOTE);
  });

  test('stays in effect for the next redraw, unless an earlier version is restored', async () => {
    await user.redrawPanel(comic.id, { note: NOTE });
    await user.redrawPanel(comic.id);
    const laterPrompt = getLastImagePrompt();

    await editPanel({ versionId: comic.panels[0].versionId });
    await user.redrawPanel(comic.id);

    expect(laterPrompt).toContain('Snow is falling');
    expect(getLastImagePrompt()).not.toContain('Snow is falling');
  });

  test('that is unsafe gives 422', async () => {
    expect(await user.postRedraw(comic.id, { note: 'Add gore' })).toMatchObject(
      createErrorResponse(422, 'unsafe'),
    );
  });

  test('whose check was deferred is checked before anything else', async () => {
    server.fakeModels.addRule({ task: 'safety', times: 1, action: 'unavailable' });

    const { panels } = await user.redrawPanel(comic.id, { note: 'Add gore' });

    expect(panels[0].redrawFailureCode).toBe('unsafe');
    expect(server.fakeModels.requests.map(({ task }) => task)).toEqual(['safety', 'safety']);
  });
});

describe('the allowance', () => {
  test('is spent once by simultaneous and late duplicates of a request', async () => {
    const postDuplicate = () => user.postRedraw(comic.id, { idempotencyKey: 'key' }).expect(202);
    await Promise.all(range(3).map(postDuplicate));
    await user.waitForComic(comic.id);

    expect((await postDuplicate()).body).toMatchObject({ redrawsLeft: 2, isUpdating: false });
  });

  test('is 3, also for simultaneous requests', async () => {
    const responses = await Promise.all(
      range(4).map((index) => user.postRedraw(comic.id, { index })),
    );

    expect(responses.filter(({ status }) => status !== 202)).toMatchObject([
      createErrorResponse(402, 'no_redraws_left'),
    ]);
  });

  test('is 20 as soon as the user has Pro', async () => {
    const { headers } = await user.request.get(`/comics/${comic.id}`);
    await grantPro(server, user);

    const { body } = await user.request
      .get(`/comics/${comic.id}`)
      .set('If-None-Match', headers.etag);

    expect(body.redrawsLeft).toBe(20);
  });
});

test('a failed panel is redone, not redrawn', async () => {
  const partial = await renderWithFailedPanels(server, user);

  expect(await user.postRedraw(partial.id, { index: 2 })).toMatchObject(
    createErrorResponse(409, 'panel_not_redoable'),
  );
});

test('a comic whose photo is deleted cannot be redrawn', async () => {
  await user.request.delete(`/subjects/${comic.subjects[0].id}`).expect(204);

  expect(await user.postRedraw(comic.id)).toMatchObject(createErrorResponse(410, 'photo_expired'));
  expect(await user.getComic(comic.id)).toMatchObject({
    canRedraw: false,
    subjects: [{ id: null }],
  });
});

test('a late duplicate of a redraw request gives 404 once the comic is deleted', async () => {
  await user.redrawPanel(comic.id, { idempotencyKey: 'key' });
  await user.request.delete(`/comics/${comic.id}`).expect(204);

  expect(await user.postRedraw(comic.id, { idempotencyKey: 'key' })).toMatchObject(
    createErrorResponse(404, 'not_found'),
  );
});

test('deleting the comic during a redraw leaves no file', async () => {
  await startStalledRedraw();

  await user.request.delete(`/comics/${comic.id}`).expect(204);
  server.fakeModels.releaseOldestRequest();
  await server.drainJobs();

  expect(await listComicFileNames(server, comic.id)).toEqual([]);
});

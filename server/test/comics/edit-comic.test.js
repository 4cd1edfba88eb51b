import { describe, expect, test } from 'vitest';
import { listOrphanedFileNames, startStalledComic } from '../support/comic-scenarios.js';
import { createErrorResponse } from '../support/error-response.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const user = useSignedUpUser(server);

const renameComic = ({ id }, title) => user.request.patch(`/comics/${id}`).send({ title });
const editCaption = ({ id }, index, captionText) =>
  user.request.patch(`/comics/${id}/panels/${index}`).send({ captionText });
const translateComic = ({ id }, captionLang) =>
  user.request.post(`/comics/${id}/translate`).send({ captionLang });
const downloadPage = async (comic) => (await user.request.get(comic.pageImageUrl).expect(200)).body;
const listCaptions = (comic) => comic.panels.map((panel) => panel.captionText);

describe.each([
  ['title', (comic, text) => renameComic(comic, text), (comic) => comic.title],
  ['caption', (comic, text) => editCaption(comic, 1, text), (comic) => listCaptions(comic)[1]],
])('editing the %s', (_, editText, getText) => {
  test('saves the text as typed and recomposes the page', async () => {
    const comic = await user.renderComic();
    const originalPage = await downloadPage(comic);

    const { body } = await editText(comic, ' Mr. & Mrs. <3 ').expect(200);

    expect(getText(body)).toBe('Mr. & Mrs. <3');
    expect((await downloadPage(body)).equals(originalPage)).toBe(false);
  });

  test('makes no image request and takes no credit', async () => {
    const comic = await user.renderComic();
    server.fakeModels.reset();

    await editText(comic, 'A new line').expect(200);

    expect(server.listModelRequests('image')).toEqual([]);
    expect(await user.getCreditCount()).toBe(1);
  });

  test('to unsafe text is refused and changes nothing', async () => {
    const comic = await user.renderComic();

    expect(await editText(comic, 'So much gore')).toMatchObject(createErrorResponse(422, 'unsafe'));
    expect(await user.getComic(comic.id)).toEqual(comic);
  });

  test('during the render is refused', async () => {
    const comic = await startStalledComic(server, user);

    const response = await editText(comic, 'Too early');
    await user.request.post(`/comics/${comic.id}/cancel`);

    expect(response).toMatchObject(createErrorResponse(409, 'comic_not_finished'));
  });
});

test('simultaneous edits are all kept, with one page in storage', async () => {
  const { id } = await user.renderComic();
  const captions = ['One', 'Two', 'Three', 'Four'];

  await Promise.all(
    captions.map((caption, index) => editCaption({ id }, index, caption).expect(200)),
  );
  await server.drainJobs();

  const comic = await user.getComic(id);
  expect(listCaptions(comic)).toEqual(captions);
  expect(await listOrphanedFileNames(server, comic)).toEqual([]);
});

test('a title of invisible characters is refused', async () => {
  const response = await renameComic(await user.renderComic(), '\u200b \u2060');

  expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
});

test('a caption index beyond the last panel is not found', async () => {
  expect(await editCaption(await user.renderComic(), 4, 'Hi')).toMatchObject(
    createErrorResponse(404, 'not_found'),
  );
});

describe('translation', () => {
  test('is queued, and the language changes only when it is finished', async () => {
    const { body } = await translateComic(await user.renderComic(), 'de').expect(202);

    expect(body).toMatchObject({ captionLang: 'en', pendingCaptionLang: 'de', isUpdating: true });
    expect((await user.waitForComic(body.id)).captionLang).toBe('de');
  });

  test('replaces the captions and the page, and keeps the art', async () => {
    const original = await user.renderComic();

    await translateComic(original, 'ja');

    const comic = await user.waitForComic(original.id);
    expect(listCaptions(comic)).not.toEqual(listCaptions(original));
    expect(comic.pageImageUrl).not.toBe(original.pageImageUrl);
    expect(comic.panels[0].imageUrl).toBe(original.panels[0].imageUrl);
  });

  test.each(['too-few-panels', 'unavailable'])(
    'that ends in %s changes nothing',
    async (action) => {
      const original = await user.renderComic();
      server.fakeModels.addRule({ task: 'translation', action });

      await translateComic(original, 'de');
      await server.drainJobs();

      expect(await user.getComic(original.id)).toEqual({
        ...original,
        updatedAt: expect.any(String),
      });
    },
  );

  test('blocks an edit that it would overwrite', async () => {
    const comic = await user.renderComic();
    server.fakeModels.addRule({ task: 'translation', action: 'unavailable' });
    await translateComic(comic, 'de');

    expect(await editCaption(comic, 0, 'Mine')).toMatchObject(
      createErrorResponse(409, 'comic_busy'),
    );
  });
});

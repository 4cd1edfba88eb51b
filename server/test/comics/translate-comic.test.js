import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createErrorResponse } from '../support/error-response.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let user, comicId, original;

beforeAll(async () => {
  user = await server.signUp();
  comicId = (await user.renderComic()).id;
});

beforeEach(async () => {
  await server.drainJobs();
  original = await user.getComic(comicId);
});

const translateComic = (captionLang) =>
  user.request.post(`/comics/${comicId}/translate`).send({ captionLang });
const listFields = (comic, field) => comic.panels.map((panel) => panel[field]);
const listBalloonFields = (comic, field) =>
  comic.panels.flatMap(({ balloons }) => balloons.map((balloon) => balloon[field]));

test('a translation is queued, and the language changes only when it is finished', async () => {
  const { body } = await translateComic('de').expect(202);

  expect(body).toMatchObject({ captionLang: 'en', pendingCaptionLang: 'de', isUpdating: true });
  expect((await user.waitForComic(comicId)).captionLang).toBe('de');
});

test('a translation replaces the lettering and the page, and keeps the art and the speakers', async () => {
  await translateComic('ja');

  const comic = await user.waitForComic(comicId);
  for (const field of ['captionText', 'soundEffect']) {
    expect(listFields(comic, field)).not.toEqual(listFields(original, field));
  }
  expect(listBalloonFields(comic, 'text')).not.toEqual(listBalloonFields(original, 'text'));
  expect(comic.pageImageUrl).not.toBe(original.pageImageUrl);
  expect(listFields(comic, 'imageUrl')).toEqual(listFields(original, 'imageUrl'));
  expect(listBalloonFields(comic, 'speakerIndex')).toEqual(
    listBalloonFields(original, 'speakerIndex'),
  );
});

test.each([
  ['too-few-panels', 'update_failed'],
  ['unavailable', 'update_failed'],
  ['unsafe', 'unsafe'],
])(
  'a translation that ends in %s changes nothing and reports %s',
  async (action, updateFailureCode) => {
    server.fakeModels.addRule({ task: 'translation', action });

    await translateComic('fr');
    await server.drainJobs();

    expect(await user.getComic(comicId)).toEqual({
      ...original,
      updateFailureCode,
      updatedAt: expect.any(String),
    });
  },
);

test('a translation blocks an edit that it would overwrite', async () => {
  server.fakeModels.addRule({ task: 'translation', action: 'unavailable' });
  await translateComic('es');

  const response = await user.request.patch(`/comics/${comicId}`).send({ title: 'Mine' });

  expect(response).toMatchObject(createErrorResponse(409, 'comic_busy'));
});

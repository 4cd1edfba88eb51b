import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { createErrorResponse } from '../support/error-response.js';
import { useTestServer } from '../support/test-server.js';

const BALLOON = { speakerIndex: 0, kind: 'speech', text: 'Over here!' };
const BOX = { x: 0.55, y: 0.2, width: 0.3, height: 0.1 };

const server = useTestServer();
let user, comic;

beforeAll(async () => {
  user = await server.signUp();
  comic = await user.renderComic();
});

const previewPanel = (changes, index = 0) =>
  user.request.post(`/comics/${comic.id}/panels/${index}/preview`).send(changes);

test('a panel preview gives a JPEG, stores nothing and calls no model', async () => {
  const before = await user.getComic(comic.id);

  const { body } = await previewPanel({ captionText: 'Later' }).expect(200);

  const image = Buffer.from(body.imageDataUri.split(',')[1], 'base64');
  expect((await sharp(image).metadata()).format).toBe('jpeg');
  expect(await user.getComic(comic.id)).toEqual(before);
  expect(server.fakeModels.requests).toEqual([]);
});

test('a panel preview positions the balloons as the edit then does', async () => {
  const changes = { balloons: [{ ...BALLOON, box: BOX }, BALLOON] };

  const { body: preview } = await previewPanel(changes, 1);
  const { body } = await user.request.patch(`/comics/${comic.id}/panels/1`).send(changes);

  expect(preview).toMatchObject({ isFitting: true, balloons: body.panels[1].balloons });
  expect(preview.balloons.map(({ isPinned }) => isPinned)).toEqual([true, false]);
});

test('a panel preview reports text that does not fit', async () => {
  const balloons = Array(4).fill({ ...BALLOON, text: '語'.repeat(90) });

  expect((await previewPanel({ balloons })).body.isFitting).toBe(false);
});

test('a panel preview refuses an unprintable character', async () => {
  expect(await previewPanel({ captionText: '\u{13000}' })).toMatchObject(
    createErrorResponse(422, 'unprintable_text'),
  );
});

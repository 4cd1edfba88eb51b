import { expect, test } from 'vitest';
import { listComicFileNames } from '../support/comic-scenarios.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const user = useSignedUpUser(server);

const getPage = async (query) => (await user.request.get('/comics').query(query).expect(200)).body;
const listIds = ({ comics }) => comics.map(({ id }) => id);

test("a new account's list holds no other user's comic", async () => {
  await (await server.signUp()).renderComic();

  expect(await getPage()).toEqual({ comics: [], nextCursor: null });
});

test('the list is paged by cursor, newest first', async () => {
  const older = await user.startComic();
  const newer = await user.startComic();

  const firstPage = await getPage({ limit: 1 });
  const secondPage = await getPage({ limit: 1, cursor: firstPage.nextCursor });

  expect([listIds(firstPage), listIds(secondPage)]).toEqual([[newer.id], [older.id]]);
  expect(secondPage.nextCursor).toBeNull();
});

test('every image URL of a comic gives its owner a JPEG', async () => {
  const comic = await user.renderComic();
  const urls = [comic.pageImageUrl, comic.previewImageUrl, comic.thumbnailUrl];

  for (const url of [
    ...urls,
    ...comic.panels.flatMap((panel) => [panel.imageUrl, panel.letteredImageUrl]),
  ]) {
    const { status, type } = await user.request.get(url);
    expect([status, type]).toEqual([200, 'image/jpeg']);
  }
});

test('an image that awaits its review is not served', async () => {
  server.fakeModels.addRule({ task: 'review', action: 'hang' });
  const { id } = await user.startComic();
  await expect.poll(() => listComicFileNames(server, id), { timeout: 30_000 }).not.toEqual([]);
  const [fileName] = await listComicFileNames(server, id);

  const { status } = await user.request.get(`/comics/${id}/images/${fileName}`);
  await user.request.post(`/comics/${id}/cancel`);

  expect(status).toBe(404);
});

test('a comic is found by its idempotency key, by its owner only', async () => {
  const { body: comic } = await user.postComic({}, 'lost-reply');
  await user.startComic();
  const listComics = async (client) =>
    (await client.request.get('/comics?idempotencyKey=lost-reply')).body.comics;

  expect(await listComics(user)).toMatchObject([{ id: comic.id }]);
  expect(await listComics(await server.signUp())).toEqual([]);
});

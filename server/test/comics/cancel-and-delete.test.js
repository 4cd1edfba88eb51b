import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { enqueueJob } from '../../src/infrastructure/queue.js';
import {
  listComicFileNames,
  listOrphanedFileNames,
  listPanelStatuses,
  startStalledComic,
} from '../support/comic-scenarios.js';
import { createErrorResponse } from '../support/error-response.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const user = useSignedUpUser(server);

const cancelComic = ({ id }) => user.request.post(`/comics/${id}/cancel`);
const getImageWidth = async (image) => (await sharp(image).metadata()).width;
const deleteComic = ({ id }) => user.request.delete(`/comics/${id}`);

describe('cancel', () => {
  test('returns the credit', async () => {
    const { body } = await cancelComic(await startStalledComic(server, user)).expect(200);

    expect(body.status).toBe('canceled');
    expect(await user.getCreditCount()).toBe(2);
  });

  test('keeps finished panels, drops pending ones and makes no page', async () => {
    const { id } = await startStalledComic(server, user, { panelsDone: 2 });

    await cancelComic({ id });
    await server.drainJobs();

    const comic = await user.getComic(id);
    expect(listPanelStatuses(comic)).toEqual(['done', 'done']);
    expect(comic.pageImageUrl).toBeNull();
    expect(server.listModelRequests('image')).toHaveLength(3);
  });

  test('during a review leaves no unreviewed image in storage', async () => {
    server.fakeModels.addRule({ task: 'review', action: 'hang' });
    const { id } = await user.startComic();
    await expect.poll(() => listComicFileNames(server, id), { timeout: 30_000 }).not.toEqual([]);

    await cancelComic({ id });
    await server.drainJobs();

    expect(await listOrphanedFileNames(server, await user.getComic(id))).toEqual([]);
  });

  test('sent several times at once returns one credit', async () => {
    const comic = await startStalledComic(server, user);

    await Promise.all(Array.from({ length: 5 }, () => cancelComic(comic).expect(200)));

    expect(await user.getCreditCount()).toBe(2);
  });

  test('of a finished comic gives 409 and returns no credit', async () => {
    const response = await cancelComic(await user.renderComic());

    expect(response).toMatchObject(createErrorResponse(409, 'comic_already_finished'));
    expect(await user.getCreditCount()).toBe(1);
  });

  test('serves the finished panels at preview size only', async () => {
    const stalled = await startStalledComic(server, user, { panelsDone: 1 });
    const getWidth = async ({ panels }) =>
      getImageWidth((await user.request.get(panels[0].imageUrl)).body);
    const fullWidth = await getWidth(stalled);

    const { body: canceled } = await cancelComic(stalled);

    expect(await getWidth(canceled)).toBeLessThan(fullWidth);
    await user.request.get(stalled.panels[0].letteredImageUrl).expect(404);
  });

  test('stores the finished panels at preview size only, under the same URLs', async () => {
    const { body: canceled } = await cancelComic(
      await startStalledComic(server, user, { panelsDone: 2 }),
    );

    await server.drainJobs();

    const keys = (await server.listStoredKeys()).filter((key) => key.includes(canceled.id));
    const images = await Promise.all(keys.map((key) => server.context.storage.readFile(key)));
    expect(await Promise.all(images.map(getImageWidth))).toEqual([384, 384]);
    expect(await user.getComic(canceled.id)).toEqual(canceled);
    await user.request.get(canceled.panels[0].letteredImageUrl).expect(200);
  });
});

describe('delete', () => {
  test('removes the comic and every stored image of it', async () => {
    const comic = await user.renderComic();

    await deleteComic(comic).expect(204);

    await user.request.get(`/comics/${comic.id}`).expect(404);
    expect(await listComicFileNames(server, comic.id)).toEqual([]);
  });

  test('of a finished comic returns no credit', async () => {
    await deleteComic(await user.renderComic());

    expect(await user.getCreditCount()).toBe(1);
  });

  test('during a render returns the credit and leaves no file', async () => {
    const comic = await startStalledComic(server, user, { panelsDone: 2 });

    await deleteComic(comic).expect(204);
    await server.drainJobs();

    expect(await user.getCreditCount()).toBe(2);
    expect(await listComicFileNames(server, comic.id)).toEqual([]);
  });
});

describe("the deleted comic's Idempotency-Key", () => {
  beforeEach(async () => {
    const { body } = await user.postComic({}, 'key');
    await deleteComic(await user.waitForComic(body.id)).expect(204);
  });

  test('gives 409 and takes no second credit', async () => {
    const response = await user.postComic({}, 'key');

    expect(response).toMatchObject(createErrorResponse(409, 'idempotency_key_reused'));
    expect(await user.getCreditCount()).toBe(1);
  });

  test.each([
    [409, '23 hours'],
    [201, '25 hours'],
  ])('gives %i after %s', async (expectedStatus, age) => {
    const { database } = server.context;
    const deletedAt = database.raw('now() - ?::interval', [age]);
    await database('deletedComicKeys').where({ userId: user.id }).update({ deletedAt });
    await enqueueJob(database, { task: 'delete_expired_comic_keys', payload: {} });
    await server.drainJobs();

    expect((await user.postComic({}, 'key')).status).toBe(expectedStatus);
  });
});

import { afterEach, expect, test, vi } from 'vitest';
import { listComicFileNames, listOrphanedFileNames } from '../support/comic-scenarios.js';
import { createErrorResponse } from '../support/error-response.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const user = useSignedUpUser(server);

afterEach(() => vi.restoreAllMocks());

/** Like a full disk, a failing write leaves an empty file behind. */
function failWrites(fileNamePrefix, failureCount = Infinity) {
  const { storage } = server.context;
  const { writeFile } = storage;
  let remainingCount = failureCount;
  vi.spyOn(storage, 'writeFile').mockImplementation(async (key, content) => {
    const isFailing = key.includes(`/${fileNamePrefix}-`) && remainingCount > 0;
    if (!isFailing) return writeFile(key, content);
    remainingCount -= 1;
    await writeFile(key, Buffer.alloc(0));
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  });
}

async function renderUntilIdle() {
  const { id } = await user.startComic();
  await server.drainJobs();
  return user.getComic(id);
}

test.each(['unreviewed', 'panel', 'preview'])(
  'a transient failure to store the %s image is retried',
  async (fileNamePrefix) => {
    failWrites(fileNamePrefix, 2);

    const comic = await renderUntilIdle();

    expect(comic.status).toBe('done');
    expect(await listOrphanedFileNames(server, comic)).toEqual([]);
  },
);

test.each(['unreviewed', 'panel', 'preview'])(
  'a persistent failure to store the %s image returns the credit',
  async (fileNamePrefix) => {
    failWrites(fileNamePrefix);

    const comic = await renderUntilIdle();

    expect(comic.status).toBe('failed');
    expect(await user.getCreditCount()).toBe(2);
    expect(await listOrphanedFileNames(server, comic)).toEqual([]);
  },
);

test('a persistent storage failure after a poor likeness returns the credit', async () => {
  server.fakeModels.addRule({ task: 'review', times: 1, action: 'poor-likeness' });
  failWrites('preview');

  expect((await renderUntilIdle()).status).toBe('failed');
  expect(await user.getCreditCount()).toBe(2);
});

test('an edit whose page cannot be stored changes nothing', async () => {
  const comic = await user.renderComic();
  failWrites('preview');

  const response = await user.request.patch(`/comics/${comic.id}`).send({ title: 'Lost' });
  await server.drainJobs();

  expect(response).toMatchObject(createErrorResponse(500, 'internal_error'));
  expect(await user.getComic(comic.id)).toEqual(comic);
  expect(await listOrphanedFileNames(server, comic)).toEqual([]);
});

test('files that cannot be deleted with their comic are deleted later', async () => {
  const comic = await user.renderComic();
  vi.spyOn(server.context.storage, 'deleteFiles')
    .mockRejectedValueOnce(new Error('Storage is down'))
    .mockRejectedValueOnce(new Error('Storage is down'));

  await user.request.delete(`/comics/${comic.id}`).expect(204);
  await server.drainJobs();

  expect(await listComicFileNames(server, comic.id)).toEqual([]);
});

test.each([
  ['pageImageUrl', 'pageImageKey'],
  ['thumbnailUrl', 'thumbnailImageKey'],
])('a missing file behind %s is composed and stored again', async (urlField, keyColumn) => {
  const { database, storage } = server.context;
  const comic = await user.renderComic();
  const { [keyColumn]: key } = await database('comics').where({ id: comic.id }).first();
  const original = await storage.readFile(key);
  await storage.deleteFile(key);

  const { body } = await user.request.get(comic[urlField]).expect(200);
  await server.drainJobs();

  expect(body.equals(original)).toBe(true);
  expect(await storage.hasFile(key)).toBe(true);
});

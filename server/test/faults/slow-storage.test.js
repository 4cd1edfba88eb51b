import { afterEach, expect, test, vi } from 'vitest';
import { listComicFileNames, listOrphanedFileNames } from '../support/comic-scenarios.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

// With one connection, any transaction that waited for the storage would block every request.
const server = useTestServer(() => ({ settings: { DATABASE_POOL_SIZE: '1' } }));
const user = useSignedUpUser(server);

afterEach(() => vi.restoreAllMocks());

/** Makes the next write of a file with this name prefix wait for `releaseWrite`. */
function blockWrite(fileNamePrefix) {
  const { storage } = server.context;
  const { writeFile } = storage;
  let resolveWrite;
  vi.spyOn(storage, 'writeFile').mockImplementation(async (key, content) => {
    if (key.includes(`/${fileNamePrefix}-`) && !resolveWrite) {
      await new Promise((resolve) => (resolveWrite = resolve));
    }
    return writeFile(key, content);
  });
  return {
    waitUntilBlocked: () => waitUntil(() => resolveWrite),
    releaseWrite: () => resolveWrite(),
  };
}

// A supertest request is sent only once something waits for it.
const startRename = async (id, title) => user.request.patch(`/comics/${id}`).send({ title });

test.each(['unreviewed', 'panel', 'page'])(
  'the API answers while a job waits to store the %s image',
  async (fileNamePrefix) => {
    const blocker = blockWrite(fileNamePrefix);
    const { id } = await user.startComic();
    await blocker.waitUntilBlocked();

    expect((await user.getComic(id)).status).toBe('rendering');
    blocker.releaseWrite();
  },
);

test.each([
  ['comic', (id) => `/comics/${id}`],
  ['account', () => '/account'],
])('a file that is written after its %s was deleted is deleted too', async (_, getPath) => {
  const blocker = blockWrite('page');
  const { id } = await user.startComic();
  await blocker.waitUntilBlocked();
  await user.request.delete(getPath(id)).expect(204);
  await waitUntil(
    async () =>
      !(await server.context
        .database('graphile_worker.jobs')
        .where({ taskIdentifier: 'delete_files' })
        .first()),
  );

  blocker.releaseWrite();
  await server.drainJobs();

  expect(await listComicFileNames(server, id)).toEqual([]);
});

test('pruning keeps the files of a page that is not committed yet', async () => {
  const { id } = await user.renderComic();
  await startRename(id, 'Queues a pruning');
  const blocker = blockWrite('page');
  const renaming = startRename(id, 'Slow');
  await blocker.waitUntilBlocked();

  await server.drainJobs();
  blocker.releaseWrite();

  const { body } = await renaming;
  expect((await listComicFileNames(server, id)).join()).toContain(
    body.previewImageUrl.split('/').at(-1),
  );
});

test('a page whose comic changed during its composition is composed again', async () => {
  const { id } = await user.renderComic();
  const blocker = blockWrite('page');
  const renaming = startRename(id, 'Slow');
  await blocker.waitUntilBlocked();

  await user.request.post(`/comics/${id}/share`).expect(200);
  blocker.releaseWrite();
  const { body } = await renaming;
  await server.drainJobs();

  const writtenKeys = server.context.storage.writeFile.mock.calls.map(([key]) => key);
  expect(writtenKeys.filter((key) => key.includes('/page-')).indexOf(body.pageImageKey)).toBe(1);
  expect(await listOrphanedFileNames(server, body)).toEqual([]);
});

test('of 40 simultaneous renames 9 are applied and 31 get 409, without blocking other users', async () => {
  const { id } = await user.renderComic();
  const otherUser = await server.signUp();
  const blocker = blockWrite('page');
  const statuses = [];
  const renames = Array.from({ length: 40 }, async (_, index) =>
    statuses.push((await startRename(id, `Title ${index}`)).status),
  );
  await waitUntil(() => statuses.length === 31);
  await blocker.waitUntilBlocked();

  expect((await otherUser.getAccount()).id).toBe(otherUser.id);

  blocker.releaseWrite();
  await Promise.all(renames);
  expect(statuses).toEqual([...Array(31).fill(409), ...Array(9).fill(200)]);
});

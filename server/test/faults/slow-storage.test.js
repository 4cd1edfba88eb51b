import { afterEach, expect, test, vi } from 'vitest';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

const server = useTestServer(() => ({ settings: { DATABASE_POOL_SIZE: '1' } }));
const user = useSignedUpUser(server);

let rejectWrite;

afterEach(() => {
  vi.restoreAllMocks();
  rejectWrite(new Error('The storage request timed out.'));
});

test('the API answers while jobs that wait for storage hold a full pool of connections', async () => {
  const photo = await user.uploadPhoto();
  vi.spyOn(server.context.storage, 'writeFile').mockReturnValueOnce(
    new Promise((resolve, reject) => {
      rejectWrite = reject;
    }),
  );
  const { id } = await user.startComic({ photoId: photo.id });
  await waitUntil(() => server.context.storage.writeFile.mock.calls.length > 0);

  expect((await user.getComic(id)).status).toBe('rendering');
});

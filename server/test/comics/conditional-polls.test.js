import { beforeEach, expect, test } from 'vitest';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const user = useSignedUpUser(server);
let comicId, path, etag;

beforeEach(async () => {
  comicId = (await user.renderComic()).id;
  path = `/comics/${comicId}`;
  etag = (await user.request.get(path)).headers.etag;
});

const getPollStatus = async ({ request }) =>
  (await request.get(path).set('If-None-Match', etag)).status;

test('an unchanged comic answers 304 to its ETag', async () => {
  expect(await getPollStatus(user)).toBe(304);
});

test.each([
  ['a rename', () => user.request.patch(path).send({ title: 'Renamed' })],
  ['sharing', () => user.request.post(`${path}/share`)],
  [
    'a change to one panel',
    () => server.context.database('panels').where({ comicId, index: 1 }).update({ attempts: 2 }),
  ],
])('%s changes the ETag', async (_, changeComic) => {
  await changeComic();

  expect(await getPollStatus(user)).toBe(200);
});

test("another user gets 404 with the comic's ETag", async () => {
  expect(await getPollStatus(await server.signUp())).toBe(404);
});

test("an ended session gets 401 with the comic's ETag", async () => {
  await user.request.post('/auth/logout');

  expect(await getPollStatus(user)).toBe(401);
});

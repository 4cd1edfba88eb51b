import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test, onTestFinished, vi } from 'vitest';
import { createUserClient, TEST_PASSWORD } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

// No row of these refers to a deleted user.
const ANONYMOUS_TABLES = [
  'deleted_account_sessions',
  'purchases',
  'knex_migrations',
  'knex_migrations_lock',
  'rate_limits',
  'test_subscriber_days',
  'used_nonces',
  'worker_heartbeats',
];

const server = useTestServer();

beforeEach(async () => {
  await server.context.database('users').delete();
  await server.context.storage.deleteFiles('users');
});

/** Reads the schema, so that a table added later is covered too. */
async function listNonEmptyTables() {
  const { database } = server.context;
  const tables = await database('pgTables').where({ schemaname: 'public' }).select('tablename');
  const names = tables.map(({ tablename }) => tablename);
  const userTables = names.filter((name) => !ANONYMOUS_TABLES.includes(name));
  const firstRows = await Promise.all(userTables.map((name) => database(name).first()));
  return userTables.filter((name, index) => firstRows[index]);
}

async function expectNoUserData() {
  expect(await listNonEmptyTables()).toEqual([]);
  expect(await server.listStoredKeys()).toEqual([]);
}

const deleteAccount = (user) => user.request.delete('/account').expect(204);
const shareComic = async (user, { id }) =>
  (await user.request.post(`/comics/${id}/share`).expect(200)).body;

test('removes every row and file before it answers', async () => {
  const user = await server.signUp();
  const comic = await user.renderComic();
  await shareComic(user, comic);
  await user.request.post(`/comics/${comic.id}/reports`).send({ reason: 'other' }).expect(204);
  const receipt = { store: 'fake', token: `fake:monthly:${randomUUID()}` };
  await user.request.post('/subscription').send(receipt).expect(200);
  await user.request.put('/device-token').send({ platform: 'ios', token: 'a1' }).expect(204);
  await server.request.post('/auth/password-reset').send({ email: user.email }).expect(204);
  await server.drainJobs();

  await deleteAccount(user);

  await expectNoUserData();
});

test('removes the identity of an account without a password', async () => {
  const credentials = { idToken: 'fake:google:1', nonce: randomUUID() };
  const { body } = await server.request.post('/auth/google').send(credentials);

  await deleteAccount(createUserClient(server.url, body));

  await expectNoUserData();
});

test("keeps a purchase without the user's id", async () => {
  const user = await server.signUp();
  const receipt = { store: 'fake', token: `fake:monthly:${user.id}` };
  await user.request.post('/subscription').send(receipt).expect(200);

  await deleteAccount(user);

  expect(JSON.stringify(await server.context.database('purchases'))).not.toContain(user.id);
});

test.each(['get', 'delete'])('is reported to a later %s request of any device', async (method) => {
  const user = await server.signUp();
  const credentials = { email: user.email, password: TEST_PASSWORD };
  const { body } = await server.request.post('/auth/login').send(credentials);
  await deleteAccount(user);

  const response = await createUserClient(server.url, body).request[method]('/account');

  expect(response.body.error).toMatchObject({ code: 'unauthenticated', isAccountDeleted: true });
});

test('is not reported to a session that signed out', async () => {
  const user = await server.signUp();
  await user.request.post('/auth/logout').expect(204);

  expect((await user.request.get('/account')).body.error).not.toHaveProperty('isAccountDeleted');
});

test('revokes the links', async () => {
  const user = await server.signUp();
  const { slug } = await shareComic(user, await user.renderComic());

  await deleteAccount(user);

  expect((await server.request.get(`/s/${slug}`)).status).toBe(410);
});

test('refuses the old token and password', async () => {
  const user = await server.signUp();

  await deleteAccount(user);

  const credentials = { email: user.email, password: TEST_PASSWORD };
  expect((await user.request.get('/account')).status).toBe(401);
  expect((await server.request.post('/auth/login').send(credentials)).status).toBe(401);
});

test("keeps another user's comic and files", async () => {
  const [user, otherUser] = [await server.signUp(), await server.signUp()];
  const comic = await otherUser.renderComic();

  await deleteAccount(user);

  expect((await otherUser.request.get(comic.pageImageUrl)).status).toBe(200);
});

test('leaves nothing when a render is waiting for the image model', async () => {
  server.fakeModels.addRule({ task: 'image', skip: 2, action: 'hang' });
  const user = await server.signUp();
  await user.waitForComic((await user.startComic()).id, (comic) => comic.panelsDone === 2);

  await deleteAccount(user);
  await server.drainJobs();

  await expectNoUserData();
});

test('leaves nothing when a render is writing a file', async () => {
  const { storage } = server.context;
  const user = await server.signUp();
  const photo = await user.uploadPhoto();
  const { writeFile } = storage;
  let resumeWrite;
  const writeDelay = new Promise((resolve) => (resumeWrite = resolve));
  const writeSpy = vi.spyOn(storage, 'writeFile').mockImplementationOnce(async (key, content) => {
    await writeDelay;
    await writeFile(key, content);
  });
  onTestFinished(() => writeSpy.mockRestore());
  await user.startComic({ photoId: photo.id });
  await waitUntil(() => writeSpy.mock.calls.length > 0);

  await deleteAccount(user);
  resumeWrite();
  await server.drainJobs();

  await expectNoUserData();
});

test('removes the files later when storage fails at first', async () => {
  const user = await server.signUp();
  await user.uploadPhoto();
  const outage = new Error('Storage is down');
  const deleteSpy = vi.spyOn(server.context.storage, 'deleteFiles');
  deleteSpy.mockRejectedValueOnce(outage).mockRejectedValueOnce(outage);
  onTestFinished(() => deleteSpy.mockRestore());

  await deleteAccount(user);
  await server.drainJobs();

  await expectNoUserData();
});

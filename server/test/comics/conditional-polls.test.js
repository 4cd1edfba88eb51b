import { beforeAll, beforeEach, expect, test } from 'vitest';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let user, path, etag;

beforeAll(async () => {
  user = await server.signUp();
  path = `/comics/${(await user.renderComic()).id}`;
});

beforeEach(async () => {
  await server.drainJobs();
  etag = (await user.request.get(path)).headers.etag;
});

const getPollStatus = async ({ request }, headers = {}) =>
  (await request.get(path).set({ 'If-None-Match': etag, ...headers })).status;

test('an unchanged comic answers 304 to its ETag', async () => {
  expect(await getPollStatus(user)).toBe(304);
});

test('the Cache-Control header that fetch adds does not prevent a 304', async () => {
  expect(await getPollStatus(user, { 'Cache-Control': 'no-cache' })).toBe(304);
});

test('an ETag that a proxy has weakened still matches', async () => {
  expect(await getPollStatus(user, { 'If-None-Match': `W/${etag}` })).toBe(304);
});

test('no HTTP cache may store a comic or the list', async () => {
  for (const url of [path, '/comics']) {
    expect((await user.request.get(url)).headers['cache-control']).toBe('no-store');
  }
});

test.each([
  ['a rename', () => user.request.patch(path).send({ title: 'Renamed' })],
  ['sharing', () => user.request.post(`${path}/share`)],
  ['revoking the link', () => user.request.delete(`${path}/share`)],
  [
    'an edit of one panel',
    () => user.request.patch(`${path}/panels/1`).send({ captionText: 'Hi' }),
  ],
])('%s changes the ETag', async (_, changeComic) => {
  await changeComic();

  expect(await getPollStatus(user)).toBe(200);
});

test('one ETag never identifies two different responses during a render', async () => {
  server.fakeModels.addRule({ task: 'review', times: 1, action: 'poor-likeness' });
  const { id } = await user.startComic();
  const bodiesByEtag = new Map();

  let response;
  do {
    response = await user.request.get(`/comics/${id}`);
    expect(response.text).toBe(bodiesByEtag.get(response.headers.etag) ?? response.text);
    bodiesByEtag.set(response.headers.etag, response.text);
  } while (response.body.status !== 'done');

  expect(bodiesByEtag.size).toBeGreaterThan(2);
});

test("another user gets 404 with the comic's ETag", async () => {
  expect(await getPollStatus(await server.signUp())).toBe(404);
});

test("an ended session gets 401 with the comic's ETag", async () => {
  await user.request.post('/auth/logout');

  expect(await getPollStatus(user)).toBe(401);
});

import { expect, test } from 'vitest';
import { grantPro, startStalledComic } from '../support/comic-scenarios.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

const server = useTestServer(() => ({
  settings: { IMAGE_MODEL_CONCURRENCY: '1', WORKER_CONCURRENCY: '2' },
}));
const user = useSignedUpUser(server);

const waitForLettering = (owner, { id }) =>
  owner.waitForComic(id, ({ panels }) => panels[0].captionText !== '');

test("image slots are assigned round-robin, also when one user's comics outnumber the worker slots", async () => {
  await grantPro(server, user);
  await startStalledComic(server, user);
  for (let count = 0; count < 2; count += 1) await waitForLettering(user, await user.startComic());
  const otherUser = await server.signUp();
  await waitForLettering(otherUser, await otherUser.startComic({ styleId: 'anime' }));

  server.fakeModels.releaseOldestRequest();
  await waitUntil(() => server.listModelRequests('image').length >= 8);

  const isOtherUserByRequest = server
    .listModelRequests('image')
    .map(({ prompt }) => /anime/i.test(prompt));
  expect(isOtherUserByRequest.slice(0, 8)).toEqual([
    false,
    true,
    false,
    true,
    false,
    true,
    false,
    true,
  ]);
});

test("one user's scripts are written one at a time, concurrently with another user's", async () => {
  server.fakeModels.addRule({ task: 'script', times: 1, action: 'hang' });
  await user.startComic();
  await waitUntil(() => server.listModelRequests('script').length === 1);
  const { id } = await user.startComic();

  expect((await (await server.signUp()).renderComic()).status).toBe('done');

  expect(await user.getComic(id)).toMatchObject({ status: 'queued', waitReason: 'queue' });
  server.fakeModels.releaseOldestRequest();
  expect((await user.waitForComic(id)).status).toBe('done');
});

test('waitReason is queue for a comic that waits for an image slot, and null for its holder', async () => {
  const drawing = await startStalledComic(server, user);
  const { id } = await waitForLettering(user, await user.startComic());

  const waiting = await user.waitForComic(id, ({ waitReason }) => waitReason);

  expect(waiting).toMatchObject({ waitReason: 'queue', estimatedSecondsLeft: null });
  expect((await user.getComic(drawing.id)).waitReason).toBeNull();
  server.fakeModels.releaseOldestRequest();
  expect((await user.waitForComic(id)).waitReason).toBeNull();
});

test('a redraw waits for an image slot', async () => {
  const { id } = await user.renderComic();
  await startStalledComic(server, await server.signUp());

  await user.postRedraw(id).expect(202);

  expect((await user.waitForComic(id, ({ waitReason }) => waitReason)).waitReason).toBe('queue');
  server.fakeModels.releaseOldestRequest();
  expect((await user.waitForComic(id)).panels[0].versions).toHaveLength(2);
});

test.each([
  ['comic', (owner, { id }) => owner.request.delete(`/comics/${id}`)],
  ['account', (owner) => owner.request.delete('/account')],
])('deleting the %s that holds the image slot frees it', async (_, sendDeletion) => {
  const owner = await server.signUp();
  const stalledComic = await startStalledComic(server, owner);
  const { id } = await waitForLettering(user, await user.startComic());

  await sendDeletion(owner, stalledComic).expect(204);

  expect((await user.waitForComic(id)).status).toBe('done');
});

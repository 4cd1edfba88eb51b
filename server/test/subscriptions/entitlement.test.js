import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { updateUser } from '../../src/accounts/user-repository.js';
import { createErrorResponse } from '../support/error-response.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const postReceipt = (user, purchaseId = randomUUID()) =>
  user.request.post('/subscription').send({ store: 'fake', token: `fake:monthly:${purchaseId}` });

async function createProUserWithoutCredits() {
  const user = await server.signUp();
  await updateUser(server.context.database, user.id, { freeCreditsLeft: 0 });
  await postReceipt(user).expect(200);
  return user;
}

test('lets a user without credits render after a purchase', async () => {
  const user = await createProUserWithoutCredits();

  expect((await user.startComic()).creditUsed).toBe('pro');
});

test('stops renders at the expiry, without a notification from the store', async () => {
  const user = await createProUserWithoutCredits();
  await updateUser(server.context.database, user.id, { proExpiresAt: new Date(Date.now() - 1000) });

  expect(await user.postComic()).toMatchObject(createErrorResponse(402, 'no_credit'));
});

test('binds a purchase to one of two accounts that present it simultaneously', async () => {
  const users = [await server.signUp(), await server.signUp()];
  const purchaseId = randomUUID();

  const responses = await Promise.all(users.map((user) => postReceipt(user, purchaseId)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

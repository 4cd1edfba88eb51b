import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createSubscriptionTasks } from '../../src/subscriptions/tasks.js';
import { createErrorResponse } from '../support/error-response.js';
import {
  createTransaction,
  getIsoTime,
  getTime,
  postNotification,
  postTransaction,
  REFUND,
  RENEWAL,
  useAppStoreServer,
} from './app-store-fixture.js';

const server = useAppStoreServer();
let user;

beforeEach(async () => {
  user = await server.signUp();
});

const sendNotification = (overrides) =>
  postNotification(server, createTransaction(user, overrides));

const createOfferCodePurchase = () => ({
  originalTransactionId: randomUUID(),
  appAccountToken: undefined,
});

async function createDeletedAccountPurchase() {
  const buyer = await server.signUp();
  await postTransaction(buyer);
  await buyer.request.delete('/account').expect(204);
  return { appAccountToken: buyer.id };
}

describe.each([
  ['an offer code', createOfferCodePurchase],
  ['a deleted account', createDeletedAccountPurchase],
])('the purchase of %s', (description, createPurchase) => {
  test('gives Pro to exactly one of several accounts that present it at once', async () => {
    const [purchase, otherUser] = [await createPurchase(), await server.signUp()];

    const responses = await Promise.all(
      [user, otherUser].map((presenter) => postTransaction(presenter, purchase)),
    );

    expect(responses.toSorted((first, second) => first.status - second.status)).toMatchObject([
      { status: 200, body: { isPro: true } },
      createErrorResponse(409, 'receipt_in_use'),
    ]);
  });

  test('renews for the account that presented it', async () => {
    const purchase = await createPurchase();
    await postTransaction(user, purchase);

    await sendNotification({ ...purchase, ...RENEWAL });

    expect((await user.getAccount()).proExpiresAt).toBe(getIsoTime(50));
  });

  test('ends for that account with a refund', async () => {
    const purchase = await createPurchase();
    await postTransaction(user, purchase);

    await sendNotification({ ...purchase, ...REFUND });

    expect((await user.getAccount()).isPro).toBe(false);
  });

  test('gives nothing when it was refunded while it had no owner', async () => {
    const purchase = await createPurchase();
    await sendNotification({ ...purchase, ...REFUND });

    expect((await postTransaction(user, purchase)).body.isPro).toBe(false);
  });
});

test('the cleanup deletes only ownerless purchases whose last report is over 400 days old', async () => {
  const { database } = server.context;
  await database('purchases').delete();
  await sendNotification();
  await sendNotification(createOfferCodePurchase());
  await database('purchases').update({ reportedAt: new Date(getTime(-401)) });
  await sendNotification(createOfferCodePurchase());

  await createSubscriptionTasks(server.context).delete_ownerless_purchases();

  const purchases = await database('purchases').where({ isGracePeriod: false }).orderBy('userId');
  expect(purchases).toMatchObject([{ userId: user.id }, { userId: null }]);
});

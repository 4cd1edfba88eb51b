import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import {
  APP,
  createTransaction,
  getIsoTime,
  getTime,
  postNotification,
  postTransaction,
  REFUND,
  RENEWAL,
  signPayload,
  useAppStoreServer,
} from './app-store-fixture.js';
import { createRoot, createSigner } from './app-store-signer.js';

const LAPSE = { signedDate: getTime(-1), expiresDate: getTime(-1) };

const server = useAppStoreServer();
const signForgery = await createSigner(await createRoot());
let user;

beforeEach(async () => {
  user = await server.signUp();
});

const postPayload = (signedPayload) =>
  server.request.post('/subscription/notifications/app-store').send({ signedPayload });

const sendNotification = (overrides, data) =>
  postNotification(server, createTransaction(user, overrides), data);

async function startGracePeriod() {
  const signedRenewalInfo = await signPayload({
    environment: APP.environment,
    gracePeriodExpiresDate: getTime(15),
  });
  await sendNotification(LAPSE, { status: 4, signedRenewalInfo });
}

const isPro = async () => (await user.getAccount()).isPro;

test('gives Pro for a purchase that the app never reported', async () => {
  await sendNotification();

  expect(await isPro()).toBe(true);
});

test('extends Pro on a renewal', async () => {
  await postTransaction(user);

  await sendNotification(RENEWAL);

  expect((await user.getAccount()).proExpiresAt).toBe(getIsoTime(50));
});

test('ends Pro on a refund', async () => {
  await postTransaction(user);

  await sendNotification(REFUND);

  expect(await isPro()).toBe(false);
});

test('gives nothing for the old receipt after a refund', async () => {
  await sendNotification(REFUND);

  expect((await postTransaction(user)).body.isPro).toBe(false);
});

test('restores Pro when a refund is reversed', async () => {
  await sendNotification(REFUND);

  await sendNotification({ signedDate: getTime(-1) });

  expect(await isPro()).toBe(true);
});

test('keeps the current period when an earlier one is refunded', async () => {
  await sendNotification(RENEWAL);

  await sendNotification(REFUND);

  expect(await isPro()).toBe(true);
});

test("keeps Pro from the user's other subscription when one is refunded", async () => {
  await postTransaction(user, { originalTransactionId: '2000000002' });

  await sendNotification(REFUND);

  expect(await isPro()).toBe(true);
});

test('keeps Pro until the end of a grace period', async () => {
  await startGracePeriod();

  expect(await user.getAccount()).toMatchObject({ isPro: true, proExpiresAt: getIsoTime(15) });
});

test('keeps a grace period when the app restores the lapsed transaction', async () => {
  await startGracePeriod();

  expect((await postTransaction(user, { ...LAPSE, signedDate: getTime(0) })).body.isPro).toBe(true);
});

test('ends a grace period when the subscription expires', async () => {
  await startGracePeriod();

  await sendNotification({ ...LAPSE, signedDate: getTime(0) }, { status: 2 });

  expect(await isPro()).toBe(false);
});

test('reaches the same state for any order and repetition of notifications', async () => {
  const downgrade = { purchaseDate: getTime(-3), signedDate: getTime(-3), expiresDate: getTime(4) };
  const history = [{}, RENEWAL, downgrade, { ...RENEWAL, ...REFUND }];
  const orders = fc.shuffledSubarray([...history, ...history], { minLength: 2 * history.length });
  const property = fc.asyncProperty(orders, async (notifications) => {
    user = await server.signUp();

    for (const notification of notifications) await sendNotification(notification);

    expect((await user.getAccount()).proExpiresAt).toBe(getIsoTime(4));
  });

  await fc.assert(property, { seed: 1, numRuns: 8 });
});

test.each([{ bundleId: 'test.other' }, { appAppleId: 456 }, { environment: 'Xcode' }])(
  'ignores a notification for %j',
  async (data) => {
    await sendNotification({}, data);

    expect(await isPro()).toBe(false);
  },
);

test("accepts Apple's test notification", async () => {
  const response = await postPayload(await signPayload({ notificationType: 'TEST', data: APP }));

  expect(response.status).toBe(204);
});

test.each([
  ['notification', signForgery, signPayload],
  ['transaction in a genuine notification', signPayload, signForgery],
])('refuses a forged %s', async (description, signNotification, signTransaction) => {
  const signedTransactionInfo = await signTransaction(createTransaction(user));

  const response = await postPayload(
    await signNotification({ data: { ...APP, signedTransactionInfo } }),
  );

  expect(response.status).toBe(422);
  expect(await isPro()).toBe(false);
});

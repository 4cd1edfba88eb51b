import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createGooglePlay } from '../../src/vendors/google-play.js';
import { createErrorResponse } from '../support/error-response.js';
import { useTestServer } from '../support/test-server.js';
import { startGooglePlayMock } from './google-play-mock.js';

const EXPIRY = '2090-01-01T00:00:00.000Z';
const LATER_EXPIRY = '2091-01-01T00:00:00.000Z';
const INVALID_RECEIPT = createErrorResponse(422, 'invalid_receipt');

const googlePlay = await startGooglePlayMock();
const stores = { 'google-play': createGooglePlay(googlePlay.storeOptions) };
const server = useTestServer(() => ({ services: { stores } }));
let user;

beforeEach(async () => {
  user = await server.signUp();
  Object.assign(googlePlay, { acknowledgements: [], failureStatus: undefined });
});

const createItems = (expiryTime, productId = 'panelkin_pro_monthly') => [{ productId, expiryTime }];

function setSubscription(overrides, token = `${randomUUID()}.AO-J1_x`) {
  googlePlay.subscriptions.set(token, {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
    lineItems: createItems(EXPIRY),
    ...overrides,
  });
  return token;
}

const postReceipt = (token, sender = user) =>
  sender.request.post('/subscription').send({ store: 'google-play', token });

async function buySubscription(overrides) {
  const token = setSubscription(overrides);
  await postReceipt(token).expect(200);
  return token;
}

async function postNotification(notification, claims) {
  const data = Buffer.from(JSON.stringify(notification)).toString('base64');
  return server.request
    .post('/subscription/notifications/google-play')
    .auth(await googlePlay.signPushToken(claims), { type: 'bearer' })
    .send({ message: { data } });
}

const postRenewal = (purchaseToken, claims) =>
  postNotification({ subscriptionNotification: { notificationType: 2, purchaseToken } }, claims);

describe('a purchase token', () => {
  test('gives Pro with the plan and expiry that Google reports', async () => {
    const { body } = await postReceipt(setSubscription());

    expect(body).toMatchObject({ isPro: true, proPlan: 'monthly', proExpiresAt: EXPIRY });
  });

  test.each([
    ['IN_GRACE_PERIOD', true],
    ['CANCELED', true],
    ['PENDING', false],
    ['PAUSED', false],
    ['ON_HOLD', false],
    ['EXPIRED', false],
  ])('in the state %s gives isPro %s', async (state, isPro) => {
    const token = setSubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

    expect((await postReceipt(token)).body.isPro).toBe(isPro);
  });

  test('is acknowledged once', async () => {
    const token = await buySubscription();

    await postReceipt(token).expect(200);

    expect(googlePlay.acknowledgements).toEqual([{ productId: 'panelkin_pro_monthly', token }]);
  });

  test('is not acknowledged while its payment is pending', async () => {
    await buySubscription({ subscriptionState: 'SUBSCRIPTION_STATE_PENDING' });

    expect(googlePlay.acknowledgements).toEqual([]);
  });

  test('gives another account nothing', async () => {
    const response = await postReceipt(setSubscription(), await server.signUp());

    expect(response).toMatchObject(createErrorResponse(409, 'receipt_in_use'));
  });

  test('ends the purchase that it replaces', async () => {
    const lineItems = createItems(LATER_EXPIRY, 'panelkin_pro_annual');
    const linkedPurchaseToken = await buySubscription({ lineItems });

    const { body } = await postReceipt(setSubscription({ linkedPurchaseToken }));

    expect(body).toMatchObject({ proPlan: 'monthly', proExpiresAt: EXPIRY });
  });

  test("is accepted when it replaces another account's purchase", async () => {
    const linkedPurchaseToken = await buySubscription();
    user = await server.signUp();

    expect((await postReceipt(setSubscription({ linkedPurchaseToken }))).body.isPro).toBe(true);
  });

  test('is refused when it is for another product', async () => {
    const token = setSubscription({ lineItems: createItems(EXPIRY, 'stickers') });

    expect(await postReceipt(token)).toMatchObject(INVALID_RECEIPT);
  });

  test('of a test purchase gives Pro for at most a day', async () => {
    const { body } = await postReceipt(setSubscription({ testPurchase: {} }));

    expect(body.isPro).toBe(true);
    expect(Date.parse(body.proExpiresAt)).toBeLessThanOrEqual(Date.now() + 86_400_000);
  });

  test('of a test purchase gives nothing when test purchases are refused', async () => {
    const store = createGooglePlay({ ...googlePlay.storeOptions, testPurchasePolicy: 'refuse' });

    expect(await store.readReceipt({ token: setSubscription({ testPurchase: {} }) })).toEqual([]);
  });

  test('is refused when Google does not know it', async () => {
    expect(await postReceipt('unknown')).toMatchObject(INVALID_RECEIPT);
  });

  test("cannot change the request's path", async () => {
    expect(await postReceipt(`x/../${setSubscription()}`)).toMatchObject(INVALID_RECEIPT);
  });

  test.each([401, 500])('gives 503 and keeps Pro when Google answers %i', async (status) => {
    const token = await buySubscription();
    googlePlay.failureStatus = status;

    expect(await postReceipt(token)).toMatchObject(createErrorResponse(503, 'store_unavailable'));
    expect((await user.getAccount()).isPro).toBe(true);
  });
});

describe('a purchase that names no account', () => {
  const OWNERLESS = { externalAccountIdentifiers: undefined };

  test('belongs to the first account that presents it', async () => {
    const token = await buySubscription(OWNERLESS);

    const response = await postReceipt(token, await server.signUp());

    expect(response).toMatchObject(createErrorResponse(409, 'receipt_in_use'));
    expect((await user.getAccount()).isPro).toBe(true);
  });

  test('renews for that account', async () => {
    const token = await buySubscription(OWNERLESS);

    await postRenewal(
      setSubscription({ ...OWNERLESS, lineItems: createItems(LATER_EXPIRY) }, token),
    );

    expect((await user.getAccount()).proExpiresAt).toBe(LATER_EXPIRY);
  });

  test('goes to the owner of the expired one after a resubscription in the Play Store', async () => {
    const expiredPurchaseToken = await buySubscription({
      subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
    });
    const token = setSubscription({
      ...OWNERLESS,
      outOfAppPurchaseContext: { expiredPurchaseToken },
    });

    await postRenewal(token);

    expect((await user.getAccount()).isPro).toBe(true);
    expect(googlePlay.acknowledgements).toMatchObject([{ token }]);
  });
});

test('a new account can restore the purchase of a deleted one', async () => {
  const token = await buySubscription();
  await user.request.delete('/account').expect(204);

  expect((await postReceipt(token, await server.signUp())).body.isPro).toBe(true);
});

describe('a notification', () => {
  test('gives Pro and acknowledges once a pending payment is approved', async () => {
    const token = await buySubscription({ subscriptionState: 'SUBSCRIPTION_STATE_PENDING' });

    await postRenewal(setSubscription({}, token));

    expect((await user.getAccount()).isPro).toBe(true);
    expect(googlePlay.acknowledgements).toMatchObject([{ token }]);
  });

  test('extends Pro after a renewal', async () => {
    const token = await buySubscription();

    await postRenewal(setSubscription({ lineItems: createItems(LATER_EXPIRY) }, token));

    expect((await user.getAccount()).proExpiresAt).toBe(LATER_EXPIRY);
  });

  test('ends Pro after a refund', async () => {
    const purchaseToken = await buySubscription();
    setSubscription({ subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' }, purchaseToken);

    await postNotification({ voidedPurchaseNotification: { purchaseToken } });

    expect((await user.getAccount()).isPro).toBe(false);
  });

  test('that claims a renewal gives nothing when Google reports an expiry', async () => {
    const token = setSubscription({ subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });

    expect((await postRenewal(token)).status).toBe(204);
    expect((await user.getAccount()).isPro).toBe(false);
  });

  test('for a deleted account is not acknowledged, so that Google refunds it', async () => {
    const token = setSubscription();
    await user.request.delete('/account').expect(204);

    expect((await postRenewal(token)).status).toBe(204);
    expect(googlePlay.acknowledgements).toEqual([]);
  });

  test('gives 503 when Google is down, so that Pub/Sub repeats it', async () => {
    googlePlay.failureStatus = 500;

    expect((await postRenewal(setSubscription())).status).toBe(503);
  });

  test('without a purchase token is accepted', async () => {
    expect((await postNotification({ testNotification: {} })).status).toBe(204);
  });

  test.each([{ email: 'other@comics.test' }, { aud: 'https://other.test' }])(
    'is refused when its ID token has %j',
    async (claims) => {
      expect((await postRenewal(setSubscription(), claims)).status).toBe(401);
    },
  );
});

import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { createErrorResponse } from '../support/error-response.js';
import {
  createStore,
  createTransaction,
  getIsoTime,
  getTime,
  postReceipt,
  postTransaction,
  root,
  signPayload,
  useAppStoreServer,
} from './app-store-fixture.js';
import { createRoot, createSigner } from './app-store-signer.js';

const INVALID_RECEIPT = createErrorResponse(422, 'invalid_receipt');

const server = useAppStoreServer();
const otherRoot = await createRoot();
let user;

beforeEach(async () => {
  user = await server.signUp();
});

describe('a genuine transaction', () => {
  test.each(['weekly', 'monthly', 'annual'])(
    'for the %s plan gives Pro until its expiry',
    async (plan) => {
      await postTransaction(user, { productId: `panelkin_pro_${plan}` });

      expect(await user.getAccount()).toMatchObject({
        isPro: true,
        proPlan: plan,
        proExpiresAt: getIsoTime(20),
      });
    },
  );

  test('matches an appAccountToken in upper case', async () => {
    const response = await postTransaction(user, { appAccountToken: user.id.toUpperCase() });

    expect(response.body.isPro).toBe(true);
  });

  test('can be restored by its account', async () => {
    await postTransaction(user);

    expect(await postTransaction(user)).toMatchObject({ status: 200, body: { isPro: true } });
  });

  test('gives another account nothing, even before its own account presents it', async () => {
    const otherUser = await server.signUp();

    const response = await postTransaction(otherUser, { appAccountToken: user.id });

    expect(response).toMatchObject(createErrorResponse(409, 'receipt_in_use'));
    expect((await otherUser.getAccount()).isPro).toBe(false);
  });

  test('serves a second account for which the same Apple account subscribes again', async () => {
    await postTransaction(user, { purchaseDate: getTime(-90), expiresDate: getTime(-60) });

    expect((await postTransaction(await server.signUp())).body.isPro).toBe(true);
  });

  test.each([
    ['expired', { expiresDate: getTime(-1) }],
    ['refunded', { revocationDate: getTime(-1) }],
    ['replaced by an upgrade', { isUpgraded: true }],
  ])('gives no Pro when it is %s', async (description, overrides) => {
    const response = await postTransaction(user, overrides);

    expect(response).toMatchObject({ status: 200, body: { isPro: false, proPlan: null } });
  });

  test.each([
    ['another app', { bundleId: 'test.other' }],
    ['another product', { productId: 'stickers' }],
    ['Xcode, which Apple does not sign', { environment: 'Xcode' }],
  ])('is refused when it is for %s', async (description, overrides) => {
    expect(await postTransaction(user, overrides)).toMatchObject(INVALID_RECEIPT);
  });
});

describe('a forged transaction is refused', () => {
  test('when its chain ends in another root', async () => {
    const signTransaction = await createSigner(otherRoot);

    expect(await postReceipt(user, await signTransaction(createTransaction(user)))).toMatchObject(
      INVALID_RECEIPT,
    );
  });

  test.each([
    ['the intermediate is not signed by the root', { intermediate: { issuer: otherRoot } }],
    ['the intermediate is no authority', { intermediate: { isAuthority: false } }],
    ['the intermediate lacks its extension', { intermediate: { oid: undefined } }],
    [
      'the leaf is not signed by the intermediate',
      { leaf: { issuer: { ...otherRoot, name: 'CN=Test Intermediate' } } },
    ],
    ['the leaf lacks its extension', { leaf: { oid: undefined } }],
    ['the leaf had expired at signedDate', { leaf: { notAfter: new Date(getTime(-30)) } }],
  ])('when %s', async (description, overrides) => {
    const signTransaction = await createSigner(root, overrides);

    expect(await postReceipt(user, await signTransaction(createTransaction(user)))).toMatchObject(
      INVALID_RECEIPT,
    );
  });

  test('when its payload was changed', async () => {
    const [header, , signature] = (await signPayload(createTransaction(user))).split('.');
    const extended = createTransaction(user, { expiresDate: getTime(999) });
    const payload = Buffer.from(JSON.stringify(extended)).toString('base64url');

    const response = await postReceipt(user, [header, payload, signature].join('.'));

    expect(response).toMatchObject(INVALID_RECEIPT);
  });

  test('whatever its x5c header holds', async () => {
    const chains = fc.oneof(
      fc.jsonValue(),
      fc.array(fc.jsonValue(), { minLength: 3, maxLength: 3 }),
    );
    const property = fc.asyncProperty(chains, async (x5c) => {
      const token = await signPayload(createTransaction(user), { x5c });

      await expect(createStore().readReceipt({ token })).rejects.toMatchObject({ status: 422 });
    });

    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

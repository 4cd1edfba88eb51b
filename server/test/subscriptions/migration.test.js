import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { up as createAccounts } from '../../migrations/002-accounts.js';
import { up as createPurchases } from '../../migrations/005-purchases.js';
import { up as migratePurchases } from '../../migrations/022-purchase-ownership.js';
import { hashToken } from '../../src/accounts/secret-hashing.js';
import { createDatabase } from '../../src/infrastructure/database.js';
import { processStoreNotification } from '../../src/subscriptions/record-purchases.js';
import { findPurchaseOwnerId } from '../../src/subscriptions/purchase-repository.js';
import { createTestEnvironment } from '../support/test-environment.js';
import {
  APP,
  createStore,
  createTransaction,
  getTime,
  REFUND,
  signPayload,
} from './app-store-fixture.js';

const [USER_ID, OTHER_USER_ID] = [randomUUID(), randomUUID()];

/** Stores `purchases` in format 1, and returns the migrated database. */
async function migrateRows(purchases) {
  const { settings, removeEnvironment } = await createTestEnvironment({ isMigrated: false });
  const database = createDatabase({ databaseUrl: settings.DATABASE_URL, databasePoolSize: 1 });
  onTestFinished(() => database.destroy().then(removeEnvironment));
  await createAccounts(database);
  await createPurchases(database);
  await database('users').insert(
    [USER_ID, OTHER_USER_ID].map((id) => ({ id, freeCreditsLeft: 0 })),
  );
  const [purchasedAt, expiresAt] = [new Date(getTime(-10)), new Date(getTime(20))];
  const defaults = {
    userId: USER_ID,
    plan: 'monthly',
    purchasedAt,
    reportedAt: purchasedAt,
    expiresAt,
  };
  await database('purchases').insert(purchases.map((purchase) => ({ ...defaults, ...purchase })));
  await migratePurchases(database);
  return database;
}

test('a refund ends a stored App Store purchase and its grace period', async () => {
  const purchaseId = `2000000001:${USER_ID}`;
  const database = await migrateRows([
    { store: 'app-store', purchaseId },
    { store: 'app-store', purchaseId: `${purchaseId}:grace` },
  ]);
  const signedTransactionInfo = await signPayload(createTransaction({ id: USER_ID }, REFUND));
  const notification = { signedDate: REFUND.signedDate, data: { ...APP, signedTransactionInfo } };
  const context = { database, stores: { 'app-store': createStore() } };

  await processStoreNotification(context, 'app-store', await signPayload(notification));

  const expected = { userId: USER_ID, expiresAt: null };
  expect(await database('purchases')).toMatchObject([expected, expected]);
});

test('a stored Google Play purchase keeps its owner when another user has replaced it', async () => {
  const store = 'google-play';
  const tokenHash = hashToken('token');

  const database = await migrateRows([
    { store, purchaseId: `${tokenHash}:${OTHER_USER_ID}`, userId: OTHER_USER_ID, expiresAt: null },
    { store, purchaseId: `${tokenHash}:${USER_ID}` },
  ]);

  expect(await findPurchaseOwnerId(database, { store, purchaseId: 'token' })).toBe(USER_ID);
});

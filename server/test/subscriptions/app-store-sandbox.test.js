import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createSubscriptionTasks } from '../../src/subscriptions/tasks.js';
import {
  createStore,
  createTransaction,
  getIsoTime,
  getTime,
  postNotification,
  postTransaction,
  RENEWAL,
  signPayload,
  useAppStoreServer,
} from './app-store-fixture.js';

const SANDBOX = { environment: 'Sandbox' };

const server = useAppStoreServer();
let user;

beforeEach(async () => {
  await server.context.database('testSubscriberDays').delete();
  user = await server.signUp();
});

/** Reinserts the rows `dayCount` days earlier; an update would collide on the primary key. */
async function backdateCountedDays(dayCount) {
  const { database } = server.context;
  for (const table of ['testPurchaseDays', 'testSubscriberDays']) {
    const rows = await database(table).delete().returning('*');
    const backdateRow = (row) => ({
      ...row,
      grantedOn: database.raw('?::date - ?::integer', [row.grantedOn, dayCount]),
    });
    if (rows.length > 0) await database(table).insert(rows.map(backdateRow));
  }
}

async function consumeSandboxDays(dayCount) {
  for (let index = 0; index < dayCount; index += 1) {
    await postTransaction(user, SANDBOX);
    await backdateCountedDays(1);
  }
}

test('a sandbox purchase gives Pro for at most a day', async () => {
  const { body } = await postTransaction(user, SANDBOX);

  expect(body.isPro).toBe(true);
  expect(Date.parse(body.proExpiresAt)).toBeLessThanOrEqual(Date.now() + 86_400_000);
});

test('a sandbox purchase gives Pro throughout the tenth day of use', async () => {
  await consumeSandboxDays(9);
  await postTransaction(user, SANDBOX);

  await postNotification(server, createTransaction(user, { ...SANDBOX, ...RENEWAL }));

  expect((await user.getAccount()).isPro).toBe(true);
});

test('an account gets no Pro on an eleventh day through another Apple account', async () => {
  await consumeSandboxDays(10);
  await server.context.database('purchases').update({ expiresAt: new Date(0) });

  const { body } = await postTransaction(user, { ...SANDBOX, originalTransactionId: randomUUID() });

  expect(body.isPro).toBe(false);
});

test('an Apple account gets no Pro on an eleventh day through a new account', async () => {
  await consumeSandboxDays(10);
  await user.request.delete('/account').expect(204);

  expect((await postTransaction(await server.signUp(), SANDBOX)).body.isPro).toBe(false);
});

test("a day that the Apple account's limit refuses is not counted for the account", async () => {
  await consumeSandboxDays(10);
  user = await server.signUp();
  await consumeSandboxDays(10);

  const { body } = await postTransaction(user, { ...SANDBOX, originalTransactionId: randomUUID() });

  expect(body.isPro).toBe(true);
});

test('a renewal without an owner gives no Pro on an eleventh day', async () => {
  await consumeSandboxDays(10);
  await user.request.delete('/account').expect(204);
  await postNotification(server, createTransaction(user, { ...SANDBOX, ...RENEWAL }));
  const expiredPeriod = { ...SANDBOX, appAccountToken: user.id, expiresDate: getTime(-5) };

  expect((await postTransaction(await server.signUp(), expiredPeriod)).body.isPro).toBe(false);
});

test('the cleanup restores the days of an Apple account after 90 days', async () => {
  await consumeSandboxDays(10);
  await backdateCountedDays(90);

  await createSubscriptionTasks(server.context).delete_old_subscriber_test_days();

  expect((await postTransaction(await server.signUp(), SANDBOX)).body.isPro).toBe(true);
});

test('used sandbox days do not limit a paid purchase', async () => {
  await consumeSandboxDays(10);

  expect((await postTransaction(user)).body.proExpiresAt).toBe(getIsoTime(20));
});

test('a sandbox purchase is not read when test purchases are refused', async () => {
  const token = await signPayload(createTransaction(user, SANDBOX));

  expect(await createStore({ testPurchasePolicy: 'refuse' }).readReceipt({ token })).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createSession } from '../../src/accounts/sessions.js';
import { APP_LANGUAGES } from '../../src/http/api-contract.js';
import { NOTIFICATION_TEXTS } from '../../src/notifications/notification-texts.js';
import { enqueueComicNotification } from '../../src/notifications/tasks.js';
import { createUserClient } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const sendPush = vi.fn(async () => ({ isTokenExpired: false }));
const server = useTestServer(() => ({ services: { pushSenders: { ios: { sendPush } } } }));
let user;
let deviceToken;

async function registerDevice(client, { token = randomUUID(), platform = 'ios' } = {}) {
  await client.request.put('/device-token').send({ platform, token }).expect(204);
  return token;
}

async function startSecondSession() {
  const token = await createSession(server.context.database, user.id);
  return createUserClient(server.url, { token });
}

async function notifyUser({ id }) {
  const notification = { userId: id, comicId: randomUUID(), status: 'done' };
  await enqueueComicNotification(server.context.database, notification);
  await server.drainJobs();
}

async function renderComic() {
  const comic = await user.renderComic();
  await server.drainJobs();
  return user.getComic(comic.id);
}

const listMessages = () => sendPush.mock.calls.map(([message]) => message);
const listNotifiedTokens = () => listMessages().map((message) => message.deviceToken);

beforeEach(async () => {
  sendPush.mockReset();
  user = await server.signUp();
  deviceToken = await registerDevice(user);
});

test.each([
  ['a finished redraw sends a push', [], 1],
  ['a failed redraw sends no push', [{ task: 'image', action: 'no-image' }], 0],
])('%s', async (name, rules, expectedCount) => {
  const { id } = await renderComic();
  sendPush.mockClear();
  rules.forEach((rule) => server.fakeModels.addRule(rule));

  await user.redrawPanel(id);
  await server.drainJobs();

  expect(listMessages()).toHaveLength(expectedCount);
});

describe('a render', () => {
  test.each([
    ['done', []],
    ['partial', [{ task: 'image', times: 2, action: 'no-image' }]],
    ['failed', [{ task: 'image', action: 'no-image' }]],
  ])('that ends as %s sends one push with a fixed text and the comic id', async (status, rules) => {
    rules.forEach((rule) => server.fakeModels.addRule(rule));

    const comic = await renderComic();

    expect(listMessages()).toEqual([
      { deviceToken, ...NOTIFICATION_TEXTS.en[status], data: { comicId: comic.id } },
    ]);
  });

  test('stays done when every push attempt fails', async () => {
    sendPush.mockRejectedValue(new Error('Push service is down'));

    expect((await renderComic()).status).toBe('done');
    expect(sendPush).toHaveBeenCalledTimes(5);
  });
});

describe('a push', () => {
  test.each(APP_LANGUAGES)('has a title and a body for every status in %s', (locale) => {
    const text = { title: expect.any(String), body: expect.any(String) };

    expect(NOTIFICATION_TEXTS[locale]).toEqual({ done: text, partial: text, failed: text });
  });

  test("is in the user's language", async () => {
    await user.request.patch('/account').send({ locale: 'de' });

    await notifyUser(user);

    expect(listMessages()).toMatchObject([{ title: 'Dein Comic ist fertig!' }]);
  });

  test('goes to each signed-in device', async () => {
    const secondToken = await registerDevice(await startSecondSession());

    await notifyUser(user);

    expect(listNotifiedTokens().sort()).toEqual([deviceToken, secondToken].sort());
  });

  test('is repeated only for the device whose attempt failed', async () => {
    await registerDevice(await startSecondSession());
    sendPush.mockRejectedValueOnce(new Error('Push service is busy'));

    await notifyUser(user);

    const [failedToken, otherToken] = listNotifiedTokens();
    expect(listNotifiedTokens()).toEqual([failedToken, otherToken, failedToken]);
  });

  test('is skipped for a platform that has no sender', async () => {
    await registerDevice(await startSecondSession(), { platform: 'android' });

    await notifyUser(user);

    expect(listNotifiedTokens()).toEqual([deviceToken]);
  });
});

describe('a device token', () => {
  test("replaces the session's earlier token", async () => {
    const newToken = await registerDevice(user);

    await notifyUser(user);

    expect(listNotifiedTokens()).toEqual([newToken]);
  });

  test('is removed at sign-out', async () => {
    await user.request.post('/auth/logout').expect(204);

    expect(await server.context.database('deviceTokens').where({ token: deviceToken })).toEqual([]);
  });

  test('moves to the account that signs in on the device next', async () => {
    const nextUser = await server.signUp();
    await registerDevice(nextUser, { token: deviceToken });

    await notifyUser(user);
    expect(listNotifiedTokens()).toEqual([]);
    await notifyUser(nextUser);
    expect(listNotifiedTokens()).toEqual([deviceToken]);
  });

  test('is not used again once the push service reports it expired', async () => {
    sendPush.mockResolvedValueOnce({ isTokenExpired: true });

    await notifyUser(user);
    await notifyUser(user);

    expect(sendPush).toHaveBeenCalledTimes(1);
  });
});

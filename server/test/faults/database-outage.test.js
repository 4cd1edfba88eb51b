import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startFakeModelServer } from '../../dev/fake-models/fake-model-server.js';
import { signUp } from '../support/api-client.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { startServerProcess } from '../support/server-process.js';
import { createTestEnvironment } from '../support/test-environment.js';

let environment, fakeModels, proxy, server;

beforeAll(async () => {
  environment = await createTestEnvironment();
  fakeModels = await startFakeModelServer({ imageDelayMs: 300, isIllustrated: false });
  proxy = await startDatabaseProxy(environment.settings.DATABASE_URL);
  server = await startServerProcess({
    ...environment.settings,
    DATABASE_URL: proxy.url,
    STORY_MODEL_URL: fakeModels.url,
    IMAGE_MODEL_URL: fakeModels.url,
  });
}, 120_000);

afterAll(async () => {
  await server.stopServer();
  proxy.closeProxy();
  await fakeModels.closeServer();
  await environment.removeEnvironment();
});

test('four renders resume after a database outage and use one credit each', async () => {
  const users = await Promise.all([1, 2, 3, 4].map(() => signUp(server.url)));
  const comics = await Promise.all(users.map((user) => user.startComic()));
  await users[0].waitForComic(comics[0].id, (comic) => comic.panelsDone >= 1);

  proxy.dropConnections();
  await sleep(2000);
  proxy.acceptConnections();

  for (const [index, user] of users.entries()) {
    expect((await user.waitForComic(comics[index].id)).status).toBe('done');
    expect(await user.getCreditCount()).toBe(1);
  }
}, 90_000);

test('a request during an outage gets a 500 and keeps its session', async () => {
  const user = await signUp(server.url);

  proxy.dropConnections();
  const { status } = await user.request.get('/account');
  proxy.acceptConnections();

  expect(status).toBe(500);
  expect((await user.getAccount()).id).toBe(user.id);
});

import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startFakeModelServer } from '../../dev/fake-models/fake-model-server.js';
import { signUp } from '../support/api-client.js';
import { startServerProcess } from '../support/server-process.js';
import { createTestEnvironment } from '../support/test-environment.js';

/** A TCP proxy to the test database that can drop every connection, as a restart does. */
async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isDown = false;
  const proxy = createServer((client) => {
    if (isDown) return client.destroy();
    const upstream = connect(Number(port || 5432), hostname);
    for (const socket of [client, upstream]) {
      sockets.add(socket.on('error', () => socket.destroy()));
    }
    client.pipe(upstream).pipe(client);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.address().port}` }).href,
    interrupt() {
      isDown = true;
      sockets.forEach((socket) => socket.destroy());
    },
    restore() {
      isDown = false;
    },
    close: () => proxy.close(),
  };
}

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
  await server.stop();
  proxy.close();
  await fakeModels.close();
  await environment.remove();
});

test('a render outlives a database outage and uses one credit', async () => {
  const user = await signUp(server.url);
  const { id } = await user.startComic();
  await user.waitForComic(id, (comic) => comic.panelsDone >= 1);

  proxy.interrupt();
  await sleep(2000);
  proxy.restore();

  expect((await user.waitForComic(id)).status).toBe('done');
  expect(await user.getCreditCount()).toBe(1);
}, 90_000);

test('a request during an outage gets a 500 and keeps its session', async () => {
  const user = await signUp(server.url);

  proxy.interrupt();
  const { status } = await user.request.get('/account');
  proxy.restore();

  expect(status).toBe(500);
  expect((await user.getAccount()).id).toBe(user.id);
});

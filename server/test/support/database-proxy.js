import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP proxy to the test database that can drop every connection, as a restart does. */
export async function startDatabaseProxy(databaseUrl) {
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
    dropConnections() {
      isDown = true;
      sockets.forEach((socket) => socket.destroy());
    },
    acceptConnections() {
      isDown = false;
    },
    closeProxy: () => proxy.close(),
  };
}

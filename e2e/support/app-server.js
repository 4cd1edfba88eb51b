import { once } from 'node:events';

import { APP_DIRECTORY, BLANK_PATH } from './locations.js';
import { express } from './server-packages.js';

/** Serves the exported app on a free loopback port. Every other path is a deep link. */
export async function startAppServer() {
  const server = express()
    .get(BLANK_PATH, (request, response) => response.send('<!doctype html>'))
    .use(express.static(APP_DIRECTORY))
    .use((request, response) => response.sendFile('index.html', { root: APP_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stopServer: () => server.close().closeAllConnections(),
  };
}

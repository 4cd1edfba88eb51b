import { once } from 'node:events';
import { createServer } from 'node:http';
import { StartupError } from '../infrastructure/startup-error.js';

// Longer than a reverse proxy's usual 60 s, so that the proxy closes idle connections first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 12_000;

async function closeServer(server) {
  // close() alone would keep a connection whose request ends later open until its keep-alive timeout.
  const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export async function startHttpServer(app, { host, port }) {
  const server = createServer(app).listen(port, host);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening').catch(({ code }) => {
    throw new StartupError(`Cannot listen on port ${port} (${code}). Check HOST and PORT.`);
  });
  return { port: server.address().port, stopServer: () => closeServer(server) };
}

import { expect, test } from 'vitest';
import { startStalledComic } from '../support/comic-scenarios.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer(() => ({ settings: { WORKER_CONCURRENCY: '1' } }));

test('sends a reset mail while every render slot waits for the image model', async () => {
  const user = await server.signUp();
  await startStalledComic(server, user);

  await server.request.post('/auth/password-reset').send({ email: user.email }).expect(204);

  await expect.poll(() => server.context.mailer.sentMessages, { timeout: 30_000 }).toHaveLength(1);
});

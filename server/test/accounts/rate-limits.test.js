import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { RATE_LIMITS } from '../../src/http/rate-limiter.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer(() => ({ settings: { RATE_LIMIT_MULTIPLIER: '1' } }));

const password = 'wrong password';
const createEmail = () => `${randomUUID()}@panelkin.test`;
const varyCase = (index) => (index % 2 ? 'one@panelkin.test' : 'ONE@panelkin.test');

beforeEach(async () => {
  await server.context.database('rateLimits').delete();
});

test.each([
  ['/auth/signup', 'signUpByAddress', () => ({ email: createEmail(), password })],
  ['/auth/login', 'logInByEmail', (index) => ({ email: varyCase(index), password })],
  ['/auth/login', 'logInByAddress', () => ({ email: createEmail(), password })],
  ['/auth/apple', 'logInByAddress', () => ({ idToken: 'invalid', nonce: randomUUID() })],
  ['/auth/password-reset', 'passwordResetByEmail', (index) => ({ email: varyCase(index) })],
  ['/auth/password-reset', 'passwordResetByAddress', () => ({ email: createEmail() })],
  [
    '/auth/password-reset/confirm',
    'passwordResetByAddress',
    () => ({ email: createEmail(), code: '000000', password }),
  ],
  ['/analytics/events', 'analyticsByAddress', () => ({ events: [{ name: 'signed_in' }] })],
])('%s refuses exactly the request that exceeds %s', async (path, limitName, createBody) => {
  const responses = await Promise.all(
    Array.from({ length: RATE_LIMITS[limitName].points + 1 }, (_, index) =>
      server.request.post(path).send(createBody(index)),
    ),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

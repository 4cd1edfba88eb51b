import { expect, test } from 'vitest';
import { RATE_LIMITS } from '../../src/http/rate-limiter.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer(() => ({
  settings: { RATE_LIMIT_MULTIPLIER: '1' },
}));

const postPhotoFrom = (address) =>
  server.request.post('/photos/detect').set('X-Forwarded-For', address);

test('addresses of one IPv6 /64 block share a rate limit, and another block has its own', async () => {
  for (let index = 0; index < RATE_LIMITS.photoByAddress.points; index += 1) {
    await postPhotoFrom(`2001:db8:0:1::${index}`);
  }

  expect((await postPhotoFrom('2001:db8:0:1::ffff')).status).toBe(429);
  expect((await postPhotoFrom('2001:db8:0:2::1')).status).not.toBe(429);
});

test('a client cannot choose its address by sending a header through the proxy', async () => {
  for (let index = 0; index < RATE_LIMITS.photoByAddress.points; index += 1) {
    await postPhotoFrom(`198.51.100.${index}, 203.0.113.1`);
  }

  expect((await postPhotoFrom('198.51.100.255, 203.0.113.1')).status).toBe(429);
});

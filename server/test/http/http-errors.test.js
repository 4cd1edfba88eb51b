import { expect, test } from 'vitest';
import { createErrorResponse } from '../support/error-response.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const user = useSignedUpUser(server);

test('the health check answers without a token', async () => {
  expect((await server.request.get('/health')).body).toEqual({ status: 'ok' });
});

test('the health check answers the HEAD request of an uptime monitor', async () => {
  expect((await server.request.head('/health').query({ time: 1 })).status).toBe(200);
});

test('an unknown route gets a JSON 404', async () => {
  expect(await server.request.get('/nothing')).toMatchObject(createErrorResponse(404, 'not_found'));
});

test('a comic id that is not a UUID gets a 400', async () => {
  expect(await user.request.get('/comics/1')).toMatchObject(
    createErrorResponse(400, 'invalid_request'),
  );
});

test('a comic id in URN form gets a 400', async () => {
  const response = await user.request.get(`/comics/urn:uuid:${user.id}`);

  expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
});

test('malformed JSON gets a 400', async () => {
  const response = await server.request.post('/auth/login').type('json').send('{"email":');

  expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
});

test('an oversized body gets a 413', async () => {
  const response = await server.request.post('/auth/login').send({ email: 'a'.repeat(100_000) });

  expect(response).toMatchObject(createErrorResponse(413, 'payload_too_large'));
});

test('a multipart body that ends early gets a 400', async () => {
  const response = await server.request
    .post('/photos/detect')
    .type('multipart/form-data; boundary=x')
    .send('--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc');

  expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
});

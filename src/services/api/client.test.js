import { createErrorReply, createFakeApi, NETWORK_FAILURE } from '@test/fakes/api';
import { AxiosError } from 'axios';

import { createApiClient } from './client';
import { getErrorMessage } from './errors';

const ROUTE = 'GET /account';

function createClient(handler) {
  const api = createFakeApi({ [ROUTE]: handler });
  const onSessionExpired = jest.fn();
  const client = createApiClient({
    apiUrl: 'https://api.example.com',
    httpAdapter: api.httpAdapter,
    getToken: () => 'token',
    getLanguage: () => 'de',
    onSessionExpired,
  });
  return { api, client, onSessionExpired };
}

async function requestUntilFailure(client, config) {
  const errorPromise = client.get('/account', config).catch((error) => error);
  await jest.runAllTimersAsync();
  return errorPromise;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a request has the token, the language and a 15 s timeout', async () => {
  const { client } = createClient({});

  const { config } = await client.get('/account');

  expect(config.headers.toJSON()).toMatchObject({
    Authorization: 'Bearer token',
    'Accept-Language': 'de',
  });
  expect(config.timeout).toBe(15_000);
});

test('a network error is retried twice with a growing delay', async () => {
  const requestTimes = [];
  const { client } = createClient(() => {
    requestTimes.push(Date.now());
    return NETWORK_FAILURE;
  });

  await requestUntilFailure(client);

  expect(requestTimes).toHaveLength(3);
  expect(requestTimes[2] - requestTimes[1]).toBeGreaterThan(requestTimes[1] - requestTimes[0]);
});

test('a server error is not retried', async () => {
  const { api, client } = createClient(createErrorReply(500, 'internal_error'));

  await requestUntilFailure(client);

  expect(api.getRequests(ROUTE)).toHaveLength(1);
});

test('a 401 after a retry expires the session once', async () => {
  const replies = [NETWORK_FAILURE, createErrorReply(401, 'unauthenticated')];
  const { client, onSessionExpired } = createClient(() => replies.shift());

  await requestUntilFailure(client);

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test("a 401 for an earlier session's token keeps the current session", async () => {
  const { client, onSessionExpired } = createClient(createErrorReply(401, 'unauthenticated'));

  await requestUntilFailure(client, { headers: { Authorization: 'Bearer earlier-token' } });

  expect(onSessionExpired).not.toHaveBeenCalled();
});

test.each([
  ['too_many_subjects', 'Use a photo with up to 6 people or pets'],
  ['no_subject', "We couldn't find anyone in this photo"],
  ['unsafe', "This story can't be drawn"],
  ['code_of_a_newer_server', 'Something went wrong. Please try again.'],
])('the code %s reads "%s"', async (code, expectedMessage) => {
  const { client } = createClient(createErrorReply(422, code));

  expect(getErrorMessage(await requestUntilFailure(client))).toBe(expectedMessage);
});

test('a timeout has its own message', () => {
  expect(getErrorMessage(new AxiosError('timeout', 'ECONNABORTED'))).toMatch(/took too long/);
});

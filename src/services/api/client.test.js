import {
  CAPTIVE_PORTAL_PAGE,
  createErrorReply,
  createFakeApi,
  NETWORK_FAILURE,
} from '@test/fakes/api';

import { createApiClient } from './client';
import { getErrorCode, getErrorMessage } from './errors';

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

test('a request has the token and the language', async () => {
  const { client } = createClient({});

  const { config } = await client.get('/account');

  expect(config.headers.toJSON()).toMatchObject({
    Authorization: 'Bearer token',
    'Accept-Language': 'de',
  });
});

test('a network error is retried twice with an increasing delay', async () => {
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
])('the code %s has the message "%s"', async (code, expectedMessage) => {
  const { client } = createClient(createErrorReply(422, code));

  expect(getErrorMessage(await requestUntilFailure(client))).toBe(expectedMessage);
});

test('15 s without progress is a timeout, which is not retried', async () => {
  const { api, client } = createClient(() => new Promise(() => {}));
  const startTime = Date.now();

  const error = await requestUntilFailure(client);

  expect(getErrorMessage(error)).toMatch(/took too long/);
  expect(Date.now() - startTime).toBe(15_000);
  expect(api.getRequests(ROUTE)).toHaveLength(1);
});

test.each(['onUploadProgress', 'onDownloadProgress'])(
  'a transfer of a minute succeeds while %s is called',
  async (listenerName) => {
    async function httpAdapter(config) {
      for (let chunkIndex = 0; chunkIndex < 6; chunkIndex += 1) {
        await jest.advanceTimersByTimeAsync(10_000);
        config[listenerName]({});
      }
      return { status: 200, data: { timeout: config.timeout, isAborted: config.signal.aborted } };
    }
    const client = createApiClient({ httpAdapter, getToken: () => null, getLanguage: () => 'en' });

    expect((await client.post('/photos')).data).toEqual({ timeout: 0, isAborted: false });
  },
);

test("the caller's signal aborts a retried request", async () => {
  const controller = new AbortController();
  const replies = [() => NETWORK_FAILURE, () => new Promise(() => controller.abort())];
  const { client } = createClient(() => replies.shift()());

  const error = await requestUntilFailure(client, { signal: controller.signal });

  expect(error.code).toBe('ERR_CANCELED');
});

test("a captive portal's page is a network error", async () => {
  const { client } = createClient(CAPTIVE_PORTAL_PAGE);

  expect(getErrorCode(await requestUntilFailure(client))).toBe('network');
});

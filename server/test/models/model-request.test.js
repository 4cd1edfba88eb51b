import { expect, test, vi } from 'vitest';
import {
  ModelRefusalError,
  ModelResponseError,
  ModelUnavailableError,
} from '../../src/models/clients/model-errors.js';
import {
  createImageResponse,
  NO_RESPONSE,
  startScriptedModelServer,
} from '../support/scripted-model-server.js';

const PROMPT = 'A private story';

const REQUEST = { prompt: PROMPT, references: [], size: { width: 64, height: 64 } };

function captureError({ imageModel }, signal) {
  const request = { ...REQUEST, signal };
  return imageModel.generateImage(request).catch((error) => error);
}

const ERROR_RESPONSES = [
  [
    'vLLM-Omni',
    400,
    { error: { message: PROMPT, type: 'BadRequestError', code: 400 } },
    ModelResponseError,
  ],
  ['vLLM-Omni', 503, { error: { message: PROMPT, code: 503 } }, ModelUnavailableError],
  ['SGLang', 400, { detail: PROMPT }, ModelResponseError],
  ['SGLang', 422, { detail: [{ msg: 'Field required', input: PROMPT }] }, ModelResponseError],
  ['SGLang', 500, `Internal Server Error: ${PROMPT}`, ModelUnavailableError],
  ['stable-diffusion.cpp', 400, { error: PROMPT }, ModelResponseError],
  ['stable-diffusion.cpp', 401, { error: { message: PROMPT } }, ModelResponseError],
  ['stable-diffusion.cpp', 500, { error: 'server_error', message: PROMPT }, ModelUnavailableError],
  ['LocalAI', 400, { error: { code: PROMPT, message: PROMPT } }, ModelResponseError],
  ['LocalAI', 503, { error: { code: 503, message: PROMPT } }, ModelUnavailableError],
  ['a proxy', 408, '', ModelUnavailableError],
  ['a proxy', 429, 'null', ModelUnavailableError],
  ['a filter', 400, { error: { code: 'moderation_blocked', message: PROMPT } }, ModelRefusalError],
  ['a filter', 422, { error: { code: 'content_policy_violation' } }, ModelRefusalError],
  ['a filter', 500, { error: { code: 'image_content_policy_violation' } }, ModelRefusalError],
].map(([source, status, body, errorClass]) => ({ source, status, body, errorClass }));

test.each(ERROR_RESPONSES)(
  'status $status from $source is a $errorClass.name without the prompt',
  async ({ status, body, errorClass }) => {
    const error = await captureError(await startScriptedModelServer([{ status, body }]));

    expect(error).toBeInstanceOf(errorClass);
    expect(error.stack + JSON.stringify(error)).not.toContain(PROMPT);
  },
);

test('an error names the status and the rejected field', async () => {
  const body = { error: { message: PROMPT, code: 'unknown_parameter', param: 'seed' } };

  const error = await captureError(await startScriptedModelServer([{ status: 400, body }]));

  expect(error.message).toMatch(
    /^POST \/images\/edits returned status 400, unknown_parameter, seed\./,
  );
});

test('status 503 is reported to the caller and not retried', async () => {
  const server = await startScriptedModelServer([{ status: 503, body: '' }]);

  expect(await captureError(server)).toMatchObject({ status: 503, isTimeout: false });
  expect(server.requests).toHaveLength(1);
});

test('a redirect is not followed', async () => {
  const otherServer = await startScriptedModelServer([{ body: {} }]);
  const headers = { location: `${otherServer.url}/images/edits` };
  const server = await startScriptedModelServer([{ status: 307, headers, body: '' }]);

  expect(await captureError(server)).toBeInstanceOf(ModelResponseError);
  expect(otherServer.requests).toEqual([]);
});

test('a dropped connection is a ModelUnavailableError', async () => {
  const server = await startScriptedModelServer([NO_RESPONSE]);
  const pendingError = captureError(server);
  await vi.waitUntil(() => server.requests.length, { timeout: 5000 });

  server.closeServer();

  expect(await pendingError).toBeInstanceOf(ModelUnavailableError);
});

test('a server that never responds is a ModelUnavailableError after the timeout', async () => {
  const server = await startScriptedModelServer([NO_RESPONSE], {
    IMAGE_MODEL_TIMEOUT_SECONDS: '1',
  });

  const error = await captureError(server, new AbortController().signal);

  expect(error).toMatchObject({ name: 'ModelUnavailableError', isTimeout: true });
});

test("the caller's abort is a ModelUnavailableError that is not a timeout", async () => {
  const server = await startScriptedModelServer([NO_RESPONSE]);

  const error = await captureError(server, AbortSignal.timeout(20));

  expect(error).toMatchObject({ name: 'ModelUnavailableError', isTimeout: false });
});

test.each([
  [404, 'IMAGE_MODEL_URL, which ends in /v1'],
  [401, 'IMAGE_MODEL_KEY'],
  [400, 'IMAGE_MODEL_PRESET'],
  [502, 'IMAGE_MODEL_URL'],
])('the error for status %i names %s', async (status, setting) => {
  const error = await captureError(await startScriptedModelServer([{ status, body: '' }]));

  expect(error.message).toContain(setting);
});

test('the error for a closed port names the URL setting', async () => {
  const server = await startScriptedModelServer([]);
  server.closeServer();

  expect((await captureError(server)).message).toContain('ECONNREFUSED. Check IMAGE_MODEL_URL');
});

test.each([
  [429, '0'],
  [503, 'Thu, 01 Jan 2026 00:00:00 GMT'],
])('status %i with Retry-After %s is retried after the delay', async (status, retryAfter) => {
  const busyResponse = { status, headers: { 'retry-after': retryAfter }, body: '' };
  const responses = [busyResponse, busyResponse, createImageResponse(Buffer.from('image'))];
  const { imageModel, requests } = await startScriptedModelServer(responses);
  const onBusy = vi.fn();

  const image = await imageModel.generateImage({ ...REQUEST, onBusy });

  expect([String(image), requests[2].body.get('prompt')]).toEqual(['image', PROMPT]);
  expect(onBusy).toHaveBeenCalledTimes(2);
});

test('an abort ends the wait for a busy server, before any further request', async () => {
  const busyResponse = { status: 429, headers: { 'retry-after': '60' }, body: '' };
  const { imageModel, requests } = await startScriptedModelServer([busyResponse]);
  const controller = new AbortController();
  const onBusy = () => void setTimeout(() => controller.abort(), 150);

  const pendingImage = imageModel.generateImage({ ...REQUEST, signal: controller.signal, onBusy });

  await expect(pendingImage).rejects.toThrow(ModelUnavailableError);
  expect(requests).toHaveLength(1);
});

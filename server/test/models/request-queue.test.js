import { setImmediate as waitForEventLoop } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { ModelUnavailableError } from '../../src/models/clients/model-errors.js';
import { createRequestQueue, REQUEST_PRIORITIES } from '../../src/models/clients/request-queue.js';

/** Each request is named after its priority, and runs until it is finished. */
function createRecordingQueue(concurrency) {
  const { runRequest } = createRequestQueue(concurrency);
  const startedNames = [];
  const finishCallbacks = [];
  function addRequest(name, signal) {
    function sendRequest() {
      startedNames.push(name);
      return new Promise((resolve) => finishCallbacks.push(resolve));
    }
    return runRequest(sendRequest, { priority: REQUEST_PRIORITIES[name], signal });
  }
  async function finishOldestRequest() {
    finishCallbacks.shift()();
    await waitForEventLoop();
  }
  return { startedNames, addRequest, finishOldestRequest };
}

test('no more requests run than the concurrency allows', () => {
  const { addRequest, startedNames } = createRecordingQueue(2);

  for (const name of ['check', 'review', 'check']) addRequest(name);

  expect(startedNames).toEqual(['check', 'review']);
});

test('writing requests leave one slot free for a check', () => {
  const { addRequest, startedNames } = createRecordingQueue(3);

  for (const name of ['writing', 'writing', 'writing', 'check']) addRequest(name);

  expect(startedNames).toEqual(['writing', 'writing', 'check']);
});

test('waiting requests start in order of priority', async () => {
  const { addRequest, finishOldestRequest, startedNames } = createRecordingQueue(1);
  for (const name of ['review', 'writing', 'review', 'check']) addRequest(name);

  for (let count = 0; count < 3; count += 1) await finishOldestRequest();

  expect(startedNames).toEqual(['review', 'check', 'review', 'writing']);
});

test('a waiting request rejects as soon as it is aborted', async () => {
  const { addRequest } = createRecordingQueue(1);
  const controller = new AbortController();
  addRequest('writing');
  const pendingCheck = addRequest('check', controller.signal);

  controller.abort();

  await expect(pendingCheck).rejects.toThrow(ModelUnavailableError);
});

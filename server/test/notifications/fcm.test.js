import { expect, test } from 'vitest';
import { createFcmSender } from '../../src/vendors/fcm.js';
import { addServiceAccount, startVendorMock } from '../support/vendor-mock.js';

const MESSAGE = { deviceToken: 'a1:b2', title: 'Title', body: 'Body', data: { comicId: '7' } };
const FAILURES = {
  unregistered: { code: 404, details: [{ errorCode: 'UNREGISTERED' }] },
  'other-sender': { code: 403, details: [{ errorCode: 'SENDER_ID_MISMATCH' }] },
  'unknown-project': { code: 404 },
  overloaded: { code: 503, details: [{ errorCode: 'UNAVAILABLE' }] },
};

const mock = await startVendorMock();
const clientOptions = addServiceAccount(mock, 'https://www.googleapis.com/auth/cloud-platform');
const { sendPush } = createFcmSender(clientOptions);
const receivedMessages = [];

mock.app.post('/v1/projects/comics/messages\\:send', ({ body: { message } }, response) => {
  receivedMessages.push(message);
  const error = FAILURES[message.token];
  response.status(error?.code ?? 200).json({ error });
});

test("sends a notification with its data to the service account's project", async () => {
  expect(await sendPush(MESSAGE)).toEqual({ isTokenExpired: false });

  expect(receivedMessages.at(-1)).toMatchObject({
    token: 'a1:b2',
    notification: { title: 'Title', body: 'Body' },
    data: { comicId: '7' },
  });
});

test('reports a token as expired on UNREGISTERED', async () => {
  const result = await sendPush({ ...MESSAGE, deviceToken: 'unregistered' });

  expect(result).toEqual({ isTokenExpired: true });
});

test.each(['other-sender', 'unknown-project', 'overloaded'])(
  'throws on the failure %s',
  async (name) => {
    const resultPromise = sendPush({ ...MESSAGE, deviceToken: name });

    await expect(resultPromise).rejects.toThrow(`status ${FAILURES[name].code}`);
  },
);

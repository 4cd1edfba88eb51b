import { generateKeyPairSync, KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';
import { jwtVerify } from 'jose';
import { expect, test, onTestFinished } from 'vitest';
import { createApnsSender } from '../../src/vendors/apns.js';

const MESSAGE = { deviceToken: 'a1b2', title: 'Title', body: 'Body', data: { comicId: '7' } };
const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const PEM_FORMAT = { type: 'pkcs8', format: 'pem' };
const TLS_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const tlsKeys = await crypto.subtle.generateKey(TLS_ALGORITHM, true, ['sign', 'verify']);
const certificate = await X509CertificateGenerator.createSelfSigned({
  name: 'CN=APNs mock',
  keys: tlsKeys,
  signingAlgorithm: TLS_ALGORITHM,
  extensions: [new SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }])],
}).then((generated) => generated.toString('pem'));

const createResponder = (status, reason) => (stream) => {
  stream.respond({ ':status': status });
  stream.end(reason && JSON.stringify({ reason }));
};

/** Answers with `responders` in order, then with 200. */
async function startApnsMock(...responders) {
  const requests = [];
  const sessions = [];
  const server = createSecureServer({
    key: KeyObject.from(tlsKeys.privateKey).export(PEM_FORMAT),
    cert: certificate,
  })
    .on('session', (session) => sessions.push(session))
    .on('request', async (request) => {
      const { headers, stream } = request;
      requests.push({ headers, payload: await json(request) });
      (responders.shift() ?? createResponder(200))(stream);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    sessions.forEach((session) => session.destroy());
  });
  const { sendPush } = createApnsSender({
    endpoint: { address: '127.0.0.1', port: server.address().port, ca: certificate },
    bundleId: 'test.panelkin',
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey: privateKey.export(PEM_FORMAT),
  });
  return { sendPush, requests, sessions, server };
}

test('sends an alert to the device, with the data where expo-notifications reads it', async () => {
  const { sendPush, requests } = await startApnsMock();

  await sendPush(MESSAGE);

  expect(requests).toMatchObject([
    {
      headers: {
        ':method': 'POST',
        ':path': '/3/device/a1b2',
        'apns-topic': 'test.panelkin',
        'apns-push-type': 'alert',
      },
      payload: { aps: { alert: { title: 'Title', body: 'Body' } }, body: { comicId: '7' } },
    },
  ]);
});

test("authorizes with a token that the team's key signed", async () => {
  const { sendPush, requests } = await startApnsMock();

  await sendPush(MESSAGE);

  const providerToken = requests[0].headers.authorization.replace('bearer ', '');
  expect(await jwtVerify(providerToken, publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', iat: expect.any(Number) },
  });
});

test('uses one connection and one provider token for several pushes', async () => {
  const { sendPush, requests, sessions } = await startApnsMock();

  await Promise.all([sendPush(MESSAGE), sendPush(MESSAGE)]);
  await sendPush(MESSAGE);

  expect(sessions).toHaveLength(1);
  expect(new Set(requests.map(({ headers }) => headers.authorization)).size).toBe(1);
});

test('reports a token as expired on 410', async () => {
  const { sendPush } = await startApnsMock(createResponder(410, 'Unregistered'));

  expect(await sendPush(MESSAGE)).toEqual({ isTokenExpired: true });
});

test('throws on BadDeviceToken, which a wrong environment also causes', async () => {
  const { sendPush } = await startApnsMock(createResponder(400, 'BadDeviceToken'));

  await expect(sendPush(MESSAGE)).rejects.toThrow('BadDeviceToken');
});

test('connects again after the connection was lost during a push', async () => {
  const { sendPush } = await startApnsMock((stream) => stream.session.destroy());

  await expect(sendPush(MESSAGE)).rejects.toThrow();

  expect(await sendPush(MESSAGE)).toEqual({ isTokenExpired: false });
});

test('throws when the connection is refused', async () => {
  const { sendPush, server } = await startApnsMock();
  server.close();
  await once(server, 'close');

  await expect(sendPush(MESSAGE)).rejects.toThrow('ECONNREFUSED');
});

import { once } from 'node:events';
import { connect } from 'node:http2';
import { text } from 'node:stream/consumers';
import { SignJWT } from 'jose';
import { createTokenCache } from './token-cache.js';
import { VENDOR_TIMEOUT_MS } from './vendor-request.js';

// APNs refuses a token that is replaced within 20 minutes or older than 60.
const TOKEN_REUSE_MS = 40 * 60 * 1000;
const IDLE_TIMEOUT_MS = 60_000;

function signProviderToken({ teamId, keyId, privateKey }) {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setIssuedAt()
    .sign(privateKey);
}

/** Requests share one connection, since APNs treats rapid reconnection as an attack. */
function createHttp2Client(apiUrl) {
  let session;

  function getSession() {
    if (!session || session.closed || session.destroyed) {
      session = connect(apiUrl);
      session.unref();
      session.setTimeout(IDLE_TIMEOUT_MS, session.close.bind(session));
      // Each open stream reports the same error to its caller.
      session.on('error', () => {});
    }
    return session;
  }

  return async function postJson(headers, body) {
    const usedSession = getSession();
    const signal = AbortSignal.timeout(VENDOR_TIMEOUT_MS);
    try {
      const stream = usedSession.request({ ':method': 'POST', ...headers }, { signal });
      stream.end(JSON.stringify(body));
      const [[responseHeaders], responseText] = await Promise.all([
        once(stream, 'response', { signal }),
        text(stream),
      ]);
      return { status: responseHeaders[':status'], responseText };
    } catch (error) {
      usedSession.destroy();
      throw error;
    }
  };
}

export function createApnsSender({ apiUrl, bundleId, ...signingKey }) {
  const getProviderToken = createTokenCache(() => signProviderToken(signingKey), TOKEN_REUSE_MS);
  const postJson = createHttp2Client(apiUrl);
  return {
    async sendPush({ deviceToken, title, body, data }) {
      const headers = {
        ':path': `/3/device/${deviceToken}`,
        authorization: `bearer ${await getProviderToken()}`,
        'apns-topic': bundleId,
        'apns-push-type': 'alert',
      };
      // expo-notifications gives the app the top-level `body` as the notification's data.
      const payload = { aps: { alert: { title, body }, sound: 'default' }, body: data };
      const { status, responseText } = await postJson(headers, payload);
      // 400 BadDeviceToken can also mean a wrong APNS_ENVIRONMENT, so only 410 drops a token.
      if (status === 200 || status === 410) return { isTokenExpired: status === 410 };
      throw new Error(`APNs answered with status ${status}: ${responseText}`);
    },
  };
}

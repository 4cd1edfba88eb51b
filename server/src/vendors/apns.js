import apn from '@parse/node-apn';
import { VENDOR_TIMEOUT_MS } from './vendor-endpoints.js';

/** `endpoint` is the { address, port } of APNs, with the `ca` to trust where that is not a public one. */
export function createApnsSender({ endpoint, bundleId, teamId, keyId, privateKey }) {
  const provider = new apn.Provider({
    ...endpoint,
    token: { teamId, keyId, key: privateKey },
    requestTimeout: VENDOR_TIMEOUT_MS,
  });
  return {
    async sendPush({ deviceToken, title, body, data }) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        // expo-notifications gives the app the top-level `body` as the notification's data.
        payload: { body: data },
      });
      const [failure] = (await provider.send(notification, deviceToken)).failed;
      if (!failure) return { isTokenExpired: false };
      // 400 BadDeviceToken can also mean a wrong APNS_ENVIRONMENT, so only 410 drops a token.
      if (failure.status === 410) return { isTokenExpired: true };
      throw new Error(
        `The APNs request failed: ${failure.response?.reason ?? failure.error.message}`,
      );
    },
  };
}

import { createGoogleApiClient } from './google-api-client.js';

const SCOPE = 'https://www.googleapis.com/auth/cloud-platform';

// A bare 404 can also mean a wrong project, which must not drop every token.
const isUnregistered = ({ error }) =>
  error?.details?.some(({ errorCode }) => errorCode === 'UNREGISTERED');

export function createFcmSender(clientOptions) {
  const callGoogleApi = createGoogleApiClient({ ...clientOptions, scope: SCOPE });
  const path = `/v1/projects/${clientOptions.serviceAccount.projectId}/messages:send`;
  return {
    async sendPush({ deviceToken, title, body, data }) {
      const response = await callGoogleApi(path, {
        message: {
          token: deviceToken,
          notification: { title, body },
          data,
          android: { priority: 'HIGH' },
        },
      });
      if (response.ok) return { isTokenExpired: false };
      if (isUnregistered(response.data)) return { isTokenExpired: true };
      throw new Error(`FCM answered with status ${response.status}.`);
    },
  };
}

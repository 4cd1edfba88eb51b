import { JWT } from 'google-auth-library';
import { VENDOR_TIMEOUT_MS } from './vendor-endpoints.js';

/**
 * Returns a function that calls a Google API as `serviceAccount`: POST with `data`, else GET. It
 * resolves to `{ ok, status, data }` for any status. `fetchImplementation` replaces the transport.
 */
export function createGoogleApiClient({ apiUrl, serviceAccount, scope, fetchImplementation }) {
  const client = new JWT({
    email: serviceAccount.email,
    key: serviceAccount.privateKey,
    scopes: [scope],
    transporterOptions: { timeout: VENDOR_TIMEOUT_MS, fetchImplementation },
  });
  return (path, data) =>
    client.request({
      url: apiUrl + path,
      method: data ? 'POST' : 'GET',
      data,
      validateStatus: () => true,
    });
}

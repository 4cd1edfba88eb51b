import axios from 'axios';
import axiosRetry, { exponentialDelay, isNetworkError } from 'axios-retry';

import { createAdapter } from './adapter';

const RETRY_COUNT = 2;
const RETRY_DELAY_FACTOR_MS = 200;

export const createAuthorizationHeader = (token) => `Bearer ${token}`;

/** A request with `isAnonymous: true` in its configuration is sent without the session token. */
export function createApiClient({ apiUrl, httpAdapter, getToken, getLanguage, onSessionExpired }) {
  const client = axios.create({ baseURL: apiUrl, adapter: createAdapter(httpAdapter) });

  client.interceptors.request.use((config) => {
    const token = getToken();
    if (token && !config.isAnonymous) {
      config.headers.set('Authorization', createAuthorizationHeader(token), false);
    }
    config.headers.set('Accept-Language', getLanguage());
    return config;
  });

  client.interceptors.response.use(undefined, async (error) => {
    // A late reply to an earlier session's request must not end the current session.
    const hasCurrentToken =
      error.config?.headers.get('Authorization') === createAuthorizationHeader(getToken());
    if (hasCurrentToken && error.response?.data?.error?.code === 'unauthenticated') {
      await onSessionExpired(error.response.data.error);
    }
    throw error;
  });

  axiosRetry(client, {
    retries: RETRY_COUNT,
    retryCondition: isNetworkError,
    retryDelay: (retryCount) => exponentialDelay(retryCount, undefined, RETRY_DELAY_FACTOR_MS),
  });

  return client;
}

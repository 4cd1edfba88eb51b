import { AxiosError, HttpStatusCode } from 'axios';
import { File } from 'expo-file-system';

import { createAdapter } from './api/adapter';

// A native download discards the body of an error response, which holds the API's error code.
const ERROR_CODES_BY_STATUS = {
  [HttpStatusCode.Forbidden]: 'comic_taken_down',
  [HttpStatusCode.NotFound]: 'not_found',
  [HttpStatusCode.Conflict]: 'comic_not_finished',
  [HttpStatusCode.TooManyRequests]: 'rate_limited',
  [HttpStatusCode.ServiceUnavailable]: 'server_busy',
};

// expo-file-system documents that the message holds the status, and has no field for it.
const STATUS_PATTERN = /response has status:? (\d{3})/;

function convertNativeError({ message }, config) {
  const status = Number(STATUS_PATTERN.exec(message)?.[1]);
  if (!status) return new AxiosError(message, AxiosError.ERR_NETWORK, config);
  const data = { error: { code: ERROR_CODES_BY_STATUS[status] } };
  const response = { status, data, headers: {}, config };
  return new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/**
 * Downloads `url` into `file` in native code, so that the body never enters JavaScript. As an
 * adapter of `apiClient`, it has the headers, timeout, retries and errors of any other request.
 */
export async function downloadToFile(file, { apiClient, url, signal }) {
  async function sendRequest(config) {
    await File.downloadFileAsync(apiClient.getUri(config), file, {
      headers: config.headers.toJSON(),
      // On Android a failed attempt leaves a partial file.
      idempotent: true,
      signal: config.signal,
      onProgress: config.onDownloadProgress,
    }).catch((error) => {
      throw convertNativeError(error, config);
    });
    return { status: HttpStatusCode.Ok, data: null, headers: {}, config };
  }

  try {
    await apiClient.get(url, { adapter: createAdapter(sendRequest), signal });
  } catch (error) {
    // Only the body of a 401 says how the session has ended, so an ordinary request fetches one.
    if (error.response?.status === HttpStatusCode.Unauthorized) await apiClient.get('/account');
    throw error;
  }
}

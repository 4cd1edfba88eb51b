import { AxiosError, AxiosHeaders, getAdapter } from 'axios';

const IDLE_TIMEOUT_MS = 15_000;

/**
 * Aborts a request that makes no progress. On Android, axios's own `timeout` limits the whole
 * transfer and is reported as a network error.
 */
async function sendWithIdleTimeout(sendRequest, config) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timer;

  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  }

  const watchProgress = (listener) => (event) => {
    restartTimer();
    listener?.(event);
  };

  config.signal?.addEventListener('abort', abortRequest);
  restartTimer();
  try {
    return await sendRequest({
      ...config,
      signal: controller.signal,
      onUploadProgress: watchProgress(config.onUploadProgress),
      onDownloadProgress: watchProgress(config.onDownloadProgress),
    });
  } catch (error) {
    if (controller.signal.aborted && !config.signal?.aborted) {
      const message = `The request made no progress for ${IDLE_TIMEOUT_MS} ms.`;
      throw new AxiosError(message, AxiosError.ECONNABORTED, config);
    }
    // A retry sends `error.config`, which needs the caller's signal and listeners.
    error.config = config;
    throw error;
  } finally {
    clearTimeout(timer);
    config.signal?.removeEventListener('abort', abortRequest);
  }
}

/** Wraps `httpAdapter` with the idle timeout, and refuses a reply that is not the API's. */
export function createAdapter(httpAdapter = getAdapter('xhr')) {
  return async function sendRequest(config) {
    const response = await sendWithIdleTimeout(httpAdapter, config);
    // A captive portal answers any request with its login page and the status 200.
    const contentType = AxiosHeaders.from(response.headers).get('Content-Type');
    if (contentType?.startsWith('text/')) {
      const message = `The response has the Content-Type "${contentType}".`;
      throw new AxiosError(message, AxiosError.ERR_NETWORK, config);
    }
    return response;
  };
}

// A print-quality page has several megabytes, which a slow network cannot deliver in the usual 15 s.
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** An error's body is JSON, whose code selects the message and can end the session. */
function parseErrorBody(body, headers) {
  const isJson = headers.get('Content-Type')?.startsWith('application/json');
  return isJson ? JSON.parse(new TextDecoder().decode(body)) : body;
}

/** Returns the body of a successful response. An error status rejects, as in any API call. */
export async function downloadBytes(apiClient, url, signal) {
  const { data } = await apiClient.get(url, {
    responseType: 'arraybuffer',
    transformResponse: parseErrorBody,
    timeout: DOWNLOAD_TIMEOUT_MS,
    signal,
  });
  return new Uint8Array(data);
}

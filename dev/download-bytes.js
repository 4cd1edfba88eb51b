/** An error's body is JSON, whose code selects the message and can end the session. */
function parseErrorBody(body, headers) {
  const isJson = headers.get('Content-Type')?.startsWith('application/json');
  return isJson ? JSON.parse(new TextDecoder().decode(body)) : body;
}

/** Stands in for the native download: returns the response's body, once its header is valid. */
export async function downloadBytes({ apiClient, url, signal, validateHeader }) {
  const { data } = await apiClient.get(url, {
    responseType: 'arraybuffer',
    transformResponse: parseErrorBody,
    signal,
  });
  const bytes = new Uint8Array(data);
  validateHeader((byteCount) => bytes.subarray(0, byteCount));
  return bytes;
}

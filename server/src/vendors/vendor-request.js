/** A purchase makes up to three requests in a row, inside the app's 15 s timeout. */
export const VENDOR_TIMEOUT_MS = 4000;

/** Returns `{ ok, status, body }` for any status. `body` is empty unless the response is JSON. */
export async function requestJson(url, options) {
  const response = await fetch(url, { ...options, signal: AbortSignal.timeout(VENDOR_TIMEOUT_MS) });
  const text = await response.text();
  const isJson = text !== '' && response.headers.get('Content-Type')?.includes('json');
  return { ok: response.ok, status: response.status, body: isJson ? JSON.parse(text) : {} };
}

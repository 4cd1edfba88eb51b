import { isNil, omitBy } from 'es-toolkit';
import { Agent, request } from 'undici';
import { ModelRefusalError, ModelResponseError, ModelUnavailableError } from './model-errors.js';
import { parseJson } from '../../infrastructure/parse-json.js';

const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;
const RETRYABLE_CLIENT_STATUSES = [408, 429];
const REFUSAL_CODES = [
  'moderation_blocked',
  'content_policy_violation',
  'image_content_policy_violation',
  'content_filter',
  'contentFilter',
];

// The default 300 s limits would cut a slow render short, so the abort signal is the only timeout.
// This agent follows no redirect: photos go to the configured server and nowhere else.
const dispatcher = new Agent({
  headersTimeout: 0,
  bodyTimeout: 0,
  maxResponseSize: MAX_RESPONSE_BYTES,
});

/** Adds the model name and the operator's overrides to `fields`. A null override removes a field. */
export function buildRequestFields({ name, fieldOverrides }, fields) {
  return omitBy({ model: name, ...fields, ...fieldOverrides }, isNil);
}

/** POSTs to `path` below the configured URL and returns the parsed JSON body. */
export async function postModelRequest(configuration, { path, ...options }) {
  const { status, text } = await sendRequest(configuration, path, options);
  const body = parseJson(text);
  const refusalCode = [body?.error?.code, body?.code].find((code) => REFUSAL_CODES.includes(code));
  if (refusalCode) throw new ModelRefusalError(`POST ${path} was refused with ${refusalCode}`);
  if (status >= 300) throw createStatusError(path, status, body);
  if (!body) throw new ModelResponseError(`POST ${path} returned a body that is not JSON`);
  return body;
}

async function sendRequest({ url, key, timeoutMs }, path, { headers, body, signal }) {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await request(url + path, {
      method: 'POST',
      headers: { ...headers, ...(key && { authorization: `Bearer ${key}` }) },
      body,
      dispatcher,
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    });
    return { status: response.statusCode, text: await response.body.text() };
  } catch (error) {
    if (signal?.aborted) throw new ModelUnavailableError(`POST ${path} was aborted by the caller`);
    const isTimeout = timeoutSignal.aborted;
    const reason = isTimeout ? `timeout of ${timeoutMs} ms` : (error.code ?? error.name);
    throw new ModelUnavailableError(`POST ${path} failed: ${reason}`, { isTimeout });
  }
}

// Servers quote the prompt in their error messages, so only identifiers are reported.
function createStatusError(path, status, body) {
  const identifiers = [body?.error?.type, body?.error?.code, body?.error?.param].filter(
    (value) => typeof value === 'string' && /^[\w.[\]-]{1,48}$/.test(value),
  );
  const message = [`POST ${path} returned status ${status}`, ...identifiers].join(', ');
  const isRetryable = status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
  return isRetryable
    ? new ModelUnavailableError(message, { status })
    : new ModelResponseError(message);
}

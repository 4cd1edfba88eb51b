import { setTimeout as sleep } from 'node:timers/promises';
import { clamp, isNil, omitBy } from 'es-toolkit';
import { Agent, request } from 'undici';
import { parseJson } from '../../infrastructure/parse-json.js';
import {
  createAbortError,
  ModelRefusalError,
  ModelResponseError,
  ModelUnavailableError,
} from './model-errors.js';
import { getSettingAdvice } from './setting-advice.js';

const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;
const RETRYABLE_CLIENT_STATUSES = [408, 429];
const BUSY_STATUSES = [429, 503];
const MIN_RETRY_DELAY_MS = 100;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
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

/** Adds the model name and the configured overrides to `fields`. A null override removes a field. */
export function buildRequestFields({ name, fieldOverrides }, fields) {
  return omitBy({ model: name, ...fields, ...fieldOverrides }, isNil);
}

/**
 * POSTs to `path` below the configured URL and returns the parsed JSON body. While the server
 * answers with Retry-After, it calls `onBusy`, waits and sends the request again.
 */
export async function postModelRequest(configuration, { onBusy, ...options }) {
  for (;;) {
    const response = await sendRequest(configuration, { method: 'POST', ...options });
    const delayMs = getRetryDelay(response);
    if (delayMs === undefined) return parseResponse(configuration, options.path, response);
    await onBusy?.();
    await sleep(delayMs, undefined, { signal: options.signal }).catch(() => {
      throw createAbortError();
    });
  }
}

/** Resolves to { status, retryAfter, text } for any status. */
export async function sendRequest(configuration, { method, path, headers, body, signal }) {
  const { url, key, timeoutMs, settingPrefix } = configuration;
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await request(url + path, {
      method,
      headers: { ...headers, ...(key && { authorization: `Bearer ${key}` }) },
      body,
      dispatcher,
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    });
    return {
      status: response.statusCode,
      retryAfter: response.headers['retry-after'],
      text: await response.body.text(),
    };
  } catch (error) {
    if (signal?.aborted) throw createAbortError();
    const isTimeout = timeoutSignal.aborted;
    const reason = isTimeout
      ? `timeout of ${timeoutMs} ms. Check ${settingPrefix}_URL and ${settingPrefix}_TIMEOUT_SECONDS`
      : `${error.code ?? error.name}. ${getSettingAdvice(configuration)}`;
    throw new ModelUnavailableError(`${method} ${path} failed: ${reason}`, { isTimeout });
  }
}

// Retry-After is a number of seconds or an HTTP date.
function getRetryDelay({ status, retryAfter }) {
  if (!BUSY_STATUSES.includes(status) || !retryAfter) return undefined;
  const seconds = Number(retryAfter);
  const delayMs = Number.isNaN(seconds) ? Date.parse(retryAfter) - Date.now() : seconds * 1000;
  return Number.isNaN(delayMs) ? undefined : clamp(delayMs, MIN_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
}

function parseResponse(configuration, path, { status, text }) {
  const body = parseJson(text);
  const details = { status, responseText: text };
  const refusalCode = [body?.error?.code, body?.code].find((code) => REFUSAL_CODES.includes(code));
  if (refusalCode) {
    throw new ModelRefusalError(`POST ${path} was refused with ${refusalCode}`, details);
  }
  if (status < 300 && body) return body;

  const result = status < 300 ? 'a body that is not JSON' : describeStatus(status, body);
  const message = `POST ${path} returned ${result}. ${getSettingAdvice(configuration, status)}`;
  const isRetryable = status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
  throw isRetryable
    ? new ModelUnavailableError(message, details)
    : new ModelResponseError(message, details);
}

// Servers quote the prompt in their error messages, so only identifiers are reported.
function describeStatus(status, body) {
  const identifiers = [body?.error?.type, body?.error?.code, body?.error?.param].filter(
    (value) => typeof value === 'string' && /^[\w.[\]-]{1,48}$/.test(value),
  );
  return [`status ${status}`, ...identifiers].join(', ');
}

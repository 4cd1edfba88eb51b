import express from 'express';

const BODY_LIMIT = '32kb';

export const parseForm = [
  express.urlencoded({ limit: BODY_LIMIT }),
  express.json({ limit: BODY_LIMIT }),
];

/** The field `name` of a form or a query. A missing or repeated field is empty. */
export function getTextField(fields, name) {
  return typeof fields?.[name] === 'string' ? fields[name] : '';
}

/** Such as "in 5 minutes". */
function formatWaitTime(seconds, language) {
  const minutes = Math.ceil(seconds / 60);
  const [value, unit] = minutes > 90 ? [Math.ceil(minutes / 60), 'hour'] : [minutes, 'minute'];
  return new Intl.RelativeTimeFormat(language).format(value, unit);
}

/**
 * Prepares `response` for a form that a rate limit refused, and returns the wait to show.
 * Throws any other `error` again.
 */
export function handleRateLimitError(error, response, language) {
  if (error.code !== 'rate_limited') throw error;
  response.status(429).set('Retry-After', String(error.retryAfterSeconds));
  return formatWaitTime(error.retryAfterSeconds, language);
}

/* eslint max-params: ['error', 4] -- Express identifies an error handler by its four parameters. */
import { error as validatorErrors } from 'express-openapi-validator';
import { ApiError } from './api-error.js';

const CODES_BY_STATUS = { 401: 'unauthenticated', 404: 'not_found', 413: 'payload_too_large' };

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  // The validator and the body parsers set a 4xx status on their errors.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(
      error.status,
      CODES_BY_STATUS[error.status] ?? 'invalid_request',
      error.message,
    );
  }
  return new ApiError(500, 'internal_error', 'The server failed. Retry the request.');
}

/** The validator reports a failed session lookup as 401, and a malformed multipart body as 500. */
export function correctValidatorError(error, request, response, next) {
  if (request.sessionLookupError) return next(request.sessionLookupError);
  const isMalformedUpload =
    request.is('multipart') && error instanceof validatorErrors.InternalServerError;
  next(isMalformedUpload ? new ApiError(400, 'invalid_request', error.message) : error);
}

export function createErrorHandler(logger) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const apiError = convertToApiError(error);
    const { status, code, message, details, retryAfterSeconds } = apiError;
    if (status >= 500) logger.error({ error, route: request.route?.path }, 'Request failed');
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response
      .status(status)
      .set('Cache-Control', 'no-store')
      .json({ error: { code, message, ...details } });
  };
}

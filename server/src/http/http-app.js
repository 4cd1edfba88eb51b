import express from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';
import helmet from 'helmet';
import { OPENAPI_PATH, PHOTO_LIMITS } from './api-contract.js';
import { ApiError } from './api-error.js';
import { getClientAddress } from './client-address.js';
import { correctValidatorError, createErrorHandler } from './error-handler.js';
import { normalizeTextFields } from './normalize-text-fields.js';
import { createRequestLogger } from './request-logger.js';

const PRIVATE_PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function createValidator({ authenticateRequest, validateResponses = false }) {
  return createOpenApiValidator({
    apiSpec: OPENAPI_PATH,
    validateResponses,
    validateSecurity: { handlers: { bearerToken: authenticateRequest } },
    fileUploader: {
      limits: { fileSize: PHOTO_LIMITS.maxBytes, files: 1, fields: 2, fieldSize: 16_000 },
    },
  });
}

/**
 * `apiRouters` sit behind the validator of openapi.yaml; `webRouters` serve static files and web
 * pages.
 */
export function createHttpApp(context, options) {
  const { middleware = [], webRouters, apiRouters } = options;
  const { configuration, database, logger, rateLimiter } = context;
  const app = express();
  app.set('trust proxy', configuration.trustedProxyCount ?? PRIVATE_PROXY_RANGES);
  app.use(createRequestLogger(logger), helmet(), ...middleware);

  // Monitors send HEAD and query parameters, which the validator would refuse.
  app.get('/health', async (request, response) => {
    await database.raw('select 1');
    response.json({ status: 'ok' });
  });

  app.use(webRouters);

  // The validator buffers an upload, so its rate limit comes first.
  app.post(['/photos', '/photos/detect'], async (request, response, next) => {
    const refundCall = await rateLimiter.consumeLimit('photoByAddress', getClientAddress(request));
    response.on('finish', () => response.statusCode >= 500 && refundCall());
    next();
  });
  app.use(express.json({ limit: '64kb' }), express.urlencoded({ limit: '16kb' }));
  app.use(normalizeTextFields, createValidator(options), correctValidatorError);

  app.use(apiRouters);
  app.use(() => {
    throw new ApiError(404, 'not_found', 'No route matches the request.');
  });
  app.use(createErrorHandler(logger));
  return app;
}

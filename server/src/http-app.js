import express from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';
import helmet from 'helmet';
import { createAccountsRouter } from './accounts/routes.js';
import { createBearerTokenHandler } from './accounts/sessions.js';
import { createAnalyticsRouter } from './analytics/routes.js';
import { createCatalogArtRouter, createCatalogRouter } from './catalog/routes.js';
import { createComicsRouter } from './comics/routes.js';
import { OPENAPI_PATH, PHOTO_LIMITS } from './infrastructure/api-contract.js';
import { ApiError } from './infrastructure/api-error.js';
import { getClientAddress } from './infrastructure/client-address.js';
import { correctValidatorError, createErrorHandler } from './infrastructure/error-handler.js';
import { normalizeTextFields } from './infrastructure/normalize-text.js';
import { createRequestLogger } from './infrastructure/request-logger.js';
import { createNotificationsRouter } from './notifications/routes.js';
import { createPhotosRouter } from './photos/routes.js';
import { createPrintingRouter } from './printing/routes.js';
import { createLinkPageRouter, createSharingRouter } from './sharing/routes.js';
import { createSubscriptionsRouter } from './subscriptions/routes.js';

function createValidator(context, validateResponses) {
  return createOpenApiValidator({
    apiSpec: OPENAPI_PATH,
    validateResponses,
    validateSecurity: { handlers: { bearerToken: createBearerTokenHandler(context) } },
    fileUploader: {
      limits: { fileSize: PHOTO_LIMITS.maxBytes, files: 1, fields: 2, fieldSize: 16_000 },
    },
  });
}

export function createHttpApp(context, { middleware = [], validateResponses = false }) {
  const { configuration, database, logger, rateLimiter } = context;
  const app = express();
  app.set('trust proxy', configuration.trustedProxyCount);
  app.use(createRequestLogger(logger), helmet(), ...middleware);

  // Monitors send HEAD and query parameters, which the validator would refuse.
  app.get('/health', async (request, response) => {
    await database.raw('select 1');
    response.json({ status: 'ok' });
  });

  // Static files and web pages are outside the JSON API that the validator describes.
  app.use(createCatalogArtRouter(), createLinkPageRouter(context));

  // The validator buffers an upload, so its rate limit comes first.
  app.post(['/photos', '/photos/detect'], async (request, response, next) => {
    await rateLimiter.consume('photoByAddress', getClientAddress(request));
    next();
  });
  app.use(express.json({ limit: '64kb' }), express.urlencoded({ limit: '16kb' }));
  app.use(normalizeTextFields, createValidator(context, validateResponses), correctValidatorError);

  app.use(
    createComicsRouter(context),
    createAccountsRouter(context),
    createCatalogRouter(),
    createPhotosRouter(context),
    createPrintingRouter(context),
    createSharingRouter(context),
    createSubscriptionsRouter(context),
    createNotificationsRouter(context),
    createAnalyticsRouter(context),
  );
  app.use(() => {
    throw new ApiError(404, 'not_found', 'No route matches the request.');
  });
  app.use(createErrorHandler(logger));
  return app;
}

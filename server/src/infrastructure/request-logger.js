import { pinoHttp } from 'pino-http';

/** Logs the route pattern and not the URL or headers, which can hold a link's slug or a token. */
export function createRequestLogger(logger) {
  const describeRequest = (request, response) => ({
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
  });
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    // An unchanged poll, once a second for each render, is not logged.
    customLogLevel: (request, response) => (response.statusCode === 304 ? 'silent' : 'info'),
    customSuccessObject: (request, response, { responseTime }) => ({
      ...describeRequest(request, response),
      responseTime,
    }),
    customErrorObject: describeRequest,
  });
}

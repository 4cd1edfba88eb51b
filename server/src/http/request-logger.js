import { pinoHttp } from 'pino-http';

// The URL and the headers can hold a link's slug or a token, so only the route pattern is logged.
function describeRequest({ method, route }, { statusCode }, { responseTime }) {
  return { method, route: route?.path, status: statusCode, durationMs: responseTime };
}

export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    // Each render is polled once a second, so an unchanged poll is not logged.
    customLogLevel: (request, response) => (response.statusCode === 304 ? 'silent' : 'info'),
    customSuccessObject: describeRequest,
    customErrorObject: (request, response) => describeRequest(request, response, {}),
  });
}

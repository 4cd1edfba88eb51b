/** Logs the route pattern and not the URL or headers, which can hold a link's slug or a token. */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const status = response.statusCode;
      // An unchanged poll, once a second for each render, is not worth a line.
      if (status === 304) return;
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        { method: request.method, route: request.route?.path, status, durationMs },
        'Request',
      );
    });
    next();
  };
}

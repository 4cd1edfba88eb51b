import { AxiosError, CanceledError } from 'axios';

import { getNetworkStateAsync } from './network';

class ErrorReply {
  constructor(status, code, details) {
    this.status = status;
    this.data = { error: { code, message: code, ...details } };
    this.headers = {};
  }
}

class TaggedReply {
  constructor(etag, data) {
    this.etag = etag;
    this.data = data;
  }
}

class AcceptedReply {
  constructor(data) {
    this.data = data;
  }
}

export const createErrorReply = (status, code, details) => new ErrorReply(status, code, details);

export function createRateLimitReply(retryAfterSeconds) {
  const reply = new ErrorReply(429, 'rate_limited');
  reply.headers['retry-after'] = String(retryAfterSeconds);
  return reply;
}

/** Responds with 304 without a body when the request's If-None-Match is `etag`. */
export const createTaggedReply = (etag, data) => new TaggedReply(etag, data);

/** Responds with status 202. */
export const createAcceptedReply = (data) => new AcceptedReply(data);

export const NETWORK_FAILURE = Symbol('network failure');

/** The login page of a Wi-Fi network, with the status 200. */
export const CAPTIVE_PORTAL_PAGE = Symbol('captive portal page');

const waitForAbort = (signal) =>
  new Promise((resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new CanceledError())),
  );

const matchesRoute = (request, route) =>
  new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(`${request.method} ${request.path}`);

const parseRequest = (config) => ({
  method: config.method.toUpperCase(),
  path: config.url,
  query: config.params,
  headers: config.headers.toJSON(),
  body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
});

/**
 * An axios adapter that responds from `handlers`, keyed like 'GET /comics/:id'. A handler is a
 * reply or a function from the request to a reply. A reply is a body, createErrorReply(...),
 * createTaggedReply(...), createAcceptedReply(...), NETWORK_FAILURE or CAPTIVE_PORTAL_PAGE.
 * The handler added last takes precedence, and a route without one responds with 404.
 */
export function createFakeApi(handlers) {
  const routes = Object.entries(handlers);
  const requests = [];

  async function getReply(request) {
    if (!(await getNetworkStateAsync()).isConnected) return NETWORK_FAILURE;
    requests.push(request);
    const match = routes.findLast(([route]) => matchesRoute(request, route));
    if (!match) return createErrorReply(404, 'not_found');
    const [, handler] = match;
    return typeof handler === 'function' ? handler(request) : handler;
  }

  async function httpAdapter(config) {
    const reply = await Promise.race([getReply(parseRequest(config)), waitForAbort(config.signal)]);
    if (reply === NETWORK_FAILURE) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (reply === CAPTIVE_PORTAL_PAGE) {
      const headers = { 'content-type': 'text/html; charset=utf-8' };
      return { status: 200, data: '<html>Log in</html>', headers, config };
    }
    if (reply instanceof ErrorReply) {
      throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, {
        ...reply,
        config,
      });
    }
    if (reply instanceof TaggedReply) {
      const isUnchanged = config.headers.get('If-None-Match') === reply.etag;
      const content = isUnchanged ? { status: 304, data: '' } : { status: 200, data: reply.data };
      if (!config.validateStatus(content.status)) throw new AxiosError('Request failed');
      return { ...content, headers: { etag: reply.etag }, config };
    }
    if (reply instanceof AcceptedReply) return { status: 202, ...reply, headers: {}, config };
    return { status: 200, data: reply, headers: {}, config };
  }

  return {
    httpAdapter,
    setHandler: (route, handler) => routes.push([route, handler]),
    getRequests: (route) => requests.filter((request) => matchesRoute(request, route)),
  };
}

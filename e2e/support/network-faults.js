import { API_URL } from './locations.js';

/** Changes the API's responses for one page. `path` is exact, and may have a query string. */
export function createNetworkFaults(page, consoleMonitor) {
  const interceptPath = (path, handler) =>
    page.route((url) => url.origin === API_URL && url.pathname === path, handler);

  return {
    /** Returns a function that lets the waiting requests, and later ones, fail with status 500. */
    async holdRequests(path) {
      let releaseRequests;
      const releasePromise = new Promise((resolve) => (releaseRequests = resolve));
      await interceptPath(path, (route) => releasePromise.then(() => fulfillWithError(route)));
      consoleMonitor.allowFailedRequests(500);
      return releaseRequests;
    },
    async failRequests(path) {
      (await this.holdRequests(path))();
    },
    goOffline() {
      consoleMonitor.allowFailedRequests('ERR_INTERNET_DISCONNECTED');
      return page.context().setOffline(true);
    },
    goOnline: () => page.context().setOffline(false),
  };
}

function fulfillWithError(route) {
  return route.fulfill({
    status: 500,
    headers: { 'Access-Control-Allow-Origin': '*' },
    json: { error: { code: 'internal_error', message: 'Simulated failure.' } },
  });
}

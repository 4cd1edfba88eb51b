import { API_URL } from './locations.js';

/** Changes the API's replies for one page. `path` is exact, and may have a query string. */
export function createNetworkFaults(page, consoleMonitor) {
  const interceptPath = (path, handler) =>
    page.route((url) => url.origin === API_URL && url.pathname === path, handler);

  return {
    /** Returns a function that lets the waiting requests, and later ones, fail with status 500. */
    async holdRequests(path) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      await interceptPath(path, (route) => released.then(() => fulfillWithError(route)));
      consoleMonitor.allowFailedRequests(500);
      return release;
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
    json: { error: { code: 'internal_error', message: 'The test failed this request.' } },
  });
}

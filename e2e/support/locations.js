import { fileURLToPath } from 'node:url';

export const resolveProjectPath = (path) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const APP_DIRECTORY = resolveProjectPath('e2e/output/app');
export const SCREENSHOT_DIRECTORY = resolveProjectPath('e2e/output/screenshots');

// The browser maps both origins to free loopback ports (browser-options.js). The dev entry looks
// for the API on port 3000 of its own host, so the build holds no address that could go stale.
// A name under .localhost is a secure context, which the Cache API and the clipboard require.
export const APP_URL = 'http://panelkin.localhost:8081';
export const API_URL = 'http://panelkin.localhost:3000';

// An empty page on the app's origin.
export const BLANK_PATH = '/blank';

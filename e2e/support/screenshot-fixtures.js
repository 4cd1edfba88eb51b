import { join } from 'node:path';

import { TEST_PASSWORD } from '../../server/dev/test-logins.js';
import { createUserClient } from '../../server/test/support/api-client.js';
import { test as base } from './fixtures.js';
import { SCREENSHOT_DIRECTORY } from './locations.js';
import { createNetworkFaults } from './network-faults.js';
import { createScreenCapture } from './screen-capture.js';
import { readCatalogText } from './translations.js';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

// Each variant is one of the app's languages and the width of a viewport.
const VARIANTS = (process.env.SCREENSHOT_VARIANTS ?? 'en-390,en-320,de-390,de-320').split(',');
const LANGUAGES = new Set(VARIANTS.map((variant) => variant.split('-')[0]));

const listViewports = (locale) =>
  VIEWPORTS.filter(({ width }) => VARIANTS.includes(`${locale}-${width}`));

const test = base.extend({
  captureScreen: [
    async ({ page, locale, consoleMonitor }, use) => {
      // Reanimated reports the browser setting that playwright.config.js turns on for this project.
      consoleMonitor.allowMessages(/^warning: \[Reanimated\] Reduced motion setting is enabled/);
      const outputDirectory = join(SCREENSHOT_DIRECTORY, locale);
      await use(createScreenCapture(page, outputDirectory, listViewports(locale)));
    },
    { auto: true },
  ],

  catalogText: ({ locale }, use) => use(readCatalogText(locale)),

  network: ({ page, consoleMonitor }, use) => use(createNetworkFaults(page, consoleMonitor)),

  /** `logIn(name)` returns the API client of the test login `<name>@panelkin.test`. */
  logIn: ({ apiServer, request }, use) =>
    use(async (name) => {
      const data = { email: `${name}@panelkin.test`, password: TEST_PASSWORD };
      const response = await request.post(`${apiServer.url}/auth/login`, { data });
      return createUserClient(apiServer.url, await response.json());
    }),
});

/** Declares the test once for each language. */
export function testInEachLanguage(title, body) {
  for (const locale of LANGUAGES) {
    const [viewport] = listViewports(locale);
    if (!viewport) throw new Error(`SCREENSHOT_VARIANTS must give ${locale} the width 320 or 390.`);
    test.describe(locale, () => {
      test.use({ locale, viewport });
      test(title, body);
    });
  }
}

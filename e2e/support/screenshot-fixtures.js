import { join } from 'node:path';

import { TEST_PASSWORD } from '../../server/dev/test-logins.js';
import { createUserClient } from '../../server/test/support/api-client.js';
import { test as base } from './fixtures.js';
import { SCREENSHOT_DIRECTORY } from './locations.js';
import { createNetworkFaults } from './network-faults.js';
import { createScreenCapture } from './screen-capture.js';

const LANGUAGES = ['en', 'de'];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

/** SCREENSHOT_VARIANTS, such as `en-390,de-320`, limits a run to these languages and widths. */
function listViewports(locale) {
  const variants = process.env.SCREENSHOT_VARIANTS?.split(',');
  return VIEWPORTS.filter(({ width }) => !variants || variants.includes(`${locale}-${width}`));
}

export const test = base.extend({
  capture: [
    async ({ page, locale, consoleMonitor }, use) => {
      // Reanimated reports the browser setting that playwright.config.js turns on for this project.
      consoleMonitor.allowMessages(/^warning: \[Reanimated\] Reduced motion setting is enabled/);
      const outputDirectory = join(SCREENSHOT_DIRECTORY, locale);
      await use(createScreenCapture(page, outputDirectory, listViewports(locale)));
    },
    { auto: true },
  ],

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
    if (!viewport) continue;
    test.describe(locale, () => {
      test.use({ locale, viewport });
      test(title, body);
    });
  }
}

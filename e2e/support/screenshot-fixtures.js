import { join } from 'node:path';

import { TEST_PASSWORD } from '../../server/dev/test-logins.js';
import { createUserClient } from '../../server/test/support/api-client.js';
import { test as base } from './fixtures.js';
import { SCREENSHOT_DIRECTORY } from './locations.js';
import { createNetworkFaults } from './network-faults.js';
import { createScreenCapture } from './screen-capture.js';

const LANGUAGES = ['en', 'de'];

export const test = base.extend({
  capture: [
    async ({ page, locale, consoleMonitor }, use) => {
      // Reanimated reports the browser setting that playwright.config.js turns on for this project.
      consoleMonitor.allowMessages(/^warning: \[Reanimated\] Reduced motion setting is enabled/);
      await use(createScreenCapture(page, join(SCREENSHOT_DIRECTORY, locale)));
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
    test.describe(locale, () => {
      test.use({ locale });
      test(title, body);
    });
  }
}

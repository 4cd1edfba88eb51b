import { test as base, expect } from '@playwright/test';

import { signUp } from '../../server/test/support/api-client.js';
import { startApiServer } from './api-server.js';
import { createAppDriver } from './app-driver.js';
import { startAppServer } from './app-server.js';
import { createLaunchOptions } from './browser-options.js';
import { monitorConsole } from './console-monitor.js';
import { createFakeModelControl } from './fake-models.js';
import { API_URL, APP_URL } from './locations.js';
import { createTranslator } from './translations.js';

const SERVER_START_TIMEOUT_MS = 180_000;

const SERVER_OPTIONS = { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS };

async function provideServer(server, use) {
  await use(server);
  await server.stopServer();
}

export const test = base.extend({
  /** Environment variables for the server's dev entry. */
  serverSettings: [{}, { scope: 'worker', option: true }],

  apiServer: [
    async ({ serverSettings }, use) => provideServer(await startApiServer(serverSettings), use),
    SERVER_OPTIONS,
  ],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
  appServer: [async ({}, use) => provideServer(await startAppServer(), use), SERVER_OPTIONS],

  launchOptions: [
    ({ apiServer, appServer }, use) =>
      use(
        createLaunchOptions([
          [API_URL, apiServer.url],
          [APP_URL, appServer.url],
        ]),
      ),
    { scope: 'worker' },
  ],

  consoleMonitor: [
    async ({ context }, use) => {
      const monitor = monitorConsole(context);
      await use(monitor);
      expect(monitor.listUnexpectedMessages(), 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  async fakeModels({ apiServer }, use) {
    const fakeModels = createFakeModelControl(apiServer.fakeModelUrl);
    await use(fakeModels);
    await fakeModels.clearRules();
  },

  /** The API client of a new account with two free credits, which has allowed drawing with AI. */
  async user({ apiServer, page }, use) {
    const user = await signUp(apiServer.url);
    await user.request.patch('/account').send({ hasAiConsent: true }).expect(200);
    await use(user);
    // An open app would log a 401 after the deletion.
    await page.goto('about:blank');
    // Deleting the account ends its renders, which would otherwise match the next test's rules.
    await user.request.delete('/account').expect(204);
  },

  t: async ({ locale }, use) => use(await createTranslator(locale)),

  async app({ page, t, appServer }, use) {
    await use(createAppDriver({ page, t, appServer }));
  },
});

export { expect };

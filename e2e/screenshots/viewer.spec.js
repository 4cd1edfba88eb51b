import { randomUUID } from 'node:crypto';

import {
  chooseComicAction,
  openComic,
  openComicMenu,
  pressDialogButton,
} from '../support/library-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

testInEachLanguage(
  'shows a finished comic',
  async ({ app, t, captureScreen, user, locale, network, fakeModels }) => {
    const comic = await user.renderComic({ captionLang: locale });
    await app.launchApp({ user });
    await openComic(app, comic);
    await captureScreen('viewer-page');
    await network.goOffline();
    await captureScreen('viewer-offline');
    await network.goOnline();

    await openComicMenu(app);
    await captureScreen('viewer-action-sheet');
    await app.getButton(t('viewer:actions.rename')).last().click();
    await app.getByRole('textbox', t('viewer:rename.label')).waitFor();
    await captureScreen('viewer-rename-dialog');
    await pressDialogButton(app, t('cancel'));

    await chooseComicAction(app, t('delete'));
    await app.waitForText(t('viewer:deletion.title'));
    await captureScreen('viewer-delete-dialog');
    await pressDialogButton(app, t('cancel'));

    await app.getByRole('tab', t('viewer:modes.panels')).click();
    await captureScreen('viewer-panels');

    await fakeModels.addRule({ task: 'translation', action: 'hang' });
    await chooseComicAction(app, t('viewer:actions.translate'));
    await captureScreen('viewer-languages');
    await app.page.getByRole('radio', { checked: false }).first().click();
    await app.waitForText(t('viewer:updateProgress.translation'));
    await captureScreen('viewer-translating');
  },
);

testInEachLanguage('shows a refused comic', async ({ app, t, captureScreen, user, fakeModels }) => {
  await fakeModels.addRule({ task: 'script', action: 'refuse' });
  const comic = await user.renderComic();
  await app.launchApp({ user, path: `/comics/${comic.id}` });
  await app.waitForText(t('errors:unsafe'));
  await captureScreen('viewer-unsafe');
});

testInEachLanguage(
  'shows a comic that does not load',
  async ({ app, t, captureScreen, user, network, consoleMonitor }) => {
    const path = `/comics/${randomUUID()}`;
    const failRequests = await network.holdRequests(path);
    await app.launchApp({ user, path });
    await app.waitForLoadingState();
    await captureScreen('viewer-loading');

    failRequests();
    await app.waitForText(t('errorTitle'));
    await captureScreen('viewer-error');

    consoleMonitor.allowFailedRequests(404);
    await app.page.unrouteAll();
    await app.pressButton(t('retry'));
    await app.waitForText(t('viewer:missing.title'));
    await captureScreen('viewer-missing');
  },
);

testInEachLanguage('shows the viewer to a guest', async ({ app, t, captureScreen }) => {
  await app.launchApp({ path: `/comics/${randomUUID()}` });
  await app.waitForText(t('viewer:locked.title'));
  await captureScreen('viewer-signed-out');
});

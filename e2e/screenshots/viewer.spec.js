import { randomUUID } from 'node:crypto';

import {
  chooseComicAction,
  openComic,
  openComicMenu,
  pressDialogButton,
} from '../support/library-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

testInEachLanguage(
  'finished comic',
  async ({ app, t, capture, user, locale, network, fakeModels }) => {
    const comic = await user.renderComic({ captionLang: locale });
    await app.launch({ user });
    await openComic(app, comic);
    await capture('viewer-page');
    await network.goOffline();
    await capture('viewer-offline');
    await network.goOnline();

    await openComicMenu(app);
    await capture('viewer-action-sheet');
    await app.getButton(t('library:actions.rename')).last().click();
    await app.getByRole('textbox', t('library:rename.label')).waitFor();
    await capture('viewer-rename-dialog');
    await pressDialogButton(app, t('cancel'));

    await chooseComicAction(app, t('delete'));
    await app.waitForText(t('library:deletion.title'));
    await capture('viewer-delete-dialog');
    await pressDialogButton(app, t('cancel'));

    await app.getByRole('tab', t('library:modes.panels')).click();
    await capture('viewer-panels');

    await fakeModels.addRule({ task: 'translation', action: 'hang' });
    await chooseComicAction(app, t('library:actions.translate'));
    await capture('viewer-languages');
    await app.getByRole('radio', /^Japan/).click();
    await app.waitForText(t('library:updateProgress.translation'));
    await capture('viewer-translating');
  },
);

testInEachLanguage('refused comic', async ({ app, t, capture, user, fakeModels }) => {
  await fakeModels.addRule({ task: 'script', action: 'refuse' });
  const comic = await user.renderComic();
  await app.launch({ user, path: `/comics/${comic.id}` });
  await app.waitForText(t('errors:unsafe'));
  await capture('viewer-unsafe');
});

testInEachLanguage(
  'comic that does not load',
  async ({ app, t, capture, user, network, consoleMonitor }) => {
    const path = `/comics/${randomUUID()}`;
    const failRequests = await network.holdRequests(path);
    await app.launch({ user, path });
    await app.waitForLoadingState();
    await capture('viewer-loading');

    failRequests();
    await app.waitForText(t('errorTitle'));
    await capture('viewer-error');

    consoleMonitor.allowFailedRequests(404);
    await app.page.unrouteAll();
    await app.pressButton(t('retry'));
    await app.waitForText(t('library:missing.title'));
    await capture('viewer-missing');
  },
);

testInEachLanguage('comic opened by a guest', async ({ app, t, capture }) => {
  await app.launch({ path: `/comics/${randomUUID()}` });
  await app.waitForText(t('library:locked.title'));
  await capture('viewer-signed-out');
});

testInEachLanguage('link page', async ({ page, capture, user, locale, consoleMonitor }) => {
  const comic = await user.renderComic({ captionLang: locale, subjectNames: ['Eileen'] });
  const { body: link } = await user.request.post(`/comics/${comic.id}/share`);
  await page.goto(link.url);
  await capture('link-page');
  await capture('link-page-end', { isScrolledToEnd: true });
  await page.goto(`${link.url}/report`);
  await capture('link-page-report');

  consoleMonitor.allowFailedRequests(410);
  await user.request.delete(`/comics/${comic.id}/share`);
  await page.goto(link.url);
  await capture('link-page-revoked');
});

import {
  getPanelCountOption,
  launchOnOptions,
  pressNext,
  seedCharacters,
} from '../support/create-flow.js';
import { openComic } from '../support/library-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';
import { editScriptText, previewScript } from '../support/script-flow.js';

testInEachLanguage(
  'shows a sequel and its script preview',
  async ({ app, t, captureScreen, user, locale, fakeModels, consoleMonitor }) => {
    consoleMonitor.allowFailedRequests(422);
    const comic = await seedCharacters(user, { captionLang: locale });
    await app.launchApp({ user });
    await openComic(app, comic);
    await app.pressButton(t('viewer:actions.nextEpisode'));
    await captureScreen('story-sequel');
    await pressNext(app);

    await fakeModels.addRule({ task: 'script', action: 'hang', times: 1 });
    await app.pressButton(t('create:script.preview'));
    await app.waitForText(t('create:script.writing'));
    await captureScreen('script-writing');
    await fakeModels.releaseRequest();
    await app.waitForText(t('create:script.hint'));
    await captureScreen('script');
    await captureScreen('script-end', { isScrolledToEnd: true });

    await app.pressButton(t('create:script.rewrite.submit'));
    await app.waitForText(t('create:script.version', { number: 2, total: 2 }));
    const captionLabel = t('create:script.captionLabel', { number: 1 });
    await editScriptText(app, captionLabel, 'Rex 𒀀');
    await app.waitForText(t('create:script.invalidPanel', { number: 1 }));
    await captureScreen('script-invalid');
    await app.fillField(captionLabel, 'Rex!');

    await app.pressButton(t('back'));
    await captureScreen('options-script', { isScrolledToEnd: true });
    await getPanelCountOption(app, 6).click();
    await captureScreen('options-script-dropped');

    await fakeModels.addRule({ task: 'safety', action: 'unsafe' });
    await app.pressButton(t('create:script.preview'));
    await app.waitForText(t('create:script.failedTitle'));
    await captureScreen('script-refused');
  },
);

testInEachLanguage(
  'asks before a sequel replaces the draft',
  async ({ app, t, captureScreen, user }) => {
    const comic = await user.renderComic();
    await launchOnOptions(app, user);
    await app.openRoute('Viewer', { comicId: comic.id });
    await app.pressButton(t('viewer:actions.nextEpisode'));
    await app.waitForText(t('create:replaceDraft.title'));
    await captureScreen('viewer-replace-draft-dialog');
  },
);

testInEachLanguage('shows script text that overflows', async ({ app, t, captureScreen, user }) => {
  await launchOnOptions(app, user);
  await getPanelCountOption(app, 16).click();
  await previewScript(app);
  await editScriptText(app, t('create:script.captionLabel', { number: 1 }), 'WWWWWWWW '.repeat(10));
  const message = app.getText(t('create:script.overflow', { number: 1 }));
  await message.scrollIntoViewIfNeeded();
  await captureScreen('script-overflow');
});

import { getPanelCountOption, pressNext, seedCharacters } from '../support/create-flow.js';
import { openComic } from '../support/library-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';
import { editWords } from '../support/script-flow.js';

testInEachLanguage(
  'sequel and script',
  async ({ app, t, capture, user, fakeModels, consoleMonitor }) => {
    consoleMonitor.allowFailedRequests(422);
    const comic = await seedCharacters(user);
    await app.launch({ user });
    await openComic(app, comic);
    await app.pressButton(t('library:actions.nextEpisode'));
    await capture('story-sequel');
    await pressNext(app);

    await fakeModels.addRule({ task: 'script', action: 'hang', times: 1 });
    await app.pressButton(t('create:script.preview'));
    await app.waitForText(t('create:script.writing'));
    await capture('script-writing');
    await fakeModels.releaseRequest();
    await app.waitForText(t('create:script.hint'));
    await capture('script');
    await capture('script-end', { isScrolledToEnd: true });

    await app.pressButton(t('create:script.rewrite.submit'));
    await app.waitForText(t('create:script.version', { number: 2, total: 2 }));
    const captionLabel = t('create:script.captionLabel', { number: 1 });
    await editWords(app, captionLabel, 'Rex 𒀀');
    await capture('script-invalid');
    await app.fillField(captionLabel, 'Rex!');

    await app.pressButton(t('back'));
    await capture('options-script', { isScrolledToEnd: true });
    await getPanelCountOption(app, 6).click();
    await capture('options-script-dropped');

    await fakeModels.addRule({ task: 'safety', action: 'unsafe' });
    await app.pressButton(t('create:script.preview'));
    await app.waitForText(t('create:script.failedTitle'));
    await capture('script-refused');
  },
);

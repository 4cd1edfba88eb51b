import { openComic, pressDialogButton } from '../support/library-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

const waitForPanel = (app, number, total) =>
  app.waitForText(app.t('create:rendering.stages.drawing', { number, total }));

testInEachLanguage(
  'shows a render and its cancellation',
  async ({ app, t, captureScreen, user, fakeModels, locale, network }) => {
    await fakeModels.addRule({ task: 'script', action: 'hang' });
    await fakeModels.holdPanels(2);
    const comic = await user.startComic({ captionLang: locale });
    await app.launchApp({ user });
    await openComic(app, comic);
    await app.waitForText(t('create:rendering.stages.writing'));
    await captureScreen('rendering-writing');

    await fakeModels.releaseRequest();
    await waitForPanel(app, 3, 4);
    await captureScreen('rendering');
    await network.goOffline();
    await captureScreen('rendering-offline');
    await network.goOnline();

    await app.pressButton(t('cancel'));
    await captureScreen('rendering-cancel-dialog');
    await pressDialogButton(app, t('create:rendering.cancel.confirm'));
    await app.waitForText(t('viewer:outcomes.canceled.title'));
    await app.getText(t('create:rendering.cancel.freeDone')).waitFor({ state: 'hidden' });
    await captureScreen('viewer-canceled');
  },
);

testInEachLanguage(
  'shows a render with a failed panel',
  async ({ app, t, captureScreen, user, fakeModels, locale }) => {
    await fakeModels.addRule({ task: 'image', action: 'no-image', skip: 1, times: 2 });
    await fakeModels.holdPanels(4);
    const { id } = await user.startComic({ captionLang: locale, panelCount: 9, styleId: 'anime' });
    const comic = await user.waitForComic(id, ({ panelsDone }) => panelsDone === 2);
    await app.launchApp({ user });
    await app.waitForText(t('catalog:home.activeComic.rendering', { number: 4, total: 9 }));
    await captureScreen('home-rendering');

    await app.pressItem(comic.title);
    await waitForPanel(app, 4, 9);
    await captureScreen('rendering-failed-panel');
  },
);

testInEachLanguage(
  'shows a queued render',
  async ({ app, t, captureScreen, user, fakeModels, locale }) => {
    // The server writes one script of a user at a time.
    await fakeModels.addRule({ task: 'script', action: 'hang' });
    await user.startComic({ captionLang: locale });
    const comic = await user.startComic({ captionLang: locale, templateId: 'space-crew' });
    await app.launchApp({ user });
    await app.openTab('myComics');
    await app.waitForText(comic.title);
    await captureScreen('library-queued');

    await app.pressItem(comic.title);
    await app.waitForText(t('create:rendering.stages.queued'));
    await captureScreen('rendering-queued');
  },
);

import { openComic, pressDialogButton } from '../support/library-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

const waitForPanel = (app, number, total) =>
  app.waitForText(app.t('create:rendering.stages.drawing', { number, total }));

testInEachLanguage(
  'canceled render',
  async ({ app, t, capture, user, fakeModels, locale, network }) => {
    await fakeModels.addRule({ task: 'script', action: 'hang' });
    await fakeModels.holdPanels(2);
    const comic = await user.startComic({ captionLang: locale });
    await app.launch({ user });
    await openComic(app, comic);
    await app.waitForText(t('create:rendering.stages.writing'));
    await capture('rendering-writing');

    await fakeModels.releaseRequest();
    await waitForPanel(app, 3, 4);
    await capture('rendering');
    await network.goOffline();
    await capture('rendering-offline');
    await network.goOnline();

    await app.pressButton(t('cancel'));
    await capture('rendering-cancel-dialog');
    await pressDialogButton(app, t('create:rendering.cancel.confirm'));
    await app.waitForText(t('library:outcomes.canceled.title'));
    await app.getText(t('create:rendering.cancel.freeDone')).waitFor({ state: 'hidden' });
    await capture('viewer-canceled');
  },
);

testInEachLanguage(
  'render with a failed panel',
  async ({ app, t, capture, user, fakeModels, locale }) => {
    await fakeModels.addRule({ task: 'image', action: 'no-image', skip: 1, times: 2 });
    await fakeModels.holdPanels(4);
    const { id } = await user.startComic({ captionLang: locale, panelCount: 9, styleId: 'anime' });
    const comic = await user.waitForComic(id, ({ panelsDone }) => panelsDone === 2);
    await app.launch({ user });
    await app.waitForText(t('catalog:home.activeComic.rendering', { number: 4, total: 9 }));
    await capture('home-rendering');

    await app.pressItem(comic.title);
    await waitForPanel(app, 4, 9);
    await capture('rendering-failed-panel');
  },
);

import { pressDialogButton } from '../support/library-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

const choosePanel = (app, number) =>
  app.getByRole('button', new RegExp(`^${app.t('viewer:panelLabel', { number })}\\s`)).click();

testInEachLanguage('shows the panel editor', async ({ app, t, captureScreen, user, locale }) => {
  const comic = await user.renderComic({ captionLang: locale, subjectNames: ['Eileen'] });
  await app.launchApp({ user, path: `/comics/${comic.id}` });
  await app.pressButton(t('viewer:actions.edit'));
  await captureScreen('viewer-choose-panel');
  await choosePanel(app, 1);
  await captureScreen('viewer-panel-menu');
  await app.pressButton(t('viewer:actions.editText'));
  await captureScreen('editor');

  await app.pressButton(t('editor:balloon.add'));
  const longText = 'WOW '.repeat(22);
  await app.page.getByPlaceholder(t('editor:balloon.placeholder')).last().fill(longText);
  await app.page.getByTestId('lettering-preview').waitFor();
  await captureScreen('editor-added-balloon', { isScrolledToEnd: true });

  await app.pressButton(t('close'));
  await captureScreen('editor-discard-dialog');
  await pressDialogButton(app, t('editor:discard.confirm'));
});

testInEachLanguage(
  'shows a redraw and the versions',
  async ({ app, t, captureScreen, user, locale, fakeModels }) => {
    const comic = await user.renderComic({ captionLang: locale, panelCount: 6 });
    await fakeModels.holdPanels();
    await app.launchApp({ user, path: `/comics/${comic.id}` });
    await app.getByRole('tab', t('viewer:modes.panels')).click();
    await captureScreen('viewer-wide-panels');
    await app.pressButton(t('viewer:actions.redraw'));
    await captureScreen('redraw');

    await app.pressButton(t('editor:redraw.start'));
    await app.getByRole('tab', t('viewer:modes.page')).click();
    await captureScreen('viewer-redrawing');
    await fakeModels.releaseRequest();
    await app.getButton(t('viewer:offers.redraw.action')).waitFor();
    const toastText = t('viewer:updates.redraw.done', { number: 1, title: comic.title });
    await app.getText(toastText).waitFor({ state: 'hidden' });
    await captureScreen('viewer-redrawn');
    await app.pressButton(t('viewer:offers.redraw.action'));
    await captureScreen('versions');
  },
);

testInEachLanguage(
  'offers Pro after the last free redraw',
  async ({ app, t, captureScreen, user, locale }) => {
    let comic = await user.renderComic({ captionLang: locale });
    while (comic.redrawsLeft > 0) comic = await user.redrawPanel(comic.id);
    await app.launchApp({ user, path: `/comics/${comic.id}` });
    await app.getByRole('tab', t('viewer:modes.panels')).click();
    await app.pressButton(t('viewer:actions.redraw'));
    await app.getButton(t('editor:redraw.goPro')).waitFor();
    await captureScreen('redraw-pro-offer');
  },
);

testInEachLanguage(
  'shows refused changes',
  async ({ app, t, captureScreen, user, locale, fakeModels, network, consoleMonitor }) => {
    const comic = await user.renderComic({ captionLang: locale });
    await network.failRequests(`/comics/${comic.id}/panels/0/preview`);
    await fakeModels.addRule({ task: 'safety', action: 'unsafe' });
    await app.launchApp({ user, path: `/comics/${comic.id}` });
    await app.getByRole('tab', t('viewer:modes.panels')).click();
    await app.pressButton(t('viewer:actions.editText'));
    await app.fillField(t('editor:captionText.label'), t('editor:captionText.placeholder'));
    await app.waitForText(t('editor:previewUnavailable'));
    await captureScreen('editor-preview-failed');

    consoleMonitor.allowFailedRequests(422);
    await app.pressButton(t('save'));
    await app.waitForText(t('errors:unsafe_text'));
    await captureScreen('editor-text-refused');
  },
);

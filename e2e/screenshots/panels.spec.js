import { pressDialogButton } from '../support/library-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

const choosePanel = (app, number) =>
  app.getByRole('button', new RegExp(`^${app.t('library:panelLabel', { number })}\\s`)).click();

testInEachLanguage('panel editor', async ({ app, t, capture, user, locale }) => {
  const comic = await user.renderComic({ captionLang: locale, subjectNames: ['Eileen'] });
  await app.launch({ user, path: `/comics/${comic.id}` });
  await app.pressButton(t('library:actions.edit'));
  await capture('viewer-choose-panel');
  await choosePanel(app, 1);
  await capture('viewer-panel-menu');
  await app.pressButton(t('library:actions.editText'));
  await capture('editor');

  await app.pressButton(t('editor:balloon.add'));
  const longText = 'WOW '.repeat(22);
  await app.page.getByPlaceholder(t('editor:balloon.placeholder')).last().fill(longText);
  await app.page.getByTestId('lettering-preview').waitFor();
  await capture('editor-added-balloon', { isScrolledToEnd: true });

  await app.pressButton(t('close'));
  await capture('editor-discard-dialog');
  await pressDialogButton(app, t('editor:discard.confirm'));
});

testInEachLanguage('redraw', async ({ app, t, capture, user, locale, fakeModels }) => {
  const comic = await user.renderComic({ captionLang: locale, panelCount: 6 });
  await fakeModels.holdPanels();
  await app.launch({ user, path: `/comics/${comic.id}` });
  await app.getByRole('tab', t('library:modes.panels')).click();
  await capture('viewer-wide-panels');
  await app.pressButton(t('library:actions.redraw'));
  await capture('redraw');

  await app.pressButton(t('editor:redraw.start'));
  await app.getByRole('tab', t('library:modes.page')).click();
  await capture('viewer-redrawing');
  await fakeModels.releaseRequest();
  await app.getButton(t('library:offers.redraw.action')).waitFor();
  const toastText = t('library:updates.redraw.done', { number: 1, title: comic.title });
  await app.getText(toastText).waitFor({ state: 'hidden' });
  await capture('viewer-redrawn');
  await app.pressButton(t('library:offers.redraw.action'));
  await capture('versions');
});

testInEachLanguage('used free redraws', async ({ app, t, capture, user, locale }) => {
  let comic = await user.renderComic({ captionLang: locale });
  while (comic.redrawsLeft > 0) comic = await user.redrawPanel(comic.id);
  await app.launch({ user, path: `/comics/${comic.id}` });
  await app.getByRole('tab', t('library:modes.panels')).click();
  await app.pressButton(t('library:actions.redraw'));
  await app.getButton(t('editor:redraw.goPro')).waitFor();
  await capture('redraw-pro-offer');
});

import { expectLoadedImage } from '../support/app-driver.js';
import {
  chooseComicAction,
  chooseShareAction,
  pressDialogButton,
} from '../support/library-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

testInEachLanguage('shows sharing and export', async ({ app, t, captureScreen, user, locale }) => {
  const choices = { captionLang: locale, subjectNames: ['Eileen'] };
  const firstEpisode = await user.renderComic({ ...choices, templateId: 'birthday-surprise' });
  const comic = await user.renderComic({ ...choices, previousComicId: firstEpisode.id });
  await user.request.post(`/comics/${comic.id}/share`);
  await app.launchApp({ user, path: `/comics/${comic.id}` });

  async function capturePreview(name, labelKey) {
    await expectLoadedImage(app.getByRole('img', t(labelKey)));
    await app.getByRole('progressbar', t('loading')).waitFor({ state: 'hidden' });
    await captureScreen(name);
  }

  await app.pressButton(t('export:actions.shareMenu'));
  await captureScreen('share-menu');
  await app.pressButton(t('export:actions.stopSharing'));
  await app.waitForText(t('export:stopSharing.title'));
  await captureScreen('share-stop-dialog');
  await pressDialogButton(app, t('cancel'));

  await chooseShareAction(app, t('export:actions.book'));
  await capturePreview('book', 'export:book.coverLabel');
  await app.fillField(t('export:book.dedication'), t('export:book.dedicationPlaceholder'));
  await captureScreen('book-end', { isScrolledToEnd: true });
  await app.pressButton(t('back'));

  await chooseShareAction(app, t('export:actions.socialImage'));
  await capturePreview('social-post', 'export:social.previewLabel');
  await app.getByRole('tab', t('export:social.formats.story')).click();
  await app.getByRole('radio', t('viewer:panelLabel', { number: 2 })).click();
  await capturePreview('social-story', 'export:social.previewLabel');
});

testInEachLanguage(
  'shows failed previews',
  async ({ app, t, captureScreen, user, locale, network }) => {
    const comic = await user.renderComic({ captionLang: locale });
    await network.failRequests(`/comics/${comic.id}/cover`);
    await network.failRequests(`/comics/${comic.id}/social-image`);
    await app.launchApp({ user, path: `/comics/${comic.id}` });

    await chooseShareAction(app, t('export:actions.book'));
    await app.waitForText(t('export:previewFailed'));
    await captureScreen('book-preview-failed');
    await app.pressButton(t('back'));

    await chooseShareAction(app, t('export:actions.socialImage'));
    await app.waitForText(t('export:previewFailed'));
    await captureScreen('social-preview-failed');
    await network.goOffline();
    await captureScreen('social-offline');
  },
);

testInEachLanguage('shows a report', async ({ app, page, t, captureScreen, user, network }) => {
  const comic = await user.renderComic();
  await app.launchApp({ user, path: `/comics/${comic.id}` });
  await chooseComicAction(app, t('export:report.action'));
  await page.getByRole('radio').first().click();
  await captureScreen('report');

  await app.fillField(t('export:report.comment'), t('export:report.reasons.offensive.description'));
  await app.pressButton(t('back'));
  await app.waitForText(t('export:report.discard.title'));
  await captureScreen('report-discard-dialog');
  await pressDialogButton(app, t('export:report.discard.cancel'));

  await network.failRequests(`/comics/${comic.id}/reports`);
  await app.pressButton(t('export:report.send'));
  await app.waitForText(t('errors:internal_error'));
  await captureScreen('report-error');

  await page.unrouteAll();
  await app.pressButton(t('export:report.send'));
  await app.waitForText(t('export:report.sent.title'));
  await captureScreen('report-sent');
});

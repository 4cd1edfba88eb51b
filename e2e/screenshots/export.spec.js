import { expectLoadedImage } from '../support/app-driver.js';
import {
  chooseComicAction,
  chooseShareAction,
  pressDialogButton,
} from '../support/library-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

testInEachLanguage('sharing and export', async ({ app, page, t, capture, user, locale }) => {
  const choices = { captionLang: locale, subjectNames: ['Eileen'] };
  const firstEpisode = await user.renderComic({ ...choices, templateId: 'birthday-surprise' });
  const comic = await user.renderComic({ ...choices, previousComicId: firstEpisode.id });
  await user.request.post(`/comics/${comic.id}/share`);
  await app.launch({ user, path: `/comics/${comic.id}` });

  async function capturePreview(name, labelKey) {
    await expectLoadedImage(app.getByRole('img', t(labelKey)));
    await app.getByRole('progressbar', t('loading')).waitFor({ state: 'hidden' });
    await capture(name);
  }

  await app.pressButton(t('export:actions.shareMenu'));
  await capture('share-menu');
  await app.pressButton(t('export:actions.stopSharing'));
  await app.waitForText(t('export:stopSharing.title'));
  await capture('share-stop-dialog');
  await pressDialogButton(app, t('cancel'));

  await chooseShareAction(app, t('export:actions.book'));
  await capturePreview('book', 'export:book.coverLabel');
  await app.fillField(t('export:book.dedication'), t('export:book.dedicationPlaceholder'));
  await capture('book-end', { isScrolledToEnd: true });
  await app.pressButton(t('back'));

  await chooseShareAction(app, t('export:actions.socialImage'));
  await capturePreview('social-post', 'export:social.previewLabel');
  await app.getByRole('tab', t('export:social.formats.story')).click();
  await app.getByRole('radio', t('export:panelLabel', { number: 2 })).click();
  await capturePreview('social-story', 'export:social.previewLabel');
  await app.pressButton(t('back'));

  await chooseComicAction(app, t('export:report.action'));
  await page.getByRole('radio').first().click();
  await capture('report');
  await app.pressButton(t('export:report.send'));
  await app.waitForText(t('export:report.sent.title'));
  await capture('report-sent');
});

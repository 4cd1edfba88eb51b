import { readFile } from 'node:fs/promises';

import { expectLoadedImage } from '../support/app-driver.js';
import { expect, test } from '../support/fixtures.js';
import { chooseShareAction } from '../support/library-flow.js';
import { createTranslator } from '../support/translations.js';

test.use({
  locale: 'en-US',
  t: async ({ locale }, use) => use(await createTranslator(new Intl.Locale(locale).language)),
});

test('exports a series with the chosen cover and dedication, on US Letter for en-US', async ({
  app,
  page,
  user,
}) => {
  const firstEpisode = await user.renderComic();
  const comic = await user.renderComic({ previousComicId: firstEpisode.id });
  await app.launchApp({ user, path: `/comics/${comic.id}` });
  await chooseShareAction(app, 'Make a book');

  await app.getByRole('tab', 'Whole series').click();
  await app.getByRole('radio', 'Panel 2').click();
  await expectLoadedImage(app.getByRole('img', "The book's cover"));
  await app.fillField('Dedication (optional)', 'For Mia');
  const downloadEvent = page.waitForEvent('download');
  await app.pressButton('Save as PDF');

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/ \(series\)\.pdf$/);
  expect(await readFile(await download.path(), 'latin1')).toContain('/MediaBox [0 0 612 792]');
  expect(await user.getComic(comic.id)).toMatchObject({
    dedication: 'For Mia',
    coverPanelIndex: 1,
  });
});

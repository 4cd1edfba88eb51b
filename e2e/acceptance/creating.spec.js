import { createGroupPhoto } from '../../server/test/support/photo-fixtures.js';
import { submitSignIn } from '../support/account-flow.js';
import {
  chooseCaptionLanguage,
  choosePhoto,
  getPanelCountOption,
  getRenderButton,
  openCreate,
  openOptions,
  startRender,
  STORY_TEXT,
} from '../support/create-flow.js';
import { expect, test } from '../support/fixtures.js';

test('3. Sign-in before render', async ({ app, page, user }) => {
  await app.launchApp();
  await openOptions(app);
  await app.getByRole('radio', 'Anime').click();
  await getPanelCountOption(app, 6).click();
  await chooseCaptionLanguage(app, 'French');

  await getRenderButton(app).click();
  await expect(app.getByRole('heading', 'Sign in')).toBeVisible();
  await submitSignIn(app, user);

  await expect(app.getByRole('heading', 'Options')).toBeVisible();
  await expect(app.getByRole('radio', 'Anime')).toBeChecked();
  await expect(getPanelCountOption(app, 6)).toBeChecked();
  await expect(page.getByRole('button', { name: 'Caption language' })).toContainText('French');
  await app.waitForText(STORY_TEXT);
  expect(await startRender(app)).toMatchObject({
    userId: user.id,
    storyText: STORY_TEXT,
    styleId: 'anime',
    panelCount: 6,
    captionLang: 'fr',
  });
});

test('8. Too many subjects', async ({ app, user, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests(422);
  await app.launchApp({ user });
  await openCreate(app);

  await choosePhoto(app, await createGroupPhoto(8));

  await app.waitForText('Use a photo with up to 6 people or pets');
  await expect(app.getButton('Next')).toBeDisabled();
});

import { createPersonAndPetPhoto } from '../../server/test/support/photo-fixtures.js';
import {
  choosePhoto,
  getRenderButton,
  openCreate,
  openOptions,
  pressNext,
  typeStory,
} from '../support/create-flow.js';
import { pressDialogButton } from '../support/library-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

testInEachLanguage('story and options', async ({ app, t, capture, network }) => {
  await app.launch();
  await openCreate(app);
  await choosePhoto(app, await createPersonAndPetPhoto());
  await pressNext(app);
  await capture('story-empty');
  await typeStory(app, 'Hi');
  await pressNext(app);
  await app.waitForText(t('validation.tooShort', { minLength: 5 }));
  await capture('story-invalid');
  await typeStory(app);
  await capture('story-own');
  await app.pressItem(/Mondbäckerei|Moon bakery/i);
  await app.waitForText(t('create:story.replaceTitle'));
  await capture('story-replace-dialog');
  await pressDialogButton(app, t('cancel'));

  await app.getByRole('tab', t('create:story.templateTab')).click();
  await capture('story-template-grid');
  await app.getByRole('radio', /Birthday|Geburtstag/).click();
  await capture('story-template');
  await app.pressButton(t('create:startOver.button'));
  await capture('story-start-over-dialog');
  await pressDialogButton(app, t('create:startOver.keep'));
  await pressNext(app);
  await capture('options-template');

  await app.pressItem(t('create:language.title'));
  await capture('options-languages');
  await app.fillField(t('create:language.search'), 'xyz');
  await capture('options-languages-empty');
  await app.pressButton(t('close'));

  await network.goOffline();
  await capture('options-offline', { isScrolledToEnd: true });
});

testInEachLanguage(
  'refused render',
  async ({ app, t, capture, user, fakeModels, network, consoleMonitor }) => {
    consoleMonitor.allowFailedRequests(422);
    await app.launch({ user });
    await openOptions(app);
    await capture('options');

    await network.failRequests('/comics');
    await getRenderButton(app).click();
    await app.waitForText(t('errors:internal_error'));
    await capture('options-error');

    await app.page.unrouteAll();
    await fakeModels.addRule({ task: 'safety', action: 'unsafe' });
    await getRenderButton(app).click();
    await app.waitForText(t('errors:unsafe'));
    await capture('options-unsafe');
  },
);

testInEachLanguage('options without languages', async ({ app, t, capture, network }) => {
  const failRequests = await network.holdRequests('/caption-languages');
  await app.launch();
  await openOptions(app);
  await app.waitForLoadingState();
  await capture('options-loading');

  failRequests();
  await app.waitForText(t('errorTitle'));
  await capture('options-load-error');
});

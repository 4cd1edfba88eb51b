import { createPersonAndPetPhoto } from '../../server/test/support/photo-fixtures.js';
import {
  choosePhoto,
  chooseTemplate,
  getRenderButton,
  openCreate,
  openOptions,
  openTemplateTab,
  pressNext,
  typeStory,
} from '../support/create-flow.js';
import { pressDialogButton } from '../support/library-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

testInEachLanguage(
  'shows Story and Options',
  async ({ app, t, captureScreen, catalogText, network }) => {
    await app.launchApp();
    await openCreate(app);
    await choosePhoto(app, await createPersonAndPetPhoto());
    await pressNext(app);
    await captureScreen('story-empty');
    await typeStory(app, 'Hi');
    await pressNext(app);
    await app.waitForText(t('validation.tooShort', { minLength: 5 }));
    await captureScreen('story-invalid');
    await typeStory(app);
    await captureScreen('story-own');
    await app.pressItem(catalogText.storyIdeas['moon-bakery'].label);
    await app.waitForText(t('create:story.replaceTitle'));
    await captureScreen('story-replace-dialog');
    await pressDialogButton(app, t('cancel'));

    await openTemplateTab(app);
    await captureScreen('story-template-grid');
    await pressNext(app);
    await app.waitForText(t('create:story.templateRequired'));
    await captureScreen('story-template-required');
    await chooseTemplate(app, catalogText.templates['birthday-surprise']);
    await captureScreen('story-template');
    await app.pressButton(t('create:startOver.button'));
    await captureScreen('story-start-over-dialog');
    await pressDialogButton(app, t('create:startOver.keep'));
    await pressNext(app);
    await captureScreen('options-template');

    await app.pressItem(t('create:language.title'));
    await captureScreen('options-languages');
    await app.fillField(t('create:language.search'), 'xyz');
    await captureScreen('options-languages-empty');
    await app.pressButton(t('close'));

    await network.goOffline();
    await captureScreen('options-offline', { isScrolledToEnd: true });
  },
);

testInEachLanguage(
  'shows a refused render',
  async ({ app, t, captureScreen, user, fakeModels, network, consoleMonitor }) => {
    consoleMonitor.allowFailedRequests(422);
    await app.launchApp({ user });
    await openOptions(app);
    await captureScreen('options');

    await network.failRequests('/comics');
    await getRenderButton(app).click();
    await app.waitForText(t('errors:internal_error'));
    await captureScreen('options-error');

    await app.page.unrouteAll();
    await fakeModels.addRule({ task: 'safety', action: 'unsafe' });
    await getRenderButton(app).click();
    await app.waitForText(t('errors:unsafe'));
    await captureScreen('options-unsafe');
  },
);

testInEachLanguage(
  'shows Options without caption languages',
  async ({ app, t, captureScreen, network }) => {
    const failRequests = await network.holdRequests('/caption-languages');
    await app.launchApp();
    await openOptions(app);
    await app.waitForLoadingState();
    await captureScreen('options-loading');

    failRequests();
    await app.waitForText(t('errorTitle'));
    await captureScreen('options-load-error');
  },
);

import {
  createGroupPhoto,
  createPersonAndPetPhoto,
  readFixture,
} from '../../server/test/support/photo-fixtures.js';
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

const waitForSubjects = (app, count) =>
  app.waitForText(app.t('create:photo.subjectCount', { count }));

testInEachLanguage('photo step', async ({ app, t, capture }) => {
  await app.launch();
  await openCreate(app);
  await capture('photo-empty');

  await choosePhoto(app, await createGroupPhoto(6));
  await waitForSubjects(app, 6);
  await capture('photo-six-subjects');

  await choosePhoto(app, await createPersonAndPetPhoto());
  await waitForSubjects(app, 2);
  await capture('photo-subjects');
  await app.pressButton(t('create:add.title'));
  await capture('photo-add-dialog');
  await pressDialogButton(app, t('cancel'));

  const subject = t('create:subject.pet', { number: 2 });
  await app.pressButton(t('create:subject.remove', { subject }));
  await capture('photo-subject-removed');
  await app.getByRole('img', t('create:photo.preview')).click();
  await capture('photo-action-sheet');
});

testInEachLanguage('refused photos', async ({ app, t, capture, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests(422);
  await app.launch();
  await openCreate(app);

  await choosePhoto(app, await readFixture('coffee.jpg'));
  await app.waitForText(t('errors:no_subject'));
  await capture('photo-no-subject');

  await choosePhoto(app, await createGroupPhoto(8));
  await app.waitForText(t('errors:too_many_subjects', { maxSubjectCount: 6 }));
  await capture('photo-too-many-subjects');
});

testInEachLanguage('denied permissions', async ({ app, t, capture }) => {
  await app.launch();
  await openCreate(app);
  await app.page.evaluate(() => globalThis.panelkin.photoSource.setPermissionGranted(false));

  for (const method of ['camera', 'library']) {
    await app.pressButton(t(`create:photo.${method}`));
    await app.waitForText(t(`create:permission.${method}.title`));
    await capture(`photo-${method}-denied`);
  }
});

testInEachLanguage('failing detection', async ({ app, t, capture, network }) => {
  const failRequests = await network.holdRequests('/photos/detect');
  await app.launch();
  await openCreate(app);
  await choosePhoto(app, await readFixture('astronaut.jpg'));
  await app.waitForText(t('create:photo.scanning'));
  await capture('photo-scanning');

  failRequests();
  await app.waitForText(t('errors:internal_error'));
  await capture('photo-error');

  await network.goOffline();
  await app.pressButton(t('retry'));
  await app.waitForText(t('create:photo.offline'));
  await capture('photo-offline');
});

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
  await app.getByRole('radio', /Tok[iy]o/).click();
  await capture('story-template');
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
  async ({ app, t, capture, user, fakeModels, consoleMonitor }) => {
    consoleMonitor.allowFailedRequests(503);
    consoleMonitor.allowFailedRequests(422);
    await app.launch({ user });
    await openOptions(app);
    await capture('options');

    await fakeModels.addRule({ task: 'safety', action: 'unavailable' });
    await getRenderButton(app).click();
    await app.waitForText(t('errors:model_unavailable'));
    await capture('options-error');

    await fakeModels.clearRules();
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

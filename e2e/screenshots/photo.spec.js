import {
  createGroupPhoto,
  createPersonAndPetPhoto,
  readFixture,
} from '../../server/test/support/photo-fixtures.js';
import { addPhoto, choosePhoto, openCreate, seedCharacters } from '../support/create-flow.js';
import { pressDialogButton } from '../support/library-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';
import { sharp } from '../support/server-packages.js';

const waitForSubjects = (app, count) =>
  app.waitForText(app.t('photo:step.subjectCount', { count }));

testInEachLanguage('shows the Photo step and its editors', async ({ app, t, captureScreen }) => {
  await app.launchApp();
  await openCreate(app);
  await captureScreen('photo-empty');

  await choosePhoto(app, await createPersonAndPetPhoto());
  await waitForSubjects(app, 2);
  await captureScreen('photo-subjects');

  const subject = t('photo:subject.person', { number: 1 });
  await app.pressButton(t('photo:subject.edit', { subject }));
  await captureScreen('photo-subject-editor');
  await app.pressButton(t('photo:subject.remove', { subject }));
  await captureScreen('photo-subject-removed');

  await app.pressButton(t('photo:mark.title'));
  await captureScreen('photo-mark-menu');
  await app.pressButton(t('photo:mark.pet'));
  await captureScreen('photo-mark-subject');
  await app.pressButton(t('cancel'));

  await addPhoto(app, await createGroupPhoto(6));
  await app.waitForText(t('photo:step.overLimit', { maxSubjectCount: 6, excessCount: 1 }));
  await captureScreen('photo-over-limit');

  await app.pressButton(t('photo:crop.title'));
  await app.pressButton(t('photo:crop.rotate'));
  await app.pressButton(t('photo:box.smaller'));
  await captureScreen('photo-editor');
});

testInEachLanguage('shows refused photos', async ({ app, t, captureScreen, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests(422);
  await app.launchApp();
  await openCreate(app);

  await choosePhoto(app, await readFixture('coffee.jpg'));
  await app.waitForText(t('errors:no_subject'));
  await captureScreen('photo-no-subject');

  await choosePhoto(app, await createGroupPhoto(8));
  await app.waitForText(t('errors:too_many_subjects', { maxSubjectCount: 6 }));
  await captureScreen('photo-too-many-subjects');
});

testInEachLanguage('shows saved characters', async ({ app, t, captureScreen, user }) => {
  await seedCharacters(user);
  await app.launchApp({ user });
  await openCreate(app);
  await app.getByRole('checkbox', 'Mia').click();
  await captureScreen('photo-saved-characters');

  await app.openRoute('Characters');
  await app.waitForText(t('photo:characters.intro'));
  await captureScreen('characters');
  await app.pressButton(t('photo:characters.rename', { name: 'Mia' }));
  await captureScreen('characters-rename-dialog');
  await pressDialogButton(app, t('cancel'));
  await app.pressButton(t('photo:characters.delete', { name: 'Mia' }));
  await captureScreen('characters-delete-dialog');

  await app.pressButton(t('delete'));
  await app.waitForText(t('photo:characters.emptyTitle'));
  await captureScreen('characters-empty');
});

testInEachLanguage('shows denied permissions', async ({ app, t, captureScreen }) => {
  await app.launchApp();
  await openCreate(app);
  await app.page.evaluate(() => globalThis.panelkin.photoSource.setPermissionGranted(false));

  for (const method of ['camera', 'library']) {
    await app.pressButton(t(`photo:step.${method}`));
    await app.waitForText(t(`photo:permission.${method}.title`));
    await captureScreen(`photo-${method}-denied`);
  }
});

testInEachLanguage('shows a failed detection', async ({ app, t, captureScreen, network }) => {
  const failRequests = await network.holdRequests('/photos/detect');
  await app.launchApp();
  await openCreate(app);
  await choosePhoto(app, await readFixture('astronaut.jpg'));
  await app.waitForText(t('photo:step.scanning'));
  await captureScreen('photo-scanning');

  failRequests();
  await app.waitForText(t('errors:internal_error'));
  await captureScreen('photo-error');

  await network.goOffline();
  await app.pressButton(t('retry'));
  await app.waitForText(t('photo:step.offline'));
  await captureScreen('photo-offline');
});

testInEachLanguage(
  'shows characters that do not load',
  async ({ app, t, captureScreen, user, network }) => {
    const failRequests = await network.holdRequests('/subjects');
    await app.launchApp({ user });
    await openCreate(app);
    await app.openRoute('Characters');
    await app.waitForLoadingState();
    await captureScreen('characters-loading');

    failRequests();
    await app.waitForText(t('errorTitle'));
    await captureScreen('characters-error');
    await app.pressButton(t('back'));
    await captureScreen('photo-characters-error');
  },
);

testInEachLanguage('shows a blurred background face', async ({ app, t, captureScreen }) => {
  const portrait = await readFixture('astronaut.jpg');
  const inset = { input: await sharp(portrait).resize(256).toBuffer(), gravity: 'northeast' };
  await app.launchApp();
  await openCreate(app);
  await choosePhoto(app, await sharp(portrait).resize(1024).composite([inset]).toBuffer());
  await app.waitForText(t('photo:step.backgroundNote'));
  await captureScreen('photo-background-face');
});

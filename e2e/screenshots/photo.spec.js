import {
  createGroupPhoto,
  createPersonAndPetPhoto,
  readFixture,
} from '../../server/test/support/photo-fixtures.js';
import { addPhoto, choosePhoto, openCreate, seedCharacters } from '../support/create-flow.js';
import { pressDialogButton } from '../support/library-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

const waitForSubjects = (app, count) =>
  app.waitForText(app.t('photo:step.subjectCount', { count }));

testInEachLanguage('photo step', async ({ app, t, capture }) => {
  await app.launch();
  await openCreate(app);
  await capture('photo-empty');

  await choosePhoto(app, await createPersonAndPetPhoto());
  await waitForSubjects(app, 2);
  await capture('photo-subjects');

  const subject = t('photo:subject.person', { number: 1 });
  await app.pressButton(t('photo:subject.edit', { subject }));
  await capture('photo-subject-editor');
  await app.pressButton(t('photo:subject.remove', { subject }));
  await capture('photo-subject-removed');

  await addPhoto(app, await createGroupPhoto(6));
  await app.waitForText(t('photo:step.overLimit', { maxSubjectCount: 6, excessCount: 1 }));
  await capture('photo-over-limit');

  await app.pressButton(t('photo:crop.title'));
  await app.pressButton(t('photo:crop.rotate'));
  await app.pressButton(t('photo:box.smaller'));
  await capture('photo-editor');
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

testInEachLanguage('saved characters', async ({ app, t, capture, user }) => {
  await seedCharacters(user);
  await app.launch({ user });
  await openCreate(app);
  await app.getByRole('checkbox', 'Mia').click();
  await capture('photo-saved-characters');

  await app.page.evaluate(() => globalThis.panelkin.navigation.navigate('Characters'));
  await app.waitForText(t('photo:characters.intro'));
  await capture('characters');
  await app.pressButton(t('photo:characters.rename', { name: 'Mia' }));
  await capture('characters-rename-dialog');
  await pressDialogButton(app, t('cancel'));
  await app.pressButton(t('photo:characters.delete', { name: 'Mia' }));
  await capture('characters-delete-dialog');

  await app.pressButton(t('delete'));
  await app.waitForText(t('photo:characters.emptyTitle'));
  await capture('characters-empty');
});

testInEachLanguage('denied permissions', async ({ app, t, capture }) => {
  await app.launch();
  await openCreate(app);
  await app.page.evaluate(() => globalThis.panelkin.photoSource.setPermissionGranted(false));

  for (const method of ['camera', 'library']) {
    await app.pressButton(t(`photo:step.${method}`));
    await app.waitForText(t(`photo:permission.${method}.title`));
    await capture(`photo-${method}-denied`);
  }
});

testInEachLanguage('failing detection', async ({ app, t, capture, network }) => {
  const failRequests = await network.holdRequests('/photos/detect');
  await app.launch();
  await openCreate(app);
  await choosePhoto(app, await readFixture('astronaut.jpg'));
  await app.waitForText(t('photo:step.scanning'));
  await capture('photo-scanning');

  failRequests();
  await app.waitForText(t('errors:internal_error'));
  await capture('photo-error');

  await network.goOffline();
  await app.pressButton(t('retry'));
  await app.waitForText(t('photo:step.offline'));
  await capture('photo-offline');
});

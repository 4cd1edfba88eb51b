import { createPersonAndPetPhoto } from '../../server/test/support/photo-fixtures.js';
import { choosePhoto, openCreate, pressNext, startRender } from '../support/create-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';
import { previewScript } from '../support/script-flow.js';

// docs/images/screens.jpg shows these pictures, after the tour and Home.
testInEachLanguage('comic from a template', async ({ app, t, capture, user, fakeModels }) => {
  await app.launch({ user });
  await openCreate(app);
  await choosePhoto(app, await createPersonAndPetPhoto());
  await pressNext(app);
  await app.getByRole('tab', t('create:story.templateTab')).click();
  await app.getByRole('radio', /Birthday|Geburtstag/).click();
  const nameFields = app.page.getByPlaceholder(t('create:story.namePlaceholder'), { exact: true });
  await nameFields.first().fill('Eileen');
  await nameFields.last().fill('Chelsea');
  await pressNext(app);
  await previewScript(app);
  await capture('overview-script');

  await fakeModels.holdPanels(3);
  const { id } = await startRender(app);
  await user.waitForComic(id, ({ panelsDone }) => panelsDone === 3);
  await app.waitForText(t('create:rendering.stages.drawing', { number: 4, total: 4 }));
  await capture('overview-rendering');

  await fakeModels.releaseRequest();
  await app.getButton(t('library:actions.edit')).waitFor();
  await app.getText(t('library:ready')).waitFor({ state: 'hidden' });
  await capture('overview-page');
});

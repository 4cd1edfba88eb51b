import { createPersonAndPetPhoto } from '../../server/test/support/photo-fixtures.js';
import {
  choosePhoto,
  chooseTemplate,
  openCreate,
  openTemplateTab,
  pressNext,
  startRender,
} from '../support/create-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';
import { previewScript } from '../support/script-flow.js';

// docs/images/screens.jpg is tour-2-book, home-guest and these three screenshots in en-390, joined
// by ImageMagick's `montage -tile 5x -geometry +8+8 -background '#2A2A2C'`.
testInEachLanguage(
  'shows the steps of a comic from a template',
  async ({ app, t, captureScreen, catalogText, user, fakeModels }) => {
    await app.launchApp({ user });
    await openCreate(app);
    await choosePhoto(app, await createPersonAndPetPhoto());
    await pressNext(app);
    await openTemplateTab(app);
    await chooseTemplate(app, catalogText.templates['birthday-surprise']);
    const nameFields = app.page.getByPlaceholder(t('create:story.namePlaceholder'), {
      exact: true,
    });
    await nameFields.first().fill('Eileen');
    await nameFields.last().fill('Chelsea');
    await pressNext(app);
    await previewScript(app);
    await captureScreen('overview-script');

    await fakeModels.holdPanels(3);
    const { id } = await startRender(app);
    await user.waitForComic(id, ({ panelsDone }) => panelsDone === 3);
    await app.waitForText(t('create:rendering.stages.drawing', { number: 4, total: 4 }));
    await captureScreen('overview-rendering');

    await fakeModels.releaseRequest();
    await app.getButton(t('viewer:actions.edit')).waitFor();
    await app.getText(t('viewer:ready')).waitFor({ state: 'hidden' });
    await captureScreen('overview-page');
  },
);

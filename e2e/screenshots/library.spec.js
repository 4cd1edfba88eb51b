import { openComic } from '../support/library-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

testInEachLanguage(
  'shows done, partial and failed comics',
  async ({ app, t, captureScreen, user, fakeModels, locale, network }) => {
    async function renderComic(templateId, rule) {
      await fakeModels.clearRules();
      await fakeModels.addRule(rule);
      return user.renderComic({ templateId, captionLang: locale });
    }
    const failedComic = await renderComic('space-crew', { task: 'image', action: 'no-image' });
    const partialComic = await renderComic('pet-stories', {
      task: 'image',
      action: 'no-image',
      skip: 2,
      times: 2,
    });
    await user.renderComic({
      templateId: 'birthday-surprise',
      styleId: 'anime',
      captionLang: locale,
    });
    await app.launchApp({ user });
    await app.openTab('myComics');
    await app.waitForText(failedComic.title);
    await captureScreen('library');
    await network.goOffline();
    await captureScreen('library-offline');
    await network.goOnline();

    await app.pressItem(t('library:status.failed'));
    await captureScreen('viewer-failed');
    await app.pressButton(t('back'));

    await openComic(app, partialComic);
    await captureScreen('viewer-partial');
    await app.getByRole('tab', t('viewer:modes.panels')).click();
    await app.pressButton(t('viewer:nextPanel'));
    await app.pressButton(t('viewer:nextPanel'));
    await captureScreen('viewer-partial-panel');

    await fakeModels.holdPanels();
    await app.getButton(t('viewer:actions.redo')).last().click();
    await app.waitForText(t('viewer:updateProgress.redo'));
    await captureScreen('viewer-redoing');
  },
);

testInEachLanguage(
  'shows the library without a list',
  async ({ app, t, captureScreen, user, network }) => {
    const failRequests = await network.holdRequests('/comics');
    await app.launchApp({ user });
    await app.openTab('myComics');
    await app.waitForLoadingState();
    await captureScreen('library-loading');

    failRequests();
    await app.waitForText(t('errorTitle'));
    await captureScreen('library-error');
  },
);

testInEachLanguage(
  'shows a series and running renders',
  async ({ app, t, captureScreen, logIn, fakeModels, locale }) => {
    const user = await logIn('pro');
    const choices = { captionLang: locale, subjectNames: ['Eileen'] };
    const firstEpisode = await user.renderComic({ ...choices, templateId: 'space-crew' });
    await user.renderComic({ ...choices, templateId: 'birthday-surprise', styleId: 'anime' });
    await user.renderComic({ ...choices, previousComicId: firstEpisode.id });
    await user.renderComic({ ...choices, templateId: 'big-adventure' });
    await app.launchApp({ user });
    await app.waitForText(t('catalog:home.latestComics'));
    await captureScreen('home-returning');
    await app.openTab('myComics');
    await captureScreen('library-series');
    await captureScreen('library-series-end', { isScrolledToEnd: true });

    await fakeModels.holdPanels();
    const renders = [await user.startComic(choices), await user.startComic(choices)];
    await app.page.reload();
    await app.openTab('home');
    await app.page.getByRole('button', { name: renders[0].title }).first().waitFor();
    await captureScreen('home-two-renders');
    await app.page.goto('about:blank');
    for (const { id } of renders) await user.request.delete(`/comics/${id}`);
  },
);

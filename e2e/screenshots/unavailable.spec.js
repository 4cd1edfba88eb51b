import { createDatabase } from '../../server/src/infrastructure/database.js';
import { takeDownComic } from '../../server/src/sharing/takedown.js';
import { seedCharacters } from '../support/create-flow.js';
import { API_URL } from '../support/locations.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

testInEachLanguage(
  'shows a taken-down comic',
  async ({ app, t, captureScreen, user, locale, apiServer }) => {
    const comic = await user.renderComic({ captionLang: locale });
    const { databaseUrl } = apiServer;
    const database = createDatabase({ databaseUrl, databasePoolSize: 1 }, console);
    await takeDownComic(database, comic.id).finally(() => database.destroy());

    await app.launchApp({ user });
    await app.openTab('myComics');
    await app.waitForText(t('library:status.takenDown'));
    await captureScreen('library-taken-down');
    await app.pressItem(comic.title);
    await app.waitForText(t('viewer:takenDown'));
    await captureScreen('viewer-taken-down');
  },
);

testInEachLanguage(
  'shows an uncached comic offline',
  async ({ app, t, captureScreen, user, locale, network }) => {
    const comic = await user.renderComic({ captionLang: locale });
    await network.failRequests(new URL(comic.previewImageUrl, API_URL).pathname);
    await app.launchApp({ user });
    await app.openTab('myComics');
    await app.waitForText(comic.title);
    await captureScreen('library-one-comic');

    await network.goOffline();
    await app.page.unrouteAll();
    await app.waitForText(t('library:needsConnection'));
    await captureScreen('library-online-only');
    await app.pressItem(comic.title);
    await app.waitForText(t('offline.title'));
    await captureScreen('viewer-online-only');
  },
);

testInEachLanguage(
  'shows a model outage',
  async ({ app, t, captureScreen, user, locale, fakeModels }) => {
    await fakeModels.addRule({ task: 'image', action: 'unavailable' });
    const { id } = await user.startComic({ captionLang: locale });
    const comic = await user.waitForComic(id, ({ waitReason }) => waitReason === 'outage');
    await app.launchApp({ user });
    await app.openTab('myComics');
    await app.waitForText(t('library:status.outage'));
    await captureScreen('library-outage');
    await app.pressItem(comic.title);
    await app.waitForText(t('create:rendering.title'));
    await captureScreen('rendering-outage');
  },
);

testInEachLanguage(
  'shows a comic whose photo is deleted',
  async ({ app, t, captureScreen, user, locale }) => {
    const comic = await seedCharacters(user, { captionLang: locale });
    await user.request.delete(`/subjects/${comic.subjects[0].id}`).expect(204);
    await app.launchApp({ user, path: `/comics/${comic.id}` });
    await app.getByRole('tab', t('viewer:modes.panels')).click();
    await captureScreen('viewer-photo-deleted');

    await app.getByRole('tab', t('viewer:modes.page')).click();
    await app.pressButton(t('viewer:actions.nextEpisode'));
    await app.waitForText(t('photo:step.library'));
    await captureScreen('photo-missing-characters');
  },
);

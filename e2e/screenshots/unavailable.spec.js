import { createDatabase } from '../../server/src/infrastructure/database.js';
import { takeDownComic } from '../../server/src/sharing/takedown.js';
import { API_URL } from '../support/locations.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

testInEachLanguage('taken-down comic', async ({ app, t, capture, user, locale, apiServer }) => {
  const comic = await user.renderComic({ captionLang: locale });
  const { databaseUrl } = apiServer;
  const database = createDatabase({ databaseUrl, databasePoolSize: 1 }, console);
  await takeDownComic(database, comic.id).finally(() => database.destroy());

  await app.launch({ user });
  await app.openTab('myComics');
  await app.waitForText(t('shelf:status.takenDown'));
  await capture('library-taken-down');
  await app.pressItem(comic.title);
  await app.waitForText(t('library:takenDown'));
  await capture('viewer-taken-down');
});

testInEachLanguage('uncached comic', async ({ app, t, capture, user, locale, network }) => {
  const comic = await user.renderComic({ captionLang: locale });
  await network.failRequests(new URL(comic.previewImageUrl, API_URL).pathname);
  await app.launch({ user });
  await app.openTab('myComics');
  await app.waitForText(comic.title);
  await capture('library-one-comic');

  await network.goOffline();
  await app.page.unrouteAll();
  await app.waitForText(t('shelf:needsConnection'));
  await capture('library-online-only');
  await app.pressItem(comic.title);
  await app.waitForText(t('offline.title'));
  await capture('viewer-online-only');
});

testInEachLanguage('model outage', async ({ app, t, capture, user, locale, fakeModels }) => {
  await fakeModels.addRule({ task: 'image', action: 'unavailable' });
  const { id } = await user.startComic({ captionLang: locale });
  const comic = await user.waitForComic(id, ({ waitReason }) => waitReason === 'outage');
  await app.launch({ user });
  await app.openTab('myComics');
  await app.waitForText(t('shelf:status.outage'));
  await capture('library-outage');
  await app.pressItem(comic.title);
  await app.waitForText(t('create:rendering.title'));
  await capture('rendering-outage');
});

import { testInEachLanguage } from '../support/screenshot-fixtures.js';

testInEachLanguage('tour', async ({ app, t, capture }) => {
  await app.launch({ isTourSeen: false });
  await app.waitForText(t('catalog:tour.photo.title'));
  await capture('tour-1-photo');
  await app.pressButton(t('next'));
  await capture('tour-2-book');
  await app.pressButton(t('next'));
  await capture('tour-3-share');
});

testInEachLanguage('Home and details', async ({ app, t, capture, network }) => {
  await app.launch();
  await app.waitForText(t('catalog:home.create'));
  await capture('home-guest');
  await network.goOffline();
  await capture('home-offline');
  await network.goOnline();
  await capture('home-end', { isScrolledToEnd: true });

  await app.pressButton('Anime');
  await app.waitForText(t('catalog:detail.useThis'));
  await capture('style-detail');
  await capture('style-detail-end', { isScrolledToEnd: true });
  await app.pressButton(t('back'));

  await app.pressItem(/Tok[iy]o/);
  await app.waitForText(t('catalog:detail.outline'));
  await capture('template-detail');
  await capture('template-detail-end', { isScrolledToEnd: true });

  await app.page.evaluate(() =>
    globalThis.panelkin.navigation.setParams({ templateId: 'retired' }),
  );
  await app.waitForText(t('catalog:detail.notFound.title'));
  await capture('template-detail-not-found');
});

testInEachLanguage('Home without a catalog', async ({ app, t, capture, network }) => {
  const failRequests = await network.holdRequests('/templates');
  await app.launch();
  await app.waitForLoadingState();
  await capture('home-loading');

  failRequests();
  await app.waitForText(t('errorTitle'));
  await capture('home-error');

  await network.goOffline();
  await app.pressButton(t('retry'));
  await app.waitForText(t('offline.title'));
  await capture('home-offline-empty');
});

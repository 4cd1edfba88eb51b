import { API_URL } from '../support/locations.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

testInEachLanguage('shows the tour', async ({ app, t, captureScreen }) => {
  await app.launchApp({ isTourSeen: false });
  await app.waitForText(t('catalog:tour.photo.title'));
  await captureScreen('tour-1-photo');
  await app.pressButton(t('next'));
  await captureScreen('tour-2-book');
  await app.pressButton(t('next'));
  await captureScreen('tour-3-share');
});

testInEachLanguage(
  'shows Home and the catalog details',
  async ({ app, t, captureScreen, catalogText, network }) => {
    await app.launchApp();
    await app.waitForText(t('catalog:home.create'));
    await captureScreen('home-guest');
    await network.goOffline();
    await captureScreen('home-offline');
    await network.goOnline();
    await captureScreen('home-end', { isScrolledToEnd: true });

    await app.pressButton(catalogText.styles.anime.name);
    await app.waitForText(t('catalog:detail.useThis'));
    await captureScreen('style-detail');
    await captureScreen('style-detail-end', { isScrolledToEnd: true });
    await app.pressButton(t('back'));

    await app.pressItem(catalogText.templates['tokyo-detective'].title);
    await app.waitForText(t('catalog:detail.outline'));
    await captureScreen('template-detail');
    await captureScreen('template-detail-end', { isScrolledToEnd: true });

    await app.page.evaluate(() =>
      globalThis.panelkin.navigation.setParams({ templateId: 'retired' }),
    );
    await app.waitForText(t('catalog:detail.notFound.title'));
    await captureScreen('template-detail-not-found');
  },
);

testInEachLanguage('shows Home without a catalog', async ({ app, t, captureScreen, network }) => {
  const failRequests = await network.holdRequests('/templates');
  await app.launchApp();
  await app.waitForLoadingState();
  await captureScreen('home-loading');
  await app.openRoute('TemplateDetail', { templateId: 'tokyo-detective' });
  await captureScreen('template-detail-loading');
  await app.pressButton(t('back'));

  failRequests();
  await app.waitForText(t('errorTitle'));
  await captureScreen('home-error');

  await network.goOffline();
  await app.pressButton(t('retry'));
  await app.waitForText(t('offline.title'));
  await captureScreen('home-offline-empty');
});

testInEachLanguage('shows a crash', async ({ app, page, t, captureScreen, consoleMonitor }) => {
  consoleMonitor.allowMessages(/TypeError/);
  // Home throws while it renders a template that is null.
  await page.route(`${API_URL}/templates*`, (route) =>
    route.fulfill({ headers: { 'Access-Control-Allow-Origin': '*' }, json: [null] }),
  );
  await app.launchApp();
  await app.waitForText(t('errors:unknown'));
  await captureScreen('crash');
});

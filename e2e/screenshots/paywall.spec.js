import { testInEachLanguage } from '../support/screenshot-fixtures.js';

const PURCHASE_MESSAGE_KEYS = {
  canceled: 'paywall:outcomes.canceled',
  failed: 'errors:purchase_failed',
  pending: 'paywall:outcomes.pending',
};

const setStoreOutcome = (app, outcome) =>
  app.page.evaluate((value) => globalThis.panelkin.billing.setOutcome(value), outcome);

const openPaywall = (app) => app.pressItem(app.t('freeLeft', { count: 0 }));

testInEachLanguage('purchase', async ({ app, t, capture, logIn, network }) => {
  await app.launch({ user: await logIn('empty') });
  await openPaywall(app);
  await app.waitForText(t('paywall:plans.monthly'));
  await capture('paywall');

  for (const [outcome, messageKey] of Object.entries(PURCHASE_MESSAGE_KEYS)) {
    await setStoreOutcome(app, outcome);
    await app.pressButton(t('continue'));
    await app.waitForText(t(messageKey));
    await capture(`paywall-${outcome}`);
  }

  await app.pressButton(t('paywall:chooseAgain'));
  await setStoreOutcome(app, 'purchased');
  await app.pressButton(t('paywall:restore'));
  await app.waitForText(t('paywall:outcomes.notFound'));
  await capture('paywall-nothing-to-restore', { isScrolledToEnd: true });

  await network.failRequests('/subscription');
  await app.pressButton(t('continue'));
  await app.waitForText(t('paywall:outcomes.unconfirmed'));
  await capture('paywall-unconfirmed');

  await network.goOffline();
  await capture('paywall-offline');
});

testInEachLanguage('store without plans', async ({ app, t, capture, logIn }) => {
  await app.launch({ user: await logIn('empty') });
  await setStoreOutcome(app, 'failed');
  await openPaywall(app);
  await app.waitForText(t('errorTitle'));
  await capture('paywall-error');

  await setStoreOutcome(app, 'unavailable');
  await app.pressButton(t('retry'));
  await app.waitForText(t('paywall:unavailable.title'));
  await capture('paywall-unavailable');
});

testInEachLanguage('slow store', async ({ app, capture, logIn }) => {
  await app.launch({ user: await logIn('empty') });
  await app.page.evaluate(() => {
    globalThis.panelkin.billing.getPlans = () => new Promise(() => {});
  });
  await openPaywall(app);
  await app.waitForLoadingState();
  await capture('paywall-loading');
});

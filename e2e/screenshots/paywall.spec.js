import { testInEachLanguage } from '../support/screenshot-fixtures.js';

const PURCHASE_MESSAGE_KEYS = {
  canceled: 'paywall:outcomes.canceled',
  failed: 'errors:purchase_failed',
  pending: 'paywall:outcomes.pending',
};

const setStoreOutcome = (app, outcome) =>
  app.page.evaluate((value) => globalThis.panelkin.billing.setOutcome(value), outcome);

const openPaywall = (app) => app.pressItem(app.t('freeLeft', { count: 0 }));

testInEachLanguage(
  'shows each purchase outcome',
  async ({ app, t, captureScreen, logIn, network }) => {
    await app.launchApp({ user: await logIn('empty') });
    await openPaywall(app);
    await app.waitForText(t('paywall:plans.monthly'));
    await captureScreen('paywall');

    for (const [outcome, messageKey] of Object.entries(PURCHASE_MESSAGE_KEYS)) {
      await setStoreOutcome(app, outcome);
      await app.pressButton(t('continue'));
      await app.waitForText(t(messageKey));
      await captureScreen(`paywall-${outcome}`);
    }

    await app.pressButton(t('paywall:chooseAgain'));
    await setStoreOutcome(app, 'purchased');
    await app.pressButton(t('paywall:restore'));
    await app.waitForText(t('paywall:outcomes.notFound'));
    await captureScreen('paywall-nothing-to-restore', { isScrolledToEnd: true });

    await network.failRequests('/subscription');
    await app.pressButton(t('continue'));
    await app.waitForText(t('paywall:outcomes.unconfirmed'));
    await captureScreen('paywall-unconfirmed');

    await network.goOffline();
    await captureScreen('paywall-offline');
  },
);

testInEachLanguage('shows the paywall without plans', async ({ app, t, captureScreen, logIn }) => {
  await app.launchApp({ user: await logIn('empty') });
  await setStoreOutcome(app, 'failed');
  await openPaywall(app);
  await app.waitForText(t('errorTitle'));
  await captureScreen('paywall-error');

  await setStoreOutcome(app, 'unavailable');
  await app.pressButton(t('retry'));
  await app.waitForText(t('paywall:unavailable.title'));
  await captureScreen('paywall-unavailable');
});

testInEachLanguage(
  'shows the paywall while the plans load',
  async ({ app, captureScreen, logIn }) => {
    await app.launchApp({ user: await logIn('empty') });
    await app.page.evaluate(() => {
      globalThis.panelkin.billing.getPlans = () => new Promise(() => {});
    });
    await openPaywall(app);
    await app.waitForLoadingState();
    await captureScreen('paywall-loading');
  },
);

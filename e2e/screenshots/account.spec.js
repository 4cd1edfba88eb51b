import { submitSignIn } from '../support/account-flow.js';
import { expect } from '../support/fixtures.js';
import { pressDialogButton } from '../support/library-flow.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

testInEachLanguage(
  'shows sign-in, sign-up and password reset',
  async ({ app, t, captureScreen, consoleMonitor }) => {
    await app.launchApp();
    await app.openTab('myComics');
    await captureScreen('library-guest');
    await app.pressButton(t('signIn'));
    await captureScreen('sign-in');

    consoleMonitor.allowFailedRequests(401);
    await submitSignIn(app, { email: 'free@panelkin.test', password: 'wrong password' });
    await app.waitForText(t('errors:invalid_credentials'));
    await captureScreen('sign-in-refused');

    await app.pressButton(t('auth:signIn.createAccount'));
    await captureScreen('sign-up');
    await app.fillField(t('auth:email'), 'name@');
    await app.pressButton(t('auth:signUp.submit'));
    await app.waitForText(t('auth:validation.email'));
    await captureScreen('sign-up-invalid');
    await app.pressButton(t('back'));

    await app.pressButton(t('auth:signIn.forgotPassword'));
    await captureScreen('reset-password');
    await app.pressButton(t('auth:reset.send'));
    await app.waitForText(t('auth:reset.sentTitle'));
    await captureScreen('reset-password-code');
  },
);

testInEachLanguage(
  'shows an expired session',
  async ({ app, t, captureScreen, consoleMonitor }) => {
    consoleMonitor.allowFailedRequests(401);
    await app.launchApp({ user: { token: 'expired' } });
    await app.waitForText(t('auth:signIn.sessionExpired'));
    await captureScreen('sign-in-session-expired');
  },
);

testInEachLanguage('shows Settings to a guest', async ({ app, t, captureScreen }) => {
  await app.launchApp();
  await app.openTab('settings');
  await captureScreen('settings-guest');

  for (const pageName of ['language', 'privacy', 'terms', 'credits']) {
    await app.pressItem(t(`settings:${pageName}.title`));
    await expect(app.getByRole('progressbar', t('loading'))).toBeHidden();
    await captureScreen(`settings-${pageName}`);
    await app.pressButton(t('back'));
  }
});

testInEachLanguage('shows a free account', async ({ app, t, captureScreen, logIn }) => {
  await app.launchApp({ user: await logIn('free') });
  await app.openTab('myComics');
  await app.waitForText(t('library:empty.title'));
  await captureScreen('library-empty');

  await app.openTab('settings');
  await app.waitForText(t('settings:subscription.upgrade'));
  await captureScreen('settings-free');
  await captureScreen('settings-end', { isScrolledToEnd: true });
  await app.pressItem(t('settings:signOut.label'));
  await captureScreen('settings-sign-out-dialog');
});

testInEachLanguage('shows the consent dialogs', async ({ app, t, captureScreen, user }) => {
  await app.launchApp({ user });
  await app.openTab('settings');
  await app.waitForText(t('settings:consent.allowed'));
  await app.pressItem(t('settings:consent.label'));
  await captureScreen('consent-withdrawal-dialog');

  await app.pressButton(t('settings:consent.withdraw'));
  await app.waitForText(t('settings:consent.notAllowed'));
  await app.pressItem(t('settings:consent.label'));
  await captureScreen('consent-dialog');
});

testInEachLanguage(
  'shows sign-in without providers',
  async ({ app, t, captureScreen, network }) => {
    await network.failRequests('/auth/providers');
    await app.launchApp();
    await app.openTab('settings');
    await app.pressButton(t('signIn'));
    await app.waitForText(t('auth:providersUnavailable'));
    await captureScreen('sign-in-providers-failed', { isScrolledToEnd: true });
  },
);

testInEachLanguage('shows a Pro account', async ({ app, t, captureScreen, logIn }) => {
  await app.launchApp({ user: await logIn('pro') });
  await app.waitForText(t('pro'));
  await captureScreen('home-pro');

  await app.openTab('settings');
  await captureScreen('settings-pro');
  await app.pressItem(t('settings:deleteAccount.label'));
  await captureScreen('settings-delete-account-dialog');
  await pressDialogButton(app, t('cancel'));

  await app.openRoute('Paywall');
  await app.waitForText(t('paywall:active.title'));
  await captureScreen('paywall-active');
});

testInEachLanguage(
  'shows Settings without an account',
  async ({ app, t, captureScreen, user, network }) => {
    const failRequests = await network.holdRequests('/account');
    await app.launchApp({ user });
    await app.openTab('settings');
    await captureScreen('settings-loading');

    failRequests();
    await app.waitForText(t('errorTitle'));
    await captureScreen('settings-error');
  },
);

testInEachLanguage('shows Privacy without its text', async ({ app, t, captureScreen, network }) => {
  const failRequests = await network.holdRequests('/legal/privacy');
  await app.launchApp();
  await app.openTab('settings');
  await app.pressItem(t('settings:privacy.title'));
  await app.waitForLoadingState();
  await captureScreen('settings-privacy-loading');

  failRequests();
  await app.waitForText(t('errorTitle'));
  await captureScreen('settings-privacy-error');
});

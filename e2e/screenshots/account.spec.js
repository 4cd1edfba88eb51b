import { submitSignIn } from '../support/accounts.js';
import { expect } from '../support/fixtures.js';
import { pressDialogButton } from '../support/library-flow.js';
import { API_URL } from '../support/locations.js';
import { testInEachLanguage } from '../support/screenshot-fixtures.js';

testInEachLanguage('sign-in', async ({ app, t, capture, consoleMonitor }) => {
  await app.launch();
  await app.openTab('myComics');
  await capture('library-guest');
  await app.pressButton(t('signIn'));
  await capture('sign-in');

  consoleMonitor.allowFailedRequests(401);
  await submitSignIn(app, { email: 'free@panelkin.test', password: 'wrong password' });
  await app.waitForText(t('errors:invalid_credentials'));
  await capture('sign-in-refused');

  await app.pressButton(t('auth:signIn.createAccount'));
  await capture('sign-up');
  await app.fillField(t('auth:email'), 'name@');
  await app.pressButton(t('auth:signUp.submit'));
  await app.waitForText(t('auth:validation.email'));
  await capture('sign-up-invalid');
  await app.pressButton(t('back'));

  await app.pressButton(t('auth:signIn.forgotPassword'));
  await capture('reset-password');
  await app.pressButton(t('auth:reset.send'));
  await app.waitForText(t('auth:reset.sentTitle'));
  await capture('reset-password-code');
});

testInEachLanguage('expired session', async ({ app, t, capture, consoleMonitor }) => {
  consoleMonitor.allowFailedRequests(401);
  await app.launch({ user: { token: 'expired' } });
  await app.waitForText(t('auth:signIn.sessionExpired'));
  await capture('sign-in-session-expired');
});

testInEachLanguage('settings of a guest', async ({ app, t, capture }) => {
  await app.launch();
  await app.openTab('settings');
  await capture('settings-guest');

  for (const pageName of ['language', 'privacy', 'terms', 'credits']) {
    await app.pressItem(t(`settings:${pageName}.title`));
    await expect(app.getByRole('progressbar', t('loading'))).toBeHidden();
    await capture(`settings-${pageName}`);
    await app.pressButton(t('back'));
  }
});

testInEachLanguage('settings of a free account', async ({ app, t, capture, logIn }) => {
  await app.launch({ user: await logIn('free') });
  await app.openTab('myComics');
  await app.waitForText(t('shelf:empty.title'));
  await capture('library-empty');

  await app.openTab('settings');
  await app.waitForText(t('settings:subscription.upgrade'));
  await capture('settings-free');
  await capture('settings-end', { isScrolledToEnd: true });
  await app.pressItem(t('settings:signOut.label'));
  await capture('settings-sign-out-dialog');
});

testInEachLanguage('consent', async ({ app, t, capture, user }) => {
  await app.launch({ user });
  await app.openTab('settings');
  await app.waitForText(t('settings:consent.allowed'));
  await app.pressItem(t('settings:consent.label'));
  await capture('consent-withdrawal-dialog');

  await app.pressButton(t('settings:consent.withdraw'));
  await app.waitForText(t('settings:consent.notAllowed'));
  await app.pressItem(t('settings:consent.label'));
  await capture('consent-dialog');
});

testInEachLanguage('sign-in without providers', async ({ app, t, capture, network }) => {
  await network.failRequests('/auth/providers');
  await app.launch();
  await app.openTab('settings');
  await app.pressButton(t('signIn'));
  await app.waitForText(t('auth:providersUnavailable'));
  await capture('sign-in-providers-failed', { isScrolledToEnd: true });
});

testInEachLanguage('Pro account', async ({ app, t, capture, logIn }) => {
  await app.launch({ user: await logIn('pro') });
  await app.waitForText(t('pro'));
  await capture('home-pro');

  await app.openTab('settings');
  await capture('settings-pro');
  await app.pressItem(t('settings:deleteAccount.label'));
  await capture('settings-delete-account-dialog');
  await pressDialogButton(app, t('cancel'));

  await app.page.evaluate(() => globalThis.panelkin.navigation.navigate('Paywall'));
  await app.waitForText(t('paywall:active.title'));
  await capture('paywall-active');
});

testInEachLanguage('web pages', async ({ page, capture }) => {
  for (const pageName of ['privacy', 'terms', 'delete-account']) {
    await page.goto(`${API_URL}/${pageName}`);
    await capture(`web-${pageName}`);
  }
});

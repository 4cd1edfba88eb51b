import { screen, userEvent } from '@testing-library/react-native';
import { createErrorReply } from '@test/fakes/api';
import { createProUser, createUser } from '@test/fixtures/user';
import {
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderApp,
  setOnline,
  waitForRoute,
} from '@test/render-app';

import { navigationRef } from '@/navigation/navigation-ref';
import { createBilling } from '@/services/billing';

async function openPaywall({ outcome = 'purchased', opener = 'Credits', ...options } = {}) {
  const app = await renderApp({
    account: createUser({ freeCreditsLeft: 0 }),
    handlers: { 'POST /subscription': createProUser() },
    ...options,
  });
  app.services.billing.setOutcome?.(outcome);
  await navigateTo(opener);
  await navigateTo('Paywall');
  return app;
}

test('the three plans show the prices of the store', async () => {
  await openPaywall();

  const [annual, monthly, weekly] = await screen.findAllByRole('radio');

  expect(annual).toHaveTextContent(/Yearly.*Save 66%.*€39\.99/);
  expect(monthly).toHaveTextContent(/Monthly.*€9\.99/);
  expect(weekly).toHaveTextContent(/Weekly.*€3\.99/);
});

test("the benefits state the API's allowances", async () => {
  await openPaywall();

  expect(screen.getByText('20 redraws per comic, not 3')).toBeOnTheScreen();
  expect(screen.getByText('100 script previews a day, not 10')).toBeOnTheScreen();
});

test('the renewal terms follow the selected plan', async () => {
  await openPaywall();

  await userEvent.press(await screen.findByRole('radio', { name: /Weekly/ }));

  expect(screen.getByText('€3.99 a week. Renews until you cancel.')).toBeOnTheScreen();
});

test('a purchase sends the receipt of the selected plan and returns', async () => {
  const { api } = await openPaywall();
  await userEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));

  await pressButton('Continue');

  await waitForRoute('Credits');
  expect(api.getRequests('POST /subscription')[0].body).toEqual({
    store: 'fake',
    token: expect.stringMatching(/^fake:monthly:/),
  });
});

test('a purchase passes the account id to the store', async () => {
  const { services } = await openPaywall();
  const purchase = jest.spyOn(services.billing, 'purchase');

  await pressButton('Continue');

  await waitForRoute('Credits');
  expect(purchase).toHaveBeenCalledWith('annual', createUser().id);
});

test('a purchase returns to Options with shouldRender', async () => {
  await openPaywall({ opener: 'CreateOptions' });
  // Options clears the parameter once it has read it.
  const routeHistory = [];
  navigationRef.current.addListener('state', () => routeHistory.push(getCurrentRoute()));

  await pressButton('Continue');

  await waitForRoute('CreateOptions');
  expect(routeHistory[0].params).toEqual({ shouldRender: true });
});

test.each([
  ['pending', /waiting for approval/],
  ['canceled', /You weren't charged/],
  ['failed', /didn't go through/],
])('a %s purchase shows its message and sends no receipt', async (outcome, expectedMessage) => {
  const { api, services } = await openPaywall();
  await screen.findAllByRole('radio');
  services.billing.setOutcome(outcome);

  await pressButton('Continue');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.getRequests('POST /subscription')).toEqual([]);
});

test('a purchase that the server could not verify is activated without buying again', async () => {
  const { api, services } = await openPaywall({
    handlers: { 'POST /subscription': createErrorReply(503, 'store_unavailable') },
  });
  const purchase = jest.spyOn(services.billing, 'purchase');
  await pressButton('Continue');
  await screen.findByText(/You won't pay twice/);
  api.setHandler('POST /subscription', createProUser());

  await pressButton('Activate Pro');

  await waitForRoute('Credits');
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('restoring an active subscription returns with Pro', async () => {
  const { services } = await openPaywall();
  await screen.findAllByRole('radio');
  services.billing.grantPlan('annual');

  await pressButton('Restore purchases');

  expect(await screen.findByText('Welcome to Pro!')).toBeOnTheScreen();
  await waitForRoute('Credits');
});

test('restoring without a subscription reports that none was found', async () => {
  await openPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

test("restoring another account's subscription is refused", async () => {
  const { services } = await openPaywall({
    handlers: { 'POST /subscription': createErrorReply(409, 'receipt_in_use') },
  });
  services.billing.grantPlan('annual');

  await pressButton('Restore purchases');

  expect(await screen.findByText(/another Panelkin account/)).toBeOnTheScreen();
});

test('plans that fail to load can be retried', async () => {
  const { services } = await openPaywall({ outcome: 'failed' });
  await screen.findByText(/store isn't answering/);
  services.billing.setOutcome('purchased');

  await pressButton('Try again');

  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});

test('a build without the native module reports that purchases are unavailable', async () => {
  await openPaywall({ services: { billing: createBilling(null) } });

  expect(await screen.findByText('Purchases are unavailable')).toBeOnTheScreen();
});

test('a guest is asked to sign in before buying', async () => {
  await openPaywall({ account: undefined });

  await pressButton('Continue');

  await waitForRoute('SignIn');
});

test('a subscriber is offered no plans', async () => {
  await openPaywall({ account: createProUser() });

  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('buying is disabled offline', async () => {
  await openPaywall();
  await screen.findAllByRole('radio');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

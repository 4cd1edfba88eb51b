import { screen } from '@testing-library/react-native';
import { createErrorReply } from '@test/fakes/api';
import { createProUser, createUser } from '@test/fixtures/user';
import {
  advanceTime,
  navigateTo,
  pressButton,
  pressButtonTwice,
  renderApp,
  returnToApp,
  selectTab,
  waitForRoute,
} from '@test/render-app';

import { createBilling } from '@/services/billing';

const FREE_USER = createUser({ freeCreditsLeft: 0 });
const MINUTE_MS = 60_000;

/** The native module StoreBilling. `activePurchase` is what the store account owns. */
function createStoreModule() {
  const store = {
    activePurchase: null,
    getProducts: async (productIds) =>
      productIds.map((productId) => ({ productId, price: 1, displayPrice: '€1' })),
    purchase: jest.fn(async () => {
      store.activePurchase = { token: 'first-transaction', expiresAt: null };
      return 'purchased';
    }),
    syncPurchases: jest.fn(async () => {}),
    getActivePurchase: async () => store.activePurchase,
  };
  return store;
}

/** The server grants Pro for any receipt, and stores it. */
async function renderWithStore(account = FREE_USER) {
  const store = createStoreModule();
  const server = { account };
  const app = await renderApp({
    account,
    services: { billing: createBilling(store) },
    handlers: {
      'GET /account': () => server.account,
      'POST /subscription': () => (server.account = createProUser()),
    },
  });
  await selectTab('Settings');
  return { ...app, store, server };
}

async function buyPlan() {
  await navigateTo('Paywall');
  await pressButton('Continue');
}

describe('purchase', () => {
  test('a double tap buys once', async () => {
    const { store } = await renderWithStore();
    await navigateTo('Paywall');

    await pressButtonTwice('Continue');

    await waitForRoute('Settings');
    expect(store.purchase).toHaveBeenCalledTimes(1);
  });

  test('an unconfirmed purchase is offered for activation after a restart', async () => {
    const { api, restartApp } = await renderWithStore();
    api.setHandler('POST /subscription', createErrorReply(503, 'store_unavailable'));
    await buyPlan();
    await screen.findByText(/You won't pay twice/);

    await restartApp();
    await navigateTo('Paywall');

    expect(await screen.findByRole('button', { name: 'Activate Pro' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  test('a plan that the store account already has is activated and not bought again', async () => {
    const { store } = await renderWithStore();
    await navigateTo('Paywall');
    await screen.findAllByRole('radio');
    store.activePurchase = { token: 'offer-code', expiresAt: null };

    await pressButton('Continue');

    await screen.findByText('Welcome to Pro!');
    expect(store.purchase).not.toHaveBeenCalled();
  });

  test('a plan that the server cannot confirm is not bought again', async () => {
    const { api, store } = await renderWithStore();
    await navigateTo('Paywall');
    await screen.findAllByRole('radio');
    api.setHandler('POST /subscription', createErrorReply(503, 'store_unavailable'));
    store.activePurchase = { token: 'earlier-transaction', expiresAt: null };

    await pressButton('Continue');

    await screen.findByText(/You won't pay twice/);
    expect(store.purchase).not.toHaveBeenCalled();
  });

  test('Pro from another device is not bought again', async () => {
    const { store, server } = await renderWithStore();
    server.account = createProUser();

    await buyPlan();

    await screen.findByText('Welcome to Pro!');
    expect(store.purchase).not.toHaveBeenCalled();
  });
});

describe('pending approval', () => {
  async function requestApproval() {
    const app = await renderWithStore();
    app.store.purchase.mockResolvedValueOnce('pending');
    await buyPlan();
    await screen.findByText(/waiting for approval/);
    return app;
  }

  test('an approval in the background activates Pro on return', async () => {
    const { store } = await requestApproval();
    await pressButton('Close');
    store.activePurchase = { token: 'approved', expiresAt: null };

    await returnToApp();

    expect(await screen.findByText('Manage Pro')).toBeOnTheScreen();
  });

  test('an approval while the paywall is open activates Pro', async () => {
    const { store } = await requestApproval();

    store.activePurchase = { token: 'approved', expiresAt: null };

    expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
  });

  test('the pending state persists across a restart', async () => {
    const { restartApp } = await requestApproval();

    await restartApp();
    await navigateTo('Paywall');

    await screen.findAllByRole('radio');
    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  test('a user whose request was declined can buy', async () => {
    await requestApproval();

    await pressButton('Not approved? Choose again');
    await pressButton('Continue');

    expect(await screen.findByText('Welcome to Pro!')).toBeOnTheScreen();
  });
});

describe('while the app is open', () => {
  const createExpiringUser = () =>
    createProUser({ proExpiresAt: new Date(Date.now() + MINUTE_MS).toISOString() });

  test('Pro ends at its expiry, without a reply from the server', async () => {
    const { api } = await renderWithStore(createExpiringUser());
    api.setHandler('GET /account', () => new Promise(() => {}));

    await advanceTime(MINUTE_MS);

    expect(screen.getByRole('button', { name: /Go Pro/ })).toBeOnTheScreen();
  });

  test("a renewal's transaction extends Pro", async () => {
    const { store } = await renderWithStore(createExpiringUser());
    store.activePurchase = { token: 'renewal', expiresAt: null };

    await advanceTime(MINUTE_MS);

    expect(await screen.findByText(/active until .* 2099/)).toBeOnTheScreen();
  });

  test('a refund ends Pro on return', async () => {
    const { server } = await renderWithStore(createProUser());
    server.account = FREE_USER;

    await returnToApp();

    expect(await screen.findByRole('button', { name: /Go Pro/ })).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test("Settings restores the store account's purchase", async () => {
    const { api, store } = await renderWithStore();
    store.syncPurchases.mockImplementation(async () => {
      store.activePurchase = { token: 'earlier-transaction', expiresAt: null };
    });

    await pressButton('Restore purchases');

    expect(await screen.findByText('Manage Pro')).toBeOnTheScreen();
    expect(api.getRequests('POST /subscription')[0].body.token).toBe('earlier-transaction');
  });

  test('a timeout of the plans shows an error and keeps Restore', async () => {
    const { store } = await renderWithStore();
    store.getProducts = () => new Promise(() => {});
    await navigateTo('Paywall');

    await advanceTime(15_000);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });
});

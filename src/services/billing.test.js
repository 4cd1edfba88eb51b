import { Platform } from 'react-native';

import { createBilling } from './billing';

const EXPIRES_AT = '2099-01-01T00:00:00.000Z';

test("products become plans with the store's prices", async () => {
  const price = { price: 1500, displayPrice: '¥1,500' };
  const billing = createBilling({
    getProducts: async (productIds) => productIds.map((productId) => ({ productId, ...price })),
  });

  expect(await billing.getPlans()).toEqual(
    ['annual', 'monthly', 'weekly'].map((id) => ({ id, ...price })),
  );
});

test('a purchase passes the product id and the account id', async () => {
  const store = { purchase: jest.fn() };

  await createBilling(store).purchase('monthly', 'account-id');

  expect(store.purchase).toHaveBeenCalledWith('panelkin_pro_monthly', 'account-id');
});

test("a restore returns the synchronized purchase as a receipt of the platform's store", async () => {
  let activePurchase = null;
  const billing = createBilling({
    async syncPurchases() {
      activePurchase = { token: 'store-token', expiresAt: EXPIRES_AT };
    },
    getActivePurchase: async () => activePurchase,
  });
  const expectedStore = Platform.OS === 'ios' ? 'app-store' : 'google-play';

  expect(await billing.restore()).toEqual({
    expiresAt: EXPIRES_AT,
    receipt: { store: expectedStore, token: 'store-token' },
  });
});

test('without the native module a purchase rejects with billing_unavailable', async () => {
  await expect(createBilling(null).purchase('monthly')).rejects.toMatchObject({
    code: 'billing_unavailable',
  });
});

import { deleteOldOwnerlessPurchases } from './purchase-repository.js';

export const SUBSCRIPTION_CRON_ITEMS = [
  { task: 'delete_ownerless_purchases', match: '43 3 * * *' },
];

export function createSubscriptionTasks({ database }) {
  return { delete_ownerless_purchases: () => deleteOldOwnerlessPurchases(database) };
}

import { deleteOldOwnerlessPurchases } from './purchase-repository.js';
import { deleteOldSubscriberTestDays } from './test-day-repository.js';

export const SUBSCRIPTION_CRON_ITEMS = [
  { task: 'delete_ownerless_purchases', match: '43 3 * * *' },
  { task: 'delete_old_subscriber_test_days', match: '47 3 * * *' },
];

export function createSubscriptionTasks({ database }) {
  return {
    delete_ownerless_purchases: () => deleteOldOwnerlessPurchases(database),
    delete_old_subscriber_test_days: () => deleteOldSubscriberTestDays(database),
  };
}

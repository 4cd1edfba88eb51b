import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';

const PLANS = [
  { id: 'weekly', price: 3.99, displayPrice: '€3.99' },
  { id: 'monthly', price: 9.99, displayPrice: '€9.99' },
  { id: 'annual', price: 39.99, displayPrice: '€39.99' },
];
const PLAN_PERIODS = { weekly: 'week', monthly: 'month', annual: 'year' };

/**
 * A store in memory. `setOutcome` decides how later calls end:
 * 'purchased' (the default), 'pending' and 'canceled' are results of purchase(),
 * 'failed' rejects every call, and 'unavailable' offers no plans.
 */
export function createFakeBilling({ delayMs = 600 } = {}) {
  let outcome = 'purchased';
  let entitlement = null;

  async function simulateRequest() {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (outcome === 'failed') throw new Error('The fake store has the outcome "failed".');
  }

  function grantPlan(planId) {
    entitlement = {
      expiresAt: dayjs().add(1, PLAN_PERIODS[planId]).toISOString(),
      receipt: { store: 'fake', token: `fake:${planId}:${randomUUID()}` },
    };
  }

  async function getEntitlement() {
    await simulateRequest();
    return entitlement;
  }

  return {
    async getPlans() {
      await simulateRequest();
      return outcome === 'unavailable' ? [] : PLANS;
    },
    async purchase(planId) {
      await simulateRequest();
      if (outcome === 'purchased') grantPlan(planId);
      return outcome;
    },
    restore: getEntitlement,
    getEntitlement,

    grantPlan,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
  };
}

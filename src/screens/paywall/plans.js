import { PLAN_IDS } from '@/services/billing';

export function sortPlans(plans) {
  return PLAN_IDS.flatMap((planId) => plans.filter((plan) => plan.id === planId));
}

/** The annual plan's saving over twelve monthly payments, rounded down so that it is never overstated. */
export function getAnnualSavingPercent(plans) {
  const getPrice = (planId) => plans.find((plan) => plan.id === planId)?.price;
  const percent = Math.floor(100 * (1 - getPrice('annual') / (12 * getPrice('monthly'))));
  return percent > 0 ? percent : 0;
}

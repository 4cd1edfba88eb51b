import { z } from 'zod';

/** The same product ids are used in both stores. */
export const PLANS_BY_PRODUCT_ID = new Map([
  ['panelkin_pro_weekly', 'weekly'],
  ['panelkin_pro_monthly', 'monthly'],
  ['panelkin_pro_annual', 'annual'],
]);

/** A store echoes whatever the buyer's device sent. Returns undefined unless it is a UUID. */
export function parseUserId(accountId) {
  return z.guid().toLowerCase().safeParse(accountId).data;
}

import { sumBy } from 'es-toolkit';
import { hasActivePro } from '../accounts/entitlement.js';
import { ALLOWANCES } from '../http/api-contract.js';

const getLimit = ({ free, pro }, user) => (hasActivePro(user) ? pro : free);

export const getDailyScriptLimit = (user) => getLimit(ALLOWANCES.scriptsPerDay, user);

// A redraw is either running or has left a version, so a failed one needs no refund.
const countRedraws = ({ versions, redraw }) => Math.max(0, versions.length - 1) + (redraw ? 1 : 0);

export function countRedrawsLeft(comic) {
  const limit = getLimit(ALLOWANCES.redrawsPerComic, { proExpiresAt: comic.ownerProExpiresAt });
  return Math.max(0, limit - sumBy(comic.panels, countRedraws));
}

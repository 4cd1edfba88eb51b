import { useNavigation } from '@react-navigation/native';

import { useSession } from '@/hooks/useSession';
import { useEnsureAiConsent } from '@/queries/consent';
import { useEntitlement } from '@/queries/entitlement';

/**
 * Returns a function that resolves to whether a render or a script may be requested now. Otherwise
 * it has opened Sign in or the paywall, or the user has declined the consent.
 */
export function useModelAccess() {
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const { canRender } = useEntitlement();
  const ensureAiConsent = useEnsureAiConsent();

  return async function ensureModelAccess({ mayHaveCredit = false, paywallParams }) {
    if (!isSignedIn) navigation.navigate('SignIn');
    else if (!canRender && !mayHaveCredit) navigation.navigate('Paywall', paywallParams);
    else return ensureAiConsent();
    return false;
  };
}

import { useNavigation } from '@react-navigation/native';

import { useSingleFlight } from '@/hooks/useSingleFlight';
import { draft$ } from '@/state/draft';
import { requestScriptVersion, resetScriptPreview } from '@/state/script-preview';
import { getChoicesFingerprint, getScriptState } from '@/utils/draft-choices';

import { useModelAccess } from './useModelAccess';

// A purchase for a preview must not start a render.
const PAYWALL_PARAMS = { isReturnOnly: true };

/** `requestScript` requests a version. `openScript` opens the preview, with a request if needed. */
export function useRequestScript(options) {
  const navigation = useNavigation();
  const ensureModelAccess = useModelAccess();

  const hasCurrentPreview = (draft) =>
    draft.scriptPreview?.fingerprint === getChoicesFingerprint(draft, options);

  const requestScript = useSingleFlight(async () => {
    if (!(await ensureModelAccess({ paywallParams: PAYWALL_PARAMS }))) return false;
    const draft = draft$.peek();
    if (!hasCurrentPreview(draft)) resetScriptPreview(getChoicesFingerprint(draft, options));
    requestScriptVersion();
    return true;
  });

  async function openScript() {
    const draft = draft$.peek();
    const { dropReason } = getScriptState(draft, options);
    const isUsable = hasCurrentPreview(draft) && (!dropReason || draft.scriptPreview.request);
    if (isUsable || (await requestScript())) navigation.navigate('ScriptPreview');
  }

  return { requestScript, openScript };
}

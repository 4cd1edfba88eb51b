import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/context/ToastContext';
import { usePreventBack } from '@/hooks/usePreventBack';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useSendChoices } from '@/queries/choice-requests';
import { useCreateComicMutation } from '@/queries/create-comic';
import { useBackgroundUpload } from '@/queries/photos';
import { getErrorCode } from '@/services/api/errors';
import { useDraft } from '@/state/draft';
import { dropScript } from '@/state/script-preview';
import { getScriptFields, getScriptState } from '@/utils/draft-choices';

import { getPhotoProblem, getRenderProblem } from '../render-problem';
import { useModelAccess } from './useModelAccess';
import { useScriptCheck } from './useScriptCheck';

// The server deletes an expired script after a while.
const DROP_REASONS = {
  script_expired: 'expired',
  not_found: 'expired',
  script_mismatch: 'mismatch',
};

/** A request that is sent cannot be taken back, so Back waits for its reply. */
function useBlockBack(isBlocked) {
  const { t } = useTranslation('create');
  const { showToast } = useToast();

  usePreventBack(isBlocked, () => showToast(t('options.pleaseWait'), 'primary'));
}

/** The paywall sets `shouldRender` after a purchase. */
function useRenderAfterPurchase(isReady, startRender) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const shouldRender = isReady && params?.shouldRender;

  const renderOnce = useEffectEvent(() => {
    navigation.setParams({ shouldRender: false });
    startRender({ isPurchased: true });
  });

  useEffect(() => {
    if (shouldRender) renderOnce();
  }, [shouldRender]);
}

/** Renders the draft with `options`, from its previewed script unless that is dropped. */
export function useStartRender(options) {
  const navigation = useNavigation();
  const draft = useDraft();
  const ensureAccess = useModelAccess();
  const sendChoices = useSendChoices();
  const creation = useCreateComicMutation();
  const upload = useBackgroundUpload();
  const { getScriptError } = useScriptCheck();
  const [isStarting, setIsStarting] = useState(false);
  const [error, setError] = useState(null);
  const { script, dropReason } = getScriptState(draft, options);
  const approvedScript = dropReason ? null : script;

  async function postComic(choices) {
    // Leaving during the upload abandons the render.
    if (!navigation.isFocused()) return;
    await creation.mutateAsync({ ...choices, ...(approvedScript && getScriptFields(script)) });
  }

  function handleError(renderError) {
    const code = getErrorCode(renderError);
    if (code === 'no_credit' && navigation.isFocused()) navigation.navigate('Paywall');
    if (approvedScript && DROP_REASONS[code]) dropScript(script.id, DROP_REASONS[code]);
    else setError(renderError);
  }

  const startRender = useSingleFlight(async ({ isPurchased }) => {
    // An unanswered request may have taken the last credit for this very comic.
    if (!(await ensureAccess({ mayHaveCredit: isPurchased || Boolean(draft.lastRequest) }))) return;
    setError(null);
    setIsStarting(true);
    await sendChoices(options, postComic).catch(handleError);
    setIsStarting(false);
  });

  useBlockBack(creation.isPending);
  useRenderAfterPurchase(Boolean(options), startRender);
  // The next screen can remove the error's cause.
  useEffect(() => navigation.addListener('blur', () => setError(null)), [navigation]);

  const scriptError = approvedScript && getScriptError(approvedScript);
  return {
    startRender: () => startRender({ isPurchased: false }),
    isStarting,
    isReady: Boolean(options) && !scriptError,
    problem:
      getPhotoProblem(draft, upload.error) ??
      (scriptError ? { message: scriptError } : getRenderProblem(error, draft, approvedScript)),
  };
}

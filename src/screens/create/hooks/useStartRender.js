import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/context/ToastContext';
import { usePreventBack } from '@/hooks/usePreventBack';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useSendChoices } from '@/queries/choice-requests';
import { useCreateComicMutation } from '@/queries/create-comic';
import { useBackgroundUpload } from '@/queries/photos';
import { dropRefusedScript, useOverflowingPanelIndex } from '@/queries/scripts';
import { getErrorCode } from '@/services/api/errors';
import { draft$, useDraft } from '@/state/draft';
import { findScript } from '@/state/script-preview';
import { getScriptFields, getScriptState } from '@/utils/draft-choices';

import { getPhotoProblem, getRenderProblem } from '../render-problem';
import { useModelAccess } from './useModelAccess';
import { useScriptTextError } from './useScriptCheck';

/** A sent request cannot be canceled, so Back waits for its reply. */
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

  const startPurchasedRender = useEffectEvent(() => {
    navigation.setParams({ shouldRender: false });
    startRender({ isPurchased: true });
  });

  useEffect(() => {
    if (shouldRender) startPurchasedRender();
  }, [shouldRender]);
}

/** The message that names the first invalid or overflowing text of `script`, if any. */
function useScriptError(script) {
  const { t } = useTranslation('create');
  const textError = useScriptTextError(script?.id);
  const overflowingIndex = useOverflowingPanelIndex(script);

  if (overflowingIndex < 0) return textError;
  return t('script.invalidPanel', { number: overflowingIndex + 1 });
}

/** Renders the draft with `options`, from its previewed script unless that is dropped. */
export function useStartRender(options) {
  const navigation = useNavigation();
  const draft = useDraft();
  const ensureModelAccess = useModelAccess();
  const sendChoices = useSendChoices();
  const creation = useCreateComicMutation();
  const upload = useBackgroundUpload();
  const [isStarting, setIsStarting] = useState(false);
  const [error, setError] = useState(null);
  const { script, dropReason } = getScriptState(draft, options);
  const approvedScript = dropReason ? null : script;
  const scriptError = useScriptError(approvedScript);

  async function postComic(choices) {
    // Leaving during the upload abandons the render.
    if (!navigation.isFocused()) return;
    // `approvedScript` lacks the text that was typed since the draft was last saved.
    const currentScript = findScript(draft$.peek(), approvedScript?.id);
    await creation.mutateAsync({
      ...choices,
      ...(currentScript && getScriptFields(currentScript)),
    });
  }

  function handleError(renderError) {
    const hasNoCredit = getErrorCode(renderError) === 'no_credit';
    if (hasNoCredit && navigation.isFocused()) navigation.navigate('Paywall');
    if (!dropRefusedScript(approvedScript?.id, renderError)) setError(renderError);
  }

  const startRender = useSingleFlight(async ({ isPurchased }) => {
    // An unanswered request may have taken the last credit for this comic.
    if (!(await ensureModelAccess({ mayHaveCredit: isPurchased || Boolean(draft.lastRequest) })))
      return;
    setError(null);
    setIsStarting(true);
    await sendChoices(options, postComic).catch(handleError);
    setIsStarting(false);
  });

  useBlockBack(creation.isPending);
  useRenderAfterPurchase(Boolean(options), startRender);
  // The next screen can remove the error's cause.
  useEffect(() => navigation.addListener('blur', () => setError(null)), [navigation]);

  return {
    startRender: () => startRender({ isPurchased: false }),
    isStarting,
    isReady: Boolean(options) && !scriptError,
    problem:
      getPhotoProblem(draft, upload.error) ??
      (scriptError ? { message: scriptError } : getRenderProblem(error, draft, approvedScript)),
  };
}

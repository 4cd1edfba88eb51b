import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/context/ToastContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useRedrawPanelMutation } from '@/queries/comic-edits';
import { useEnsureAiConsent } from '@/queries/consent';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';
import limits from '@/services/api/limits.json';
import { findComicUpdate, saveComicUpdate, useComicUpdate } from '@/state/comic-updates';
import { createIdempotencyKey } from '@/utils/idempotency-key';
import { normalizeText } from '@/utils/text';
import { getLengthError } from '@/utils/validation';

import { useCloseWhen } from './useCloseWhen';

/** A request that got no reply is repeated with its key, so that it cannot count twice. */
function getAttempt(update, panel) {
  if (update?.status !== 'sent') {
    return {
      idempotencyKey: createIdempotencyKey(),
      previousVersionId: panel.versionId,
      versionCount: panel.versions?.length ?? 1,
    };
  }
  const { idempotencyKey, previousVersionId, versionCount } = update;
  return { idempotencyKey, previousVersionId, versionCount };
}

/** The note, which is kept when the user leaves, and the request. The screen closes once it runs. */
export function usePanelRedraw(comic, panel) {
  const { t } = useTranslation('editor', { keyPrefix: 'redraw' });
  const navigation = useNavigation();
  const { showError } = useToast();
  const ensureAiConsent = useEnsureAiConsent();
  const redraw = useRedrawPanelMutation(comic.id);
  const target = { comicId: comic.id, kind: 'redraw', index: panel.index };
  const update = useComicUpdate(target);
  const [note, setNote] = useState(update?.value ?? '');
  // After a lost reply, a refetch shows that the redraw has started or even finished.
  const isConfirmed = redraw.isError && ['pending', 'ready'].includes(update?.status);
  useCloseWhen(redraw.isSuccess || Boolean(panel.isRedrawing) || isConfirmed);

  function changeNote(value) {
    setNote(value);
    saveComicUpdate({ ...target, status: 'draft', ...update, value });
    if (redraw.isError) redraw.reset();
  }

  const startRedraw = useSingleFlight(async () => {
    if (!(await ensureAiConsent())) return;
    const attempt = getAttempt(findComicUpdate(target), panel);
    try {
      await redraw.mutateAsync({ index: panel.index, value: normalizeText(note), ...attempt });
    } catch (error) {
      if (!navigation.isFocused()) showError(error);
    }
  });

  const failureCode = redraw.error ? getErrorCode(redraw.error) : update?.failureCode;

  function getFailureMessage() {
    if (failureCode === 'unsafe') return t('unsafe');
    if (redraw.error) return getErrorMessage(redraw.error);
    return failureCode && t('failed');
  }

  return {
    note,
    setNote: changeNote,
    noteError: getLengthError(note, limits.note),
    failureMessage: getFailureMessage(),
    isPending: redraw.isPending,
    startRedraw,
  };
}

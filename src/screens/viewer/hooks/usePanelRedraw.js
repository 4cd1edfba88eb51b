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

/** The persisted note and the redraw request. The screen closes once the redraw has started. */
export function usePanelRedraw(comic, panel) {
  const { t } = useTranslation('editor', { keyPrefix: 'redraw' });
  const navigation = useNavigation();
  const { showError } = useToast();
  const ensureAiConsent = useEnsureAiConsent();
  const mutation = useRedrawPanelMutation(comic.id);
  const target = { comicId: comic.id, kind: 'redraw', index: panel.index };
  const update = useComicUpdate(target);
  const [note, setNote] = useState(update?.value ?? '');
  // After a lost reply, a refetch shows that the redraw has started or even finished.
  const isConfirmed = mutation.isError && ['pending', 'ready'].includes(update?.status);
  useCloseWhen(mutation.isSuccess || Boolean(panel.isRedrawing) || isConfirmed);

  function changeNote(value) {
    setNote(value);
    saveComicUpdate({ ...target, status: 'draft', ...update, value });
    if (mutation.isError) mutation.reset();
  }

  const startRedraw = useSingleFlight(async () => {
    if (!(await ensureAiConsent())) return;
    const attempt = getAttempt(findComicUpdate(target), panel);
    try {
      await mutation.mutateAsync({ index: panel.index, value: normalizeText(note), ...attempt });
    } catch (error) {
      if (!navigation.isFocused()) showError(error);
    }
  });

  const failureCode = mutation.error ? getErrorCode(mutation.error) : update?.failureCode;

  function getFailureMessage() {
    if (failureCode === 'unsafe') return t('unsafe');
    if (mutation.error) return getErrorMessage(mutation.error);
    return failureCode && t('failed');
  }

  return {
    note,
    setNote: changeNote,
    noteError: getLengthError(note, limits.note),
    failureMessage: getFailureMessage(),
    isPending: mutation.isPending,
    startRedraw,
  };
}

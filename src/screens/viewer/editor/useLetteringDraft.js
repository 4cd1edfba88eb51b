import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/context/DialogContext';
import { usePreventBack } from '@/hooks/usePreventBack';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useEditLetteringMutation } from '@/queries/comic-edits';
import { removeComicUpdate, saveComicUpdate, useComicUpdate } from '@/state/comic-updates';

import { useCloseWhen } from '../hooks/useCloseWhen';
import {
  createLetteringRequest,
  getPanelLettering,
  isSameLettering,
  parseLetteringRequest,
} from './lettering';

/**
 * The edited lettering of a panel, which is null until the first edit, and its saving. Edits are
 * stored until they are saved or discarded, so they survive a restart and an expired session.
 */
export function useLetteringDraft(comicId, panel) {
  const { index } = panel;
  const { t } = useTranslation('editor', { keyPrefix: 'discard' });
  const { showConfirmation } = useDialogs();
  const mutation = useEditLetteringMutation(comicId);
  const target = { comicId, kind: 'lettering', index };
  const update = useComicUpdate(target);
  const [editedLettering, setEditedLettering] = useState(() =>
    update ? parseLetteringRequest(update.value) : null,
  );

  const isSavePending = update?.status === 'pending';
  const savedLettering = isSavePending
    ? parseLetteringRequest(update.value)
    : getPanelLettering(panel);
  const isDirty = editedLettering !== null && !isSameLettering(editedLettering, savedLettering);

  // After a lost reply, a refetch can show that the server has the edit.
  const isSaved = mutation.isSuccess || (mutation.isError && !isDirty);

  usePreventBack((isDirty || Boolean(update)) && !isSaved, async (goBack) => {
    // The server would apply the running request, whatever the user answered.
    if (mutation.isPending) return;
    const isConfirmed =
      !isDirty ||
      (await showConfirmation({
        title: t('title'),
        message: t('message'),
        confirmLabel: t('confirm'),
        cancelLabel: t('cancel'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    if (!isSavePending) removeComicUpdate(target);
    goBack();
  });
  // Must follow usePreventBack, whose effect removes the guard.
  useCloseWhen(isSaved);

  function editLettering(lettering) {
    // A change during a save would be lost when the screen closes.
    if (mutation.isPending) return;
    setEditedLettering(lettering);
    const value = createLetteringRequest(lettering);
    if (!isSavePending) saveComicUpdate({ ...target, value, status: 'draft' });
    if (mutation.isError) mutation.reset();
  }

  const saveLettering = useSingleFlight(() => {
    const value = createLetteringRequest(editedLettering);
    const previousImageUrl = panel.letteredImageUrl;
    // `mutation.error` reports the failure.
    return mutation.mutateAsync({ index, value, previousImageUrl }).catch(() => {});
  });

  return {
    editedLettering,
    editLettering,
    saveLettering,
    isDirty,
    isSaving: mutation.isPending,
    saveError: mutation.error,
    earlierFailureCode: mutation.isIdle ? update?.failureCode : undefined,
  };
}

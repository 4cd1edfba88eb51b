import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/context/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRedoPanelMutation } from '@/queries/comic-edits';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';

function useRedoFailureToast(panels) {
  const { t } = useTranslation('library');
  const { showToast } = useToast();
  const previousPanels = useRef(panels);

  useEffect(() => {
    const hasFailedAgain = panels.some(
      ({ index, status }) =>
        status === 'failed' && previousPanels.current[index].status === 'pending',
    );
    if (hasFailedAgain) showToast(t('redo.failed'), 'danger');
    previousPanels.current = panels;
  }, [panels, showToast, t]);
}

/** `expiryMessage` is set once the server has said that the photo is gone, which is final. */
export function usePanelRedo(comic) {
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const redo = useRedoPanelMutation(comic.id);
  const isPhotoExpired = getErrorCode(redo.error) === 'photo_expired';
  useRedoFailureToast(comic.panels);

  async function redoPanels(panels) {
    try {
      for (const { index } of panels) await redo.mutateAsync(index);
    } catch (error) {
      if (getErrorCode(error) !== 'photo_expired') showError(error);
    }
  }

  return {
    expiryMessage: isPhotoExpired ? getErrorMessage(redo.error) : undefined,
    createAction: (label, panels) => ({
      label,
      icon: 'refresh',
      isLoading: redo.isPending,
      isDisabled: !isOnline,
      onPress: () => redoPanels(panels),
    }),
  };
}

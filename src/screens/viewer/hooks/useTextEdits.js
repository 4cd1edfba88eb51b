import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/context/DialogContext';
import { useToast } from '@/context/ToastContext';
import { getUpdateKind } from '@/utils/comic-status';

/**
 * Returns `promptForText(fieldName, { save, ...promptProps })`, where `save(text)` resolves to the
 * comic. The server can apply an edit later. If that fails, the field opens with the typed text.
 */
export function useTextEdits(comic) {
  const { t } = useTranslation('library');
  const { showPrompt } = useDialogs();
  const { showToast } = useToast();
  const updateKind = getUpdateKind(comic);
  const { updateFailureCode } = comic;
  const previousKind = useRef(updateKind);
  const unsavedTexts = useRef(new Map());

  useEffect(() => {
    if (previousKind.current === 'edit' && updateKind === null) {
      if (updateFailureCode) showToast(t(`edit.${updateFailureCode}`), 'danger');
      else unsavedTexts.current.clear();
    }
    previousKind.current = updateKind;
  }, [updateKind, updateFailureCode, showToast, t]);

  return function promptForText(fieldName, { save, initialValue, ...promptProps }) {
    async function onSubmit(text) {
      const isDeferred = getUpdateKind(await save(text)) === 'edit';
      if (isDeferred) unsavedTexts.current.set(fieldName, text);
      else unsavedTexts.current.delete(fieldName);
    }

    showPrompt({
      ...promptProps,
      initialValue: unsavedTexts.current.get(fieldName) ?? initialValue,
      onSubmit,
    });
  };
}

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/context/ToastContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useSaveBookChanges } from '@/queries/book';
import { useTextCheck } from '@/queries/printable-characters';
import { getErrorMessage } from '@/services/api/errors';
import limits from '@/services/api/limits.json';
import {
  findComicUpdate,
  removeComicUpdate,
  saveComicUpdate,
  useComicUpdate,
} from '@/state/comic-updates';
import { normalizeText } from '@/utils/text';

import { useFileExport } from './useFileExport';

/** The book's cover panel and dedication. They stay in the draft until the server has them. */
export function useBookForm(comic) {
  const { t } = useTranslation('export');
  const navigation = useNavigation();
  const { showToast, showError } = useToast();
  const getTextError = useTextCheck();
  const target = useMemo(() => ({ comicId: comic.id, kind: 'book' }), [comic.id]);
  const draft = useComicUpdate(target)?.value;
  const saveBookChanges = useSaveBookChanges(comic.id);
  const { sharePdf } = useFileExport(comic.id);

  const savedValues = {
    dedication: comic.dedication ?? '',
    coverPanelIndex: comic.coverPanelIndex ?? null,
  };
  const values = { ...savedValues, ...draft };
  const newValues = { ...values, dedication: normalizeText(values.dedication) };
  const changes = Object.entries(newValues).filter(([name, value]) => value !== savedValues[name]);

  const saveMutation = useMutation({
    mutationFn: () => saveBookChanges(Object.fromEntries(changes)),
    onSuccess: () => removeComicUpdate(target),
    onError(error) {
      // While the screen has the focus, its footer shows the error.
      if (!navigation.isFocused()) showToast(getErrorMessage(error, 'text'), 'danger');
    },
  });
  const exportMutation = useMutation({ mutationFn: sharePdf, onError: showError });
  const { reset: resetSaveMutation } = saveMutation;

  function getDedicationError() {
    const { maxLineCount } = limits.dedication;
    if (newValues.dedication.split('\n').length > maxLineCount) {
      return t('book.tooManyLines', { maxLineCount });
    }
    return getTextError(values.dedication, limits.dedication);
  }

  // Stable, so that a keystroke does not re-render the memoized PanelPicker.
  const setValue = useCallback(
    (name, fieldValue) => {
      resetSaveMutation();
      const value = { ...findComicUpdate(target)?.value, [name]: fieldValue };
      saveComicUpdate({ ...target, status: 'draft', value });
    },
    [resetSaveMutation, target],
  );

  /** Without `pdfOptions` it only saves the changes. */
  async function saveAndExport(pdfOptions) {
    if (changes.length > 0) await saveMutation.mutateAsync();
    if (!pdfOptions) showToast(t('book.changesSaved'));
    else if (navigation.isFocused()) await exportMutation.mutateAsync(pdfOptions);
  }

  return {
    values,
    setValue,
    hasChanges: changes.length > 0,
    dedicationError: getDedicationError(),
    saveError: saveMutation.error && getErrorMessage(saveMutation.error, 'text'),
    isSaving: saveMutation.isPending,
    isExporting: exportMutation.isPending,
    // Each mutation reports its own error.
    submitBook: useSingleFlight((pdfOptions) => saveAndExport(pdfOptions).catch(() => {})),
  };
}

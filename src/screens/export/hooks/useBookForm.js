import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/context/ToastContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useSaveBookChanges } from '@/queries/book';
import { useTextCheck } from '@/queries/printable-characters';
import { getErrorMessage } from '@/services/api/errors';
import limits from '@/services/api/limits.json';
import { removeComicUpdate, saveComicUpdate, useComicUpdate } from '@/state/comic-updates';
import { normalizeText } from '@/utils/text';

import { useFileExport } from './useFileExport';

// The pattern of the API's Dedication schema.
const MAX_LINE_COUNT = 6;

/** The book's cover panel and dedication. They stay in the draft until the server has them. */
export function useBookForm(comic) {
  const { t } = useTranslation('export');
  const navigation = useNavigation();
  const { showToast, showError } = useToast();
  const getTextError = useTextCheck();
  const target = { comicId: comic.id, kind: 'book' };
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

  const saving = useMutation({
    mutationFn: () => saveBookChanges(Object.fromEntries(changes)),
    onSuccess: () => removeComicUpdate(target),
    // The screen shows the error, unless the user has left it.
    onError: (error) =>
      navigation.isFocused() || showToast(getErrorMessage(error, 'text'), 'danger'),
  });
  const exporting = useMutation({ mutationFn: sharePdf, onError: showError });

  function findDedicationError() {
    if (newValues.dedication.split('\n').length > MAX_LINE_COUNT) {
      return t('book.tooManyLines', { maxLineCount: MAX_LINE_COUNT });
    }
    return getTextError(values.dedication, limits.dedication);
  }

  function setValue(name, value) {
    saving.reset();
    saveComicUpdate({ ...target, status: 'draft', value: { ...draft, [name]: value } });
  }

  /** Without `pdfOptions` it only saves the changes. */
  async function saveAndExport(pdfOptions) {
    if (changes.length > 0) await saving.mutateAsync();
    if (!pdfOptions) showToast(t('book.changesSaved'));
    else if (navigation.isFocused()) await exporting.mutateAsync(pdfOptions);
  }

  return {
    values,
    setValue,
    hasChanges: changes.length > 0,
    dedicationError: findDedicationError(),
    saveError: saving.error && getErrorMessage(saving.error, 'text'),
    isSaving: saving.isPending,
    isExporting: exporting.isPending,
    // Each mutation reports its own error.
    submitBook: useSingleFlight((pdfOptions) => saveAndExport(pdfOptions).catch(() => {})),
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/context/ToastContext';
import { useTranslateComicMutation } from '@/queries/comic-edits';

import { useIsEditingDisabled } from './useIsEditingDisabled';

/** Returns the action that opens the language picker, and the picker's props. */
export function useLanguageChange(comic) {
  const { t } = useTranslation('viewer');
  const { showError } = useToast();
  const isEditingDisabled = useIsEditingDisabled(comic);
  const mutation = useTranslateComicMutation(comic.id);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function handleSelect(value) {
    // The callbacks of `mutate` would not run once the user has left the viewer.
    if (value !== comic.captionLang) mutation.mutateAsync({ value }).catch(showError);
  }

  return {
    action: {
      label: t('actions.translate'),
      icon: 'language-outline',
      isDisabled: isEditingDisabled || mutation.isPending,
      onPress: () => setIsPickerVisible(true),
    },
    pickerProps: {
      isVisible: isPickerVisible,
      selectedCode: comic.captionLang,
      onSelect: handleSelect,
      onClose: () => setIsPickerVisible(false),
    },
  };
}

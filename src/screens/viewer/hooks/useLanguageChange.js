import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/context/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslateComicMutation } from '@/queries/comic-edits';

/** A translation has failed when it ends and `captionLang` is not the requested language. */
function useTranslationOutcome({ captionLang, pendingCaptionLang }) {
  const { t } = useTranslation('library');
  const { showToast } = useToast();
  const requestedLanguage = useRef(pendingCaptionLang);

  useEffect(() => {
    if (requestedLanguage.current && !pendingCaptionLang) {
      if (requestedLanguage.current === captionLang) showToast(t('translation.done'));
      else showToast(t('translation.failed'), 'danger');
    }
    requestedLanguage.current = pendingCaptionLang;
  }, [captionLang, pendingCaptionLang, showToast, t]);
}

/** Returns the action that opens the language picker, and the picker's props. */
export function useLanguageChange(comic) {
  const { t } = useTranslation('library');
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const translation = useTranslateComicMutation(comic.id);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  useTranslationOutcome(comic);

  function handleSelect(captionLang) {
    if (captionLang !== comic.captionLang) translation.mutate(captionLang, { onError: showError });
  }

  return {
    action: {
      label: t('actions.translate'),
      icon: 'language-outline',
      isLoading: translation.isPending,
      isDisabled: !isOnline || comic.pendingCaptionLang !== null,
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

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/context/DialogContext';
import { useToast } from '@/context/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  useDeleteComicMutation,
  useEditCaptionMutation,
  useRenameComicMutation,
} from '@/queries/comic-edits';
import limits from '@/services/api/limits.json';

import { useTextEdits } from './useTextEdits';

/** Text edits and deletion, each as the props of a Button or a menu action. */
export function useEditActions(comic) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { showConfirmation } = useDialogs();
  const promptForText = useTextEdits(comic);
  const { showToast, showError } = useToast();
  const isOnline = useIsOnline();
  const rename = useRenameComicMutation(comic.id);
  const editCaption = useEditCaptionMutation(comic.id);
  const deletion = useDeleteComicMutation(comic.id);
  // The server refuses an edit that a running translation would overwrite.
  const isEditingDisabled = !isOnline || comic.pendingCaptionLang !== null;

  function promptForTitle() {
    promptForText('title', {
      title: t('rename.title'),
      label: t('rename.label'),
      initialValue: comic.title,
      limits: limits.title,
      save: rename.mutateAsync,
    });
  }

  function promptForCaption({ index, captionText: initialValue }) {
    promptForText(`caption${index}`, {
      title: t('actions.editCaption'),
      label: t('captionLabel', { number: index + 1 }),
      initialValue,
      limits: limits.captionText,
      isMultiline: true,
      save: (captionText) => editCaption.mutateAsync({ index, captionText }),
    });
  }

  async function confirmDeletion() {
    const isConfirmed = await showConfirmation({
      title: t('deletion.title'),
      message: t(comic.shareSlug ? 'deletion.sharedMessage' : 'deletion.message', {
        title: comic.title,
      }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deletion.mutateAsync();
      showToast(t('deletion.done'));
      if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'MyComics' });
    } catch (error) {
      showError(error);
    }
  }

  return {
    rename: {
      label: t('actions.rename'),
      icon: 'create-outline',
      isDisabled: isEditingDisabled,
      onPress: promptForTitle,
    },
    deleteComic: {
      label: t('common:delete'),
      icon: 'trash-outline',
      isDestructive: true,
      isDisabled: !isOnline || deletion.isPending,
      onPress: confirmDeletion,
    },
    createCaptionAction: (panel) => ({
      label: t('actions.editCaption'),
      icon: 'chatbox-outline',
      isDisabled: isEditingDisabled,
      onPress: () => promptForCaption(panel),
    }),
  };
}

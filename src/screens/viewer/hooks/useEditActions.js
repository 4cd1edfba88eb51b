import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/context/DialogContext';
import { useToast } from '@/context/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDeleteComicMutation, useRenameComicMutation } from '@/queries/comic-edits';
import limits from '@/services/api/limits.json';
import { findComicUpdate, removeComicUpdate } from '@/state/comic-updates';

/** The server refuses an edit that a running translation would overwrite. */
export const useIsEditingDisabled = (comic) => !useIsOnline() || Boolean(comic.pendingCaptionLang);

/** Renaming and deletion, as menu actions. */
export function useEditActions(comic) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { showConfirmation, showPrompt } = useDialogs();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const isEditingDisabled = useIsEditingDisabled(comic);
  const rename = useRenameComicMutation(comic.id);
  const deletion = useDeleteComicMutation(comic.id);

  async function promptForTitle() {
    const target = { comicId: comic.id, kind: 'title' };
    const isSaved = await showPrompt({
      title: t('rename.title'),
      label: t('rename.label'),
      initialValue: findComicUpdate(target)?.value ?? comic.title,
      limits: limits.title,
      onSubmit: (value) => rename.mutateAsync({ value }),
    });
    // A dialog also closes when its screen loses the focus, which is no decision to discard.
    const isDiscarded = !isSaved && navigation.isFocused();
    if (isDiscarded && findComicUpdate(target)?.status !== 'pending') removeComicUpdate(target);
  }

  async function deleteComic() {
    await deletion.mutateAsync();
    showToast(t('deletion.done'));
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'MyComics' });
  }

  function confirmDeletion() {
    showConfirmation({
      title: t('deletion.title'),
      message: t(comic.shareSlug ? 'deletion.sharedMessage' : 'deletion.message', {
        title: comic.title,
      }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
      onConfirm: deleteComic,
    });
  }

  return {
    rename: {
      label: t('actions.rename'),
      icon: 'text-outline',
      isDisabled: isEditingDisabled,
      onPress: promptForTitle,
    },
    deleteComic: {
      label: t('common:delete'),
      icon: 'trash-outline',
      isDestructive: true,
      isDisabled: !isOnline,
      onPress: confirmDeletion,
    },
  };
}

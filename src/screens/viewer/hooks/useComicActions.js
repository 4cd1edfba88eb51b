import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/context/DialogContext';
import { useToast } from '@/context/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDeleteComicMutation, useRenameComicMutation } from '@/queries/comic-edits';
import limits from '@/services/api/limits.json';
import { findComicUpdate, removeComicUpdate } from '@/state/comic-updates';

import { useIsEditingDisabled } from './useIsEditingDisabled';

/** Renaming and deletion, as menu actions. */
export function useComicActions(comic) {
  const { t } = useTranslation('viewer');
  const navigation = useNavigation();
  const { showConfirmation, showPrompt } = useDialogs();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const isEditingDisabled = useIsEditingDisabled(comic);
  const renameMutation = useRenameComicMutation(comic.id);
  const deleteMutation = useDeleteComicMutation(comic.id);

  async function promptForTitle() {
    const target = { comicId: comic.id, kind: 'title' };
    const isSaved = await showPrompt({
      title: t('rename.title'),
      label: t('rename.label'),
      initialValue: findComicUpdate(target)?.value ?? comic.title,
      limits: limits.title,
      onSubmit: (value) => renameMutation.mutateAsync({ value }),
    });
    // A dialog also closes when its screen loses the focus, which must not discard the text.
    const isDiscarded = !isSaved && navigation.isFocused();
    if (isDiscarded && findComicUpdate(target)?.status !== 'pending') removeComicUpdate(target);
  }

  async function deleteComic() {
    await deleteMutation.mutateAsync();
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
    renameAction: {
      label: t('actions.rename'),
      icon: 'text-outline',
      isDisabled: isEditingDisabled,
      onPress: promptForTitle,
    },
    deleteAction: {
      label: t('common:delete'),
      icon: 'trash-outline',
      isDestructive: true,
      isDisabled: !isOnline,
      onPress: confirmDeletion,
    },
  };
}

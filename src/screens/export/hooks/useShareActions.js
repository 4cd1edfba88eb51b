import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useActionMenu } from '@/components/feedback/useActionMenu';
import { useDialogs } from '@/context/DialogContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useCreateShareLinkMutation, useStopSharingMutation } from '@/queries/sharing';

import { getDevicePaperSize } from '../paper-size';
import { useFileExport } from './useFileExport';

/** Returns `[runTask, isPending]`. `runTask(task)` runs one task at a time and reports its error. */
function useTaskRunner() {
  const { showError } = useToast();
  const { mutateAsync, isPending } = useMutation({ mutationFn: (task) => task() });
  return [useSingleFlight((task) => mutateAsync(task).catch(showError)), isPending];
}

/** The viewer's two share buttons: the link in one tap, and a menu of the other exports. */
export function useShareActions(comic) {
  const { t } = useTranslation('export');
  const navigation = useNavigation();
  const { sharing, analytics } = useServices();
  const { showToast } = useToast();
  const { showConfirmation } = useDialogs();
  const showActionMenu = useActionMenu();
  const isOnline = useIsOnline();
  const createLinkMutation = useCreateShareLinkMutation(comic.id);
  const stopSharingMutation = useStopSharingMutation(comic.id);
  const { shareImage, sharePdf } = useFileExport(comic.id);
  const [runLinkTask, isSharingLink] = useTaskRunner();
  const [runMenuTask, isPreparing] = useTaskRunner();

  async function shareLink() {
    const { url } = await createLinkMutation.mutateAsync();
    if (!navigation.isFocused()) return;
    await sharing.shareLink({ url, title: comic.title });
    analytics.trackEvent('comic_shared', { method: 'link' });
  }

  async function copyLink() {
    const { url } = await createLinkMutation.mutateAsync();
    await setStringAsync(url);
    showToast(t('linkCopied'));
    analytics.trackEvent('comic_shared', { method: 'link' });
  }

  function confirmStopSharing() {
    showConfirmation({
      title: t('stopSharing.title'),
      message: t('stopSharing.message'),
      confirmLabel: t('actions.stopSharing'),
      isDestructive: true,
      async onConfirm() {
        await stopSharingMutation.mutateAsync();
        showToast(t('stopSharing.done'));
      },
    });
  }

  function openShareMenu() {
    const paperSize = getDevicePaperSize();
    const openScreen = (name) => navigation.navigate(name, { comicId: comic.id });
    const actions = [
      {
        label: t('actions.shareImage'),
        icon: 'image-outline',
        onPress: () => runMenuTask(() => shareImage(({ pageImageUrl }) => pageImageUrl)),
      },
      {
        label: t('actions.socialImage'),
        icon: 'phone-portrait-outline',
        onPress: () => openScreen('SocialImage'),
      },
      { label: t('actions.book'), icon: 'book-outline', onPress: () => openScreen('Book') },
      {
        label: t('actions.pagePdf', { paperSize: t(`paperSizes.${paperSize}`) }),
        icon: 'print-outline',
        onPress: () => runMenuTask(() => sharePdf({ layout: 'page', paperSize })),
      },
      { label: t('actions.copyLink'), icon: 'copy-outline', onPress: () => runMenuTask(copyLink) },
      comic.shareSlug && {
        label: t('actions.stopSharing'),
        icon: 'eye-off-outline',
        isDestructive: true,
        onPress: confirmStopSharing,
      },
    ];
    showActionMenu({ title: t('actions.shareMenu'), actions: actions.filter(Boolean) });
  }

  return {
    shareLink: () => runLinkTask(shareLink),
    openShareMenu,
    isSharingLink,
    isPreparing,
    isDisabled: !isOnline || Boolean(comic.isTakenDown),
  };
}

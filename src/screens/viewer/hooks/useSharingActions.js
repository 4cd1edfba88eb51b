import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useActionMenu } from '@/components/feedback/useActionMenu';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCreateShareLinkMutation, useStopSharingMutation } from '@/queries/comic-edits';
import { downloadBytes } from '@/services/download-bytes';
import { createFileName } from '@/utils/file-name';

/** Sharing and export, each as the props of a Button or a menu action. One runs at a time. */
export function useSharingActions(comic) {
  const { t } = useTranslation('library');
  const { apiClient, sharing, analytics } = useServices();
  const { showToast, showError } = useToast();
  const showActionMenu = useActionMenu();
  const isOnline = useIsOnline();
  const createLink = useCreateShareLinkMutation(comic.id);
  const revokeLink = useStopSharingMutation(comic.id);
  const task = useMutation({ mutationFn: ({ run }) => run(), onError: showError });
  const { title } = comic;

  async function shareDownload(url, fileName, mimeType) {
    const bytes = await downloadBytes(apiClient, url);
    await sharing.shareFile({ bytes, fileName, mimeType, title });
  }

  async function shareImage() {
    await shareDownload(comic.pageImageUrl, createFileName(title, 'jpg'), 'image/jpeg');
    analytics.trackEvent('comic_shared', { method: 'image' });
  }

  async function exportPdf(layout) {
    showToast(t('pdf.preparing'), 'primary');
    const baseName = layout === 'book' ? t('pdf.bookFileName', { title }) : title;
    const url = `/comics/${comic.id}/pdf?layout=${layout}`;
    await shareDownload(url, createFileName(baseName, 'pdf'), 'application/pdf');
    analytics.trackEvent('comic_exported', { method: layout });
  }

  async function shareLink() {
    const { url } = await createLink.mutateAsync();
    await sharing.shareLink({ url, title });
    analytics.trackEvent('comic_shared', { method: 'link' });
  }

  async function copyLink() {
    const { url } = await createLink.mutateAsync();
    await setStringAsync(url);
    showToast(t('linkCopied'));
    analytics.trackEvent('comic_shared', { method: 'link' });
  }

  async function stopSharing() {
    await revokeLink.mutateAsync();
    showToast(t('sharingStopped'));
  }

  const createAction = (name, icon, run) => ({
    label: t(`actions.${name}`),
    icon,
    isLoading: task.isPending && task.variables.name === name,
    isDisabled: !isOnline || (task.isPending && task.variables.name !== name),
    onPress: () => task.mutate({ name, run }),
  });

  const pdfActions = [
    createAction('pdfPage', 'document-outline', () => exportPdf('page')),
    createAction('pdfBook', 'book-outline', () => exportPdf('book')),
  ];

  return {
    shareImage: createAction('shareImage', 'image-outline', shareImage),
    shareLink: createAction('shareLink', 'link', shareLink),
    copyLink: createAction('copyLink', 'copy-outline', copyLink),
    stopSharing: createAction('stopSharing', 'eye-off-outline', stopSharing),
    pdfActions,
    choosePdf: {
      label: t('actions.pdf'),
      icon: 'print-outline',
      isLoading: pdfActions.some(({ isLoading }) => isLoading),
      isDisabled: pdfActions.every(({ isDisabled }) => isDisabled),
      onPress: () => showActionMenu({ title: t('pdf.title'), actions: pdfActions }),
    },
  };
}

import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/context/DialogContext';
import { useAnalytics } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useCancelComicMutation } from '@/queries/comics';

/** Returns `confirmCancellation()`. Its dialog closes when the calling component unmounts. */
export function useCancelRender({ id, creditUsed, panelCount }) {
  const { t } = useTranslation('create', { keyPrefix: 'rendering.cancel' });
  const { showConfirmation } = useDialogs();
  const { showToast } = useToast();
  const { trackEvent } = useAnalytics();
  const { mutateAsync } = useCancelComicMutation();

  async function cancelRender() {
    await mutateAsync(id);
    trackEvent('render_canceled', { panelCount });
    showToast(t(`${creditUsed}Done`));
  }

  return () =>
    showConfirmation({
      title: t('title'),
      message: t(`${creditUsed}Message`),
      confirmLabel: t('confirm'),
      cancelLabel: t('keep'),
      isDestructive: true,
      onConfirm: cancelRender,
    });
}

import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/context/DialogContext';
import { useAnalytics } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useCancelComicMutation } from '@/queries/comics';

export function useCancelRender({ id, creditUsed, panelCount }) {
  const { t } = useTranslation('create', { keyPrefix: 'rendering.cancel' });
  const { showConfirmation } = useDialogs();
  const { showToast, showError } = useToast();
  const { trackEvent } = useAnalytics();
  const { mutateAsync, isPending } = useCancelComicMutation();

  async function cancelRender() {
    const isConfirmed = await showConfirmation({
      title: t('title'),
      message: t(`${creditUsed}Message`),
      confirmLabel: t('confirm'),
      cancelLabel: t('keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    // The callbacks of `mutate` would not run: the canceled comic unmounts this screen first.
    try {
      await mutateAsync(id);
      trackEvent('render_canceled', { panelCount });
      showToast(t(`${creditUsed}Done`));
    } catch (error) {
      showError(error);
    }
  }

  return { cancelRender, isCanceling: isPending };
}

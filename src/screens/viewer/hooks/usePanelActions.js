import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/context/ToastContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useRedoPanelMutation } from '@/queries/comic-edits';
import { useEnsureAiConsent } from '@/queries/consent';
import { canDraw } from '@/utils/comic-status';

import { useIsEditingDisabled } from './useIsEditingDisabled';

/** The actions on the panels of `comic`, each as the props of a button or a menu action. */
export function usePanelActions(comic) {
  const { t } = useTranslation('viewer', { keyPrefix: 'actions' });
  const navigation = useNavigation();
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const isEditingDisabled = useIsEditingDisabled(comic);
  const ensureAiConsent = useEnsureAiConsent();
  const redoMutation = useRedoPanelMutation(comic.id);

  const openPanelScreen = (routeName, index) =>
    navigation.navigate(routeName, { comicId: comic.id, index });

  const redoPanels = useSingleFlight(async (panels) => {
    if (!(await ensureAiConsent())) return;
    try {
      for (const { index } of panels) await redoMutation.mutateAsync({ index });
    } catch (error) {
      showError(error);
    }
  });

  const createRedoAction = (panels) => ({
    label: t('redo'),
    icon: 'refresh',
    isLoading: redoMutation.isPending,
    isDisabled: !isOnline,
    onPress: () => redoPanels(panels),
  });

  function listPanelActions(panel) {
    const { index, status, isRedrawing, versions = [] } = panel;
    const actions = [
      {
        label: t('editText'),
        icon: 'chatbubble-ellipses-outline',
        isDisabled: isEditingDisabled,
        onPress: () => openPanelScreen('PanelEditor', index),
      },
      status === 'failed' && canDraw(comic) && createRedoAction([panel]),
      status === 'done' &&
        canDraw(comic) && {
          label: t('redraw'),
          icon: 'brush-outline',
          isDisabled: isEditingDisabled || isRedrawing,
          onPress: () => openPanelScreen('PanelRedraw', index),
        },
      versions.length > 1 && {
        label: t('versions'),
        icon: 'time-outline',
        isDisabled: isEditingDisabled || isRedrawing,
        onPress: () => openPanelScreen('PanelVersions', index),
      },
    ];
    return actions.filter(Boolean);
  }

  return { listPanelActions, createRedoAction, openPanelScreen };
}

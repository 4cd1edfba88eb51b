import { useTranslation } from 'react-i18next';

import { useComicUpdates } from '@/state/comic-updates';
import { canDraw, filterPanels } from '@/utils/comic-status';

const isReadyRedraw = ({ status }) => status === 'ready';

const isUnsavedLettering = ({ kind, status }) =>
  kind === 'lettering' && (status === 'draft' || status === 'sent');

/** Selects only the index, so that a keystroke in the editor does not re-render the viewer. */
const useUpdatedPanelIndex = (comicId, isMatch) =>
  useComicUpdates(
    (updates) => updates.find((update) => update.comicId === comicId && isMatch(update))?.index,
  );

function getUpdateKind(comic) {
  if (comic.pendingCaptionLang) return 'translation';
  if (comic.panels.some((panel) => panel.isRedrawing)) return 'redraw';
  return filterPanels(comic, 'pending').length > 0 ? 'redo' : 'edit';
}

/** The props of a ComicNotice about the running update, or undefined. */
export function useProgressNotice(comic) {
  const { t } = useTranslation('viewer');
  if (!comic.isUpdating) return undefined;

  return {
    isBusy: true,
    message: t(`updateProgress.${getUpdateKind(comic)}`),
    detail: comic.waitReason && t(`updateWait.${comic.waitReason}`),
  };
}

/** The props of the ComicNotice with the highest priority for a finished comic, or undefined. */
export function useComicNotice(comic, panelActions) {
  const { t } = useTranslation('viewer');
  const progressNotice = useProgressNotice(comic);
  const redrawnIndex = useUpdatedPanelIndex(comic.id, isReadyRedraw);
  const unsavedIndex = useUpdatedPanelIndex(comic.id, isUnsavedLettering);
  const failedPanels = filterPanels(comic, 'failed');

  const createPanelNotice = (kind, routeName, index) => ({
    message: t(`offers.${kind}.message`, { number: index + 1 }),
    action: {
      label: t(`offers.${kind}.action`),
      onPress: () => panelActions.openPanelScreen(routeName, index),
    },
  });

  if (progressNotice) return progressNotice;
  if (comic.isTakenDown) return { icon: 'eye-off', message: t('takenDown') };
  if (redrawnIndex !== undefined) {
    return { color: 'accent', ...createPanelNotice('redraw', 'PanelVersions', redrawnIndex) };
  }
  if (unsavedIndex !== undefined) {
    return { color: 'warning', ...createPanelNotice('lettering', 'PanelEditor', unsavedIndex) };
  }
  if (failedPanels.length === 0) return undefined;
  if (!canDraw(comic)) return { icon: 'warning', message: t('errors:photo_expired') };
  return {
    color: 'warning',
    message: t('redo.offer', { count: failedPanels.length }),
    action: panelActions.createRedoAction(failedPanels),
  };
}

import { filterPanels } from '@/utils/comic-status';

/** Returns 'queued', 'writing', 'drawing' or 'composing' for a comic in progress. */
export function getRenderStage(comic) {
  if (comic.status === 'queued') return 'queued';
  if (comic.panels.every(({ captionText }) => captionText === '')) return 'writing';
  return filterPanels(comic, 'pending').length > 0 ? 'drawing' : 'composing';
}

/** The index of the panel that is being drawn, or undefined. */
export function getActivePanelIndex(comic) {
  return getRenderStage(comic) === 'drawing' ? filterPanels(comic, 'pending')[0].index : undefined;
}

/** From 0 to 1. The script and the page each count as one more step beside the panels. */
export function getProgress(comic) {
  const hasScript = ['drawing', 'composing'].includes(getRenderStage(comic));
  const finishedPanelCount = comic.panelCount - filterPanels(comic, 'pending').length;
  return (finishedPanelCount + (hasScript ? 1 : 0.3)) / (comic.panelCount + 2);
}

import { filterPanels } from '@/utils/comic-status';

// The progress bar is not empty while the script is written.
const INITIAL_STEP_FRACTION = 0.3;

// A panel that was cached in format 1 has no `balloons`.
const isBlank = ({ status, captionText, balloons = [] }) =>
  status === 'pending' && captionText === '' && balloons.length === 0;

export const hasScript = (comic) => comic.status !== 'queued' && !comic.panels.every(isBlank);

/** Returns 'queued', 'writing', 'drawing' or 'composing' for a comic in progress. */
export function getRenderStage(comic) {
  if (comic.status === 'queued') return 'queued';
  if (!hasScript(comic)) return 'writing';
  return filterPanels(comic, 'pending').length > 0 ? 'drawing' : 'composing';
}

/** The index of the panel that is being drawn, or undefined. */
export function getActivePanelIndex(comic) {
  return getRenderStage(comic) === 'drawing' ? filterPanels(comic, 'pending')[0].index : undefined;
}

/** From 0 to 1. The script and the page each count as one more step beside the panels. */
export function getProgress(comic) {
  const finishedPanelCount = comic.panelCount - filterPanels(comic, 'pending').length;
  return (
    (finishedPanelCount + (hasScript(comic) ? 1 : INITIAL_STEP_FRACTION)) / (comic.panelCount + 2)
  );
}

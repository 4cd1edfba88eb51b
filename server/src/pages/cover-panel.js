import { maxBy, meanBy, uniq } from 'es-toolkit';

const SUFFICIENT_HEADROOM = 0.25;
const SUFFICIENT_HEAD_HEIGHT = 0.25;

/** The number of subjects counts most. A story's ending tends to be its happiest scene. */
function getCoverScore({ index, heads }, panelCount) {
  const endingBonus = 0.3 * ((index + 1) / panelCount) ** 2;
  if (heads.length === 0) return endingBonus;
  const subjectIndexes = heads.map((head) => head.subjectIndex).filter(Number.isInteger);
  const headroom = Math.min(SUFFICIENT_HEADROOM, ...heads.map(({ box }) => box.y));
  const headHeight = meanBy(heads, ({ box }) => Math.min(SUFFICIENT_HEAD_HEIGHT, box.height));
  return uniq(subjectIndexes).length + 1.5 * headroom + headHeight + endingBonus;
}

/**
 * The panel at `coverPanelIndex`, or else the best one. Undefined when no
 * panel has art. Takes a stored comic or one with its images loaded.
 */
export function findCoverPanel({ coverPanelIndex, panels }) {
  const drawnPanels = panels.filter((panel) => panel.image ?? panel.imageKey);
  return (
    drawnPanels.find((panel) => panel.index === coverPanelIndex) ??
    maxBy(drawnPanels, (panel) => getCoverScore(panel, panels.length))
  );
}

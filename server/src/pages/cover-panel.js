import { maxBy, sumBy, uniq } from 'es-toolkit';

const AMPLE_HEADROOM = 0.25;
const AMPLE_HEAD_HEIGHT = 0.25;

/** The number of subjects counts most, then room for the title, then the size of the faces. */
function scoreAsCover({ index, heads }) {
  // The book's first story page shows the first panel again.
  const firstPanelPenalty = index === 0 ? 0.4 : 0;
  if (heads.length === 0) return -firstPanelPenalty;
  const subjectIndexes = heads.map((head) => head.subjectIndex).filter(Number.isInteger);
  const headroom = Math.min(AMPLE_HEADROOM, ...heads.map(({ box }) => box.y));
  const headHeight = sumBy(heads, ({ box }) => Math.min(AMPLE_HEAD_HEIGHT, box.height));
  return uniq(subjectIndexes).length + 2 * headroom + headHeight / heads.length - firstPanelPenalty;
}

/**
 * The panel at `coverPanelIndex`, or else the best one, the later of equals. Undefined when no
 * panel has art. Takes a stored comic or one with its images loaded.
 */
export function findCoverPanel({ coverPanelIndex, panels }) {
  const drawnPanels = panels.filter((panel) => panel.image ?? panel.imageKey);
  return (
    drawnPanels.find((panel) => panel.index === coverPanelIndex) ??
    maxBy(drawnPanels.toReversed(), scoreAsCover)
  );
}

import { containsPoint, fitSize } from '@/utils/boxes';

/** The largest size of `aspectRatio` that fits in `frame`. */
export const fitInFrame = (frame, aspectRatio) => fitSize({ width: aspectRatio, height: 1 }, frame);

/** A comic that was cached in format 1 does not say where its panels are on the page. */
export const listLocatedPanels = (comic) => comic.panels.filter(({ pageBox }) => pageBox);

/** `point` is in fractions of the page. */
export const findPanelAt = (comic, point) =>
  listLocatedPanels(comic).find(({ pageBox }) => containsPoint(pageBox, point));

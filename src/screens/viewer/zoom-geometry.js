export const PAGE_ASPECT_RATIO = 2480 / 3508;
export const MAX_SCALE = 6;

/** A hit slop that leaves the screen's left edge to the system's swipe back. */
export const SWIPE_BACK_EXCLUSION = { left: -24 };

/** The largest page that fits in `frame`. */
export function fitPage(frame) {
  const width = Math.min(frame.width, frame.height * PAGE_ASPECT_RATIO);
  return { width, height: width / PAGE_ASPECT_RATIO };
}

/** How far, on one axis, the scaled page may move from the centre before its edge is inside. */
export function getMaxOffset(pageLength, frameLength, scale) {
  'worklet';
  return Math.max((pageLength * scale - frameLength) / 2, 0);
}

/** The offset that keeps the point under `focus` still while the scale grows by `factor`. */
export function getZoomedOffset(offset, focus, factor) {
  'worklet';
  return focus - (focus - offset) * factor;
}

import { insetRectangle } from './rectangles.js';

// In fractions of the cover's height.
const BAND_HEIGHT = 0.085;
const TITLE_TOP = 0.035;
const MIN_TITLE_BOTTOM = 0.19;
const MAX_TITLE_BOTTOM = 0.32;
const BANNER_HEIGHT = 0.24;
const HEAD_CLEARANCE = 0.012;

/** The vertical extent of the heads, in fractions of the art. Unknown heads may be anywhere. */
function getHeadExtent(heads) {
  if (heads.length === 0) return { top: 0, bottom: 1 };
  return {
    top: Math.max(0, Math.min(...heads.map(({ box }) => box.y))),
    bottom: Math.min(1, Math.max(...heads.map(({ box }) => box.y + box.height))),
  };
}

/** Art below a banner. It loses its headroom first and then its bottom, but never a head. */
function layOutBelowBanner({ width, height }, { aspectRatio, headExtent, bottom }) {
  const bannerHeight = BANNER_HEIGHT * height;
  const visibleTop = Math.max(0, headExtent.top - 4 * HEAD_CLEARANCE);
  const artHeight = Math.min(
    width / aspectRatio,
    (bottom - bannerHeight) / (headExtent.bottom - visibleTop),
  );
  const art = {
    left: (width - artHeight * aspectRatio) / 2,
    top: Math.max(bottom - artHeight, bannerHeight - visibleTop * artHeight),
    width: artHeight * aspectRatio,
    height: artHeight,
  };
  const top = Math.max(bannerHeight, art.top);
  return { art, frame: { ...art, top, height: bottom - top }, titleBottom: top };
}

/**
 * Lays out a cover so that no head is covered or cropped. The art fills the cover when the title
 * fits above the heads; otherwise the title gets a banner.
 *
 * @returns Rectangles: `art` of the whole image, `frame` of its visible part, `title` and `band`.
 */
export function layOutCover(size, { artAspectRatio: aspectRatio, heads }, { needsBackdrop }) {
  const { width, height } = size;
  const bottom = (1 - BAND_HEIGHT) * height;
  const headExtent = getHeadExtent(heads);
  const artHeight = width / aspectRatio;
  const headroom = headExtent.top * artHeight - HEAD_CLEARANCE * height;
  const isFullBleed =
    !needsBackdrop &&
    artHeight >= bottom &&
    headroom >= MIN_TITLE_BOTTOM * height &&
    headExtent.bottom * artHeight <= bottom;
  const { art, frame, titleBottom } = isFullBleed
    ? {
        art: { left: 0, top: 0, width, height: artHeight },
        frame: { left: 0, top: 0, width, height: bottom },
        titleBottom: Math.min(headroom, MAX_TITLE_BOTTOM * height),
      }
    : layOutBelowBanner(size, { aspectRatio, headExtent, bottom });
  const titleMargin = isFullBleed ? 0 : 2 * HEAD_CLEARANCE * height;
  const titleRow = {
    top: TITLE_TOP * height,
    width,
    height: titleBottom - TITLE_TOP * height - titleMargin,
  };
  return {
    isFullBleed,
    art,
    frame,
    title: insetRectangle(titleRow, 0.05 * width, 0),
    band: { left: 0, top: bottom, width, height: height - bottom },
  };
}

import { range } from 'es-toolkit';

/** In em: art first moves down by `first`, then in steps of `step`. */
const SHIFT = { first: 3, step: 1 };
/** Art that is less than this many em shorter than the cell is enlarged to fill it. */
const MIN_PAPER_HEIGHT = 1.5;
const MAX_PAPER_RATIO = 0.55;
/** The share of the art's height that stays visible even when no head is that low. */
const MIN_VISIBLE_RATIO = 0.5;
/** Art that shrinks less than this leaves a sliver beside it, which looks like a misprint. */
const MAX_SHRUNK_SCALE = 0.9;
/** Moving or shrinking the art costs more than any good position of a balloon. */
const COSTS = { shift: 12, shiftPerEm: 2, shrink: 12 };

function getArtSize({ size, artAspectRatio, fontSize }) {
  const height = Math.round(size.width / artAspectRatio);
  const isNearlyFilling =
    height < size.height && size.height - height < MIN_PAPER_HEIGHT * fontSize;
  return isNearlyFilling
    ? { width: Math.max(size.width, Math.round(size.height * artAspectRatio)), height: size.height }
    : { width: size.width, height };
}

/** Art with its top edge at `top` shrinks rather than lose a head below the cell. */
function getArtScale({ size, heads }, artSize, top) {
  const visibleRatio = Math.max(MIN_VISIBLE_RATIO, ...heads.map(({ box }) => box.y + box.height));
  const wholeArtScale = (size.height - top) / artSize.height;
  if (top < 0 || wholeArtScale >= visibleRatio) return 1;
  return Math.max(wholeArtScale, Math.min(MAX_SHRUNK_SCALE, wholeArtScale / visibleRatio));
}

function positionArt(panel, artSize, top) {
  const { size } = panel;
  const scale = getArtScale(panel, artSize, top);
  const width = Math.round(artSize.width * scale);
  const height = Math.max(size.height - top, Math.round(artSize.height * scale));
  const left = Math.round((size.width - width) / 2);
  const frameTop = Math.max(0, top);
  const frame = {
    left: Math.max(0, left),
    top: frameTop,
    width: Math.min(size.width, width),
    height: size.height - frameTop,
  };
  return { art: { left, top, width, height }, frame, scale };
}

/**
 * The positions to try for the art of `panel`, from standing on the cell's bottom edge downwards.
 * `art` is the whole image, which may overhang the cell, and `frame` is its visible part.
 */
export function listArtPositions(panel, captionHeight) {
  const { size, heads, fontSize, borderWidth } = panel;
  const artSize = getArtSize(panel);
  const highestHead = Math.min(1, ...heads.map(({ box }) => box.y)) * artSize.height;
  const lowestHead = Math.max(0, ...heads.map(({ box }) => box.y + box.height)) * artSize.height;
  // Art that is taller than the cell loses its top, but no part of a head.
  const croppedTop = Math.max(size.height - artSize.height, -Math.floor(highestHead));
  const restingTop = croppedTop < 0 && croppedTop + lowestHead > size.height ? 0 : croppedTop;
  const maxTop = MAX_PAPER_RATIO * size.height;
  const steppedTops = range(SHIFT.first * fontSize, maxTop, Math.ceil(SHIFT.step * fontSize));
  // Directly below a caption, the two share a border.
  const captionTop = Math.max(0, Math.ceil(captionHeight - borderWidth));
  const lowerTops = [0, captionTop, ...steppedTops.map(Math.ceil)].filter(
    (top) => top > restingTop && top <= maxTop && (top <= 0 || top >= captionTop),
  );

  return [restingTop, ...new Set(lowerTops)].map((top) => {
    const { art, frame, scale } = positionArt(panel, artSize, top);
    const shift = (frame.top - Math.max(0, restingTop)) / fontSize;
    return {
      art,
      frame,
      isShrunk: scale < 1,
      cost:
        (shift > 0 ? COSTS.shift + COSTS.shiftPerEm * shift : 0) + (scale < 1 ? COSTS.shrink : 0),
    };
  });
}

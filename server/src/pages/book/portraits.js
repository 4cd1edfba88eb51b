import { clamp, maxBy, sumBy, without } from 'es-toolkit';
import { getCoveredRatio } from '../../lettering/geometry.js';
import { getCenter, insetRectangle, projectBox } from '../rectangles.js';
import { clipToRectangle, drawJpeg, fillCircle } from '../shapes.js';

/** The sides that a portrait can have, relative to the longer side of the head. */
const PORTRAIT_RATIOS = [1.3, 1.05];
/** Half of another head in a portrait divides its score by six; a sliver hardly counts. */
const OVERLAP_WEIGHT = 20;

/** A square around `head`, in the art scaled to a height of 1, and how well it serves. */
function framePortrait(panel, head, ratio) {
  const art = { left: 0, top: 0, width: panel.artAspectRatio, height: 1 };
  const headRectangle = projectBox(head.box, art);
  const { x, y } = getCenter(headRectangle);
  const headSide = Math.max(headRectangle.width, headRectangle.height);
  const side = Math.min(ratio * headSide, art.width, art.height);
  const left = clamp(x - side / 2, 0, art.width - side);
  const top = clamp(y - side / 2, 0, art.height - side);
  const box = { x: left / art.width, y: top, width: side / art.width, height: side };
  const overlap = sumBy(
    without(panel.heads, head),
    (other) => getCoveredRatio(other.box, box) ** 2,
  );
  return { panel, left, top, side, score: side / (1 + OVERLAP_WEIGHT * overlap) };
}

/** The largest view of a subject's head in `panels`, alone if possible; undefined without one. */
export function findPortrait(panels, subjectIndex) {
  const portraits = panels
    .filter((panel) => panel.image)
    .flatMap((panel) =>
      panel.heads
        .filter((head) => head.subjectIndex === subjectIndex)
        .flatMap((head) => PORTRAIT_RATIOS.map((ratio) => framePortrait(panel, head, ratio))),
    );
  return maxBy(portraits, (portrait) => portrait.score);
}

/** A ring in the colors of `palette`, which fills `square`. */
export function drawMedallion(square, palette) {
  const { x, y } = getCenter(square);
  const radius = square.width / 2;
  return (
    fillCircle({ x: x + 0.04 * radius, y: y + 0.05 * radius, radius }, palette.accent) +
    fillCircle({ x, y, radius }, palette.ink) +
    fillCircle({ x, y, radius: 0.97 * radius }, palette.tint)
  );
}

export function drawPortrait({ panel, left, top, side }, square, palette) {
  const picture = insetRectangle(square, 0.015 * square.width);
  const scale = picture.width / side;
  const art = {
    left: picture.left - left * scale,
    top: picture.top - top * scale,
    width: panel.artAspectRatio * scale,
    height: scale,
  };
  return (
    drawMedallion(square, palette) +
    clipToRectangle(picture, drawJpeg(panel.image, art), picture.width / 2)
  );
}

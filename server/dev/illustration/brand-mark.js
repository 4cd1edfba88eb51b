// The mark is a "P" and a speech balloon, cut into comic panels that two laughing faces share.
import { drawGroupAt, drawEllipse, drawLine, drawPath, joinMarkup } from './svg/shapes.js';

export const BRAND_BACKGROUND = '#0d0d0d';
const PRIMARY = '#00a6fb';
const ACCENT = '#05f4b7';

const LEFT_PANEL = 'M236 150H520L452 640H196V190Q196 150 236 150Z';
const RIGHT_PANEL = 'M556 150H590A245 245 0 0 1 590 640H488Z';
const TAIL_PANEL = 'M196 674H446L232 878Q196 906 196 860Z';

const drawFace = (placement, eyes) =>
  drawGroupAt(placement, [eyes, drawPath('M-62 34Q0 48 62 34C58 122-58 122-62 34Z', '#000')]);

/** The faces are holes, so the mark works on any background and in a single `color`. */
export function drawBrandMark({ scale = 1, color } = {}) {
  const drawOpenEye = (x) => drawEllipse([x, -32, 19, 28], '#000');
  const faces = joinMarkup([
    drawFace([342, 366, 1.1, -4], [drawOpenEye(-44), drawOpenEye(44)]),
    drawFace([662, 386, 0.98, 8], [drawOpenEye(-44), drawLine('M22-22Q46-56 70-22', '#000', 20)]),
  ]);
  const panels = joinMarkup([
    drawPath(LEFT_PANEL, color ?? PRIMARY),
    drawPath(RIGHT_PANEL, color ?? ACCENT),
    drawPath(TAIL_PANEL, color ?? PRIMARY),
  ]);
  return drawGroupAt(
    [500, 500, scale],
    drawGroupAt(
      [-505, -512],
      [
        `<mask id="faces">${drawPath('M0 0H1000V1000H0Z', '#fff')}${faces}</mask>`,
        `<g mask="url(#faces)">${panels}</g>`,
      ],
    ),
  );
}

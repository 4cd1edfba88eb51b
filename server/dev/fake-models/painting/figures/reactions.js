// Marks over and around a photographed head, in head coordinates. The subject's own eyes stay
// visible wherever the reaction allows it, because they carry most of the likeness.
import { clamp } from 'es-toolkit';
import { drawMouth } from '../../../illustration/figures/expressions.js';
import { drawEmphasis } from '../../../illustration/objects/objects.js';
import { darkenColor, INK, WHITE } from '../../../illustration/svg/color.js';
import { drawProp } from '../../../illustration/svg/props.js';
import {
  createEllipsePath,
  createStarPath,
  drawGroupAt,
  drawEllipse,
  drawFlippedGroup,
  drawGlow,
  drawLine,
  drawPath,
  drawUnlinedGroup,
} from '../../../illustration/svg/shapes.js';

const DROP = 'M0-30C10-10 18 0 18 10A18 18 0 0 1-18 10C-18 0-10-10 0-30Z';
const WATER_COLOR = '#8fdcff';
const GOLD = '#ffd23f';

/** Draws `parts` on each eye, mirrored so that positive x points away from the nose. */
function drawOnEyes({ eyes }, parts) {
  if (!eyes) return '';
  const scale = clamp((eyes[1].x - eyes[0].x) / 92, 0.7, 1.45);
  return eyes.map(({ x, y }, index) =>
    drawGroupAt([x, y, scale], index === 0 ? drawFlippedGroup(parts) : parts),
  );
}

// Patches of skin hide the photographed mouth, which may be wider than the drawn one.
function replaceMouth({ mouth, skinColor }, shape, scale = 1.25) {
  if (!mouth) return '';
  const patch = drawGlow([0, 0, 72, 40], skinColor, 1);
  return drawGroupAt(
    [mouth.x, mouth.y],
    [patch, patch, patch, patch, drawGroupAt([0, -9, scale], drawMouth(shape))],
  );
}

function drawLids(head, slope) {
  const edge = `M-25 ${-2 + slope}L26 ${-2 - slope}`;
  return drawOnEyes(head, [
    drawUnlinedGroup(
      drawPath(`${edge}Q22-21 0-21T-25 ${-2 + slope}Z`, darkenColor(head.skinColor, 0.08)),
    ),
    drawLine(edge, INK, 5.5),
  ]);
}

function drawClosedEyes(head, curve) {
  const patch = drawGlow([0, 0, 44, 28], head.skinColor, 1);
  return drawOnEyes(head, [patch, patch, patch, drawLine(`M-21 0Q0 ${curve} 22 0`, INK, 6)]);
}

const drawBrows = (head, innerY, outerY) =>
  head.mouth && drawOnEyes(head, drawLine(`M-22 ${innerY}L26 ${outerY}`, INK, 9));

const drawBlush = (head) => drawOnEyes(head, drawGlow([14, 44, 34, 24], '#ff5a66', 0.5));

const drawWideEyes = (head) =>
  drawOnEyes(head, [drawEllipse([0, -3, 22, 24], WHITE), drawEllipse([-2, -2, 6], INK)]);

const drawSweat = ({ bounds }) => [
  drawGroupAt([bounds.right + 8, -64, 1, -18], drawPath(DROP, WATER_COLOR)),
  drawGroupAt([bounds.left - 10, -20, 0.7, 20], drawPath(DROP, WATER_COLOR)),
];

const drawAtTemple = ({ bounds }, name, size) =>
  drawProp(name, [bounds.right - 6, bounds.top + 40, size, 14]);

const drawExclamation = ({ bounds }) =>
  drawEmphasis([bounds.right - 50, bounds.top + 70, 0.9, 42], GOLD);

const REACTIONS = {
  happy: drawBlush,
  laugh: (head) => [drawBlush(head), replaceMouth(head, 'laugh'), drawExclamation(head)],
  scream: (head) => [drawWideEyes(head), replaceMouth(head, 'shout', 1.45), drawSweat(head)],
  shock: (head) => [replaceMouth(head, 'gasp', 1.3), drawExclamation(head)],
  angry: (head) => [
    drawLids(head, 7),
    drawBrows(head, -16, -34),
    replaceMouth(head, 'shout', 1.1),
    drawAtTemple(head, 'anger-symbol', 100),
  ],
  cry: (head) => [
    drawBrows(head, -38, -24),
    replaceMouth(head, 'wobble'),
    drawOnEyes(
      head,
      drawPath('M-8 12Q4 8 18 12Q34 60 30 120Q16 132 4 120Q6 60-8 12Z', WATER_COLOR),
    ),
    !head.eyes && drawSweat(head),
  ],
  nervous: (head) => [drawBrows(head, -38, -26), replaceMouth(head, 'wobble'), drawSweat(head)],
  sly: (head) => [drawLids(head, 4), drawAtTemple(head, 'sparkles', 70)],
  deadpan: (head) => [drawLids(head, 0), replaceMouth(head, 'flat')],
  determined: (head) => [drawBrows(head, -18, -34), !head.mouth && drawLids(head, 6)],
  confused: (head) => [replaceMouth(head, 'frown'), drawAtTemple(head, 'red-question-mark', 120)],
  idea: (head) => drawAtTemple(head, 'light-bulb', 130),
  love: (head) => [
    drawBlush(head),
    drawOnEyes(head, [drawEllipse([0, 0, 29, 27], WHITE), drawProp('red-heart', [0, 1, 48, 8])]),
    drawAtTemple(head, 'two-hearts', 100),
  ],
  starstruck: (head) => [
    drawOnEyes(head, drawPath(createStarPath([0, 0, 32, 15]), GOLD)),
    replaceMouth(head, 'laugh', 1.1),
    drawAtTemple(head, 'sparkles', 100),
  ],
  dizzy: (head) => [
    drawOnEyes(head, [
      drawEllipse([0, 0, 23], WHITE),
      drawLine('M0 0a4 4 0 0 1 8 0a8 8 0 0 1-16 0a12 12 0 0 1 24 0', INK, 3.5),
    ]),
    replaceMouth(head, 'wobble'),
    drawAtTemple(head, 'dizzy', 110),
  ],
  innocent: (head) => {
    const halo = createEllipsePath([0, head.bounds.top - 16, 84, 18]);
    return [drawBlush(head), drawLine(halo, INK, 19), drawLine(halo, GOLD, 11)];
  },
  cool: (head) => [
    drawOnEyes(head, [
      drawPath('M-48-18H46L38-8Q36 26 0 26Q-32 26-36-8H-48Z', '#221c33'),
      drawLine('M4 12L20-8', WHITE, 4),
    ]),
    drawAtTemple(head, 'sparkles', 80),
  ],
  asleep: (head) => [
    drawClosedEyes(head, 16),
    replaceMouth(head, 'gasp', 0.7),
    drawAtTemple(head, 'zzz', 110),
  ],
};

/** A head without known `eyes` or `mouth` gets only the marks around it. */
export function drawReaction(head, reactionId) {
  return REACTIONS[reactionId]?.(head);
}

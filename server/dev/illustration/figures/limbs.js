import { range } from 'es-toolkit';

import { darkenColor } from '../svg/color.js';
import {
  drawGroupAt,
  drawEllipse,
  drawLine,
  drawMergedGroup,
  drawPath,
  drawRect,
  drawSolidShape,
} from '../svg/shapes.js';

const SHOULDER = [60, 194];
const HIP = [42, 420];

// Joints for the limb on the right of the picture. The other limb is its reflection.
export const ARM_POSES = {
  rest: { elbow: [122, 296], wrist: [126, 410] },
  hip: { elbow: [174, 296], wrist: [104, 384], isInFront: true },
  wave: { elbow: [178, 214], wrist: [208, 90], hand: 'open' },
  cheer: { elbow: [166, 116], wrist: [196, -10] },
  reach: { elbow: [164, 120], wrist: [222, 14], hand: 'open' },
  point: { elbow: [176, 186], wrist: [270, 130], hand: 'point' },
  present: { elbow: [156, 286], wrist: [204, 200] },
  shrug: { elbow: [150, 298], wrist: [228, 246], hand: 'open' },
  hold: { elbow: [140, 318], wrist: [84, 344], isInFront: true },
  chest: { elbow: [130, 316], wrist: [46, 280], isInFront: true },
  cheek: { elbow: [156, 290], wrist: [112, 128], hand: 'open', isInFront: true },
  raise: { elbow: [186, 200], wrist: [262, 84], hand: 'open' },
  punch: { elbow: [190, 190], wrist: [250, 64] },
  aim: { elbow: [168, 250], wrist: [262, 232], hand: 'point' },
  swing: { elbow: [128, 300], wrist: [190, 366] },
  chin: { elbow: [132, 326], wrist: [56, 222], isInFront: true },
  hug: { elbow: [180, 204], wrist: [250, 240] },
};

const LEG_POSES = {
  stand: { knee: [48, 560], ankle: [52, 690], footAngle: 0 },
  wide: { knee: [80, 556], ankle: [112, 684], footAngle: 0 },
  bent: { knee: [130, 500], ankle: [96, 606], footAngle: 40 },
  step: { knee: [104, 548], ankle: [128, 676], footAngle: -14 },
  stride: { knee: [170, 490], ankle: [176, 630], footAngle: -8 },
  trail: { knee: [84, 570], ankle: [214, 590], footAngle: 78 },
  kick: { knee: [120, 530], ankle: [230, 570], footAngle: -40 },
};

// A tapered band along the curve through `joints`, open at its start so that it joins the body.
function createLimbPath([start, middle, end], [startRadius, endRadius], [startRatio, endRatio]) {
  const control = middle.map((value, axis) => value * 1.6 - (start[axis] + end[axis]) * 0.3);
  const edges = range(13).map((index) => {
    const ratio = startRatio + ((endRatio - startRatio) * index) / 12;
    const interpolatePoint = (first, second) =>
      first.map((value, axis) => value + (second[axis] - value) * ratio);
    const [before, after] = [interpolatePoint(start, control), interpolatePoint(control, end)];
    const [x, y] = interpolatePoint(before, after);
    const angle = Math.atan2(after[1] - before[1], after[0] - before[0]);
    const radius = startRadius + (endRadius - startRadius) * ratio;
    const [offsetX, offsetY] = [Math.sin(angle) * radius, -Math.cos(angle) * radius];
    return [1, -1].map(
      (side) => `${(x + offsetX * side).toFixed(1)} ${(y + offsetY * side).toFixed(1)}`,
    );
  });
  return `M${[...edges.map(([outer]) => outer), ...edges.map(([, inner]) => inner).reverse()].join('L')}`;
}

function drawHand(shape, skinColor) {
  const drawFinger = (x, length, angle) =>
    drawGroupAt([x, -24, 1, angle], drawRect([-8, -length, 16, length, 8], skinColor));
  if (shape === 'open') {
    return drawMergedGroup([
      drawFinger(-8, 44, -66),
      drawFinger(-12, 52, -14),
      drawFinger(0, 57, 2),
      drawFinger(11, 52, 17),
      drawFinger(16, 40, 38),
      drawEllipse([0, -20, 27, 28], skinColor),
    ]);
  }
  return [
    drawMergedGroup([
      shape === 'point' && drawFinger(-14, 62, 0),
      drawEllipse([-24, -16, 11, 15], skinColor),
      drawRect([-27, -48, 56, 54, 22], skinColor),
    ]),
    drawLine('M-8-46v15M4-47v16M16-45v14', darkenColor(skinColor, 0.4), 2.5),
  ];
}

/** Draws the arm from `startRatio` (0 is the shoulder, 1 the wrist) to the hand. */
export function drawArm(
  { elbow, wrist, hand },
  { skinColor, topColor, hasShortSleeves },
  startRatio,
) {
  const joints = [SHOULDER, elbow, wrist];
  const sleeveEnd = hasShortSleeves ? 0.36 : 0.99;
  const handAngle = (Math.atan2(wrist[0] - elbow[0], elbow[1] - wrist[1]) * 180) / Math.PI;
  return [
    hasShortSleeves && drawPath(createLimbPath(joints, [28, 20], [startRatio, 1]), skinColor),
    drawGroupAt([...wrist, 1, handAngle], drawHand(hand, skinColor)),
    startRatio < sleeveEnd &&
      drawPath(createLimbPath(joints, [37, 25], [startRatio, sleeveEnd]), topColor),
  ];
}

export function drawLeg(poseName, { bottomColor = '#35477d', shoeColor = '#fffaf0' }) {
  const { knee, ankle, footAngle } = LEG_POSES[poseName];
  return [
    drawGroupAt(
      [...ankle, 1, footAngle],
      [
        drawSolidShape('M-30-20H26Q30 4 54 10Q78 18 74 44H-34Z', shoeColor),
        drawRect([-37, 36, 114, 14, 7], darkenColor(shoeColor, 0.35)),
      ],
    ),
    drawSolidShape(createLimbPath([HIP, knee, ankle], [44, 32], [0, 1]), bottomColor),
  ];
}

// Bodies face right, in the engine's coordinates. Each is { behindHead, heldProp, overHead } markup.
import { ARM_POSES } from '../../../illustration/figures/limbs.js';
import { drawForearms, drawPersonBody } from '../../../illustration/figures/person.js';
import {
  drawLeapingPetBody,
  drawRaisedPaw,
  drawSittingPetBody,
} from '../../../illustration/figures/pet.js';
import { drawCape } from '../../../illustration/figures/torso.js';
import { drawNamedObject } from '../../../illustration/objects/named-objects.js';
import { darkenColor, WHITE } from '../../../illustration/svg/color.js';
import {
  drawGroupAt,
  drawFlippedGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSymmetricGroup,
} from '../../../illustration/svg/shapes.js';

const HAND_PROP_SIZE = 235;
const PAW_Y = 372;
const MIN_STOOL_HEIGHT = 30;
const RAISED_ARMS = new Set(['raise', 'punch', 'present', 'point', 'aim', 'shrug', 'hug']);

const drawMotionLines = (x, y) =>
  drawLine(`M${x} ${y}h-130M${x - 30} ${y + 60}h-170M${x} ${y + 120}h-110`, WHITE, 11);

const drawStool = (height) => [
  drawSymmetricGroup(drawPath(`M70 ${PAW_Y}h36l22 ${height}h-32Z`, '#a8602f')),
  drawRect([-150, PAW_Y - 8, 300, 40, 18], '#e8604c'),
];

function drawPersonFigure({ costume, pose, handProp, isLegless }) {
  const person = { ...costume, arms: pose.arms, legs: pose.legs, isInVehicle: isLegless };
  const [wristX, wristY] = ARM_POSES[pose.arms[1]].wrist;
  const propPlacement =
    pose.arms[1] === 'hold'
      ? [0, 300, HAND_PROP_SIZE]
      : [wristX + 34, wristY - 30 - HAND_PROP_SIZE * 0.34, HAND_PROP_SIZE, 6];
  return {
    behindHead: [
      pose.isMoving && drawMotionLines(-190, 260),
      costume.capeColor && drawCape(costume.capeColor),
      drawPersonBody(person),
    ],
    heldProp: handProp && drawNamedObject(handProp, propPlacement),
    overHead: drawForearms(person),
  };
}

function drawPetFigure({ costume, head, pose, handProp, stoolHeight }) {
  const pet = {
    species: head.isEarless ? 'cat' : 'dog',
    furColor: head.skinColor,
    patchColor: darkenColor(head.skinColor, 0.25),
    collarColor: costume.ownColor,
  };
  const cape = costume.capeColor && drawGroupAt([0, 20, 0.52], drawCape(costume.capeColor));
  if (pose.isMoving || pose.isAirborne) {
    return {
      behindHead: [
        drawMotionLines(-290, 60),
        drawLeapingPetBody(pet),
        cape && drawGroupAt([20, 70, 1, 62], cape),
      ],
      heldProp: handProp && drawNamedObject(handProp, [215, 170, HAND_PROP_SIZE * 0.8, 10]),
    };
  }
  const [isBackPawRaised, isFrontPawRaised] = pose.arms.map((name) => RAISED_ARMS.has(name));
  return {
    behindHead: [
      stoolHeight > MIN_STOOL_HEIGHT && drawStool(stoolHeight),
      cape,
      drawFlippedGroup(drawSittingPetBody(pet)),
      isBackPawRaised && drawFlippedGroup(drawRaisedPaw(pet)),
      isFrontPawRaised && drawRaisedPaw(pet),
    ],
    heldProp:
      handProp &&
      drawNamedObject(handProp, [
        ...(isFrontPawRaised ? [200, 100] : [0, 270]),
        HAND_PROP_SIZE * 0.7,
        10,
      ]),
  };
}

export function drawBody(figure) {
  return figure.kind === 'pet' ? drawPetFigure(figure) : drawPersonFigure(figure);
}

// Bodies face right, in the engine's coordinates. Each is { behindHead, overHead } markup.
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
import { drawAt, drawFlipped, drawLine } from '../../../illustration/svg/shapes.js';

const HAND_PROP_SIZE = 235;
const RAISED_ARMS = new Set(['raise', 'punch', 'present', 'point', 'aim', 'shrug', 'hug']);

const drawMotionLines = (x, y) =>
  drawLine(`M${x} ${y}h-130M${x - 30} ${y + 60}h-170M${x} ${y + 120}h-110`, WHITE, 11);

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
      handProp && drawNamedObject(handProp, propPlacement),
    ],
    overHead: drawForearms(person),
  };
}

function drawPetFigure({ costume, head, pose, handProp }) {
  const pet = {
    species: head.isEarless ? 'cat' : 'dog',
    furColor: head.skinColor,
    patchColor: darkenColor(head.skinColor, 0.25),
    collarColor: costume.ownColor,
  };
  const cape = costume.capeColor && drawAt([0, 20, 0.52], drawCape(costume.capeColor));
  if (pose.isMoving || pose.isAirborne) {
    return {
      behindHead: [
        drawMotionLines(-290, 60),
        drawLeapingPetBody(pet),
        cape && drawAt([20, 70, 1, 62], cape),
        handProp && drawNamedObject(handProp, [215, 170, HAND_PROP_SIZE * 0.8, 10]),
      ],
    };
  }
  const [isBackPawRaised, isFrontPawRaised] = pose.arms.map((name) => RAISED_ARMS.has(name));
  return {
    behindHead: [
      cape,
      drawFlipped(drawSittingPetBody(pet)),
      isBackPawRaised && drawFlipped(drawRaisedPaw(pet)),
      isFrontPawRaised && drawRaisedPaw(pet),
      handProp &&
        drawNamedObject(handProp, [
          ...(isFrontPawRaised ? [200, 100] : [0, 270]),
          HAND_PROP_SIZE * 0.7,
          10,
        ]),
    ],
  };
}

export function drawBody(figure) {
  return figure.kind === 'pet' ? drawPetFigure(figure) : drawPersonFigure(figure);
}

import { darkenColor, INK, WHITE } from '../svg/color.js';
import {
  drawGroupAt,
  drawEllipse,
  drawLine,
  drawPath,
  drawSolidShape,
  drawSymmetricGroup,
  drawUnlinedGroup,
} from '../svg/shapes.js';
import { HEADWEAR } from './accessories.js';
import { PETS } from './character-presets.js';
import { EXPRESSIONS, isMouthOpen } from './expressions.js';
import { drawEyes } from './eyes.js';

const CREAM = '#fff3e0';

export function drawSittingPetBody({ species, furColor, patchColor, collarColor }) {
  const tail =
    species === 'dog'
      ? 'M90 300C170 290 200 220 186 150C240 210 230 330 100 346Z'
      : 'M90 316C190 310 140 200 180 150C204 126 236 150 218 180C190 230 240 350 96 352Z';
  return [
    drawSolidShape(tail, patchColor),
    drawSymmetricGroup([
      drawEllipse([82, 296, 54, 62], darkenColor(furColor, 0.08)),
      drawEllipse([112, 348, 38, 20], CREAM),
    ]),
    drawSolidShape('M-64 70C-96 160-100 260-80 346H80C100 260 96 160 64 70Z', furColor, {
      depth: 18,
      markings: drawPath('M-48 90Q-56 190 0 250Q56 190 48 90Z', CREAM),
    }),
    drawSymmetricGroup([
      drawPath('M70 220Q68 290 62 346H14Q12 290 14 250', furColor),
      drawEllipse([40, 352, 34, 22], CREAM),
      drawLine('M30 356v14M50 356v14', darkenColor(CREAM, 0.45), 3),
    ]),
    drawPath('M-70 92Q0 136 70 92L76 116Q0 164-76 116Z', collarColor),
    drawEllipse([0, 154, 17], '#ffd23f'),
  ];
}

// Drawn along the positive y axis from the joint of `placement`.
const drawLimb = (placement, furColor) =>
  drawGroupAt(placement, [
    drawPath('M-27 0L-21 112H21L27 0', furColor),
    drawEllipse([0, 120, 27, 24], CREAM),
    drawLine('M-8 130v12M8 130v12', darkenColor(CREAM, 0.45), 3),
  ]);

export const drawRaisedPaw = ({ furColor }) => drawLimb([62, 204, 1, -108], furColor);

/** A body in mid-leap to the right. */
export function drawLeapingPetBody({ furColor, patchColor, collarColor }) {
  const farColor = darkenColor(furColor, 0.12);
  return [
    drawSolidShape(
      'M-200 130C-280 120-300 60-276 10C-254 4-246 20-250 40C-252 80-224 96-190 96Z',
      patchColor,
    ),
    drawLimb([-170, 190, 1, 48], farColor),
    drawLimb([20, 170, 1, -80], farColor),
    drawSolidShape('M60 90C90 220-20 246-110 226C-250 216-250 76-130 76Z', furColor, {
      depth: 18,
      markings: drawEllipse([-30, 236, 110, 40], CREAM),
    }),
    drawLimb([-180, 160, 1, 76], furColor),
    drawLimb([0, 196, 1, -58], furColor),
    drawPath('M-70 92Q0 136 70 92L72 116Q0 164-76 116Z', collarColor),
  ];
}

function drawDogHead({ furColor, patchColor }, eyes, mouth) {
  const markings = drawPath('M-10-110H10Q14-10 50 30L60 120H-60L-50 30Q-14-10-10-110Z', CREAM);
  return [
    drawSolidShape(
      'M0-104C70-104 102-60 104 0C112 70 66 112 0 112S-112 70-104 0C-102-60-70-104 0-104Z',
      furColor,
      { markings },
    ),
    drawSymmetricGroup(
      drawSolidShape(
        'M56-96C110-120 166-50 164 30C162 76 118 82 106 34C96-10 92-60 56-96Z',
        patchColor,
      ),
    ),
    drawGroupAt([0, -14], eyes),
    isMouthOpen(mouth) && [
      drawPath('M-42 62Q0 142 42 62Z', '#5c1426'),
      drawPath('M-20 80H20V108C20 138-20 138-20 108Z', '#ff7f94'),
      drawLine('M0 88v22', '#d9506b', 3),
    ],
    drawUnlinedGroup(drawSymmetricGroup(drawEllipse([26, 52, 32, 27], CREAM))),
    drawLine('M-54 56Q-30 96 0 66Q30 96 54 56M0 66V46', INK, 4.5),
    drawPath('M-25 24Q0 12 25 24Q24 48 0 52Q-24 48-25 24Z', '#2b1a24'),
    drawLine('M-11 26h12', WHITE, 4),
  ];
}

function drawCatHead({ furColor, patchColor }, eyes, mouth) {
  const markings = [
    drawEllipse([0, 74, 62, 48], CREAM),
    drawLine('M0-96v34M-26-94l4 22M26-94l-4 22M-120 14l30 6M120 14l-30 6', patchColor, 11),
  ];
  return [
    drawSymmetricGroup([
      drawSolidShape('M26-84Q60-140 102-156Q122-100 104-30Z', furColor),
      drawUnlinedGroup(drawPath('M52-84Q70-116 93-128Q102-96 96-60Z', '#ffa8b5')),
    ]),
    drawSolidShape(
      'M0-96C70-96 108-56 112 4L130 30L112 38L122 60C90 92 50 104 0 104S-90 92-122 60L-112 38L-130 30L-112 4C-108-56-70-96 0-96Z',
      furColor,
      { markings },
    ),
    drawGroupAt([0, 0, 1.08], eyes),
    isMouthOpen(mouth) && drawPath('M-17 66L0 58L17 66Q14 92 0 92T-17 66Z', '#d9405f'),
    drawLine('M-30 58Q-14 76 0 56Q14 76 30 58M0 56V46', INK, 4),
    drawPath('M-13 34H13L0 49Z', '#ff7f94'),
    drawSymmetricGroup(drawLine('M62 50l88-12M62 62l84 12', darkenColor(patchColor, 0.5), 2.5)),
  ];
}

function drawPet(pet, { eyeShape, headScale }) {
  const { eyeColor = '#7a4520', gaze = [0, 0], tilt = 0, patchColor: browColor } = pet;
  const expression = EXPRESSIONS[pet.expression ?? 'grin'];
  // Narrow human eyes look wrong on an animal.
  const features = {
    eyeShape: eyeShape === 'lifelike' ? 'dot' : eyeShape,
    eyeColor,
    gaze,
    browColor,
  };
  const drawHead = pet.species === 'dog' ? drawDogHead : drawCatHead;
  const head = drawHead(pet, drawEyes(expression, features), expression.mouth);
  return [
    drawSittingPetBody(pet),
    drawGroupAt([0, 0, headScale, tilt], [head, HEADWEAR[pet.headwear]]),
  ];
}

/** Like `placePerson`, for a sitting dog or cat whose paws are 372 units below the head's center. */
export function placePet(name, placement, traits) {
  const pet = { ...PETS[name], ...traits };
  return {
    subject: { kind: 'pet', description: pet.description },
    placement,
    hasHeadwear: Boolean(pet.headwear),
    draw: (figureStyle) => drawPet(pet, figureStyle),
  };
}

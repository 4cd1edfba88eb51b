import { darkenColor, lightenColor, mixColors } from '../svg/color.js';
import {
  drawGroupAt,
  drawEllipse,
  drawGlow,
  drawLine,
  drawPath,
  drawRect,
  drawSolidShape,
  drawSymmetricGroup,
  drawUnlinedGroup,
} from '../svg/shapes.js';
import { GLASSES, HEADWEAR, HERO_MASK } from './accessories.js';
import { EXPRESSIONS, drawMouth } from './expressions.js';
import { drawEyes } from './eyes.js';
import { drawFrontHair, getFrontHairPath } from './hair.js';

const ROUND_FACE = 'M0-116C66-116 98-70 98-6C98 70 56 122 0 122S-98 70-98-6C-98-70-66-116 0-116Z';
const TAPERED_FACE =
  'M0-116C66-116 98-70 97-6C96 50 78 82 26 120Q0 134-26 120C-78 82-96 50-97-6C-98-70-66-116 0-116Z';
const LIPS = 'M-32 73Q-12 68 0 73Q12 68 32 73C18 104-18 104-32 73Z';
const BEARD =
  'M-98 10Q-84 56-50 62Q-24 48 0 56Q24 48 50 62Q84 56 98 10C104 96 56 140 0 140S-104 96-98 10Z';

function drawNose(skinColor, { eyeShape, softness }) {
  const lineColor = darkenColor(skinColor, 0.42);
  if (eyeShape === 'anime') return drawLine('M3 42l-5 8', lineColor, 3.5);
  if (!softness) return drawLine('M-11 46Q0 57 12 45', lineColor, 4.5);
  return [
    drawGlow([9, 34, 15, 30], lineColor, 0.4),
    drawGlow([2, 53, 26, 11], lineColor, 0.7),
    drawUnlinedGroup(drawEllipse([0, 42, 16, 11], mixColors(skinColor, '#f0705c', 0.14))),
    drawGlow([-4, 28, 9, 22], lightenColor(skinColor, 0.55), 0.6),
  ];
}

function drawFeatures(person, figureStyle) {
  const { skinColor, hairColor, eyeColor = '#7a4520', turn = 0, gaze = [turn, 0] } = person;
  const expression = EXPRESSIONS[person.expression ?? 'smile'];
  const browColor = mixColors(hairColor, '#16101f', 0.6);
  const lipColor = mixColors(skinColor, '#c9404f', 0.45);
  return drawGroupAt(
    [turn * 15, 0],
    [
      drawSymmetricGroup(drawGlow([60, 52, 32, 24], '#ff5a66', figureStyle.softness ? 0.26 : 0.42)),
      figureStyle.softness &&
        drawSymmetricGroup(drawGlow([40, 2, 42, 30], darkenColor(skinColor, 0.5), 0.45)),
      person.hasBeard && drawUnlinedGroup(drawRect([-38, 68, 76, 30, 15], skinColor)),
      figureStyle.eyeShape === 'lifelike' && drawUnlinedGroup(drawPath(LIPS, lipColor), 0.8),
      drawGroupAt(
        [0, 12],
        [
          person.hasMask && HERO_MASK,
          drawEyes(expression, {
            ...figureStyle,
            hasLashes: person.hasLashes,
            eyeColor,
            browColor,
            gaze,
          }),
          person.hasGlasses && GLASSES,
        ],
      ),
      drawNose(skinColor, figureStyle),
      drawGroupAt(
        [0, 76, figureStyle.eyeShape === 'anime' ? 0.82 : 0.95],
        drawMouth(expression.mouth),
      ),
    ],
  );
}

export function drawHead(person, figureStyle) {
  const { skinColor, hairColor } = person;
  const isTapered = ['anime', 'natural', 'lifelike'].includes(figureStyle.eyeShape);
  const hairShadow = drawGroupAt(
    [0, 11],
    drawPath(getFrontHairPath(person), darkenColor(skinColor)),
  );
  return [
    drawSymmetricGroup([
      drawEllipse([99, 24, 18, 24], skinColor),
      drawLine('M102 14q9 8 1 22', darkenColor(skinColor, 0.35), 3),
    ]),
    drawSolidShape(isTapered ? TAPERED_FACE : ROUND_FACE, skinColor, {
      depth: 14,
      markings: `<g class="lit">${hairShadow}</g>`,
    }),
    person.hasBeard && drawSolidShape(BEARD, hairColor),
    drawFeatures(person, figureStyle),
    drawFrontHair(person, figureStyle),
    HEADWEAR[person.headwear],
  ];
}

import { darkenColor, INK, WHITE } from '../svg/color.js';
import {
  drawGroupAt,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawSolidShape,
  drawSymmetricGroup,
} from '../svg/shapes.js';
import { drawMouth, EXPRESSIONS } from './expressions.js';
import { drawEyes } from './eyes.js';

const DRAGON_RED = '#f0503f';
const DRAGON_GOLD = '#ffd56b';

export function drawDragon(expressionName, figureStyle) {
  const expression = EXPRESSIONS[expressionName];
  const features = { ...figureStyle, eyeColor: '#2fd08a', browColor: '#8f1f2f', gaze: [0, 0] };
  const belly = [
    drawEllipse([0, 250, 62, 130], DRAGON_GOLD),
    drawLine('M-50 180h100M-60 226h120M-60 272h120M-50 318h100', '#e09a3f', 5),
  ];
  return [
    drawSymmetricGroup([
      drawSolidShape(
        'M60 170Q130 10 250-50Q350 20 370 170Q310 130 276 196Q220 150 186 230Q130 190 80 250Z',
        '#ffa54f',
      ),
      drawLine('M60 170Q130 10 250-50Q350 20 370 170M250-50L276 190M250-50L186 224', '#b82f35', 11),
    ]),
    drawSolidShape(
      'M80 300Q200 330 230 260L204 250L272 210L274 290L254 274Q220 390 70 360Z',
      DRAGON_RED,
    ),
    drawSolidShape('M-56 70C-130 200-130 370 0 370S130 200 56 70Z', DRAGON_RED, {
      markings: belly,
    }),
    drawSymmetricGroup([
      drawEllipse([78, 356, 46, 28], DRAGON_RED),
      drawPath('M96 176Q50 190 48 226Q70 244 104 214', DRAGON_RED),
      drawSolidShape('M36-90Q50-160 102-180Q84-130 84-68Z', DRAGON_GOLD),
      drawPath('M92-40L160-56L138-20L162 4L100 24Z', '#ffa54f'),
    ]),
    drawSolidShape(
      'M0-106C70-106 104-60 104 0C120 80 70 120 0 120S-120 80-104 0C-104-60-70-106 0-106Z',
      DRAGON_RED,
      { markings: drawEllipse([0, 74, 84, 52], '#ff9470') },
    ),
    drawGroupAt([0, -14], drawEyes(expression, features)),
    drawSymmetricGroup(drawEllipse([22, 44, 5, 7], INK)),
    drawGroupAt([0, 76, 1.1], drawMouth(expression.mouth)),
  ];
}

export const placeDragon = (placement, expressionName) => ({
  placement,
  draw: (figureStyle) => drawDragon(expressionName, figureStyle),
});

export const drawAlien = (placement, color) =>
  drawGroupAt(placement, [
    drawSymmetricGroup([
      drawLine('M34-80Q44-130 70-146', darkenColor(color), 9),
      drawEllipse([72, -150, 16], '#ffe45c'),
      drawPath('M84 40Q150 20 146-34Q176-40 172-10Q164 60 90 76Z', color),
      drawEllipse([46, 136, 38, 20], darkenColor(color)),
    ]),
    drawSolidShape('M0-100C90-100 112 0 106 70C100 150-100 150-106 70C-112 0-90-100 0-100Z', color),
    [
      [-52, -6],
      [0, -40],
      [52, -6],
    ].map(([x, y]) => [
      drawEllipse([x, y, 26], WHITE),
      drawEllipse([x, y + 2, 14], INK),
      drawEllipse([x - 5, y - 4, 5], WHITE),
    ]),
    drawGroupAt([0, 56, 1.2], drawMouth('laugh')),
  ]);

export const drawRobot = (placement) =>
  drawGroupAt(placement, [
    drawSymmetricGroup([
      drawRect([30, 420, 96, 330, 16], '#7f94b5'),
      drawGroupAt(
        [170, 190, 1, -140],
        [
          drawRect([-36, 0, 72, 220, 20], '#7f94b5'),
          drawPath('M-50 290A60 60 0 1 1 50 290L20 256H-20Z', '#e5322d'),
        ],
      ),
      drawEllipse([166, 180, 56], '#e5322d'),
      drawRect([116, -34, 36, 76, 8], '#e5322d'),
    ]),
    drawRect([-46, 90, 92, 50], '#4a5a80'),
    drawSolidShape('M-164 126H164L140 450H-140Z', '#b5c7de', { depth: 30 }),
    drawRect([-90, 180, 180, 110, 12], '#fff6dc'),
    drawLine('M-76 240h34l18-40l30 74l20-34h48', '#e5322d', 8),
    drawLine('M0-100v-56', INK, 8),
    drawEllipse([0, -166, 20], '#e5322d'),
    drawSolidShape('M-120-76Q-120-106-90-106H90Q120-106 120-76V100H-120Z', '#b5c7de', {
      depth: 24,
    }),
    drawSymmetricGroup([
      drawEllipse([52, -26, 36], '#ffd21f'),
      drawEllipse([52, -26, 13], '#e5322d'),
    ]),
    drawRect([-70, 36, 140, 40, 12], WHITE),
    drawLine('M-35 36v40M0 36v40M35 36v40'),
  ]);

export const drawLuckyStar = (placement) =>
  drawGroupAt(placement, [
    drawPath(
      'M0-96Q14-96 32-42Q96-42 96-26Q96-14 52 20Q70 80 58 86Q46 92 0 56Q-46 92-58 86Q-70 80-52 20Q-96-14-96-26Q-96-42-32-42Q-14-96 0-96Z',
      '#ffdb5c',
    ),
    drawSymmetricGroup(drawEllipse([19, -6, 5, 8], INK)),
    drawLine('M-12 16q12 13 24 0'),
  ]);

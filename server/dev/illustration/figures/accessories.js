import { INK, WHITE } from '../svg/color.js';
import { drawProp } from '../svg/props.js';
import {
  createEllipsePath,
  createStarPath,
  drawGroupAt,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawSolidShape,
  drawSymmetricGroup,
  drawUnlinedGroup,
} from '../svg/shapes.js';

const drawBrimmedHat = (color, bandColor) => [
  drawSolidShape('M-98-80L-84-176Q-50-200 0-182Q50-200 84-176L98-80Z', color, {
    markings: drawRect([-110, -122, 220, 34], bandColor),
  }),
  drawSolidShape('M-176-70Q-120-104 0-98Q120-104 176-70Q110-46 0-66Q-110-46-176-70Z', color),
];

/** Worn on the head, in its coordinates. */
export const HEADWEAR = {
  fedora: drawBrimmedHat('#4a4266', '#ff3d9e'),
  'sun-hat': drawBrimmedHat('#f2cf85', '#e8604c'),
  'safari-hat': [
    drawSolidShape('M-110-78C-110-210 110-210 110-78Z', '#e0c48a', {
      markings: drawRect([-120, -114, 240, 24], '#7d4e35'),
    }),
    drawSolidShape('M-152-58Q-120-96 0-96T152-58Q0-84-152-58Z', '#e0c48a'),
  ],
  cap: [
    drawSolidShape('M-106-62C-116-186 116-186 106-62Q0-92-106-62Z', '#ff3d7f', {
      markings: drawPath(createStarPath([0, -120, 24, 11]), WHITE),
    }),
    drawSolidShape('M-40-80Q80-104 184-56Q120-40-40-80Z', '#22d0e6'),
  ],
  'party-hat': drawGroupAt(
    [30, -104, 1, 16],
    [
      drawSolidShape('M-54 0L0-140L54 0Q0 22-54 0Z', '#00a6fb', {
        markings: drawLine('M-60-6L60-46M-60-56L60-96', '#ffd23f', 16),
      }),
      drawEllipse([0, -144, 17], '#ff4d8d'),
    ],
  ),
  nightcap: [
    drawSolidShape('M-104-74C-100-200 110-230 176-70L150-60Q130-100 104-100V-74Z', '#7fb0f0'),
    drawSolidShape('M-112-60Q0-100 112-60V-92Q0-134-112-92Z', '#fffaf0'),
    drawEllipse([168, -50, 26], '#fffaf0'),
  ],
  'wizard-hat': [
    drawSolidShape('M-96-84Q-50-230 70-262Q40-200 96-84Z', '#6a3fd0', {
      markings: drawPath(createStarPath([0, -150, 30, 13]), '#ffd23f'),
    }),
    drawSolidShape('M-180-62Q0-136 180-62Q0-78-180-62Z', '#7f54e6'),
  ],
  'pirate-hat': [
    drawSolidShape(
      'M-176-72Q-130-110-104-150Q0-250 104-150Q130-110 176-72Q0-56-176-72Z',
      '#332c4a',
    ),
    drawLine('M-160-78Q0-66 160-78', '#ffd23f', 7),
    drawProp('skull-and-crossbones', [0, -134, 84]),
  ],
  'chef-hat': [
    drawSolidShape(
      'M-96-110C-160-150-116-226-58-204C-36-250 36-250 58-204C116-226 160-150 96-110Z',
      WHITE,
    ),
    drawSolidShape('M-104-124H104V-70Q0-86-104-70Z', WHITE),
  ],
  crown: [
    drawSolidShape('M-70-90L-88-184L-42-142L0-200L42-142L88-184L70-90Q0-76-70-90Z', '#ffd23f'),
    drawEllipse([0, -116, 13], '#e5322d'),
  ],
  headphones: [
    drawLine('M-112 0C-136-190 136-190 112 0', INK, 16),
    drawSymmetricGroup(drawRect([94, -28, 42, 88, 20], '#d9ff1f')),
  ],
  helmet: [
    drawUnlinedGroup(drawEllipse([0, -12, 172, 168], '#b5ecff'), 0.1),
    drawLine(createEllipsePath([0, -12, 172, 168]), '#e6f8ff', 7),
    drawUnlinedGroup(drawLine('M-140-50Q-124-120-62-146M-146-20v6', WHITE, 14), 0.8),
    drawSolidShape('M-104 122Q0 160 104 122V156Q0 200-104 156Z', '#ff7a45'),
  ],
};

export const GLASSES = [
  drawSymmetricGroup([
    drawUnlinedGroup(drawEllipse([45, 0, 36, 33], WHITE), 0.16),
    drawLine(`${createEllipsePath([45, 0, 36, 33])}M81-6l14-6`, '#2c2147', 5.5),
  ]),
  drawLine('M-10-4q10-8 20 0', '#2c2147', 5.5),
];

export const HERO_MASK = drawPath(
  'M0-16Q50-48 100-32Q98 34 50 34Q20 34 0 16Q-20 34-50 34Q-98 34-100-32Q-50-48 0-16Z',
  '#e5322d',
);

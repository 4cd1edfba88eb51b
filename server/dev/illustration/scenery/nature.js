import { range } from 'es-toolkit';

import { createRandom } from '../random.js';
import { darkenColor, lightenColor, WHITE } from '../svg/color.js';
import {
  drawGroupAt,
  drawEllipse,
  drawGradient,
  drawLine,
  drawMergedGroup,
  drawPath,
  drawRect,
  drawItems,
  drawUnlinedGroup,
} from '../svg/shapes.js';
import { getCyclicItem } from './atmosphere.js';

export function drawHills(y, color, amplitude = 70) {
  const random = createRandom(y);
  const curves = range(3).map((index) => {
    const height = amplitude * random(0.7, 1.5) * (index % 2 ? 0.6 : -1);
    return `q190 ${height} 380 ${random(-15, 15)}`;
  });
  return drawPath(`M-60 ${y}${curves.join('')}V1020H-60Z`, color);
}

export const drawMountain = (placement, color) =>
  drawGroupAt(placement, [
    drawPath('M-330 400L-150 170L-112 186L0 0L96 140L130 128L340 400Z', color),
    drawUnlinedGroup(
      drawPath('M0 0L96 140L58 122L40 168L2 118L-38 160L-48 116L-88 146Z', '#fffaf0'),
    ),
    drawUnlinedGroup(
      drawPath('M0 0L96 140L130 128L340 400H70L10 270L44 200L-6 100Z', '#2a1a66'),
      0.24,
    ),
  ]);

export const drawPine = (placement, color) =>
  drawGroupAt(placement, [
    drawRect([-10, -50, 20, 50], darkenColor(color, 0.55)),
    drawPath(
      'M0-290Q20-236 52-200L30-202Q50-156 80-124L50-126Q70-80 104-48Q0-24-104-48Q-70-80-50-126L-80-124Q-50-156-30-202L-52-200Q-20-236 0-290Z',
      color,
    ),
    drawUnlinedGroup(
      drawPath(
        'M0-290Q20-236 52-200L30-202Q50-156 80-124L50-126Q70-80 104-48Q60-38 14-36L30-70L2-120L18-150Z',
        darkenColor(color),
      ),
    ),
  ]);

export const drawPineRow = (y, color, scale = 0.45) =>
  drawItems(17, (index, random) =>
    drawPine([index * 62 + random(-15, 15), y + random(0, 24), scale * random(0.7, 1.2)], color),
  );

const FOLIAGE_CIRCLES = [
  [-96, 10, 62],
  [-56, -52, 68],
  [22, -74, 70],
  [84, -24, 64],
  [104, 26, 50],
  [36, 36, 64],
  [-38, 36, 62],
  [0, -10, 70],
];

export const drawFoliage = (placement, color) =>
  drawGroupAt(placement, [
    drawMergedGroup(FOLIAGE_CIRCLES.map((circle) => drawEllipse(circle, darkenColor(color, 0.16)))),
    drawUnlinedGroup([
      FOLIAGE_CIRCLES.map(([x, y, radius]) =>
        drawEllipse([x * 0.9 - 6, y * 0.85 - 16, radius * 0.76], color),
      ),
      drawItems(14, (_, random) =>
        drawEllipse([random(-105, 70), random(-95, 10), 13, 7], lightenColor(color, 0.32)),
      ),
    ]),
  ]);

export const drawTree = (placement, color) =>
  drawGroupAt(placement, [
    drawPath(
      'M-34 0Q-12-60-18-150L-66-230L-48-240L-2-186L40-250L58-238L18-150Q12-60 36 0Z',
      '#7d4e35',
    ),
    drawFoliage([0, -290, 1.05], color),
  ]);

export const drawLeaf = (placement, color) =>
  drawGroupAt(placement, [
    drawPath('M0 0C-80-50-70-170 0-250C70-170 80-50 0 0Z', color),
    drawUnlinedGroup(drawPath('M0 0V-250C70-170 80-50 0 0Z', darkenColor(color, 0.16))),
    drawLine(
      'M0 0V-220M0-50l-36-40M0-50l36-40M0-110l-34-40M0-110l34-40',
      darkenColor(color, 0.4),
      3,
    ),
  ]);

export const drawLeafCluster = (placement, color) =>
  drawGroupAt(
    placement,
    [-68, 66, -34, 32, 0].map((angle, index) =>
      drawLeaf([0, 0, 0.8 + index * 0.06, angle], lightenColor(color, index * 0.04)),
    ),
  );

export const drawPalm = (placement, color) =>
  drawGroupAt(placement, [
    drawPath('M-20 0Q-16-260 50-440l22 8Q20-250 24 0Z', '#8a5a3c'),
    [-195, -160, -115, -70, -25, 15, 55].map((angle) =>
      drawGroupAt(
        [60, -436, 1, angle],
        drawPath('M0 0Q100-80 210 30L160 6l-8 22l-30-34l-12 22l-28-30l-14 20Z', color),
      ),
    ),
  ]);

export const drawMeadowDetails = (y, color) =>
  drawItems(44, (index, random) => {
    const depth = random();
    const petalColor = getCyclicItem([WHITE, '#ffd23f', '#ff8fb3'], index / 2);
    const flower =
      index % 2 === 0 &&
      drawItems(5, (petalIndex) =>
        drawGroupAt([0, -28, 1, petalIndex * 72], drawEllipse([0, -6, 5], petalColor)),
      );
    return drawGroupAt(
      [random(0, 1000), y + depth * (1000 - y), 0.5 + depth * 0.7],
      drawUnlinedGroup([drawLine('M0 0v-24M-4 0l-9-16M4 0l10-17', color, 3.5), flower]),
    );
  });

export const drawWater = (y, colors) => [
  drawGradient([0, y, 1000, 1000 - y], colors),
  drawUnlinedGroup(
    drawItems(46, (_, random) =>
      drawLine(`M${random(-30, 1000)} ${random(y + 10, 1000)}h${random(20, 90)}`, WHITE, 4),
    ),
    0.45,
  ),
];

export const drawTrail = (y, color) =>
  drawPath(
    `M520 ${y}C700 ${y + 60} 380 ${y + 110} 600 ${y + 200}T860 1020H220C420 ${y + 240} 280 ${y + 150} 440 ${y + 84}S560 ${y + 24} 496 ${y}Z`,
    color,
  );

import { getCyclicItem, PARTY_COLORS } from '../scenery/atmosphere.js';
import { darkenColor, INK, WHITE } from '../svg/color.js';
import { drawProp } from '../svg/props.js';
import {
  drawGroupAt,
  drawEllipse,
  drawLine,
  drawMergedGroup,
  drawPath,
  drawRect,
  drawItems,
  drawSolidShape,
  drawUnlinedGroup,
} from '../svg/shapes.js';

export const drawTable = (y, color) => [
  drawRect([-20, y + 20, 1040, 1000 - y], darkenColor(color, 0.18)),
  drawRect([-20, y, 1040, 60, 8], color),
];

export const drawPicnicBlanket = (y) =>
  drawSolidShape(`M130 ${y}H870L1060 1020H-60Z`, '#fffaf0', {
    markings: drawUnlinedGroup(
      drawItems(9, (index) =>
        [
          drawLine(`M${130 + index * 92} ${y}L${index * 140 - 60} 1020`, '#f0384f', 46),
          drawLine(`M-60 ${y + 20 + index * 70}H1060`, '#f0384f', 30),
        ].map((stripe) => drawUnlinedGroup(stripe, 0.5)),
      ),
    ),
  });

export const drawTrailMap = (placement) =>
  drawGroupAt(placement, [
    drawPath('M-150-90L-50-104L50-88L150-104V90L50 104L-50 88L-150 104Z', '#ffefc2'),
    drawUnlinedGroup([
      drawPath('M-48-101L48-86V101L-48 86Z', '#edd194'),
      drawPath('M-146 40Q-90 20-70 88L-146 100Z', '#7fd0f0'),
    ]),
    drawPath('M-120-20l26-46l26 46ZM56 70l20-36l20 36Z', '#5cb56b'),
    '<path d="M-90 20Q-30 90-10 10T84-36" fill="none" stroke="#8a4a2f" stroke-width="6" stroke-dasharray="6 14"/>',
    drawLine('M90-66l34 34m0-34l-34 34', '#e5322d', 10),
  ]);

export const drawTreatJar = (placement) =>
  drawGroupAt(placement, [
    drawSolidShape(
      'M-56-84H56Q90-70 90-30V70Q90 100 60 100H-60Q-90 100-90 70V-30Q-90-70-56-84Z',
      '#c9f0ff',
    ),
    [
      [-36, 56, 20],
      [34, 54, -50],
      [-4, 6, 60],
      [-30, -30, -20],
      [40, -14, 10],
    ].map(([x, y, angle]) => drawProp('cookie', [x, y, 78, angle])),
    drawRect([-70, -116, 140, 38, 14], '#f0384f'),
    drawLine('M-70-34V30', WHITE, 9),
  ]);

export const drawTieredCake = (placement) =>
  drawGroupAt(placement, [
    drawEllipse([0, 0, 240, 26], WHITE),
    [
      [200, -120, '#ff8fb8'],
      [145, -224, '#7fe0d0'],
      [92, -316, '#ffd66b'],
    ].map(([radius, y, color]) => [
      drawRect([-radius, y, radius * 2, 120, 18], color),
      drawPath(
        `M${-radius - 4} ${y + 30}q0-34 24-34H${radius - 20}q24 0 24 34${`a${(radius + 4) / 6} 22 0 0 1 ${-(radius + 4) / 3} 0`.repeat(6)}Z`,
        '#fffaf0',
      ),
    ]),
    drawItems(3, (index) => [
      drawRect([index * 50 - 58, -380, 16, 62, 4], getCyclicItem(PARTY_COLORS, index * 3)),
      drawPath(`M${index * 50 - 50} -426q26 38 0 42q-26-4 0-42Z`, '#ffb81f'),
    ]),
  ]);

export const drawTreasureChest = (placement) =>
  drawGroupAt(placement, [
    drawItems(22, (index, random) =>
      drawEllipse(
        [random(-170, 170), -46 + index * 2 + random(-20, 10), 34, 24],
        index % 2 ? '#ffd23f' : '#ffb81f',
      ),
    ),
    drawProp('gem-stone', [110, -70, 90, 20]),
    drawSolidShape('M-220 0H220L200 200H-200Z', '#a8602f'),
    drawRect([-230, -10, 460, 36, 8], '#ffc21f'),
    [-170, 130].map((x) => drawRect([x, 26, 40, 174], '#ffc21f')),
    drawRect([-36, 10, 72, 90, 14], '#ffd95c'),
    drawLine('M0 44v28', INK, 14),
  ]);

export const drawMovingBox = (placement) =>
  drawGroupAt(placement, [
    drawProp('potted-plant', [-64, -84, 170, -8]),
    drawProp('trophy', [66, -76, 130, 12]),
    drawSolidShape('M-130-40H130L120 110H-120Z', '#dba366'),
    drawProp('red-heart', [0, 36, 70]),
  ]);

export const drawFoam = (y, color) =>
  drawMergedGroup([
    drawRect([-20, y + 30, 1040, 1000 - y], color),
    drawItems(15, (index, random) =>
      drawEllipse([index * 72, y + random(0, 50), random(48, 84)], color),
    ),
  ]) +
  drawItems(11, (_, random) =>
    drawEllipse([random(0, 1000), random(y + 30, 1000), random(8, 24)], WHITE),
  );

export const drawSplash = (placement, color) =>
  drawGroupAt(placement, [
    drawSolidShape(
      'M-30 0C-40-70-90-130-160-110C-200-110-190-170-140-170Q-100-168-70-140C-100-200-120-250-76-256C-44-256-40-200-20-180C-20-250-10-300 24-290C56-276 26-220 40-170C70-230 130-250 136-210C136-180 90-170 84-130C140-160 200-130 176-100C150-80 70-130 30 0Z',
      color,
    ),
    [
      [-205, -190, -50],
      [-120, -290, -25],
      [60, -335, 10],
      [180, -262, 40],
      [226, -140, 70],
    ].map(([x, y, angle]) =>
      drawGroupAt([x, y, 1, angle], drawPath('M0 22C-24-14 24-14 0 22Z', color)),
    ),
  ]);

export const drawMug = (placement) =>
  drawGroupAt(placement, [
    drawLine('M-14-62q-14-16 0-30t0-26M16-62q-14-16 0-30', WHITE, 6),
    drawPath('M36-30C90-36 90 36 36 30V14C66 18 66-18 36-14Z', '#fffaf0'),
    drawRect([-44, -48, 88, 96, 14], '#fffaf0'),
    drawProp('red-heart', [0, -6, 44]),
  ]);

export const drawSpeckledEgg = (placement) =>
  drawGroupAt(placement, [
    drawSolidShape(
      'M0-150C70-150 116-30 116 30C116 170-116 170-116 30C-116-30-70-150 0-150Z',
      '#fff0c9',
      {
        depth: 20,
        markings: drawItems(12, (_, random) =>
          drawEllipse([random(-100, 100), random(-130, 120), random(12, 24)], '#f0703f'),
        ),
      },
    ),
    drawLine('M-60-60l30 24l26-34l30 36l34-22', INK, 6),
  ]);

export const drawWave = (placement) =>
  drawGroupAt(placement, [
    drawPath(
      'M520 500V-120C440-360 120-400-20-230C120-280 220-160 190 0C160 200-100 330-520 360V500Z',
      '#1b7f86',
    ),
    drawLine(
      'M440-60C400-240 240-320 120-290M360 60C380-80 330-180 260-220M290 120Q200 280 0 350',
      '#6cc0b3',
      18,
    ),
    drawMergedGroup(
      drawItems(9, (index) =>
        drawEllipse([index * 62 - 10, -230 - Math.sin(index * 0.44) * 110, 46], '#fffaf0'),
      ),
    ),
  ]);

/** Short strokes that radiate over a head, for surprise or delight. */
export const drawEmphasis = (placement, color = WHITE) =>
  drawGroupAt(
    placement,
    [-38, 0, 38].map((angle) =>
      drawGroupAt([0, 0, 1, angle], drawPath('M0-40L-11-110H11Z', color)),
    ),
  );

import { darkenColor, INK, lightenColor, WHITE } from '../svg/color.js';
import {
  drawGroupAt,
  drawClippedGroup,
  drawEllipse,
  drawGlow,
  drawGradient,
  drawLine,
  drawPath,
  drawRect,
  drawItems,
  drawUnlinedGroup,
} from '../svg/shapes.js';
import { getCyclicItem, PARTY_COLORS } from './atmosphere.js';
import { drawLeafCluster } from './nature.js';

const FLOOR_Y = 760;

export const drawFloor = (color, y = FLOOR_Y) => [
  drawGradient([0, y, 1000, 1000 - y], [darkenColor(color, 0.14), color]),
  drawItems(13, (index) =>
    drawLine(`M${index * 100 - 100} ${y}L${index * 190 - 640} 1000`, darkenColor(color, 0.26), 3),
  ),
];

export const drawRoom = (wallColor, floorColor) => [
  drawGradient([0, 0, 1000, 1000], [darkenColor(wallColor, 0.08), lightenColor(wallColor, 0.15)]),
  drawUnlinedGroup(
    drawItems(13, (index) => drawRect([index * 80, 0, 36, FLOOR_Y], WHITE)),
    0.1,
  ),
  drawFloor(floorColor),
  drawRect([-10, FLOOR_Y - 26, 1020, 28], lightenColor(wallColor, 0.6)),
];

/** `view` is drawn in canvas coordinates and clipped to the glass. */
export function drawWindow([x, y, width, height], view, frameColor = '#fff6e5') {
  const paneCount = Math.max(2, Math.round(width / 200));
  return [
    drawRect([x - 14, y - 14, width + 28, height + 28, 8], frameColor),
    drawClippedGroup(`M${x} ${y}h${width}v${height}h${-width}Z`, drawUnlinedGroup(view)),
    drawRect([x, y, width, height], 'none'),
    drawItems(paneCount - 1, (index) =>
      drawRect([x + ((index + 1) * width) / paneCount - 6, y, 12, height], frameColor),
    ),
    drawRect([x - 28, y + height + 6, width + 56, 20, 6], frameColor),
  ];
}

export const drawCurtain = (placement, color) =>
  drawGroupAt(placement, [
    drawPath(
      'M-50 0H50Q56 170 20 280Q54 380 52 470Q0 490-52 470Q-54 380-20 280Q-56 170-50 0Z',
      color,
    ),
    drawLine(
      'M-18 10Q-20 170-6 270Q-22 380-18 466M18 10Q20 170 6 270Q22 380 18 466',
      darkenColor(color),
      4,
    ),
    drawRect([-26, 270, 52, 18, 8], '#ffd23f'),
  ]);

export const drawBookshelf = (placement) =>
  drawGroupAt(placement, [
    drawItems(7, (index, random) => {
      const height = random(64, 100);
      return drawRect(
        [index * 25 - 90, -height, 25, height, 3],
        getCyclicItem(PARTY_COLORS, index + Math.round(placement[1])),
      );
    }),
    drawRect([-115, 0, 230, 16, 4], '#a8693f'),
  ]);

export const drawPicture = (placement, color) =>
  drawGroupAt(placement, [
    drawRect([-62, -74, 124, 148, 6], '#8a5a3c'),
    drawRect([-50, -62, 100, 124], lightenColor(color, 0.65)),
    drawPath('M-50 62V30L-18-10L6 24L24 4L50 36V62Z', color),
    drawEllipse([22, -32, 13], '#ffd23f'),
  ]);

export const drawHouseplant = (placement) =>
  drawGroupAt(placement, [
    drawLeafCluster([0, -100, 0.85], '#2f9e63'),
    drawPath('M-60-110H60L46 0H-46Z', '#e8794a'),
    drawRect([-68, -124, 136, 28, 8], '#f29466'),
  ]);

export const drawPendantLamp = ([x, y], color) => [
  drawGlow([x, y + 60, 190], '#fff0b8', 0.75),
  drawLine(`M${x} 0V${y}`),
  drawEllipse([x, y + 52, 20], '#fff9d6'),
  drawPath(`M${x - 64} ${y + 52}a64 54 0 0 1 128 0Z`, color),
];

export const drawCabinets = ([x, y, doorCount, height], color) =>
  drawItems(doorCount, (index) => [
    drawRect([x + index * 130, y, 130, height, 4], color),
    drawRect([x + index * 130 + 16, y + 18, 98, height - 36, 6], lightenColor(color, 0.14)),
    drawEllipse([x + index * 130 + (index % 2 ? 32 : 98), y + height / 2, 7], '#ffd23f'),
  ]);

export const drawClock = (placement) =>
  drawGroupAt(placement, [
    drawEllipse([0, 0, 56], '#e8604c'),
    drawEllipse([0, 0, 45], WHITE),
    drawLine('M0-34V0H-24', INK, 5),
  ]);

export const drawDesk = (placement) =>
  drawGroupAt(placement, [
    drawRect([-150, -170, 110, 170], '#c9d3e0'),
    drawLine('M-150-112h110M-150-56h110M-108-140h26M-108-84h26M-108-28h26', '#66708a', 4),
    drawRect([128, -170, 16, 170], '#66708a'),
    drawRect([-170, -190, 340, 24, 6], '#e0a566'),
    drawRect([-14, -226, 28, 36], '#66708a'),
    drawRect([-86, -336, 172, 116, 10], '#39405c'),
    drawRect([-75, -325, 150, 94, 4], '#bdf0ff'),
    drawLine('M-58-250l34-30l28 16l50-44', '#e8604c', 6),
  ]);

export const drawCoffeeMachine = (placement) =>
  drawGroupAt(placement, [
    drawRect([-120, -300, 240, 300, 22], '#c3cddc'),
    drawRect([-134, -330, 268, 110, 22], '#e8483c'),
    drawRect([-84, -180, 168, 150, 10], '#39405c'),
    [-70, 0, 70].map((x) => [drawEllipse([x, -275, 24], WHITE), drawLine(`M${x} -275l12-12`)]),
    drawRect([-22, -200, 44, 50, 6], '#eef2f7'),
    drawPath('M-36-104H36Q36-36 0-36T-36-104Z', WHITE),
    drawRect([-134, -34, 268, 34, 8], '#8a94ab'),
  ]);

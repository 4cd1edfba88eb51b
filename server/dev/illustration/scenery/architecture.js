import { darkenColor, INK, lightenColor } from '../svg/color.js';
import {
  drawGroupAt,
  drawEllipse,
  drawGlow,
  drawLine,
  drawPath,
  drawRect,
  drawItems,
  drawUnlinedGroup,
} from '../svg/shapes.js';
import { getCyclicItem } from './atmosphere.js';

export function drawBuilding([x, y, width], color, windowColor = '#ffe08a') {
  const columnCount = Math.max(2, Math.floor(width / 34));
  const spacing = (width - 20) / columnCount;
  return [
    drawRect([x + width * 0.2, y - 26, width * 0.45, 30], darkenColor(color, 0.12)),
    drawRect([x, y, width, 1020 - y], color),
    drawUnlinedGroup([
      drawRect([x + width - 14, y + 2, 12, 1020 - y], darkenColor(color)),
      drawItems(columnCount * Math.floor((980 - y) / 44), (index, random) =>
        drawRect(
          [
            x + 10 + (index % columnCount) * spacing,
            y + 22 + Math.floor(index / columnCount) * 44,
            spacing * 0.55,
            22,
          ],
          random() < 0.45 ? windowColor : darkenColor(color, 0.25),
        ),
      ),
    ]),
  ];
}

export const drawSkyline = (y, color, windowColor) =>
  drawItems(10 + (y % 3), (index, random) =>
    drawBuilding(
      [index * 104 - 30, y + random(-110, 90), random(86, 120)],
      lightenColor(color, random(0, 0.08)),
      windowColor,
    ),
  );

const drawAwning = ([x, y, width], color) =>
  drawItems(7, (index) =>
    drawPath(
      `M${x + (index * width) / 7} ${y}h${width / 7}v52a${width / 14} ${width / 16} 0 0 1 ${-width / 7} 0Z`,
      index % 2 ? '#fff6e5' : color,
    ),
  );

export const drawHouse = (placement, color, roofColor = '#d9534a') =>
  drawGroupAt(placement, [
    drawRect([34, -400, 26, 70], darkenColor(color)),
    drawRect([-95, -300, 190, 300], color),
    drawPath('M-110-296L-66-372H66L110-296Z', roofColor),
    [-266, -184].map((y) =>
      [-62, 20].map((x) => [
        drawRect([x - 10, y + 4, 62, 46], darkenColor(color, 0.35)),
        drawRect([x + 2, y, 38, 54, 4], '#d8f3ff'),
        drawLine(`M${x + 21} ${y}v54M${x + 2} ${y + 26}h38`, darkenColor(color, 0.5), 2),
      ]),
    ),
    drawRect([-74, -80, 84, 56], '#ffe9a8'),
    drawRect([28, -84, 46, 84], darkenColor(roofColor, 0.35)),
    drawAwning([-88, -122, 176], roofColor),
  ]);

export function drawBricks(mortarColor, top = 0) {
  return drawItems(Math.ceil((1000 - top) / 50), (rowIndex) => {
    const y = top + rowIndex * 50;
    const joints = drawItems(9, (index) => `M${index * 120 + (rowIndex % 2) * 60} ${y}v50`);
    return drawLine(`M0 ${y}H1000${joints}`, mortarColor, 5);
  });
}

export const drawNeonSign = ([x, y, width, height], color) => [
  drawGlow([x + width / 2, y + height / 2, width * 2, height], color, 0.65),
  drawRect([x, y, width, height, 10], INK),
  [
    [color, 9],
    [lightenColor(color, 0.8), 3],
  ].map(([tubeColor, tubeWidth]) => [
    drawLine(`M${x + 4} ${y + 4}h${width - 8}v${height - 8}h${8 - width}Z`, tubeColor, tubeWidth),
    drawItems(Math.floor(height / width), (index) =>
      drawGroupAt(
        [x + width / 2, y + width * (index + 0.6), width / 76],
        drawLine(
          getCyclicItem(
            [
              'M-16 0a16 16 0 1 0 32 0a16 16 0 1 0-32 0',
              'M-18 14L0-16L18 14Z',
              'M-18-8q9-12 18 0t18 0M-18 10q9-12 18 0t18 0',
            ],
            index + x,
          ),
          tubeColor,
          tubeWidth,
        ),
      ),
    ),
  ]),
];

export const drawLantern = (placement, color = '#ff4b3e') =>
  drawGroupAt(placement, [
    drawGlow([0, 0, 130], '#ff9a4d', 0.6),
    drawRect([-20, -58, 40, 116, 4], INK),
    drawEllipse([0, 0, 42, 50], color),
    drawGlow([0, 0, 36, 44], '#fff0a8', 0.95),
    drawLine('M-35-26q35 8 70 0M-42 0q42 8 84 0M-35 26q35 8 70 0', darkenColor(color, 0.3), 2),
  ]);

export const drawSprayPaint = (placement, color) =>
  drawGroupAt(
    placement,
    drawUnlinedGroup([
      drawGlow([0, 0, 250, 200], color, 0.9),
      drawItems(9, (index, random) => [
        drawEllipse([index * 28 - 112, random(-50, 40), random(44, 78)], color),
        drawLine(`M${index * 30 - 120} 20v${random(70, 250)}`, color, random(6, 15)),
      ]),
      drawItems(40, (_, random) =>
        drawEllipse([random(-220, 220), random(-170, 150), random(2, 7)], color),
      ),
    ]),
  );

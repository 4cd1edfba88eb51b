import { WHITE } from '../svg/color.js';
import {
  createStarPath,
  drawGroupAt,
  drawEllipse,
  drawGlow,
  drawGradient,
  drawLine,
  drawPath,
  drawRect,
  drawItems,
  drawUnlinedGroup,
} from '../svg/shapes.js';

export const PARTY_COLORS = ['#ff4d8d', '#ffd23f', '#05f4b7', '#00a6fb', '#a56bff', '#ff8a3d'];

export const getCyclicItem = (items, index) => items[index % items.length];

export const drawSky = (colors, height = 720) => [
  drawUnlinedGroup(drawRect([0, 0, 1000, 1000], colors.at(-1))),
  drawGradient([0, 0, 1000, height], colors),
];

export const drawSun = ([x, y, radius], color = '#fff3b0') => [
  drawGlow([x, y, radius * 3.2], color, 0.8),
  drawUnlinedGroup(drawEllipse([x, y, radius], color)),
];

export const drawCloud = (placement, color = WHITE) =>
  drawGroupAt(placement, [
    drawPath(
      'M-130 30C-165 30-160-18-118-14C-116-52-70-62-48-38C-34-98 52-96 58-32C86-52 120-32 116-8C160-14 168 30 130 30Z',
      color,
    ),
    drawUnlinedGroup(
      drawPath('M-140 26Q-90 0-50 14Q0-8 44 14Q96 0 142 26L130 30H-130Z', '#6b5bd0'),
      0.14,
    ),
  ]);

export const drawSparkle = ([x, y, radius], color = '#fff6c2') =>
  drawUnlinedGroup(drawPath(createStarPath([x, y, radius, radius * 0.26], 4), color));

export const drawStars = (height = 600) =>
  drawItems(90, (index, random) =>
    drawSparkle([random(0, 1000), random(0, height), index % 8 ? random(3, 7) : random(12, 20)]),
  );

export const drawRays = ([x, y], color, opacity = 0.2) =>
  drawUnlinedGroup(
    drawItems(18, (index) =>
      drawGroupAt([x, y, 1, index * 20], drawPath('M0 0L-130-1500H130Z', color)),
    ),
    opacity,
  );

export const drawSpeedLines = (color, innerRadius = 400) =>
  drawUnlinedGroup(
    drawItems(96, (index, random) =>
      drawGroupAt(
        [500, 470, 1, index * 3.75 + random(0, 3)],
        drawPath(`M0 ${-innerRadius - random(0, 170)}L0-800h${random(3, 17)}Z`, color),
      ),
    ),
  );

export const drawRain = () =>
  drawUnlinedGroup(
    drawItems(110, (_, random) =>
      drawLine(`M${random(0, 1050)} ${random(-40, 1000)}l-14 ${random(44, 70)}`, '#d5ecff', 2),
    ),
    0.4,
  );

// The middle band stays clear, so that no piece covers a face.
export const drawConfetti = () =>
  drawUnlinedGroup(
    drawItems(48, (index, random) =>
      drawGroupAt(
        [
          random(0, 1000),
          index % 3 ? random(0, 170) : random(780, 1000),
          random(0.6, 1.3),
          random(0, 180),
        ],
        drawRect([-11, -5, 22, 10, index % 3 ? 1 : 5], getCyclicItem(PARTY_COLORS, index)),
      ),
    ),
  );

export const drawBunting = (y, colors = PARTY_COLORS) => [
  drawLine(`M0 ${y}Q500 ${y + 160} 1000 ${y}`),
  drawItems(13, (index) => {
    const ratio = (index + 0.5) / 13;
    return drawGroupAt(
      [ratio * 1000, y + 320 * ratio * (1 - ratio), 1, 18 - ratio * 36],
      drawPath('M-30 0H30L0 68Z', getCyclicItem(colors, index)),
    );
  }),
];

export const drawStringLights = (y) => [
  drawLine(`M0 ${y}Q500 ${y + 200} 1000 ${y}`, '#2a1c40', 3),
  drawItems(12, (index) => {
    const ratio = (index + 0.5) / 12;
    return drawSun([ratio * 1000, y + 12 + 400 * ratio * (1 - ratio), 12], '#ffe08a');
  }),
];

export const drawBalloon = (placement, color) =>
  drawGroupAt(placement, [
    drawLine('M0 70q-20 60 0 110t-4 110', '#5a4466', 2.5),
    drawPath('M0 62C-84 24-62-66 0-66S84 24 0 62l10 14h-20Z', color),
    drawUnlinedGroup(drawLine('M-34-18q4-24 24-30', WHITE, 9), 0.6),
  ]);

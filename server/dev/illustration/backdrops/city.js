import {
  drawBricks,
  drawBuilding,
  drawHouse,
  drawLantern,
  drawNeonSign,
  drawSkyline,
  drawSprayPaint,
} from '../scenery/architecture.js';
import {
  drawBunting,
  drawCloud,
  drawRays,
  drawSky,
  drawStars,
  drawSun,
  getCyclicItem,
} from '../scenery/atmosphere.js';
import { drawFloor } from '../scenery/interior.js';
import { drawFoliage } from '../scenery/nature.js';
import { INK, WHITE } from '../svg/color.js';
import { drawProp } from '../svg/props.js';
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
  drawSymmetricGroup,
  drawUnlinedGroup,
} from '../svg/shapes.js';

const NEON_COLORS = ['#ff3d9e', '#22e6ff', '#ffd23f', '#8aff6b'];
const HOUSE_COLORS = ['#ffb38a', '#8fdcd0', '#ffe08a', '#f7a8c9', '#a8c4ff'];

const drawWaterTower = (placement, color) =>
  drawGroupAt(placement, [
    drawLine('M-56 0L-44-130M56 0L44-130M-52-20L46-120M52-20L-46-120', INK, 8),
    drawRect([-66, -270, 132, 144, 8], color),
    drawLine('M-66-230H66M-66-166H66', INK, 4),
    drawPath('M-80-268L0-330L80-268Z', color),
  ]);

const drawParapet = (color, mortarColor) => [
  drawRect([-10, 800, 1020, 220], color),
  drawBricks(mortarColor, 800),
  drawRect([-10, 776, 1020, 30], mortarColor),
];

const drawWetStreet = () => [
  drawGradient([0, 760, 1000, 240], ['#3a2270', '#120c33']),
  drawItems(44, (index, random) =>
    drawUnlinedGroup(
      drawLine(
        `M${random(-20, 960)} ${random(772, 1000)}h${random(30, 130)}`,
        getCyclicItem(NEON_COLORS, index % 2),
        random(3, 8),
      ),
      random(0.25, 0.7),
    ),
  ),
];

export const drawTown = () => [
  drawSky(['#38b6ff', '#c9f0ff']),
  drawCloud([200, 150]),
  drawCloud([790, 210, 0.8]),
  drawItems(5, (index) =>
    drawHouse(
      [[500, 280, 720, 40, 960][index], 750, [0.98, 1.2, 1.12, 1.5, 1.42][index]],
      HOUSE_COLORS[index],
      index % 2 ? '#5c7fd9' : '#e8604c',
    ),
  ),
  drawFloor('#f0d5b0', 750),
  drawBunting(20),
  drawFoliage([0, 930, 0.9], '#3fb55a'),
  drawFoliage([1000, 950, 0.9], '#3fb55a'),
];

export const drawCity = () => [
  drawSky(['#ffb81f', '#ffe45c', '#fff6dc']),
  drawRays([500, 560], '#e5322d', 0.42),
  drawGlow([500, 480, 400], '#fff6dc', 0.9),
  drawUnlinedGroup(drawSkyline(600, '#6fb8e6', '#fff6dc')),
  drawBuilding([-30, 200, 170], '#1d5fb8'),
  drawBuilding([120, 440, 120], '#2f7fd0'),
  drawBuilding([770, 470, 120], '#2f7fd0'),
  drawBuilding([870, 130, 170], '#1d5fb8'),
  drawParapet('#d9452f', '#8c2f2f'),
];

export const drawCitySky = () => [
  drawSky(['#1d7fd9', '#6fc9f5', '#fff6dc'], 1000),
  drawRays([500, 1000], WHITE, 0.2),
  drawCloud([150, 190, 1.2]),
  drawCloud([880, 400, 1.1]),
  drawUnlinedGroup(drawSkyline(770, '#8fb8e0', '#fff6dc')),
  drawSkyline(901, '#2f66b8'),
  drawWaterTower([90, 860, 0.8], '#d9452f'),
];

export const drawNeonAlley = () => [
  drawSky(['#0c0830', '#3a1a78', '#e0409a'], 760),
  drawSun([660, 130, 62], '#e6f6ff'),
  drawUnlinedGroup(drawSkyline(430, '#3a2280', '#7fe9ff')),
  drawGroupAt(
    [500, 0],
    drawSymmetricGroup([
      drawPath('M-520-20H-350L-170 330V780H-520Z', '#1e1450'),
      drawItems(12, (index) => {
        const [column, row] = [index % 3, Math.floor(index / 3)];
        return drawPath(
          `M${column * 100 - 470} ${130 + column * 90 + row * (150 - column * 22)}l54 ${44 - row * 10}v${64 - column * 8}l-54 ${row * 10 - 36}Z`,
          index % 4 ? '#35257a' : '#ffc46b',
        );
      }),
    ]),
  ),
  drawWetStreet(),
  drawLine('M130 30Q500 190 880 50M210 150Q520 260 800 140', '#0a0620', 4),
  drawNeonSign([30, 110, 92, 300], NEON_COLORS[0]),
  drawNeonSign([191, 310, 56, 180], NEON_COLORS[2]),
  drawNeonSign([872, 170, 92, 300], NEON_COLORS[1]),
  drawNeonSign([760, 360, 54, 170], NEON_COLORS[0]),
  drawLantern([80, 590, 1.1]),
  drawLantern([925, 630]),
];

export const drawRamenShop = () => [
  drawSky(['#1a1040', '#1e1450']),
  drawRect([130, 190, 740, 580], '#ffb35c'),
  drawGlow([500, 420, 420, 320], '#fff0b8', 0.9),
  drawRect([130, 440, 740, 14], '#7d3f2a'),
  [190, 280, 720, 810].map((x, index) =>
    drawProp(index % 2 ? 'sake' : 'steaming-bowl', [x, 400, 86]),
  ),
  drawItems(5, (index) => [
    drawRect([134 + index * 147, 170, 143, 130, 4], '#d92f54'),
    drawLine(`M${180 + index * 147} 240q13-18 26 0t26 0`, '#fff0dc', 7),
  ]),
  drawPath('M40 180L130 60H870L960 180Z', '#2a2266'),
  drawItems(15, (index) =>
    drawLine(`M${150 + index * 50} 62L${80 + index * 60} 178`, '#4a3fa0', 5),
  ),
  drawRect([130, 620, 740, 150], '#5a2a33'),
  drawRect([104, 596, 792, 30, 6], '#c9743f'),
  drawWetStreet(),
  drawLantern([66, 300, 1.25]),
  drawNeonSign([892, 240, 84, 280], NEON_COLORS[1]),
];

export const drawNightRooftop = () => [
  drawSky(['#0c0830', '#35208a', '#ff4fa3'], 800),
  drawStars(400),
  drawSun([700, 260, 150], '#e6f6ff'),
  drawUnlinedGroup(drawSkyline(560, '#4a2a94', '#ff9ed0')),
  drawProp('tokyo-tower', [450, 420, 460]),
  drawSkyline(701, '#1e1450', '#7fe9ff'),
  drawWaterTower([930, 790, 1.1], '#2f2470'),
  drawNeonSign([20, 500, 76, 240], NEON_COLORS[1]),
  drawParapet('#241a5c', '#120c33'),
];

export const drawStreetWall = () => [
  drawSky(['#4a2f8f', '#6f3fa8']),
  drawSprayPaint([500, 330, 1.9], '#ffd21f'),
  drawPath(createStarPath([500, 440, 470, 330], 11), '#ff5a2e'),
  drawPath(createStarPath([500, 440, 380, 280], 11), '#ffd21f'),
  drawLine('M770 120l-16-76l44 34l26-52l26 52l44-34l-16 76Z', WHITE, 11),
  drawLine('M40 470q50-90 60-10t50-40M850 640q40-80 60-20t70-50l-30-4m30 4l-2 32', '#12e3ff', 13),
  drawRect([-10, 880, 1020, 140], '#5a5a73'),
  drawProp('radio', [900, 830, 200]),
  drawEllipse([110, 940, 80, 14], '#ff2e93'),
];

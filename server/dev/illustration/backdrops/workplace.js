import { drawBuilding, drawLantern, drawSkyline } from '../scenery/architecture.js';
import {
  drawBunting,
  drawCloud,
  drawRays,
  drawSky,
  drawStars,
  drawStringLights,
  drawSun,
  getCyclicItem,
  PARTY_COLORS,
} from '../scenery/atmosphere.js';
import {
  drawBookshelf,
  drawCabinets,
  drawClock,
  drawCoffeeMachine,
  drawDesk,
  drawFloor,
  drawHouseplant,
  drawPendantLamp,
  drawRoom,
  drawWindow,
} from '../scenery/interior.js';
import { drawFoliage, drawHills, drawTree } from '../scenery/nature.js';
import { WHITE } from '../svg/color.js';
import { drawProp } from '../svg/props.js';
import {
  drawEllipse,
  drawGlow,
  drawLine,
  drawPath,
  drawRect,
  drawItems,
  drawUnlinedGroup,
} from '../svg/shapes.js';

const drawOfficeWithView = (wallColor, view) => [
  drawRoom(wallColor, '#8f9fc4'),
  drawWindow([210, 130, 580, 400], view),
  drawClock([95, 170]),
  drawBookshelf([925, 260, 0.85]),
  drawPendantLamp([330, 20], '#ffc94d'),
  drawPendantLamp([670, 20], '#ffc94d'),
  drawDesk([90, 800]),
  drawHouseplant([920, 830, 1.3]),
];

export const drawOffice = () =>
  drawOfficeWithView('#8fd6c4', [
    drawSky(['#5cc4ff', '#e2f8ff']),
    drawCloud([600, 210, 0.6]),
    drawSkyline(390, '#7fa6d9', '#e2f8ff'),
  ]);

export const drawEveningOffice = () => [
  drawOfficeWithView('#ffc49b', [
    drawSky(['#8a5bd6', '#ff7f8e', '#ffd98a'], 480),
    drawSun([520, 330, 60]),
    drawSkyline(421, '#7a4f9e'),
  ]),
  drawBunting(0),
];

export const drawBreakRoom = () => [
  drawRoom('#ffd66b', '#7fb5c9'),
  drawRect([60, 120, 400, 280, 8], '#8a94ab'),
  drawRect([74, 134, 372, 252], WHITE),
  drawLine('M110 160V356H410', '#39405c', 5),
  drawLine('M124 200l70 40l54-44l70 110l40-20l44 56', '#e8483c', 9),
  drawItems(3, (index) => drawRect([496, 150 + index * 76, 58, 58, 3], PARTY_COLORS[index * 2])),
  drawClock([660, 110, 0.9]),
  drawCabinets([620, 610, 3, 190], '#5c8fd9'),
  drawRect([604, 584, 420, 28, 6], '#fff6e5'),
  drawCoffeeMachine([850, 584, 1.05]),
  drawHouseplant([50, 850, 1.2]),
];

export const drawForecourt = () => [
  drawSky(['#6a4fd0', '#ff7f9e', '#ffd98a']),
  drawRays([560, 600], '#fff3b0', 0.16),
  drawSun([560, 560, 130], '#fff0a8'),
  drawCloud([760, 200, 0.9], '#ffd0d6'),
  drawUnlinedGroup(drawSkyline(630, '#b565a5', '#ffd98a')),
  drawFloor('#f0a88a', 740),
  drawBuilding([-40, 110, 220], '#4f5fb5'),
  drawRect([-10, 620, 220, 34, 6], '#ff7a59'),
  drawTree([960, 820, 1.5], '#3f9e7a'),
  drawStringLights(20),
  drawFoliage([60, 960, 1.2], '#2f8a6b'),
];

export const drawSchool = () => [
  drawSky(['#3d9bff', '#aee0ff', '#ffe6f2']),
  drawCloud([700, 240, 1.5]),
  drawCloud([250, 300, 1.1]),
  drawRect([90, 400, 820, 330], '#fff0e0'),
  drawRect([76, 384, 848, 22], '#7f93c9'),
  drawItems(30, (index) =>
    drawRect([116 + (index % 10) * 78, 436 + Math.floor(index / 10) * 90, 62, 54], '#8fcdf5'),
  ),
  drawRect([420, 230, 160, 500], '#ffe2cc'),
  drawPath('M400 232L500 150L600 232Z', '#7f93c9'),
  drawClock([500, 310, 0.85]),
  drawHills(720, '#9ddc8a', 10),
  drawPath('M420 720H580L900 1020H100Z', '#f7dfe0'),
  drawTree([30, 860, 1.8], '#ffa8cb'),
  drawTree([980, 860, 1.9], '#ffb8d5'),
  drawFoliage([130, 20, 1.4], '#ffc2dc'),
  drawFoliage([900, -10, 1.2], '#ff9cc4'),
];

export const drawSchoolRoof = () => [
  drawSky(['#4a4fc9', '#d97fd0', '#ffb38a', '#fff0b8']),
  drawSun([760, 540, 70]),
  drawCloud([200, 220, 1.7], '#ffd0e0'),
  drawCloud([820, 330, 1.1], '#ffdcd0'),
  drawUnlinedGroup(drawSkyline(690, '#a56fbf', '#ffe2b0')),
  drawFloor('#d9b0cf', 790),
  drawItems(21, (index) => drawRect([index * 50 - 4, 600, 8, 190], '#5a4a8f')),
  drawRect([-10, 590, 1020, 16], '#6f5ca8'),
  drawFoliage([1000, 90, 1.3], '#ffa8cb'),
];

export const drawFestival = () => [
  drawSky(['#14104a', '#4a2a8f', '#d9548f']),
  drawStars(),
  [
    [190, 300, '#ffd23f'],
    [820, 250, '#5ff2e0'],
  ].map(([x, y, color]) => [
    drawGlow([x, y, 190], color, 0.45),
    drawItems(20, (index) => {
      const [sine, cosine] = [Math.sin(index * 0.314), Math.cos(index * 0.314)];
      return drawLine(
        `M${x + sine * (index % 2 ? 40 : 70)} ${y + cosine * (index % 2 ? 40 : 70)}l${sine * 60} ${cosine * 60}`,
        color,
        5,
      );
    }),
  ]),
  drawUnlinedGroup(
    drawItems(16, (index, random) => [
      drawEllipse([index * 66, random(670, 700), 28], '#2a1a5e'),
      drawEllipse([index * 66, 780, 48, 76], '#2a1a5e'),
      drawLine(
        `M${index * 66 + 30} 650l${random(-14, 14)} -44`,
        getCyclicItem(PARTY_COLORS, index),
        8,
      ),
    ]),
  ),
  drawFloor('#c97a54', 790),
  drawLine('M0 20Q500 140 1000 20'),
  drawItems(6, (index) => drawLantern([80 + index * 168, 84 + Math.sin(index * 0.63) * 42, 0.85])),
  drawProp('drum', [70, 800, 190]),
];

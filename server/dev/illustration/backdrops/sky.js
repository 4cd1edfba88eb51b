import {
  drawCloud,
  drawSky,
  drawStars,
  drawSun,
  getCyclicItem,
  PARTY_COLORS,
} from '../scenery/atmosphere.js';
import { drawFloor } from '../scenery/interior.js';
import { drawHills } from '../scenery/nature.js';
import { drawProp } from '../svg/props.js';
import {
  createEllipsePath,
  createStarPath,
  drawGroupAt,
  drawClippedGroup,
  drawEllipse,
  drawGlow,
  drawLine,
  drawPath,
  drawRect,
  drawItems,
} from '../svg/shapes.js';

const drawNebula = () => [
  drawSky(['#0a0a33', '#241466', '#4a1f8f'], 1000),
  drawGlow([180, 300, 460, 320], '#ff4fb0', 0.5),
  drawGlow([820, 560, 460, 360], '#22c4ff', 0.5),
  drawStars(1000),
];

const drawCrystals = (placement, color) =>
  drawGroupAt(
    placement,
    [
      [-34, 0.65],
      [30, 0.75],
      [0, 1],
    ].map(([angle, scale]) =>
      drawGroupAt(
        [0, 0, scale, angle],
        [drawPath('M-26 0L-42-190L0-260L42-190L26 0Z', color), drawLine('M0-250V0', '#e6fffb', 4)],
      ),
    ),
  );

export const drawCloudscape = () => [
  drawSky(['#2a2a7a', '#5a5fc4', '#c9a8e6'], 900),
  drawStars(700),
  drawSun([790, 210, 140], '#ffe9a0'),
  drawLine('M712 200q24 24 48 0M812 200q24 24 48 0M760 262q26 22 52 0', '#8a5a3c', 6),
  [700, 872].map((x) => drawGlow([x, 244, 34], '#ff8a8a', 0.9)),
  [
    [90, 250],
    [220, 130],
    [370, 90],
  ].map(([x, y]) => [
    drawLine(`M${x} 0V${y}`, '#e6dcff', 2),
    drawGlow([x, y, 80], '#ffe9a0', 0.6),
    drawPath(createStarPath([x, y, 36, 18]), '#ffdf70'),
  ]),
  drawCloud([900, 370, 1.1], '#e6dcff'),
  drawCloud([90, 600, 1.3], '#cfc4f5'),
  drawProp('ewe', [100, 480, -150, -8]),
  drawCloud([880, 740, 2], '#dcd0fa'),
  drawCloud([200, 900, 2.6], '#f0e9ff'),
  drawCloud([760, 990, 2.8], '#fffaff'),
];

export const drawSpace = () => [
  drawNebula(),
  drawProp('ringed-planet', [840, 170, 300]),
  drawProp('comet', [150, 120, 140]),
  drawGlow([300, 1350, 900, 760], '#7fe0ff', 1),
  drawProp('globe-showing-americas', [280, 1380, 1350, 20]),
  drawProp('rock', [930, 640, 130, 30]),
  drawProp('rock', [60, 470, 90, -20]),
];

export const drawCockpit = () => [
  drawSky(['#aebbe0', '#dfe6f7']),
  drawLine('M0 130H1000M0 420H1000M110 0V760M890 0V760', '#8a96c4', 5),
  drawEllipse([500, 360, 400, 340], '#ff7a45'),
  drawEllipse([500, 360, 372, 312], '#f2f5ff'),
  drawClippedGroup(createEllipsePath([500, 360, 350, 290]), [
    drawNebula(),
    drawProp('globe-showing-europe-africa', [690, 240, 250]),
  ]),
  drawFloor('#5a64a0', 800),
  drawPath('M-20 640L60 600H940L1020 640V810H-20Z', '#3f4785'),
  drawItems(26, (index) =>
    drawRect(
      [20 + (index % 13) * 76, 660 + Math.floor(index / 13) * 62, 50, 34, 12],
      getCyclicItem(PARTY_COLORS, index),
    ),
  ),
  [56, 944].map((x) => [drawSun([x, 200, 16], '#5fffd0'), drawSun([x, 270, 16], '#ffd23f')]),
];

export const drawAlienPlanet = () => [
  drawSky(['#14104a', '#5a2aa8', '#ff7fb5']),
  drawStars(),
  drawProp('ringed-planet', [200, 170, 320]),
  drawSun([800, 130, 44], '#b5fff0'),
  drawPath(
    'M-20 700L60 470L130 600L210 520L300 680L700 670L790 480L860 590L940 420L1020 700Z',
    '#7a3fc4',
  ),
  drawHills(670, '#a55fe6', 50),
  drawHills(800, '#8440d0', 60),
  [
    [250, 740, 70],
    [760, 900, 110],
    [330, 950, 90],
  ].map(([x, y, radius]) => [
    drawEllipse([x, y, radius, radius * 0.26], '#bd85f5'),
    drawEllipse([x, y + 3, radius * 0.8, radius * 0.17], '#5a2a9e'),
  ]),
  drawCrystals([50, 900, 1.2], '#3fe6d0'),
  drawCrystals([960, 800, 0.9], '#ff7fd0'),
];

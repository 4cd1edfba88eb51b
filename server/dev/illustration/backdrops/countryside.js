import { drawSkyline } from '../scenery/architecture.js';
import { drawCloud, drawSky, drawStars, drawSun } from '../scenery/atmosphere.js';
import {
  drawFoliage,
  drawHills,
  drawMeadowDetails,
  drawMountain,
  drawPine,
  drawPineRow,
  drawTrail,
  drawTree,
} from '../scenery/nature.js';
import { WHITE } from '../svg/color.js';
import { drawProp } from '../svg/props.js';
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

const drawFountain = (placement) =>
  drawGroupAt(placement, [
    drawLine(
      'M0-150q-50-90-84 60M0-150q50-90 84 60M0-150q-20-110-44-10M0-150q20-110 44-10',
      '#d9f6ff',
      8,
    ),
    drawPath('M-12-150h24l10 130h-44Z', '#d9d2e6'),
    drawPath('M-62-120H62Q50-84 0-84T-62-120Z', '#ece7f5'),
    drawPath('M-120-36H120L104 10H-104Z', '#ece7f5'),
  ]);

const drawSignpost = (placement) =>
  drawGroupAt(placement, [
    drawRect([-10, -380, 20, 380], '#8a5a3c'),
    drawPath('M-60-366L70-380L104-356L76-326L-56-314Z', '#ffd23f'),
    drawPath('M64-296L-70-304L-102-278L-72-252L62-246Z', '#ff7a59'),
    drawPath('M-54-236L66-214L92-182L58-164L-62-186Z', '#fff6e5'),
  ]);

export const drawPark = () => [
  drawSky(['#38b6ff', '#a5e6ff', '#fff6d6']),
  drawSun([700, 130, 56]),
  drawCloud([400, 130, 0.8]),
  drawUnlinedGroup(drawSkyline(400, '#a3cdf0', '#dff3ff')),
  drawItems(7, (index, random) => drawFoliage([index * 165, random(530, 570), 0.75], '#4fbf7a')),
  drawHills(620, '#92dd5c', 30),
  drawEllipse([760, 690, 300, 52], '#5ccdf5'),
  drawFountain([840, 680, 0.95]),
  drawHills(770, '#6cc94a', 40),
  drawMeadowDetails(790, '#3c9a3f'),
  drawTree([10, 800, 1.8], '#3fb55a'),
  drawFoliage([990, 40, 1.2], '#2f9e55'),
  drawFoliage([980, 980, 1], '#238a52'),
];

export const drawMountains = () => [
  drawSky(['#2f9df4', '#a9e4ff', '#fff1cf']),
  drawSun([830, 130, 60]),
  drawCloud([170, 130, 0.9]),
  drawUnlinedGroup([drawMountain([120, 250], '#a5b4ee'), drawMountain([900, 260], '#a5b4ee')]),
  drawMountain([520, 130, 1.35], '#7f86dc'),
  drawCloud([800, 350, 0.7]),
  drawUnlinedGroup(drawPineRow(670, '#3d9c9a')),
  drawHills(650, '#9adf66', 50),
  drawHills(780, '#6cc653'),
  drawMeadowDetails(800, '#3c9a3f'),
  drawTrail(660, '#f7dba0'),
  drawPine([50, 900, 2], '#1f8a63'),
  drawPine([960, 860, 1.6], '#239a6b'),
];

export const drawForest = () => [
  drawSky(['#1e7f7a', '#7fd6a4', '#f0f7b8']),
  drawGlow([560, 330, 420], '#fffbd0', 0.9),
  drawUnlinedGroup(
    drawItems(11, (index, random) => drawRect([index * 96, 0, random(20, 42), 760], '#4fae92')),
    0.7,
  ),
  drawUnlinedGroup(drawPineRow(750, '#3a9c80', 0.9)),
  drawHills(710, '#6fc25c', 40),
  drawMeadowDetails(800, '#2f8a48'),
  drawTrail(720, '#e0c088'),
  drawPath('M-20 0H130Q96 500 150 820L220 890H-20Z', '#6b4535'),
  drawPath('M1020 0H880Q920 460 870 790L810 850H1020Z', '#7d523a'),
  drawLine(
    'M50 240q14 120 0 260M86 560q-8 120 14 220M950 200q-12 130 0 240M930 540q6 90-10 190',
    '#4a2c28',
    5,
  ),
  drawItems(6, (index, random) => drawFoliage([index * 200, random(-10, 50), 1.1], '#1f8a5b')),
  drawProp('mushroom', [860, 840, 110]),
  drawFoliage([30, 970, 1.1], '#1a7a55'),
  drawFoliage([990, 1000, 1], '#1a7a55'),
];

export const drawCampsite = () => [
  drawSky(['#120f45', '#3b2a8c', '#c9609a']),
  drawStars(),
  drawSun([820, 150, 62], '#fff6d6'),
  drawUnlinedGroup([drawMountain([200, 330], '#4a3a9c'), drawMountain([720, 360], '#43348f')]),
  drawUnlinedGroup(drawPineRow(745, '#211e63', 0.6)),
  drawHills(730, '#23506b', 30),
  drawPath('M-40 800L120 520L330 800Z', '#ff8a3d'),
  drawPath('M50 800L120 560L190 800Z', '#ffe08a'),
  drawPine([960, 860, 1.9], '#153a55'),
  drawGlow([500, 900, 560, 300], '#ffb347', 0.75),
  drawItems(14, (_, random) => drawSun([random(0, 1000), random(500, 900), 4], '#eaff8a')),
];

export const drawCountryRoad = () => [
  drawSky(['#5aa7dd', '#c4e2e6', '#ffe2a3'], 520),
  drawSun([220, 330, 54]),
  drawCloud([720, 140, 1.3]),
  drawCloud([200, 110, 0.8]),
  drawUnlinedGroup(drawHills(450, '#8fa9c4', 110)),
  drawHills(530, '#b4c465', 90),
  [700, 750, 790].map((x) => drawEllipse([x, 455, 15, 58], '#3f6b45')),
  drawHills(620, '#e8bd52', 80),
  drawHills(760, '#7aa845', 80),
  drawMeadowDetails(790, '#4d7d35'),
  drawTrail(590, '#d9c3a0'),
  drawProp('cow', [110, 600, -170]),
  drawSignpost([900, 760, 1.1]),
];

export const drawSeaCliff = () => [
  drawSky(['#141a52', '#4a3f95', '#e2788a', '#ffc27a'], 620),
  drawStars(420),
  drawLine('M640 70L820 150', WHITE, 3),
  drawUnlinedGroup(drawRect([0, 620, 1000, 380], '#33478f')),
  drawItems(30, (_, random) =>
    drawLine(`M${random(0, 950)} ${random(630, 800)}h${random(30, 90)}`, '#f5a98c', 4),
  ),
  drawPath('M740 680L800 560L1020 520V720Z', '#2d2a5e'),
  drawUnlinedGroup(drawPath('M900 350L380 250V400Z', '#fff3b0'), 0.22),
  drawPath('M868 550L882 370H918L932 546Z', '#f5e9dc'),
  drawPath('M876 450L879 410H921L924 450ZM874 336L900 308L926 336Z', '#d9534a'),
  drawSun([900, 352, 17]),
  drawHills(800, '#34584f', 90),
  drawMeadowDetails(830, '#5c8a5c'),
];

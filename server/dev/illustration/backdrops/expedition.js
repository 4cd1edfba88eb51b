import { drawCloud, drawRays, drawSky } from '../scenery/atmosphere.js';
import {
  drawFoliage,
  drawHills,
  drawLeaf,
  drawLeafCluster,
  drawMeadowDetails,
  drawMountain,
  drawPalm,
  drawPine,
  drawPineRow,
  drawTrail,
  drawWater,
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

const drawJungleFrame = () => [
  drawLine('M180 0Q200 200 330 0M700 0Q790 260 900 0M250 0q-20 140 10 260', '#2a7a3f', 9),
  drawLeafCluster([-10, -20, 1.15, 135], '#17804f'),
  drawLeafCluster([1010, -20, 1.15, 225], '#1f9457'),
  drawLeafCluster([-10, 1030, 1.2, 30], '#17804f'),
  drawLeafCluster([1010, 1030, 1.2, -30], '#126e4a'),
  drawProp('hibiscus', [60, 900, 110]),
];

export const drawJungle = () => [
  drawSky(['#2fc4d6', '#c9f7d6', '#fff6b8']),
  drawUnlinedGroup([
    drawHills(330, '#7fd6b5', 160),
    drawPalm([200, 520, 0.7], '#4fb89a'),
    drawPalm([760, 500, 0.6], '#4fb89a'),
  ]),
  drawPath('M300 760L350 270L440 240H600L690 280L740 760Z', '#7a8fa3'),
  drawPath('M440 240H600L630 760H410Z', '#8fe6ff'),
  drawLine('M470 270v150M520 250v260M572 300v190M490 500v170M590 540v150', WHITE, 7),
  drawFoliage([340, 270, 0.6], '#3fb55a'),
  drawFoliage([700, 280, 0.65], '#3fb55a'),
  drawWater(700, ['#5cd9e6', '#1f8fb5']),
  drawCloud([520, 700, 1.2]),
  drawFoliage([110, 600, 1.4], '#2fa35c'),
  drawFoliage([900, 620, 1.4], '#2fa35c'),
  drawLine('M0 640Q500 860 1000 640', '#7d4e35', 10),
  drawItems(13, (index) => {
    const sag = 440 * (index / 12) * (1 - index / 12);
    return [
      drawLine(`M${index * 83.3} ${640 + sag}v170`, '#7d4e35', 5),
      drawGroupAt(
        [index * 83.3, 820 + sag, 1, 20 - index * 3.3],
        drawRect([-36, -22, 72, 70, 6], '#d9a05c'),
      ),
    ];
  }),
  drawJungleFrame(),
];

export const drawTemple = () => [
  drawSky(['#ff9a4d', '#ffd96b', '#fff6c9']),
  drawRays([500, 260], WHITE, 0.25),
  drawUnlinedGroup(
    drawItems(7, (index, random) => drawFoliage([index * 170, random(470, 560), 1], '#7fc46b')),
  ),
  drawItems(5, (index) => [
    drawRect([350 - index * 62, 260 + index * 96, 300 + index * 124, 98], '#b5a888'),
    drawRect([338 - index * 62, 252 + index * 96, 324 + index * 124, 22, 4], '#d6caa5'),
    drawLeaf([360 - index * 62, 256 + index * 96, 0.3, 190], '#3fa35c'),
    drawLeaf([620 + index * 58, 256 + index * 96, 0.36, 165], '#3fa35c'),
  ]),
  drawRect([410, 130, 180, 124], '#c4b794'),
  drawRect([392, 108, 216, 28, 4], '#d6caa5'),
  drawRect([466, 166, 68, 88], '#3a2a33'),
  drawPath('M450 254H550L610 744H390Z', '#e6dbb8'),
  drawItems(15, (index) =>
    drawLine(`M${446 - index * 3.8} ${284 + index * 31}h${108 + index * 7.6}`, '#94866b', 3),
  ),
  drawHills(745, '#5cb54f', 16),
  drawPalm([30, 820, 1.15], '#1f9457'),
  drawJungleFrame(),
];

export const drawBeach = () => [
  drawUnlinedGroup([
    ['#e8604c', '#f07f5a', '#f59e6b', '#f7bd7a', '#fdd9a0'].map((color, index) =>
      drawRect([0, index * 120, 1000, 130], color),
    ),
    drawEllipse([520, 470, 250], '#f2b134'),
    drawEllipse([520, 470, 190], '#fdeccb'),
  ]),
  drawCloud([820, 190, 0.8], '#fdeccb'),
  drawLine('M300 130q20-20 36 4q16-24 36-4M400 80q14-14 26 3q12-17 26-3', '#12404f', 5),
  drawPath('M700 590L820 470L900 500L1020 420V590Z', '#8c3f45'),
  drawWater(580, ['#1b7f86', '#6cc0b3']),
  drawProp('sailboat', [190, 550, 120]),
  drawUnlinedGroup(drawHills(760, '#fffaf0', 50)),
  drawHills(790, '#f7d08a', 44),
  drawPalm([10, 900, 1.6], '#12605a'),
  drawProp('umbrella-on-ground', [910, 740, 280]),
];

export const drawCottage = () => [
  drawSky(['#3d7ff0', '#8fd6ff', '#ffe9c9']),
  drawCloud([170, 140, 1.1]),
  drawMountain([400, 170], '#8a7fe0'),
  drawMountain([760, 90, 1.3], '#6f66cf'),
  drawProp('castle', [120, 440, 240]),
  drawUnlinedGroup(drawPineRow(685, '#2a8f80', 0.5)),
  drawHills(650, '#7fd94f', 40),
  drawRect([730, 540, 290, 210], '#fff0d0'),
  drawLine('M740 540V750M860 540V750M740 620H1000', '#7d4e35', 10),
  drawPath('M686 560Q730 390 800 370H1020V560Z', '#e8a93f'),
  drawPath('M764 750V680a36 36 0 0 1 72 0V750Z', '#a8452f'),
  drawRect([896, 640, 64, 60], '#ffd23f'),
  drawHills(790, '#54b83f', 40),
  drawMeadowDetails(800, '#2f8a3f'),
  drawTrail(760, '#f0cf8a'),
  drawProp('mushroom', [70, 860, 150]),
];

export const drawStormPeak = () => [
  drawSky(['#1c1450', '#5a3fb5', '#ff9a8a'], 860),
  drawGlow([800, 260, 300], '#fff3b0', 0.5),
  drawPath('M820 90L750 270H806L740 450L890 220H826L880 90Z', '#fff08a'),
  drawCloud([840, 80, 1.7], '#5f54a8'),
  drawCloud([160, 110, 1.6], '#4f4594'),
  drawUnlinedGroup([
    drawMountain([140, 400, 1.2], '#6a54b8'),
    drawMountain([860, 480, 1.1], '#6a54b8'),
  ]),
  drawHills(800, '#8f74c9', 40),
  drawCloud([120, 800, 2], '#e6c4e6'),
  drawCloud([880, 820, 2], '#e6c4e6'),
  drawPath('M60 1020L190 860L330 830H700L830 880L940 1020Z', '#4a3f7a'),
  drawPine([850, 930, 0.7], '#1f5a66'),
];

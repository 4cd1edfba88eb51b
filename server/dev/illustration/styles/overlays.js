// Marks that a style adds over any backdrop, behind the subjects.
import { drawBricks, drawSprayPaint } from '../scenery/architecture.js';
import { drawRain, drawSparkle, drawSpeedLines } from '../scenery/atmosphere.js';
import { INK, WHITE } from '../svg/color.js';
import {
  drawGroupAt,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawItems,
  drawUnlinedGroup,
} from '../svg/shapes.js';

export const drawAnimeOverlay = () => [
  drawGlow([860, 60, 460], '#fff2f8', 0.5),
  drawUnlinedGroup(drawPath('M900-20L120 1000H330ZM920-20L520 1000H640Z', WHITE), 0.13),
  drawUnlinedGroup(
    drawItems(46, (index, random) =>
      drawGroupAt(
        [random(0, 1000), random(0, 1000), random(0.5, 1.4), random(0, 360)],
        drawPath(
          'M0 16C-16 2-11-12-4-16L0-10L4-16C11-12 16 2 0 16Z',
          index % 2 ? '#ffc2dc' : '#ffeaf3',
        ),
      ),
    ),
  ),
  drawItems(7, (_, random) => drawSparkle([random(0, 1000), random(0, 600), 24], WHITE)),
];

export const drawBokehOverlay = () => [
  drawUnlinedGroup(drawRect([0, 0, 1000, 1000], '#0c1410'), 0.1),
  drawGlow([120, 120, 560], '#ffe2a0', 0.6),
  drawItems(34, (_, random) =>
    drawUnlinedGroup(
      drawEllipse([random(0, 1000), random(0, 620), random(14, 44)], '#fff1c9'),
      random(0.1, 0.42),
    ),
  ),
];

export const drawMangaOverlay = () => [drawSpeedLines(INK, 340)];

export const drawStreetsOverlay = () => [
  drawSprayPaint([90, 130, 0.9], '#ff2e93'),
  drawSprayPaint([930, 300, 0.75], '#d9ff1f'),
  drawSprayPaint([30, 720, 0.55], '#12e3ff'),
  drawUnlinedGroup(drawBricks(INK), 0.3),
];

export const drawNoirOverlay = () => [
  drawGlow([0, 560, 420, 620], '#ff2e93', 0.35),
  drawGlow([1000, 460, 420, 620], '#12e3ff', 0.3),
  drawRain(),
];

// Front views in canvas units, centered on x = 0. A scene draws the passengers between the
// interior and the body.
import { darkenColor, INK, lightenColor, WHITE } from '../svg/color.js';
import {
  drawGroupAt,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawItems,
  drawSolidShape,
  drawSymmetricGroup,
} from '../svg/shapes.js';

const drawHeadlight = (x, y) => [
  drawEllipse([x, y, 54], '#e6ebf2'),
  drawEllipse([x, y, 39], '#fff0a8'),
];

export const drawConvertible = (placement, color) =>
  drawGroupAt(placement, [
    drawSymmetricGroup([
      drawRect([270, 200, 100, 150, 30], '#2b2438'),
      drawEllipse([396, -30, 34, 24], '#e6ebf2'),
    ]),
    drawLine('M-350 10L-320-70H320L350 10', '#e6ebf2', 12),
    drawSolidShape('M-350 0H350Q410 60 410 250H-410Q-410 60-350 0Z', color, { depth: 26 }),
    drawSolidShape('M-220 0H220Q230 140 150 170H-150Q-230 140-220 0Z', lightenColor(color, 0.14)),
    drawSymmetricGroup(drawHeadlight(300, 130)),
    drawRect([-150, 160, 300, 76, 32], '#3a3348'),
    drawItems(9, (index) => drawLine(`M${index * 28 - 112} 170v56`, '#e6ebf2', 6)),
    drawRect([-430, 240, 860, 40, 20], '#e6ebf2'),
  ]);

export const drawCamperInterior = (placement) =>
  drawGroupAt(placement, drawRect([-370, -320, 740, 340, 60], '#12404f'));

export const drawCamperBody = (placement) =>
  drawGroupAt(placement, [
    drawSymmetricGroup([
      drawRect([250, 300, 110, 140, 30], '#12303a'),
      drawEllipse([426, -70, 26, 42], '#fdeccb'),
    ]),
    drawRect([-300, -460, 250, 100, 14], '#f2b134'),
    drawRect([-36, -490, 170, 130, 14], '#8c3f45'),
    drawLine('M-240-460v100M-110-460v100M50-490v130', '#fdeccb', 12),
    drawPath(
      'M-390 10V-260Q-390-370-270-370H270Q390-370 390-260V10ZM-350-10H350V-250Q350-306 290-306H-290Q-350-306-350-250Z',
      '#fdeccb',
    ),
    drawSolidShape('M-394 0H394V330H-394Z', '#e8604c', { depth: 26 }),
    drawPath('M-394 0H394Q120 40 0 300Q-120 40-394 0Z', '#fdeccb'),
    drawEllipse([0, 110, 46], '#1b7f86'),
    drawSymmetricGroup(drawHeadlight(270, 190)),
    drawRect([-420, 310, 840, 46, 23], '#fdeccb'),
  ]);

export const drawHeadboard = (placement) =>
  drawGroupAt(placement, [
    drawPath('M-340 40V-210Q0-380 340-210V40Z', '#c98f5c'),
    drawSymmetricGroup([
      drawRect([326, -270, 36, 330, 14], '#b57a4a'),
      drawEllipse([344, -284, 28], '#ffdb5c'),
      drawRect([16, -180, 290, 200, 64], '#fffaf0'),
    ]),
  ]);

export const drawQuilt = (placement) =>
  drawGroupAt(placement, [
    drawSolidShape('M-350 0Q0-40 350 0Q430 150 450 330Q0 400-450 330Q-430 150-350 0Z', '#7fb8ee', {
      depth: 26,
      markings: drawItems(32, (index) =>
        drawRect(
          [(index % 8) * 116 - 464, Math.floor(index / 8) * 104, 108, 96, 10],
          ['#ffd98a', '#f7a8c4', '#9fd0f7'][index % 3],
        ),
      ),
    }),
    drawSolidShape('M-356-10Q0-54 356-10L384 56Q0 14-384 56Z', '#fffaf0'),
  ]);

export const drawRocket = (placement) =>
  drawGroupAt(placement, [
    drawPath('M-60 190Q-70 320 0 420Q70 320 60 190Z', '#ff9a2e'),
    drawPath('M-30 190Q-34 280 0 330Q34 280 30 190Z', '#fff0a8'),
    drawSymmetricGroup(drawSolidShape('M80 40Q190 110 170 250L70 180Z', '#f0453f')),
    drawSolidShape('M0-260C130-150 130 80 72 200H-72C-130 80-130-150 0-260Z', '#f2f5ff', {
      depth: 24,
      markings: drawRect([-120, -270, 240, 130], '#f0453f'),
    }),
    drawEllipse([0, -40, 56], darkenColor('#c3cddc')),
    drawEllipse([0, -40, 42], '#3fc4ff'),
    drawLine('M-24-48q6-18 24-20', WHITE, 7),
    drawLine('M-70 150H70', INK, 3),
  ]);

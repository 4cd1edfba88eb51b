import { darkenColor, INK, lightenColor, WHITE } from '../svg/color.js';
import {
  createStarPath,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawItems,
  drawSolidShape,
  drawSymmetricGroup,
  drawUnlinedGroup,
} from '../svg/shapes.js';

const TORSO =
  'M-34 150Q-70 154-88 172Q-100 190-92 260Q-84 340-92 436Q0 458 92 436Q84 340 92 260Q100 190 88 172Q70 154 34 150Z';

const drawCollar = (color) => drawSymmetricGroup(drawPath('M0 190L34 144L58 160L36 210Z', color));
const drawTie = (color) => drawPath('M-13 186H13L8 208L22 310L0 336L-22 310L-8 208Z', color);
const drawLapels = (color) =>
  drawSymmetricGroup(drawPath('M34 146L74 164L62 212L76 226L26 310Z', color));

// `pattern` is clipped to the torso, and `trim` lies over it.
const OUTFITS = {
  tee: ({ accentColor }) => ({ pattern: drawPath(createStarPath([0, 280, 44, 21]), accentColor) }),
  stripes: ({ accentColor }) => ({
    pattern: drawItems(6, (index) =>
      drawLine(`M-110 ${206 + index * 44}q110 20 220 0`, accentColor, 17),
    ),
  }),
  pajamas: ({ accentColor }) => ({
    pattern: drawItems(15, (index) =>
      drawPath(
        createStarPath([
          (index % 4) * 50 - 80 + (Math.floor(index / 4) % 2) * 24,
          226 + Math.floor(index / 4) * 56,
          14,
          7,
        ]),
        accentColor,
      ),
    ),
    trim: drawCollar(accentColor),
  }),
  jacket: ({ topColor, accentColor }) => ({
    trim: [
      drawPath('M-32 164Q0 196 32 164L30 446H-30Z', accentColor),
      drawLapels(lightenColor(topColor, 0.14)),
      drawLine('M-74 370h26M48 370h26', darkenColor(topColor, 0.4)),
    ],
  }),
  hoodie: ({ topColor, accentColor }) => ({
    trim: [
      drawPath('M-44 350H44L62 412H-62Z', darkenColor(topColor, 0.08)),
      drawLine('M-20 200v70M20 200v56', accentColor, 6),
      drawSymmetricGroup(
        drawPath('M0 190Q30 176 38 136Q84 140 78 176Q56 210 0 204Z', lightenColor(topColor, 0.14)),
      ),
    ],
  }),
  tie: ({ accentColor }) => ({ trim: [drawTie(accentColor), drawCollar(WHITE)] }),
  suit: ({ topColor, accentColor }) => ({
    trim: [
      drawPath('M-36 160L0 186L36 160L26 310L0 350L-26 310Z', WHITE),
      drawTie(accentColor),
      drawLapels(lightenColor(topColor, 0.14)),
      drawCollar(WHITE),
      drawLine('M0 350v96', darkenColor(topColor, 0.45)),
    ],
  }),
  sailor: ({ accentColor }) => ({
    trim: [
      drawSymmetricGroup([
        drawPath('M34 146L100 176L84 216L0 262V200Z', '#2f3f8f'),
        drawLine('M88 184L76 206L16 240', WHITE, 4),
        drawPath('M0 258L50 240L46 286ZM0 258L34 330L10 324Z', accentColor),
      ]),
      drawEllipse([0, 260, 12], accentColor),
    ],
  }),
  hero: ({ accentColor }) => ({
    trim: [
      drawEllipse([0, 268, 56], accentColor),
      drawPath('M12 224L-28 276H-4L-12 314L28 258H4Z', '#e5322d'),
      drawRect([-92, 406, 184, 32, 6], accentColor),
    ],
  }),
  spacesuit: ({ accentColor }) => ({
    trim: [
      drawRect([-54, 236, 108, 84, 16], '#4a5494'),
      ['#5fffd0', '#ffd23f', '#ff5a7f'].map((color, index) =>
        drawEllipse([index * 30 - 30, 264, 10], color),
      ),
      drawLine('M-32 296h64', WHITE, 7),
      drawRect([-92, 400, 184, 34, 10], accentColor),
    ],
  }),
  explorer: ({ topColor, accentColor }) => ({
    trim: [
      drawSymmetricGroup([
        drawRect([20, 268, 46, 52, 7], darkenColor(topColor, 0.1)),
        drawPath('M58 156L80 166Q72 260 88 340L70 346Q54 250 58 156Z', '#7d4e35'),
      ]),
      drawLine('M0 230V446', INK, 2.5),
      drawPath('M-42 152Q0 186 42 152Q40 200 0 236Q-40 200-42 152Z', accentColor),
    ],
  }),
};

export const drawCape = (color) =>
  drawSolidShape(
    'M-70 160C-170 260-300 380-380 560Q-260 520-190 630Q-80 570 20 650Q120 580 200 620C170 420 130 260 70 160Z',
    color,
    { depth: 26 },
  );

export function drawTorso(person) {
  const { skinColor, topColor, outfit } = person;
  const { pattern, trim } = OUTFITS[outfit](person);
  return [
    drawSolidShape(TORSO, topColor, { depth: 20, markings: pattern }),
    drawPath('M-30 90V154Q-26 188 0 188T30 154V90Z', skinColor),
    drawUnlinedGroup(drawPath('M-28 100V134Q0 160 28 146V100Z', darkenColor(skinColor, 0.5)), 0.45),
    trim,
  ];
}

import { placePerson } from '../../figures/person.js';
import { drawSparkle } from '../../scenery/atmosphere.js';
import { drawTable, drawTrailMap, drawTreasureChest } from '../../objects/objects.js';
import { WHITE } from '../../svg/color.js';
import { drawProp } from '../../svg/props.js';
import { drawGlow } from '../../svg/shapes.js';

const EXPLORER = {
  outfit: 'explorer',
  topColor: '#e8c47f',
  accentColor: '#f0453f',
  hasShortSleeves: true,
  bottomColor: '#5c7a3f',
  shoeColor: '#8a5a3c',
};
const FINN = { ...EXPLORER, headwear: 'safari-hat' };
const LUCIA = { ...EXPLORER, topColor: '#ff9a4d', accentColor: '#00a6fb' };

export const BIG_ADVENTURE = {
  cover: {
    backdrop: 'temple',
    elements: [
      placePerson('finn', [320, 420, 1.2, -5], {
        ...FINN,
        expression: 'cheer',
        arms: ['cheer', 'hip'],
        turn: 0.5,
      }),
      placePerson('lucia', [690, 430, 1.2, 4], {
        ...LUCIA,
        expression: 'wink',
        arms: ['hold', 'hold'],
        turn: -0.5,
        carriedParts: drawTrailMap([0, 310, 0.8, -6]),
      }),
      drawProp('parrot', [770, 225, 200, 8]),
    ],
  },
  samples: [
    {
      backdrop: 'living-room',
      viewBox: [150, 40, 700, 700],
      elements: [
        placePerson('finn', [290, 350, 1.35, 5], {
          expression: 'surprised',
          arms: ['cheek', 'rest'],
          gaze: [0.7, 1],
          turn: 0.7,
        }),
        placePerson('lucia', [710, 360, 1.35, -5], {
          expression: 'grin',
          gaze: [-0.7, 1],
          turn: -0.7,
        }),
        drawTable(850, '#c9854a'),
        drawProp('books', [110, 830, 220]),
        drawTrailMap([520, 790, 1.6, -4]),
      ],
      effects: drawSparkle([700, 690, 56], WHITE),
    },
    {
      backdrop: 'jungle',
      elements: [
        placePerson('finn', [330, 450, 0.62, -8], {
          ...FINN,
          expression: 'panicked',
          arms: ['shrug', 'reach'],
          legs: ['kick', 'stand'],
          turn: 1,
          gaze: [1, -1],
        }),
        placePerson('lucia', [590, 470, 0.62, 6], {
          ...LUCIA,
          expression: 'fierce',
          arms: ['hip', 'reach'],
          legs: ['stand', 'bent'],
          turn: 1,
          gaze: [1, -1],
        }),
        drawProp('monkey', [830, 190, 290, -14]),
        drawTrailMap([720, 310, 0.5, -20]),
      ],
    },
    {
      backdrop: 'temple',
      viewBox: [200, 40, 600, 600],
      elements: [
        placePerson('finn', [250, 400, 1.15, 4], {
          ...FINN,
          expression: 'laugh',
          arms: ['cheer', 'rest'],
        }),
        placePerson('lucia', [750, 410, 1.15, -4], {
          ...LUCIA,
          expression: 'cheer',
          arms: ['rest', 'cheer'],
          turn: -1,
        }),
        drawProp('mirror', [500, 620, 380]),
        drawTreasureChest([500, 820, 1.15]),
        drawProp('monkey', [880, 880, 260]),
      ],
      effects: [drawGlow([500, 700, 340], '#fff0a8', 0.4), drawSparkle([580, 490, 54], WHITE)],
    },
  ],
};

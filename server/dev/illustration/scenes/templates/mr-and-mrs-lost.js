import { placePerson } from '../../figures/person.js';
import { drawTrailMap } from '../../objects/objects.js';
import { drawConvertible } from '../../objects/vehicles.js';
import { drawProp } from '../../svg/props.js';
import { drawGlow } from '../../svg/shapes.js';

export const MR_AND_MRS_LOST = {
  cover: {
    backdrop: 'country-road',
    elements: [
      placePerson('omar', [340, 380, 1.15], {
        expression: 'grin',
        arms: ['wave', 'hold'],
        gaze: [-1, 0],
        turn: -0.8,
        tilt: -4,
      }),
      placePerson('erin', [665, 400, 1.12], {
        expression: 'worried',
        arms: ['hold', 'shrug'],
        headwear: 'sun-hat',
        turn: -0.6,
        tilt: 6,
        topColor: '#e8604c',
      }),
      drawTrailMap([570, 690, 0.95, 172]),
      drawConvertible([500, 780, 1.08], '#2f9e9a'),
    ],
  },
  samples: [
    {
      backdrop: 'town',
      elements: [
        placePerson('omar', [390, 450, 0.76], {
          isInVehicle: true,
          expression: 'wink',
          arms: ['wave', 'hold'],
        }),
        placePerson('erin', [610, 462, 0.74], {
          isInVehicle: true,
          expression: 'laugh',
          arms: ['hold', 'cheer'],
          headwear: 'sun-hat',
          topColor: '#e8604c',
        }),
        drawConvertible([500, 700, 0.76], '#2f9e9a'),
      ],
    },
    {
      backdrop: 'country-road',
      viewBox: [250, 60, 750, 750],
      elements: [
        placePerson('omar', [430, 340, 1.35], {
          expression: 'worried',
          arms: ['hold', 'hold'],
          gaze: [0, 1],
          carriedParts: drawTrailMap([0, 320, 0.9, 184]),
        }),
        placePerson('erin', [790, 400, 1.3], {
          expression: 'deadpan',
          arms: ['hip', 'hip'],
          headwear: 'sun-hat',
          turn: -1,
          topColor: '#e8604c',
        }),
        drawProp('cow-face', [130, 760, 360, 14]),
      ],
    },
    {
      backdrop: 'sea-cliff',
      elements: [
        placePerson('omar', [380, 510, 0.8, 4], {
          expression: 'content',
          arms: ['point', 'hug'],
          tilt: 6,
        }),
        placePerson('erin', [585, 530, 0.78, -5], {
          expression: 'asleep',
          arms: ['chest', 'rest'],
          tilt: -16,
          topColor: '#e8604c',
        }),
        drawConvertible([480, 790, 0.78], '#2f7f8a'),
        drawProp('candle', [480, 770, 110]),
      ],
      effects: [drawGlow([480, 730, 260], '#ffc46b', 0.5)],
    },
  ],
};

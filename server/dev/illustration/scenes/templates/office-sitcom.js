import { placePerson } from '../../figures/person.js';
import { drawCloud } from '../../scenery/atmosphere.js';
import { drawFoam, drawMug, drawSplash, drawTable } from '../../objects/objects.js';
import { drawProp } from '../../svg/props.js';

const SHIRT = {
  outfit: 'tie',
  topColor: '#dff0ff',
  accentColor: '#e8483c',
  hasGlasses: true,
  hasShortSleeves: true,
};
const CLIENT = { outfit: 'suit', topColor: '#5a6485', accentColor: '#f2b134' };

export const OFFICE_SITCOM = {
  cover: {
    backdrop: 'office',
    elements: [
      placePerson('finn', [240, 430, 1.02, -3], {
        ...SHIRT,
        expression: 'panicked',
        arms: ['reach', 'cheek'],
        turn: 0.6,
      }),
      placePerson('theo', [775, 430, 1.02, 3], {
        ...SHIRT,
        topColor: '#ffd66b',
        accentColor: '#2f7fd9',
        hasGlasses: false,
        expression: 'laugh',
        arms: ['rest', 'shrug'],
      }),
      placePerson('amina', [510, 470, 1.2], {
        expression: 'deadpan',
        arms: ['rest', 'chest'],
        carriedParts: drawMug([20, 262, 1.1]),
      }),
      drawTable(890, '#e0a566'),
      drawProp('laptop', [210, 830, 250]),
      drawProp('books', [830, 840, 180]),
      drawProp('page-facing-up', [350, 170, 120, 24]),
      drawProp('page-with-curl', [660, 200, 110, -20]),
    ],
  },
  samples: [
    {
      backdrop: 'break-room',
      elements: [
        placePerson('finn', [220, 460, 1], {
          ...SHIRT,
          expression: 'panicked',
          arms: ['cheek', 'cheek'],
          turn: 1,
        }),
        placePerson('amina', [530, 470, 1], {
          expression: 'sad',
          arms: ['rest', 'shrug'],
          turn: 1,
        }),
        drawCloud([850, 170, 0.8], '#6a6480'),
        drawProp('high-voltage', [740, 270, 120, -20]),
      ],
    },
    {
      backdrop: 'break-room',
      viewBox: [250, 40, 750, 750],
      elements: [
        drawSplash([800, 270, 0.85], '#b5733f'),
        placePerson('theo', [190, 470, 1.1, -14], {
          ...SHIRT,
          topColor: '#ffd66b',
          hasGlasses: false,
          expression: 'panicked',
          arms: ['reach', 'reach'],
          turn: 1,
        }),
        placePerson('finn', [520, 450, 1.15, -8], {
          ...SHIRT,
          expression: 'surprised',
          arms: ['rest', 'present'],
          turn: 1,
          heldProps: [null, ['wrench', 150]],
        }),
        drawFoam(820, '#ecc99a'),
      ],
    },
    {
      backdrop: 'evening-office',
      elements: [
        placePerson('finn', [170, 480, 0.85], {
          ...SHIRT,
          expression: 'laugh',
          arms: ['cheer', 'cheer'],
        }),
        placePerson('amina', [830, 490, 0.85], {
          expression: 'cheer',
          arms: ['cheer', 'cheer'],
          turn: -1,
        }),
        placePerson('walter', [500, 430, 1.3], {
          ...CLIENT,
          expression: 'content',
          arms: ['hip', 'chest'],
          carriedParts: drawMug([20, 262, 1.1]),
        }),
        drawFoam(920, '#ecc99a'),
      ],
    },
  ],
};

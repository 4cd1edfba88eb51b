import { placePerson } from '../../figures/person.js';
import { drawSpeedLines } from '../../scenery/atmosphere.js';
import { WHITE } from '../../svg/color.js';
import { drawProp } from '../../svg/props.js';

const SAILOR = {
  outfit: 'sailor',
  topColor: '#fffaff',
  accentColor: '#f0385f',
  bottomColor: '#2f3f8f',
  hasShortSleeves: false,
};
const BLAZER = {
  outfit: 'suit',
  topColor: '#35479e',
  accentColor: '#f0385f',
  bottomColor: '#4a4f73',
};

export const ANIME_SCHOOL_STORIES = {
  cover: {
    backdrop: 'school',
    elements: [
      placePerson('kenji', [250, 440, 1.05, -6], {
        ...BLAZER,
        expression: 'determined',
        arms: ['cheer', 'rest'],
        turn: 0.5,
      }),
      placePerson('zuri', [760, 460, 1.05, 6], {
        ...SAILOR,
        expression: 'laugh',
        arms: ['rest', 'wave'],
        turn: -0.5,
      }),
      placePerson('yuna', [505, 510, 1.3], {
        ...SAILOR,
        expression: 'wink',
        arms: ['hip', 'chest'],
        tilt: -6,
      }),
    ],
  },
  samples: [
    {
      backdrop: 'school',
      elements: [
        placePerson('yuna', [560, 330, 1.05, 15], {
          ...SAILOR,
          expression: 'panicked',
          arms: ['reach', 'present'],
          legs: ['kick', 'bent'],
          turn: 1,
          heldProps: [null, ['bread', 130]],
        }),
        drawProp('sweat-droplets', [380, 150, -130]),
        drawProp('page-facing-up', [130, 520, 130, -30]),
        drawProp('closed-book', [170, 300, 130, 24]),
      ],
      effects: drawSpeedLines(WHITE, 430),
    },
    {
      backdrop: 'school-roof',
      elements: [
        placePerson('zuri', [190, 500, 0.6], {
          ...SAILOR,
          expression: 'fierce',
          arms: ['cheer', 'cheer'],
          legs: ['wide', 'wide'],
        }),
        placePerson('kenji', [560, 400, 1.4, -5], {
          ...BLAZER,
          expression: 'fierce',
          arms: ['hold', 'cheer'],
          carriedParts: drawProp('guitar', [20, 310, 380, 20]),
        }),
      ],
    },
    {
      backdrop: 'festival',
      elements: [
        placePerson('kenji', [220, 470, 0.66, -6], {
          ...BLAZER,
          expression: 'laugh',
          arms: ['hold', 'chest'],
          legs: ['wide', 'wide'],
          carriedParts: drawProp('guitar', [20, 310, 400, 20]),
        }),
        placePerson('zuri', [790, 480, 0.66, 6], {
          ...SAILOR,
          expression: 'cheer',
          arms: ['reach', 'cheer'],
          legs: ['stand', 'bent'],
        }),
        placePerson('yuna', [510, 450, 1.05], {
          ...SAILOR,
          expression: 'laugh',
          arms: ['chest', 'hip'],
          tilt: -8,
          heldProps: [['microphone', 130]],
        }),
        drawProp('musical-notes', [340, 270, 120, -10]),
      ],
    },
  ],
};

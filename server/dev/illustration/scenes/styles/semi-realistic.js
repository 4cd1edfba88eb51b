import { placePerson } from '../../figures/person.js';
import { placePet } from '../../figures/pet.js';
import { drawProp } from '../../svg/props.js';

export const SEMI_REALISTIC = [
  {
    description: 'A girl in a straw hat stands among sunflowers',
    backdrop: 'country-road',
    viewBox: [0, 0, 800, 800],
    elements: [
      placePerson('lucia', [500, 460, 2.3, -2], {
        expression: 'smile',
        headwear: 'sun-hat',
        topColor: '#3f7fa8',
        outfit: 'jacket',
        tilt: 6,
        turn: -0.4,
        gaze: [0, 0],
      }),
      drawProp('sunflower', [150, 850, 380, -10]),
      drawProp('sunflower', [880, 900, 320, 12]),
    ],
  },
  {
    description: 'An older couple lean together on a sea cliff at dusk',
    backdrop: 'sea-cliff',
    elements: [
      placePerson('walter', [300, 470, 1.3, 3], {
        expression: 'content',
        arms: ['rest', 'hug'],
        tilt: 6,
      }),
      placePerson('rosa', [610, 500, 1.25, -3], { expression: 'smile', tilt: -10, turn: -0.6 }),
    ],
  },
  {
    description: 'A hiker points along a mountain trail for his dog',
    backdrop: 'mountains',
    elements: [
      placePerson('malik', [370, 400, 1.15], {
        expression: 'grin',
        outfit: 'explorer',
        accentColor: '#2f7fd9',
        arms: ['hip', 'point'],
        turn: 1,
      }),
      placePet('pepper', [700, 730, 0.85], { gaze: [1, -1] }),
    ],
  },
];

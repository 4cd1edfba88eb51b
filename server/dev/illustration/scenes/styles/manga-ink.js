import { placePerson } from '../../figures/person.js';
import { placePet } from '../../figures/pet.js';
import { drawProp } from '../../svg/props.js';

export const MANGA_INK = [
  {
    description: 'A determined young man raises his fist',
    backdrop: 'burst',
    elements: [
      placePerson('kenji', [500, 470, 2.15, 5], {
        expression: 'determined',
        outfit: 'jacket',
        topColor: '#221c33',
        arms: ['rest', 'cheer'],
        tilt: -4,
      }),
    ],
  },
  {
    description: 'A woman gasps at a cat that has stolen a fish',
    backdrop: 'town',
    elements: [
      placePerson('priya', [380, 400, 1.45, -4], {
        expression: 'panicked',
        arms: ['cheek', 'cheek'],
        turn: 1,
      }),
      placePet('smokey', [780, 660, 1], { expression: 'sly', gaze: [-1, 0] }),
      drawProp('fish', [800, 900, 210, -10]),
    ],
  },
  {
    description: 'Two rivals face each other on a school roof',
    backdrop: 'school-roof',
    elements: [
      placePerson('yuna', [280, 430, 1.3, 8], {
        expression: 'fierce',
        outfit: 'sailor',
        topColor: '#fffaff',
        accentColor: '#f0385f',
        arms: ['hip', 'present'],
        turn: 1,
      }),
      placePerson('maya', [740, 430, 1.3, -8], {
        expression: 'determined',
        arms: ['present', 'hip'],
        turn: -1,
      }),
    ],
  },
];

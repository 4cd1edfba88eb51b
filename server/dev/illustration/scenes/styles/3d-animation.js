import { drawAlien } from '../../figures/creatures.js';
import { placePerson } from '../../figures/person.js';
import { placePet } from '../../figures/pet.js';
import { drawProp } from '../../svg/props.js';

export const ANIMATION_3D = [
  {
    description: 'A girl and her cat cheer at a party',
    backdrop: 'party',
    viewBox: [0, 100, 700, 700],
    elements: [
      placePerson('zuri', [400, 460, 1.85, -4], {
        expression: 'cheer',
        topColor: '#22c4e6',
        tilt: -3,
      }),
      placePet('ginger', [770, 740, 1.25], { expression: 'grin', tilt: 10 }),
    ],
  },
  {
    description: 'A boy finds a small green alien in his bedroom',
    backdrop: 'bedroom',
    elements: [
      placePerson('finn', [340, 420, 1.3], {
        expression: 'surprised',
        arms: ['cheek', 'cheek'],
        turn: 1,
      }),
      drawAlien([740, 680, 1.3, 8], '#7fe65c'),
    ],
  },
  {
    description: 'A grandfather and a girl with a camera explore a jungle',
    backdrop: 'jungle',
    elements: [
      placePerson('walter', [330, 400, 1.2], {
        expression: 'laugh',
        headwear: 'safari-hat',
        arms: ['hip', 'hug'],
      }),
      placePerson('lucia', [680, 540, 1.05], {
        expression: 'grin',
        arms: ['hold', 'hold'],
        carriedParts: drawProp('camera', [0, 290, 200]),
      }),
    ],
  },
];

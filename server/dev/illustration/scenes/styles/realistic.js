import { placePerson } from '../../figures/person.js';
import { placePet } from '../../figures/pet.js';

export const REALISTIC = [
  {
    description: 'A man smiles on a sunlit forest path',
    backdrop: 'forest',
    viewBox: [100, 0, 800, 800],
    elements: [
      placePerson('omar', [500, 400, 2.3, 2], {
        expression: 'grin',
        topColor: '#4a5f73',
        tilt: -5,
        turn: 0.3,
        gaze: [0, 0],
      }),
    ],
  },
  {
    description: 'Two friends pose under string lights at sunset',
    backdrop: 'forecourt',
    elements: [
      placePerson('amina', [320, 440, 1.75, 3], {
        expression: 'smile',
        topColor: '#8a6f5a',
        tilt: 4,
      }),
      placePerson('erin', [700, 450, 1.75, -3], {
        expression: 'grin',
        topColor: '#3f5f7a',
        tilt: -6,
      }),
    ],
  },
  {
    description: 'An older man rests at home with his sleeping cat',
    backdrop: 'living-room',
    elements: [
      placePerson('walter', [380, 390, 1.9], { expression: 'content', tilt: 7, turn: 0.6 }),
      placePet('ginger', [700, 690, 1.5], { expression: 'asleep', tilt: -12 }),
    ],
  },
];

import { placePerson } from '../../figures/person.js';
import { placePet } from '../../figures/pet.js';
import { drawProp } from '../../svg/props.js';

export const CARTOON = [
  {
    description: 'A boy waves beside his laughing dog in a sunny park',
    backdrop: 'park',
    viewBox: [150, 0, 850, 850],
    elements: [
      placePerson('finn', [370, 400, 1.85, -5], {
        expression: 'cheer',
        arms: ['wave', 'hug'],
        tilt: -3,
      }),
      placePet('biscuit', [750, 680, 1.4], { expression: 'laugh', tilt: 10 }),
    ],
  },
  {
    description: 'A grandmother flips pancakes while a girl gasps',
    backdrop: 'kitchen',
    elements: [
      placePerson('rosa', [270, 400, 1.15], {
        expression: 'laugh',
        arms: ['hip', 'present'],
        heldProps: [null, ['cooking', 170]],
      }),
      placePerson('zuri', [790, 560, 0.95], {
        expression: 'surprised',
        arms: ['cheek', 'cheek'],
        gaze: [-1, -1],
      }),
      drawProp('pancakes', [610, 230, 210, 20]),
    ],
  },
  {
    description: 'A young man leaps for a ball on a beach at sunset, and his dog watches',
    backdrop: 'beach',
    elements: [
      placePerson('malik', [330, 380, 0.72, -8], {
        expression: 'laugh',
        arms: ['reach', 'reach'],
        legs: ['stand', 'bent'],
        outfit: 'tee',
        topColor: '#00a6fb',
        hasShortSleeves: true,
      }),
      placePet('pepper', [680, 650, 0.8], { gaze: [-0.5, -1] }),
      drawProp('volleyball', [560, 190, 160]),
    ],
  },
];

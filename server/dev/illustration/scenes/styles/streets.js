import { placePerson } from '../../figures/person.js';
import { placePet } from '../../figures/pet.js';
import { drawProp } from '../../svg/props.js';

export const STREETS = [
  {
    description: 'A young man in a cap winks in front of a painted wall',
    backdrop: 'street-wall',
    elements: [
      placePerson('malik', [500, 450, 2, -5], {
        expression: 'wink',
        headwear: 'cap',
        topColor: '#12c4e6',
        arms: ['hip', 'hip'],
        tilt: -4,
      }),
    ],
  },
  {
    description: 'A girl jumps a skateboard high over the city',
    backdrop: 'city-sky',
    elements: [
      drawProp('skateboard', [440, 830, 480, 25]),
      placePerson('lucia', [540, 250, 0.8, 10], {
        expression: 'fierce',
        outfit: 'hoodie',
        topColor: '#ff2e93',
        headwear: 'cap',
        arms: ['shrug', 'reach'],
        legs: ['wide', 'bent'],
      }),
    ],
  },
  {
    description: 'A young woman in headphones dances on a rooftop beside her dog',
    backdrop: 'night-rooftop',
    elements: [
      placePerson('yuna', [340, 410, 1.35, -6], {
        expression: 'wink',
        headwear: 'headphones',
        arms: ['cheer', 'hip'],
      }),
      placePet('pepper', [740, 640, 1.1], { expression: 'sly', headwear: 'cap' }),
    ],
  },
];

import { placePerson } from '../../figures/person.js';
import { placePet } from '../../figures/pet.js';

export const ANIME = [
  {
    description: 'A student waves under cherry blossoms',
    backdrop: 'school',
    viewBox: [0, 0, 800, 800],
    elements: [
      placePerson('yuna', [500, 450, 2.2, 3], {
        expression: 'grin',
        outfit: 'sailor',
        topColor: '#fffaff',
        accentColor: '#f0385f',
        hairstyle: 'long',
        hairColor: '#5a4fd0',
        eyeColor: '#f0549e',
        arms: ['rest', 'wave'],
        tilt: -8,
      }),
    ],
  },
  {
    description: 'Two friends share a letter on a school roof at dusk',
    backdrop: 'school-roof',
    elements: [
      placePerson('kenji', [320, 430, 1.25], {
        expression: 'smile',
        turn: 1,
        arms: ['hip', 'rest'],
      }),
      placePerson('priya', [690, 450, 1.2], {
        expression: 'content',
        turn: -1,
        tilt: -8,
        arms: ['chest', 'rest'],
        heldProps: [['love-letter', 120]],
      }),
    ],
  },
  {
    description: 'A young woman points at festival fireworks, and her cat stares',
    backdrop: 'festival',
    elements: [
      placePerson('maya', [400, 430, 1.3, -4], {
        expression: 'cheer',
        gaze: [1, -1],
        arms: ['rest', 'point'],
      }),
      placePet('smokey', [760, 730, 0.9], { expression: 'surprised', gaze: [0, -1] }),
    ],
  },
];

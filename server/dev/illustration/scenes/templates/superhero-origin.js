import { drawRobot } from '../../figures/creatures.js';
import { placePerson } from '../../figures/person.js';
import { placePet } from '../../figures/pet.js';
import { drawSpeedLines } from '../../scenery/atmosphere.js';
import { drawTable } from '../../objects/objects.js';
import { WHITE } from '../../svg/color.js';
import { drawProp } from '../../svg/props.js';

const HERO = {
  outfit: 'hero',
  topColor: '#1d6fd9',
  accentColor: '#ffd21f',
  bottomColor: '#1d4fa8',
  shoeColor: '#e5322d',
  capeColor: '#e5322d',
  hasMask: true,
};

export const SUPERHERO_ORIGIN = {
  cover: {
    backdrop: 'city',
    elements: [
      placePet('pepper', [800, 640, 0.8], { expression: 'determined', gaze: [-1, 0] }),
      placePerson('priya', [490, 340, 1.38, 4], {
        ...HERO,
        expression: 'determined',
        arms: ['hip', 'cheer'],
        legs: ['wide', 'wide'],
        turn: 0.4,
      }),
    ],
  },
  samples: [
    {
      backdrop: 'park',
      viewBox: [200, 0, 800, 800],
      elements: [
        placePerson('priya', [370, 400, 1.6, -5], {
          expression: 'surprised',
          arms: ['cheek', 'rest'],
          gaze: [1, -0.4],
          turn: 1,
        }),
        drawTable(880, '#d9452f'),
        drawProp('sandwich', [720, 830, 290]),
        drawProp('comet', [790, 470, 400]),
      ],
    },
    {
      backdrop: 'city-sky',
      elements: [
        placePerson('priya', [620, 290, 0.88, 42], {
          ...HERO,
          hasMask: false,
          capeColor: '#7fe0d0',
          expression: 'panicked',
          arms: ['reach', 'reach'],
          legs: ['stand', 'bent'],
          tilt: -24,
        }),
        drawProp('dove', [190, 210, 170]),
      ],
      effects: drawSpeedLines(WHITE, 440),
    },
    {
      backdrop: 'city',
      elements: [
        drawRobot([660, 270, 1.12, 3]),
        placePerson('priya', [260, 510, 0.95, -4], {
          ...HERO,
          expression: 'laugh',
          arms: ['cheer', 'hip'],
        }),
        drawProp('red-heart', [400, 170, 130, -14]),
      ],
    },
  ],
};

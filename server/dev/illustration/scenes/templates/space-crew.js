import { drawAlien } from '../../figures/creatures.js';
import { placePerson } from '../../figures/person.js';
import { drawCloud, drawSpeedLines } from '../../scenery/atmosphere.js';
import { drawTable } from '../../objects/objects.js';
import { drawRocket } from '../../objects/vehicles.js';
import { drawProp } from '../../svg/props.js';
import { drawGlow, drawRect, drawSolidShape } from '../../svg/shapes.js';

const SUIT = {
  outfit: 'spacesuit',
  topColor: '#eef2ff',
  accentColor: '#ff7a45',
  bottomColor: '#dfe5fa',
  shoeColor: '#ff7a45',
  hasShortSleeves: false,
};
const ASTRONAUT = { ...SUIT, headwear: 'helmet' };

export const SPACE_CREW = {
  cover: {
    backdrop: 'space',
    elements: [
      drawRocket([560, 130, 0.36, 62]),
      placePerson('malik', [310, 430, 1.05, -10], {
        ...ASTRONAUT,
        expression: 'cheer',
        arms: ['wave', 'rest'],
        legs: ['bent', 'stand'],
        turn: 0.5,
      }),
      placePerson('yuna', [710, 480, 1.02, 12], {
        ...ASTRONAUT,
        expression: 'wink',
        arms: ['hip', 'wave'],
        legs: ['stand', 'bent'],
      }),
      drawAlien([530, 860, 0.95, -8], '#7fe65c'),
    ],
  },
  samples: [
    {
      backdrop: 'cockpit',
      elements: [
        placePerson('yuna', [740, 400, 1.15, 4], {
          ...SUIT,
          expression: 'panicked',
          arms: ['cheek', 'cheek'],
          turn: -1,
        }),
        placePerson('malik', [300, 400, 1.25, 6], {
          ...SUIT,
          expression: 'sly',
          arms: ['hip', 'rest'],
          gaze: [1, 1],
          turn: 1,
        }),
        drawTable(890, '#5a64b0'),
        drawRect([370, 870, 260, 50, 16], '#ffd23f'),
        drawSolidShape('M400 872C400 750 600 750 600 872Z', '#f02f3f'),
      ],
      effects: drawGlow([500, 820, 200], '#ff3f4f', 0.45),
    },
    {
      backdrop: 'alien-planet',
      elements: [
        drawRocket([720, 430, 0.8, 165]),
        placePerson('malik', [370, 430, 0.62], {
          ...ASTRONAUT,
          expression: 'panicked',
          arms: ['reach', 'rest'],
          turn: -1,
        }),
        placePerson('yuna', [580, 470, 0.6], {
          ...ASTRONAUT,
          expression: 'worried',
          arms: ['cheek', 'cheek'],
          turn: 1,
        }),
        drawAlien([130, 690, 0.55], '#ffb84d'),
        drawAlien([170, 900, 1, 8], '#7fe65c'),
        drawAlien([850, 900, 1.1, -8], '#4fd9f0'),
      ],
    },
    {
      backdrop: 'space',
      elements: [
        placePerson('yuna', [560, 130, 0.52, -12], {
          ...ASTRONAUT,
          expression: 'laugh',
          arms: ['cheer', 'cheer'],
          isInVehicle: true,
        }),
        placePerson('malik', [400, 260, 0.52, -24], {
          ...ASTRONAUT,
          expression: 'panicked',
          arms: ['reach', 'hip'],
          isInVehicle: true,
        }),
        drawRocket([620, 420, 1.25, 54]),
        drawCloud([330, 760, 1.5, -20], '#b5f78f'),
        drawAlien([210, 810, 1.25, -8], '#7fe65c'),
        drawProp('cup-with-straw', [410, 760, 190, 16]),
      ],
      effects: drawSpeedLines('#c9ecff', 480),
    },
  ],
};

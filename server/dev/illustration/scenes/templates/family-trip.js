import { placePerson } from '../../figures/person.js';
import { drawFoam, drawWave } from '../../objects/objects.js';
import { drawCamperBody, drawCamperInterior } from '../../objects/vehicles.js';
import { drawProp } from '../../svg/props.js';

const DAD = {
  outfit: 'stripes',
  topColor: '#1b7f86',
  accentColor: '#fdeccb',
  hasShortSleeves: true,
};
const MOM = { topColor: '#f2b134', headwear: 'sun-hat' };

export const FAMILY_TRIP = {
  cover: {
    backdrop: 'beach',
    elements: [
      drawProp('flamingo', [730, 150, 230]),
      drawCamperInterior([500, 600, 0.92]),
      placePerson('omar', [300, 445, 0.82], { isInVehicle: true, ...DAD, expression: 'laugh' }),
      placePerson('priya', [695, 465, 0.8], {
        isInVehicle: true,
        ...MOM,
        expression: 'grin',
        turn: -0.5,
      }),
      placePerson('lucia', [495, 490, 0.72], { isInVehicle: true, expression: 'cheer' }),
      drawCamperBody([500, 600, 0.92]),
    ],
  },
  samples: [
    {
      backdrop: 'mountains',
      elements: [
        placePerson('omar', [230, 440, 0.7], { ...DAD, expression: 'grin', arms: ['wave', 'hug'] }),
        placePerson('priya', [450, 455, 0.68], { ...MOM, expression: 'surprised', turn: 1 }),
        placePerson('lucia', [340, 640, 0.5], { expression: 'laugh', arms: ['hip', 'hip'] }),
        drawProp('goat', [790, 760, 540]),
      ],
    },
    {
      backdrop: 'beach',
      viewBox: [100, 100, 800, 800],
      elements: [
        drawWave([520, 470]),
        placePerson('omar', [250, 540, 0.95], {
          ...DAD,
          expression: 'content',
          arms: ['hip', 'hug'],
        }),
        placePerson('priya', [720, 560, 0.92], {
          ...MOM,
          expression: 'wink',
          arms: ['hug', 'wave'],
        }),
        placePerson('lucia', [485, 690, 0.8], {
          expression: 'panicked',
          arms: ['cheek', 'cheek'],
          gaze: [1, -1],
        }),
      ],
    },
    {
      backdrop: 'beach',
      elements: [
        drawProp('sweat-droplets', [880, 170, -190, -20]),
        drawProp('tropical-fish', [540, 170, 190, 20]),
        placePerson('omar', [260, 400, 1.15, -8], {
          ...DAD,
          expression: 'laugh',
          arms: ['cheer', 'hug'],
        }),
        placePerson('priya', [740, 420, 1.1, 8], {
          topColor: '#f2b134',
          expression: 'laugh',
          arms: ['hug', 'reach'],
        }),
        placePerson('lucia', [500, 620, 1], { expression: 'cheer' }),
        drawProp('crab', [500, 470, 170, 8]),
        drawProp('herb', [250, 240, 170, -70]),
        drawFoam(930, '#8fd0c4'),
      ],
    },
  ],
};

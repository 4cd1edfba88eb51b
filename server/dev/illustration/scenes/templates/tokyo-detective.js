import { placePerson } from '../../figures/person.js';
import { placePet } from '../../figures/pet.js';
import { drawRain } from '../../scenery/atmosphere.js';
import { drawEmphasis } from '../../objects/objects.js';
import { drawProp } from '../../svg/props.js';

const DETECTIVE = {
  outfit: 'suit',
  topColor: '#c99a5c',
  accentColor: '#ff3d6e',
  headwear: 'fedora',
  hairstyle: 'short',
  bottomColor: '#241c4a',
  shoeColor: '#3a2a4a',
};
const PARTNER = {
  outfit: 'jacket',
  topColor: '#d92f6e',
  accentColor: '#241c4a',
  hasShortSleeves: false,
  bottomColor: '#241c4a',
};
const LUCKY_CAT = {
  furColor: '#ffd23f',
  patchColor: '#f0a01f',
  collarColor: '#e5322d',
  expression: 'content',
};

export const TOKYO_DETECTIVE = {
  cover: {
    backdrop: 'neon-alley',
    elements: [
      placePerson('yuna', [720, 470, 1.05, 3], {
        ...PARTNER,
        expression: 'sly',
        arms: ['rest', 'hip'],
        gaze: [1, 0],
        turn: 0.6,
      }),
      placePerson('kenji', [430, 410, 1.45, -2], {
        ...DETECTIVE,
        expression: 'sly',
        arms: ['present', 'hip'],
        gaze: [-1, 0],
        turn: -0.5,
        heldProps: [['magnifying-glass-tilted-right', 170]],
      }),
    ],
    effects: drawRain(),
  },
  samples: [
    {
      backdrop: 'ramen-shop',
      elements: [
        placePerson('rosa', [690, 440, 0.92], {
          expression: 'panicked',
          arms: ['cheek', 'cheek'],
          turn: -1,
          topColor: '#f0e6dc',
          accentColor: '#d92f54',
        }),
        placePerson('kenji', [300, 480, 1.25], {
          ...DETECTIVE,
          expression: 'deadpan',
          arms: ['hip', 'chest'],
          turn: 1,
          heldProps: [null, ['spiral-notepad', 120]],
        }),
        drawEmphasis([830, 340, 0.9, 40], '#22e6ff'),
      ],
    },
    {
      backdrop: 'neon-alley',
      viewBox: [0, 200, 800, 800],
      elements: [
        placePerson('kenji', [360, 380, 2.05, 10], {
          ...DETECTIVE,
          expression: 'surprised',
          gaze: [1, 1],
          turn: 1,
        }),
        drawProp('magnifying-glass-tilted-left', [770, 790, 560]),
        drawProp('paw-prints', [715, 735, 220]),
      ],
      effects: drawRain(),
    },
    {
      backdrop: 'night-rooftop',
      elements: [
        placePerson('kenji', [230, 480, 1.1], {
          ...DETECTIVE,
          expression: 'content',
          arms: ['hip', 'shrug'],
          turn: 1,
          tilt: 6,
        }),
        placePet('ginger', [690, 500, 0.92], LUCKY_CAT),
        placePet('smokey', [570, 700, 0.52], { expression: 'asleep', tilt: 16 }),
        drawProp('pink-heart', [500, 520, 90, -14]),
      ],
    },
  ],
};

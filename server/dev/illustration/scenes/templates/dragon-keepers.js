import { placeDragon } from '../../figures/creatures.js';
import { placePerson } from '../../figures/person.js';
import { drawCloud, drawSparkle } from '../../scenery/atmosphere.js';
import { drawFoliage } from '../../scenery/nature.js';
import { drawSpeckledEgg, drawTable } from '../../objects/objects.js';
import { drawProp } from '../../svg/props.js';

const WIZARD = {
  outfit: 'hoodie',
  topColor: '#7f54e6',
  accentColor: '#ffd23f',
  headwear: 'wizard-hat',
};
const RANGER = {
  outfit: 'explorer',
  topColor: '#2fa86b',
  accentColor: '#ffd23f',
  hasGlasses: false,
  bottomColor: '#7d4e35',
};

export const DRAGON_KEEPERS = {
  cover: {
    backdrop: 'cottage',
    elements: [
      placeDragon([500, 270, 1.2], 'cheer'),
      placePerson('erin', [240, 610, 0.98, -4], {
        ...WIZARD,
        expression: 'wink',
        arms: ['hip', 'hip'],
      }),
      placePerson('theo', [760, 610, 0.98, 4], {
        ...RANGER,
        expression: 'laugh',
        arms: ['hip', 'hip'],
      }),
    ],
  },
  samples: [
    {
      backdrop: 'forest',
      elements: [
        placePerson('erin', [250, 430, 1.2, 8], {
          ...WIZARD,
          expression: 'surprised',
          arms: ['cheek', 'rest'],
          gaze: [1, 1],
          turn: 1,
        }),
        placePerson('theo', [750, 430, 1.2, -8], {
          ...RANGER,
          expression: 'grin',
          gaze: [-1, 1],
          turn: -1,
        }),
        drawSpeckledEgg([500, 780, 1.3, 6]),
        drawFoliage([500, 1040, 1.3], '#2f9e55'),
      ],
      effects: drawSparkle([500, 520, 56]),
    },
    {
      backdrop: 'kitchen',
      elements: [
        placePerson('theo', [770, 400, 1.25, 8], {
          ...RANGER,
          expression: 'panicked',
          arms: ['present', 'reach'],
          turn: -1,
          heldProps: [['bread', 140]],
        }),
        drawTable(880, '#c9854a'),
        placeDragon([250, 560, 0.88, 5], 'laugh'),
        drawProp('fire', [460, 590, 230, 70]),
      ],
    },
    {
      backdrop: 'storm-peak',
      elements: [
        placePerson('erin', [290, 250, 0.66, -20], {
          ...WIZARD,
          expression: 'laugh',
          arms: ['cheer', 'rest'],
        }),
        placePerson('theo', [710, 240, 0.66, 16], {
          ...RANGER,
          expression: 'cheer',
          arms: ['rest', 'cheer'],
        }),
        placeDragon([500, 480, 1.3, -4], 'cheer'),
        drawCloud([230, 980, 2.4], '#f0d5f0'),
        drawCloud([760, 1000, 2.6], '#f7e4f5'),
      ],
    },
  ],
};

import { placePerson } from '../../figures/person.js';
import { placePet } from '../../figures/pet.js';
import { drawBalloon, drawConfetti } from '../../scenery/atmosphere.js';
import { drawTable, drawTieredCake } from '../../objects/objects.js';

const PARTY = { headwear: 'party-hat' };

export const BIRTHDAY_SURPRISE = {
  cover: {
    backdrop: 'party',
    elements: [
      placePerson('omar', [220, 430, 0.95, -7], {
        ...PARTY,
        expression: 'laugh',
        arms: ['cheer', 'rest'],
      }),
      placePerson('zuri', [790, 470, 0.9, 7], {
        expression: 'cheer',
        arms: ['rest', 'reach'],
        turn: -1,
      }),
      placePerson('rosa', [500, 380, 1.25], {
        expression: 'cheer',
        arms: ['cheek', 'cheek'],
        tilt: -4,
      }),
      drawTable(930, '#00a6fb'),
      drawTieredCake([500, 980, 0.92]),
    ],
    effects: drawConfetti(),
  },
  samples: [
    {
      backdrop: 'living-room',
      elements: [
        placePerson('rosa', [400, 400, 1.25], {
          expression: 'sad',
          arms: ['rest', 'chest'],
          turn: 0.7,
          tilt: 6,
          heldProps: [null, ['mobile-phone', 120]],
        }),
        placePet('ginger', [770, 660, 0.85], { expression: 'deadpan', gaze: [1, 0], tilt: 12 }),
      ],
    },
    {
      backdrop: 'town',
      elements: [
        drawBalloon([790, 250, 1.6, 12], '#f0384f'),
        placePerson('rosa', [420, 400, 0.76, 12], {
          expression: 'grin',
          arms: ['hip', 'point'],
          legs: ['bent', 'wide'],
          turn: 1,
          gaze: [1, -1],
        }),
        placePet('ginger', [150, 770, 0.5], { expression: 'sly', gaze: [1, 0] }),
      ],
    },
    {
      backdrop: 'party',
      elements: [
        placePerson('omar', [340, 330, 0.72], {
          ...PARTY,
          expression: 'cheer',
          arms: ['reach', 'reach'],
        }),
        placePerson('priya', [670, 340, 0.72], {
          ...PARTY,
          expression: 'laugh',
          arms: ['cheer', 'cheer'],
        }),
        placePerson('rosa', [190, 560, 1.05, -4], {
          expression: 'laugh',
          arms: ['cheek', 'cheek'],
          turn: 1,
        }),
        placePerson('zuri', [830, 620, 0.88, 5], {
          expression: 'cheer',
          arms: ['rest', 'cheer'],
          turn: -1,
        }),
        drawTieredCake([520, 990, 1.15]),
      ],
      effects: drawConfetti(),
    },
  ],
};

import { placePerson } from '../../figures/person.js';
import { drawConfetti } from '../../scenery/atmosphere.js';
import { drawMovingBox, drawMug, drawTable } from '../../objects/objects.js';
import { drawProp } from '../../svg/props.js';

const LEAVER = { outfit: 'suit', topColor: '#2f7fd9', accentColor: '#ffd23f' };
const WITH_BOX = { ...LEAVER, arms: ['hip', 'hip'], carriedParts: drawMovingBox([0, 350, 0.9]) };

export const TEAM_FAREWELL = {
  cover: {
    backdrop: 'evening-office',
    elements: [
      placePerson('amina', [220, 430, 0.98, -5], { expression: 'laugh', arms: ['wave', 'rest'] }),
      placePerson('kenji', [785, 440, 0.98, 5], {
        expression: 'cheer',
        arms: ['rest', 'cheer'],
        turn: -1,
      }),
      placePerson('malik', [500, 400, 1.25], { ...WITH_BOX, expression: 'grin', tilt: -4 }),
    ],
    effects: drawConfetti(),
  },
  samples: [
    {
      backdrop: 'office',
      viewBox: [0, 60, 800, 800],
      elements: [
        placePerson('malik', [370, 370, 1.5], {
          ...LEAVER,
          expression: 'sad',
          arms: ['rest', 'chest'],
          gaze: [0.6, 1],
          tilt: 7,
          carriedParts: drawMug([20, 262, 1.1]),
        }),
        drawTable(910, '#e0a566'),
        drawMovingBox([780, 790, 1.4]),
      ],
    },
    {
      backdrop: 'office',
      elements: [
        placePerson('malik', [520, 390, 0.74], { ...WITH_BOX, expression: 'worried', turn: -1 }),
        drawProp('red-question-mark', [690, 260, 150, 14]),
        drawProp('page-facing-up', [250, 900, 110, 70]),
        drawProp('page-with-curl', [740, 930, 110, -60]),
      ],
    },
    {
      backdrop: 'forecourt',
      elements: [
        placePerson('erin', [130, 490, 0.62], { expression: 'laugh', arms: ['cheer', 'cheer'] }),
        placePerson('walter', [880, 490, 0.62], { expression: 'laugh', arms: ['rest', 'wave'] }),
        placePerson('amina', [310, 520, 0.72], {
          expression: 'cheer',
          arms: ['hold', 'hold'],
          turn: 1,
          carriedParts: drawProp('birthday-cake', [0, 280, 240]),
        }),
        placePerson('kenji', [730, 530, 0.72], {
          expression: 'wink',
          arms: ['rest', 'chest'],
          turn: -1,
          heldProps: [null, ['bouquet', 190]],
        }),
        placePerson('malik', [520, 560, 0.95], {
          ...LEAVER,
          expression: 'laugh',
          arms: ['chest', 'hip'],
        }),
      ],
      effects: drawConfetti(),
    },
  ],
};

import { drawLuckyStar } from '../../figures/creatures.js';
import { placePerson } from '../../figures/person.js';
import { drawCloud } from '../../scenery/atmosphere.js';
import { drawHeadboard, drawQuilt } from '../../objects/vehicles.js';
import { drawProp } from '../../svg/props.js';
import { drawGlow } from '../../svg/shapes.js';

const ZURI = {
  outfit: 'pajamas',
  topColor: '#f78fb8',
  accentColor: '#fff6d6',
  hasShortSleeves: false,
};
const FINN = { ...ZURI, topColor: '#5cc4b0', headwear: 'nightcap' };

export const BEDTIME_STORY = {
  cover: {
    backdrop: 'cloudscape',
    elements: [
      drawHeadboard([470, 700, 0.95, -5]),
      placePerson('finn', [310, 490, 0.95, -8], {
        ...FINN,
        expression: 'laugh',
        arms: ['wave', 'rest'],
      }),
      placePerson('zuri', [600, 470, 0.95, 0], {
        ...ZURI,
        expression: 'cheer',
        arms: ['rest', 'point'],
        turn: 1,
        gaze: [1, -1],
      }),
      drawProp('teddy-bear', [465, 700, 190, -6]),
      drawQuilt([480, 770, 0.95, -5]),
      drawCloud([160, 1000, 2.2]),
      drawCloud([860, 990, 2]),
    ],
  },
  samples: [
    {
      backdrop: 'bedroom',
      elements: [
        placePerson('finn', [340, 560, 0.85], {
          ...FINN,
          expression: 'surprised',
          turn: 1,
          gaze: [1, -1],
        }),
        placePerson('zuri', [620, 560, 0.85], {
          ...ZURI,
          expression: 'grin',
          arms: ['rest', 'wave'],
          turn: 1,
          gaze: [1, -1],
        }),
        drawQuilt([500, 800]),
        drawLuckyStar([740, 290, 0.9, 12]),
      ],
      effects: drawGlow([740, 290, 200], '#ffe9a0', 0.4),
    },
    {
      backdrop: 'cloudscape',
      viewBox: [400, 0, 600, 600],
      elements: [
        placePerson('zuri', [230, 560, 1.15, 6], {
          ...ZURI,
          expression: 'content',
          arms: ['rest', 'present'],
          turn: 1,
          heldProps: [null, ['light-bulb', 150]],
        }),
        drawCloud([240, 990, 2.6]),
        drawLuckyStar([800, 820, 0.8, -10]),
      ],
      effects: drawGlow([460, 730, 220], '#ffe9a0', 0.6),
    },
    {
      backdrop: 'bedroom',
      viewBox: [130, 60, 800, 800],
      elements: [
        drawHeadboard([500, 760, 1.3]),
        placePerson('finn', [290, 560, 1.12], { ...FINN, expression: 'asleep', tilt: 12 }),
        placePerson('zuri', [710, 560, 1.12], { ...ZURI, expression: 'asleep', tilt: -12 }),
        drawProp('teddy-bear', [500, 740, 210]),
        drawQuilt([500, 800, 1.3]),
        drawProp('zzz', [470, 230, 170]),
      ],
    },
  ],
};

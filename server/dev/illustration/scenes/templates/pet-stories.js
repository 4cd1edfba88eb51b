import { placePet } from '../../figures/pet.js';
import { drawSparkle } from '../../scenery/atmosphere.js';
import { drawFoam, drawTable, drawTreatJar } from '../../objects/objects.js';
import { WHITE } from '../../svg/color.js';
import { drawProp } from '../../svg/props.js';

export const PET_STORIES = {
  cover: {
    backdrop: 'kitchen',
    elements: [
      placePet('biscuit', [330, 410, 1.5], { expression: 'cheer', tilt: -8, gaze: [0.6, 0] }),
      placePet('smokey', [700, 490, 1.3], { expression: 'sly', tilt: 7, gaze: [-1, 0] }),
      drawTreatJar([520, 860, 1.25, -5]),
      drawProp('cookie', [860, 950, 110]),
    ],
  },
  samples: [
    {
      backdrop: 'kitchen',
      elements: [
        drawTreatJar([880, 145, 0.85]),
        placePet('biscuit', [250, 620, 1.05], {
          expression: 'surprised',
          tilt: -14,
          gaze: [1, -1],
        }),
        placePet('smokey', [570, 690, 0.9], { expression: 'sly', tilt: -12, gaze: [1, -1] }),
      ],
      effects: [drawSparkle([770, 80, 44], WHITE), drawSparkle([975, 200, 30], WHITE)],
    },
    {
      backdrop: 'kitchen',
      viewBox: [300, 0, 700, 700],
      elements: [
        drawTreatJar([850, 215, 1.1, 14]),
        placePet('smokey', [590, 210, 0.95, 14], { expression: 'determined', gaze: [1, 0] }),
        placePet('biscuit', [470, 690, 1.35, -6], { expression: 'worried', gaze: [0.4, -1] }),
        drawProp('cookie', [860, 520, 110]),
        drawProp('cookie', [770, 700, 84]),
        drawProp('sweat-droplets', [190, 500, -140]),
      ],
    },
    {
      backdrop: 'kitchen',
      viewBox: [100, 0, 680, 680],
      elements: [
        placePet('biscuit', [310, 440, 1.45], { expression: 'laugh', tilt: 8 }),
        placePet('smokey', [720, 480, 1.35], { expression: 'deadpan' }),
        drawFoam(760, '#e6f6ff'),
        drawTable(900, '#3fc4e6'),
        drawProp('bubbles', [520, 200, 200]),
        drawProp('sponge', [520, 770, 170, -12]),
      ],
    },
  ],
};

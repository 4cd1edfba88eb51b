import { placePerson } from '../../figures/person.js';
import { drawPicnicBlanket } from '../../objects/objects.js';
import { drawProp } from '../../svg/props.js';

export const BEST_FRIENDS = {
  cover: {
    backdrop: 'park',
    elements: [
      placePerson('maya', [320, 380, 1.2, 2], {
        expression: 'laugh',
        arms: ['cheer', 'hug'],
        tilt: 5,
        turn: 0.4,
      }),
      placePerson('erin', [650, 400, 1.2, -3], {
        expression: 'wink',
        arms: ['hip', 'present'],
        tilt: -7,
        turn: -0.4,
        heldProps: [null, ['soft-ice-cream', 150]],
      }),
      drawProp('goose', [190, 850, -400]),
    ],
  },
  samples: [
    {
      backdrop: 'park',
      elements: [
        drawPicnicBlanket(800),
        placePerson('maya', [320, 400, 0.68], {
          expression: 'grin',
          arms: ['hip', 'present'],
          turn: 1,
          heldProps: [null, ['grapes', 150]],
        }),
        placePerson('erin', [690, 410, 0.68], {
          expression: 'content',
          arms: ['hold', 'wave'],
          turn: -1,
        }),
        drawProp('basket', [510, 850, 210]),
        drawProp('watermelon', [170, 930, 130]),
        drawProp('sandwich', [850, 930, 130]),
      ],
    },
    {
      backdrop: 'town',
      elements: [
        placePerson('erin', [190, 400, 0.66, 14], {
          expression: 'panicked',
          arms: ['reach', 'reach'],
          legs: ['kick', 'bent'],
          turn: 1,
        }),
        placePerson('maya', [470, 380, 0.78, 18], {
          expression: 'fierce',
          arms: ['hip', 'point'],
          legs: ['kick', 'bent'],
          turn: 1,
        }),
        drawProp('goose', [740, 770, -420, 10]),
        drawProp('basket', [900, 740, 170, -16]),
      ],
    },
    {
      backdrop: 'park',
      viewBox: [200, 60, 760, 760],
      elements: [
        placePerson('maya', [230, 400, 1.4, 4], {
          expression: 'content',
          arms: ['chest', 'rest'],
          turn: 1,
          heldProps: [['cookie', 100]],
        }),
        placePerson('erin', [770, 410, 1.4, -4], {
          expression: 'laugh',
          arms: ['rest', 'chest'],
          turn: -1,
          heldProps: [null, ['cookie', 100]],
        }),
        drawProp('goose', [520, 860, 420]),
        drawProp('red-heart', [505, 440, 130, -8]),
      ],
    },
  ],
};

import { drawAlien } from '../figures/creatures.js';
import { placePerson } from '../figures/person.js';
import { placePet } from '../figures/pet.js';
import { drawProp } from '../svg/props.js';

/** Three samples for each global style. The first is also its thumbnail, so it is a close shot. */
export const STYLE_SCENES = {
  cartoon: [
    {
      setting: 'park',
      viewBox: [150, 0, 850, 850],
      elements: [
        placePerson('finn', [370, 400, 1.85, -5], {
          expression: 'cheer',
          arms: ['wave', 'hug'],
          tilt: -3,
        }),
        placePet('biscuit', [750, 680, 1.4], { expression: 'laugh', tilt: 10 }),
      ],
    },
    {
      setting: 'kitchen',
      elements: [
        placePerson('rosa', [320, 400, 1.15], {
          expression: 'laugh',
          arms: ['hip', 'present'],
          held: [null, ['cooking', 190]],
        }),
        placePerson('zuri', [750, 560, 0.95], {
          expression: 'surprised',
          arms: ['cheek', 'cheek'],
          gaze: [-1, -1],
        }),
        drawProp('pancakes', [610, 230, 210, 20]),
      ],
    },
    {
      setting: 'beach',
      elements: [
        placePerson('malik', [330, 380, 0.72, -8], {
          expression: 'laugh',
          arms: ['reach', 'reach'],
          legs: ['stand', 'bent'],
          outfit: 'tee',
          topColor: '#00a6fb',
          hasShortSleeves: true,
        }),
        placePet('pepper', [680, 650, 0.8], { gaze: [-0.5, -1] }),
        drawProp('volleyball', [560, 190, 160]),
      ],
    },
  ],
  anime: [
    {
      setting: 'school',
      viewBox: [0, 0, 800, 800],
      elements: [
        placePerson('yuna', [500, 450, 2.2, 3], {
          expression: 'grin',
          outfit: 'sailor',
          topColor: '#fffaff',
          accentColor: '#f0385f',
          hairstyle: 'long',
          hairColor: '#5a4fd0',
          eyeColor: '#f0549e',
          arms: ['rest', 'wave'],
          tilt: -8,
        }),
      ],
    },
    {
      setting: 'school-roof',
      elements: [
        placePerson('kenji', [320, 430, 1.25], {
          expression: 'smile',
          turn: 1,
          arms: ['hip', 'rest'],
        }),
        placePerson('priya', [690, 450, 1.2], {
          expression: 'content',
          turn: -1,
          tilt: -8,
          arms: ['chest', 'rest'],
          held: [['love-letter', 120]],
        }),
      ],
    },
    {
      setting: 'festival',
      elements: [
        placePerson('maya', [400, 430, 1.3, -4], {
          expression: 'cheer',
          gaze: [1, -1],
          arms: ['rest', 'point'],
        }),
        placePet('smokey', [760, 730, 0.9], { expression: 'surprised', gaze: [0, -1] }),
      ],
    },
  ],
  realistic: [
    {
      setting: 'forest',
      viewBox: [100, 0, 800, 800],
      elements: [
        placePerson('omar', [500, 470, 2.7, 2], {
          expression: 'smile',
          topColor: '#4a5f73',
          tilt: -5,
          turn: 0.3,
          gaze: [0, 0],
        }),
      ],
    },
    {
      setting: 'forecourt',
      elements: [
        placePerson('amina', [320, 440, 1.75, 3], {
          expression: 'smile',
          topColor: '#8a6f5a',
          tilt: 4,
        }),
        placePerson('erin', [700, 450, 1.75, -3], {
          expression: 'grin',
          topColor: '#3f5f7a',
          tilt: -6,
        }),
      ],
    },
    {
      setting: 'living-room',
      elements: [
        placePerson('walter', [380, 390, 1.9], { expression: 'content', tilt: 7, turn: 0.6 }),
        placePet('ginger', [700, 690, 1.5], { expression: 'asleep', tilt: -12 }),
      ],
    },
  ],
  'semi-realistic': [
    {
      setting: 'country-road',
      viewBox: [0, 0, 800, 800],
      elements: [
        placePerson('lucia', [500, 460, 2.3, -2], {
          expression: 'smile',
          headwear: 'sun-hat',
          topColor: '#3f7fa8',
          outfit: 'jacket',
          tilt: 6,
          turn: -0.4,
          gaze: [0, 0],
        }),
        drawProp('sunflower', [150, 850, 380, -10]),
        drawProp('sunflower', [880, 900, 320, 12]),
      ],
    },
    {
      setting: 'sea-cliff',
      elements: [
        placePerson('walter', [300, 470, 1.3, 3], {
          expression: 'content',
          arms: ['rest', 'hug'],
          tilt: 6,
        }),
        placePerson('rosa', [610, 500, 1.25, -3], { expression: 'smile', tilt: -10, turn: -0.6 }),
      ],
    },
    {
      setting: 'mountains',
      elements: [
        placePerson('malik', [370, 400, 1.15], {
          expression: 'grin',
          outfit: 'explorer',
          accentColor: '#2f7fd9',
          arms: ['hip', 'point'],
          turn: 1,
        }),
        placePet('pepper', [700, 730, 0.85], { gaze: [1, -1] }),
      ],
    },
  ],
  '3d-animation': [
    {
      setting: 'party',
      viewBox: [0, 100, 700, 700],
      elements: [
        placePerson('zuri', [400, 460, 1.85, -4], {
          expression: 'cheer',
          topColor: '#22c4e6',
          tilt: -3,
        }),
        placePet('ginger', [770, 740, 1.25], { expression: 'grin', tilt: 10 }),
      ],
    },
    {
      setting: 'bedroom',
      elements: [
        placePerson('finn', [340, 420, 1.3], {
          expression: 'surprised',
          arms: ['cheek', 'cheek'],
          turn: 1,
        }),
        drawAlien([740, 680, 1.3, 8], '#7fe65c'),
      ],
    },
    {
      setting: 'jungle',
      elements: [
        placePerson('walter', [330, 400, 1.2], {
          expression: 'laugh',
          headwear: 'safari-hat',
          arms: ['hip', 'hug'],
        }),
        placePerson('lucia', [680, 540, 1.05], {
          expression: 'grin',
          arms: ['hold', 'hold'],
          carried: drawProp('camera', [0, 290, 200]),
        }),
      ],
    },
  ],
  streets: [
    {
      setting: 'street-wall',
      elements: [
        placePerson('malik', [500, 450, 2, -5], {
          expression: 'determined',
          headwear: 'cap',
          topColor: '#12c4e6',
          arms: ['hip', 'hip'],
          tilt: -4,
        }),
      ],
    },
    {
      setting: 'city-sky',
      elements: [
        drawProp('skateboard', [440, 830, 480, 25]),
        placePerson('lucia', [540, 250, 0.8, 10], {
          expression: 'fierce',
          outfit: 'hoodie',
          topColor: '#ff2e93',
          headwear: 'cap',
          arms: ['shrug', 'reach'],
          legs: ['wide', 'bent'],
        }),
      ],
    },
    {
      setting: 'night-rooftop',
      elements: [
        placePerson('yuna', [340, 410, 1.35, -6], {
          expression: 'wink',
          headwear: 'headphones',
          arms: ['cheer', 'hip'],
        }),
        placePet('pepper', [740, 640, 1.1], { expression: 'sly', headwear: 'cap' }),
      ],
    },
  ],
  'manga-ink': [
    {
      setting: 'burst',
      elements: [
        placePerson('kenji', [500, 470, 2.15, 5], {
          expression: 'determined',
          outfit: 'jacket',
          topColor: '#221c33',
          arms: ['rest', 'cheek'],
          tilt: -4,
        }),
      ],
    },
    {
      setting: 'town',
      elements: [
        placePerson('priya', [380, 400, 1.45, -4], {
          expression: 'panicked',
          arms: ['cheek', 'cheek'],
          turn: 1,
        }),
        placePet('smokey', [780, 660, 1], { expression: 'sly', gaze: [-1, 0] }),
        drawProp('fish', [780, 780, 210, -10]),
      ],
    },
    {
      setting: 'school-roof',
      elements: [
        placePerson('yuna', [280, 430, 1.3, 8], {
          expression: 'fierce',
          outfit: 'sailor',
          topColor: '#fffaff',
          accentColor: '#f0385f',
          arms: ['hip', 'present'],
          turn: 1,
        }),
        placePerson('maya', [740, 430, 1.3, -8], {
          expression: 'determined',
          arms: ['present', 'hip'],
          turn: -1,
        }),
      ],
    },
  ],
};

import { placePerson } from '../figures/person.js';
import { placePet } from '../figures/pet.js';
import { drawCloud, drawSparkle } from '../scenery/atmosphere.js';
import { drawFoliage } from '../scenery/nature.js';
import { drawMug, drawTrailMap } from '../objects/objects.js';
import { INK } from '../svg/color.js';
import { drawProp } from '../svg/props.js';
import { drawEllipse, drawGlow } from '../svg/shapes.js';

const HIKER = { shoeColor: '#a8602f' };

/** The images that the app bundles, by their path under its asset directory. */
export const APP_SCENES = {
  'paywall-hero': {
    styleId: 'cartoon',
    size: 900,
    backdrop: 'burst',
    elements: [
      placePerson('omar', [370, 215, 0.8, -4], { expression: 'laugh', arms: ['cheer', 'rest'] }),
      placePerson('amina', [635, 220, 0.8, 4], { expression: 'grin', arms: ['rest', 'reach'] }),
      placePerson('maya', [195, 465, 0.9, -7], {
        expression: 'cheer',
        arms: ['wave', 'rest'],
        turn: 0.5,
      }),
      placePerson('erin', [800, 455, 0.92, 7], {
        expression: 'wink',
        arms: ['rest', 'cheer'],
        turn: -0.5,
      }),
      placePet('biscuit', [500, 500, 1.08], { expression: 'cheer', tilt: -6 }),
      drawCloud([150, 1010, 2.4], '#5a2fb5'),
      drawCloud([850, 1010, 2.4], '#5a2fb5'),
      drawCloud([500, 990, 2.6], '#431f94'),
    ],
    effects: [drawSparkle([110, 170, 56]), drawSparkle([900, 250, 44]), drawSparkle([505, 70, 34])],
  },
  'tour/photo': {
    styleId: 'realistic',
    size: 640,
    backdrop: 'mountains',
    elements: [
      placePerson('maya', [300, 370, 1.55, 4], {
        expression: 'grin',
        arms: ['rest', 'hug'],
        tilt: 4,
      }),
      placePerson('erin', [700, 380, 1.55, -4], { expression: 'grin', tilt: -6 }),
      placePet('biscuit', [500, 760, 1.3], { tilt: -8 }),
    ],
  },
  'tour/panel-1': {
    styleId: 'cartoon',
    size: 560,
    backdrop: 'mountains',
    elements: [
      placePerson('maya', [260, 390, 1.25, -3], {
        expression: 'grin',
        arms: ['hold', 'hold'],
        turn: 0.6,
        carried: drawTrailMap([0, 310, 0.8, -6]),
      }),
      placePerson('erin', [610, 390, 1.2, -2], {
        expression: 'cheer',
        arms: ['hip', 'point'],
        turn: 1,
      }),
    ],
  },
  'tour/panel-2': {
    styleId: 'cartoon',
    size: 560,
    backdrop: 'forest',
    elements: [
      placePerson('maya', [300, 380, 0.76], {
        ...HIKER,
        expression: 'worried',
        arms: ['hold', 'hold'],
        gaze: [0, 1],
        tilt: -10,
        carried: drawTrailMap([0, 310, 0.9, 170]),
      }),
      placePerson('erin', [710, 380, 0.76], {
        ...HIKER,
        expression: 'sad',
        arms: ['shrug', 'shrug'],
        turn: -1,
        tilt: 8,
      }),

      drawProp('red-question-mark', [500, 250, 170, 10]),
    ],
  },
  'tour/panel-3': {
    styleId: 'cartoon',
    size: 560,
    backdrop: 'burst',
    elements: [
      placePerson('maya', [230, 400, 1.7, -8], { expression: 'panicked', gaze: [1, 1], turn: 1 }),
      placePerson('erin', [640, 370, 1.7, -6], {
        expression: 'surprised',
        arms: ['cheek', 'cheek'],
        gaze: [1, 1],
        turn: 1,
      }),
      drawFoliage([330, 1010, 1.7], '#1f8a5b'),
      drawFoliage([790, 900, 2], '#17784f'),
      [740, 840].map((x) => [
        drawEllipse([x, 850, 38, 44], '#ffe45c'),
        drawEllipse([x - 8, 842, 14, 24], INK),
      ]),
    ],
  },
  'tour/panel-4': {
    styleId: 'cartoon',
    size: 560,
    backdrop: 'campsite',
    elements: [
      placePerson('maya', [270, 450, 1.1, 3], { expression: 'laugh', arms: ['cheer', 'hug'] }),
      placePerson('erin', [740, 460, 1.1, -3], {
        expression: 'content',
        arms: ['hug', 'chest'],
        tilt: -8,
        carried: drawMug([20, 262, 1.1]),
      }),
      placePet('biscuit', [505, 620, 1], { expression: 'laugh', tilt: 6 }),
      drawProp('wood', [500, 1000, 240, 40]),
      drawProp('fire', [500, 890, 230]),
    ],
    effects: drawGlow([500, 900, 420], '#ffb347', 0.4),
  },
};

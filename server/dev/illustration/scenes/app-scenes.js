import { placePerson } from '../figures/person.js';
import { placePet } from '../figures/pet.js';
import { drawCloud, drawSparkle } from '../scenery/atmosphere.js';
import { drawFoliage } from '../scenery/nature.js';
import { drawMug, drawTrailMap } from '../objects/objects.js';
import { INK } from '../svg/color.js';
import { drawEllipse, drawGlow } from '../svg/shapes.js';

// The app letters these in the user's language, so no head is in their upper 40%.
const TOUR_PANEL = { styleId: 'cartoon', size: 600, aspectRatio: 0.76 };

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
    ...TOUR_PANEL,
    backdrop: 'mountains',
    elements: [
      placePerson('maya', [310, 625, 0.98, -3], {
        expression: 'grin',
        arms: ['hold', 'hold'],
        turn: 0.6,
        carriedParts: drawTrailMap([0, 300, 0.8, -6]),
      }),
      placePerson('erin', [640, 580, 0.95, -2], {
        expression: 'cheer',
        arms: ['hip', 'cheer'],
        turn: -0.6,
      }),
    ],
  },
  'tour/panel-2': {
    ...TOUR_PANEL,
    backdrop: 'forest',
    elements: [
      placePerson('maya', [310, 590, 0.82], {
        expression: 'worried',
        arms: ['hold', 'hold'],
        gaze: [0, 1],
        tilt: -10,
        carriedParts: drawTrailMap([0, 310, 0.9, 170]),
      }),
      placePerson('erin', [650, 560, 0.82], {
        expression: 'deadpan',
        arms: ['shrug', 'shrug'],
        turn: -1,
        tilt: 8,
      }),
    ],
  },
  'tour/panel-3': {
    ...TOUR_PANEL,
    backdrop: 'burst',
    elements: [
      placePerson('maya', [320, 665, 1.15, -6], { expression: 'panicked', gaze: [1, 1], turn: 1 }),
      placePerson('erin', [670, 590, 1.15, 4], {
        expression: 'surprised',
        arms: ['cheek', 'cheek'],
        gaze: [-1, 1],
      }),
      drawFoliage([230, 1050, 1.3], '#1f8a5b'),
      drawFoliage([790, 1050, 1.3], '#1f8a5b'),
      drawFoliage([520, 970, 1.5], '#17784f'),
      [480, 560].map((x) => [
        drawEllipse([x, 925, 30, 35], '#ffe45c'),
        drawEllipse([x - 4, 917, 11, 19], INK),
      ]),
    ],
  },
  'tour/panel-4': {
    ...TOUR_PANEL,
    backdrop: 'campsite',
    elements: [
      placePerson('maya', [300, 605, 0.88, 3], { expression: 'laugh', arms: ['hip', 'hug'] }),
      placePerson('erin', [700, 570, 0.88, -3], {
        expression: 'content',
        arms: ['hug', 'chest'],
        tilt: -8,
        carriedParts: drawMug([20, 262, 1.1]),
      }),
      placePet('biscuit', [500, 760, 0.82], { expression: 'laugh', tilt: 6 }),
    ],
    effects: drawGlow([500, 960, 420], '#ffb347', 0.3),
  },
};

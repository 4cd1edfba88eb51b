import {
  findNearestColor,
  lightenColor,
  parseColor,
  WHITE,
} from '../../../illustration/svg/color.js';

const CLOTHING_COLORS = [
  '#f0602f',
  '#e8384f',
  '#f2b134',
  '#3fa85c',
  '#2f7fd9',
  '#7f5ce6',
  '#6fb8e6',
];
const CREAM = '#fffaf0';

// The engine's traits for each outfit of the vocabulary. `color` is the subject's own.
const COSTUMES = {
  casual: (color) => ({ outfit: 'jacket', topColor: color, accentColor: CREAM }),
  party: (color) => ({ ...COSTUMES.casual(color), headwear: 'party-hat' }),
  detective: (color) => ({
    outfit: 'suit',
    topColor: '#c9a066',
    accentColor: color,
    bottomColor: '#39334f',
    capeColor: '#a8824f',
    headwear: 'fedora',
  }),
  superhero: (color) => ({
    outfit: 'hero',
    topColor: color,
    accentColor: '#ffd23f',
    bottomColor: '#24307a',
    shoeColor: '#e5322d',
    capeColor: '#e5322d',
  }),
  astronaut: (color) => ({
    outfit: 'spacesuit',
    topColor: '#eef1fa',
    accentColor: color,
    bottomColor: '#dfe4f5',
    shoeColor: color,
    headwear: 'helmet',
  }),
  pajamas: (color) => ({
    outfit: 'pajamas',
    topColor: lightenColor(color, 0.3),
    accentColor: CREAM,
    bottomColor: lightenColor(color, 0.3),
    headwear: 'nightcap',
  }),
  explorer: (color) => ({
    outfit: 'explorer',
    topColor: '#d9bd80',
    accentColor: color,
    bottomColor: '#6b7545',
    shoeColor: '#a8602f',
    hasShortSleeves: true,
    headwear: 'safari-hat',
  }),
  wizard: (color) => ({
    outfit: 'pajamas',
    topColor: '#6a3fd0',
    accentColor: '#ffd23f',
    bottomColor: '#4a2a9e',
    capeColor: color,
    headwear: 'wizard-hat',
  }),
  pirate: (color) => ({
    outfit: 'stripes',
    topColor: color,
    accentColor: CREAM,
    bottomColor: '#39334f',
    shoeColor: '#7d4e35',
    headwear: 'pirate-hat',
  }),
  chef: (color) => ({ outfit: 'tie', topColor: WHITE, accentColor: color, headwear: 'chef-hat' }),
  royal: (color) => ({
    outfit: 'jacket',
    topColor: color,
    accentColor: '#ffd23f',
    capeColor: '#b81f45',
    headwear: 'crown',
  }),
  holiday: (color) => ({
    outfit: 'stripes',
    topColor: color,
    accentColor: CREAM,
    bottomColor: '#e0c48a',
    hasShortSleeves: true,
    headwear: 'sun-hat',
  }),
  school: (color) => ({ outfit: 'sailor', topColor: '#f7f7ff', accentColor: color }),
  formal: (color) => ({
    outfit: 'suit',
    topColor: '#39406b',
    accentColor: color,
    bottomColor: '#2c3154',
    shoeColor: '#4a3a45',
  }),
  office: (color) => ({ outfit: 'tie', topColor: lightenColor(color, 0.6), accentColor: color }),
  sports: (color) => ({
    outfit: 'tee',
    topColor: color,
    accentColor: CREAM,
    hasShortSleeves: true,
    headwear: 'cap',
  }),
};

// Dark and gray clothes have no hue to keep, so the subject's skin color selects one. Both are the
// same in every panel, which a subject's index in the panel is not.
function selectColor({ clothingColor, skinColor }) {
  const channels = parseColor(clothingColor ?? '#000');
  if (Math.max(...channels) - Math.min(...channels) > 50) {
    return findNearestColor(clothingColor, CLOTHING_COLORS);
  }
  return CLOTHING_COLORS[Number.parseInt(skinColor.slice(1), 16) % CLOTHING_COLORS.length];
}

/** The engine's traits for the subject with `head` in the outfit `outfitId`. */
export function getCostume(head, outfitId = 'casual') {
  const ownColor = selectColor(head);
  return { ...COSTUMES[outfitId](ownColor), ownColor, skinColor: head.skinColor };
}

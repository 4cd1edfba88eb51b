import { getCatalogText } from './catalog-text.js';

// In display order. `setting` and `leadRole` are model input only, so they have no translation.
const TEMPLATE_DEFINITIONS = [
  {
    id: 'best-friends',
    occasionId: 'together',
    defaultStyleId: 'cartoon',
    setting: 'A sunny city park with a pond and a stone fountain, next to a busy street market',
  },
  {
    id: 'tokyo-detective',
    occasionId: 'adventure',
    leadRole: 'the detective who leads the case',
    defaultStyleId: 'manga-ink',
    lookStyleId: 'neon-noir',
    setting:
      'Tokyo on a rainy night: a tiny ramen shop, lantern-lit alleys, an elevated train and rooftops',
  },
  {
    id: 'pet-stories',
    occasionId: 'family',
    leadRole: 'the mastermind of the heist',
    defaultStyleId: '3d-animation',
    setting:
      'A cozy kitchen and living room seen from pet height, where any people are accomplices of the pets',
  },
  {
    id: 'superhero-origin',
    occasionId: 'adventure',
    leadRole: 'the one who gets the superpowers',
    defaultStyleId: 'streets',
    lookStyleId: 'golden-age',
    setting: 'A big city of skyscrapers, brick rooftops, water towers and wide avenues',
  },
  {
    id: 'birthday-surprise',
    occasionId: 'celebration',
    leadRole: 'the one whose birthday it is',
    defaultStyleId: 'cartoon',
    setting: 'A small kitchen, the streets of a cheerful town, and a hall full of balloons',
  },
  {
    id: 'bedtime-story',
    occasionId: 'family',
    leadRole: 'the one who is going to bed',
    defaultStyleId: '3d-animation',
    lookStyleId: 'storybook',
    setting: 'A snug bedroom and a soft night sky of pillowy clouds, stars and a kind-faced moon',
  },
  {
    id: 'mr-and-mrs-lost',
    occasionId: 'together',
    defaultStyleId: 'semi-realistic',
    setting:
      'A small vintage car on winding country roads that end at a sea cliff, from afternoon to starry night',
  },
  {
    id: 'big-adventure',
    occasionId: 'adventure',
    defaultStyleId: 'cartoon',
    setting: 'A lush jungle with a rope bridge, a waterfall and a vine-covered stone temple',
  },
  {
    id: 'anime-school-stories',
    occasionId: 'together',
    defaultStyleId: 'anime',
    setting:
      'A Japanese school in cherry blossom season: the gate, the music club room, the roof and a festival stage',
  },
  {
    id: 'office-sitcom',
    occasionId: 'together',
    defaultStyleId: 'cartoon',
    lookStyleId: 'sunday-strip',
    setting: 'An open-plan office with a glass meeting room and an oversized chrome coffee machine',
  },
  {
    id: 'family-trip',
    occasionId: 'family',
    defaultStyleId: 'semi-realistic',
    lookStyleId: 'travel-poster',
    setting:
      'A summer road trip in an overloaded camper van: alpine peaks, a seaside old town and a beach',
  },
  {
    id: 'space-crew',
    occasionId: 'adventure',
    defaultStyleId: '3d-animation',
    setting: 'A retro rocket, an asteroid field and a purple planet of small, friendly aliens',
  },
  {
    id: 'dragon-keepers',
    occasionId: 'adventure',
    defaultStyleId: 'anime',
    lookStyleId: 'pixel-quest',
    setting: 'A thatched cottage beside an enchanted forest, below stormy mountain peaks',
  },
  {
    id: 'team-farewell',
    occasionId: 'celebration',
    leadRole: 'the one who is leaving the team',
    defaultStyleId: 'cartoon',
    setting: 'A friendly office on a late Friday afternoon, and its forecourt at sunset',
  },
];

const englishText = getCatalogText('en').templates;

/** Templates with the fields of their English text, such as `title` and `beats`. */
export const TEMPLATES = TEMPLATE_DEFINITIONS.map((definition) => ({
  lookStyleId: null,
  leadRole: null,
  leadQuestion: null,
  ...definition,
  ...englishText[definition.id],
}));

export function findTemplate(id) {
  return TEMPLATES.find((template) => template.id === id);
}

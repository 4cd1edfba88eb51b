import { uniq } from 'es-toolkit';
import { isObjectName } from '../../illustration/objects/named-objects.js';
import { isEmojiName } from '../../illustration/svg/props.js';

// Everyday nouns whose prop has another name.
const ALIASES = {
  apple: 'red-apple',
  ball: 'soccer-ball',
  bike: 'bicycle',
  boat: 'sailboat',
  book: 'open-book',
  burger: 'hamburger',
  cake: 'tiered-cake',
  car: 'automobile',
  cheese: 'cheese-wedge',
  coffee: 'hot-beverage',
  dinosaur: 't-rex',
  football: 'soccer-ball',
  gift: 'wrapped-gift',
  'ice-cream': 'soft-ice-cream',
  'magnifying-glass': 'magnifying-glass-tilted-right',
  map: 'treasure-map',
  money: 'money-bag',
  noodles: 'steaming-bowl',
  pasta: 'spaghetti',
  phone: 'mobile-phone',
  plane: 'airplane',
  present: 'wrapped-gift',
  ramen: 'steaming-bowl',
  sheep: 'ewe',
  suitcase: 'luggage',
  tea: 'teapot',
  treasure: 'treasure-chest',
  tuna: 'fish',
  ufo: 'flying-saucer',
};

// Emoji names that in a sentence are a subject, a part of one, a place or not a noun.
const IGNORED_NAMES = new Set(
  `adult baby bed boy brain bank cat child chair cloud collision couch dizzy dog door ear eye eyes
  family fog foot girl hole house information leg link man mountain mouth nose ocean person
  prohibited registered school sun sunrise sunset tongue tooth warning watch window woman`.split(
    /\s+/,
  ),
);
const MAX_WORD_COUNT = 3;

/** A prop is an object of the drawing engine or a Fluent Emoji, by its hyphenated English name. */
export function isPropName(name) {
  return isObjectName(name) || isEmojiName(name);
}

function findPropName(words) {
  const name = words.join('-');
  return [name, name.replace(/s$/, ''), name.replace(/es$/, '')]
    .map((form) => (Object.hasOwn(ALIASES, form) ? ALIASES[form] : form))
    .find((form) => isPropName(form) && !IGNORED_NAMES.has(form));
}

/** The props that the English `text` names, in order. The longest name at a position wins. */
export function findPropNames(text = '') {
  const words = text.toLowerCase().match(/[a-z]+/g) ?? [];
  const names = [];
  for (let index = 0; index < words.length; index += 1) {
    for (let wordCount = MAX_WORD_COUNT; wordCount > 0; wordCount -= 1) {
      const name = findPropName(words.slice(index, index + wordCount));
      if (!name) continue;
      names.push(name);
      index += wordCount - 1;
      break;
    }
  }
  return uniq(names);
}

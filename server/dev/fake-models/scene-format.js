// A canned scene is plain English that a real image model could draw. One parser reads both that
// and the free-form scene of a real story model, by the keywords of scene-vocabulary.js.
import { mapValues, pickBy } from 'es-toolkit';
import { findPropNames, isPropName } from './painting/prop-names.js';
import {
  BACKDROPS,
  EFFECTS,
  FOREGROUNDS,
  OUTFITS,
  POSES,
  REACTIONS,
} from './painting/scene-vocabulary.js';

export { BACKDROPS, EFFECTS, findPropNames, FOREGROUNDS, isPropName, OUTFITS, POSES, REACTIONS };

// The words before a prop's name, by the role of the prop.
const FIGURE_PROP_PREFIXES = { handProp: 'holding the', headProp: 'topped with the' };
const SCENE_PROP_PREFIXES = {
  groundProp: 'Beside them: the',
  giantProp: 'Behind them looms the giant',
  skyProp: 'Overhead: the',
};
const SUBJECT_PATTERN = /Subject (\d)/g;

function getPhrase(vocabulary, id) {
  if (id && !Object.hasOwn(vocabulary, id)) throw new Error(`"${id}" is not in the vocabulary`);
  return id && vocabulary[id].phrase;
}

function formatProps(prefixes, values) {
  return Object.entries(prefixes).map(([role, prefix]) => {
    const name = values[role];
    if (name && !isPropName(name)) throw new Error(`${role} "${name}" is not a prop name`);
    return name && `${prefix} ${name.replaceAll('-', ' ')}`;
  });
}

function formatFigure(figure) {
  return [
    `Subject ${figure.subjectNumber} ${getPhrase(POSES, figure.pose ?? 'stand')}`,
    getPhrase(REACTIONS, figure.reaction),
    ...formatProps(FIGURE_PROP_PREFIXES, figure),
  ]
    .filter(Boolean)
    .join(', ');
}

/** The text of a script's `outfits` entry for the id of an outfit. */
export function formatOutfit(outfitId) {
  return getPhrase(OUTFITS, outfitId);
}

/**
 * `scene` is { backdrop, effect?, foreground?, outfit?, groundProp?, giantProp?, skyProp?, figures },
 * and a figure is { subjectNumber, pose?, reaction?, handProp?, headProp? }. `outfit` replaces every
 * subject's outfit in this panel. Throws for a value outside the vocabulary.
 */
export function formatScene(scene) {
  const { backdrop, effect, foreground, outfit, figures = [] } = scene;
  return [
    getPhrase(BACKDROPS, backdrop),
    ...figures.map(formatFigure),
    getPhrase(FOREGROUNDS, foreground),
    outfit && `All wear ${formatOutfit(outfit)}`,
    ...formatProps(SCENE_PROP_PREFIXES, scene),
    getPhrase(EFFECTS, effect),
  ]
    .filter(Boolean)
    .map((sentence) => `${sentence}.`)
    .join(' ');
}

function findByPhrase(vocabulary, text) {
  return Object.keys(vocabulary).find((id) => text.includes(vocabulary[id].phrase));
}

function findByKeywords(vocabulary, text) {
  return Object.keys(vocabulary).find((id) => vocabulary[id].keywords?.test(text));
}

function parseProps(prefixes, text) {
  return mapValues(prefixes, (prefix) => {
    const name = new RegExp(`${prefix} ([^,.]+)`).exec(text)?.[1].replaceAll(' ', '-');
    return isPropName(name) ? name : undefined;
  });
}

/** The id of the outfit that suits `text`, or undefined. */
export function parseOutfit(text = '') {
  return findByPhrase(OUTFITS, text) ?? findByKeywords(OUTFITS, text);
}

const omitUndefined = (object) => pickBy(object, (value) => value !== undefined);

// A subject's clause runs to the next subject or the end of the sentence. In "Subject 1 and
// Subject 2 run", the first clause is only a conjunction, so it extends over the second.
function listClauses(text) {
  return [...text.matchAll(SUBJECT_PATTERN)].map((match) => ({
    subjectNumber: Number(match[1]),
    clause: /^Subject \d(?:(?:,| and|, and) Subject \d)*(?:(?!Subject \d)[^.])*/.exec(
      text.slice(match.index),
    )[0],
  }));
}

function parseCannedScene(text) {
  return {
    backdrop: findByPhrase(BACKDROPS, text),
    effect: findByPhrase(EFFECTS, text),
    foreground: findByPhrase(FOREGROUNDS, text),
    outfit: findByPhrase(OUTFITS, text),
    ...parseProps(SCENE_PROP_PREFIXES, text),
    figures: listClauses(text).map(({ subjectNumber, clause }) => ({
      subjectNumber,
      pose: findByPhrase(POSES, clause),
      reaction: findByPhrase(REACTIONS, clause),
      ...parseProps(FIGURE_PROP_PREFIXES, clause),
    })),
  };
}

function parseFreeFormScene(text) {
  const figures = listClauses(text).map(({ subjectNumber, clause }) => ({
    subjectNumber,
    pose: findByKeywords(POSES, clause),
    reaction: findByKeywords(REACTIONS, clause),
    handProp: findPropNames(/\b(?:hold|carr|clutch|grab|lift|rais|wav).*/i.exec(clause)?.[0])[0],
  }));
  const [groundProp, skyProp] = findPropNames(text).filter((name) =>
    figures.every(({ handProp }) => handProp !== name),
  );
  return {
    backdrop: findByKeywords(BACKDROPS, text) ?? 'park',
    effect: findByKeywords(EFFECTS, text),
    foreground: findByKeywords(FOREGROUNDS, text),
    groundProp,
    skyProp,
    figures,
  };
}

/** The inverse of `formatScene`. Any other English text gives the scene that its keywords suggest. */
export function parseScene(text) {
  const isCanned = Object.values(BACKDROPS).some(({ phrase }) => text.startsWith(`${phrase}.`));
  const scene = isCanned ? parseCannedScene(text) : parseFreeFormScene(text);
  return omitUndefined({ ...scene, figures: scene.figures.map(omitUndefined) });
}

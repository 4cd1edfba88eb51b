import { compactText, createWordPattern } from './prompt-text.js';
import { QUOTATION_PATTERN } from './quotations.js';

/** Matches the ids by which a scene refers to subjects. The group is the 1-based number. */
export const SUBJECT_ID_PATTERN = /\bsubject (\d)\b/gi;

export function getSubjectId(index) {
  return `Subject ${index + 1}`;
}

/** The subject's index for an id such as "Subject 2"; undefined when there is no such subject. */
export function findSubjectIndex(id, subjects) {
  const index = subjects.findIndex(
    (_, subjectIndex) => getSubjectId(subjectIndex).toLowerCase() === id.trim().toLowerCase(),
  );
  return index === -1 ? undefined : index;
}

/** Removes what an image model would draw as lettering: quotations, `letteredTexts` and names. */
export function sanitizeScene(scene, { subjects, letteredTexts = [] }) {
  const names = subjects.map(({ name }) => compactText(name ?? ''));
  // A single word, such as the caption "Rain", can be part of the scene in its own right.
  const phrases = letteredTexts.filter((text) => !/^\w*$/.test(text));
  const unquotedScene = compactText(scene).replace(QUOTATION_PATTERN, '');
  const unletteredScene = unquotedScene.replace(new RegExp(createWordPattern(phrases), 'gu'), '');
  return compactText(replaceNames(unletteredScene, names));
}

// A name can also be an ordinary word. "Sun waves" is the subject; "the Sun" and "warm sun" are not.
function replaceNames(scene, names) {
  const distinctiveNames = names.filter((name) => !/^\w?$/.test(name));
  if (distinctiveNames.length === 0) return scene;
  const pattern = new RegExp(
    `${SUBJECT_ID_PATTERN.source}|(?<!\\b(?:the|an?) )${createWordPattern(distinctiveNames)}`,
    'giu',
  );
  return scene.replace(pattern, (match) => {
    const index = names.findIndex((name) => name.toLowerCase() === match.toLowerCase());
    const isOrdinaryWord = match === match.toLowerCase() && match !== names[index];
    return index === -1 || isOrdinaryWord ? match : getSubjectId(index);
  });
}

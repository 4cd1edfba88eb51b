import { escapeRegExp } from 'es-toolkit';
import { compactText } from './prompt-text.js';

/** Matches the ids by which a scene refers to subjects. The group is the 1-based number. */
export const SUBJECT_ID_PATTERN = /\bsubject (\d)\b/gi;

const QUOTATION_PATTERN = /"[^"]*"|“[^”]*”|„[^“”]*[“”]|«[^»]*»|「[^」]*」/g;
const WORD_CHARACTER = '[\\p{Script=Latin}\\p{N}]';

export function getSubjectId(index) {
  return `Subject ${index + 1}`;
}

/** Removes what an image model would draw as lettering: quotations, the caption and names. */
export function sanitizeScene({ scene, caption }, subjects) {
  const unquotedScene = compactText(scene).replace(QUOTATION_PATTERN, '');
  const anonymousScene = replaceNames(
    unquotedScene.replace(new RegExp(createWordPattern([caption]), 'gu'), ''),
    subjects.map(({ name }) => compactText(name ?? '')),
  );
  return compactText(anonymousScene);
}

function createWordPattern(words) {
  const alternatives = words.toSorted((a, b) => b.length - a.length).map(escapeRegExp);
  return `(?<!${WORD_CHARACTER})(?:${alternatives.join('|')})(?!${WORD_CHARACTER})`;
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

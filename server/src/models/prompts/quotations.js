import { sortBy, uniq } from 'es-toolkit';
import { countCodePoints, truncateText } from './prompt-text.js';
import { makePrintable, MAX_LENGTHS } from './text-limits.js';

const QUOTATION_FORMS = [
  // After a digit, a straight mark means inches.
  /(?<!\d)["＂“”„‟〝][^"＂“”„‟〝〞〟]+["＂“”〞〟]/,
  /«[^«»]+»|»[^«»]+[«»]|‹[^‹›]+›|›[^‹›]+‹/,
  /「[^「」]+」|『[^『』]+』|｢[^｢｣]+｣/,
  // A single mark next to a letter is an apostrophe, as in "can't" and "the dogs' ball".
  /(?<![\p{Cased}\p{N}])['‘‚][\p{L}¿¡].*?['’‘](?!\p{Cased})/u,
  // Hebrew uses the same mark inside an abbreviation.
  /(?<!\p{L})״.+?״(?!\p{L})/u,
];

/** Matches a phrase with its two quotation marks, by the conventions of any language. */
export const QUOTATION_PATTERN = new RegExp(
  QUOTATION_FORMS.map(({ source }) => source).join('|'),
  'gu',
);

/** The quoted phrases of `text`, in order. A phrase that exceeds one balloon is split. */
export function findQuotations(text) {
  const phrases = (text.match(QUOTATION_PATTERN) ?? []).map((match) =>
    makePrintable(match.slice(1, -1)),
  );
  return uniq(phrases.flatMap(splitPhrase));
}

function splitPhrase(phrase) {
  if (phrase === '') return [];
  const start = truncateText(phrase, MAX_LENGTHS.balloon);
  return [start, ...splitPhrase(phrase.slice(start.length).trim())];
}

function getComparisonKey(text) {
  return text.toLowerCase().replace(/[\p{P}\s]/gu, '');
}

/** Restores a quotation's exact form in a balloon that differs only in case or punctuation. */
export function restoreQuotation(text, quotations) {
  const isSpoken = quotations.some((quotation) => text.includes(quotation));
  const key = getComparisonKey(text);
  if (isSpoken || countCodePoints(key) === 0) return text;
  return quotations.find((quotation) => getComparisonKey(quotation) === key) ?? text;
}

/**
 * Gives each quotation that no balloon has a panel of its own, preferring panels without balloons
 * and then later ones. There must be no more quotations than panels.
 */
export function addMissingQuotations(panels, quotations, createBalloon) {
  const isSpokenIn = (panel, quotation) =>
    panel.balloons.some(({ text }) => text.includes(quotation));
  const missingQuotations = quotations.filter(
    (quotation) => !panels.some((panel) => isSpokenIn(panel, quotation)),
  );
  const quotingPanels = quotations.map((quotation) =>
    panels.find((panel) => isSpokenIn(panel, quotation)),
  );
  const freePanels = panels.filter((panel) => !quotingPanels.includes(panel));
  const chosenPanels = sortBy(freePanels.toReversed(), [
    ({ balloons }) => Math.sign(balloons.length),
  ]).slice(0, missingQuotations.length);

  const remainingQuotations = missingQuotations.values();
  return panels.map((panel) =>
    chosenPanels.includes(panel)
      ? { ...panel, balloons: [createBalloon(panel, remainingQuotations.next().value)] }
      : panel,
  );
}

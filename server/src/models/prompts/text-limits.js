import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { findCaptionLanguage } from '../../catalog/caption-languages.js';
import { API_SCHEMAS, PAGE_GRIDS } from '../../http/api-contract.js';
import { findUnprintableCharacter } from '../../lettering/typography/printable-text.js';
import { compactText, countCodePoints } from './prompt-text.js';

const FULL_WIDTH_LANGUAGES = ['ja', 'ko', 'zh', 'zh-Hant'];
const FULL_WIDTH_CHARACTER = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}！？，]/u;
const MIN_BALLOON_LENGTH = 12;

/** In code points. */
export const MAX_LENGTHS = {
  title: API_SCHEMAS.Title.maxLength,
  caption: API_SCHEMAS.CaptionText.maxLength,
  balloon: API_SCHEMAS.BalloonText.maxLength,
  soundEffect: API_SCHEMAS.SoundEffect.maxLength,
};

/** Compact text without the characters that no bundled font can print. */
export function makePrintable(text) {
  const characters = [...compactText(text)];
  return compactText(
    characters.filter((character) => !findUnprintableCharacter(character)).join(''),
  );
}

// No length goes into the JSON schema: maxLength cuts a sentence mid-word, and with minLength the
// grammar of vLLM and SGLang forbids escapes, so that a text ends at its first quotation mark.
export const optionalTextSchema = z.preprocess(
  (text) => text ?? '',
  z.string().overwrite(makePrintable),
);
export const requiredTextSchema = optionalTextSchema.refine(Boolean, 'must not be empty');

/**
 * The language and the lengths to request. Models count characters poorly, so the title and the
 * caption are well below their maximum. `dialogueLength` is for all the balloons of one panel.
 */
export function getTextLimits(captionLang, panelCount) {
  const { maxBalloonCount, dialogueLength } = PAGE_GRIDS[panelCount];
  const widthFactor = FULL_WIDTH_LANGUAGES.includes(captionLang) ? 0.5 : 1;
  return {
    language: { code: captionLang, name: findCaptionLanguage(captionLang).englishName },
    titleLength: 32 * widthFactor,
    captionLength: (panelCount > 9 ? 48 : 64) * widthFactor,
    maxBalloonCount,
    dialogueLength: dialogueLength * widthFactor,
  };
}

/** The width of `text` in Latin characters. */
function measureText(text) {
  const spacingCharacters = [...text.replace(/\p{Mn}/gu, '')];
  return sumBy(spacingCharacters, (character) => (FULL_WIDTH_CHARACTER.test(character) ? 2 : 1));
}

/** The code points that each of a panel's `texts` may have, so that together they fit `capacity`. */
export function getBalloonLengths(texts, capacity) {
  const scale = capacity / Math.max(capacity, sumBy(texts, measureText));
  return texts.map((text) =>
    Math.max(MIN_BALLOON_LENGTH, Math.floor(countCodePoints(text) * scale)),
  );
}

export function measureDialogue(balloons) {
  return sumBy(balloons, ({ text }) => measureText(text));
}

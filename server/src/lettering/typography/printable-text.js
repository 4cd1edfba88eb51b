import { memoize, once, range } from 'es-toolkit';
import { openSync } from 'fontkit';
import { getFontPath } from './fonts.js';
import { replaceStyledLetters } from './prepare-text.js';
import { FALLBACK_FAMILIES } from './typefaces.js';

const BLANK_PATTERN = /[\p{White_Space}\p{Control}\p{Default_Ignorable_Code_Point}]/u;
const UNDEFINED_PATTERN = /[\p{Private_Use}\p{Noncharacter_Code_Point}]/u;
/** Blocks that hold every blank character and styled letter, which need no glyph of their own. */
const GLYPHLESS_BLOCKS = [
  [0, 0x3200],
  [0xfe00, 0x10000],
  [0x1bca0, 0x1d800],
  [0xe0000, 0xe1000],
];

// Unlike the shaper, whose WebAssembly memory never shrinks, fontkit does not retain the file.
const readCodePoints = memoize((family) => {
  const { characterSet } = openSync(getFontPath(family));
  return new Set(
    characterSet.filter((code) => !UNDEFINED_PATTERN.test(String.fromCodePoint(code))),
  );
});

function hasGlyph(character) {
  return FALLBACK_FAMILIES.some((family) => readCodePoints(family).has(character.codePointAt(0)));
}

function isPrintable(character) {
  return BLANK_PATTERN.test(character) || [...replaceStyledLetters(character)].every(hasGlyph);
}

/** The first character of `text` that no bundled font can print, or undefined. */
export function findUnprintableCharacter(text) {
  return [...text.normalize('NFC')].find((character) => !isPrintable(character));
}

/** The first and last code point of each run of printable characters, in ascending order. */
export const listPrintableRanges = once(() => {
  const codePoints = new Set([
    ...GLYPHLESS_BLOCKS.flatMap(([start, end]) => range(start, end)).filter((codePoint) =>
      isPrintable(String.fromCodePoint(codePoint)),
    ),
    ...FALLBACK_FAMILIES.flatMap((family) => [...readCodePoints(family)]),
  ]);
  const ranges = [];
  for (const codePoint of Uint32Array.from(codePoints).sort()) {
    if (ranges.at(-1)?.[1] === codePoint - 1) ranges.at(-1)[1] = codePoint;
    else ranges.push([codePoint, codePoint]);
  }
  return ranges;
});

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { memoize } from 'es-toolkit';
import { Blob, Face, Font } from 'harfbuzzjs';

const require = createRequire(import.meta.url);

/** Every font is scaled to this em, so that glyphs of different fonts share one coordinate space. */
export const UNITS_PER_EM = 1024;
export const EMOJI_FAMILY = 'Noto Color Emoji';

const NOTO_SCRIPTS = `Arabic Hebrew Devanagari Bengali Gujarati Gurmukhi Kannada Malayalam Oriya
  Sinhala Tamil Telugu Thai Lao Khmer Myanmar Armenian Georgian Ethiopic JP SC TC KR`.split(/\s+/);

/** In fallback order. The large CJK fonts come last, so that only CJK text loads them. */
export const NOTO_FAMILIES = ['Noto Sans', ...NOTO_SCRIPTS.map((script) => `Noto Sans ${script}`)];

/** Corrections in em: outlined Bangers needs wider spacing, and the space of Comic Relief is wide. */
const SPACINGS = {
  Bangers: { letter: 0.03, word: 0.05 },
  'Comic Relief': { letter: 0, word: -0.09 },
};
const REGULAR_FAMILIES = ['Bangers', EMOJI_FAMILY];

export function getFontPath(family, variant) {
  const name = variant ?? (REGULAR_FAMILIES.includes(family) ? '400Regular' : '700Bold');
  const packageName = family.toLowerCase().replaceAll(' ', '-');
  const fileName = `${family.replaceAll(' ', '')}_${name}.ttf`;
  return require.resolve(`@expo-google-fonts/${packageName}/${name}/${fileName}`);
}

/**
 * Loads a font on first use. `name` is a family, or a family and a variant: "Noto Sans/900Black".
 * Outlines and extents are cached for each glyph.
 */
export const loadFont = memoize((name) => {
  const [family, variant] = name.split('/');
  const shaper = new Font(new Face(new Blob(readFileSync(getFontPath(family, variant)))));
  shaper.setScale(UNITS_PER_EM, UNITS_PER_EM);
  return {
    shaper,
    spacing: SPACINGS[family] ?? { letter: 0, word: 0 },
    isColored: name === EMOJI_FAMILY,
    hasCharacter: (character) => Boolean(shaper.nominalGlyph(character.codePointAt(0))),
    getExtents: memoize((glyphId) => shaper.glyphExtents(glyphId)),
    getPath: memoize((glyphId) => shaper.glyphToPath(glyphId).replace(/(\.\d)\d+/g, '$1')),
  };
});

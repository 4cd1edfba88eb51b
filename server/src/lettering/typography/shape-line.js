import createBidi from 'bidi-js';
import { Buffer as ShapingBuffer, Direction, shape } from 'harfbuzzjs';
import { EMOJI_FAMILY, loadFont, UNITS_PER_EM } from './fonts.js';
import { isRightToLeft } from './languages.js';

/**
 * The units that each take one font: a character with its marks, an emoji sequence, or a whole
 * Latin, Cyrillic or Greek word, so that a name such as "Nguyễn" does not mix two fonts.
 */
const CLUSTER_PATTERN =
  /(?<word>(?:[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}]\p{Mark}*)+)|.(?:\u200d\p{Extended_Pictographic}|[\p{Mark}\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}])*/gsu;
const EMOJI_PATTERN = /\p{Emoji_Presentation}|\p{Emoji}\ufe0f/u;
const VISIBLE_PATTERN = /[^\p{Default_Ignorable_Code_Point}\p{White_Space}]/gu;
const MISSING_GLYPH_ID = 0;

const bidi = createBidi();
const buffer = new ShapingBuffer();

function findFontName(characters, fontNames) {
  return fontNames.find((name) => characters.every(loadFont(name).hasCharacter));
}

/** Splits `cluster` into characters only when no single font has all of it. */
function assignFonts(cluster, fontNames) {
  const candidates = EMOJI_PATTERN.test(cluster) ? [EMOJI_FAMILY, ...fontNames] : fontNames;
  const fontName = findFontName(cluster.match(VISIBLE_PATTERN) ?? [], candidates);
  if (fontName || [...cluster].length === 1) {
    return [{ length: cluster.length, fontName: fontName ?? fontNames[0] }];
  }
  return [...cluster].flatMap((character) => assignFonts(character, fontNames));
}

/** Splits `text` into runs of one font, one bidirectional level and one kind of script. */
function splitRuns(text, { language, fontNames }) {
  const { levels } = bidi.getEmbeddingLevels(text, isRightToLeft(language) ? 'rtl' : 'ltr');
  const runs = [];
  for (const match of text.matchAll(CLUSTER_PATTERN)) {
    const isAlphabetic = /\p{Letter}/u.test(match[0])
      ? Boolean(match.groups.word)
      : runs.at(-1)?.isAlphabetic;
    let start = match.index;
    for (const { length, fontName } of assignFonts(match[0], fontNames)) {
      const run = { start, length, fontName, isAlphabetic, level: levels[start] };
      const previous = runs.at(-1);
      if (['fontName', 'isAlphabetic', 'level'].every((key) => previous?.[key] === run[key])) {
        previous.length += length;
      } else {
        runs.push(run);
      }
      start += length;
    }
  }
  return runs;
}

/** Rule L2 of the Unicode bidirectional algorithm: reverses the runs at each embedding level. */
function orderVisually(runs, level = 0) {
  const groups = [];
  for (const run of runs) {
    if (run.level > level && groups.at(-1)?.[0].level > level) groups.at(-1).push(run);
    else groups.push([run]);
  }
  return (level % 2 ? groups.reverse() : groups).flatMap((group) =>
    group[0].level > level ? orderVisually(group, level + 1) : group,
  );
}

function shapeRun(text, run, language) {
  buffer.reset();
  buffer.addText(text, run.start, run.length);
  buffer.setDirection(run.level % 2 ? Direction.RTL : Direction.LTR);
  buffer.setLanguage(language);
  buffer.guessSegmentProperties();
  shape(loadFont(run.fontName).shaper, buffer);
  const positions = buffer.getGlyphPositions();
  return buffer.getGlyphInfos().map((info, index) => ({ info, position: positions[index] }));
}

/** Glyphs from left to right, in font units. `textIndex` is where a glyph's characters start. */
function shapeGlyphs(text, style) {
  const glyphs = [];
  let penX = 0;
  for (const run of orderVisually(splitRuns(text, style))) {
    const { spacing } = loadFont(run.fontName);
    for (const { info, position } of shapeRun(text, run, style.language)) {
      // Text that was stored before it had to be printable loses the character; it gets no box.
      if (info.codepoint === MISSING_GLYPH_ID) continue;
      const extraSpace = text[info.cluster] === ' ' ? spacing.word : spacing.letter;
      const advance = position.xAdvance && position.xAdvance + extraSpace * UNITS_PER_EM;
      glyphs.push({
        fontName: run.fontName,
        id: info.codepoint,
        textIndex: info.cluster,
        x: penX + position.xOffset,
        y: position.yOffset,
        advance,
      });
      penX += advance;
    }
  }
  return glyphs;
}

/** The distance in em from the start of `text` to each of its UTF-16 indexes, and to its end. */
export function measureOffsets(text, style) {
  const offsets = new Float64Array(text.length + 1);
  for (const { textIndex, advance } of shapeGlyphs(text, style)) {
    offsets[textIndex + 1] += advance / UNITS_PER_EM;
  }
  for (let index = 1; index <= text.length; index += 1) offsets[index] += offsets[index - 1];
  return offsets;
}

/**
 * Shapes one line. `left`, `width`, `ascent` and `descent` bound its ink, in em.
 *
 * @param {{ language: string, fontNames: string[] }} style
 */
export function shapeLine(text, style) {
  const glyphs = [];
  const ink = { left: Infinity, right: -Infinity, ascent: 0, descent: 0 };
  for (const glyph of shapeGlyphs(text, style)) {
    const extents = loadFont(glyph.fontName).getExtents(glyph.id);
    if (!extents?.width) continue;
    glyphs.push(glyph);
    ink.left = Math.min(ink.left, glyph.x + extents.xBearing);
    ink.right = Math.max(ink.right, glyph.x + extents.xBearing + extents.width);
    ink.ascent = Math.max(ink.ascent, glyph.y + extents.yBearing);
    ink.descent = Math.max(ink.descent, -(glyph.y + extents.yBearing + extents.height));
  }
  return {
    text,
    glyphs,
    left: glyphs.length ? ink.left / UNITS_PER_EM : 0,
    width: glyphs.length ? (ink.right - ink.left) / UNITS_PER_EM : 0,
    ascent: ink.ascent / UNITS_PER_EM,
    descent: ink.descent / UNITS_PER_EM,
  };
}

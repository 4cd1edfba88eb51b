import createBidi from 'bidi-js';

const bidi = createBidi();

const formatCode = (index) => (index + 1).toString(16).padStart(2, '0');
const formatUnicode = (character) => Buffer.from(character, 'utf16le').swap16().toString('hex');

function createStream(document, content) {
  const reference = document.ref({});
  reference.end(content);
  return reference;
}

/**
 * A Type 3 font of blank glyphs, one for each of `characters` (at most 255). PDFKit has no font
 * fallback, and this serves every script without embedding a font file.
 */
function createBlankFont(document, characters) {
  const mappings = characters.map(
    (character, index) =>
      `1 beginbfchar <${formatCode(index)}> <${formatUnicode(character)}> endbfchar`,
  );
  const font = document.ref({
    Type: 'Font',
    Subtype: 'Type3',
    FontBBox: [0, -200, 500, 800],
    FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
    CharProcs: { blank: createStream(document, '500 0 0 -200 500 800 d1') },
    Encoding: { Differences: [1, ...characters.map(() => 'blank')] },
    FirstChar: 1,
    LastChar: characters.length,
    Widths: characters.map(() => 500),
    ToUnicode: createStream(
      document,
      `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
      1 begincodespacerange <00> <ff> endcodespacerange
      ${mappings.join('\n')}
      endcmap CMapName currentdict /CMap defineresource pop end end`,
    ),
  });
  font.end();
  return font;
}

/** Viewers expect glyphs from left to right, and restore the reading order themselves. */
function listCharactersInVisualOrder(text) {
  return bidi
    .getReorderedIndices(text, bidi.getEmbeddingLevels(text))
    .map((index) => String.fromCodePoint(text.codePointAt(index)))
    .filter((character) => character.isWellFormed() && !/\p{Bidi_Control}/u.test(character));
}

/** Makes `text`, which the page shows as art in `box`, available to search and screen readers. */
export function addInvisibleText(document, { text, box }) {
  const characters = listCharactersInVisualOrder(text);
  const font = createBlankFont(document, characters);
  const fontName = `Text${font.id}`;
  document.page.fonts[fontName] = font;
  const fontSize = Math.min(box.height, (2 * box.width) / characters.length);
  const left = box.left + (box.width - (characters.length * fontSize) / 2) / 2;
  const baseline = box.top + box.height / 2 + 0.3 * fontSize;
  const matrix = [fontSize, 0, 0, -fontSize, left, baseline].map((value) => value.toFixed(2));
  const codes = characters.map((_, index) => formatCode(index)).join('');
  const showText = () =>
    document.addContent(`BT /${fontName} 1 Tf ${matrix.join(' ')} Tm <${codes}> Tj ET`);
  document.addStructure(document.struct('P', { actual: text }, showText));
}

import { maxBy } from 'es-toolkit';
import { normalizeText } from '../infrastructure/normalize-text.js';
import { PALETTE } from './palette.js';
import { balanceLines, fitText } from '../lettering/typography/render-text.js';
import { createTextMarkup } from '../lettering/typography/text-markup.js';
import { getCaptionTypeface } from '../lettering/typography/typefaces.js';

/** One unusually long caption reduces the others to no less than this share of the full size. */
const MINIMUM_SHARED_SCALE = 0.8;

export function createCaptionBlock(captionText, language) {
  const text = normalizeText(captionText);
  const typeface = getCaptionTypeface(language);
  const markup = createTextMarkup(text, { language, typeface, color: PALETTE.ink });
  return { text, markup, typeface };
}

/** Draws the captions of one comic, each inside `box`, at a shared font size. */
export async function renderCaptions(captionTexts, { language, box }) {
  const blocks = captionTexts.map((captionText) => createCaptionBlock(captionText, language));
  const minimumSize = Math.round(box.fontSize * MINIMUM_SHARED_SCALE);
  const getSharedSize = (captions) =>
    Math.max(minimumSize, Math.min(...captions.map((caption) => caption.fontSize)));

  // The longest caption nearly always decides the size, which spares the others their search.
  const longest = await fitText(
    maxBy(blocks, (block) => block.text.length),
    box,
  );
  const captions = await Promise.all(
    blocks.map((block) => fitText(block, box, getSharedSize([longest]))),
  );
  const fontSize = getSharedSize(captions);
  return Promise.all(
    blocks.map(async (block, index) => {
      const caption = captions[index];
      const resized = caption.fontSize > fontSize ? await fitText(block, box, fontSize) : caption;
      return balanceLines(block, resized, box);
    }),
  );
}

import { normalizeText } from '../infrastructure/normalize-text.js';
import { PALETTE } from './palette.js';
import { balanceLines, fitText, shrinkText } from './typography/render-text.js';
import { createTextMarkup } from './typography/text-markup.js';
import { getCaptionTypeface } from './typography/typefaces.js';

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
  const captions = await Promise.all(blocks.map((block) => fitText(block, box)));
  const fontSize = Math.max(
    Math.min(...captions.map((caption) => caption.fontSize)),
    Math.round(box.fontSize * MINIMUM_SHARED_SCALE),
  );
  return Promise.all(
    blocks.map(async (block, index) => {
      const caption = captions[index];
      const resized =
        caption.fontSize > fontSize ? await shrinkText(block, box, fontSize) : caption;
      return balanceLines(block, resized, box);
    }),
  );
}

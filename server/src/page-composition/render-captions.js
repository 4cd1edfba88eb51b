import { PALETTE } from './palette.js';
import { fitText } from './typography/render-text.js';
import { createTextMarkup, normalizeText } from './typography/text-markup.js';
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
    captions.map((caption, index) =>
      caption.fontSize > fontSize ? fitText(blocks[index], { ...box, fontSize }) : caption,
    ),
  );
}

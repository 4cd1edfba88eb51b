import { formatNames } from './format-names.js';
import { FOOTER } from './page-layout.js';
import { PALETTE } from './palette.js';
import { createRaster, openRaster, toOverlay, toRaster } from '../lettering/raster.js';
import { createCaptionBlock } from './render-captions.js';
import { renderWordmark } from './render-title.js';
import { fitText } from '../lettering/typography/render-text.js';
import { isRightToLeft } from '../lettering/typography/typefaces.js';

const NAMES_BOX = { width: FOOTER.width - 260, height: FOOTER.height, fontSize: 38 };

/** The subjects' names at the start of the line, and the wordmark at its end. */
export async function renderFooter(subjectNames, language) {
  const [names, wordmark] = await Promise.all([
    fitText(createCaptionBlock(formatNames(subjectNames, language), language), NAMES_BOX),
    renderWordmark({ height: 44, color: PALETTE.wordmark }),
  ]);
  const [start, end] = isRightToLeft(language) ? ['east', 'west'] : ['west', 'east'];
  return toRaster(
    openRaster(createRaster(FOOTER, PALETTE.paper))
      .composite([toOverlay(names, { gravity: start }), toOverlay(wordmark, { gravity: end })])
      .removeAlpha(),
  );
}

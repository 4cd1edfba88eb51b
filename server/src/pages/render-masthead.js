import { memoize } from 'es-toolkit';
import sharp from 'sharp';
import { createHalftonePath, createSvg } from './ornaments.js';
import { MASTHEAD } from './page-layout.js';
import { PALETTE } from './palette.js';
import { openRaster, toOverlay, toRaster } from '../lettering/raster.js';

const renderBackdrop = memoize((isMirrored) => {
  const halftone = createHalftonePath(
    { ...MASTHEAD, pitch: 30 },
    (x) => 0.9 - 0.82 * (isMirrored ? 1 - x : x),
  );
  const svg = createSvg(MASTHEAD, `<path d="${halftone}" fill="${PALETTE.lightBlue}"/>`);
  return toRaster(sharp(svg).flatten({ background: PALETTE.paper }));
});

/** The title lettering on a halftone strip that fades in the reading direction. */
export async function renderMasthead(lettering, { isMirrored }) {
  const overlay = toOverlay(lettering, { gravity: isMirrored ? 'east' : 'west' });
  return toRaster(
    openRaster(await renderBackdrop(isMirrored))
      .composite([overlay])
      .removeAlpha(),
  );
}

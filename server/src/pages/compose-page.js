import { createLinkPreview } from './create-link-preview.js';
import { FOOTER, getPageLayout, MASTHEAD, PAGE } from './page-layout.js';
import { PALETTE } from './palette.js';
import { copyRaster, createRaster, openRaster } from '../lettering/raster.js';
import { renderCells } from './render-cells.js';
import { renderFooter } from './render-footer.js';
import { renderMasthead } from './render-masthead.js';
import { renderTitle } from './render-title.js';
import { isRightToLeft } from '../lettering/typography/typefaces.js';

const PREVIEW_WIDTH = PAGE.width / 2;
const TITLE_BOX = { width: MASTHEAD.width, height: MASTHEAD.height, fontSize: 250 };

/**
 * Letters a comic and lays it out on an A4 page. A panel with a null `image` gets a placeholder.
 *
 * @param {{ title: string, captionLang: string, subjectNames?: string[],
 *   panels: { captionText: string, image: Buffer | null }[] }} comic
 * @returns {Promise<{ page: Buffer, preview: Buffer, linkPreview: Buffer }>} JPEG images.
 */
export async function composePage({ title, captionLang: language, subjectNames = [], panels }) {
  const isMirrored = isRightToLeft(language);
  const { cell, positions } = getPageLayout(panels.length, { isMirrored });
  const [lettering, cells, footer] = await Promise.all([
    renderTitle(title, { language, box: TITLE_BOX }),
    renderCells(panels, { cell, language }),
    renderFooter(subjectNames, language),
  ]);

  const raster = createRaster(PAGE, PALETTE.paper);
  copyRaster(await renderMasthead(lettering, { isMirrored }), raster, MASTHEAD);
  cells.forEach((cellRaster, index) => copyRaster(cellRaster, raster, positions[index]));
  copyRaster(footer, raster, FOOTER);

  const drawnCells = cells.filter((_, index) => panels[index].image);
  const [page, preview, linkPreview] = await Promise.all([
    openRaster(raster)
      .withDensity(PAGE.density)
      .jpeg({ quality: 90, optimiseCoding: false })
      .toBuffer(),
    openRaster(raster)
      .resize(PREVIEW_WIDTH, null, { kernel: 'cubic' })
      .jpeg({ quality: 82 })
      .toBuffer(),
    createLinkPreview({ lettering, cells: drawnCells, isMirrored }),
  ]);
  return { page, preview, linkPreview };
}

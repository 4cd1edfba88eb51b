import { PALETTE } from './palette.js';
import { copyRaster, createRaster, flattenRaster, toRaster } from '../lettering/raster.js';
import { openPanelArt } from './render-art.js';
import { renderCaptions } from './render-captions.js';
import { isRightToLeft } from '../lettering/typography/typefaces.js';

/** A caption band for each of `panels`, with the text at the start of the line. */
export async function renderCaptionBands(panels, { cell, language }) {
  const captionTexts = panels.map((panel) => panel.captionText);
  const captions = await renderCaptions(captionTexts, { language, box: cell.captionBox });
  return Promise.all(
    captions.map(async (caption) => {
      const band = createRaster(cell.band, PALETTE.caption);
      copyRaster(await flattenRaster(caption, PALETTE.caption), band, {
        left: isRightToLeft(language) ? band.width - cell.padding - caption.width : cell.padding,
        top: Math.floor((band.height - caption.height) / 2),
      });
      return band;
    }),
  );
}

/** A framed raster for each of `panels`. */
export async function renderCells(panels, { cell, language }) {
  const [bands, arts] = await Promise.all([
    renderCaptionBands(panels, { cell, language }),
    Promise.all(panels.map((panel) => toRaster(openPanelArt(panel.image, cell.art)))),
  ]);
  return panels.map((_, index) => {
    const raster = createRaster(cell, PALETTE.ink);
    copyRaster(bands[index], raster, cell.band);
    copyRaster(arts[index], raster, cell.art);
    return raster;
  });
}

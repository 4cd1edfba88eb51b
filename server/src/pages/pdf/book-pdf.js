import { formatNames } from '../format-names.js';
import { createCellLayout, FOOTER, getPanelAspectRatio, MASTHEAD, PAGE } from '../page-layout.js';
import { PALETTE } from '../palette.js';
import { openRaster } from '../../lettering/raster.js';
import { openPanelArt } from '../render-art.js';
import { renderCaptionBands } from '../render-cells.js';
import { renderBookCover } from './book-cover.js';
import {
  addPage,
  addTextLayer,
  createDocument,
  drawFullPageImage,
  finishDocument,
} from './pdf-document.js';

/** Leaves 16 mm at each side for a binding. */
const CELL_WIDTH = 2100;
const CELL_STYLE = { border: 16, bandHeight: 440, padding: 72, fontSize: 124 };
const SHADOW_OFFSET = 30;
const PAGE_NUMBER = { x: PAGE.width / 2, y: 3300, radius: 64, fontSize: 76 };

function getBookCell(panelCount) {
  const { border, bandHeight } = CELL_STYLE;
  const artHeight = Math.round((CELL_WIDTH - 2 * border) / getPanelAspectRatio(panelCount));
  const height = artHeight + bandHeight + 3 * border;
  return createCellLayout({ width: CELL_WIDTH, height }, CELL_STYLE);
}

function drawImage(document, image, { left, top, width, height }) {
  document.save().rect(left, top, width, height).clip();
  document.image(image, left, top, { cover: [width, height], align: 'center', valign: 'center' });
  document.restore();
}

function drawCell(document, cell, { captionText, band, art }) {
  const { width, height } = cell;
  document.save().translate((PAGE.width - width) / 2, (PAGE_NUMBER.y - height) / 2);
  document.rect(SHADOW_OFFSET, SHADOW_OFFSET, width, height).fill(PALETTE.lightBlue);
  document.rect(0, 0, width, height).fill(PALETTE.ink);
  drawImage(document, band, cell.band);
  drawImage(document, art, cell.art);
  addTextLayer(document, captionText, cell.band);
  document.restore();
}

function drawPageNumber(document, pageNumber) {
  const { x, y, radius, fontSize } = PAGE_NUMBER;
  const text = String(pageNumber);
  document.circle(x, y, radius).lineWidth(8).fillAndStroke(PALETTE.caption, PALETTE.ink);
  document.fontSize(fontSize).fillColor(PALETTE.ink);
  const left = x - document.widthOfString(text) / 2 - 0.06 * fontSize;
  document.text(text, left, y + 0.36 * fontSize, { lineBreak: false, baseline: 'alphabetic' });
}

async function renderPanelPages(comic, { cell, images }) {
  const bands = await renderCaptionBands(comic.panels, { cell, language: comic.captionLang });
  return Promise.all(
    comic.panels.map(async ({ captionText }, index) => ({
      captionText,
      band: await openRaster(bands[index]).jpeg({ quality: 92 }).toBuffer(),
      art: images[index] ?? (await openPanelArt(null, cell.art).jpeg().toBuffer()),
    })),
  );
}

/** A cover, then one panel a page. `images` has a JPEG for each panel, or null if it failed. */
export async function createBookPdf(comic, images) {
  const { title, subjectNames, captionLang: language } = comic;
  const cell = getBookCell(comic.panelCount);
  const [cover, panelPages] = await Promise.all([
    renderBookCover({ title, subjectNames, language, image: images.find(Boolean) }),
    renderPanelPages(comic, { cell, images }),
  ]);

  const document = createDocument(comic);
  addPage(document);
  drawFullPageImage(document, cover);
  addTextLayer(document, title, MASTHEAD);
  addTextLayer(document, formatNames(subjectNames, language), FOOTER);
  panelPages.forEach((panelPage, index) => {
    addPage(document);
    document.rect(0, 0, PAGE.width, PAGE.height).fill(PALETTE.paper);
    drawCell(document, cell, panelPage);
    drawPageNumber(document, index + 1);
  });
  return finishDocument(document);
}

import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { PAGE } from '../page-layout.js';
import { getFontPath } from '../../lettering/typography/fonts.js';

const TEXT_LAYER_FONT_SIZE = 80;

export function createDocument({ title, captionLang }) {
  return new PDFDocument({
    autoFirstPage: false,
    displayTitle: true,
    font: getFontPath('Bangers'),
    info: { Title: title, Creator: 'Panelkin' },
    lang: captionLang,
    pdfVersion: '1.7',
  });
}

/** Starts an A4 page whose coordinates are the pixels of PAGE. */
export function addPage(document) {
  document.addPage({ size: 'A4', margin: 0 });
  document.scale(document.page.width / PAGE.width, document.page.height / PAGE.height);
}

export function drawFullPageImage(document, image) {
  document.image(image, 0, 0, { width: PAGE.width, height: PAGE.height });
}

/**
 * Makes `text`, which an image shows at `left`, `top`, available to search and screen readers.
 * PDFKit has no font fallback or bidirectional layout, so `text` is the replacement text of an
 * invisible placeholder.
 */
export function addTextLayer(document, text, { left, top }) {
  if (!text) return;
  document.save().fillOpacity(0).markContent('Span', { actual: text });
  document.fontSize(TEXT_LAYER_FONT_SIZE).text('Panelkin', left, top, { lineBreak: false });
  // Poppler measures replacement text by the graphics state at the end of its span, so this
  // repeats the transformation and the font (the document's only one) that `text` has restored.
  document.transform(1, 0, 0, -1, 0, document.page.height);
  document.addContent(`/F1 ${TEXT_LAYER_FONT_SIZE} Tf`);
  document.endMarkedContent().restore();
}

export function finishDocument(document) {
  document.end();
  return buffer(document);
}

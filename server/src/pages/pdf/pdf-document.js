import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import drawSvg from 'svg-to-pdfkit';
import { createSvg } from '../../lettering/svg.js';
import { PAPER_SIZES } from '../page-layout.js';
import { addInvisibleText } from './text-layer.js';

/**
 * @typedef {{ content: string, texts: { text?: string, box: object }[] }} PdfPage
 *   SVG elements in the pixels of the paper size, and the words that they show.
 */

function addPage(document, { content, texts }, paperSize) {
  const size = PAPER_SIZES[paperSize];
  document.addPage({ size: paperSize.toUpperCase(), margin: 0 });
  document.scale(document.page.width / size.width, document.page.height / size.height);
  document.markContent('Artifact');
  drawSvg(document, String(createSvg(size, content)), 0, 0, {
    width: size.width,
    height: size.height,
    assumePt: true,
    imageCallback: (href) => href,
  });
  document.endMarkedContent();
  texts.filter(({ text }) => text).forEach((text) => addInvisibleText(document, text));
}

/** Writes a tagged PDF. `pages` is an iterable of PdfPage. */
export function createPdf({ title, captionLang }, pages, paperSize) {
  const document = new PDFDocument({
    autoFirstPage: false,
    displayTitle: true,
    font: null,
    info: { Title: title, Creator: 'Panelkin' },
    lang: captionLang,
    pdfVersion: '1.7',
    tagged: true,
  });
  for (const page of pages) addPage(document, page, paperSize);
  document.end();
  return buffer(document);
}

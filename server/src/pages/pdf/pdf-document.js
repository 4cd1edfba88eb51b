import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import drawSvg from 'svg-to-pdfkit';
import { createSvg } from '../../lettering/svg.js';
import { PAPER_SIZES } from '../page-layout.js';
import { addInvisibleText } from './text-layer.js';

/**
 * @typedef {{ content: string, texts: { text?: string, box: object }[], isMonochrome?: boolean }} PdfPage
 *   SVG elements in the pixels of the paper size, and the words that they show.
 */

const decodeDataUri = (uri) => Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64');

/** `color` is undefined for a paint that is not a color, such as a gradient's URL. */
function convertToGray(color) {
  if (!color) return color;
  const [[red, green, blue], opacity] = color;
  const luma = Math.round(0.2126 * red + 0.7152 * green + 0.0722 * blue);
  return [[luma, luma, luma], opacity];
}

function addPage(document, { content, texts, isMonochrome }, { paperSize, reusesImages }) {
  const size = PAPER_SIZES[paperSize];
  document.addPage({ size: paperSize.toUpperCase(), margin: 0 });
  document.scale(document.page.width / size.width, document.page.height / size.height);
  document.markContent('Artifact');
  drawSvg(document, String(createSvg(size, content)), 0, 0, {
    width: size.width,
    height: size.height,
    assumePt: true,
    colorCallback: isMonochrome ? convertToGray : undefined,
    // PDFKit embeds a repeated URI once, and to that end keeps every URI until the document ends.
    imageCallback: (uri) => (reusesImages ? uri : decodeDataUri(uri)),
  });
  document.endMarkedContent();
  texts.filter(({ text }) => text).forEach((text) => addInvisibleText(document, text));
}

/** Yields the bytes of a tagged PDF, page by page. `pages` is an iterable of PdfPage, or an async one. */
export async function* generatePdf({ title, captionLang }, pages, options) {
  const document = new PDFDocument({
    autoFirstPage: false,
    displayTitle: true,
    font: null,
    info: { Title: title, Creator: 'Panelkin' },
    lang: captionLang,
    pdfVersion: '1.7',
    tagged: true,
  });
  for await (const page of pages) {
    addPage(document, page, options);
    yield document.read();
    // Lets the thread's other tasks run.
    await setImmediate();
  }
  document.end();
  yield* document;
}

export function createPdf(comic, pages, paperSize) {
  return buffer(generatePdf(comic, pages, { paperSize, reusesImages: true }));
}

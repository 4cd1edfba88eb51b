import { formatNames } from '../format-names.js';
import { FOOTER, getPageLayout, MASTHEAD } from '../page-layout.js';
import { isRightToLeft } from '../../lettering/typography/typefaces.js';
import {
  addPage,
  addTextLayer,
  createDocument,
  drawFullPageImage,
  finishDocument,
} from './pdf-document.js';

/** One A4 page that embeds `pageImage`, the composed JPEG, without recompressing it. */
export function createPagePdf(comic, pageImage) {
  const isMirrored = isRightToLeft(comic.captionLang);
  const { positions } = getPageLayout(comic.panelCount, { isMirrored });
  const document = createDocument(comic);
  addPage(document);
  drawFullPageImage(document, pageImage);
  addTextLayer(document, comic.title, MASTHEAD);
  comic.panels.forEach((panel) =>
    addTextLayer(document, panel.captionText, positions[panel.index]),
  );
  addTextLayer(document, formatNames(comic.subjectNames, comic.captionLang), FOOTER);
  return finishDocument(document);
}

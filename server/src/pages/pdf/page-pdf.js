import sharp from 'sharp';
import { isRightToLeft } from '../../lettering/typography/languages.js';
import { formatCreditLine } from '../credits.js';
import { layOutPanels } from '../letter-panel.js';
import { FOOTER, getPageLayout, MASTHEAD, PAGE, PAPER_SIZES } from '../page-layout.js';
import { locatePanelTexts } from '../panel-transcript.js';
import { fitRectangle } from '../rectangles.js';
import { drawJpeg, fillRectangle } from '../shapes.js';
import { createPdf } from './pdf-document.js';

/** A page stored by an earlier release does not have the paper color of its style's theme. */
async function readPaperColor(pageImage) {
  const corner = { left: 0, top: 0, width: 1, height: 1 };
  return `#${(await sharp(pageImage).extract(corner).raw().toBuffer()).toString('hex')}`;
}

/** A one-page PDF that shows the whole of `pageImage`, the composed JPEG, without recompressing it. */
export async function createPagePdf(comic, pageImage, paperSize) {
  const size = PAPER_SIZES[paperSize];
  const page = fitRectangle(PAGE, size);
  const scale = page.width / PAGE.width;
  const convertToPaper = ({ left, top, width, height }) => ({
    left: page.left + left * scale,
    top: page.top + top * scale,
    width: width * scale,
    height: height * scale,
  });
  const isMirrored = isRightToLeft(comic.captionLang);
  const { cells } = getPageLayout(comic.panelCount, { isMirrored });
  const panels = await layOutPanels(comic);
  const texts = [
    { text: comic.title, box: convertToPaper(MASTHEAD) },
    ...panels.flatMap((panel) =>
      locatePanelTexts(comic, panel, convertToPaper(cells[panel.index])),
    ),
    { text: formatCreditLine(comic), box: convertToPaper(FOOTER) },
  ];
  const content = fillRectangle(size, await readPaperColor(pageImage)) + drawJpeg(pageImage, page);
  return createPdf(comic, [{ content, texts }], paperSize);
}

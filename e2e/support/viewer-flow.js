import { getComicPage } from './library-flow.js';

/** Taps the centre of the panel at `index` on the page, which opens the panel's menu. */
export async function tapPanel(app, comic, index) {
  const { x, y, width, height } = comic.panels[index].pageBox;
  const pageImage = getComicPage(app, comic);
  const size = await pageImage.boundingBox();
  const position = { x: (x + width / 2) * size.width, y: (y + height / 2) * size.height };
  await pageImage.tap({ position });
}

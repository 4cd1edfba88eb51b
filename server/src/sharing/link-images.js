// Browsers may not store the link page's images and a link is public, so they are cached in memory.
// The caller checks the link on every request.
import { getLetteredFileName, loadPanelArt, readCachedImage } from '../comics/comic-art.js';
import { LINK_MASTHEAD_SIZES } from '../pages/create-link-images.js';
import { runRenderTask } from '../pages/render-pool.js';

export function readLinkPanelImage(context, comic, panel) {
  return readCachedImage(`link/${comic.id}/${getLetteredFileName(comic, panel)}`, async () =>
    runRenderTask('createLinkPanelImage', comic, await loadPanelArt(context, panel)),
  );
}

export function readLinkMastheadImage(comic, sizeName) {
  return readCachedImage(`link/${comic.id}/${comic.revision}/${sizeName}`, () =>
    runRenderTask('createLinkMastheadImage', comic, LINK_MASTHEAD_SIZES[sizeName]),
  );
}

import { createCoverImage } from './cover.js';

const THUMBNAIL_WIDTH = 400;
const COVER_SIZE = { width: 2400, height: 3600 };

/** A 2:3 JPEG for the library: a cover with the title, made from the art of `panel`. */
export function createThumbnail(comic, panel, { scale = 1 } = {}) {
  return createCoverImage(comic, panel, { size: COVER_SIZE, width: THUMBNAIL_WIDTH * scale });
}

import sharp from 'sharp';

const THUMBNAIL = { width: 400, height: 600 };

/**
 * A 2:3 JPEG for the library grid. It is cropped at the centre, because a saliency crop prefers a
 * bright prop to a pet.
 */
export function createThumbnail(panelImage) {
  return sharp(panelImage).resize(THUMBNAIL).jpeg({ quality: 76 }).toBuffer();
}

import sharp from 'sharp';

const THUMBNAIL = { width: 400, height: 600 };
const JPEG_OPTIONS = { quality: 76 };
// Cropping a wider panel to 2:3 would cut off a subject who stands at one side.
const MAX_CROPPED_ASPECT_RATIO = 1.2;

/**
 * A 2:3 JPEG for the library grid. It is cropped at the centre, because a saliency crop prefers a
 * bright prop to a pet. A wide panel is shown whole, on a blurred copy of itself.
 */
export async function createThumbnail(panelImage) {
  const { width, height } = await sharp(panelImage).metadata();
  const cover = sharp(panelImage).resize(THUMBNAIL);
  if (width / height <= MAX_CROPPED_ASPECT_RATIO) return cover.jpeg(JPEG_OPTIONS).toBuffer();

  const input = await sharp(panelImage).resize(THUMBNAIL.width).toBuffer();
  return cover.blur(16).composite([{ input }]).jpeg(JPEG_OPTIONS).toBuffer();
}

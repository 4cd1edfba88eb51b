import sharp from 'sharp';

const THUMBNAIL = { width: 400, height: 600 };

/** A 2:3 JPEG for the library grid, cropped around the most salient part of `panelImage`. */
export function createThumbnail(panelImage) {
  return sharp(panelImage)
    .resize({ ...THUMBNAIL, position: sharp.strategy.attention })
    .jpeg({ quality: 76 })
    .toBuffer();
}

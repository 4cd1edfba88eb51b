import { BRAND_BACKGROUND, drawBrandMark } from './brand-mark.js';
import { openImage } from './raster/image.js';
import { WHITE } from './svg/color.js';
import { renderLayer } from './svg/render-layer.js';

/** Paths are relative to the repository root. */
export const BRAND_IMAGES = [
  { path: 'src/assets/icon.png', size: 1024, scale: 0.86, isOpaque: true },
  // Android guarantees only a central circle of 61% of the width.
  { path: 'src/assets/adaptive-icon.png', size: 1024, scale: 0.56 },
  { path: 'src/assets/splash-icon.png', size: 1024, scale: 0.9 },
  { path: 'src/assets/notification-icon.png', size: 96, scale: 1.2, color: WHITE },
  { path: 'src/assets/mark.png', size: 384, scale: 1.28 },
  { path: 'server/assets/brand/mark.png', size: 128, scale: 1.28 },
];

export async function renderBrandImage({ size, scale, color, isOpaque }) {
  const image = await renderLayer(
    drawBrandMark({ scale, color }),
    {},
    { width: size, height: size },
  );
  return openImage(image)
    .flatten(isOpaque ? { background: BRAND_BACKGROUND } : false)
    .png({ compressionLevel: 9 })
    .toBuffer();
}

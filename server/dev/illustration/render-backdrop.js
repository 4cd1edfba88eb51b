import { applyEffects } from './raster/image.js';
import { BACKDROPS } from './backdrops/index.js';
import { renderLayer } from './svg/render-layer.js';

/** Rasterizes the backdrop `backdropName` in `artStyle`, before the style's `printEffects`. */
export async function renderBackdrop(backdropName, artStyle, frame) {
  if (!Object.hasOwn(BACKDROPS, backdropName))
    throw new Error(`Unknown backdrop "${backdropName}"`);
  const parts = [BACKDROPS[backdropName](), artStyle.backdrop.drawOverlay?.()];
  return applyEffects(await renderLayer(parts, artStyle.backdrop, frame), artStyle.backdropEffects);
}

import { BACKDROPS } from './backdrops/index.js';
import { applyEffects } from './raster/image.js';
import { renderLayer } from './svg/render-layer.js';

export function drawBackdrop(name) {
  if (!Object.hasOwn(BACKDROPS, name)) throw new Error(`Unknown backdrop "${name}"`);
  return BACKDROPS[name]();
}

/** Rasterizes the SVG `parts` of a backdrop in `artStyle`, before the style's `printEffects`. */
export async function renderBackdrop(parts, artStyle, frame) {
  const { backdrop, backdropEffects } = artStyle;
  const layer = await renderLayer([parts, backdrop.drawOverlay?.()], backdrop, frame);
  return applyEffects(layer, backdropEffects);
}

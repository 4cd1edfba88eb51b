import { applyEffects } from './raster/image.js';
import { SETTINGS } from './backdrops/index.js';
import { renderLayer } from './svg/render-layer.js';

/** Rasterizes the setting `settingName` in `artStyle`, before the style's `printEffects`. */
export async function renderSetting(settingName, artStyle, frame) {
  if (!Object.hasOwn(SETTINGS, settingName)) throw new Error(`Unknown setting "${settingName}"`);
  const parts = [SETTINGS[settingName](), artStyle.backdrop.drawOverlay?.()];
  return applyEffects(await renderLayer(parts, artStyle.backdrop, frame), artStyle.backdropEffects);
}

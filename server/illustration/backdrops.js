import { applyEffects, encodePng } from './raster/image.js';
import { renderSetting } from './render-setting.js';
import { SETTINGS, TEMPLATE_SETTING_NAMES } from './settings/index.js';
import { getArtStyle } from './styles/art-styles.js';
import { CANVAS_SIZE } from './svg/shapes.js';

export const BACKDROP_NAMES = Object.keys(SETTINGS);

// [x, y, size] of the part of the square canvas that each variant shows.
const FRAMINGS = [
  [0, 0, CANVAS_SIZE],
  [0, 90, 820],
  [180, 90, 820],
];

/**
 * Returns an opaque PNG. A `templateId` cycles through that template's settings by `variantIndex`;
 * without one, `backdropName` is the setting. A setting that repeats gets another framing.
 */
export async function renderBackdrop({
  templateId,
  backdropName,
  styleId,
  width,
  height,
  variantIndex = 0,
}) {
  const settingNames = templateId ? TEMPLATE_SETTING_NAMES[templateId] : [backdropName];
  if (!settingNames) throw new Error(`Unknown templateId "${templateId}"`);
  const artStyle = getArtStyle(styleId);
  const [x, y, size] = FRAMINGS[Math.floor(variantIndex / settingNames.length) % FRAMINGS.length];
  const frame = { width, height, viewBox: [x, y, size, size] };
  const image = await renderSetting(
    settingNames[variantIndex % settingNames.length],
    artStyle,
    frame,
  );
  return encodePng(await applyEffects(image, artStyle.printEffects));
}

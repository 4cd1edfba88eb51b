import { applyEffects, compositeImages, encodePng } from './raster/image.js';
import { drawBackdrop, renderBackdrop } from './render-backdrop.js';
import { getArtStyle } from './styles/art-styles.js';
import { renderLayer } from './svg/render-layer.js';
import { drawGroupAt } from './svg/shapes.js';

/**
 * Returns a PNG of `scene`, `size` pixels high: `{ backdrop, elements, effects, viewBox, aspectRatio }`.
 * An `aspectRatio` below 1 crops the sides of the square canvas. An element is markup
 * or a placed figure. `effects` are lights and weather, which get no outline, and `viewBox` zooms
 * the backdrop for a closer shot.
 */
export async function renderScene(scene, styleId, size) {
  const artStyle = getArtStyle(styleId);
  const frame = { width: Math.round(size * (scene.aspectRatio ?? 1)), height: size };
  const parts = scene.elements.map((element) =>
    element.draw ? drawGroupAt(element.placement, element.draw(artStyle.figure)) : element,
  );
  const [backdrop, figures, effects] = await Promise.all([
    renderBackdrop(drawBackdrop(scene.backdrop), artStyle, { ...frame, viewBox: scene.viewBox }),
    renderLayer(parts, artStyle.figure, frame),
    renderLayer(scene.effects, {}, frame),
  ]);
  const image = await compositeImages(
    backdrop,
    await applyEffects(figures, artStyle.figureEffects),
  );
  return encodePng(
    await applyEffects(await compositeImages(image, effects), artStyle.printEffects),
  );
}

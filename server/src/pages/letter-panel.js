import { setImmediate } from 'node:timers/promises';
import sharp from 'sharp';
import { drawLettering, drawLetteringElements } from '../lettering/draw-lettering.js';
import { layOutLettering } from '../lettering/lay-out-lettering.js';
import { getLetteringFontSize } from '../lettering/lettering-sizes.js';
import { createSvg } from '../lettering/svg.js';
import { getPageLayout, getPanelAspectRatio } from './page-layout.js';
import { drawPlaceholder } from './placeholder.js';
import {
  blendOverlay,
  copyRaster,
  createRaster,
  openRaster,
  setOutputColors,
  renderRaster,
} from './raster.js';
import { scaleRectangle } from './rectangles.js';
import { clipToRectangle, drawJpeg, moveElements } from './shapes.js';
import { getTheme } from './themes/themes.js';

const SCREEN_WIDTH = 1080;
/** Art of about a megapixel is reduced to reach this width, and then a linear kernel is sharp enough. */
const MAX_LINEAR_KERNEL_WIDTH = 768;

/** The lettering of a panel, in the pixels of its cell. Every output scales this one layout. */
function layOutPanel({ captionLang, subjectNames, panelCount }, panel) {
  return layOutLettering({
    size: getPageLayout(panelCount).cellSize,
    fontSize: getLetteringFontSize(panelCount),
    language: captionLang,
    subjectNames,
    artAspectRatio: panel.artAspectRatio ?? getPanelAspectRatio(panelCount),
    heads: panel.heads,
    captionText: panel.captionText,
    balloons: panel.balloons,
    soundEffect: panel.soundEffect,
  });
}

/** The comic's panels, each with its `layout`. The thread's other tasks run between two layouts. */
export async function layOutPanels(comic) {
  const panels = [];
  for (const panel of comic.panels) {
    panels.push({ ...panel, layout: layOutPanel(comic, panel) });
    await setImmediate();
  }
  return panels;
}

function summarizeLayout({ balloons, isFitting }) {
  return { balloonBoxes: balloons.map(({ box }) => box), isFitting };
}

/** @returns {{ balloonBoxes: Box[], isFitting: boolean }} The boxes are in fractions of the cell. */
export function measureLettering(comic, panel) {
  return summarizeLayout(layOutPanel(comic, panel));
}

function openVisibleArt(image, { art, frame, palette }) {
  if (!image) return sharp(createSvg(frame, drawPlaceholder(frame, palette)));
  const kernel = art.width <= MAX_LINEAR_KERNEL_WIDTH ? 'linear' : 'cubic';
  return sharp(image)
    .resize(art.width, art.height, { kernel })
    .extract({ ...frame, left: frame.left - art.left, top: frame.top - art.top });
}

/** The cell without its lettering, as an opaque Raster. */
async function rasterizeArt(image, layout, { palette, scale }) {
  const [size, art, frame] = [layout.size, layout.art, layout.frame].map((rectangle) =>
    scaleRectangle(rectangle, scale),
  );
  const visibleArt = await renderRaster(
    openVisibleArt(image, { art, frame, palette }).removeAlpha(),
  );
  if (frame.width === size.width && frame.height === size.height) return visibleArt;
  const cell = createRaster(size, palette.paper);
  copyRaster(cell, visibleArt, frame);
  return cell;
}

/** The lettered panel as a Raster that is `width` pixels wide. It reuses a `panel.layout`. */
export async function rasterizePanel(comic, panel, width) {
  const { palette, isMonochrome } = getTheme(comic);
  const layout = panel.layout ?? layOutPanel(comic, panel);
  const style = { palette, scale: width / layout.size.width };
  const [cell, lettering] = await Promise.all([
    rasterizeArt(panel.image, layout, style),
    renderRaster(sharp(drawLettering(layout, style))),
  ]);
  blendOverlay(cell, lettering);
  return isMonochrome ? renderRaster(setOutputColors(comic, openRaster(cell))) : cell;
}

/** The lettered panel as a JPEG, `width * scale` pixels wide. */
export async function letterPanel(comic, panel, { width = SCREEN_WIDTH, scale = 1 } = {}) {
  const raster = await rasterizePanel(comic, panel, Math.round(width * scale));
  return openRaster(raster).jpeg({ quality: 86 }).toBuffer();
}

/** The result of measureLettering and the `image` of letterPanel, from one layout. */
export async function previewLettering(comic, panel, options) {
  const layout = layOutPanel(comic, panel);
  const image = await letterPanel(comic, { ...panel, layout }, options);
  return { ...summarizeLayout(layout), image };
}

/** The lettered panel as SVG elements that fill `rectangle`, with the lettering as outlines. */
export function drawPanel(comic, { image, layout }, rectangle) {
  const { palette } = getTheme(comic);
  const { size, art, frame } = layout;
  const background = image
    ? drawJpeg(image, art)
    : moveElements(drawPlaceholder(frame, palette), frame, frame);
  const content = clipToRectangle(frame, background) + drawLetteringElements(layout, { palette });
  return moveElements(content, size, rectangle);
}

import { setImmediate } from 'node:timers/promises';
import sharp from 'sharp';
import { drawLettering, drawLetteringElements } from '../lettering/draw-lettering.js';
import { layOutLettering } from '../lettering/lay-out-lettering.js';
import { getLetteringFontSize } from '../lettering/lettering-sizes.js';
import { createSvg } from '../lettering/svg.js';
import { getPageLayout, getPanelAspectRatio } from './page-layout.js';
import { drawPlaceholder } from './placeholder.js';
import { openRaster, setOutputColors, toRaster } from './raster.js';
import { scaleRectangle } from './rectangles.js';
import { clipToRectangle, drawJpeg, moveElements } from './shapes.js';
import { getTheme } from './themes/themes.js';

const SCREEN_WIDTH = 1080;

/** The lettering of a panel, in the pixels of its cell. Every output scales this one layout. */
export function layOutPanel({ captionLang, subjectNames, panelCount }, panel) {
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

/** The comic's panels, each with its `layout`. The event loop runs between two layouts. */
export async function layOutPanels(comic) {
  const panels = [];
  for (const panel of comic.panels) {
    panels.push({ ...panel, layout: layOutPanel(comic, panel) });
    await setImmediate();
  }
  return panels;
}

function openVisibleArt(image, { art, frame, palette }) {
  if (!image) return sharp(createSvg(frame, drawPlaceholder(frame, palette)));
  return sharp(image)
    .resize(art.width, art.height, { kernel: 'cubic' })
    .extract({ ...frame, left: frame.left - art.left, top: frame.top - art.top });
}

/** The lettered panel as a Raster that is `width` pixels wide. */
export async function rasterizePanel(comic, panel, width) {
  const { palette } = getTheme(comic);
  const layout = layOutPanel(comic, panel);
  const scale = width / layout.size.width;
  const [size, art, frame] = [layout.size, layout.art, layout.frame].map((rectangle) =>
    scaleRectangle(rectangle, scale),
  );
  // In one pipeline, compositing would request the resized art in small, overlapping tiles.
  const visibleArt = await toRaster(openVisibleArt(panel.image, { art, frame, palette }));
  const letteredPanel = openRaster(visibleArt)
    .extend({
      left: frame.left,
      top: frame.top,
      right: size.width - frame.left - frame.width,
      bottom: size.height - frame.top - frame.height,
      background: palette.paper,
    })
    .composite([{ input: drawLettering(layout, { palette, scale }) }]);
  return toRaster(setOutputColors(comic, letteredPanel));
}

/** The lettered panel as a JPEG, `width * scale` pixels wide. */
export async function letterPanel(comic, panel, { width = SCREEN_WIDTH, scale = 1 } = {}) {
  const raster = await rasterizePanel(comic, panel, Math.round(width * scale));
  return openRaster(raster).jpeg({ quality: 86 }).toBuffer();
}

/** The lettered panel as SVG elements that fill `rectangle`, with the lettering as outlines. */
export function drawPanel(comic, { image, layout }, rectangle) {
  const { palette } = getTheme(comic);
  const { size, art, frame } = layout;
  const ground = image
    ? drawJpeg(image, art)
    : moveElements(drawPlaceholder(frame, palette), frame, frame);
  const content = clipToRectangle(frame, ground) + drawLetteringElements(layout, { palette });
  return moveElements(content, size, rectangle);
}

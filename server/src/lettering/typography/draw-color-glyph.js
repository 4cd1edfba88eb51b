import { memoize } from 'es-toolkit';
import { PaintCompositeMode, PaintExtend, PaintFuncs } from 'harfbuzzjs';
import { EMOJI_FAMILY, loadFont } from './fonts.js';

// HarfBuzz walks the paint graph of a COLRv1 glyph, and these callbacks translate it to SVG. A
// `canvas` holds the open `groups` of markup and the stack of transforms and clip outlines.

const SPREAD_METHODS = { [PaintExtend.REPEAT]: 'repeat', [PaintExtend.REFLECT]: 'reflect' };

function formatColor({ red, green, blue, alpha }) {
  return `rgba(${red},${green},${blue},${alpha / 255})`;
}

function joinTransforms(entries) {
  return ['scale(1)', ...entries.map((entry) => entry.transform ?? '')].join(' ').trim();
}

/** Fills the innermost clip outline. `createFill` gets the transforms that were pushed after it. */
function fillOutline(canvas, createFill) {
  const { stack, groups } = canvas;
  const clipIndex = stack.findLastIndex((entry) => entry.path);
  if (clipIndex === -1) return;
  const fill = createFill(joinTransforms(stack.slice(clipIndex)));
  const transform = joinTransforms(stack.slice(0, clipIndex));
  groups
    .at(-1)
    .push(`<path transform="${transform}" d="${stack[clipIndex].path}" fill="${fill}"/>`);
}

function fillGradient(canvas, { extend, colorStops }, { element, geometry }) {
  fillOutline(canvas, (transform) => {
    const id = `emoji-${canvas.glyphId}-${canvas.definitions.length}`;
    const stops = colorStops.map(
      ({ offset, color }) => `<stop offset="${offset}" stop-color="${formatColor(color)}"/>`,
    );
    canvas.definitions.push(
      `<${element} id="${id}" ${geometry} gradientUnits="userSpaceOnUse" gradientTransform="${transform}"
        spreadMethod="${SPREAD_METHODS[extend] ?? 'pad'}">${stops.join('')}</${element}>`,
    );
    return `url(#${id})`;
  });
}

/** COLRv1 gives a third point that sets the direction of the isolines; SVG takes their normal. */
function formatLinearGeometry([x0, y0, x1, y1, x2, y2]) {
  const [normalX, normalY] = [y2 - y0, x0 - x2];
  const ratio = ((x1 - x0) * normalX + (y1 - y0) * normalY) / (normalX ** 2 + normalY ** 2);
  return `x1="${x0}" y1="${y0}" x2="${x0 + ratio * normalX}" y2="${y0 + ratio * normalY}"`;
}

function createPaintFunctions() {
  const paintFunctions = new PaintFuncs();
  const popStack = (canvas) => canvas.stack.pop();
  paintFunctions.setPushTransformFunc((...values) =>
    values[6].stack.push({ transform: `matrix(${values.slice(0, 6)})` }),
  );
  paintFunctions.setPopTransformFunc(popStack);
  paintFunctions.setPushClipGlyphFunc((glyphId, font, canvas) =>
    canvas.stack.push({ path: font.glyphToPath(glyphId) }),
  );
  paintFunctions.setPushClipRectangleFunc((...values) => values[4].stack.push({}));
  paintFunctions.setPopClipFunc(popStack);
  paintFunctions.setColorFunc((isForeground, color, canvas) =>
    fillOutline(canvas, () => formatColor(color)),
  );
  paintFunctions.setLinearGradientFunc((colorLine, ...values) =>
    fillGradient(values[6], colorLine, {
      element: 'linearGradient',
      geometry: formatLinearGeometry(values),
    }),
  );
  paintFunctions.setRadialGradientFunc((colorLine, ...[fx, fy, fr, cx, cy, r, canvas]) =>
    fillGradient(canvas, colorLine, {
      element: 'radialGradient',
      geometry: `fx="${fx}" fy="${fy}" fr="${fr}" cx="${cx}" cy="${cy}" r="${r}"`,
    }),
  );
  paintFunctions.setPushGroupFunc((canvas) => canvas.groups.push([]));
  paintFunctions.setPopGroupFunc((mode, { groups }) => {
    const group = groups.pop();
    // The font uses the other modes only to shade the folds of flags, which print flat instead.
    if (mode === PaintCompositeMode.SRC_OVER) groups.at(-1).push(...group);
  });
  return paintFunctions;
}

const PAINT_FUNCTIONS = createPaintFunctions();

/** The SVG of one glyph of the emoji font, in font units. */
export const drawColorGlyph = memoize((glyphId) => {
  const canvas = { glyphId, stack: [], groups: [[]], definitions: [] };
  loadFont(EMOJI_FAMILY).shaper.paintGlyph(glyphId, PAINT_FUNCTIONS, canvas);
  return [...canvas.definitions, ...canvas.groups[0]].join('');
});

import { getCenter, insetRectangle } from './rectangles.js';
import { drawJpeg, fillRectangle, strokeRectangle, transformElements } from './shapes.js';

/** A JPEG that fills `rectangle`, on a mat of paper with a shadow, turned by `angle` degrees. */
export function drawCard(jpeg, { rectangle, palette, angle = 0, matRatio = 0.022 }) {
  const unit = rectangle.width / 100;
  const mat = insetRectangle(rectangle, -matRatio * rectangle.width);
  const shadow = { ...mat, left: mat.left + 1.2 * unit, top: mat.top + 1.6 * unit };
  const { x, y } = getCenter(rectangle);
  return transformElements(
    `rotate(${angle} ${x} ${y})`,
    `<g fill-opacity="0.4">${fillRectangle(shadow, '#000000')}</g>` +
      fillRectangle(mat, palette.paper) +
      drawJpeg(jpeg, rectangle) +
      strokeRectangle(mat, { color: palette.ink, lineWidth: 0.3 * unit }),
  );
}

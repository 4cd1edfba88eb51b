// Each function returns SVG elements. The book converts them to PDF, so they use no filters.

function formatRectangle({ left = 0, top = 0, width, height }) {
  return `x="${left}" y="${top}" width="${width}" height="${height}"`;
}

export function fillRectangle(rectangle, color, cornerRadius = 0) {
  return `<rect ${formatRectangle(rectangle)} rx="${cornerRadius}" fill="${color}"/>`;
}

/** The line lies inside `rectangle`. */
export function strokeRectangle(rectangle, { color, lineWidth, cornerRadius = 0, opacity = 1 }) {
  const { left = 0, top = 0, width, height } = rectangle;
  const centerLine = {
    left: left + lineWidth / 2,
    top: top + lineWidth / 2,
    width: width - lineWidth,
    height: height - lineWidth,
  };
  return `<rect ${formatRectangle(centerLine)} rx="${cornerRadius}" fill="none" stroke="${color}"
    stroke-width="${lineWidth}" stroke-opacity="${opacity}"/>`;
}

export function fillCircle({ x, y, radius }, color, opacity = 1) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function fillPath(pathData, color, opacity = 1) {
  return `<path d="${pathData}" fill="${color}" fill-opacity="${opacity}"/>`;
}

// An id derived from the definition is shared only by equal definitions.
const createId = (...parts) => parts.join('_').replace(/\W/g, '-');

/** Evenly spaced `colors`, from the top down or from left to right. */
export function fillGradient(rectangle, colors, { isHorizontal = false } = {}) {
  const id = createId('gradient', isHorizontal, ...colors);
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const end = isHorizontal ? 'x2="1" y2="0"' : 'x2="0" y2="1"';
  return `<linearGradient id="${id}" ${end}>${stops.join('')}</linearGradient>
    ${fillRectangle(rectangle, `url(#${id})`)}`;
}

export function clipToRectangle(rectangle, content, cornerRadius = 0) {
  const id = createId('clip', formatRectangle(rectangle), cornerRadius);
  return `<clipPath id="${id}">${fillRectangle(rectangle, '#000', cornerRadius)}</clipPath>
    <g clip-path="url(#${id})">${content}</g>`;
}

export function transformElements(transform, content) {
  return `<g transform="${transform}">${content}</g>`;
}

/** Maps `content`, drawn at the origin in `size`, onto `rectangle`. */
export function moveElements(content, size, { left, top, width }) {
  return transformElements(`translate(${left} ${top}) scale(${width / size.width})`, content);
}

export function drawJpeg(jpeg, rectangle) {
  return `<image ${formatRectangle(rectangle)} preserveAspectRatio="xMidYMid slice"
    href="data:image/jpeg;base64,${jpeg.toString('base64')}"/>`;
}

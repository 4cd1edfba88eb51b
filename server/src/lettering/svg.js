/** An SVG document for sharp. `content` is in the units of `size`, rendered `scale` times as large. */
export function createSvg({ width, height }, content, scale = 1) {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${Math.round(width * scale)}" height="${Math.round(height * scale)}"
      viewBox="0 0 ${width} ${height}" preserveAspectRatio="none">${content}</svg>`,
  );
}

import sharp from 'sharp';

/**
 * Uncompressed 8-bit pixels. Opaque parts are assembled by copying rows, which is several times
 * faster on a full page than alpha compositing.
 *
 * @typedef {{ data: Buffer, width: number, height: number, channels: number }} Raster
 */

/** An RGB raster of one `color`, given as `#RRGGBB`. */
export function createRaster({ width, height }, color) {
  const data = Buffer.alloc(width * height * 3, color.slice(1), 'hex');
  return { data, width, height, channels: 3 };
}

/** Copies `source` into `target`. Both have the same channel count, and `source` lies inside. */
export function copyRaster(source, target, { left, top }) {
  const rowLength = source.width * source.channels;
  for (let row = 0; row < source.height; row += 1) {
    const targetOffset = ((top + row) * target.width + left) * target.channels;
    source.data.copy(target.data, targetOffset, row * rowLength, (row + 1) * rowLength);
  }
}

export async function toRaster(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels };
}

export function openRaster({ data, width, height, channels }) {
  return sharp(data, { raw: { width, height, channels } });
}

/** An item for sharp's `composite`. */
export function toOverlay({ data, width, height, channels }, placement) {
  return { input: data, raw: { width, height, channels }, ...placement };
}

export function flattenRaster(raster, background) {
  return toRaster(openRaster(raster).flatten({ background }));
}

export function toCenteredOverlay(raster, { x, y }) {
  const left = Math.round(x - raster.width / 2);
  return toOverlay(raster, { left, top: Math.round(y - raster.height / 2) });
}

/** A larger copy of an RGB raster, framed in `color`. */
export function addBorder(raster, { size, color }) {
  const framed = createRaster(
    { width: raster.width + 2 * size, height: raster.height + 2 * size },
    color,
  );
  copyRaster(raster, framed, { left: size, top: size });
  return framed;
}

/** An RGBA copy, rotated clockwise by `angle` degrees. */
export function rotateRaster(raster, angle) {
  return toRaster(openRaster(raster).rotate(angle, { background: 'transparent' }));
}

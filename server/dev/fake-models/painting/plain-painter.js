import sharp from 'sharp';

const SIZE_DIVISOR = 4;

/** Paints a small image of one colour, which differs with the seed. Fast enough for tests. */
export function createPlainPainter() {
  return {
    paintPanel({ size, seed }) {
      const create = {
        width: size.width / SIZE_DIVISOR,
        height: size.height / SIZE_DIVISOR,
        channels: 3,
        background: { r: seed & 0xff, g: (seed >> 8) & 0xff, b: (seed >> 16) & 0xff },
      };
      return sharp({ create }).png().toBuffer();
    },
    close() {},
  };
}

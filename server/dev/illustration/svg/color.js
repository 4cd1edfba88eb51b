import { minBy, sum } from 'es-toolkit';

export const INK = '#16101f';
export const WHITE = '#ffffff';

/** Converts `#rgb` or `#rrggbb` to `[red, green, blue]`. */
export function parseColor(color) {
  const digits = color.length === 4 ? color.slice(1).replace(/./g, '$&$&') : color.slice(1);
  return [...Buffer.from(digits, 'hex')];
}

export function mixColors(color, targetColor, ratio) {
  const target = parseColor(targetColor);
  const channels = parseColor(color).map((value, index) => value + (target[index] - value) * ratio);
  return `#${Buffer.from(channels.map(Math.round)).toString('hex')}`;
}

export const darkenColor = (color, ratio = 0.2) => mixColors(color, '#2a0f33', ratio);
export const lightenColor = (color, ratio = 0.2) => mixColors(color, '#fffaf0', ratio);

export function findNearestColor(color, palette) {
  const channels = parseColor(color);
  return minBy(palette, (candidate) =>
    sum(parseColor(candidate).map((value, index) => (value - channels[index]) ** 2)),
  );
}

import fc from 'fast-check';

const intervals = fc
  .uniqueArray(fc.integer({ min: 0, max: 1000 }), { minLength: 2, maxLength: 2 })
  .map(([first, second]) => [Math.min(first, second) / 1000, Math.abs(first - second) / 1000]);

export const boxes = fc
  .tuple(intervals, intervals)
  .map(([[x, width], [y, height]]) => ({ x, y, width, height }));

export function assertProperty(property, runCount = 500) {
  return fc.assert(property, { seed: 20_270_110, numRuns: runCount });
}

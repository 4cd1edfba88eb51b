import fc from 'fast-check';

import { fitInFrame } from './reader-geometry';

const lengths = fc.integer({ min: 100, max: 1400 });
const aspectRatios = fc.double({ min: 0.5, max: 2, noNaN: true });

test('a fitted size stays inside any frame and touches two of its edges', () => {
  const property = fc.property(lengths, lengths, aspectRatios, (width, height, aspectRatio) => {
    const size = fitInFrame({ width, height }, aspectRatio);
    expect(Math.max(size.width / width, size.height / height)).toBeCloseTo(1);
  });
  fc.assert(property, { seed: 1 });
});

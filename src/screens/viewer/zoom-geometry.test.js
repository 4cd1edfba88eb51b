import fc from 'fast-check';
import { fitPage, getMaxOffset, getZoomedOffset } from './zoom-geometry';

const lengths = fc.integer({ min: 100, max: 1400 });

test('a fitted page stays inside any frame and touches two of its edges', () => {
  const property = fc.property(lengths, lengths, (width, height) => {
    const page = fitPage({ width, height });
    expect(Math.max(page.width / width, page.height / height)).toBeCloseTo(1);
  });
  fc.assert(property, { seed: 1 });
});

test('the point under the fingers stays there while zooming', () => {
  const offsets = fc.integer({ min: -500, max: 500 });
  const factors = fc.double({ min: 0.2, max: 6, noNaN: true });
  const property = fc.property(offsets, offsets, factors, (offset, pagePoint, factor) => {
    const focus = offset + pagePoint;
    expect(getZoomedOffset(offset, focus, factor) + pagePoint * factor).toBeCloseTo(focus);
  });
  fc.assert(property, { seed: 1 });
});

test('a page that fits its frame cannot be panned', () => {
  expect(getMaxOffset(300, 390, 1)).toBe(0);
});

test('a zoomed page pans until its edge meets the edge of the frame', () => {
  expect(getMaxOffset(300, 400, 2)).toBe(100);
});

import fc from 'fast-check';

import { moveBox, resizeBox, rotateBox, scaleBox } from './boxes';

const SEED = { seed: 1 };
const TOLERANCE = 1e-9;
const MIN_SIZE = { width: 0.1, height: 0.2 };

const createNumber = (min, max) => fc.double({ min, max, noNaN: true });

const anyBox = fc
  .tuple(createNumber(0, 1), createNumber(0, 1), createNumber(0.1, 1), createNumber(0.2, 1))
  .map(([x, y, width, height]) => ({ x: x * (1 - width), y: y * (1 - height), width, height }));
const anyOffset = fc.record({ x: createNumber(-2, 2), y: createNumber(-2, 2) });
const anyDrag = fc.record({ isLeft: fc.boolean(), isTop: fc.boolean(), offset: anyOffset });

const isValidBox = ({ x, y, width, height }) =>
  Math.min(x, y) >= 0 &&
  Math.max(x + width, y + height) <= 1 + TOLERANCE &&
  Math.min(width - MIN_SIZE.width, height - MIN_SIZE.height) >= -TOLERANCE;

test.each([
  ['moveBox', moveBox, anyOffset],
  ['resizeBox', resizeBox, anyDrag],
  ['scaleBox', scaleBox, createNumber(0.01, 20)],
])('%s keeps a box inside the photo and at the minimum size', (_name, changeBox, anyChange) => {
  fc.assert(
    fc.property(anyBox, anyChange, (box, change) => isValidBox(changeBox(box, change, MIN_SIZE))),
    SEED,
  );
});

test('rotateBox maps the top left region to the top right one', () => {
  expect(rotateBox({ x: 0, y: 0, width: 0.5, height: 0.25 })).toEqual({
    x: 0.75,
    y: 0,
    width: 0.25,
    height: 0.5,
  });
});

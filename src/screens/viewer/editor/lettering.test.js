import fc from 'fast-check';

import { createLetteringRequest, moveBox, parseLetteringRequest } from './lettering';

const OPTIONS = { seed: 1 };

const createFraction = (min, max) => fc.double({ min, max, noNaN: true });
const text = fc.string({ unit: fc.constantFrom('a', 'e', '\u0301', ' ', '\n', '🐶') });

test('a moved box keeps its size and stays inside the panel', () => {
  const size = createFraction(0.01, 1);
  const distance = createFraction(-5, 5);
  const offsets = fc.record({ x: distance, y: distance });

  fc.assert(
    fc.property(size, size, offsets, (width, height, offset) => {
      const box = moveBox({ x: 0, y: 0, width, height }, offset);

      expect(box).toMatchObject({ width, height });
      expect(Math.min(box.x, box.y)).toBeGreaterThanOrEqual(0);
      expect(Math.max(box.x + width, box.y + height)).toBeLessThanOrEqual(1);
    }),
    OPTIONS,
  );
});

test('a stored request reopens as lettering that gives the same request', () => {
  const balloon = fc.record({
    speakerIndex: fc.option(fc.nat(5)),
    kind: fc.constant('speech'),
    text,
  });
  const letterings = fc.record({
    captionText: text,
    soundEffect: text,
    balloons: fc.array(balloon),
  });

  fc.assert(
    fc.property(letterings, (lettering) => {
      const request = createLetteringRequest(lettering);

      expect(createLetteringRequest(parseLetteringRequest(request))).toEqual(request);
    }),
    OPTIONS,
  );
});

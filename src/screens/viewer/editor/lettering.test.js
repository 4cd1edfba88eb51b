import fc from 'fast-check';

import { createLetteringRequest, parseLetteringRequest } from './lettering';

const OPTIONS = { seed: 1 };

const text = fc.string({ unit: fc.constantFrom('a', 'e', '\u0301', ' ', '\n', '🐶') });

test('a stored request round-trips through its lettering', () => {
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

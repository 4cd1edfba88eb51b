import fc from 'fast-check';

import { addSubject, getFaceCrop } from './subjects';

const OPTIONS = { seed: 20270110 };
const TOLERANCE = 1e-6;

const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const side = fc.integer({ min: 512, max: 2048 });
const photos = fc.record({ width: side, height: side });
const taps = fc.array(
  fc.record({
    id: fc.uuid(),
    kind: fc.constantFrom('person', 'pet'),
    point: fc.record({ x: fraction, y: fraction }),
  }),
  { minLength: 1, maxLength: 6 },
);

function assertForAddedSubjects(check) {
  const property = fc.property(photos, taps, (photo, additions) => {
    check(
      additions.reduce((subjects, addition) => addSubject(subjects, photo, addition), []),
      photo,
    );
  });
  fc.assert(property, OPTIONS);
}

test('an added box lies inside the photo', () => {
  assertForAddedSubjects((subjects) =>
    subjects.forEach(({ boundingBox: { x, y, width, height } }) => {
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(Math.max(x + width, y + height)).toBeLessThan(1 + TOLERANCE);
    }),
  );
});

test('added subjects are ordered left to right', () => {
  assertForAddedSubjects((subjects) => {
    const centers = subjects.map(({ boundingBox }) => boundingBox.x + boundingBox.width / 2);
    expect(centers).toEqual([...centers].sort((first, second) => first - second));
  });
});

test('a face crop lies inside the photo', () => {
  assertForAddedSubjects(([subject], photo) => {
    const { left, top, size } = getFaceCrop({ ...subject, isFace: true }, photo);
    expect(Math.min(left, top)).toBeGreaterThanOrEqual(0);
    expect(Math.max(left + size - photo.width, top + size - photo.height)).toBeLessThan(TOLERANCE);
  });
});

test('the crop of a standing body is the top of its box', () => {
  const subject = { kind: 'person', boundingBox: { x: 0.25, y: 0.125, width: 0.25, height: 0.75 } };

  expect(getFaceCrop(subject, { width: 1000, height: 1000 })).toEqual({
    left: 250,
    top: 125,
    size: 250,
  });
});

test('the crop of a face surrounds its box', () => {
  const subject = { isFace: true, boundingBox: { x: 0.4, y: 0.4, width: 0.2, height: 0.2 } };

  expect(getFaceCrop(subject, { width: 1000, height: 1000 })).toEqual({
    left: 355,
    top: 355,
    size: 290,
  });
});

import fc from 'fast-check';

import {
  createDetectedFields,
  createMarkedFields,
  getAvatarBox,
  getCropBox,
  listBlurBoxes,
  listBlurLayers,
} from './photo-subjects';

const createFace = (x) => ({
  kind: 'person',
  isFace: true,
  boundingBox: { x, y: 0.2, width: 0.1, height: 0.2 },
  cropBox: { x: x - 0.1, y: 0.1, width: 0.3, height: 0.6 },
  blurBox: { x: x - 0.02, y: 0.1, width: 0.14, height: 0.32 },
});

const [LEFT_FACE, RIGHT_FACE] = [createFace(0.3), createFace(0.41)];
const PHOTO = {
  fileName: 'photo.jpeg',
  width: 2000,
  height: 1000,
  detectedSubjects: [LEFT_FACE, RIGHT_FACE],
};

test("an unchanged subject has the detection's crop", () => {
  expect(getCropBox(createDetectedFields(PHOTO, LEFT_FACE), PHOTO)).toEqual(LEFT_FACE.cropBox);
});

test('a moved subject is cropped to exactly its box', () => {
  const boundingBox = { x: 0, y: 0, width: 0.5, height: 0.5 };
  const subject = { ...createDetectedFields(PHOTO, LEFT_FACE), boundingBox };

  expect(getCropBox(subject, PHOTO)).toEqual(boundingBox);
});

test('the blur excludes a kept face, and a removed face is the top layer', () => {
  expect(listBlurLayers(PHOTO, [createDetectedFields(PHOTO, LEFT_FACE)])).toEqual([
    { box: RIGHT_FACE.blurBox, isBlurred: true },
    { box: LEFT_FACE.boundingBox, isBlurred: false },
    { box: RIGHT_FACE.boundingBox, isBlurred: true },
  ]);
});

test('a marked subject does not change the blur of removed subjects', () => {
  const subject = createMarkedFields(PHOTO, 'pet', { x: 0.35, y: 0.3 });

  expect(listBlurLayers(PHOTO, [subject])).toEqual(listBlurLayers(PHOTO, []));
});

describe('a background face', () => {
  const photo = { ...PHOTO, detectedSubjects: [], backgroundFaces: [LEFT_FACE, RIGHT_FACE] };
  const listBlurredBoxes = (kind) =>
    listBlurLayers(photo, [createMarkedFields(photo, kind, { x: 0.38, y: 0.3 })])
      .filter(({ isBlurred }) => isBlurred)
      .map(({ box }) => box);

  test('is sharp when it is the most central one in the box of a marked person', () => {
    expect(listBlurredBoxes('person')).toEqual([RIGHT_FACE.blurBox, RIGHT_FACE.boundingBox]);
  });

  test('is among the blur boxes when a marked person has a more central one', () => {
    const subject = createMarkedFields(photo, 'person', { x: 0.38, y: 0.3 });

    expect(listBlurBoxes(photo, [subject])).toEqual([RIGHT_FACE.boundingBox]);
  });

  test('is sharp when a removal that an edit carried over is undone', () => {
    const region = { ...LEFT_FACE, isFace: false, isUndetected: true };
    const editedPhoto = { ...photo, detectedSubjects: [region] };

    const layers = listBlurLayers(editedPhoto, [createDetectedFields(editedPhoto, region)]);

    expect(layers).not.toContainEqual({ box: LEFT_FACE.boundingBox, isBlurred: true });
  });

  test('stays blurred in the box of a marked pet', () => {
    expect(listBlurredBoxes('pet')).toContainEqual(LEFT_FACE.boundingBox);
  });
});

test("a marked subject's box and avatar are squares inside any photo", () => {
  const anyFraction = fc.double({ min: 0, max: 1, noNaN: true });
  const anyLength = fc.integer({ min: 512, max: 2048 });
  const anyPhoto = fc.record({ width: anyLength, height: anyLength });

  fc.assert(
    fc.property(anyPhoto, fc.record({ x: anyFraction, y: anyFraction }), (photo, point) => {
      const subject = createMarkedFields(photo, 'pet', point);
      for (const { x, y, width, height } of [subject.boundingBox, getAvatarBox(subject, photo)]) {
        expect(width * photo.width).toBeCloseTo(height * photo.height);
        expect(Math.min(x, y, 1 - x - width, 1 - y - height)).toBeGreaterThan(-1e-9);
      }
    }),
    { seed: 1 },
  );
});

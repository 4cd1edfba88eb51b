import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { convertToPixelRegion, expandBox } from '../../src/photos/box-geometry.js';
import { applyCorrections } from '../../src/photos/corrections.js';
import { prepareImages } from '../../src/photos/prepare-images.js';
import { assertProperty, boxes } from './arbitraries.js';

// The photo is gray but for black and white stripes on one face. Blurred stripes are gray too, so
// a high contrast anywhere in an image means that part of that face is visible.
const PHOTO_SIZE = { width: 128, height: 128 };
const MAX_BLURRED_CONTRAST = 60;
const MIN_INTACT_CONTRAST = 200;

const kinds = fc.constantFrom('person', 'pet');
const offsets = fc.integer({ min: 0, max: 75 }).map((percent) => percent / 100);
const faces = fc
  .record({ x: offsets, y: offsets })
  .map((corner) => ({ ...corner, width: 0.25, height: 0.25 }))
  .map((boundingBox) => ({ kind: 'person', isFace: true, boundingBox }));
const margins = fc.integer({ min: -20, max: 60 }).map((percent) => percent / 100);
const nearbyMargins = fc.record({ horizontal: margins, top: margins, bottom: margins });

/** Any box, a box close to `face`, or exactly its box. */
function createBoxesAround({ boundingBox }) {
  const nearbyBoxes = nearbyMargins.map((margin) => expandBox(boundingBox, margin));
  return fc.oneof(boxes, nearbyBoxes, fc.constant(boundingBox));
}

function createStripedPhoto({ boundingBox }) {
  const { left, top, width, height } = convertToPixelRegion(boundingBox, PHOTO_SIZE);
  const stripes = Buffer.alloc(width * height).map((_, index) => ((index % width) % 2) * 255);
  return sharp({ create: { ...PHOTO_SIZE, channels: 3, background: 'gray' } })
    .composite([{ input: stripes, raw: { width, height, channels: 1 }, left, top }])
    .png()
    .toBuffer();
}

async function measureContrast(image) {
  const pixels = await sharp(image).grayscale().raw().toBuffer();
  const values = new Set(pixels);
  return Math.max(...values) - Math.min(...values);
}

async function prepareStripedPhoto({ face, otherSubjects = [], corrections }) {
  const selection = applyCorrections([face, ...otherSubjects], corrections);
  return prepareImages(await createStripedPhoto(face), selection);
}

test('a removed face shows in no image, whatever is kept, moved, resized or added', async () => {
  const cases = faces.chain((face) => {
    const boxesAround = createBoxesAround(face);
    const otherSubjects = fc.record({
      kind: kinds,
      isFace: fc.boolean(),
      boundingBox: boxesAround.filter(
        (box) => JSON.stringify(box) !== JSON.stringify(face.boundingBox),
      ),
    });
    return fc.record({
      face: fc.constant(face),
      otherSubject: otherSubjects,
      editedSubject: fc.record({ kind: kinds, boundingBox: boxesAround }),
      addedSubject: fc.record({ kind: kinds, boundingBox: boxesAround }),
    });
  });

  await assertProperty(
    fc.asyncProperty(cases, async ({ face, otherSubject, editedSubject, addedSubject }) => {
      const corrections = [
        { ...editedSubject, detectedBox: otherSubject.boundingBox },
        { ...addedSubject, detectedBox: null },
      ];

      const images = await prepareStripedPhoto({
        face,
        otherSubjects: [otherSubject],
        corrections,
      });

      const contrasts = await Promise.all([images.reference, ...images.crops].map(measureContrast));
      expect(Math.max(...contrasts)).toBeLessThan(MAX_BLURRED_CONTRAST);
    }),
    60,
  );
});

test('a face stays sharp, whatever kind and box its subject is given', async () => {
  await assertProperty(
    fc.asyncProperty(faces, kinds, boxes, async (face, kind, boundingBox) => {
      const corrections = [{ kind, boundingBox, detectedBox: face.boundingBox }];

      const { reference } = await prepareStripedPhoto({ face, corrections });

      expect(await measureContrast(reference)).toBeGreaterThan(MIN_INTACT_CONTRAST);
    }),
    20,
  );
});

test('without detectedBox, a pet that is added on or around a face does not keep it', () => {
  const enlargements = nearbyMargins.filter(({ horizontal }) => Math.abs(horizontal) > 0.02);

  assertProperty(
    fc.property(faces, enlargements, (face, margin) => {
      const corrections = [{ kind: 'pet', boundingBox: expandBox(face.boundingBox, margin) }];

      expect(applyCorrections([face], corrections).removedDetections).toEqual([face]);
    }),
  );
});

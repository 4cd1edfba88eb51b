import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  convertToPixelRegion,
  getContainment,
  getEdges,
  getIntersectionArea,
  getIntersectionOverUnion,
} from '../../src/photos/box-geometry.js';
import { applyCorrections } from '../../src/photos/corrections.js';
import { getCoreBox, getCropBox } from '../../src/photos/subject-regions.js';
import { assertProperty, boxes } from './arbitraries.js';

const EPSILON = 1e-9;

const subjects = fc.record({
  boundingBox: boxes,
  isFace: fc.boolean(),
  isApproximate: fc.boolean(),
});
const pixelCounts = fc.integer({ min: 1, max: 2048 });

const createFace = (x, y) => ({ isFace: true, boundingBox: { x, y, width: 0.1, height: 0.1 } });

test('intersection over union is symmetric and lies between 0 and 1', () => {
  assertProperty(
    fc.property(boxes, boxes, (first, second) => {
      const iou = getIntersectionOverUnion(first, second);
      expect(iou).toBeCloseTo(getIntersectionOverUnion(second, first));
      expect(iou).toBeGreaterThanOrEqual(0);
      expect(iou).toBeLessThanOrEqual(1 + EPSILON);
    }),
  );
});

test('a pixel region is never empty and lies inside the image', () => {
  assertProperty(
    fc.property(boxes, fc.record({ width: pixelCounts, height: pixelCounts }), (box, size) => {
      const { left, top, width, height } = convertToPixelRegion(box, size);
      expect(Math.min(left, top, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(left + width).toBeLessThanOrEqual(size.width);
      expect(top + height).toBeLessThanOrEqual(size.height);
    }),
  );
});

test('a crop contains its whole subject, whatever the neighbors', () => {
  assertProperty(
    fc.property(subjects, fc.array(subjects, { maxLength: 5 }), (subject, neighbors) => {
      expect(getContainment(getCoreBox(subject), getCropBox(subject, neighbors))).toBeCloseTo(1, 6);
    }),
  );
});

test('a crop excludes every neighbor that does not overlap its subject', () => {
  assertProperty(
    fc.property(subjects, fc.array(subjects, { maxLength: 5 }), (subject, neighbors) => {
      const cropBox = getCropBox(subject, neighbors);
      const overlapAreas = neighbors
        .map(getCoreBox)
        .filter((box) => getIntersectionArea(box, getCoreBox(subject)) === 0)
        .map((box) => getIntersectionArea(box, cropBox));
      expect(Math.max(0, ...overlapAreas)).toBeLessThan(1e-5);
    }),
  );
});

test('the crop of a lone face includes the hair and the shoulders', () => {
  const { left, top, right, bottom } = getEdges(getCropBox(createFace(0.4, 0.4), []));

  expect(top).toBeLessThan(0.35);
  expect(bottom).toBeGreaterThan(0.6);
  expect(right - left).toBeGreaterThan(0.25);
});

test('a neighbor on the right shortens only the right side of a crop', () => {
  const face = createFace(0.4, 0.4);

  const edges = getEdges(getCropBox(face, [createFace(0.56, 0.42)]));

  expect(edges).toEqual({ ...getEdges(getCropBox(face, [])), right: expect.closeTo(0.54) });
});

test('corrections that repeat the detected subjects remove none', () => {
  const detectedSubjects = fc.uniqueArray(
    fc.record({ kind: fc.constantFrom('person', 'pet'), boundingBox: boxes, isFace: fc.boolean() }),
    { selector: ({ boundingBox }) => JSON.stringify(boundingBox) },
  );

  assertProperty(
    fc.property(detectedSubjects, (detected) => {
      expect(applyCorrections(detected, detected.toReversed()).removedDetections).toEqual([]);
    }),
  );
});

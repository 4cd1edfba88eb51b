import { expect, test } from 'vitest';
import { getCoveredRatio } from '../../src/lettering/geometry.js';
import { combineHeadBoxes } from '../../src/lettering/head-boxes.js';

const LEFT = { x: 0.1, y: 0.3, width: 0.2, height: 0.2 };
const NEAR_LEFT = { x: 0.13, y: 0.33, width: 0.2, height: 0.2 };
const RIGHT = { x: 0.6, y: 0.3, width: 0.2, height: 0.2 };

function combineBoxes(faceBoxes, reportedBoxes) {
  const subjectBoxes = reportedBoxes.map((box, subjectIndex) => ({ subjectIndex, box }));
  return combineHeadBoxes({ faceBoxes, subjectBoxes });
}

test.for([
  ['a report on a face', [LEFT], [NEAR_LEFT], [0]],
  ['a pet that the detector misses', [], [RIGHT], [0]],
  ['a pet beside a located person', [LEFT], [NEAR_LEFT, RIGHT], [0, 1]],
  ['a bystander', [LEFT, RIGHT], [NEAR_LEFT], [0, null]],
  ['faces without a review', [LEFT, RIGHT], [], [null, null]],
  ['a review that misses every face', [LEFT], [RIGHT], [null, null]],
  ['two subjects on one head', [], [LEFT, NEAR_LEFT], [null, null]],
  [
    'one report around two faces',
    [LEFT, RIGHT],
    [{ ...LEFT, width: 0.7, height: 0.4 }],
    [null, null],
  ],
  ['a report of the whole picture', [], [{ x: 0, y: 0, width: 1, height: 1 }], [null]],
  ['a sliver', [], [{ ...LEFT, width: 0.02 }], [null]],
  ['an empty report', [], [{ ...LEFT, width: 0 }], []],
])('%s gives the expected subjects', ([, faceBoxes, reportedBoxes, expectedIndexes]) => {
  expect(combineBoxes(faceBoxes, reportedBoxes).map((head) => head.subjectIndex)).toEqual(
    expectedIndexes,
  );
});

test('a face that is detected elsewhere does not invalidate the report of a pet', () => {
  const subjectBoxes = [{ subjectIndex: 0, box: RIGHT }];

  const heads = combineHeadBoxes({ faceBoxes: [LEFT], subjectBoxes, subjects: [{ kind: 'pet' }] });

  expect(heads.map((head) => head.subjectIndex)).toEqual([0, null]);
});

test('a head covers both of its boxes', () => {
  const [{ box }] = combineBoxes([LEFT], [NEAR_LEFT]);

  expect(getCoveredRatio(LEFT, box)).toBeCloseTo(1);
  expect(getCoveredRatio(NEAR_LEFT, box)).toBeCloseTo(1);
});

test('a reported head is padded for hair, inside the art', () => {
  const [{ box }] = combineBoxes([], [{ ...LEFT, y: 0.01 }]);

  expect(box.y).toBe(0);
});

test('a report of a whole figure names the face in it', () => {
  const [head] = combineBoxes([LEFT], [{ x: 0.05, y: 0.3, width: 0.35, height: 0.7 }]);

  expect(head.subjectIndex).toBe(0);
  expect(head.box.height).toBeCloseTo(LEFT.height);
});

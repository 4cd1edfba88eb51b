import { describe, expect, test } from 'vitest';
import { selectHumanFaces, selectSubjects } from '../../src/photos/detection/select-subjects.js';

const BODY_BOX = { x: 0.1, y: 0.1, width: 0.4, height: 0.8 };
const FACE_BOX = { x: 0.2, y: 0.15, width: 0.15, height: 0.2 };
const DISTANT_FACE_BOX = { x: 0.8, y: 0.2, width: 0.04, height: 0.05 };
const DISTANT_BODY_BOX = { x: 0.75, y: 0.18, width: 0.15, height: 0.4 };

const createBody = (label, score) => ({ label, score, box: BODY_BOX });
const createFace = (score, box = FACE_BOX) => ({ score, box });

function selectKinds(faceCandidates, objectCandidates) {
  return selectSubjects({ faceCandidates, objectCandidates }).map(({ kind, isBackground }) =>
    isBackground ? 'background' : kind,
  );
}

test('a low-scoring face alone is dropped', () => {
  expect(selectKinds([createFace(0.6)], [])).toEqual([]);
});

test('a low-scoring face on a person is a subject', () => {
  expect(selectKinds([createFace(0.6)], [createBody('person', 0.3)])).toEqual(['person']);
});

test('a very low-scoring face on a person is dropped', () => {
  expect(selectKinds([createFace(0.5)], [createBody('person', 0.3)])).toEqual([]);
});

test('a face and its body count once', () => {
  expect(selectKinds([createFace(0.9)], [createBody('person', 0.9)])).toEqual(['person']);
});

test('a person without a detected face is a subject', () => {
  expect(selectKinds([], [createBody('person', 0.7)])).toEqual(['person']);
});

test('a face on a pet is not a person', () => {
  expect(selectKinds([createFace(0.86)], [createBody('cat', 0.7)])).toEqual(['pet']);
});

test('one pet with two labels counts once', () => {
  expect(selectKinds([], [createBody('cat', 0.5), createBody('dog', 0.4)])).toEqual(['pet']);
});

test('a teddy bear is not a pet', () => {
  expect(selectKinds([], [createBody('teddyBear', 0.6), createBody('dog', 0.4)])).toEqual([]);
});

test('a much smaller face is background', () => {
  const faces = [createFace(0.9), createFace(0.9, DISTANT_FACE_BOX)];

  expect(selectKinds(faces, [])).toEqual(['person', 'background']);
});

test('the small face of a subject that was detected by its body is not background', () => {
  const faces = [createFace(0.9), createFace(0.9, DISTANT_FACE_BOX)];
  const child = { label: 'person', score: 0.7, box: DISTANT_BODY_BOX };

  expect(selectKinds(faces, [child])).toEqual(['person', 'person']);
});

test('the face of a pet that is too small to be a subject is not background', () => {
  const faces = [createFace(0.9), createFace(0.9, DISTANT_FACE_BOX)];
  const pet = { label: 'dog', score: 0.7, box: { ...DISTANT_BODY_BOX, height: 0.1 } };

  expect(selectKinds(faces, [pet])).toEqual(['person']);
});

test("a small, low-scoring face on a subject's body is not background", () => {
  const heldPetFace = createFace(0.72, { ...DISTANT_FACE_BOX, x: 0.3, y: 0.6 });

  expect(selectKinds([createFace(0.9), heldPetFace], [createBody('person', 0.9)])).toEqual([
    'person',
  ]);
});

test('a small, low-scoring face on a body of its own is background', () => {
  const faces = [createFace(0.9), createFace(0.72, DISTANT_FACE_BOX)];
  const bystander = { label: 'person', score: 0.4, box: DISTANT_BODY_BOX };

  expect(selectKinds(faces, [bystander])).toEqual(['person', 'background']);
});

describe('without body detection', () => {
  test.each([
    [0.52, []],
    [0.73, [FACE_BOX]],
  ])('a score of %d gives the human faces %j', (score, expectedBoxes) => {
    expect(selectHumanFaces([createFace(score)], [])).toEqual(expectedBoxes);
  });

  test.each([
    [0.72, []],
    [0.9, [FACE_BOX]],
  ])("a score of %d in a pet's box gives the human faces %j", (score, expectedBoxes) => {
    expect(selectHumanFaces([createFace(score)], [BODY_BOX])).toEqual(expectedBoxes);
  });
});

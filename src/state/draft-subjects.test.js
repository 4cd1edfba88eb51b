import fc from 'fast-check';

import { clipBox, containsPoint, FULL_BOX, getArea, getCenter } from '@/utils/boxes';
import { getLeadIndex } from '@/utils/draft-choices';
import { getEditedBox, NO_EDIT } from '@/utils/photo-edits';
import { createDetectedFields, listRemovedSubjects } from '@/utils/photo-subjects';
import { matchBox } from '@test/box-editor';

import { draft$, resetDraft, updateDraft } from './draft';
import {
  addPhotoSubject,
  applyDetection,
  applyPickedPhoto,
  removeDraftSubject,
  replaceWithEditedPhoto,
  updateDraftSubject,
} from './draft-subjects';

const LEFT_FACE = { x: 0.1, y: 0.2, width: 0.1, height: 0.2 };
const RIGHT_FACE = { x: 0.7, y: 0.2, width: 0.1, height: 0.2 };
const RIGHT_BODY = { x: 0.6, y: 0.1, width: 0.3, height: 0.9 };
const RIGHT_HALF = { x: 0.5, y: 0, width: 0.5, height: 1 };
const LEFT_HALF = { ...RIGHT_HALF, x: 0 };

const createPerson = (box) => ({ kind: 'person', boundingBox: box, cropBox: box, blurBox: box });

const getPhoto = () => draft$.peek().photos[0];
const getSubjects = () => draft$.peek().subjects;
const listNames = () => getSubjects().map(({ name }) => name);
const listRemovedBoxes = () =>
  listRemovedSubjects(getPhoto(), getSubjects()).map(({ boundingBox }) => boundingBox);

/** Starts a draft with Mia on the left and Tom on the right, and returns their keys. */
function startDraft() {
  resetDraft();
  applyPickedPhoto({ fileName: 'photo' });
  applyDetection('photo', [LEFT_FACE, RIGHT_FACE].map(createPerson));
  const [miaKey, tomKey] = getSubjects().map(({ key }) => key);
  updateDraftSubject(miaKey, { name: 'Mia' });
  updateDraftSubject(tomKey, { name: 'Tom' });
  return { miaKey, tomKey };
}

/** `detectedBoxes` are in fractions of the original photo. */
function editPhoto(edit, detectedBoxes) {
  const editedPhoto = { fileName: `${getPhoto().fileName}-edited`, edit };
  replaceWithEditedPhoto(getPhoto().fileName, editedPhoto);
  const boxes = detectedBoxes.map((box) => clipBox(getEditedBox(box, editedPhoto)));
  applyDetection(editedPhoto.fileName, boxes.filter((box) => getArea(box) > 0).map(createPerson));
}

const cropPhoto = (cropBox, detectedBoxes) => editPhoto({ degrees: 0, cropBox }, detectedBoxes);

function markPerson(boundingBox) {
  const photoKey = getPhoto().fileName;
  addPhotoSubject({ kind: 'person', photoKey, boundingBox, detectedBox: null });
}

describe('a crop', () => {
  test('keeps a name with its face', () => {
    startDraft();

    cropPhoto(RIGHT_HALF, [RIGHT_FACE]);

    expect(listNames()).toEqual(['Tom']);
  });

  test('keeps a changed kind', () => {
    updateDraftSubject(startDraft().tomKey, { kind: 'pet' });

    cropPhoto(RIGHT_HALF, [RIGHT_FACE]);

    expect(getSubjects()).toMatchObject([{ kind: 'pet' }]);
  });

  test('keeps the lead', () => {
    updateDraft({ leadKey: startDraft().tomKey });

    cropPhoto(FULL_BOX, [LEFT_FACE, RIGHT_FACE]);

    expect(getLeadIndex(draft$.peek())).toBe(1);
  });

  test('clips a moved box to the photo', () => {
    const boundingBox = { x: 0.4, y: 0, width: 0.5, height: 0.5 };
    updateDraftSubject(startDraft().tomKey, { boundingBox });

    cropPhoto(RIGHT_HALF, [RIGHT_FACE]);

    expect(getSubjects()[0].boundingBox).toEqual(matchBox({ ...boundingBox, x: 0, width: 0.8 }));
  });

  test('does not duplicate a marked subject that is now detected', () => {
    resetDraft();
    applyPickedPhoto({ fileName: 'photo' });
    applyDetection('photo', []);
    markPerson(RIGHT_BODY);

    cropPhoto(FULL_BOX, [RIGHT_FACE]);

    expect(getSubjects()).toMatchObject([
      { boundingBox: matchBox(RIGHT_BODY), detectedBox: matchBox(RIGHT_FACE) },
    ]);
  });

  test('does not restore a removed face that is now detected as a body', () => {
    removeDraftSubject(startDraft().tomKey);

    cropPhoto(FULL_BOX, [LEFT_FACE, RIGHT_BODY]);

    expect(listRemovedBoxes()).toEqual([matchBox(RIGHT_BODY)]);
  });

  test("does not remove a marked person who is now detected inside a removed pet's box", () => {
    const pet = { ...createPerson(RIGHT_BODY), kind: 'pet' };
    resetDraft();
    applyPickedPhoto({ fileName: 'photo' });
    applyDetection('photo', [pet]);
    removeDraftSubject(getSubjects()[0].key);
    markPerson(RIGHT_FACE);

    replaceWithEditedPhoto('photo', { fileName: 'edited', edit: NO_EDIT });
    applyDetection('edited', [pet, createPerson(RIGHT_FACE)]);

    expect(listRemovedBoxes()).toEqual([RIGHT_BODY]);
  });

  test('keeps the names of a 1.1.0 draft, which have no boxes', () => {
    const previousSubjects = [{ kind: 'person', name: 'Mia' }];
    resetDraft({ photos: [{ fileName: 'photo', detectedSubjects: null, previousSubjects }] });

    applyDetection('photo', [createPerson(LEFT_FACE)]);

    expect(listNames()).toEqual(['Mia']);
  });
});

describe('widening a crop', () => {
  test('restores a moved box that was outside it', () => {
    updateDraftSubject(startDraft().tomKey, { boundingBox: RIGHT_BODY });
    cropPhoto(LEFT_HALF, [LEFT_FACE]);

    cropPhoto(FULL_BOX, [LEFT_FACE, RIGHT_FACE]);

    expect(getSubjects()[1]).toMatchObject({ name: 'Tom', boundingBox: matchBox(RIGHT_BODY) });
  });

  test('does not restore a marked subject that was removed', () => {
    startDraft();
    markPerson({ x: 0.3, y: 0.6, width: 0.1, height: 0.2 });
    cropPhoto(LEFT_HALF, [LEFT_FACE]);
    removeDraftSubject(getSubjects()[1].key);

    cropPhoto(FULL_BOX, [LEFT_FACE, RIGHT_FACE]);

    expect(listNames()).toEqual(['Mia', 'Tom']);
  });

  test('blurs all of a removed face that the crop had cut', () => {
    removeDraftSubject(startDraft().tomKey);
    cropPhoto({ ...FULL_BOX, width: 0.75 }, [LEFT_FACE]);

    cropPhoto(FULL_BOX, [LEFT_FACE]);

    expect(listRemovedBoxes()).toEqual([matchBox(RIGHT_FACE)]);
  });

  test('keeps a subject whose removal was undone', () => {
    removeDraftSubject(startDraft().tomKey);
    cropPhoto(RIGHT_HALF, [RIGHT_FACE]);
    addPhotoSubject(createDetectedFields(getPhoto(), getPhoto().detectedSubjects[0]));

    cropPhoto(FULL_BOX, [LEFT_FACE, RIGHT_FACE]);

    expect(listRemovedBoxes()).toEqual([]);
  });
});

test('a removed face is blurred after any sequence of edits and detections', () => {
  const anyOffset = fc.double({ min: 0, max: 0.75, noNaN: true });
  const anyLength = fc.double({ min: 0.25, max: 1, noNaN: true });
  const anyEdit = fc.record({
    degrees: fc.constantFrom(0, 90, 180, 270),
    cropBox: fc
      .record({ x: anyOffset, y: anyOffset, width: anyLength, height: anyLength })
      .map(clipBox),
  });
  const anyDetection = fc.constantFrom([], [LEFT_FACE], [LEFT_FACE, RIGHT_FACE], [RIGHT_BODY]);

  fc.assert(
    fc.property(fc.array(fc.tuple(anyEdit, anyDetection), { maxLength: 4 }), (steps) => {
      removeDraftSubject(startDraft().tomKey);
      for (const [edit, detectedBoxes] of steps) editPhoto(edit, detectedBoxes);
      const faceCenter = getCenter(getEditedBox(RIGHT_FACE, getPhoto()));
      fc.pre(containsPoint(FULL_BOX, faceCenter));
      return listRemovedBoxes().some((box) => containsPoint(box, faceCenter));
    }),
    { seed: 1 },
  );
});

import { getRelativeBox, rotateBox } from './boxes';
import { getOriginalBox, listRemovedBoxes } from './photo-edits';

const BOX = { x: 0.25, y: 0.5, width: 0.125, height: 0.25 };

test('getOriginalBox undoes a rotation and a crop', () => {
  const edit = { degrees: 90, cropBox: { x: 0.125, y: 0.25, width: 0.5, height: 0.25 } };

  expect(getOriginalBox(getRelativeBox(rotateBox(BOX), edit.cropBox), { edit })).toEqual(BOX);
});

describe('a subject that was removed before an edit', () => {
  const photo = { fileName: 'a.jpeg', removedBoxes: [BOX] };

  test('stays removed through an edit that does not show it', () => {
    expect(listRemovedBoxes({ ...photo, detectedSubjects: [] }, [])).toEqual([BOX]);
  });

  test('is no longer removed once the user has restored it', () => {
    const detectedSubjects = [{ boundingBox: BOX }];
    const subjects = [{ photoKey: 'a.jpeg', detectedBox: BOX }];

    expect(listRemovedBoxes({ ...photo, detectedSubjects }, subjects)).toEqual([]);
  });
});
